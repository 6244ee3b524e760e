import { readFile, stat } from 'node:fs/promises';
import { readCsv } from './readCsv';
import type { HeaderScorer } from './readCsv';
import { readXlsx } from './readXlsx';
import { getSpreadsheetFormat } from './sheet';
import type { Sheet, SpreadsheetFormat } from './sheet';

const BYTES_PER_MEBIBYTE = 1024 * 1024;
const MAX_FILE_MEBIBYTES: Record<SpreadsheetFormat, number> = { csv: 100, xlsx: 25 };

export async function readSpreadsheet(
  filePath: string,
  scoreHeader: HeaderScorer,
): Promise<Sheet[]> {
  const format = getSpreadsheetFormat(filePath);
  const { size } = await stat(filePath);
  if (size === 0) throw new Error(`${filePath} is empty`);
  if (size > MAX_FILE_MEBIBYTES[format] * BYTES_PER_MEBIBYTE) {
    throw new Error(
      `${filePath} exceeds the ${MAX_FILE_MEBIBYTES[format]} MiB limit for .${format}; split the file`,
    );
  }
  const bytes = await readFile(filePath);
  return format === 'xlsx' ? readXlsx(bytes) : [readCsv(bytes, scoreHeader)];
}
