import { getCountry } from '@domain/countries';
import {
  formatAmountSentence,
  formatRateEquation,
  listAmountTexts,
} from '@domain/valuation/amountFormat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldNote } from '@/components/form/FieldNote';
import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/spacing';
import { useFormState, useOpenForm } from '@/context/FormContext';
import { useLocale } from '@/context/LocaleContext';

import { ValuationWarnings } from './ValuationWarnings';

/** A longer figure would wrap at the largest size on a 320 pt screen. */
const MAX_LARGE_FIGURE_LENGTH = 15;

/** The concluded value in figures and in the words that the report prints. */
export function ConcludedValue(): ReactNode {
  const { t } = useTranslation('valuation');
  const { countryCode } = useOpenForm();
  const { deviceLocaleTag, formatter } = useLocale();
  const { concluded, exchangeRate } = useFormState((state) => state.valuation);
  const { currencyCode } = getCountry(countryCode);
  const [figure = t('pendingValue'), secondaryFigure] = concluded
    ? listAmountTexts(concluded, countryCode, deviceLocaleTag)
    : [];
  const isRateMissing = concluded !== null && concluded.localAmount === null;

  return (
    <View style={styles.panel}>
      <AppText variant="label" color="secondaryText">
        {isRateMissing ? t('concludedValue') : `${t('concludedValue')} · ${currencyCode}`}
      </AppText>
      <AppText
        selectable
        variant={concluded && figure.length <= MAX_LARGE_FIGURE_LENGTH ? 'figure' : 'title'}
        color={concluded ? 'primaryText' : 'placeholderText'}
      >
        {figure}
      </AppText>
      {concluded?.localAmount && (
        <AppText variant="meta" color="secondaryText">
          {formatAmountSentence(concluded.localAmount, currencyCode, countryCode)}
        </AppText>
      )}
      {secondaryFigure && exchangeRate && (
        <View style={styles.secondary}>
          <AppText variant="heading">{secondaryFigure}</AppText>
          <AppText variant="meta" color="secondaryText">
            {t('rateOnDate', {
              rate: formatRateEquation(exchangeRate, countryCode, deviceLocaleTag),
              date: formatter.formatDate(exchangeRate.rateDate),
            })}
          </AppText>
        </View>
      )}
      {isRateMissing && <FieldNote tone="warning" text={t('rateMissing', { currencyCode })} />}
      <ValuationWarnings />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  secondary: { marginTop: SPACING.xs },
});
