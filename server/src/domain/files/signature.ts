import type { DocumentMimeType } from '../appraisal';
import { encodeAscii, findFirstOffset, hasBytesAt } from './byteSearch';

const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];
const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
const PDF_SIGNATURE = encodeAscii('%PDF-');
const MAX_PDF_PREAMBLE_BYTES = 1024;
const ASCII_WHITESPACE = [0x09, 0x0a, 0x0c, 0x0d];
const HEIC_FILE_TYPE_BOXES = ['ftypheic', 'ftypheix', 'ftypmif1'].map(encodeAscii);

// Registry portals emit a byte order mark or text before the header, and PDF readers skip it.
// A binary preamble means a container, such as a ZIP archive that stores a PDF.
function hasPdfSignature(headBytes: Uint8Array): boolean {
  const searchedBytes = headBytes.subarray(0, MAX_PDF_PREAMBLE_BYTES + PDF_SIGNATURE.length);
  const headerOffset = findFirstOffset(searchedBytes, PDF_SIGNATURE);
  if (headerOffset === -1) return false;
  return headBytes
    .subarray(0, headerOffset)
    .every((byte) => byte >= 0x20 || ASCII_WHITESPACE.includes(byte));
}

export function detectMimeType(headBytes: Uint8Array): DocumentMimeType | null {
  if (hasBytesAt(headBytes, JPEG_SIGNATURE, 0)) return 'image/jpeg';
  if (hasBytesAt(headBytes, PNG_SIGNATURE, 0)) return 'image/png';
  return hasPdfSignature(headBytes) ? 'application/pdf' : null;
}

export function hasHeicSignature(headBytes: Uint8Array): boolean {
  return HEIC_FILE_TYPE_BOXES.some((box) => hasBytesAt(headBytes, box, 4));
}
