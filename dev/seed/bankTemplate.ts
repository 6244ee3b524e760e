import type { TemplateDefinition, TemplateField } from '../../server/src/domain/forms/template';
import { buildDefaultTemplate } from '../../server/src/templates/defaults/defaultTemplates';
import { MAIN_BANK } from './assignments';

const SECTION = { key: 'coastalRisk', label: 'Riesgo costero' };
const FIELD_DEFAULTS = {
  sectionKey: SECTION.key,
  required: true,
  options: null,
  min: null,
  max: null,
};

const FIELDS: TemplateField[] = [
  {
    ...FIELD_DEFAULTS,
    key: 'streamDistance',
    type: 'number',
    label: 'Distancia al arroyo más cercano',
    unit: 'km',
    min: 0,
    max: 50,
  },
  {
    ...FIELD_DEFAULTS,
    key: 'saltCorrosion',
    type: 'select',
    label: 'Corrosión por salitre',
    options: ['No se observa', 'Superficial', 'Afecta la estructura'],
  },
  {
    ...FIELD_DEFAULTS,
    key: 'hasFloodInsurance',
    type: 'boolean',
    label: 'Tiene seguro contra inundación',
    required: false,
  },
];

const ENGLISH_TEXTS = {
  'Riesgo costero': 'Coastal risk',
  'Distancia al arroyo más cercano': 'Distance to the nearest stream',
  'Corrosión por salitre': 'Salt corrosion',
  'No se observa': 'None observed',
  Superficial: 'On the surface',
  'Afecta la estructura': 'Affects the structure',
  'Tiene seguro contra inundación': 'Has flood insurance',
};

const PORTUGUESE_TEXTS: typeof ENGLISH_TEXTS = {
  'Riesgo costero': 'Risco costeiro',
  'Distancia al arroyo más cercano': 'Distância até o córrego mais próximo',
  'Corrosión por salitre': 'Corrosão por maresia',
  'No se observa': 'Não observada',
  Superficial: 'Superficial',
  'Afecta la estructura': 'Afeta a estrutura',
  'Tiene seguro contra inundación': 'Tem seguro contra inundação',
};

/** The country's default house form with a first section of the bank's own, and more documents. */
export function buildBankHouseTemplate(): TemplateDefinition {
  const template = buildDefaultTemplate('house', MAIN_BANK.countryCode);
  return {
    ...template,
    sections: [SECTION, ...template.sections],
    fields: [...FIELDS, ...template.fields],
    requiredDocumentTypes: ['deed', 'tax_record', 'id'],
    translations: {
      en: { ...template.translations.en, ...ENGLISH_TEXTS },
      pt: { ...template.translations.pt, ...PORTUGUESE_TEXTS },
    },
  };
}
