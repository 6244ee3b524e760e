import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { SPACING } from '@/constants/spacing';
import { useFormatter } from '@/context/LocaleContext';
import { useManualSync } from '@/hooks/useManualSync';
import type { ScheduleDay } from '@/lib/schedule/periods';
import { listOverlappingVisits, type ScheduledVisit } from '@domain/schedule';

import { VisitMenu } from './VisitMenu';
import { VisitRow } from './VisitRow';

interface VisitListProps {
  days: ScheduleDay<ScheduledVisit>[];
  /** Includes the neighboring days, whose visits may overlap across midnight. */
  periodVisits: ScheduledVisit[];
  hasDayHeadings: boolean;
}

export function VisitList({ days, periodVisits, hasDayHeadings }: VisitListProps): ReactNode {
  const { t } = useTranslation('schedule');
  const { formatWeekdayDate } = useFormatter();
  const { isRefreshing, syncNow } = useManualSync();
  const [menu, setMenu] = useState<{ visit: ScheduledVisit; isVisible: boolean } | null>(null);
  const sections = days
    .filter(({ visits }) => visits.length > 0)
    .map(({ day, visits }) => ({ key: day.toISOString(), day, data: visits }));

  return (
    <>
      <SectionList
        sections={sections}
        keyExtractor={(visit) => visit.id}
        renderItem={({ item }) => (
          <VisitRow
            visit={item}
            hasOverlap={listOverlappingVisits(item, periodVisits).length > 0}
            onOpenMenu={() => setMenu({ visit: item, isVisible: true })}
          />
        )}
        renderSectionHeader={({ section }) =>
          hasDayHeadings ? (
            <AppText variant="label" role="heading" color="secondaryText" style={styles.heading}>
              {formatWeekdayDate(section.day)}
            </AppText>
          ) : null
        }
        ListEmptyComponent={
          <EmptyState icon="calendar" title={t('empty.title')} message={t('empty.message')} />
        }
        stickySectionHeadersEnabled={false}
        windowSize={5}
        refreshing={isRefreshing}
        onRefresh={syncNow}
        contentContainerStyle={styles.content}
      />
      {menu && <VisitMenu {...menu} onClose={() => setMenu({ ...menu, isVisible: false })} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  heading: { paddingVertical: SPACING.sm },
});
