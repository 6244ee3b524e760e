import type { JsonValue } from '@domain/appraisal';
import type { ValueViolation } from '@domain/forms/fieldValidation';
import { isRowField } from '@domain/forms/rowFields';
import type { FieldRules } from '@domain/forms/template';
import { type ComponentType, type ReactNode, useState } from 'react';

import type { FieldFrameProps } from '@/components/ui/FieldFrame';
import { useFormState } from '@/context/FormContext';
import { useFieldViolationText } from '@/hooks/useFieldViolationText';

import { BooleanInput, MultiSelectInput, SelectInput } from './ChoiceInputs';
import { ConditionInput } from './ConditionInput';
import { DateInput } from './DateInput';
import type { InputProps } from './inputProps';
import { NumberInput } from './NumberInput';
import { IdentifierInput, PlainTextInput } from './TextInputs';

interface FieldInputProps {
  field: FieldRules;
  /** Its `error`, if any, is shown at once and in place of the violation. */
  frame: FieldFrameProps;
  value: JsonValue;
  violation: ValueViolation | null;
  onChange: (value: JsonValue) => void;
}

const INPUTS_BY_TYPE: Partial<Record<FieldRules['type'], ComponentType<InputProps>>> = {
  number: NumberInput,
  area: NumberInput,
  money: NumberInput,
  select: SelectInput,
  multi_select: MultiSelectInput,
  boolean: BooleanInput,
  date: DateInput,
  identifier: IdentifierInput,
};

/** The control for one value. Its error stays hidden while the user types. */
export function FieldInput({
  field,
  frame,
  value,
  violation,
  onChange,
}: FieldInputProps): ReactNode {
  const describeViolation = useFieldViolationText();
  const areAllErrorsShown = useFormState((state) => state.areAllErrorsShown);
  const [phase, setPhase] = useState<'untouched' | 'editing' | 'finished'>('untouched');

  // An invalid stored value needs no blur: the user left it in an earlier session.
  const isErrorShown =
    phase === 'untouched' ? areAllErrorsShown || value !== null : phase === 'finished';
  const error = frame.error ?? (violation && isErrorShown ? describeViolation(violation) : null);
  const Input =
    isRowField(field) && field.key === 'conditionClass'
      ? ConditionInput
      : (INPUTS_BY_TYPE[field.type] ?? PlainTextInput);

  return (
    <Input
      field={field}
      frame={{ ...frame, error }}
      value={value}
      isEditing={phase === 'editing'}
      onChange={(nextValue) => {
        setPhase('editing');
        onChange(nextValue);
      }}
      onFinish={() => setPhase('finished')}
    />
  );
}
