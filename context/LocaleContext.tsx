import { createContext, type PropsWithChildren, type ReactNode, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';

import { createFormatter, type Formatter } from '@/lib/format/createFormatter';
import { createI18n } from '@/lib/i18n/createI18n';
import { findLanguage, findRegion, LANGUAGE_SETTING_KEY } from '@/lib/i18n/language';
import type { Language } from '@domain/countries';

import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';
import { useStoredSetting } from './useStoredSetting';

interface Locale {
  language: Language;
  setLanguage: (language: Language) => void;
  deviceLocaleTag: string;
  /** The device's region in the app's language, so that month names match the text around them. */
  dateLocaleTag: string;
  formatter: Formatter;
}

const LocaleContext = createContext<Locale | null>(null);

/** The language is the user's choice on this phone, else the account's, else the device's. */
export function LocaleProvider({
  accountLocaleTag,
  children,
}: PropsWithChildren<{ accountLocaleTag: string | null }>): ReactNode {
  const deviceLocaleTag = useServices().localization.getLocaleTag();
  const [storedLanguage, setLanguage] = useStoredSetting(LANGUAGE_SETTING_KEY);
  const language =
    findLanguage(storedLanguage ?? null) ??
    findLanguage(accountLocaleTag) ??
    findLanguage(deviceLocaleTag) ??
    'es';
  const deviceRegion = findRegion(deviceLocaleTag);
  const countryCode = findRegion(accountLocaleTag) ?? deviceRegion;

  const i18n = useMemo(() => createI18n(language, countryCode), [language, countryCode]);

  const locale = useMemo((): Locale => {
    const translatedTag = deviceRegion ? `${language}-${deviceRegion}` : language;
    const dateLocaleTag =
      findLanguage(deviceLocaleTag) === language ? deviceLocaleTag : translatedTag;
    const formatter = createFormatter({
      numberLocaleTag: deviceLocaleTag,
      dateLocaleTag,
      t: i18n.t,
    });
    return { language, setLanguage, deviceLocaleTag, dateLocaleTag, formatter };
  }, [language, setLanguage, deviceLocaleTag, deviceRegion, i18n]);

  if (storedLanguage === undefined) return null;
  return (
    <I18nextProvider i18n={i18n}>
      <LocaleContext value={locale}>{children}</LocaleContext>
    </I18nextProvider>
  );
}

export function useLocale(): Locale {
  return useRequiredContext(LocaleContext, 'LocaleProvider');
}

export function useFormatter(): Formatter {
  return useLocale().formatter;
}
