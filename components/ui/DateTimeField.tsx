import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useLocale } from '@/context/LocaleContext';
import { useServices } from '@/context/ServicesContext';
import { useTheme } from '@/context/ThemeContext';

import { Button } from './Button';
import type { FieldFrameProps } from './FieldFrame';
import { PickerField } from './PickerField';

interface DateTimeFieldProps extends FieldFrameProps {
  mode: 'date' | 'time';
  /** In the device's zone. A change keeps the part that `mode` does not edit. */
  value: Date | null;
  isReadOnly?: boolean;
  onChange: (value: Date) => void;
}

export function DateTimeField({
  mode,
  value,
  onChange,
  ...fieldProps
}: DateTimeFieldProps): ReactNode {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const { colorScheme } = useTheme();
  const { formatter, dateLocaleTag } = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  const formatValue = mode === 'date' ? formatter.formatFullDate : formatter.formatTime;

  function chooseToday(): void {
    onChange(new Date());
    setIsOpen(false);
  }

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  return (
    <PickerField
      {...fieldProps}
      icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
      valueText={value && formatValue(value)}
      isOpen={isOpen}
      onPress={togglePicker}
    >
      {isOpen && (
        <DateTimePicker
          mode={mode}
          value={value ?? new Date()}
          localeTag={dateLocaleTag}
          colorScheme={colorScheme}
          accessibilityLabel={fieldProps.label}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
      {/* An inline picker reports no change for the day it opens on, so that day needs a button. */}
      {isOpen && value === null && (
        <Button variant="tonal" isCompact label={t('today')} onPress={chooseToday} />
      )}
    </PickerField>
  );
}
