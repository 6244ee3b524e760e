import Big from 'big.js';
import type { ValuationSettings } from '../forms/template';
import type { MarketApproach } from './marketApproach';

/** How far the concluded value may lie outside the approaches' range, as a fraction. */
const CONCLUSION_TOLERANCE = 0.1;

/** Warnings never block a submit. `variation`, `limit` and `difference` are fractions. */
export type ValuationWarning =
  | { code: 'variation_above_limit'; variation: string; limit: string }
  | { code: 'factor_out_of_range'; rowIndex: number; factor: string; min: string; max: string }
  | { code: 'conclusion_above_approaches' | 'conclusion_below_approaches'; difference: string };

export function listMarketWarnings(
  market: MarketApproach,
  { combinedFactorLimit: limit }: ValuationSettings,
): ValuationWarning[] {
  const warnings: ValuationWarning[] = [];
  const { variation, variationLimit, comparables } = market;
  if (variation && variationLimit && new Big(variation).gt(variationLimit)) {
    warnings.push({ code: 'variation_above_limit', variation, limit: variationLimit });
  }
  if (!limit || comparables.length >= limit.belowComparableCount) return warnings;
  for (const { rowIndex, combinedFactor: factor } of comparables) {
    if (new Big(factor).lt(limit.min) || new Big(factor).gt(limit.max)) {
      const range = { min: String(limit.min), max: String(limit.max) };
      warnings.push({ code: 'factor_out_of_range', rowIndex, factor, ...range });
    }
  }
  return warnings;
}

export function listConclusionWarnings(
  concludedValue: string,
  approachValues: string[],
): ValuationWarning[] {
  const ratios = approachValues
    .filter((value) => new Big(value).gt(0))
    .map((value) => new Big(concludedValue).div(value))
    .sort((first, second) => first.cmp(second));
  const excess = ratios[0]?.minus(1);
  if (excess?.gt(CONCLUSION_TOLERANCE)) {
    return [{ code: 'conclusion_above_approaches', difference: excess.round(4).toFixed() }];
  }
  const shortfall = ratios[ratios.length - 1]?.minus(1).neg();
  if (shortfall?.gt(CONCLUSION_TOLERANCE)) {
    return [{ code: 'conclusion_below_approaches', difference: shortfall.round(4).toFixed() }];
  }
  return [];
}
