import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { normalizeFileName, toSafeFileName } from '../../src/domain/files/fileName';
import { createFileSample, inspectFile } from '../../src/domain/files/inspectFile';
import { hasHeicSignature } from '../../src/domain/files/signature';
import { MAX_FILE_BYTES } from '../../src/domain/limits';

const PDF_TEXT = '%PDF-1.7\n1 0 obj\n<<>>\nendobj\nstartxref\n9\n%%EOF\n';

function inspectBytes(...parts: (Uint8Array | string)[]) {
  return inspectFile(createFileSample(Buffer.concat(parts.map((part) => Buffer.from(part)))));
}

function createGradientImage(size: number) {
  const pixels = Buffer.from(Array.from({ length: size * size * 3 }, (_, i) => (i * i) % 251));
  return sharp(pixels, { raw: { width: size, height: size, channels: 3 } });
}

describe('inspectFile', () => {
  it.each([
    ['it is clean', [PDF_TEXT]],
    ['a byte order mark and text precede the header', ['\ufeffNotice: undefined\r\n', PDF_TEXT]],
    ['a portal appended HTML', [PDF_TEXT, '<html><body></body></html>']],
    ['it is padded with zeros', [PDF_TEXT, new Uint8Array(4096)]],
  ])('accepts a PDF when %s', (_condition, parts) => {
    expect(inspectBytes(...parts).mimeType).toBe('application/pdf');
  });

  it('refuses a PDF when it ends before the end marker', () => {
    expect(inspectBytes(PDF_TEXT.slice(0, -8)).violation).toEqual({ code: 'file_truncated' });
  });

  it('refuses a linearized PDF when it ends after the first end marker', () => {
    const { violation } = inspectBytes(PDF_TEXT, '2 0 obj\n<< /Length 900 >>\nstream\nBT');

    expect(violation).toEqual({ code: 'file_truncated' });
  });

  it.each([
    ['jpeg', {}],
    ['jpeg', { progressive: true }],
    ['png', {}],
  ] as const)('accepts only the whole file when it is a %s with %j', async (format, options) => {
    const bytes = await createGradientImage(400).toFormat(format, options).toBuffer();
    const truncatedLengths = [30, 700, bytes.length >> 1, bytes.length - 1];

    expect(inspectBytes(bytes).mimeType).toBe(`image/${format}`);
    for (const length of truncatedLengths) {
      expect(inspectBytes(bytes.subarray(0, length)).violation).toEqual({ code: 'file_truncated' });
    }
  });

  it('refuses a truncated JPEG when its EXIF thumbnail has an end marker', async () => {
    const bytes = await createGradientImage(64).jpeg().toBuffer();
    const thumbnailSegment = Uint8Array.of(0xff, 0xe1, 0, 6, 0xff, 0xd8, 0xff, 0xd9);

    const { violation } = inspectBytes(
      bytes.subarray(0, 2),
      thumbnailSegment,
      bytes.subarray(2, -9),
    );

    expect(violation).toEqual({ code: 'file_truncated' });
  });

  it('accepts a JPEG when a motion photo video follows the image', async () => {
    const image = await createGradientImage(64).jpeg().toBuffer();
    const video = Buffer.alloc(200_000, Uint8Array.of(0x21, 0xff, 0x47));

    expect(inspectBytes(image, video).mimeType).toBe('image/jpeg');
  });

  it.each([
    ['a ZIP archive that stores a PDF', `PK\u0003\u0004deed.pdf${PDF_TEXT}`],
    ['HTML', '<html><body>Session expired</body></html>'],
    ['a GIF', 'GIF89a'],
  ])('refuses the type when the content is %s', (_format, content) => {
    expect(inspectBytes(content).violation).toEqual({ code: 'unsupported_file_type' });
  });

  it('refuses a file when it is empty', () => {
    expect(inspectBytes('').violation).toEqual({ code: 'file_empty' });
  });

  it('accepts a file when its size equals the limit', () => {
    const sample = { ...createFileSample(Buffer.from(PDF_TEXT)), sizeBytes: MAX_FILE_BYTES };

    expect(inspectFile(sample).violation).toBeNull();
  });

  it('reports the size and the limit when the file is one byte over', () => {
    const sample = { ...createFileSample(Buffer.from(PDF_TEXT)), sizeBytes: 20_971_521 };

    expect(inspectFile(sample).violation).toEqual({
      code: 'file_too_large',
      sizeBytes: 20_971_521,
      maxBytes: 20_971_520,
    });
  });
});

describe('hasHeicSignature', () => {
  it.each([
    ['heic', true],
    ['mp42', false],
  ])('distinguishes images from video when the brand is %s', (brand, expected) => {
    expect(hasHeicSignature(Buffer.from(`\0\0\0\u0018ftyp${brand}`))).toBe(expected);
  });
});

describe('normalizeFileName', () => {
  it.each([
    ['Escritura Nº 12 (Peña).PDF', 'application/pdf', 'Escritura Nº 12 (Peña).PDF'],
    ['plano.v2', 'application/pdf', 'plano.v2.pdf'],
    ['IMG_0042.HEIC', 'image/jpeg', 'IMG_0042.jpg'],
    ['cédula.pdf', 'image/png', 'cédula.png'],
    ['a\u0000b\r\n\u202ec.jpeg', 'image/jpeg', 'abc.jpeg'],
    ['  ', 'application/pdf', 'documento.pdf'],
  ] as const)('converts %j of type %s to %j', (fileName, mimeType, expected) => {
    expect(normalizeFileName(fileName, mimeType)).toBe(expected);
  });

  it('keeps the extension and whole characters when it shortens the name', () => {
    expect(normalizeFileName('🏠'.repeat(200), 'image/png')).toBe(`${'🏠'.repeat(125)}.png`);
  });
});

describe('toSafeFileName', () => {
  it('returns one path segment when the name has separators', () => {
    expect(toSafeFileName('../Folio 12/2024.pdf', 'application/pdf')).toBe('-Folio 12-2024.pdf');
  });
});
