import type { TemplateField } from '@domain/forms/template';

import type { FormState } from './formStore';

/** The fields that are required, or that hold an invalid value and so also block a submit. */
export function countNeededFields(state: FormState, fields: TemplateField[]): number {
  return fields.filter(({ key }) => state.fields[key]?.isRequired || state.fields[key]?.violation)
    .length;
}

export function listInvalidFields(state: FormState, fields: TemplateField[]): TemplateField[] {
  return fields.filter(({ key }) => state.fields[key]?.violation);
}
