import type { TemplateDefinition, TemplateField } from './template';

export interface FormSection {
  key: string;
  /** Null for the fields that name no section. */
  label: string | null;
  fields: TemplateField[];
}

/** The non-empty sections in display order, led by the fields that name no section. */
export function listFormSections(template: TemplateDefinition): FormSection[] {
  return [{ key: '', label: null }, ...template.sections]
    .map((section) => ({
      ...section,
      fields: template.fields.filter((field) => (field.sectionKey ?? '') === section.key),
    }))
    .filter((section) => section.fields.length > 0);
}
