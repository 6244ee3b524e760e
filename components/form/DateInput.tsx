import { isCalendarDate } from '@domain/forms/formValues';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { DateTimeField } from '@/components/ui/DateTimeField';

import type { InputProps } from './inputProps';

/** Stores the day that the picker shows, as YYYY-MM-DD, and never converts it to UTC. */
export function DateInput({ frame, value, onChange, onFinish }: InputProps): ReactNode {
  const { t } = useTranslation('form');

  function chooseDate(date: Date | null): void {
    onChange(date && formatISO(date, { representation: 'date' }));
    onFinish();
  }

  const shortcutLabel = value === null ? t('useToday') : t('clear');
  return (
    <View>
      <DateTimeField
        {...frame}
        mode="date"
        value={isCalendarDate(value) ? parseISO(value) : null}
        onChange={chooseDate}
      />
      {(value === null || !frame.isRequired) && (
        <Button
          variant="text"
          isCompact
          label={shortcutLabel}
          accessibilityLabel={`${shortcutLabel}: ${frame.label}`}
          onPress={() => chooseDate(value === null ? new Date() : null)}
          style={styles.shortcut}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ shortcut: { alignSelf: 'flex-end' } });
