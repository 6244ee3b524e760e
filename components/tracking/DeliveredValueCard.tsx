import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { SectionCard } from '@/components/ui/SectionCard';
import { useLocale } from '@/context/LocaleContext';
import type { AppraisalRecord } from '@domain/appraisal';
import { getCountry } from '@domain/countries';
import { formatExactMoney, formatMoney } from '@domain/numbers/numberFormat';
import { convertAmount } from '@domain/valuation/exchangeRate';

export function DeliveredValueCard({ appraisal }: { appraisal: AppraisalRecord }): ReactNode {
  const { t } = useTranslation('tracking');
  const { deviceLocaleTag, formatter } = useLocale();
  const router = useRouter();
  const { id, concludedValue, countryCode, exchangeRate } = appraisal;
  const { currencyCode } = getCountry(countryCode);
  const secondaryAmount =
    concludedValue &&
    convertAmount(concludedValue, currencyCode, countryCode, exchangeRate).secondaryAmount;

  return (
    <SectionCard title={t('detail.value')} icon="ribbon" accessory={currencyCode}>
      {concludedValue !== null && (
        <View>
          <AppText variant="figure" selectable numberOfLines={1} adjustsFontSizeToFit>
            {formatMoney(concludedValue, currencyCode, deviceLocaleTag)}
          </AppText>
          {secondaryAmount && exchangeRate && (
            <AppText variant="meta" color="secondaryText">
              {t('detail.exchangeRate', {
                amount: formatMoney(secondaryAmount, exchangeRate.currencyCode, deviceLocaleTag),
                rate: formatExactMoney(exchangeRate.rate, currencyCode, deviceLocaleTag),
                date: formatter.formatDate(exchangeRate.rateDate),
              })}
            </AppText>
          )}
        </View>
      )}
      <Button
        label={t('detail.openReport')}
        icon="document-text"
        onPress={() => router.push(`/report/${id}`)}
      />
    </SectionCard>
  );
}
