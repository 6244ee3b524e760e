import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';

import type { ValueText } from './useValueText';

export function ValuePanel({ value, currencyCode, details }: ValueText): ReactNode {
  const { t } = useTranslation('review');
  return (
    <Card>
      <View accessible>
        <AppText variant="label" color="secondaryText">
          {`${t('summary.value')} · ${currencyCode}`}
        </AppText>
        <AppText variant="figure" numberOfLines={1} adjustsFontSizeToFit>
          {value}
        </AppText>
        {details.length > 0 && (
          <AppText variant="meta" color="secondaryText">
            {details.join(' · ')}
          </AppText>
        )}
      </View>
    </Card>
  );
}
