import type { DocumentMimeType } from '../appraisal';
import { MAX_FILE_BYTES } from '../limits';
import { detectMimeType } from './signature';
import { FILE_SAMPLE_BYTES, isFileComplete, type FileSample } from './truncation';

export type FileViolation =
  | { code: 'file_too_large'; sizeBytes: number; maxBytes: number }
  | { code: 'file_empty' | 'file_truncated' | 'unsupported_file_type' };

type FileInspection =
  { mimeType: DocumentMimeType; violation: null } | { mimeType: null; violation: FileViolation };

export function findSizeViolation(sizeBytes: number): FileViolation | null {
  if (sizeBytes === 0) return { code: 'file_empty' };
  if (sizeBytes > MAX_FILE_BYTES) {
    return { code: 'file_too_large', sizeBytes, maxBytes: MAX_FILE_BYTES };
  }
  return null;
}

export function createFileSample(fileBytes: Uint8Array): FileSample {
  return {
    sizeBytes: fileBytes.length,
    headBytes: fileBytes.subarray(0, FILE_SAMPLE_BYTES),
    tailBytes: fileBytes.subarray(-FILE_SAMPLE_BYTES),
  };
}

/** Decides from the content alone whether a file may be stored, and as which type. */
export function inspectFile(sample: FileSample): FileInspection {
  const sizeViolation = findSizeViolation(sample.sizeBytes);
  if (sizeViolation) return { mimeType: null, violation: sizeViolation };
  const mimeType = detectMimeType(sample.headBytes);
  if (!mimeType) return { mimeType: null, violation: { code: 'unsupported_file_type' } };
  if (!isFileComplete(mimeType, sample)) {
    return { mimeType: null, violation: { code: 'file_truncated' } };
  }
  return { mimeType, violation: null };
}
