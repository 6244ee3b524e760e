import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldFrame } from '@/components/ui/FieldFrame';
import { SectionCard } from '@/components/ui/SectionCard';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useLocale } from '@/context/LocaleContext';
import { useSession } from '@/context/SessionContext';
import { THEME_PREFERENCES, useTheme } from '@/context/ThemeContext';
import { type Language, LANGUAGES } from '@domain/countries';

/** Untranslated, so that each reader finds their own. */
const LANGUAGE_NAMES: Record<Language, string> = { es: 'Español', pt: 'Português', en: 'English' };

export function PreferencesCard(): ReactNode {
  const { t } = useTranslation('profile');
  const { syncEngine } = useSession();
  const { language, setLanguage } = useLocale();
  const { preference, setPreference } = useTheme();

  function changeLanguage(nextLanguage: Language): void {
    setLanguage(nextLanguage);
    // The server renders the notifications' text.
    void syncEngine.requestSync('background');
  }

  return (
    <SectionCard title={t('preferences')} icon="options">
      <FieldFrame label={t('language')}>
        <SegmentedControl
          accessibilityLabel={t('language')}
          options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
          value={language}
          onChange={changeLanguage}
        />
      </FieldFrame>
      <FieldFrame label={t('appearance')}>
        <SegmentedControl
          accessibilityLabel={t('appearance')}
          options={THEME_PREFERENCES.map((value) => ({ value, label: t(`theme.${value}`) }))}
          value={preference}
          onChange={setPreference}
        />
      </FieldFrame>
    </SectionCard>
  );
}
