import type { ExchangeRate } from '../appraisal';
import { getCountry } from '../countries';
import { getCurrencyLabel } from '../currencies';
import { formatExactMoney, formatMoney } from '../numbers/numberFormat';
import { capitalizeSentence, formatLegalAmount } from '../words/amountInWords';
import type { ConvertedAmount } from './exchangeRate';

/** The figures that exist, the country's currency first. */
export function listAmountTexts(
  { localAmount, secondaryAmount }: ConvertedAmount,
  countryCode: string,
  locale: string,
): string[] {
  const { currencyCode, secondaryCurrencyCode = currencyCode } = getCountry(countryCode);
  return [
    localAmount && formatMoney(localAmount, currencyCode, locale),
    secondaryAmount && formatMoney(secondaryAmount, secondaryCurrencyCode, locale),
  ].filter((text) => text !== null);
}

/** Such as "1 UF = $ 39.485,65". */
export function formatRateEquation(
  exchangeRate: ExchangeRate,
  countryCode: string,
  locale: string,
): string {
  const rate = formatExactMoney(exchangeRate.rate, getCountry(countryCode).currencyCode, locale);
  return `1 ${getCurrencyLabel(exchangeRate.currencyCode)} = ${rate}`;
}

/** The capitalized legal wording; empty for a mistyped draft beyond the range that has words. */
export function formatAmountSentence(
  amount: string,
  currencyCode: string,
  countryCode: string,
): string {
  if (Number(amount) > Number.MAX_SAFE_INTEGER) return '';
  return capitalizeSentence(formatLegalAmount(amount, currencyCode, countryCode));
}
