import type { JsonValue } from '@domain/appraisal';
import { readText, readTextList } from '@domain/forms/formValues';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { Chip } from '@/components/ui/Chip';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { PickerField } from '@/components/ui/PickerField';
import { useTemplateText } from '@/hooks/useTemplateText';

import { ChipGroup } from './ChipGroup';
import type { InputProps } from './inputProps';

/** A select with more options opens a sheet. */
const MAX_CHIP_COUNT = 7;

/** Choosing the selected option again clears the field. */
function toggleChoice({ value, onChange, onFinish }: InputProps, choice: JsonValue): void {
  onChange(choice === value ? null : choice);
  onFinish();
}

interface PickerInputProps extends InputProps {
  formatOption: (option: string) => string;
}

export function PickerInput({ formatOption, ...props }: PickerInputProps): ReactNode {
  const { field, frame, value, onChange, onFinish } = props;
  const { t } = useTranslation('form');
  const [isOpen, setIsOpen] = useState(false);

  function chooseOption(option: string | null): void {
    onChange(option);
    onFinish();
  }

  const optionActions = (field.options ?? []).map((option) => ({
    label: formatOption(option),
    isSelected: option === value,
    onPress: () => chooseOption(option),
  }));
  const clearActions =
    value !== null && !frame.isRequired
      ? [{ label: t('clear'), onPress: () => chooseOption(null) }]
      : [];
  return (
    <>
      <PickerField
        {...frame}
        valueText={value === null ? null : formatOption(readText(value))}
        isOpen={isOpen}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      <ActionSheet
        isVisible={isOpen}
        title={frame.label}
        actions={[...optionActions, ...clearActions]}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

export function SelectInput(props: InputProps): ReactNode {
  const { field, frame, value } = props;
  const translateText = useTemplateText();
  const options = field.options ?? [];
  if (options.length > MAX_CHIP_COUNT)
    return <PickerInput {...props} formatOption={translateText} />;
  return (
    <FieldFrame {...frame}>
      <ChipGroup role="radiogroup" aria-label={frame.label}>
        {options.map((option) => (
          <Chip
            key={option}
            label={translateText(option)}
            isSelected={option === value}
            onPress={() => toggleChoice(props, option)}
          />
        ))}
      </ChipGroup>
    </FieldFrame>
  );
}

export function MultiSelectInput({
  field,
  frame,
  value,
  onChange,
  onFinish,
}: InputProps): ReactNode {
  const translateText = useTemplateText();
  const options = field.options ?? [];
  const selectedOptions = readTextList(value);

  function toggleOption(toggledOption: string): void {
    const nextOptions = options.filter(
      (option) => selectedOptions.includes(option) !== (option === toggledOption),
    );
    onChange(nextOptions.length > 0 ? nextOptions : null);
    onFinish();
  }

  return (
    <FieldFrame {...frame}>
      <ChipGroup role="group" aria-label={frame.label}>
        {options.map((option) => {
          const isSelected = selectedOptions.includes(option);
          return (
            <Chip
              key={option}
              role="checkbox"
              label={translateText(option)}
              icon={isSelected ? 'checkmark' : 'add'}
              isSelected={isSelected}
              onPress={() => toggleOption(option)}
            />
          );
        })}
      </ChipGroup>
    </FieldFrame>
  );
}

export function BooleanInput(props: InputProps): ReactNode {
  const { frame, value } = props;
  const { t } = useTranslation('form');
  return (
    <FieldFrame {...frame}>
      <ChipGroup role="radiogroup" aria-label={frame.label}>
        <Chip
          label={t('yes')}
          isSelected={value === true}
          onPress={() => toggleChoice(props, true)}
        />
        <Chip
          label={t('no')}
          isSelected={value === false}
          onPress={() => toggleChoice(props, false)}
        />
      </ChipGroup>
    </FieldFrame>
  );
}
