import type { FormValues, JsonValue } from '@domain/appraisal';
import { formatFieldValue } from '@domain/forms/fieldFormat';
import { findValueViolation } from '@domain/forms/fieldValidation';
import { isEmptyValue, readText } from '@domain/forms/formValues';
import { listRowFields, type RowField } from '@domain/forms/rowFields';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormState, useOpenForm } from '@/context/FormContext';
import { useLocale } from '@/context/LocaleContext';
import { useConditionText } from '@/hooks/useConditionText';
import type { RowType } from '@/hooks/useRowValuation';

import { FieldInput } from './FieldInput';
import { ValueRow } from './ValueRow';

interface RowProps {
  rowType: RowType;
  row: FormValues;
}

export function RowInputs({
  rowType,
  row,
  onChange,
}: RowProps & { onChange: (row: FormValues) => void }): ReactNode {
  const { t } = useTranslation('valuation');
  const { template, countryCode } = useOpenForm();

  function getHint({ key }: RowField): string | undefined {
    if (key === 'depreciationPercent' || key === 'negotiationFactor') return t(`hints.${key}`);
    return key === template.valuation.adjustmentFactors[0]
      ? t('hints.adjustmentFactor')
      : undefined;
  }

  function changeCell(key: string, value: JsonValue): void {
    const cells = Object.entries({ ...row, [key]: value });
    onChange(Object.fromEntries(cells.filter(([, cell]) => cell !== null)));
  }

  return listRowFields(template, rowType).map((field) => (
    <FieldInput
      key={field.key}
      field={field}
      frame={{ label: t(`columns.${field.key}`), hint: getHint(field), isRequired: field.required }}
      value={row[field.key] ?? null}
      violation={findValueViolation(field, row[field.key], countryCode)}
      onChange={(value) => changeCell(field.key, value)}
    />
  ));
}

export function RowValues({ rowType, row }: RowProps): ReactNode {
  const { t } = useTranslation('valuation');
  const describeCondition = useConditionText();
  const { template, countryCode } = useOpenForm();
  const { language, deviceLocaleTag: locale } = useLocale();
  const formData = useFormState((state) => state.values);

  function formatCell(field: RowField): string {
    const value = row[field.key];
    if (field.key === 'conditionClass') return describeCondition(readText(value));
    return formatFieldValue(field, value, { template, formData, countryCode, language, locale });
  }

  // The first column is the card's title.
  return listRowFields(template, rowType)
    .slice(1)
    .filter((field) => field.required || !isEmptyValue(row[field.key]))
    .map((field) => (
      <ValueRow key={field.key} label={t(`columns.${field.key}`)} text={formatCell(field)} />
    ));
}
