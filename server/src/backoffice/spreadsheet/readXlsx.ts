import { strFromU8, unzipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/node';
import type { Sheet } from './sheet';

const STYLES_PATH = 'xl/styles.xml';
// Matches formats whose first digit placeholders are "00", such as 00000 and 000\.000\.000\-00.
const ZERO_PADDING_FORMAT_PATTERN = /formatCode="[^"#0[]*00/;

/** read-excel-file returns 142 for a cell that the format "00000" displays as 00142. */
function hasZeroPaddingFormat(bytes: Buffer): boolean {
  const styles = unzipSync(bytes, { filter: (file) => file.name === STYLES_PATH })[STYLES_PATH];
  return styles !== undefined && ZERO_PADDING_FORMAT_PATTERN.test(strFromU8(styles));
}

export async function readXlsx(bytes: Buffer): Promise<Sheet[]> {
  try {
    const sheets = await readXlsxFile(bytes);
    const hasZeroPaddedNumbers = hasZeroPaddingFormat(bytes);
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data,
      isDelimited: false,
      hasZeroPaddedNumbers,
    }));
  } catch (error) {
    const cause = error instanceof Error ? error.message : String(error);
    throw new Error(
      `The file is not a readable .xlsx workbook; save it again as .xlsx without a password (${cause})`,
    );
  }
}
