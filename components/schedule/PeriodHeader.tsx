import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { SPACING } from '@/constants/spacing';
import { useFormatter } from '@/context/LocaleContext';

interface PeriodHeaderProps {
  firstDay: Date;
  lastDay: Date;
  onShift: (direction: 1 | -1) => void;
  /** Omitted while today is selected. */
  onToday?: () => void;
}

export function PeriodHeader({
  firstDay,
  lastDay,
  onShift,
  onToday,
}: PeriodHeaderProps): ReactNode {
  const { t } = useTranslation(['schedule', 'common']);
  const { formatMonth, formatDate } = useFormatter();
  const isOneMonth = firstDay.getMonth() === lastDay.getMonth();
  return (
    <View style={styles.row}>
      <AppText
        variant="cardTitle"
        role="heading"
        aria-live="polite"
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {isOneMonth ? formatMonth(firstDay) : `${formatDate(firstDay)} – ${formatDate(lastDay)}`}
      </AppText>
      {onToday && <Button variant="text" isCompact label={t('common:today')} onPress={onToday} />}
      <IconButton
        variant="plain"
        icon="chevron-back"
        label={t('previousPeriod')}
        onPress={() => onShift(-1)}
      />
      <IconButton
        variant="plain"
        icon="chevron-forward"
        label={t('nextPeriod')}
        onPress={() => onShift(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.sm },
  title: { flex: 1 },
});
