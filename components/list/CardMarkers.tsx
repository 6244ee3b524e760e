import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { SPACING } from '@/constants/spacing';
import type { IconName } from '@/constants/statusAppearance';
import { useFormatter } from '@/context/LocaleContext';
import type { AppraisalSummary } from '@domain/appraisal';
import { countDaysUntilDue, DUE_SOON_DAY_COUNT } from '@domain/dueDate';

interface IconCaptionProps {
  icon: IconName;
  text: string;
  accessibilityLabel?: string;
}

interface DueMarkerProps {
  appraisal: AppraisalSummary;
  today: string;
  /** Omits a due date that is neither near nor past. */
  isUrgentOnly?: boolean;
}

function IconCaption({ icon, text, accessibilityLabel }: IconCaptionProps): ReactNode {
  return (
    <View style={styles.caption}>
      <Icon name={icon} size={14} />
      <AppText variant="metaStrong" aria-label={accessibilityLabel} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

export function DueMarker({ appraisal, today, isUrgentOnly }: DueMarkerProps): ReactNode {
  const { t } = useTranslation('list');
  const { formatDate } = useFormatter();
  const dayCount = countDaysUntilDue(appraisal, today);
  if (dayCount === null || appraisal.dueDate === null) return null;
  if (dayCount < 0) {
    return <Badge tone="danger" icon="alarm" label={t('card.overdue', { count: -dayCount })} />;
  }
  const label =
    [t('card.dueToday'), t('card.dueTomorrow')][dayCount] ??
    t('card.due', { date: formatDate(appraisal.dueDate) });
  if (dayCount <= DUE_SOON_DAY_COUNT) return <Badge tone="warning" icon="alarm" label={label} />;
  return !isUrgentOnly && <IconCaption icon="flag-outline" text={label} />;
}

export function VisitMarker({ appraisal }: { appraisal: AppraisalSummary }): ReactNode {
  const { t } = useTranslation('list');
  const { formatRelativeDate, formatRelativeDateTime } = useFormatter();
  if (appraisal.visitStartsAt === null) return null;
  const formatVisit =
    appraisal.status === 'scheduled' ? formatRelativeDateTime : formatRelativeDate;
  const date = formatVisit(appraisal.visitStartsAt);
  return (
    <IconCaption
      icon="calendar-outline"
      text={date}
      accessibilityLabel={t('card.visit', { date })}
    />
  );
}

const styles = StyleSheet.create({
  caption: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  text: { flexShrink: 1 },
});
