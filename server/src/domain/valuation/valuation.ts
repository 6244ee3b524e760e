import type { ExchangeRate } from '../appraisal';
import { getSemanticDecimal } from '../forms/formValues';
import type { TemplateDefinition } from '../forms/template';
import { roundMoney } from '../numbers/decimal';
import { calculateCostApproach, type CostApproach } from './costApproach';
import {
  convertAmount,
  getValuationCurrencyCode,
  resolveExchangeRate,
  type ConvertedAmount,
  type ValuationSubject,
} from './exchangeRate';
import { calculateMarketApproach, type MarketApproach } from './marketApproach';
import {
  listConclusionWarnings,
  listMarketWarnings,
  type ValuationWarning,
} from './valuationWarnings';

export interface Valuation {
  /** The currency of `cost`, `market` and the appraiser's entries. */
  currencyCode: string;
  exchangeRate: ExchangeRate | null;
  cost: CostApproach | null;
  market: MarketApproach | null;
  concluded: ConvertedAmount | null;
  /** The concluded value times the template's realizationFactor. */
  realization: ConvertedAmount | null;
  warnings: ValuationWarning[];
}

/** Values what the form holds so far. Accepts any draft. */
export function calculateValuation(
  template: TemplateDefinition,
  subject: ValuationSubject,
): Valuation {
  const { formData, countryCode } = subject;
  const currencyCode = getValuationCurrencyCode(template, formData, countryCode);
  const exchangeRate = resolveExchangeRate(template, subject);
  const cost = calculateCostApproach(template, formData, countryCode, currencyCode);
  const market = calculateMarketApproach(template, formData, countryCode, currencyCode);
  const warnings = market ? listMarketWarnings(market, template.valuation) : [];
  const approaches = { currencyCode, exchangeRate, cost, market };

  const enteredValue = getSemanticDecimal(template, formData, 'concludedValue');
  if (!enteredValue?.gt(0)) return { ...approaches, concluded: null, realization: null, warnings };

  const convertShare = (share: number): ConvertedAmount => {
    const amount = roundMoney(enteredValue.times(share), currencyCode).toFixed();
    return convertAmount(amount, currencyCode, countryCode, exchangeRate);
  };
  const { realizationFactor } = template.valuation;
  const approachValues = [cost?.value, market?.value].filter((value) => typeof value === 'string');
  return {
    ...approaches,
    concluded: convertShare(1),
    realization: realizationFactor === null ? null : convertShare(realizationFactor),
    warnings: [...warnings, ...listConclusionWarnings(enteredValue.toFixed(), approachValues)],
  };
}

/** The concluded value in the country's currency; null when the form has none. */
export function getConcludedValue(
  template: TemplateDefinition,
  subject: ValuationSubject,
): string | null {
  return calculateValuation(template, subject).concluded?.localAmount ?? null;
}
