import type { DocumentMimeType } from '../appraisal';
import { MAX_SHORT_TEXT_LENGTH } from '../limits';

const EXTENSIONS: Record<DocumentMimeType, string> = {
  'application/pdf': '.pdf',
  'image/jpeg': '.jpg',
  'image/png': '.png',
};

const EXTENSION_PATTERNS: Record<DocumentMimeType, RegExp> = {
  'application/pdf': /\.pdf$/i,
  'image/jpeg': /\.jpe?g$/i,
  'image/png': /\.png$/i,
};

const KNOWN_EXTENSION_PATTERN = /\.(pdf|jpe?g|png|hei[cf])$/i;
// Control characters, unpaired surrogates, and the bidirectional overrides that disguise an extension.
const INVISIBLE_CHARACTER_PATTERN = /[\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]/gu;
const RESERVED_PATH_CHARACTER_PATTERN = /[\\/:*?"<>|]/g;
const DEFAULT_BASE_NAME = 'documento';

export function removeFileExtension(fileName: string): string {
  return fileName.replace(KNOWN_EXTENSION_PATTERN, '');
}

/**
 * Returns the user's name for a file with an extension that matches mimeType, at most maxLength
 * UTF-16 code units long. A name that already fits is returned unchanged.
 */
export function normalizeFileName(
  fileName: string,
  mimeType: DocumentMimeType,
  maxLength: number = MAX_SHORT_TEXT_LENGTH,
): string {
  const visibleName = fileName.replace(INVISIBLE_CHARACTER_PATTERN, '').trim();
  const extension = EXTENSION_PATTERNS[mimeType].exec(visibleName)?.[0] ?? EXTENSIONS[mimeType];
  const baseName = removeFileExtension(visibleName)
    .slice(0, maxLength - extension.length)
    .replace(INVISIBLE_CHARACTER_PATTERN, '');
  return `${baseName || DEFAULT_BASE_NAME}${extension}`;
}

// File systems limit a name to 255 bytes, and one UTF-16 code unit takes up to 3 in UTF-8.
const MAX_PATH_SEGMENT_LENGTH = 85;

/** Returns a name that is one valid path segment on Android, iOS and Windows. */
export function toSafeFileName(fileName: string, mimeType: DocumentMimeType): string {
  const segment = fileName.replace(RESERVED_PATH_CHARACTER_PATTERN, '-').replace(/^\.+/, '');
  return normalizeFileName(segment, mimeType, MAX_PATH_SEGMENT_LENGTH);
}
