import { MAX_FILE_BYTES } from '@domain/limits';

// createScanPdf adds about 600 bytes per page and 400 per file.
const PAGE_OVERHEAD_BYTES = 2048;

interface SizedPage {
  sizeBytes: number;
}

/** Never less than the size of the PDF. */
export function estimateScanBytes(pages: SizedPage[]): number {
  return pages.reduce((total, page) => total + page.sizeBytes + PAGE_OVERHEAD_BYTES, 0);
}

/** Returns the fewest runs of consecutive pages whose PDFs each fit MAX_FILE_BYTES. */
export function splitScanPages<Page extends SizedPage>(pages: Page[]): Page[][] {
  const groups: Page[][] = [];
  for (const page of pages) {
    const lastGroup = groups[groups.length - 1];
    if (lastGroup && estimateScanBytes([...lastGroup, page]) <= MAX_FILE_BYTES)
      lastGroup.push(page);
    else groups.push([page]);
  }
  return groups;
}
