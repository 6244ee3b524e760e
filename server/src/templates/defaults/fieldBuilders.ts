import type { Language } from '../../domain/countries';
import type { FieldType, TemplateField } from '../../domain/forms/template';

/** One text in Spanish, Portuguese and English. */
export type Phrase = Record<Language, string>;

export function createPhrase(es: string, pt: string, en: string): Phrase {
  return { es, pt, en };
}

/** A proper name or a code, which is the same in every language. */
export function createName(name: string): Phrase {
  return createPhrase(name, name, name);
}

/** Pairs up three comma-separated lists of options. */
export function createOptions(es: string, pt: string, en: string): Phrase[] {
  const [ptItems, enItems] = [pt.split(', '), en.split(', ')];
  return es.split(', ').map((esItem, index) => {
    const [ptItem, enItem] = [ptItems[index], enItems[index]];
    if (!ptItem || !enItem) throw new Error(`option ${esItem} lacks a pt or en translation`);
    return createPhrase(esItem, ptItem, enItem);
  });
}

type FieldRules = Partial<
  Pick<
    TemplateField,
    'required' | 'min' | 'max' | 'semanticType' | 'unit' | 'isInteger' | 'identifierType'
  >
>;

export interface FieldDraft extends FieldRules {
  key: string;
  type: FieldType;
  label: Phrase;
  options?: Phrase[];
  hint?: Phrase;
}

export function createField(
  key: string,
  type: FieldType,
  label: Phrase,
  rules: Omit<FieldDraft, 'key' | 'type' | 'label'> = {},
): FieldDraft {
  return { key, type, label, ...rules };
}

export function createCountField(
  key: string,
  label: Phrase,
  max: number,
  rules: FieldRules = {},
): FieldDraft {
  return createField(key, 'number', label, { min: 0, max, isInteger: true, ...rules });
}

export function createLengthField(key: string, label: Phrase, rules: FieldRules = {}): FieldDraft {
  return createField(key, 'number', label, { min: 0.1, max: 10_000, unit: 'm', ...rules });
}
