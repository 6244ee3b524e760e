import type { PropertyType } from '../appraisal';
import type { FormTemplate } from './template';

type TemplateIdentity = Pick<FormTemplate, 'propertyType' | 'bankId' | 'countryCode' | 'version'>;

/** The newest version of the bank's own template, else of its country's, else of the general one. */
export function selectTemplate<Template extends TemplateIdentity>(
  templates: Template[],
  propertyType: PropertyType,
  bank: { id: string; countryCode: string },
): Template | undefined {
  const candidates = templates
    .filter((template) => template.propertyType === propertyType)
    .sort((first, second) => second.version - first.version);
  const defaults = candidates.filter((template) => template.bankId === null);
  return (
    candidates.find((template) => template.bankId === bank.id) ??
    defaults.find((template) => template.countryCode === bank.countryCode) ??
    defaults.find((template) => template.countryCode === null)
  );
}
