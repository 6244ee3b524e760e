import Big from 'big.js';
import {
  formatArea,
  formatDecimal,
  formatExactMoney,
  formatFractionAsPercent,
} from '../numbers/numberFormat';
import type { BlockValuation, LandValuation } from './costApproach';
import type { ComparableValuation, MarketApproach } from './marketApproach';

export type WorkingStepCode =
  | 'landValue'
  | 'replacementCost'
  | 'lifeRatio'
  | 'ageDepreciation'
  | 'depreciation'
  | 'enteredDepreciation'
  | 'blockValue'
  | 'unitValue'
  | 'meanUnitValue'
  | 'standardDeviation'
  | 'variation'
  | 'marketValue';

/** One line of arithmetic, as the app and the report both show it. */
export interface WorkingStep {
  code: WorkingStepCode;
  /** Empty for an entered figure, and for a statistic over all comparables. */
  formula: string;
  result: string;
}

export interface WorkingFormat {
  currencyCode: string;
  locale: string;
}

function formatAmount(amount: string, { currencyCode, locale }: WorkingFormat): string {
  return formatExactMoney(amount, currencyCode, locale);
}

function formatFraction(fraction: string, { locale }: WorkingFormat): string {
  return formatDecimal(new Big(fraction).round(6).toFixed(), locale);
}

export function describeLandValue(land: LandValuation, format: WorkingFormat): WorkingStep {
  const terms = [formatArea(land.area, format.locale), formatAmount(land.unitValue, format)];
  if (land.sharePercent) terms.push(`${formatDecimal(land.sharePercent, format.locale)}\u00A0%`);
  return {
    code: 'landValue',
    formula: terms.join(' × '),
    result: formatAmount(land.value, format),
  };
}

function listDepreciationSteps(block: BlockValuation, format: WorkingFormat): WorkingStep[] {
  const result = formatFractionAsPercent(block.depreciation, format.locale);
  if (!block.steps) return [{ code: 'enteredDepreciation', formula: '', result }];
  const lifeRatio = formatFraction(block.steps.lifeRatio, format);
  const ageDepreciation = formatFraction(block.steps.ageDepreciation, format);
  const coefficient = formatFraction(block.steps.conditionCoefficient, format);
  const countedAge = new Big(block.ageYears).gt(block.usefulLifeYears)
    ? block.usefulLifeYears
    : block.ageYears;
  return [
    {
      code: 'lifeRatio',
      formula: `${formatFraction(countedAge, format)} ÷ ${formatFraction(block.usefulLifeYears, format)}`,
      result: lifeRatio,
    },
    {
      code: 'ageDepreciation',
      formula: `(${lifeRatio} + ${lifeRatio}²) ÷ 2`,
      result: ageDepreciation,
    },
    {
      code: 'depreciation',
      formula: `${ageDepreciation} + (1 − ${ageDepreciation}) × ${coefficient}`,
      result,
    },
  ];
}

export function listBlockSteps(block: BlockValuation, format: WorkingFormat): WorkingStep[] {
  const cost = formatAmount(block.replacementCost, format);
  const depreciableCost = new Big(block.residualValue).eq(0)
    ? cost
    : `(${cost} − ${formatAmount(block.residualValue, format)})`;
  return [
    {
      code: 'replacementCost',
      formula: `${formatArea(block.area, format.locale)} × ${formatAmount(block.unitCost, format)}`,
      result: cost,
    },
    ...listDepreciationSteps(block, format),
    {
      code: 'blockValue',
      formula: `${cost} − ${depreciableCost} × ${formatFraction(block.depreciation, format)}`,
      result: formatAmount(block.value, format),
    },
  ];
}

/** Factors equal to 1 are left out of the formula. */
export function describeUnitValue(
  comparable: ComparableValuation,
  format: WorkingFormat,
): WorkingStep {
  const formatFactors = (factors: string[]): string =>
    factors
      .filter((factor) => factor !== '1')
      .map((factor) => ` × ${formatFraction(factor, format)}`)
      .join('');
  const price =
    formatAmount(comparable.price, format) + formatFactors([comparable.negotiationFactor]);
  const area = formatArea(comparable.area, format.locale);
  return {
    code: 'unitValue',
    formula: `${price} ÷ ${area}${formatFactors(comparable.adjustmentFactors)}`,
    result: formatAmount(comparable.unitValue, format),
  };
}

export function listMarketSteps(market: MarketApproach, format: WorkingFormat): WorkingStep[] {
  const { comparables, standardDeviation, variation, subjectArea, value } = market;
  const mean = formatAmount(market.meanUnitValue, format);
  const sum = comparables.reduce((total, item) => total.plus(item.unitValue), new Big(0));
  const steps: WorkingStep[] = [
    {
      code: 'meanUnitValue',
      formula: `${formatAmount(sum.toFixed(), format)} ÷ ${comparables.length}`,
      result: mean,
    },
  ];
  if (standardDeviation && variation) {
    const deviation = formatAmount(standardDeviation, format);
    steps.push({ code: 'standardDeviation', formula: '', result: deviation });
    steps.push({
      code: 'variation',
      formula: `${deviation} ÷ ${mean}`,
      result: formatFractionAsPercent(variation, format.locale),
    });
  }
  if (subjectArea && value) {
    steps.push({
      code: 'marketValue',
      formula: `${mean} × ${formatArea(subjectArea, format.locale)}`,
      result: formatAmount(value, format),
    });
  }
  return steps;
}
