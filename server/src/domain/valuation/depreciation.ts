import Big from 'big.js';

export const CONDITION_CLASSES = ['1', '1.5', '2', '2.5', '3', '3.5', '4', '4.5', '5'] as const;
type ConditionClass = (typeof CONDITION_CLASSES)[number];

/** Heidecke's coefficient of each condition class, as a fraction. */
const CONDITION_COEFFICIENTS: Record<ConditionClass, string> = {
  '1': '0',
  '1.5': '0.00032',
  '2': '0.0252',
  '2.5': '0.0809',
  '3': '0.181',
  '3.5': '0.332',
  '4': '0.526',
  '4.5': '0.752',
  '5': '1',
};

interface DepreciationInput {
  ageYears: number | string;
  usefulLifeYears: number | string;
  conditionClass: number | string;
}

/** Fractions, as decimal strings. */
export interface DepreciationSteps {
  lifeRatio: string;
  ageDepreciation: string;
  conditionCoefficient: string;
  depreciation: string;
}

export function calculateDepreciationSteps(input: DepreciationInput): DepreciationSteps {
  const conditionClass = CONDITION_CLASSES.find((item) => new Big(item).eq(input.conditionClass));
  if (!conditionClass) {
    throw new RangeError(`conditionClass ${input.conditionClass} is not 1 to 5 in steps of 0.5`);
  }
  const ageYears = new Big(input.ageYears);
  if (ageYears.lt(0) || new Big(input.usefulLifeYears).lte(0)) {
    throw new RangeError(
      `ageYears ${input.ageYears} must be at least 0 and usefulLifeYears ${input.usefulLifeYears} above 0`,
    );
  }

  const lifeRatio = ageYears.gte(input.usefulLifeYears)
    ? new Big(1)
    : ageYears.div(input.usefulLifeYears);
  const ageDepreciation = lifeRatio.plus(lifeRatio.pow(2)).div(2);
  const conditionCoefficient = CONDITION_COEFFICIENTS[conditionClass];
  const depreciation = new Big(1)
    .minus(ageDepreciation)
    .times(conditionCoefficient)
    .plus(ageDepreciation);
  return {
    lifeRatio: lifeRatio.round(10).toFixed(),
    ageDepreciation: ageDepreciation.round(10).toFixed(),
    conditionCoefficient,
    depreciation: depreciation.round(10).toFixed(),
  };
}

/** The Ross-Heidecke depreciation, as a fraction from 0 to 1. */
export function calculateDepreciation(input: DepreciationInput): string {
  return calculateDepreciationSteps(input).depreciation;
}
