import { formatDecimal, formatFractionAsPercent } from '@domain/numbers/numberFormat';
import type { ValuationWarning } from '@domain/valuation/valuationWarnings';
import { useTranslation } from 'react-i18next';

import { useLocale } from '@/context/LocaleContext';

export function useValuationWarningText(): (warning: ValuationWarning) => string {
  const { t } = useTranslation('valuation');
  const { deviceLocaleTag } = useLocale();
  const formatPercent = (fraction: string): string =>
    formatFractionAsPercent(fraction, deviceLocaleTag);

  return (warning) => {
    switch (warning.code) {
      case 'variation_above_limit':
        return t('warnings.variation_above_limit', {
          variation: formatPercent(warning.variation),
          limit: formatPercent(warning.limit),
        });
      case 'factor_out_of_range':
        return t('warnings.factor_out_of_range', {
          number: warning.rowIndex + 1,
          factor: formatDecimal(warning.factor, deviceLocaleTag),
          min: formatDecimal(warning.min, deviceLocaleTag),
          max: formatDecimal(warning.max, deviceLocaleTag),
        });
      case 'conclusion_above_approaches':
      case 'conclusion_below_approaches':
        return t(`warnings.${warning.code}`, { difference: formatPercent(warning.difference) });
    }
  };
}
