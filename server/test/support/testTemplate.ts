import type { PropertyType } from '../../src/domain/appraisal';
import type { TemplateField } from '../../src/domain/forms/template';
import { templateDefinitionSchema } from '../../src/templates/schemas';

export function buildField(key: string, overrides: Partial<TemplateField> = {}): TemplateField {
  return {
    key,
    label: key,
    type: 'text',
    required: false,
    options: null,
    min: null,
    max: null,
    ...overrides,
  };
}

const TEST_FIELDS = [
  buildField('ownerName', { label: 'Owner', required: true, semanticType: 'ownerName' }),
  buildField('landArea', { label: 'Land area', type: 'area', required: true }),
  buildField('notes', { label: 'Notes' }),
  buildField('value', { label: 'Value', type: 'money', semanticType: 'concludedValue' }),
];

export function buildTestTemplate(propertyType: PropertyType, overrides = {}) {
  return templateDefinitionSchema.parse({ propertyType, fields: TEST_FIELDS, ...overrides });
}
