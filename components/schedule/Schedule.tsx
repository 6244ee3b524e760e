import { formatISO } from 'date-fns/formatISO';
import { isSameDay } from 'date-fns/isSameDay';
import { startOfDay } from 'date-fns/startOfDay';
import { useRouter } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ErrorState } from '@/components/ui/ErrorState';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SPACING } from '@/constants/spacing';
import { useSession } from '@/context/SessionContext';
import { useErrorText } from '@/hooks/useErrorText';
import { useNow } from '@/hooks/useNow';
import { useScheduledVisits } from '@/hooks/useScheduledVisits';
import {
  getDayRange,
  getPeriodDayCount,
  getPeriodStart,
  groupVisitsByDay,
  SCHEDULE_VIEWS,
  type ScheduleView,
  shiftDay,
} from '@/lib/schedule/periods';

import { DayStrip } from './DayStrip';
import { PeriodHeader } from './PeriodHeader';
import { ScheduleSkeleton } from './ScheduleSkeleton';
import { VisitList } from './VisitList';
import { WeekGrid } from './WeekGrid';

export function Schedule(): ReactNode {
  const { t } = useTranslation('schedule');
  const router = useRouter();
  const { user } = useSession();
  const { describeErrorCode } = useErrorText();
  const now = useNow();
  const [view, setView] = useState<ScheduleView>('day');
  // Null follows today, also past midnight.
  const [chosenDay, setChosenDay] = useState<Date | null>(null);
  const selectedDay = chosenDay ?? startOfDay(now);
  const firstDay = getPeriodStart(view, selectedDay);
  const dayCount = getPeriodDayCount(view);
  const { visits, errorCode, retry, gap } = useScheduledVisits(
    getDayRange(firstDay, dayCount),
    now,
  );
  const days = groupVisitsByDay(visits ?? [], firstDay, dayCount);
  const showsPastDays = (view === 'week' ? firstDay : selectedDay) < startOfDay(now);

  function selectDay(day: Date): void {
    setChosenDay(isSameDay(day, now) ? null : day);
  }

  function openDay(day: Date): void {
    selectDay(day);
    setView('day');
  }

  function renderVisits(): ReactNode {
    if (errorCode) return <ErrorState message={describeErrorCode(errorCode)} onRetry={retry} />;
    if (!visits) return <ScheduleSkeleton />;
    if (view === 'week') return <WeekGrid days={days} now={now} onOpenDay={openDay} />;
    const listedDays =
      view === 'day' ? days.filter(({ day }) => isSameDay(day, selectedDay)) : days;
    return (
      <VisitList
        key={`${view} ${selectedDay.getTime()}`}
        days={listedDays}
        periodVisits={visits}
        hasDayHeadings={view === 'list'}
      />
    );
  }

  return (
    <>
      <View style={styles.controls}>
        <SegmentedControl
          accessibilityLabel={t('view.label')}
          options={SCHEDULE_VIEWS.map((value) => ({ value, label: t(`view.${value}`) }))}
          value={view}
          onChange={setView}
        />
        <PeriodHeader
          firstDay={firstDay}
          lastDay={shiftDay(firstDay, dayCount - 1)}
          onShift={(direction) => selectDay(shiftDay(selectedDay, direction * dayCount))}
          onToday={chosenDay ? () => setChosenDay(null) : undefined}
        />
        {gap && showsPastDays && (
          <AppText variant="meta" tone="warning">
            {t(gap)}
          </AppText>
        )}
      </View>
      {view !== 'list' && (
        <DayStrip
          days={days}
          now={now}
          selectedDay={view === 'day' ? selectedDay : null}
          onSelect={openDay}
        />
      )}
      <View style={styles.visits}>{renderVisits()}</View>
      {user.role === 'appraiser' && (
        <Button
          icon="add"
          label={t('scheduleVisit')}
          onPress={() =>
            router.push({
              pathname: '/visits/edit',
              params: { date: formatISO(selectedDay, { representation: 'date' }) },
            })
          }
          style={styles.addButton}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  visits: { flex: 1 },
  addButton: { marginHorizontal: SPACING.lg, marginVertical: SPACING.sm },
});
