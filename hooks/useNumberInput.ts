import type { JsonValue } from '@domain/appraisal';
import { getCountry } from '@domain/countries';
import { readText } from '@domain/forms/formValues';
import {
  type AreaUnit,
  convertFromSquareMeters,
  convertToSquareMeters,
} from '@domain/numbers/areaUnits';
import { readDecimal } from '@domain/numbers/decimal';
import {
  formatDecimal,
  formatPlainNumber,
  getNumberSeparators,
} from '@domain/numbers/numberFormat';
import { parseNumberInput, unformatEditedNumber } from '@domain/numbers/numberInput';
import { useState } from 'react';

import { useLocale } from '@/context/LocaleContext';

interface NumberInputOptions {
  value: JsonValue;
  countryCode: string;
  /** True for a count, a year or a factor; false for money and areas. */
  isPlainNumber: boolean;
  onChange: (value: JsonValue) => void;
}

interface NumberInput {
  text: string;
  unit: AreaUnit;
  /** The number in `unit`, once the user has edited the field. */
  reading: string | null;
  /** Both readings of an ambiguous text while the question is open; otherwise empty. */
  choices: string[];
  changeText: (text: string) => void;
  /** Keeps the number and changes what it measures. */
  changeUnit: (unit: AreaUnit) => void;
  chooseReading: (reading: string) => void;
  finishEditing: () => void;
}

interface Draft {
  text: string;
  /** What `text` was stored as. When the field holds anything else, a sync has replaced it. */
  storedValue: string | null;
  choices: string[];
}

/** Stores a decimal string, in m² for an area, or the typed text while it is not a number. */
export function useNumberInput({
  value,
  countryCode,
  isPlainNumber,
  onChange,
}: NumberInputOptions): NumberInput {
  const { deviceLocaleTag } = useLocale();
  const [unit, setUnit] = useState<AreaUnit>('squareMeter');
  const [latestDraft, setDraft] = useState<Draft | null>(null);
  const [isEdited, setIsEdited] = useState(false);

  const draft = latestDraft?.storedValue === value ? latestDraft : null;
  const storedNumber = readDecimal(value)?.toFixed() ?? null;
  const number = storedNumber && convertFromSquareMeters(storedNumber, unit);
  const formatNumber = isPlainNumber ? formatPlainNumber : formatDecimal;
  const text = draft?.text ?? (number ? formatNumber(number, deviceLocaleTag) : readText(value));

  function storeDraft(typedText: string, storedValue: string | null, choices: string[] = []): void {
    setDraft({ text: typedText, storedValue, choices });
    setIsEdited(true);
    onChange(storedValue);
  }

  function changeText(editedText: string): void {
    const typedText =
      !draft && number
        ? unformatEditedNumber(text, editedText, deviceLocaleTag, countryCode)
        : editedText;
    const result = parseNumberInput(typedText, countryCode);
    if ('errorCode' in result) {
      storeDraft(typedText, result.errorCode === 'empty' ? null : typedText);
      return;
    }
    const conventionsDiffer =
      getNumberSeparators(deviceLocaleTag).decimal !== getCountry(countryCode).decimalSeparator;
    const choices =
      result.alternativeValue && conventionsDiffer ? [result.value, result.alternativeValue] : [];
    storeDraft(typedText, convertToSquareMeters(result.value, unit), choices);
  }

  function storeNumber(nextNumber: string | null, nextUnit: AreaUnit): void {
    setDraft(null);
    setUnit(nextUnit);
    if (nextNumber === null) return;
    setIsEdited(true);
    onChange(convertToSquareMeters(nextNumber, nextUnit));
  }

  return {
    text,
    unit,
    reading: isEdited ? number : null,
    choices: draft?.choices ?? [],
    changeText,
    changeUnit: (nextUnit) => storeNumber(number, nextUnit),
    chooseReading: (reading) => storeNumber(reading, unit),
    finishEditing() {
      if (!draft?.choices.length) setDraft(null);
    },
  };
}
