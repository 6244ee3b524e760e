import { isSameDay } from 'date-fns/isSameDay';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/spacing';
import { useFormatter } from '@/context/LocaleContext';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import type { ScheduleDay } from '@/lib/schedule/periods';
import type { Visit } from '@domain/appraisal';

import { HOUR_COLUMN_WIDTH } from './WeekGrid';

const MAX_DOT_COUNT = 4;

interface DayStripProps {
  days: ScheduleDay<Visit>[];
  now: Date;
  /** Null when the strip heads the columns of the week grid. */
  selectedDay: Date | null;
  onSelect: (day: Date) => void;
}

export function DayStrip({ days, now, selectedDay, onSelect }: DayStripProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('schedule');
  const { formatWeekday, formatWeekdayDate } = useFormatter();
  // On a narrow phone the margins give way, so that each day stays large enough to tap.
  const spareWidth = useWindowDimensions().width - days.length * MIN_TOUCH_SIZE;
  const paddingHorizontal = Math.min(SPACING.lg, spareWidth / 2);
  return (
    <View
      role="radiogroup"
      style={[styles.strip, selectedDay ? { paddingHorizontal } : styles.gridHeading]}
    >
      {days.map(({ day, visits }) => {
        const isSelected = selectedDay !== null && isSameDay(day, selectedDay);
        const count = visits.filter((visit) => visit.status !== 'cancelled').length;
        return (
          <Touchable
            key={day.getTime()}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${formatWeekdayDate(day)}, ${t('visitCount', { count })}`}
            onPress={() => onSelect(day)}
            style={[styles.day, isSameDay(day, now) && styles.today, isSelected && styles.selected]}
          >
            <AppText
              variant="meta"
              color={isSelected ? 'onPrimary' : 'secondaryText'}
              maxFontSizeMultiplier={1.3}
            >
              {formatWeekday(day)}
            </AppText>
            <AppText
              variant="cardTitle"
              color={isSelected ? 'onPrimary' : 'primaryText'}
              maxFontSizeMultiplier={1.3}
            >
              {day.getDate()}
            </AppText>
            <View style={styles.dots}>
              {Array.from({ length: Math.min(count, MAX_DOT_COUNT) }, (_, index) => (
                <View key={index} style={[styles.dot, isSelected && styles.selectedDot]} />
              ))}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: { flexDirection: 'row', paddingBottom: SPACING.sm },
  gridHeading: { paddingLeft: HOUR_COLUMN_WIDTH, paddingRight: SPACING.sm },
  day: { flex: 1, alignItems: 'center', paddingVertical: 6, borderRadius: RADII.input },
  today: { backgroundColor: colors.cardBackground },
  selected: { backgroundColor: colors.primary },
  dots: { height: 4, flexDirection: 'row', gap: 2, marginTop: 2 },
  dot: { width: 4, height: 4, borderRadius: RADII.pill, backgroundColor: colors.primary },
  selectedDot: { backgroundColor: colors.onPrimary },
}));
