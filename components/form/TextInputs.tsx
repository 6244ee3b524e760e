import { getMaxTextLength } from '@domain/forms/fieldValidation';
import { readText } from '@domain/forms/formValues';
import { checkIdentifier } from '@domain/identifiers/identifierCheck';
import { formatIdentifier } from '@domain/identifiers/identifierFormat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { KeyboardTypeOptions } from 'react-native';

import { TextField } from '@/components/ui/TextField';
import { useOpenForm } from '@/context/FormContext';

import { FieldNote } from './FieldNote';
import { type InputProps, SIGNED_KEYBOARD } from './inputProps';

/** Share of the maximum length from which the remaining count is shown. */
const LENGTH_NOTICE_SHARE = 0.9;
const MAX_IDENTIFIER_LENGTH = 64;

/** Tax ids of the other countries can hold letters. A Colombian NIT needs its hyphen. */
const TAX_ID_KEYBOARDS: Record<string, KeyboardTypeOptions> = {
  CO: SIGNED_KEYBOARD,
  PE: 'number-pad',
  AR: 'number-pad',
};

export function PlainTextInput({ field, frame, value, onChange, onFinish }: InputProps): ReactNode {
  const { t } = useTranslation('form');
  const text = readText(value);
  const maxLength = getMaxTextLength(field);
  const isNearLimit = text.length >= maxLength * LENGTH_NOTICE_SHARE;
  return (
    <TextField
      {...frame}
      hint={isNearLimit ? t('characterCount', { length: text.length, maxLength }) : frame.hint}
      value={text}
      multiline={field.type === 'long_text'}
      maxLength={maxLength}
      autoCapitalize={field.semanticType === 'ownerName' ? 'words' : 'sentences'}
      onChangeText={(nextText) => onChange(nextText || null)}
      onBlur={onFinish}
    />
  );
}

export function IdentifierInput({
  field,
  frame,
  value,
  isEditing,
  onChange,
  onFinish,
}: InputProps): ReactNode {
  const { t } = useTranslation('form');
  const { countryCode } = useOpenForm();
  const identifierType = field.identifierType ?? 'tax_id';
  const text = readText(value);
  const check = text ? checkIdentifier(text, identifierType, countryCode) : null;

  function renderHint(): ReactNode {
    const name = check?.documentName;
    if (check?.status === 'valid')
      return <FieldNote tone="success" text={t('identifier.valid', { name })} />;
    if (check?.status !== 'doubtful' || isEditing) return frame.hint;
    return (
      <FieldNote
        tone="warning"
        text={name ? t('identifier.doubtfulCheckDigit', { name }) : t('identifier.unusualShape')}
      />
    );
  }

  return (
    <TextField
      {...frame}
      hint={renderHint()}
      value={text}
      maxLength={MAX_IDENTIFIER_LENGTH}
      keyboardType={identifierType === 'tax_id' ? TAX_ID_KEYBOARDS[countryCode] : undefined}
      autoCapitalize="characters"
      autoCorrect={false}
      onChangeText={(nextText) =>
        onChange(formatIdentifier(nextText, identifierType, countryCode) || null)
      }
      onBlur={onFinish}
    />
  );
}
