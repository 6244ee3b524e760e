import type { JsonValue } from '@domain/appraisal';
import type { FieldRules } from '@domain/forms/template';
import { Platform } from 'react-native';

import type { FieldFrameProps } from '@/components/ui/FieldFrame';

/** Digits and a hyphen, which the iOS number pads lack. */
export const SIGNED_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

/** What every input takes, for a template field and for a column of a block or comparable. */
export interface InputProps {
  field: FieldRules;
  frame: FieldFrameProps;
  value: JsonValue;
  /** True from the first keystroke until blur. */
  isEditing: boolean;
  onChange: (value: JsonValue) => void;
  /** Called on blur, or after a choice. The field shows its error from then on. */
  onFinish: () => void;
}
