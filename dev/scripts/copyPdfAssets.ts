import { cpSync } from 'node:fs';
import path from 'node:path';

const PDF_ASSETS = ['legacy/build/pdf.worker.min.mjs', 'standard_fonts', 'wasm'];

/** Copies the files that pdf.js fetches at run time into dev/public. Run it before bundling the preview. */
export function copyPdfAssets(): void {
  const packageDirectory = path.dirname(require.resolve('pdfjs-dist/package.json'));
  for (const asset of PDF_ASSETS) {
    const destination = path.join(__dirname, '../public/pdfjs', path.basename(asset));
    cpSync(path.join(packageDirectory, asset), destination, { recursive: true });
  }
}
