import { z } from 'zod';

import { DOCUMENT_TYPES, PROPERTY_TYPES } from '@domain/appraisal';
import {
  ADJUSTMENT_FACTORS,
  FIELD_TYPES,
  IDENTIFIER_TYPES,
  SEMANTIC_TYPES,
} from '@domain/forms/template';

import type { ApiSchemas } from './types';

const optionalNumber = z.number().nullable();
const translationsSchema = z.record(z.string(), z.string()).optional();

const templateFieldSchema = z.object({
  key: z.string(),
  label: z.string(),
  type: z.enum(FIELD_TYPES),
  required: z.boolean(),
  options: z.array(z.string()).nullable(),
  min: optionalNumber,
  max: optionalNumber,
  sectionKey: z.string().optional(),
  semanticType: z.enum(SEMANTIC_TYPES).optional(),
  hint: z.string().optional(),
  unit: z.string().optional(),
  isInteger: z.boolean().optional(),
  identifierType: z.enum(IDENTIFIER_TYPES).optional(),
});

export const formTemplateSchema = z.object({
  id: z.string(),
  bankId: z.string().nullable(),
  countryCode: z.string().nullable(),
  version: z.number(),
  propertyType: z.enum(PROPERTY_TYPES),
  fields: z.array(templateFieldSchema),
  sections: z.array(z.object({ key: z.string(), label: z.string() })),
  minimumPhotoCount: z.number(),
  requiredDocumentTypes: z.array(z.enum(DOCUMENT_TYPES)),
  valuation: z.object({
    adjustmentFactors: z.array(z.enum(ADJUSTMENT_FACTORS)),
    maxVariationPercent: optionalNumber,
    maxRuralVariationPercent: optionalNumber,
    combinedFactorLimit: z
      .object({ min: z.number(), max: z.number(), belowComparableCount: z.number() })
      .nullable(),
    realizationFactor: optionalNumber,
    validityMonths: optionalNumber,
  }),
  translations: z.object({
    es: translationsSchema,
    pt: translationsSchema,
    en: translationsSchema,
  }),
}) satisfies z.ZodType<ApiSchemas['FormTemplate']>;
