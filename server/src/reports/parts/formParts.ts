import { formatFieldValue } from '../../domain/forms/fieldFormat';
import { listFormSections, type FormSection } from '../../domain/forms/sections';
import { translateTemplateText, type TemplateField } from '../../domain/forms/template';
import type { Canvas } from '../pdf/canvas';
import type { Block } from '../pdf/pagination';
import { createEntryBlocks, createHeading, type Entry } from '../pdf/textBlocks';
import type { ReportContent } from '../reportContent';

function isPrintedWithValuation(field: TemplateField, { valuation }: ReportContent): boolean {
  switch (field.semanticType) {
    case 'landUnitValue':
      return Boolean(valuation.cost?.land);
    case 'improvementsValue':
      return valuation.cost !== null;
    case 'valuationCurrency':
    case 'exchangeRate':
    case 'exchangeRateDate':
    case 'concludedValue':
      return true;
    default:
      return field.type === 'building_blocks' || field.type === 'comparables';
  }
}

function listEntries({ fields }: FormSection, content: ReportContent): Entry[] {
  return fields
    .filter((field) => !isPrintedWithValuation(field, content))
    .map((field) => ({
      label: translateTemplateText(content.template, field.label, content.language),
      value: formatFieldValue(field, content.formData[field.key], content),
    }))
    .filter((entry) => entry.value !== '');
}

/** The named section that holds the concluded value is printed after the valuation tables. */
function isConclusion({ label, fields }: FormSection): boolean {
  return label !== null && fields.some((field) => field.semanticType === 'concludedValue');
}

export function listConclusionEntries(content: ReportContent): Entry[] {
  const section = listFormSections(content.template).find(isConclusion);
  return section ? listEntries(section, content) : [];
}

/** The answered fields, section by section. */
export function* createFormBlocks(canvas: Canvas, content: ReportContent): Generator<Block> {
  const { template, language, text } = content;
  for (const section of listFormSections(template)) {
    const entries = isConclusion(section) ? [] : listEntries(section, content);
    if (entries.length === 0) continue;
    const heading = section.label && translateTemplateText(template, section.label, language);
    yield createHeading(canvas, heading ?? text.identification.propertyData);
    yield* createEntryBlocks(canvas, entries);
  }
}
