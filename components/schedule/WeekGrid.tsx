import { isSameDay } from 'date-fns/isSameDay';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/spacing';
import { VISIT_APPEARANCE } from '@/constants/statusAppearance';
import { useFormatter } from '@/context/LocaleContext';
import { useTheme } from '@/context/ThemeContext';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import type { ScheduleDay } from '@/lib/schedule/periods';
import { buildGridBlocks, getGridHours, type GridBlock } from '@/lib/schedule/timeGrid';
import type { ScheduledVisit } from '@domain/schedule';

export const HOUR_COLUMN_WIDTH = 52;
// One point per minute, so that minutes serve as offsets.
const HOUR_HEIGHT = 60;
const LINE_HEIGHT = 14;

interface WeekGridProps {
  days: ScheduleDay<ScheduledVisit>[];
  now: Date;
  onOpenDay: (day: Date) => void;
}

export function WeekGrid({ days, now, onOpenDay }: WeekGridProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('schedule');
  const { formatHour } = useFormatter();
  const columns = days.map(({ day, visits }) => ({ day, blocks: buildGridBlocks(visits) }));
  const allBlocks = columns.flatMap((column) => column.blocks);
  const { firstHour, endHour } = getGridHours(allBlocks);
  const firstMinute = firstHour * 60;
  const nowOffset = now.getHours() * 60 + now.getMinutes() - firstMinute;
  const isNowInGrid = now.getHours() >= firstHour && now.getHours() < endHour;

  return (
    <>
      {allBlocks.length === 0 && (
        <Banner isFullWidth tone="neutral" icon="calendar" message={t('empty.title')} />
      )}
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <View aria-hidden>
          {Array.from({ length: endHour - firstHour }, (_, index) => (
            <View key={index} style={styles.hourRow}>
              <AppText
                variant="caption"
                color="secondaryText"
                allowFontScaling={false}
                numberOfLines={1}
                style={styles.hourLabel}
              >
                {formatHour(firstHour + index)}
              </AppText>
              <View style={styles.hourLine} />
            </View>
          ))}
        </View>
        <View style={styles.columns}>
          {columns.map(({ day, blocks }) => (
            <View key={day.getTime()} style={styles.column}>
              {blocks.map((block) => (
                <VisitBlock
                  key={block.startMinute}
                  block={block}
                  top={block.startMinute - firstMinute}
                  onOpenDay={() => onOpenDay(day)}
                />
              ))}
              {isNowInGrid && isSameDay(day, now) && (
                <View style={[styles.nowLine, { top: nowOffset }]} />
              )}
            </View>
          ))}
        </View>
      </ScrollView>
    </>
  );
}

interface VisitBlockProps {
  block: GridBlock<ScheduledVisit>;
  top: number;
  onOpenDay: () => void;
}

/** A single visit opens its appraisal. Several in one block open their day. */
function VisitBlock({ block, top, onOpenDay }: VisitBlockProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation('schedule');
  const router = useRouter();
  const { formatWeekdayDate, formatTime } = useFormatter();
  const [{ appraisal, startsAt, status }] = block.visits;
  const count = block.visits.length;
  const plannedCount = block.visits.filter((visit) => visit.status === 'planned').length;
  const { tone, icon } =
    count > 1
      ? ({ tone: plannedCount > 1 ? 'warning' : 'neutral', icon: 'layers' } as const)
      : VISIT_APPEARANCE[status];
  const subject =
    count > 1
      ? t('visitCount', { count })
      : `${appraisal.clientName}, ${appraisal.address}, ${t(`status.${status}`)}`;
  const words = (count > 1 ? subject : appraisal.clientName).split(' ');
  const height = block.endMinute - block.startMinute - 1;

  return (
    <Touchable
      aria-label={`${formatWeekdayDate(startsAt)}, ${formatTime(startsAt)}, ${subject}`}
      onPress={count > 1 ? onOpenDay : () => router.push(`/appraisals/${appraisal.id}`)}
      style={[
        styles.block,
        {
          top,
          height,
          backgroundColor: colors.tones[tone].tint,
          borderColor: colors.tones[tone].color,
        },
      ]}
    >
      <Icon name={icon} size={11} tone={tone} />
      {/* A column fits about six letters, so each word takes a line rather than breaking. */}
      {words.slice(0, Math.floor(height / LINE_HEIGHT) - 1).map((word, index) => (
        <AppText
          key={index}
          variant="caption"
          allowFontScaling={false}
          numberOfLines={1}
          style={styles.blockText}
        >
          {word}
        </AppText>
      ))}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { paddingTop: SPACING.sm, paddingRight: SPACING.sm },
  hourRow: { height: HOUR_HEIGHT, flexDirection: 'row' },
  hourLabel: {
    width: HOUR_COLUMN_WIDTH,
    marginTop: -SPACING.sm,
    paddingRight: SPACING.xs,
    textAlign: 'right',
  },
  hourLine: {
    flex: 1,
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surfaceBackground,
  },
  columns: {
    position: 'absolute',
    top: SPACING.sm,
    right: SPACING.sm,
    bottom: 0,
    left: HOUR_COLUMN_WIDTH,
    flexDirection: 'row',
  },
  column: { flex: 1, borderLeftWidth: 1, borderColor: colors.divider },
  block: {
    position: 'absolute',
    left: 0,
    right: 0,
    padding: 2,
    overflow: 'hidden',
    borderLeftWidth: 2,
    borderRadius: 5,
  },
  blockText: { lineHeight: LINE_HEIGHT, letterSpacing: -0.3 },
  nowLine: {
    position: 'absolute',
    left: -2,
    right: -2,
    height: 2,
    pointerEvents: 'none',
    backgroundColor: colors.tones.danger.color,
  },
}));
