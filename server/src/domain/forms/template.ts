import type { DocumentType, PropertyType } from '../appraisal';
import type { Language } from '../countries';

export const FIELD_TYPES = [
  'text',
  'number',
  'select',
  'date',
  'boolean',
  'area',
  'long_text',
  'multi_select',
  'money',
  'identifier',
  'building_blocks',
  'comparables',
] as const;
export type FieldType = (typeof FIELD_TYPES)[number];

/** What a field means, so that valuation, review and the report never depend on a bank's keys. */
export const SEMANTIC_TYPES = [
  'ownerName',
  'ownerTaxId',
  'registryNumber',
  'cadastralNumber',
  'deedNumber',
  'deedArea',
  'landArea',
  'builtArea',
  'isRural',
  'landSharePercent',
  'landUnitValue',
  'improvementsValue',
  'valuationCurrency',
  'exchangeRate',
  'exchangeRateDate',
  'concludedValue',
  'collateralOpinion',
  'valuationDate',
  'validUntil',
] as const;
export type SemanticType = (typeof SEMANTIC_TYPES)[number];

export const IDENTIFIER_TYPES = ['tax_id', 'curp', 'registry_number', 'cadastral_number'] as const;
export type IdentifierType = (typeof IDENTIFIER_TYPES)[number];

export const ADJUSTMENT_FACTORS = [
  'locationFactor',
  'sizeFactor',
  'ageFactor',
  'conditionFactor',
  'finishFactor',
  'shapeFactor',
] as const;
export type AdjustmentFactor = (typeof ADJUSTMENT_FACTORS)[number];

export interface TemplateField {
  key: string;
  label: string;
  type: FieldType;
  required: boolean;
  options: string[] | null;
  /** Bounds the value of a numeric field, and the row count of building blocks or comparables. */
  min: number | null;
  max: number | null;
  sectionKey?: string;
  semanticType?: SemanticType;
  hint?: string;
  /** Shown after a number, such as m or %. */
  unit?: string;
  isInteger?: boolean;
  /** Defaults to tax_id. */
  identifierType?: IdentifierType;
}

export type FieldRules = Omit<TemplateField, 'label'>;

export interface TemplateSection {
  key: string;
  label: string;
}

export interface CombinedFactorLimit {
  min: number;
  max: number;
  /** The limit applies while there are fewer comparables than this. */
  belowComparableCount: number;
}

export interface ValuationSettings {
  adjustmentFactors: AdjustmentFactor[];
  /** Limit of the comparables' coefficient of variation. */
  maxVariationPercent: number | null;
  maxRuralVariationPercent: number | null;
  combinedFactorLimit: CombinedFactorLimit | null;
  /** Share of the concluded value that a forced sale would bring. */
  realizationFactor: number | null;
  validityMonths: number | null;
}

export interface TemplateDefinition {
  propertyType: PropertyType;
  fields: TemplateField[];
  sections: TemplateSection[];
  minimumPhotoCount: number;
  requiredDocumentTypes: DocumentType[];
  valuation: ValuationSettings;
  /** Per language, the translation of each label, hint and option, keyed by its original text. */
  translations: Partial<Record<Language, Record<string, string>>>;
}

export interface FormTemplate extends TemplateDefinition {
  id: string;
  /** Null in a default template. */
  bankId: string | null;
  /** Set in a country's default template; null in a bank's and in a general default. */
  countryCode: string | null;
  version: number;
}

export function findSemanticField(
  template: TemplateDefinition,
  semanticType: SemanticType,
): TemplateField | undefined {
  return template.fields.find((field) => field.semanticType === semanticType);
}

/** A text without a translation is shown as the template's author wrote it. */
export function translateTemplateText(
  template: TemplateDefinition,
  text: string,
  language: Language,
): string {
  const translation = template.translations[language]?.[text];
  return typeof translation === 'string' ? translation : text;
}
