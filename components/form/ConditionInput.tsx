import type { ReactNode } from 'react';

import { useConditionText } from '@/hooks/useConditionText';

import { PickerInput } from './ChoiceInputs';
import type { InputProps } from './inputProps';

export function ConditionInput(props: InputProps): ReactNode {
  return <PickerInput {...props} formatOption={useConditionText()} />;
}
