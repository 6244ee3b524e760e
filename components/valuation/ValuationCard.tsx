import { findSemanticField } from '@domain/forms/template';
import { sumDecimals } from '@domain/numbers/decimal';
import { formatArea, formatExactMoney, formatMoney } from '@domain/numbers/numberFormat';
import { listAmountTexts } from '@domain/valuation/amountFormat';
import type { CostApproach } from '@domain/valuation/costApproach';
import { convertAmount, type ConvertedAmount } from '@domain/valuation/exchangeRate';
import { getValidUntil } from '@domain/valuation/validity';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ValueRow } from '@/components/form/ValueRow';
import { AppText } from '@/components/ui/AppText';
import { SectionCard } from '@/components/ui/SectionCard';
import { SPACING } from '@/constants/spacing';
import { useFormState, useOpenForm } from '@/context/FormContext';
import { useLocale } from '@/context/LocaleContext';

import { ConcludedValue } from './ConcludedValue';

function FigureRow({
  label,
  text,
  working,
}: {
  label: string;
  text: string;
  working?: string;
}): ReactNode {
  return (
    <View style={styles.row}>
      <ValueRow label={label} text={text} />
      {working && (
        <AppText variant="meta" color="placeholderText">
          {working}
        </AppText>
      )}
    </View>
  );
}

/** Both approaches beside the concluded value. Absent when the template values nothing. */
export function ValuationCard(): ReactNode {
  const { t } = useTranslation('valuation');
  const { template, countryCode } = useOpenForm();
  const { deviceLocaleTag: locale, formatter } = useLocale();
  const { cost, market, realization, currencyCode, exchangeRate } = useFormState(
    (state) => state.valuation,
  );
  const validUntil = useFormState((state) => getValidUntil(template, state.values, null));
  const hasConclusion = findSemanticField(template, 'concludedValue') !== undefined;
  if (!hasConclusion && !cost && !market?.value) return null;

  const formatAmounts = (amount: ConvertedAmount): string =>
    listAmountTexts(amount, countryCode, locale).join(' · ');
  const formatValue = (value: string): string =>
    formatAmounts(convertAmount(value, currencyCode, countryCode, exchangeRate));

  function describeCost({ land, blocks, improvementsValue }: CostApproach): string {
    const buildingsValue =
      blocks.length > 0 ? sumDecimals(blocks.map((block) => block.value)).toFixed() : null;
    const parts = [
      { label: t('steps.landValue'), value: land?.value },
      { label: t('buildings'), value: buildingsValue },
      { label: t('improvements'), value: improvementsValue },
    ];
    return parts
      .flatMap(({ label, value }) =>
        value ? `${label} ${formatMoney(value, currencyCode, locale)}` : [],
      )
      .join(' + ');
  }

  return (
    <SectionCard title={t('title')} icon="calculator" layout="rows">
      {cost && (
        <FigureRow
          label={t('costValue')}
          text={formatValue(cost.value)}
          working={describeCost(cost)}
        />
      )}
      {market?.value && market.subjectArea && (
        <FigureRow
          label={t('steps.marketValue')}
          text={formatValue(market.value)}
          working={`${formatExactMoney(market.meanUnitValue, currencyCode, locale)} × ${formatArea(market.subjectArea, locale)}`}
        />
      )}
      {hasConclusion && <ConcludedValue />}
      {realization && (
        <FigureRow
          label={t('realizationValue', {
            share: formatter.formatPercent(template.valuation.realizationFactor ?? 1, 2),
          })}
          text={formatAmounts(realization)}
        />
      )}
      {validUntil && (
        <FigureRow label={t('validUntil')} text={formatter.formatFullDate(validUntil)} />
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: SPACING.lg, paddingVertical: 10 } });
