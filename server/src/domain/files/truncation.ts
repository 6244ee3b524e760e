import type { DocumentMimeType } from '../appraisal';
import { encodeAscii, findLastOffset } from './byteSearch';

/** Length of headBytes and tailBytes for a file that is at least this long. */
export const FILE_SAMPLE_BYTES = 64 * 1024;

export interface FileSample {
  sizeBytes: number;
  headBytes: Uint8Array;
  tailBytes: Uint8Array;
}

const PDF_END_MARKER = encodeAscii('%%EOF');
const PDF_OBJECT_START = encodeAscii(' 0 obj');
const PNG_END_CHUNK = [...encodeAscii('IEND'), 0xae, 0x42, 0x60, 0x82];
const JPEG_MARKER_PREFIX = 0xff;
const JPEG_FIRST_MARKER = 0xc0;
const JPEG_END_OF_IMAGE = 0xd9;
const JPEG_START_OF_SCAN = 0xda;

// A linearized or incrementally updated PDF has several end markers, so no object may follow the last.
function isPdfComplete({ tailBytes }: FileSample): boolean {
  const endMarkerOffset = findLastOffset(tailBytes, PDF_END_MARKER);
  if (endMarkerOffset === -1) return false;
  return findLastOffset(tailBytes.subarray(endMarkerOffset), PDF_OBJECT_START) === -1;
}

function isPngComplete({ tailBytes }: FileSample): boolean {
  return findLastOffset(tailBytes, PNG_END_CHUNK) !== -1;
}

/** Skips the header segments, whose EXIF thumbnail has an end-of-image marker of its own. */
function findJpegScanOffset(headBytes: Uint8Array): number {
  const view = new DataView(headBytes.buffer, headBytes.byteOffset, headBytes.byteLength);
  let byteOffset = 2;
  while (byteOffset + 4 <= headBytes.length && headBytes[byteOffset] === JPEG_MARKER_PREFIX) {
    const marker = headBytes[byteOffset + 1];
    if (marker === JPEG_START_OF_SCAN) break;
    const isFillByte = marker === JPEG_MARKER_PREFIX;
    byteOffset += isFillByte ? 1 : 2 + view.getUint16(byteOffset + 2);
  }
  return byteOffset;
}

// A motion photo appends megabytes of video after the end-of-image marker. Scan data never has
// 0xFF followed by 0x01 to 0xBF, so such a pair also proves that the image ended.
function isJpegComplete({ sizeBytes, headBytes, tailBytes }: FileSample): boolean {
  const tailOffset = sizeBytes - tailBytes.length;
  const firstIndex = Math.max(0, findJpegScanOffset(headBytes) - tailOffset);
  for (let index = tailBytes.length - 2; index >= firstIndex; index -= 1) {
    if (tailBytes[index] !== JPEG_MARKER_PREFIX) continue;
    const marker = tailBytes[index + 1] ?? 0;
    if (marker === JPEG_END_OF_IMAGE || (marker > 0 && marker < JPEG_FIRST_MARKER)) return true;
  }
  return false;
}

export function isFileComplete(mimeType: DocumentMimeType, sample: FileSample): boolean {
  switch (mimeType) {
    case 'application/pdf':
      return isPdfComplete(sample);
    case 'image/png':
      return isPngComplete(sample);
    case 'image/jpeg':
      return isJpegComplete(sample);
  }
}
