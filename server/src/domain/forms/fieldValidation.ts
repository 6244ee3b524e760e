import type { ExchangeRate, FormValues, JsonValue } from '../appraisal';
import { getCountry } from '../countries';
import { checkIdentifier } from '../identifiers/identifierCheck';
import { MAX_NOTE_LENGTH, MAX_SHORT_TEXT_LENGTH } from '../limits';
import { readDecimal } from '../numbers/decimal';
import { getValuationCurrencyCode } from '../valuation/exchangeRate';
import { getSemanticValue, isCalendarDate, isEmptyValue, isRow } from './formValues';
import { listRowFields, MAX_ROW_COUNT, type RowField } from './rowFields';
import type { FieldRules, TemplateDefinition, TemplateField } from './template';

export const MAX_AREA_SQUARE_METERS = 1_000_000;

export type FieldViolationCode =
  | 'required'
  | 'invalid_value'
  | 'invalid_number'
  | 'not_integer'
  | 'not_positive'
  | 'below_minimum'
  | 'above_maximum'
  | 'text_too_long'
  | 'invalid_option'
  | 'invalid_date'
  | 'invalid_identifier'
  | 'too_few_rows'
  | 'too_many_rows'
  | 'invalid_row';

export interface ValueViolation {
  code: FieldViolationCode;
  /** The bound that the value or row count crosses. */
  limit?: number;
  /** Zero-based index of the first invalid row. */
  rowIndex?: number;
}

interface FieldViolation extends ValueViolation {
  fieldKey: string;
}

function findNumberViolation(field: FieldRules, value: JsonValue): ValueViolation | null {
  const number = readDecimal(value);
  if (!number) return { code: 'invalid_number' };
  const mustBePositive =
    field.type === 'area' ||
    field.semanticType === 'concludedValue' ||
    field.semanticType === 'exchangeRate';
  if (mustBePositive && number.lte(0)) return { code: 'not_positive' };

  const min = field.min ?? (field.type === 'money' ? 0 : null);
  const max =
    field.type === 'area' ? Math.min(field.max ?? Infinity, MAX_AREA_SQUARE_METERS) : field.max;
  if (min !== null && number.lt(min)) return { code: 'below_minimum', limit: min };
  if (max !== null && number.gt(max)) return { code: 'above_maximum', limit: max };
  return field.isInteger && !number.eq(number.round()) ? { code: 'not_integer' } : null;
}

export function getMaxTextLength(field: FieldRules): number {
  return field.type === 'long_text' ? MAX_NOTE_LENGTH : MAX_SHORT_TEXT_LENGTH;
}

function findTextViolation(
  field: FieldRules,
  value: JsonValue,
  countryCode: string,
): ValueViolation | null {
  if (typeof value !== 'string') return { code: 'invalid_value' };
  const limit = getMaxTextLength(field);
  if (value.length > limit) return { code: 'text_too_long', limit };
  if (field.type !== 'identifier') return null;
  const { status } = checkIdentifier(value, field.identifierType ?? 'tax_id', countryCode);
  return status === 'invalid' ? { code: 'invalid_identifier' } : null;
}

function isOption(field: FieldRules, value: JsonValue): boolean {
  return typeof value === 'string' && (field.options ?? []).includes(value);
}

/** The fault of one value, taken alone. Rows of a table field are checked by findFieldViolation. */
export function findValueViolation(
  field: FieldRules,
  value: JsonValue | undefined,
  countryCode: string,
): ValueViolation | null {
  if (value === undefined || isEmptyValue(value)) {
    return field.required ? { code: 'required' } : null;
  }
  switch (field.type) {
    case 'text':
    case 'long_text':
    case 'identifier':
      return findTextViolation(field, value, countryCode);
    case 'number':
    case 'area':
    case 'money':
      return findNumberViolation(field, value);
    case 'select':
      return isOption(field, value) ? null : { code: 'invalid_option' };
    case 'multi_select':
      return Array.isArray(value) && value.every((item) => isOption(field, item))
        ? null
        : { code: 'invalid_option' };
    case 'date':
      return isCalendarDate(value) ? null : { code: 'invalid_date' };
    case 'boolean':
      return typeof value === 'boolean' ? null : { code: 'invalid_value' };
    case 'building_blocks':
    case 'comparables':
      return findRowCountViolation(field, value);
  }
}

function findRowCountViolation(field: FieldRules, value: JsonValue): ValueViolation | null {
  if (!Array.isArray(value)) return { code: 'invalid_value' };
  const maxRowCount = getMaxRowCount(field);
  if (value.length > maxRowCount) return { code: 'too_many_rows', limit: maxRowCount };
  if (field.min !== null && value.length < field.min) {
    return { code: 'too_few_rows', limit: field.min };
  }
  return null;
}

export function getMaxRowCount(field: FieldRules): number {
  return Math.min(field.max ?? MAX_ROW_COUNT, MAX_ROW_COUNT);
}

export function isValidRow(rowFields: RowField[], row: JsonValue, countryCode: string): boolean {
  return (
    isRow(row) &&
    rowFields.every((field) => !findValueViolation(field, row[field.key], countryCode))
  );
}

/** The exchange rate and its date become required through other answers. */
export function isFieldRequired(
  template: TemplateDefinition,
  field: TemplateField,
  formData: FormValues,
  countryCode: string,
  backOfficeRate: ExchangeRate | null,
): boolean {
  if (field.required) return true;
  if (field.semanticType === 'exchangeRateDate') {
    return !isEmptyValue(getSemanticValue(template, formData, 'exchangeRate'));
  }
  if (field.semanticType === 'exchangeRate' && !backOfficeRate) {
    const currencyCode = getValuationCurrencyCode(template, formData, countryCode);
    return currencyCode !== getCountry(countryCode).currencyCode;
  }
  return false;
}

export function findFieldViolation(
  template: TemplateDefinition,
  field: TemplateField,
  formData: FormValues,
  countryCode: string,
  backOfficeRate: ExchangeRate | null,
): ValueViolation | null {
  const value = formData[field.key];
  const rowFields = listRowFields(template, field.type);
  if (rowFields.length > 0 && Array.isArray(value)) {
    const rowIndex = value.findIndex((row) => !isValidRow(rowFields, row, countryCode));
    if (rowIndex >= 0) return { code: 'invalid_row', rowIndex };
  }
  const required = isFieldRequired(template, field, formData, countryCode, backOfficeRate);
  return findValueViolation({ ...field, required }, value, countryCode);
}

/** The faults that block a submit, at most one per field, in template order. */
export function listFieldViolations(
  template: TemplateDefinition,
  formData: FormValues,
  countryCode: string,
  backOfficeRate: ExchangeRate | null,
): FieldViolation[] {
  return template.fields.flatMap((field) => {
    const violation = findFieldViolation(template, field, formData, countryCode, backOfficeRate);
    return violation ? [{ fieldKey: field.key, ...violation }] : [];
  });
}
