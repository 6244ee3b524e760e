import { getCountry } from '@domain/countries';
import { getCurrencyLabel } from '@domain/currencies';
import { getFieldCurrencyCode } from '@domain/forms/fieldFormat';
import { readText } from '@domain/forms/formValues';
import { formatArea } from '@domain/numbers/numberFormat';
import { capitalizeSentence } from '@domain/words/amountInWords';
import { formatNumberInWords } from '@domain/words/numberInWords';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { TextField } from '@/components/ui/TextField';
import { SPACING } from '@/constants/spacing';
import { useFormState, useOpenForm } from '@/context/FormContext';
import { useLocale } from '@/context/LocaleContext';
import { useNumberInput } from '@/hooks/useNumberInput';

import { AreaUnitButton } from './AreaUnitButton';
import { ChipGroup } from './ChipGroup';
import { FieldNote } from './FieldNote';
import { type InputProps, SIGNED_KEYBOARD } from './inputProps';

const MAX_NUMBER_LENGTH = 32;

/** A number, area or money field. It repeats the number in words, which show how it was read. */
export function NumberInput({ field, frame, value, onChange, onFinish }: InputProps): ReactNode {
  const { t } = useTranslation('form');
  const { language, deviceLocaleTag } = useLocale();
  const { countryCode } = useOpenForm();
  const input = useNumberInput({
    value,
    countryCode,
    isPlainNumber: field.type === 'number',
    onChange,
  });
  const moneyLabel = useFormState(({ valuation }) =>
    field.type === 'money'
      ? getCurrencyLabel(getFieldCurrencyCode(field, valuation.currencyCode, countryCode))
      : null,
  );
  const unitLabel =
    field.type === 'area' ? t(`unitSymbols.${input.unit}`) : (moneyLabel ?? field.unit);

  function spellNumber(number: string): string {
    return capitalizeSentence(
      formatNumberInWords(number, language, getCountry(countryCode).decimalSeparator),
    );
  }

  function renderHint(): ReactNode {
    if (input.reading === null || input.choices.length > 0) return frame.hint;
    const conversion =
      input.unit !== 'squareMeter' && `= ${formatArea(readText(value), deviceLocaleTag)}`;
    const text = [spellNumber(input.reading), unitLabel, conversion].filter(Boolean).join(' ');
    return <FieldNote tone="success" text={text} />;
  }

  const unitText = unitLabel && (
    <AppText variant="metaStrong" color="secondaryText">
      {unitLabel}
    </AppText>
  );
  return (
    <View>
      <TextField
        {...frame}
        hint={renderHint()}
        value={input.text}
        maxLength={MAX_NUMBER_LENGTH}
        keyboardType={field.min !== null && field.min < 0 ? SIGNED_KEYBOARD : 'decimal-pad'}
        accessory={
          field.type === 'area' ? (
            <AreaUnitButton unit={input.unit} onChange={input.changeUnit} />
          ) : (
            unitText
          )
        }
        onChangeText={input.changeText}
        onBlur={() => {
          input.finishEditing();
          onFinish();
        }}
      />
      {input.choices.length > 0 && (
        <View
          role="radiogroup"
          aria-label={t('whichNumber')}
          aria-live="polite"
          style={styles.question}
        >
          <FieldNote tone="warning" text={t('whichNumber')} />
          <ChipGroup>
            {input.choices.map((choice) => (
              <Chip
                key={choice}
                label={spellNumber(choice)}
                isSelected={choice === input.reading}
                onPress={() => input.chooseReading(choice)}
              />
            ))}
          </ChipGroup>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ question: { marginTop: SPACING.sm } });
