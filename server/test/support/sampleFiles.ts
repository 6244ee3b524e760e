import { randomBytes } from 'node:crypto';

import sharp from 'sharp';

export function renderJpeg(svg: string): Promise<Buffer> {
  return sharp(Buffer.from(svg)).jpeg({ quality: 80, chromaSubsampling: '4:4:4' }).toBuffer();
}

/** Has a PDF's header and end marker around incompressible bytes; no reader can open it. */
export function createPdfOfSize(sizeBytes: number): Buffer {
  const bytes = randomBytes(sizeBytes);
  bytes.write('%PDF-1.7\n');
  bytes.write('\n%%EOF\n', sizeBytes - 7);
  return bytes;
}
