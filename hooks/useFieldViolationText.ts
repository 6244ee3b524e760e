import type { ValueViolation } from '@domain/forms/fieldValidation';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/context/LocaleContext';

const LIMIT_FRACTION_DIGITS = 6;

export function useFieldViolationText(): (violation: ValueViolation) => string {
  const { t } = useTranslation('form');
  const { formatNumber } = useFormatter();
  return ({ code, limit = 0, rowIndex = 0 }) =>
    t(`violations.${code}`, {
      limit: formatNumber(limit, LIMIT_FRACTION_DIGITS),
      number: rowIndex + 1,
    });
}
