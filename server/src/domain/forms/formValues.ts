import type Big from 'big.js';
import type { FormValues, JsonValue } from '../appraisal';
import { readDecimal } from '../numbers/decimal';
import { findSemanticField, type SemanticType, type TemplateDefinition } from './template';

/** `false` and `0` are answers. */
export function isEmptyValue(value: JsonValue | undefined): boolean {
  if (value === undefined || value === null) return true;
  if (typeof value === 'string') return value.trim() === '';
  return Array.isArray(value) && value.length === 0;
}

export function getSemanticValue(
  template: TemplateDefinition,
  formData: FormValues,
  semanticType: SemanticType,
): JsonValue {
  const field = findSemanticField(template, semanticType);
  return field ? (formData[field.key] ?? null) : null;
}

export function getSemanticDecimal(
  template: TemplateDefinition,
  formData: FormValues,
  semanticType: SemanticType,
): Big | null {
  return readDecimal(getSemanticValue(template, formData, semanticType));
}

export function isRow(value: JsonValue): value is FormValues {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** The rows of a building blocks or comparables value. */
export function readRows(value: JsonValue | undefined): FormValues[] {
  return Array.isArray(value) ? value.filter(isRow) : [];
}

export function readText(value: JsonValue | undefined): string {
  return typeof value === 'string' || typeof value === 'number' ? String(value) : '';
}

export function readTextList(value: JsonValue | undefined): string[] {
  return Array.isArray(value) ? value.filter((item) => typeof item === 'string') : [];
}

/** True for an existing day written as YYYY-MM-DD. */
export function isCalendarDate(value: JsonValue | undefined): value is string {
  if (typeof value !== 'string' || !/^[12]\d{3}-\d{2}-\d{2}$/.test(value)) return false;
  const date = new Date(`${value}T00:00:00Z`);
  return !Number.isNaN(date.getTime()) && date.toISOString().startsWith(value);
}
