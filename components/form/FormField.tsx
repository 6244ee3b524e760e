import { formatFieldValue } from '@domain/forms/fieldFormat';
import type { TemplateField } from '@domain/forms/template';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldValuation } from '@/components/valuation/FieldValuation';
import { useFormState, useOpenForm } from '@/context/FormContext';
import { useLocale } from '@/context/LocaleContext';
import { useTemplateText } from '@/hooks/useTemplateText';

import { ClientSuggestion } from './ClientSuggestion';
import { FieldInput } from './FieldInput';
import { JumpTarget } from './JumpTarget';
import { RowsField } from './RowsField';
import { ValueRow } from './ValueRow';

interface FormFieldProps {
  field: TemplateField;
}

function EditableField({ field }: FormFieldProps): ReactNode {
  const { t } = useTranslation('form');
  const translateText = useTemplateText();
  const { store } = useOpenForm();
  const fieldState = useFormState((state) => state.fields[field.key]);
  const isUnsaved = useFormState(
    ({ lastSave }) => lastSave?.isSaved === false && lastSave.fieldKeys.includes(field.key),
  );
  if (!fieldState) return null;

  return (
    <FieldInput
      field={field}
      frame={{
        label: translateText(field.label),
        hint: field.hint && translateText(field.hint),
        isRequired: fieldState.isRequired,
        error: isUnsaved ? t('fieldNotSaved') : null,
      }}
      value={fieldState.value}
      violation={fieldState.violation}
      onChange={(value) => store.setValue(field.key, value)}
    />
  );
}

function ReadOnlyField({ field }: FormFieldProps): ReactNode {
  const translateText = useTemplateText();
  const { template, countryCode } = useOpenForm();
  const { language, deviceLocaleTag, dateLocaleTag } = useLocale();
  const formData = useFormState((state) => state.values);
  const locale = field.type === 'date' ? dateLocaleTag : deviceLocaleTag;
  const text = formatFieldValue(field, formData[field.key], {
    template,
    formData,
    countryCode,
    language,
    locale,
  });
  return <ValueRow label={translateText(field.label)} text={text} />;
}

/** Subscribes to its own value only, so typing elsewhere does not render it. */
export const FormField = memo(function FormField({ field }: FormFieldProps): ReactNode {
  const { isEditable } = useOpenForm();
  const ValueField = isEditable ? EditableField : ReadOnlyField;
  const hasRows = field.type === 'building_blocks' || field.type === 'comparables';
  return (
    <JumpTarget fieldKey={field.key}>
      {hasRows ? <RowsField field={field} /> : <ValueField field={field} />}
      {isEditable && <ClientSuggestion field={field} />}
      <FieldValuation field={field} />
    </JumpTarget>
  );
});
