import { formatDecimal } from '@domain/numbers/numberFormat';
import { CONDITION_CLASSES } from '@domain/valuation/depreciation';
import { useTranslation } from 'react-i18next';

import { useLocale } from '@/context/LocaleContext';

const DESCRIPTION_KEYS = {
  '1': 'new',
  '1.5': 'almostNew',
  '2': 'maintained',
  '2.5': 'worn',
  '3': 'simpleRepairs',
  '3.5': 'mediumRepairs',
  '4': 'majorRepairs',
  '4.5': 'nearRuin',
  '5': 'ruin',
} as const;

/** Describes a class by the repairs that it needs: "regular" names a different class in each country. */
export function useConditionText(): (conditionClass: string) => string {
  const { t } = useTranslation('valuation');
  const { deviceLocaleTag } = useLocale();
  return (text) => {
    const conditionClass = CONDITION_CLASSES.find((item) => item === text);
    if (!conditionClass) return text;
    const description = t(`conditions.${DESCRIPTION_KEYS[conditionClass]}`);
    return `${formatDecimal(conditionClass, deviceLocaleTag)} · ${description}`;
  };
}
