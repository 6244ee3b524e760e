import { CsvError, parse } from 'csv-parse/sync';
import type { Options } from 'csv-parse/sync';
import { decodeText } from '../decodeText';
import type { Cell, Sheet } from './sheet';

/** Returns how many cells of row are known column headers. */
export type HeaderScorer = (row: Cell[]) => number;

const DELIMITERS = [',', ';', '\t', '|'];
const DELIMITER_SAMPLE_LENGTH = 20_000;

const PARSE_OPTIONS: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  // Accepts a quote inside an unquoted value, as in: Torre "B"
  relax_quotes: true,
  ltrim: true,
};

/** The delimiter is the one that splits some early row into the most known headers. */
function selectDelimiter(text: string, scoreHeader: HeaderScorer): string | undefined {
  const scores = DELIMITERS.map((delimiter) => {
    const rows = parse(text.slice(0, DELIMITER_SAMPLE_LENGTH), {
      ...PARSE_OPTIONS,
      delimiter,
      skip_records_with_error: true,
    });
    return Math.max(0, ...rows.map(scoreHeader));
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))];
}

export function readCsv(bytes: Buffer, scoreHeader: HeaderScorer): Sheet {
  const text = decodeText(bytes, 'CSV or .xlsx');
  try {
    const rows = parse(text, { ...PARSE_OPTIONS, delimiter: selectDelimiter(text, scoreHeader) });
    return { name: 'CSV', rows, isDelimited: true, hasZeroPaddedNumbers: false };
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new Error(`Row ${Number(error.records) + 1}: ${error.message}`);
  }
}
