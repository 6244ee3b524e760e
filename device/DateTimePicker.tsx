import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import type { DateTimePickerProps } from '@/lib/services';

/** Uses the imperative API, because the library's component reopens the dialog on each render. */
function AndroidDialog({ mode, value, onChange, onClose }: DateTimePickerProps): ReactNode {
  const getValue = useEffectEvent(() => value);
  const closeDialog = useEffectEvent((chosenValue?: Date) => {
    onClose();
    if (chosenValue) onChange(chosenValue);
  });

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: getValue(),
      onValueChange: (_event, chosenValue) => closeDialog(chosenValue),
      onDismiss: () => closeDialog(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

function InlinePicker({
  mode,
  value,
  localeTag,
  colorScheme,
  accessibilityLabel,
  onChange,
  onClose,
}: DateTimePickerProps): ReactNode {
  return (
    <NativeDateTimePicker
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      value={value}
      locale={localeTag}
      themeVariant={colorScheme}
      accessibilityLabel={accessibilityLabel}
      onValueChange={(_event, chosenValue) => onChange(chosenValue)}
      onDismiss={onClose}
    />
  );
}

export const DateTimePicker = Platform.OS === 'android' ? AndroidDialog : InlinePicker;
