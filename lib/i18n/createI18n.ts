// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import { en } from '@/locales/en';
import { es } from '@/locales/es';
import { pt } from '@/locales/pt';
import { getVocabulary } from '@/locales/vocabulary';

import type { Language } from '@domain/countries';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof es;
  }
}

interface TranslationTree {
  [key: string]: string | TranslationTree;
}

/**
 * Copies each `_other` string to `_zero` and `_many` unless those are written. CLDR puts 0 in
 * Portuguese under `one`, and millions in Spanish and Portuguese under `many`.
 */
function addPluralForms(tree: TranslationTree): TranslationTree {
  const result: TranslationTree = {};
  for (const [key, value] of Object.entries(tree)) {
    result[key] = typeof value === 'string' ? value : addPluralForms(value);
    if (typeof value === 'string' && key.endsWith('_other')) {
      result[key.replace(/other$/, 'zero')] ??= value;
      result[key.replace(/other$/, 'many')] ??= value;
    }
  }
  return result;
}

const TRANSLATIONS = { es, pt, en };

/** countryCode selects the Spanish vocabulary. */
export function createI18n(language: Language, countryCode: string | null): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: false,
    defaultNS: 'common',
    resources: { [language]: addPluralForms(TRANSLATIONS[language]) },
    initAsync: false,
    // React Native renders text, not HTML, so values need no escaping.
    interpolation: { escapeValue: false, defaultVariables: getVocabulary(countryCode) },
  });
  return instance;
}
