import Big from 'big.js';
import type { FormValues, JsonValue, PropertyType } from '../../src/domain/appraisal';
import {
  findSemanticField,
  type TemplateDefinition,
  type TemplateField,
} from '../../src/domain/forms/template';
import { calculateValuation } from '../../src/domain/valuation/valuation';
import {
  COUNTRY_SAMPLES,
  GENERAL_SAMPLES,
  SPANISH_TEXTS,
  type CountrySamples,
} from './formSamples';

const SAMPLE_DATE = '2027-01-08';

/** Typical areas in m², and the unit price as a share of the country's builtUnitPrice. */
const PROPERTY_SAMPLES: Record<PropertyType, { built: number; land: number; priceShare: number }> =
  {
    house: { built: 165, land: 220, priceShare: 1 },
    apartment: { built: 82, land: 1500, priceShare: 1.1 },
    land: { built: 0, land: 1250, priceShare: 0.3 },
    commercial: { built: 120, land: 900, priceShare: 1.25 },
    warehouse: { built: 1400, land: 2100, priceShare: 0.55 },
  };

const NUMBER_RANGES: Record<string, [number, number]> = {
  frontage: [8, 14],
  depth: [18, 26],
  commonShare: [2, 4],
  bedroomCount: [2, 4],
  roomCount: [4, 6],
  floorNumber: [1, 2],
  floorCount: [2, 3],
  clearHeight: [7, 12],
  floorLoad: [3, 6],
};

interface SampleContext {
  template: TemplateDefinition;
  samples: CountrySamples;
  seed: number;
  builtArea: number;
  landArea: number;
  unitPrice: number;
}

/** A repeatable fraction in [0, 1) for each pair of seed and name. */
function getFraction(seed: number, name: string): number {
  let hash = 17;
  for (const character of `${name}:${seed}`)
    hash = (hash * 131 + character.charCodeAt(0)) % 999_983;
  return ((hash * hash) % 9973) / 9973;
}

function varyNumber(seed: number, name: string, center: number, spread: number): number {
  return center * (1 + (getFraction(seed, name) * 2 - 1) * spread);
}

function roundSample(value: number | string): string {
  return new Big(value).prec(3).toFixed();
}

function pickText({ samples, seed }: SampleContext, name: string, offset = 0): string {
  const textsByName = { ...SPANISH_TEXTS, ...samples.texts };
  const texts = textsByName[name] ?? textsByName.other ?? [];
  return texts[(Math.floor(getFraction(seed, name) * texts.length) + offset) % texts.length] ?? '';
}

function buildBlocks(context: SampleContext): FormValues[] {
  const { seed, builtArea, unitPrice } = context;
  const annexArea = Math.round(builtArea * 0.15);
  const ageYears = 6 + Math.floor(getFraction(seed, 'age') * 18);
  return [
    {
      name: pickText(context, 'blockName'),
      area: String(builtArea - annexArea),
      unitCost: roundSample(unitPrice * 0.72),
      ageYears: String(ageYears),
      usefulLifeYears: '100',
      conditionClass: '2',
    },
    {
      name: pickText(context, 'annexName'),
      area: String(annexArea),
      unitCost: roundSample(unitPrice * 0.5),
      ageYears: String(ageYears - 4),
      usefulLifeYears: '70',
      conditionClass: '2.5',
      residualPercent: '10',
    },
  ];
}

function buildComparables(context: SampleContext, field: TemplateField): FormValues[] {
  const { template, samples, seed, builtArea, landArea, unitPrice } = context;
  const rowCount = Math.min(Math.max(field.min ?? 0, 4), field.max ?? Infinity);
  return Array.from({ length: rowCount }, (_, index) => {
    const area = Math.round(varyNumber(seed, `area${index}`, builtArea || landArea, 0.2));
    const factors = template.valuation.adjustmentFactors
      .slice(0, 2)
      .map((key) => [key, varyNumber(seed, `${key}${index}`, 1, 0.03).toFixed(2)]);
    const streetNumber = 12 + Math.floor(getFraction(seed, `street${index}`) * 180);
    return {
      address: `${samples.streets[index % samples.streets.length]} ${streetNumber}`,
      price: roundSample((area * varyNumber(seed, `price${index}`, unitPrice, 0.05)) / 0.95),
      area: String(area),
      source: pickText(context, 'source', index),
      negotiationFactor: '0.95',
      ...Object.fromEntries(factors),
    };
  });
}

function getSampleNumber(context: SampleContext, field: TemplateField): number {
  const { template, samples, seed, builtArea, landArea, unitPrice } = context;
  const isUnit = findSemanticField(template, 'landSharePercent') !== undefined;
  switch (field.semanticType) {
    case 'builtArea':
      return builtArea;
    case 'landArea':
      return landArea;
    case 'deedArea':
      return isUnit ? builtArea : landArea;
    case 'landUnitValue':
      return builtArea === 0 ? unitPrice : unitPrice * (isUnit ? 0.7 : 0.28);
    case 'improvementsValue':
      return unitPrice * 3;
  }
  if (field.key === 'registeredArea') return builtArea - Math.round(builtArea * 0.15);
  if (field.type === 'area') return Math.round((builtArea || landArea) * 0.15);
  if (field.type === 'money') {
    const dollars = { monthlyFees: 90, taxValue: 70_000 }[field.key] ?? 1200;
    return varyNumber(seed, field.key, dollars * samples.dollarValue, 0.2);
  }
  const [low, high] = NUMBER_RANGES[field.key] ?? [1, 2];
  return low + Math.round(getFraction(seed, field.key) * (high - low));
}

function clampToField(field: TemplateField, value: number | string): string {
  const clamped = Math.min(Math.max(Number(value), field.min ?? -Infinity), field.max ?? Infinity);
  return String(clamped);
}

function pickOption({ template, seed }: SampleContext, field: TemplateField): JsonValue {
  const options = field.options ?? [];
  if (field.semanticType === 'valuationCurrency') return options[1] ?? null;
  if (field.semanticType === 'collateralOpinion') return options[0] ?? null;
  if (field.key === 'zoneUse') {
    return options[['commercial', 'warehouse'].indexOf(template.propertyType) + 1] ?? null;
  }
  const firstIndex = ['stratum', 'buildingClass', 'finishStandard'].includes(field.key) ? 2 : 0;
  return options[firstIndex + Math.round(getFraction(seed, field.key))] ?? options[0] ?? null;
}

function buildValue(context: SampleContext, field: TemplateField): JsonValue {
  switch (field.type) {
    case 'text':
    case 'long_text':
    case 'identifier':
      return pickText(context, field.semanticType ?? field.key);
    case 'number':
    case 'area':
    case 'money':
      if (field.semanticType === 'exchangeRate') return context.samples.secondaryRate ?? null;
      return clampToField(
        field,
        field.type === 'money'
          ? roundSample(getSampleNumber(context, field))
          : getSampleNumber(context, field),
      );
    case 'select':
      return pickOption(context, field);
    case 'multi_select':
      return (field.options ?? []).slice(0, field.key === 'damage' ? 1 : -1);
    case 'boolean':
      return !['hasEncumbrances', 'isRural', 'isSocialHousing'].includes(field.key);
    case 'date':
      return SAMPLE_DATE;
    case 'building_blocks':
      return buildBlocks(context);
    case 'comparables':
      return buildComparables(context, field);
  }
}

/** Valid, plausible answers to every field of `template`. Each seed gives another property. */
export function buildCompleteFormData(
  template: TemplateDefinition,
  countryCode: string,
  seed = 0,
): FormValues {
  const samples = COUNTRY_SAMPLES[countryCode] ?? GENERAL_SAMPLES;
  const property = PROPERTY_SAMPLES[template.propertyType];
  const scale = varyNumber(seed, 'scale', 1, 0.3);
  const context: SampleContext = {
    template,
    samples,
    seed,
    builtArea: Math.round(property.built * scale),
    landArea: Math.round(property.land * scale),
    unitPrice: varyNumber(seed, 'price', samples.builtUnitPrice * property.priceShare, 0.15),
  };
  const formData = Object.fromEntries(
    template.fields.map((field) => [field.key, buildValue(context, field)]),
  );

  const concludedField = findSemanticField(template, 'concludedValue');
  if (!concludedField) return formData;
  const { market, cost } = calculateValuation(template, {
    countryCode,
    formData,
    exchangeRate: null,
  });
  const value = market?.value ?? cost?.value ?? context.unitPrice * 150;
  return { ...formData, [concludedField.key]: clampToField(concludedField, roundSample(value)) };
}
