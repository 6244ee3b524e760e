import iconv from 'iconv-lite';
import { chardet } from 'jschardet';

const ENCODINGS = ['UTF-8', 'UTF-16', 'windows-1252'];

export function decodeText(bytes: Buffer, expectedFormat: string): string {
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: ENCODINGS,
    maxBytes: bytes.length,
  });
  if (!encoding) throw new Error(`The file is not text; save it as ${expectedFormat}`);
  return iconv.decode(bytes, encoding);
}
