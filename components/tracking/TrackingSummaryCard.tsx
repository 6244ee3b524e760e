import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppraisalThumbnail } from '@/components/media/AppraisalThumbnail';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { StageBar } from '@/components/ui/StageBar';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { RADII, SPACING } from '@/constants/spacing';
import { useFormatter } from '@/context/LocaleContext';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { countElapsedDays, getToday } from '@/lib/format/calendarDays';
import type { AppraisalSummary } from '@domain/appraisal';
import { getVocabulary } from '@domain/vocabulary';
import { countDaysUntilDue } from '@domain/dueDate';
import { countReturns } from '@domain/timeline';

export function TrackingSummaryCard({ appraisal }: { appraisal: AppraisalSummary }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation(['tracking', 'common']);
  const { formatDate } = useFormatter();
  const { status, statusChangedAt, dueDate, loanNumber } = appraisal;
  const isDelivered = status === 'delivered';
  const isOverdue = (countDaysUntilDue(appraisal, getToday()) ?? 0) < 0;
  const stageDays = countElapsedDays(statusChangedAt);
  const totalDays = countElapsedDays(
    appraisal.createdAt,
    isDelivered ? statusChangedAt : undefined,
  );
  const details = [
    [
      t(`common:propertyType.${appraisal.propertyType}`, getVocabulary(appraisal.countryCode)),
      appraisal.locality,
    ],
    [appraisal.clientName, loanNumber && t('detail.loan', { loanNumber })],
  ].map((parts) => parts.filter(Boolean).join(' · '));

  return (
    <Card>
      <View style={styles.identity}>
        <AppraisalThumbnail appraisal={appraisal} size={72} />
        <View style={styles.text}>
          <StatusBadge status={status} />
          <AppText variant="heading" selectable style={styles.address}>
            {appraisal.address}
          </AppText>
          <AppText variant="meta" color="secondaryText" selectable>
            {details.join('\n')}
          </AppText>
        </View>
      </View>
      <StageBar status={status} />
      <View style={styles.facts}>
        {isDelivered ? (
          <Fact label={t('detail.returns')} value={String(countReturns(appraisal))} />
        ) : (
          <Fact
            label={t('detail.inStage')}
            value={
              stageDays === 0 ? t('detail.sinceToday') : t('common:dayCount', { count: stageDays })
            }
          />
        )}
        <Fact label={t('detail.total')} value={t('common:dayCount', { count: totalDays })} />
        <Fact
          label={t(isOverdue ? 'detail.overdue' : isDelivered ? 'detail.dueDate' : 'detail.due')}
          value={dueDate ? formatDate(dueDate) : t('detail.noDueDate')}
          isAlert={isOverdue}
        />
      </View>
    </Card>
  );
}

function Fact(props: { label: string; value: string; isAlert?: boolean }): ReactNode {
  const styles = useStyles();
  const tone = props.isAlert ? 'danger' : undefined;
  return (
    <View accessible style={[styles.fact, props.isAlert && styles.alert]}>
      <AppText variant="meta" color="secondaryText" tone={tone}>
        {props.label}
      </AppText>
      <AppText variant="cardTitle" tone={tone}>
        {props.value}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  identity: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1 },
  address: { marginTop: SPACING.xs },
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  fact: {
    flexGrow: 1,
    paddingHorizontal: 10,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.input,
    backgroundColor: colors.insetBackground,
  },
  alert: { backgroundColor: colors.tones.danger.tint },
}));
