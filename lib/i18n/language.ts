import { type Language, LANGUAGES } from '@domain/countries';

/** Where SettingsStore keeps the language that the user chose on this phone. */
export const LANGUAGE_SETTING_KEY = 'language';

/** Returns the supported language of a BCP 47 tag, or null. */
export function findLanguage(localeTag: string | null): Language | null {
  const subtag = localeTag?.split('-')[0]?.toLowerCase();
  return LANGUAGES.find((language) => language === subtag) ?? null;
}

/** Returns the ISO alpha-2 region of a BCP 47 tag, or null. */
export function findRegion(localeTag: string | null): string | null {
  return localeTag?.match(/-([A-Z]{2})(-|$)/)?.[1] ?? null;
}
