import type Big from 'big.js';
import type { FormValues } from '../appraisal';
import { isValidRow } from '../forms/fieldValidation';
import { readRows } from '../forms/formValues';
import { listRowFields, MAX_ROW_COUNT, type RowFieldKey } from '../forms/rowFields';
import type { TemplateDefinition } from '../forms/template';
import { readDecimal } from '../numbers/decimal';

/** An incomplete row is a draft: it stays in the form and out of the valuation. */
export function listValidRows(
  template: TemplateDefinition,
  formData: FormValues,
  fieldType: 'building_blocks' | 'comparables',
  countryCode: string,
): { row: FormValues; rowIndex: number }[] {
  const field = template.fields.find(({ type }) => type === fieldType);
  if (!field) return [];
  const rowFields = listRowFields(template, fieldType);
  return readRows(formData[field.key])
    .slice(0, MAX_ROW_COUNT)
    .map((row, rowIndex) => ({ row, rowIndex }))
    .filter(({ row }) => isValidRow(rowFields, row, countryCode));
}

/** Reads a required numeric cell of a valid row. */
export function readCell(row: FormValues, key: RowFieldKey): Big {
  const value = readDecimal(row[key]);
  if (!value) throw new Error(`row cell ${key} is not a decimal: ${JSON.stringify(row[key])}`);
  return value;
}
