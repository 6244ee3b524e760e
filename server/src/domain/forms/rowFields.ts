import { CONDITION_CLASSES } from '../valuation/depreciation';
import type { AdjustmentFactor, FieldRules, FieldType, TemplateDefinition } from './template';

export const MAX_ROW_COUNT = 30;

export type RowFieldKey =
  | 'name'
  | 'area'
  | 'unitCost'
  | 'ageYears'
  | 'usefulLifeYears'
  | 'conditionClass'
  | 'residualPercent'
  | 'depreciationPercent'
  | 'address'
  | 'source'
  | 'price'
  | 'negotiationFactor'
  | AdjustmentFactor;

/** A column of a building block or comparable. The app and the report translate its key. */
export interface RowField extends FieldRules {
  key: RowFieldKey;
  isRowField: true;
}

export function isRowField(field: FieldRules): field is RowField {
  return 'isRowField' in field;
}

function defineRowField(key: RowFieldKey, type: FieldType, rules: Partial<RowField>): RowField {
  return {
    key,
    type,
    isRowField: true,
    required: false,
    options: null,
    min: null,
    max: null,
    ...rules,
  };
}

const BUILDING_BLOCK_FIELDS = [
  defineRowField('name', 'text', { required: true }),
  defineRowField('area', 'area', { required: true }),
  defineRowField('unitCost', 'money', { required: true, min: 0.01 }),
  defineRowField('ageYears', 'number', { required: true, min: 0, max: 500 }),
  defineRowField('usefulLifeYears', 'number', { required: true, min: 1, max: 200 }),
  defineRowField('conditionClass', 'select', { required: true, options: [...CONDITION_CLASSES] }),
  defineRowField('residualPercent', 'number', { min: 0, max: 100, unit: '%' }),
  defineRowField('depreciationPercent', 'number', { min: 0, max: 100, unit: '%' }),
];

const COMPARABLE_FIELDS = [
  defineRowField('address', 'text', { required: true }),
  defineRowField('price', 'money', { required: true, min: 0.01 }),
  defineRowField('area', 'area', { required: true }),
  defineRowField('source', 'text', {}),
  defineRowField('negotiationFactor', 'number', { min: 0.5, max: 1.5 }),
];

/** The columns of a building blocks or comparables field; empty for any other type. */
export function listRowFields(template: TemplateDefinition, fieldType: FieldType): RowField[] {
  if (fieldType === 'building_blocks') return BUILDING_BLOCK_FIELDS;
  if (fieldType !== 'comparables') return [];
  const factorFields = template.valuation.adjustmentFactors.map((key) =>
    defineRowField(key, 'number', { min: 0.5, max: 2 }),
  );
  return [...COMPARABLE_FIELDS, ...factorFields];
}
