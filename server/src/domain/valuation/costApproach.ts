import Big from 'big.js';
import type { FormValues } from '../appraisal';
import { getSemanticDecimal, readText } from '../forms/formValues';
import type { TemplateDefinition } from '../forms/template';
import { readDecimal, roundMoney, sumDecimals } from '../numbers/decimal';
import { calculateDepreciationSteps, type DepreciationSteps } from './depreciation';
import { listValidRows, readCell } from './validRows';

// Every figure below is a decimal string, and every amount is in the valuation currency.

export interface LandValuation {
  area: string;
  unitValue: string;
  /** The unit's share of common land; null when it owns all of it. */
  sharePercent: string | null;
  value: string;
}

export interface BlockValuation {
  rowIndex: number;
  name: string;
  area: string;
  unitCost: string;
  ageYears: string;
  usefulLifeYears: string;
  conditionClass: string;
  replacementCost: string;
  residualValue: string;
  /** Null when the appraiser entered the depreciation. */
  steps: DepreciationSteps | null;
  depreciation: string;
  value: string;
}

export interface CostApproach {
  land: LandValuation | null;
  blocks: BlockValuation[];
  improvementsValue: string | null;
  value: string;
}

function valueLand(
  template: TemplateDefinition,
  formData: FormValues,
  currencyCode: string,
): LandValuation | null {
  const area = getSemanticDecimal(template, formData, 'landArea');
  const unitValue = getSemanticDecimal(template, formData, 'landUnitValue');
  if (!area?.gt(0) || !unitValue?.gte(0)) return null;
  const sharePercent = getSemanticDecimal(template, formData, 'landSharePercent');
  const value = area.times(unitValue).times(sharePercent ?? 100);
  return {
    area: area.toFixed(),
    unitValue: unitValue.toFixed(),
    sharePercent: sharePercent?.toFixed() ?? null,
    value: roundMoney(value.div(100), currencyCode).toFixed(),
  };
}

/** `row` must be valid. */
function valueBlock(row: FormValues, rowIndex: number, currencyCode: string): BlockValuation {
  const input = {
    ageYears: readCell(row, 'ageYears').toFixed(),
    usefulLifeYears: readCell(row, 'usefulLifeYears').toFixed(),
    conditionClass: readText(row.conditionClass),
  };
  const area = readCell(row, 'area');
  const unitCost = readCell(row, 'unitCost');
  const replacementCost = roundMoney(area.times(unitCost), currencyCode);
  const residualShare = (readDecimal(row.residualPercent) ?? new Big(0)).div(100);
  const residualValue = roundMoney(replacementCost.times(residualShare), currencyCode);

  const steps = calculateDepreciationSteps(input);
  const enteredDepreciation = readDecimal(row.depreciationPercent)?.div(100).toFixed();
  const depreciation = enteredDepreciation ?? steps.depreciation;
  const value = replacementCost.minus(replacementCost.minus(residualValue).times(depreciation));
  return {
    ...input,
    rowIndex,
    name: readText(row.name),
    area: area.toFixed(),
    unitCost: unitCost.toFixed(),
    replacementCost: replacementCost.toFixed(),
    residualValue: residualValue.toFixed(),
    steps: enteredDepreciation === undefined ? steps : null,
    depreciation,
    value: roundMoney(value, currencyCode).toFixed(),
  };
}

/** Null until the form has a land value or a complete building block. */
export function calculateCostApproach(
  template: TemplateDefinition,
  formData: FormValues,
  countryCode: string,
  currencyCode: string,
): CostApproach | null {
  const land = valueLand(template, formData, currencyCode);
  const blocks = listValidRows(template, formData, 'building_blocks', countryCode).map(
    ({ row, rowIndex }) => valueBlock(row, rowIndex, currencyCode),
  );
  if (!land && blocks.length === 0) return null;

  const improvements = getSemanticDecimal(template, formData, 'improvementsValue');
  const improvementsValue = improvements?.gt(0)
    ? roundMoney(improvements, currencyCode).toFixed()
    : null;
  const parts = [land?.value ?? 0, ...blocks.map((block) => block.value), improvementsValue ?? 0];
  return { land, blocks, improvementsValue, value: sumDecimals(parts).toFixed() };
}
