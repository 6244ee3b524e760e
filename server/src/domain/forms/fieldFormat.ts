import type { FormValues, JsonValue } from '../appraisal';
import { getCountry, type Language } from '../countries';
import { readDecimal } from '../numbers/decimal';
import { formatArea, formatPlainNumber, formatExactMoney } from '../numbers/numberFormat';
import { getValuationCurrencyCode } from '../valuation/exchangeRate';
import { isCalendarDate, isEmptyValue, readRows, readText, readTextList } from './formValues';
import { isRowField } from './rowFields';
import {
  translateTemplateText,
  type FieldRules,
  type SemanticType,
  type TemplateDefinition,
} from './template';

export interface FieldFormatContext {
  template: TemplateDefinition;
  /** The whole form, which selects the valuation currency. */
  formData: FormValues;
  countryCode: string;
  /** Language of options and of yes and no. */
  language: Language;
  /** BCP 47 tag for numbers and dates. */
  locale: string;
}

const BOOLEAN_WORDS: Record<Language, { yes: string; no: string }> = {
  es: { yes: 'Sí', no: 'No' },
  pt: { yes: 'Sim', no: 'Não' },
  en: { yes: 'Yes', no: 'No' },
};

const VALUATION_AMOUNTS: SemanticType[] = ['landUnitValue', 'improvementsValue', 'concludedValue'];

/** Valuation amounts are in the valuation currency; fees, rents and taxes in the country's. */
export function getFieldCurrencyCode(
  field: FieldRules,
  valuationCurrencyCode: string,
  countryCode: string,
): string {
  const isValuationAmount =
    isRowField(field) || VALUATION_AMOUNTS.some((type) => type === field.semanticType);
  return isValuationAmount ? valuationCurrencyCode : getCountry(countryCode).currencyCode;
}

/** Formats in UTC, so that the day is the same in every time zone. */
export function formatCalendarDate(date: string, locale: string): string {
  return new Intl.DateTimeFormat(locale, {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
    timeZone: 'UTC',
  }).format(new Date(`${date}T00:00:00Z`));
}

function formatNumericValue(field: FieldRules, value: string, context: FieldFormatContext): string {
  const { template, formData, countryCode, locale } = context;
  if (field.type === 'area') return formatArea(value, locale);
  if (field.type === 'money') {
    const valuationCurrencyCode = getValuationCurrencyCode(template, formData, countryCode);
    const currencyCode = getFieldCurrencyCode(field, valuationCurrencyCode, countryCode);
    return formatExactMoney(value, currencyCode, locale);
  }
  return [formatPlainNumber(value, locale), field.unit].filter(Boolean).join('\u00A0');
}

function formatRow(row: FormValues, currencyCode: string, locale: string): string {
  const area = readDecimal(row.area);
  const amount = readDecimal(row.price ?? row.unitCost);
  return [
    readText(row.name ?? row.address),
    area && formatArea(area.toFixed(), locale),
    amount && formatExactMoney(amount.toFixed(), currencyCode, locale),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Any stored value as text. An empty value gives '', an invalid draft its typed text. */
export function formatFieldValue(
  field: FieldRules,
  value: JsonValue | undefined,
  context: FieldFormatContext,
): string {
  if (isEmptyValue(value)) return '';
  const { template, formData, countryCode, language, locale } = context;
  switch (field.type) {
    case 'number':
    case 'area':
    case 'money': {
      const number = readDecimal(value);
      return number ? formatNumericValue(field, number.toFixed(), context) : readText(value);
    }
    case 'boolean':
      if (typeof value !== 'boolean') return readText(value);
      return BOOLEAN_WORDS[language][value ? 'yes' : 'no'];
    case 'date':
      return isCalendarDate(value) ? formatCalendarDate(value, locale) : readText(value);
    case 'select':
      return translateTemplateText(template, readText(value), language);
    case 'multi_select':
      return readTextList(value)
        .map((option) => translateTemplateText(template, option, language))
        .join(', ');
    case 'building_blocks':
    case 'comparables': {
      const currencyCode = getValuationCurrencyCode(template, formData, countryCode);
      return readRows(value)
        .map((row) => formatRow(row, currencyCode, locale))
        .join('\n');
    }
    case 'text':
    case 'long_text':
    case 'identifier':
      return readText(value);
  }
}
