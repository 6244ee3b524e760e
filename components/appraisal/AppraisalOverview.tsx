import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppraisalThumbnail } from '@/components/media/AppraisalThumbnail';
import { AppText } from '@/components/ui/AppText';
import { StageBar } from '@/components/ui/StageBar';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { SPACING } from '@/constants/spacing';
import { useFormatter } from '@/context/LocaleContext';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import type { FullAppraisal } from '@domain/appraisal';
import { getStageNumber, STAGE_COUNT } from '@domain/status';
import { getVocabulary } from '@domain/vocabulary';

interface AppraisalOverviewProps {
  appraisal: FullAppraisal;
  isCompact: boolean;
}

export function AppraisalOverview({ appraisal, isCompact }: AppraisalOverviewProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation(['appraisal', 'common']);
  const { formatDate, formatDateTime } = useFormatter();
  const { status, statusChangedAt, visitStartsAt } = appraisal;
  const stageText = t('common:stageProgress', {
    stage: getStageNumber(status),
    stageCount: STAGE_COUNT,
  });
  const date =
    status === 'scheduled' && visitStartsAt
      ? formatDateTime(visitStartsAt)
      : formatDate(statusChangedAt);
  const propertyType = t(
    `common:propertyType.${appraisal.propertyType}`,
    getVocabulary(appraisal.countryCode),
  );

  return (
    <View style={styles.overview}>
      <View style={styles.row}>
        {!isCompact && <AppraisalThumbnail appraisal={appraisal} size={56} />}
        <View style={styles.text}>
          <AppText variant="cardTitle" numberOfLines={isCompact ? 1 : 2}>
            {appraisal.address}
          </AppText>
          {!isCompact && (
            <AppText variant="meta" color="secondaryText" numberOfLines={1}>
              {propertyType} · {appraisal.bankName}
            </AppText>
          )}
        </View>
        <StatusBadge status={status} />
      </View>
      <StageBar status={status} />
      {!isCompact && (
        <AppText variant="meta" color="secondaryText" numberOfLines={1}>
          {stageText} · {t(`stageDate.${status}`, { date })}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overview: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    backgroundColor: colors.surfaceBackground,
  },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  text: { flex: 1 },
}));
