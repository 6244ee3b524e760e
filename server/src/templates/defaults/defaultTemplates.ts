import type { PropertyType } from '../../domain/appraisal';
import { getCountry, LANGUAGES, type Language } from '../../domain/countries';
import type {
  AdjustmentFactor,
  TemplateDefinition,
  TemplateField,
} from '../../domain/forms/template';
import { ARGENTINA_PROFILE } from './argentina';
import { BRAZIL_PROFILE } from './brazil';
import { CHILE_PROFILE } from './chile';
import { COLOMBIA_PROFILE } from './colombia';
import {
  listConclusionFields,
  listCostFields,
  listCurrencyFields,
  listLegalFields,
  listMarketFields,
  listZoneFields,
} from './commonFields';
import {
  GENERAL_PROFILE,
  SECTION_LABELS,
  type CountryProfile,
  type SectionKey,
} from './countryProfile';
import type { FieldDraft, Phrase } from './fieldBuilders';
import { MEXICO_PROFILE } from './mexico';
import { PERU_PROFILE } from './peru';
import { listBuildingFields, listConditionFields, listLandFields } from './propertyFields';

const COUNTRY_PROFILES: Record<string, CountryProfile> = {
  MX: MEXICO_PROFILE,
  CO: COLOMBIA_PROFILE,
  CL: CHILE_PROFILE,
  PE: PERU_PROFILE,
  AR: ARGENTINA_PROFILE,
  BR: BRAZIL_PROFILE,
};

/** The countries that have default templates of their own. */
export const TEMPLATE_COUNTRY_CODES = Object.keys(COUNTRY_PROFILES);

const LAND_FACTORS: AdjustmentFactor[] = ['locationFactor', 'sizeFactor', 'shapeFactor'];

interface SectionDraft {
  key: SectionKey;
  fields: FieldDraft[];
}

function listSectionDrafts(
  propertyType: PropertyType,
  profile: CountryProfile,
  currencyFields: FieldDraft[],
): SectionDraft[] {
  const { vocabulary } = profile;
  const sections: SectionDraft[] = [
    { key: 'legal', fields: listLegalFields(vocabulary) },
    { key: 'zone', fields: listZoneFields(vocabulary) },
    { key: 'land', fields: listLandFields(propertyType, vocabulary) },
    { key: 'building', fields: listBuildingFields(propertyType, vocabulary) },
    { key: 'condition', fields: listConditionFields(propertyType) },
    { key: 'currency', fields: currencyFields },
    { key: 'cost', fields: listCostFields(propertyType) },
    { key: 'market', fields: listMarketFields(profile.minimumComparableCount) },
    { key: 'conclusion', fields: listConclusionFields(vocabulary) },
  ];
  return sections
    .map(({ key, fields }) => {
      const countryFields = profile.fields
        .filter(({ sectionKey }) => sectionKey === key)
        .filter(({ propertyTypes }) => propertyTypes?.includes(propertyType) ?? true)
        .map(({ field }) => field);
      return { key, fields: [...fields, ...countryFields] };
    })
    .filter(({ fields }) => fields.length > 0);
}

function buildField(draft: FieldDraft, sectionKey: string, language: Language): TemplateField {
  const { label, options, hint, ...rules } = draft;
  return {
    ...rules,
    label: label[language],
    required: rules.required ?? false,
    options: options?.map((option) => option[language]) ?? null,
    min: rules.min ?? null,
    max: rules.max ?? null,
    sectionKey,
    ...(hint && { hint: hint[language] }),
  };
}

function buildTranslations(
  sections: SectionDraft[],
  language: Language,
): TemplateDefinition['translations'] {
  const phrases: Phrase[] = sections.flatMap(({ key, fields }) => [
    SECTION_LABELS[key],
    ...fields.flatMap(({ label, options = [], hint }) => [
      label,
      ...options,
      ...(hint ? [hint] : []),
    ]),
  ]);
  return Object.fromEntries(
    LANGUAGES.filter((target) => target !== language).map((target) => [
      target,
      Object.fromEntries(phrases.map((phrase) => [phrase[language], phrase[target]])),
    ]),
  );
}

/** A country without templates of its own, or a null countryCode, gets the general template. */
export function buildDefaultTemplate(
  propertyType: PropertyType,
  countryCode: string | null,
): TemplateDefinition {
  const countryProfile = countryCode === null ? undefined : COUNTRY_PROFILES[countryCode];
  const country = countryCode !== null && countryProfile ? getCountry(countryCode) : null;
  const profile = countryProfile ?? GENERAL_PROFILE;
  const language = country?.language ?? 'es';
  const sections = listSectionDrafts(propertyType, profile, listCurrencyFields(country));
  const { adjustmentFactors } = profile.valuation;
  const usesLandFactors = propertyType === 'land' && adjustmentFactors.length > 0;
  return {
    propertyType,
    fields: sections.flatMap(({ key, fields }) =>
      fields.map((draft) => buildField(draft, key, language)),
    ),
    sections: sections.map(({ key }) => ({ key, label: SECTION_LABELS[key][language] })),
    minimumPhotoCount: profile.minimumPhotoCount,
    requiredDocumentTypes: profile.requiredDocumentTypes,
    valuation: {
      ...profile.valuation,
      adjustmentFactors: usesLandFactors ? LAND_FACTORS : adjustmentFactors,
    },
    translations: buildTranslations(sections, language),
  };
}
