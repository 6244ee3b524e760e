import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { SectionCard } from '@/components/ui/SectionCard';
import { SPACING } from '@/constants/spacing';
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
      <Choice
        label={t('language')}
        options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
        value={language}
        onChange={changeLanguage}
      />
      <Choice
        label={t('appearance')}
        options={THEME_PREFERENCES.map((value) => ({ value, label: t(`theme.${value}`) }))}
        value={preference}
        onChange={setPreference}
      />
    </SectionCard>
  );
}

interface ChoiceProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Chips, because they wrap where a segment would break its word on a narrow phone. */
function Choice<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactNode {
  return (
    <FieldFrame label={label}>
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={option.label}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
