import { stringify } from 'csv-stringify/sync';
import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';
import writeXlsxFile, { type Row } from 'write-excel-file/node';

import { formatRowIssue } from '../../src/backoffice/assignments/assignment';
import { readDate } from '../../src/backoffice/assignments/cellDate';
import { readAssignments } from '../../src/backoffice/assignments/readAssignments';
import { writeTemporaryFile } from '../support/backOffice';

const splitCells = (text: string) => text.split('|');

const HEADER = splitCells(
  'code|bank_code|appraiser_email|property_type|address|client_name|loan_number|due_date',
);
const SPANISH_HEADER = splitCells(
  'Código|BANCO|Correo del avaluador|Tipo de inmueble|Dirección|Cliente|Nº de crédito|Fecha límite',
);
const PORTUGUESE_HEADER = splitCells(
  'Código|Banco|E-mail do avaliador|Tipo de imóvel|Endereço|Nome do cliente|Contrato|Prazo',
);
const ROW = splitCells(
  '0142|LITORAL|ana@firm.test|warehouse|Cra. 35 Nº 72-35, "Torre B"|João Núñez|007710|2027-02-05',
);

const EXPECTED_ASSIGNMENT = {
  rowNumber: expect.any(Number),
  code: '0142',
  bankCode: 'LITORAL',
  appraiserEmail: 'ana@firm.test',
  propertyType: 'warehouse',
  address: 'Cra. 35 Nº 72-35, "Torre B"',
  clientName: 'João Núñez',
  loanNumber: '007710',
  dueDate: '2027-02-05',
};

const writeCsv = (rows: string[][], options = {}, encoding = 'utf8') =>
  writeTemporaryFile('csv', iconv.encode(stringify(rows, options), encoding));
const writeXlsx = async (rows: Row[]) =>
  writeTemporaryFile('xlsx', await writeXlsxFile(rows).toBuffer());
const replaceCell = <Cell>(index: number, cell: Cell) => [
  ...ROW.slice(0, index),
  cell,
  ...ROW.slice(index + 1),
];

async function listErrors(filePath: string) {
  return (await readAssignments(filePath)).errors.map(formatRowIssue);
}

describe('readAssignments', () => {
  it.each(
    Object.entries({
      commas: () => writeCsv([HEADER, ROW]),
      semicolons: () => writeCsv([HEADER, ROW], { delimiter: ';' }),
      tabs: () => writeCsv([HEADER, ROW], { delimiter: '\t' }),
      'a byte order mark and CRLF': () =>
        writeCsv([HEADER, ROW], { bom: true, record_delimiter: 'windows' }),
      'Windows-1252': () => writeCsv([SPANISH_HEADER, ROW], { delimiter: ';' }, 'windows-1252'),
      'UTF-16': () => writeCsv([HEADER, ROW], { delimiter: '\t' }, 'utf-16'),
      'Spanish labels': () => writeCsv([SPANISH_HEADER, replaceCell(3, 'BODEGA')]),
      'Portuguese labels': () => writeCsv([PORTUGUESE_HEADER, replaceCell(3, 'Galpão')]),
      'reordered columns': () => writeCsv([HEADER.toReversed(), ROW.toReversed()]),
      'a title and empty rows': () =>
        writeCsv([['Asignaciones, enero, 2027'], [], HEADER, ['', ''], ROW, []], {
          delimiter: ';',
        }),
      'stray spaces': () =>
        writeCsv([HEADER, ROW].map((row) => row.map((cell) => ` ${cell}\u00A0`))),
      'a text formula': () => writeCsv([HEADER, replaceCell(6, '="007710"')]),
      'a workbook': () => writeXlsx([['Asignaciones'], [], SPANISH_HEADER, ROW]),
      'a workbook with date cells': () =>
        writeXlsx([HEADER, replaceCell(7, { value: new Date('2027-02-05'), format: 'mm/dd/yy' })]),
    }),
  )('reads the same assignment from a file with %s', async (_form, writeFile) => {
    const { assignments } = await readAssignments(await writeFile());

    expect(assignments).toEqual([EXPECTED_ASSIGNMENT]);
  });

  it('decodes Windows-1252 when the first accent comes after 400 KB', async () => {
    const asciiRow = replaceCell(4, 'Calle 1').with(5, 'Ana');
    const rows = [HEADER, ...Array.from({ length: 6000 }, () => asciiRow), ROW];

    const { assignments } = await readAssignments(await writeCsv(rows, {}, 'windows-1252'));

    expect(assignments.at(-1)).toEqual(EXPECTED_ASSIGNMENT);
  });

  it.each([
    [3, 'castle', 'Row 4, property_type: "castle" is not a property type'],
    [4, ' ', 'Row 4, address: the cell is empty'],
    [4, 'x'.repeat(256), 'Row 4, address: 256 characters exceed'],
    [5, 'NÃºÃ±ez', 'Row 4, client_name: "NÃºÃ±ez" has wrongly encoded characters'],
    [5, '#N/A', 'Row 4, client_name: #N/A is a formula error'],
    [6, '7,71E+11', 'Row 4, loan_number: 7,71E+11 was converted to a number'],
    [7, '02/25/2027', 'Row 4, due_date: "02/25/2027" is not a date'],
  ])('names the row, column and cause when cell %i is "%s"', async (index, cell, expectedError) => {
    const filePath = await writeCsv([['Title'], HEADER, [], replaceCell(index, cell)]);

    expect(await listErrors(filePath)).toEqual([expect.stringContaining(expectedError)]);
  });

  it('refuses a row whose unquoted comma shifts its cells', async () => {
    const filePath = await writeTemporaryFile(
      'csv',
      `${HEADER.join()}\n1,B,a@b.c,casa,Calle 1, apto 2,Ana,,`,
    );

    expect(await listErrors(filePath)).toEqual([
      expect.stringContaining('Row 2: expected 8 cells'),
    ]);
  });

  it('refuses a numeric identifier when a number format may hide leading zeros', async () => {
    const filePath = await writeXlsx([HEADER, replaceCell(6, { value: 7710, format: '000000' })]);

    expect(await listErrors(filePath)).toEqual([expect.stringContaining('leading zeros')]);
  });

  it('names the missing column', async () => {
    const filePath = await writeCsv([HEADER.with(4, 'Ubicación'), ROW]);

    await expect(readAssignments(filePath)).rejects.toThrow(
      'lacks address; unrecognized columns: "Ubicación"',
    );
  });

  it('asks for --sheet when two sheets have a header', async () => {
    const sheets = ['Enero', 'Febrero'].map((sheet) => ({ sheet, data: [HEADER, ROW] }));
    const filePath = await writeTemporaryFile('xlsx', await writeXlsxFile(sheets).toBuffer());

    await expect(readAssignments(filePath)).rejects.toThrow('choose one with --sheet');
  });
});

describe('readDate', () => {
  it.each([
    '05/02/2027',
    '5-2-27',
    '05.02.2027 0:00',
    '2027-02-05T23:30:00-05:00',
    '20270205',
    46_423,
    '5-fev-27',
    'viernes, 5 de febrero de 2027',
    'February 5, 2027',
  ])('reads %s as 5 February 2027', (cell) => {
    expect(readDate(cell)).toBe('2027-02-05');
  });

  it.each(['31/02/2027', '5/2', 'urgente', '05/02/1927', 15])('refuses %s', (cell) => {
    expect(() => readDate(cell)).toThrow(String(cell));
  });
});
