import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { SectionCard } from '@/components/ui/SectionCard';
import { RADII, SPACING } from '@/constants/spacing';
import { STATUS_APPEARANCE } from '@/constants/statusAppearance';
import { useFormatter } from '@/context/LocaleContext';
import { useTheme } from '@/context/ThemeContext';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { countElapsedDays } from '@/lib/format/calendarDays';
import type { AppraisalRecord } from '@domain/appraisal';
import { buildTimeline, countReturns, type TimelineStage } from '@domain/timeline';

const MARKER_SIZE = 24;

export function StageTimeline({ appraisal }: { appraisal: AppraisalRecord }): ReactNode {
  const { t } = useTranslation('tracking');
  const { formatDate } = useFormatter();
  const stages = buildTimeline(appraisal);
  const returnCount = countReturns(appraisal);

  function describeStage({ status, enteredAt }: TimelineStage, previous?: TimelineStage): string {
    if (enteredAt === null) {
      return t(status === 'delivered' ? 'timeline.deliverable' : 'timeline.state.upcoming');
    }
    if (!previous?.enteredAt) return appraisal.appraiserName;
    if (status === 'scheduled' && appraisal.visitStartsAt) {
      return t('timeline.visitOn', { date: formatDate(appraisal.visitStartsAt) });
    }
    if (status === 'returned') return t('timeline.correcting');
    if (status === 'in_review' && returnCount > 0) {
      const round = t('timeline.round', { round: appraisal.reviewRound });
      return `${round} · ${t('timeline.returnCount', { count: returnCount })}`;
    }
    const count = countElapsedDays(previous.enteredAt, enteredAt);
    return count === 0 ? t('timeline.sameDay') : t('timeline.daysLater', { count });
  }

  return (
    <SectionCard title={t('timeline.title')} icon="git-commit">
      <View>
        {stages.map((stage, index) => (
          <StageRow
            key={stage.status}
            stage={stage}
            nextStage={stages[index + 1]}
            description={describeStage(stage, stages[index - 1])}
          />
        ))}
      </View>
    </SectionCard>
  );
}

interface StageRowProps {
  stage: TimelineStage;
  nextStage: TimelineStage | undefined;
  description: string;
}

function StageRow({ stage, nextStage, description }: StageRowProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('tracking');
  const { formatDateTime } = useFormatter();
  const name = t(`timeline.stage.${stage.status}`);
  const date = stage.enteredAt && formatDateTime(stage.enteredAt);
  const labelParts = new Set([name, t(`timeline.state.${stage.state}`), date, description]);

  return (
    <View
      accessible
      role="group"
      aria-label={[...labelParts].filter(Boolean).join(', ')}
      style={styles.row}
    >
      <View style={styles.rail}>
        <StageMarker stage={stage} />
        {nextStage && (
          <View style={[styles.line, nextStage.state !== 'upcoming' && styles.completedLine]} />
        )}
      </View>
      <View style={[styles.text, nextStage && styles.spacedText]}>
        <View style={styles.titleRow}>
          <AppText
            variant="bodyStrong"
            tone={stage.state === 'current' ? STATUS_APPEARANCE[stage.status].tone : undefined}
          >
            {name}
          </AppText>
          {date && <AppText variant="meta">{date}</AppText>}
        </View>
        <AppText variant="meta" color="secondaryText">
          {description}
        </AppText>
      </View>
    </View>
  );
}

function StageMarker({ stage }: { stage: TimelineStage }): ReactNode {
  const styles = useStyles();
  const { color, tint } = useTheme().colors.tones[STATUS_APPEARANCE[stage.status].tone];
  if (stage.state === 'upcoming') return <View style={[styles.marker, styles.upcomingMarker]} />;
  if (stage.state === 'current') {
    const ring = { borderColor: color, boxShadow: `0 0 0 4px ${tint}` };
    return <View style={[styles.marker, styles.currentMarker, ring]} />;
  }
  return (
    <View style={[styles.marker, styles.completedMarker]}>
      <Icon name="checkmark" size={14} color="onPrimary" />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: SPACING.md },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: colors.divider },
  completedLine: { backgroundColor: colors.primary },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  completedMarker: { backgroundColor: colors.primary },
  currentMarker: { zIndex: 1, borderWidth: 7, backgroundColor: colors.cardBackground },
  upcomingMarker: { borderWidth: 2, borderColor: colors.controlOutline },
  text: { flex: 1 },
  spacedText: { paddingBottom: SPACING.xl },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
}));
