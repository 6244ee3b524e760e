import { describe, expect, it } from 'vitest';

import type { FormValues } from '../../src/domain/appraisal';
import { calculateDepreciation } from '../../src/domain/valuation/depreciation';
import { getValidUntil } from '../../src/domain/valuation/validity';
import { calculateValuation } from '../../src/domain/valuation/valuation';
import { listBlockSteps } from '../../src/domain/valuation/working';
import { buildDefaultTemplate } from '../../src/templates/defaults/defaultTemplates';

const BLOCK = {
  name: 'House',
  area: '200',
  unitCost: '1800000',
  ageYears: '20',
  usefulLifeYears: '100',
  conditionClass: '2',
};

function valueHouse(countryCode: string, formData: FormValues) {
  const template = buildDefaultTemplate('house', countryCode);
  return calculateValuation(template, { countryCode, formData, exchangeRate: null });
}

function buildComparables(unitPrices: number[], factors = {}) {
  return unitPrices.map((price) => ({
    address: 'Calle 1',
    price: String(price * 100),
    area: '100',
    ...factors,
  }));
}

describe('calculateDepreciation', () => {
  it.each([
    [0, 100, 1, '0'],
    [20, 100, 2, '0.142176'],
    [50, 100, 1, '0.375'],
    [30, 60, 3, '0.488125'],
    [0, 70, 4.5, '0.752'],
    [10, 100, 5, '1'],
    [130, 100, 1, '1'],
  ])(
    'gives for age %d of %d in class %d the fraction %s',
    (ageYears, usefulLifeYears, conditionClass, expected) => {
      expect(calculateDepreciation({ ageYears, usefulLifeYears, conditionClass })).toBe(expected);
    },
  );

  it('throws when the class is not in the table', () => {
    expect(() =>
      calculateDepreciation({ ageYears: 1, usefulLifeYears: 70, conditionClass: 2.2 }),
    ).toThrow('conditionClass 2.2');
  });
});

describe('the cost approach', () => {
  it('adds land, depreciated blocks and improvements', () => {
    const { cost } = valueHouse('CO', {
      landArea: '1250',
      landUnitValue: '420000',
      buildingBlocks: [BLOCK],
      improvementsValue: '5000000',
    });

    expect(cost).toMatchObject({
      land: { value: '525000000' },
      blocks: [{ value: '308816640' }],
      value: '838816640',
    });
  });

  it('does not depreciate the residual value', () => {
    const { cost } = valueHouse('CO', {
      buildingBlocks: [{ ...BLOCK, conditionClass: '5', residualPercent: '10' }],
    });

    expect(cost?.value).toBe('36000000');
  });

  it('uses an entered depreciation, even 0, in place of the formula', () => {
    const { cost } = valueHouse('PE', { buildingBlocks: [{ ...BLOCK, depreciationPercent: '0' }] });

    expect(cost?.value).toBe('360000000');
  });

  it('leaves out a block that is incomplete', () => {
    const { cost } = valueHouse('CO', {
      buildingBlocks: [{ ...BLOCK, usefulLifeYears: '0' }, BLOCK],
    });

    expect(cost?.blocks).toMatchObject([{ rowIndex: 1 }]);
  });

  it('shows the arithmetic of each step', () => {
    const block = valueHouse('CO', { buildingBlocks: [BLOCK] }).cost!.blocks[0]!;

    const steps = listBlockSteps(block, { currencyCode: 'COP', locale: 'es-CO' });

    expect(
      steps.map(({ formula, result }) => `${formula} = ${result}`.replaceAll('\u00A0', ' ')),
    ).toEqual([
      '200 m² × $ 1.800.000 = $ 360.000.000',
      '20 ÷ 100 = 0,2',
      '(0,2 + 0,2²) ÷ 2 = 0,12',
      '0,12 + (1 − 0,12) × 0,0252 = 14,22 %',
      '$ 360.000.000 − $ 360.000.000 × 0,142176 = $ 308.816.640',
    ]);
  });
});

describe('the market approach', () => {
  const comparables = buildComparables([90, 95, 100, 105, 110]);

  it('multiplies the mean unit value by the built area', () => {
    expect(valueHouse('CO', { comparables, builtArea: '80' }).market?.value).toBe('8000');
  });

  it('applies the negotiation and adjustment factors', () => {
    const factors = { negotiationFactor: '0.9', locationFactor: '1.1', ageFactor: '0.95' };

    const { market } = valueHouse('MX', { comparables: buildComparables([20_000], factors) });

    expect(market?.meanUnitValue).toBe('18810');
  });

  it("warns when the variation exceeds Colombia's urban limit", () => {
    expect(valueHouse('CO', { comparables }).warnings).toEqual([
      { code: 'variation_above_limit', variation: '0.0791', limit: '0.075' },
    ]);
  });

  it('accepts the same variation when the property is rural', () => {
    expect(valueHouse('CO', { comparables, isRural: true }).warnings).toEqual([]);
  });

  it.each([
    [4, 4],
    [5, 0],
  ])('in Brazil, with %d comparables at factor 1.3, gives %d warnings', (count, warningCount) => {
    const rows = buildComparables(Array(count).fill(5000), { locationFactor: '1.3' });

    expect(valueHouse('BR', { comparables: rows }).warnings).toHaveLength(warningCount);
  });
});

describe('the concluded value', () => {
  it('converts a Peruvian value in USD and its realization value to the cent', () => {
    const valuation = valueHouse('PE', {
      valuationCurrency: 'USD',
      exchangeRate: '3.29',
      exchangeRateDate: '2027-01-08',
      concludedValue: '480698.40',
    });

    expect(valuation).toMatchObject({
      concluded: { secondaryAmount: '480698.4', localAmount: '1581497.74' },
      realization: { secondaryAmount: '384558.72', localAmount: '1265198.19' },
    });
  });

  it('converts pesos to UF when the appraiser works in pesos', () => {
    const { concluded } = valueHouse('CL', {
      exchangeRate: '39485.65',
      exchangeRateDate: '2027-01-08',
      concludedValue: '150000000',
    });

    expect(concluded).toEqual({ localAmount: '150000000', secondaryAmount: '3798.85' });
  });

  it.each([
    ['80000', 'conclusion_above_approaches'],
    ['800', 'conclusion_below_approaches'],
  ])('warns when %s is far from an approach that gives 8000', (concludedValue, code) => {
    const { warnings } = valueHouse('CO', {
      comparables: buildComparables([100]),
      builtArea: '80',
      concludedValue,
    });

    expect(warnings).toMatchObject([{ code }]);
  });

  it('stays valid to the end of February when six months start on 31 August', () => {
    const template = buildDefaultTemplate('house', 'MX');

    expect(getValidUntil(template, { valuationDate: '2026-08-31' }, null)).toBe('2027-02-28');
  });
});
