import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocale } from '@/context/LocaleContext';
import type { AppraisalWorkspace } from '@/lib/database/appraisals';
import { getCountry } from '@domain/countries';
import { getCurrencyLabel } from '@domain/currencies';
import { formatExactMoney, formatMoney } from '@domain/numbers/numberFormat';
import { calculateUnitValue } from '@domain/review/unitValue';
import { calculateValuation } from '@domain/valuation/valuation';

export interface ValueText {
  /** In the country's currency, or in the second unit when no rate converts it. */
  value: string;
  currencyCode: string;
  /** The value in the second unit and the value per m², where the form has them. */
  details: string[];
}

export function useValueText({ appraisal, template }: AppraisalWorkspace): ValueText {
  const { t } = useTranslation('review');
  const { deviceLocaleTag: locale } = useLocale();
  const valuation = useMemo(() => calculateValuation(template, appraisal), [appraisal, template]);
  const country = getCountry(appraisal.countryCode);
  const amounts = [
    { amount: valuation.concluded?.localAmount, currencyCode: country.currencyCode },
    { amount: valuation.concluded?.secondaryAmount, currencyCode: country.secondaryCurrencyCode },
  ].flatMap(({ amount, currencyCode }) =>
    amount && currencyCode ? [{ amount, currencyCode }] : [],
  );

  const [value = t('summary.noValue'), ...details] = amounts.map(({ amount, currencyCode }) =>
    formatMoney(amount, currencyCode, locale),
  );
  // In the valuation currency, so that it can be held against the comparables.
  const entered = amounts.find((item) => item.currencyCode === valuation.currencyCode);
  const unitValue = entered && calculateUnitValue(template, appraisal.formData, entered);
  if (unitValue) {
    const amount = formatExactMoney(unitValue, valuation.currencyCode, locale);
    details.push(t('summary.unitValue', { amount }));
  }
  const currencyCode = getCurrencyLabel(amounts[0]?.currencyCode ?? country.currencyCode);
  return { value, currencyCode, details };
}
