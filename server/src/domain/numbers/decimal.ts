import Big from 'big.js';
import type { JsonValue } from '../appraisal';
import { getCurrency } from '../currencies';

const DECIMAL_PATTERN = /^-?\d{1,15}(\.\d{1,10})?$/;

/** True for a plain decimal string of at most 15 integer and 10 fraction digits. */
export function isDecimalString(text: string): boolean {
  return DECIMAL_PATTERN.test(text);
}

/** Reads a stored form value as a decimal. An empty value or an invalid draft gives null. */
export function readDecimal(value: JsonValue | undefined): Big | null {
  if (typeof value !== 'string' && typeof value !== 'number') return null;
  const text = String(value);
  return isDecimalString(text) ? new Big(text) : null;
}

/** Rounds half up to the currency's minor unit. */
export function roundMoney(amount: Big, currencyCode: string): Big {
  return amount.round(getCurrency(currencyCode).fractionDigits, Big.roundHalfUp);
}

export function sumDecimals(values: Big.BigSource[]): Big {
  return values.reduce<Big>((sum, value) => sum.plus(value), new Big(0));
}
