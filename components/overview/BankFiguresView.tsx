import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CountTiles } from '@/components/home/CountTiles';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { STATUS_APPEARANCE } from '@/constants/statusAppearance';
import { useFormatter } from '@/context/LocaleContext';
import type { BankFigures } from '@/lib/tracking/bankFigures';
import type { AppraisalStatus } from '@domain/appraisal';

import { OverdueList } from './OverdueList';
import { StageChart } from './StageChart';

export function BankFiguresView({ figures }: { figures: BankFigures }): ReactNode {
  const { t } = useTranslation('tracking');
  const { formatNumber, formatRelativeDateTime } = useFormatter();
  const router = useRouter();
  const openStages = figures.stages.filter((stage) => stage.status !== 'delivered');
  const openCount = openStages.reduce((total, stage) => total + stage.appraisalCount, 0);
  const deliveredCount =
    figures.stages.find((stage) => stage.status === 'delivered')?.appraisalCount ?? 0;

  const openStatus = (status: AppraisalStatus | 'all'): void =>
    router.navigate({ pathname: '/tracking', params: { status } });
  const openOverdue = (): void =>
    router.navigate({ pathname: '/tracking', params: { overdue: 'true' } });
  const formatDays = (days: number | null): string =>
    days === null ? t('overview.noMedian') : t('overview.days', { days: formatNumber(days, 1) });

  return (
    <>
      <CountTiles
        tiles={[
          {
            icon: 'layers',
            tone: 'neutral',
            label: t('overview.total'),
            count: openCount + deliveredCount,
            onPress: () => openStatus('all'),
          },
          {
            icon: 'alarm',
            tone: figures.overdueCount > 0 ? 'danger' : 'neutral',
            label: t('overview.overdue'),
            count: figures.overdueCount,
            onPress: openOverdue,
          },
          {
            ...STATUS_APPEARANCE.delivered,
            label: t('overview.delivered'),
            count: deliveredCount,
            onPress: () => openStatus('delivered'),
          },
        ]}
      />
      <StageChart
        title={t('overview.byStage')}
        icon="stats-chart"
        total={formatNumber(openCount)}
        bars={openStages.map(({ status, appraisalCount }) => ({
          status,
          value: appraisalCount,
          valueText: formatNumber(appraisalCount),
        }))}
        onPressBar={openStatus}
      />
      <OverdueList onShowAll={openOverdue} />
      <StageChart
        title={t('overview.medianDays')}
        icon="timer"
        bars={openStages.map(({ status, medianDays }) => ({
          status,
          value: medianDays ?? 0,
          valueText: formatDays(medianDays),
        }))}
        onPressBar={openStatus}
      >
        <ListRow
          title={t('overview.medianTotal')}
          accessory={<AppText variant="heading">{formatDays(figures.medianTotalDays)}</AppText>}
          onPress={() => openStatus('delivered')}
        />
      </StageChart>
      <AppText variant="meta" color="secondaryText" style={styles.updatedAt}>
        {t('overview.updatedAt', { time: formatRelativeDateTime(figures.calculatedAt) })}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({ updatedAt: { textAlign: 'center' } });
