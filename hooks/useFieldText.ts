import { useTranslation } from 'react-i18next';

import { useLocale } from '@/context/LocaleContext';
import type { FormValues, JsonValue } from '@domain/appraisal';
import { LOCATION_FIELD_KEY } from '@domain/formMerge';
import { formatFieldValue } from '@domain/forms/fieldFormat';
import { isRow } from '@domain/forms/formValues';
import { translateTemplateText, type TemplateDefinition } from '@domain/forms/template';

const COORDINATE_DECIMAL_COUNT = 5;

interface FieldText {
  getFieldLabel: (fieldKey: string) => string;
  formatValue: (fieldKey: string, value: JsonValue) => string;
}

/** Labels and values as text, by field key; LOCATION_FIELD_KEY counts as a field. */
export function useFieldText(
  template: TemplateDefinition,
  { countryCode, formData }: { countryCode: string; formData: FormValues },
): FieldText {
  const { t } = useTranslation('appraisal');
  const { language, deviceLocaleTag: locale } = useLocale();
  const findField = (fieldKey: string) => template.fields.find((field) => field.key === fieldKey);
  return {
    getFieldLabel(fieldKey) {
      if (fieldKey === LOCATION_FIELD_KEY) return t('tabs.location');
      return translateTemplateText(template, findField(fieldKey)?.label ?? fieldKey, language);
    },
    formatValue(fieldKey, value) {
      if (fieldKey === LOCATION_FIELD_KEY && isRow(value)) {
        return [value.lat, value.lng]
          .map((item) => Number(item).toFixed(COORDINATE_DECIMAL_COUNT))
          .join(', ');
      }
      const field = findField(fieldKey);
      const context = { template, formData, countryCode, language, locale };
      return (field && formatFieldValue(field, value, context)) || t('emptyValue');
    },
  };
}
