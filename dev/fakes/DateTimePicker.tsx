import { format, isValid, parse } from 'date-fns';
import type { ReactNode } from 'react';

import { FONTS } from '@/constants/typography';
import type { DateTimePickerProps } from '@/lib/services';

const INPUT_PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function DateTimePicker({
  mode,
  value,
  colorScheme,
  accessibilityLabel,
  onChange,
  onClose,
}: DateTimePickerProps): ReactNode {
  function changeValue(text: string): void {
    const parts = {
      date: format(value, INPUT_PATTERNS.date),
      time: format(value, INPUT_PATTERNS.time),
      [mode]: text,
    };
    const nextValue = parse(`${parts.date} ${parts.time}`, 'yyyy-MM-dd HH:mm', value);
    if (isValid(nextValue)) onChange(nextValue);
  }

  return (
    <input
      autoFocus
      type={mode}
      aria-label={accessibilityLabel}
      defaultValue={format(value, INPUT_PATTERNS[mode])}
      onChange={(event) => changeValue(event.target.value)}
      onKeyDown={(event) => event.key === 'Enter' && onClose()}
      style={{
        colorScheme,
        padding: 12,
        border: 0,
        borderRadius: 12,
        font: `16px ${FONTS.regular}`,
      }}
    />
  );
}
