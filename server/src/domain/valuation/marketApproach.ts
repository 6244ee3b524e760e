import Big from 'big.js';
import type { FormValues } from '../appraisal';
import { getSemanticDecimal, getSemanticValue, readText } from '../forms/formValues';
import { findSemanticField, type TemplateDefinition } from '../forms/template';
import { readDecimal, roundMoney, sumDecimals } from '../numbers/decimal';
import { listValidRows, readCell } from './validRows';

// Every figure below is a decimal string, and every amount is in the valuation currency.

export interface ComparableValuation {
  rowIndex: number;
  address: string;
  source: string;
  price: string;
  area: string;
  negotiationFactor: string;
  /** In the order of the template's adjustmentFactors; a blank factor is 1. */
  adjustmentFactors: string[];
  /** Product of adjustmentFactors. */
  combinedFactor: string;
  unitValue: string;
}

export interface MarketApproach {
  comparables: ComparableValuation[];
  meanUnitValue: string;
  /** Sample standard deviation; null with one comparable. */
  standardDeviation: string | null;
  /** Coefficient of variation, as a fraction; null with one comparable. */
  variation: string | null;
  /** The template's limit, as a fraction. */
  variationLimit: string | null;
  /** Built area, or land area in a template without one. */
  subjectArea: string | null;
  value: string | null;
}

/** Rural land can cost less than one minor unit per m², so a small unit value keeps 4 decimals. */
export function roundUnitValue(unitValue: Big, currencyCode: string): Big {
  return unitValue.lt(10) ? unitValue.round(4) : roundMoney(unitValue, currencyCode);
}

/** `row` must be valid. */
function valueComparable(
  template: TemplateDefinition,
  row: FormValues,
  rowIndex: number,
  currencyCode: string,
): ComparableValuation {
  const price = readCell(row, 'price');
  const area = readCell(row, 'area');
  const negotiationFactor = readDecimal(row.negotiationFactor) ?? new Big(1);
  const factors = template.valuation.adjustmentFactors.map(
    (key) => readDecimal(row[key]) ?? new Big(1),
  );
  const combinedFactor = factors.reduce((product, factor) => product.times(factor), new Big(1));
  const unitValue = price.times(negotiationFactor).times(combinedFactor).div(area);
  return {
    rowIndex,
    address: readText(row.address),
    source: readText(row.source),
    price: price.toFixed(),
    area: area.toFixed(),
    negotiationFactor: negotiationFactor.toFixed(),
    adjustmentFactors: factors.map((factor) => factor.toFixed()),
    combinedFactor: combinedFactor.round(6).toFixed(),
    unitValue: roundUnitValue(unitValue, currencyCode).toFixed(),
  };
}

function calculateSampleDeviation(values: string[], mean: Big): Big | null {
  if (values.length < 2) return null;
  const squares = values.map((value) => mean.minus(value).pow(2));
  return sumDecimals(squares)
    .div(values.length - 1)
    .sqrt();
}

function getVariationLimit(template: TemplateDefinition, formData: FormValues): string | null {
  const { maxVariationPercent, maxRuralVariationPercent } = template.valuation;
  const isRural = getSemanticValue(template, formData, 'isRural') === true;
  const percent = isRural ? (maxRuralVariationPercent ?? maxVariationPercent) : maxVariationPercent;
  return percent === null ? null : new Big(percent).div(100).toFixed();
}

export function getSubjectArea(template: TemplateDefinition, formData: FormValues): Big | null {
  const semanticType = findSemanticField(template, 'builtArea') ? 'builtArea' : 'landArea';
  const area = getSemanticDecimal(template, formData, semanticType);
  return area?.gt(0) ? area : null;
}

/** Null until the form has a complete comparable. */
export function calculateMarketApproach(
  template: TemplateDefinition,
  formData: FormValues,
  countryCode: string,
  currencyCode: string,
): MarketApproach | null {
  const comparables = listValidRows(template, formData, 'comparables', countryCode).map(
    ({ row, rowIndex }) => valueComparable(template, row, rowIndex, currencyCode),
  );
  if (comparables.length === 0) return null;

  // Each step uses the rounded figures before it, so that a reader can repeat the working.
  const unitValues = comparables.map((comparable) => comparable.unitValue);
  const mean = sumDecimals(unitValues).div(unitValues.length);
  const meanUnitValue = roundUnitValue(mean, currencyCode);
  const deviation = calculateSampleDeviation(unitValues, mean);
  const subjectArea = getSubjectArea(template, formData);
  return {
    comparables,
    meanUnitValue: meanUnitValue.toFixed(),
    standardDeviation: deviation && roundUnitValue(deviation, currencyCode).toFixed(),
    variation: deviation && mean.gt(0) ? deviation.div(mean).round(4).toFixed() : null,
    variationLimit: getVariationLimit(template, formData),
    subjectArea: subjectArea?.toFixed() ?? null,
    value: subjectArea && roundMoney(meanUnitValue.times(subjectArea), currencyCode).toFixed(),
  };
}
