import Big from 'big.js';
import type { ExchangeRate, FormValues } from '../appraisal';
import { getCountry } from '../countries';
import { getCurrencyLabel } from '../currencies';
import { getSemanticDecimal, getSemanticValue, isCalendarDate } from '../forms/formValues';
import type { TemplateDefinition } from '../forms/template';
import { roundMoney } from '../numbers/decimal';

/** The parts of an appraisal that its valuation depends on. A FullAppraisal satisfies it. */
export interface ValuationSubject {
  countryCode: string;
  formData: FormValues;
  /** The back office's latest rate until approval, then the frozen rate. */
  exchangeRate: ExchangeRate | null;
}

/** An amount in the country's currency and in its second unit; null where no rate converts it. */
export interface ConvertedAmount {
  localAmount: string | null;
  secondaryAmount: string | null;
}

/** The currency in which the appraiser enters costs, prices and the concluded value. */
export function getValuationCurrencyCode(
  template: TemplateDefinition,
  formData: FormValues,
  countryCode: string,
): string {
  const { currencyCode, secondaryCurrencyCode } = getCountry(countryCode);
  const selectedLabel = getSemanticValue(template, formData, 'valuationCurrency');
  return secondaryCurrencyCode && selectedLabel === getCurrencyLabel(secondaryCurrencyCode)
    ? secondaryCurrencyCode
    : currencyCode;
}

/** The appraiser's own rate when the form has one with its date, or else the subject's. */
export function resolveExchangeRate(
  template: TemplateDefinition,
  { countryCode, formData, exchangeRate }: ValuationSubject,
): ExchangeRate | null {
  const currencyCode = getCountry(countryCode).secondaryCurrencyCode;
  if (!currencyCode) return null;
  const rate = getSemanticDecimal(template, formData, 'exchangeRate');
  const rateDate = getSemanticValue(template, formData, 'exchangeRateDate');
  if (rate?.gt(0) && isCalendarDate(rateDate)) {
    return { currencyCode, rate: rate.toFixed(), rateDate };
  }
  return exchangeRate;
}

/** Converts `amount`, which is in the country's currency or in its second unit, to the other. */
export function convertAmount(
  amount: string,
  currencyCode: string,
  countryCode: string,
  exchangeRate: ExchangeRate | null,
): ConvertedAmount {
  const localCurrencyCode = getCountry(countryCode).currencyCode;
  if (currencyCode === localCurrencyCode) {
    const secondaryAmount =
      exchangeRate && roundMoney(new Big(amount).div(exchangeRate.rate), exchangeRate.currencyCode);
    return { localAmount: amount, secondaryAmount: secondaryAmount?.toFixed() ?? null };
  }
  const localAmount =
    exchangeRate && roundMoney(new Big(amount).times(exchangeRate.rate), localCurrencyCode);
  return { localAmount: localAmount?.toFixed() ?? null, secondaryAmount: amount };
}
