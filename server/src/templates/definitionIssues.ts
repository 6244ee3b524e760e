import { MAX_AREA_SQUARE_METERS } from '../domain/forms/fieldValidation';
import { MAX_ROW_COUNT } from '../domain/forms/rowFields';
import {
  findSemanticField,
  type FieldType,
  type SemanticType,
  type TemplateDefinition,
  type TemplateField,
} from '../domain/forms/template';

interface DefinitionIssue {
  path: (string | number)[];
  message: string;
}

const TEXT_TYPES: FieldType[] = ['text', 'identifier'];

const FIELD_TYPES_BY_SEMANTIC_TYPE: Record<SemanticType, FieldType[]> = {
  ownerName: ['text'],
  ownerTaxId: TEXT_TYPES,
  registryNumber: TEXT_TYPES,
  cadastralNumber: TEXT_TYPES,
  deedNumber: TEXT_TYPES,
  deedArea: ['area'],
  landArea: ['area'],
  builtArea: ['area'],
  isRural: ['boolean'],
  landSharePercent: ['number'],
  landUnitValue: ['money', 'number'],
  improvementsValue: ['money', 'number'],
  valuationCurrency: ['select'],
  exchangeRate: ['number'],
  exchangeRateDate: ['date'],
  concludedValue: ['money', 'number'],
  collateralOpinion: ['select', 'text', 'boolean'],
  valuationDate: ['date'],
  validUntil: ['date'],
};

/** Semantic types that are unusable without another. */
const SEMANTIC_DEPENDENCIES: Partial<Record<SemanticType, SemanticType>> = {
  valuationCurrency: 'exchangeRate',
  exchangeRate: 'exchangeRateDate',
  landUnitValue: 'landArea',
};

function isTableField(field: TemplateField): boolean {
  return field.type === 'building_blocks' || field.type === 'comparables';
}

function listRuleMessages(field: TemplateField): string[] {
  const messages: string[] = [];
  const options = field.options ?? [];
  if ((field.type === 'select' || field.type === 'multi_select') && options.length === 0) {
    messages.push(`type ${field.type} needs at least one option`);
  }
  if (new Set(options).size < options.length) messages.push('options contains a duplicate');

  const typeMax = isTableField(field) ? MAX_ROW_COUNT : MAX_AREA_SQUARE_METERS;
  const hasTypeMax = isTableField(field) || field.type === 'area';
  const max = Math.min(field.max ?? Infinity, hasTypeMax ? typeMax : Infinity);
  if (field.min !== null && field.min > max) messages.push(`min ${field.min} exceeds max ${max}`);
  return messages;
}

function listReferenceMessages(
  definition: TemplateDefinition,
  field: TemplateField,
  earlierFields: TemplateField[],
): string[] {
  const messages: string[] = [];
  const { key, type, sectionKey, semanticType } = field;
  if (earlierFields.some((other) => other.key === key)) messages.push('key is used twice');
  // Form values are plain objects, where a key such as "constructor" would never read as empty.
  if (key in Object.prototype) messages.push('key is reserved');
  if (sectionKey && !definition.sections.some((section) => section.key === sectionKey)) {
    messages.push(`sectionKey ${sectionKey} is not in sections`);
  }
  if (isTableField(field) && earlierFields.some((other) => other.type === type)) {
    messages.push(`type ${type} is used twice`);
  }
  if (!semanticType) return messages;

  if (earlierFields.some((other) => other.semanticType === semanticType)) {
    messages.push(`semanticType ${semanticType} is used twice`);
  }
  const expectedTypes = FIELD_TYPES_BY_SEMANTIC_TYPE[semanticType];
  if (!expectedTypes.includes(type)) {
    messages.push(`semanticType ${semanticType} needs type ${expectedTypes.join(' or ')}`);
  }
  const dependency = SEMANTIC_DEPENDENCIES[semanticType];
  if (dependency && !findSemanticField(definition, dependency)) {
    messages.push(`semanticType ${semanticType} needs a field with semanticType ${dependency}`);
  }
  return messages;
}

/** Faults that would leave a well-formed template impossible to fill in or to value. */
export function listDefinitionIssues(definition: TemplateDefinition): DefinitionIssue[] {
  const fieldIssues = definition.fields.flatMap((field, index) =>
    [
      ...listRuleMessages(field),
      ...listReferenceMessages(definition, field, definition.fields.slice(0, index)),
    ].map((message) => ({ path: ['fields', index], message: `field ${field.key}: ${message}` })),
  );
  const sectionKeys = definition.sections.map((section) => section.key);
  const sectionIssues = sectionKeys.flatMap((key, index) =>
    sectionKeys.indexOf(key) < index
      ? [{ path: ['sections', index], message: `section key ${key} is used twice` }]
      : [],
  );
  return [...fieldIssues, ...sectionIssues];
}
