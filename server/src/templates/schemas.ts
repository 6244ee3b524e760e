import { z } from 'zod';
import { DOCUMENT_TYPES, PROPERTY_TYPES } from '../domain/appraisal';
import {
  ADJUSTMENT_FACTORS,
  FIELD_TYPES,
  IDENTIFIER_TYPES,
  SEMANTIC_TYPES,
  type FormTemplate,
  type TemplateDefinition,
} from '../domain/forms/template';
import { MAX_PHOTO_COUNT, MAX_SHORT_TEXT_LENGTH, MIN_PHOTO_COUNT } from '../domain/limits';
import { listDefinitionIssues } from './definitionIssues';

const MAX_FIELD_COUNT = 500;
const MAX_OPTION_COUNT = 200;

const keySchema = z.string().regex(/^[A-Za-z][\w.-]{0,63}$/);
const labelSchema = z.string().trim().min(1).max(MAX_SHORT_TEXT_LENGTH);
const percentSchema = z.number().positive().max(100);
const translationSchema = z.record(z.string(), labelSchema).optional();

const fieldSchema = z.object({
  key: keySchema,
  label: labelSchema,
  type: z.enum(FIELD_TYPES),
  required: z.boolean(),
  options: z.array(labelSchema).max(MAX_OPTION_COUNT).nullable(),
  min: z.number().nullable(),
  max: z.number().nullable(),
  sectionKey: keySchema.optional(),
  semanticType: z.enum(SEMANTIC_TYPES).optional(),
  hint: labelSchema.optional(),
  unit: z.string().min(1).max(12).optional(),
  isInteger: z.boolean().optional(),
  identifierType: z.enum(IDENTIFIER_TYPES).optional(),
});

const valuationSchema = z.object({
  adjustmentFactors: z.array(z.enum(ADJUSTMENT_FACTORS)),
  maxVariationPercent: percentSchema.nullable(),
  maxRuralVariationPercent: percentSchema.nullable(),
  combinedFactorLimit: z
    .object({
      min: z.number().positive(),
      max: z.number().positive(),
      belowComparableCount: z.int().positive(),
    })
    .nullable(),
  realizationFactor: z.number().positive().max(1).nullable(),
  validityMonths: z.int().min(1).max(120).nullable(),
});

export const formTemplateSchema = z
  .object({
    id: z.uuid(),
    bankId: z.uuid().nullable(),
    countryCode: z.string().nullable(),
    version: z.int(),
    propertyType: z.enum(PROPERTY_TYPES),
    fields: z.array(fieldSchema),
    sections: z.array(z.object({ key: keySchema, label: labelSchema })),
    minimumPhotoCount: z.int().min(MIN_PHOTO_COUNT).max(MAX_PHOTO_COUNT),
    requiredDocumentTypes: z.array(z.enum(DOCUMENT_TYPES)),
    valuation: valuationSchema,
    translations: z.object({ es: translationSchema, pt: translationSchema, en: translationSchema }),
  })
  .meta({ id: 'FormTemplate' }) satisfies z.ZodType<FormTemplate>;

const fieldInputSchema = z.strictObject({
  ...fieldSchema.shape,
  required: fieldSchema.shape.required.default(false),
  options: fieldSchema.shape.options.default(null),
  min: fieldSchema.shape.min.default(null),
  max: fieldSchema.shape.max.default(null),
});

const valuationInputSchema = z.strictObject({
  adjustmentFactors: valuationSchema.shape.adjustmentFactors.default([]),
  maxVariationPercent: valuationSchema.shape.maxVariationPercent.default(null),
  maxRuralVariationPercent: valuationSchema.shape.maxRuralVariationPercent.default(null),
  combinedFactorLimit: valuationSchema.shape.combinedFactorLimit.default(null),
  realizationFactor: valuationSchema.shape.realizationFactor.default(null),
  validityMonths: valuationSchema.shape.validityMonths.default(null),
});

/** A template as its author writes it: only propertyType and fields are mandatory. */
export const templateDefinitionSchema = z
  .strictObject({
    propertyType: formTemplateSchema.shape.propertyType,
    fields: z.array(fieldInputSchema).min(1).max(MAX_FIELD_COUNT),
    sections: formTemplateSchema.shape.sections.default([]),
    minimumPhotoCount: formTemplateSchema.shape.minimumPhotoCount.default(MIN_PHOTO_COUNT),
    requiredDocumentTypes: formTemplateSchema.shape.requiredDocumentTypes.default([]),
    valuation: valuationInputSchema.prefault({}),
    translations: formTemplateSchema.shape.translations.default({}),
  })
  .superRefine((definition, context) => {
    for (const issue of listDefinitionIssues(definition)) {
      context.addIssue({ code: 'custom', ...issue });
    }
  }) satisfies z.ZodType<TemplateDefinition>;
