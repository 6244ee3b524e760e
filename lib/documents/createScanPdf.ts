import { PDFDocument } from '@cantoo/pdf-lib';

const A4_LONG_EDGE_POINTS = 842;

/** Returns a PDF with one page per JPEG, in the image's proportions. JPEGs are not re-encoded. */
export async function createScanPdf(jpegs: Uint8Array[]): Promise<Uint8Array> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  for (const jpeg of jpegs) {
    const image = await pdf.embedJpg(jpeg);
    const size = image.scaleToFit(A4_LONG_EDGE_POINTS, A4_LONG_EDGE_POINTS);
    pdf.addPage([size.width, size.height]).drawImage(image, size);
  }
  return pdf.save({ useObjectStreams: false, objectsPerTick: Infinity });
}
