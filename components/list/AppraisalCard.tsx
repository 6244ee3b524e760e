import { replaceEqualDeep } from '@tanstack/react-query';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppraisalThumbnail } from '@/components/media/AppraisalThumbnail';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { StageBar } from '@/components/ui/StageBar';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { SPACING } from '@/constants/spacing';
import { useFormatter } from '@/context/LocaleContext';
import type { LocalSummary } from '@/lib/database/appraisals';
import type { CardHighlights } from '@/lib/list/cardHighlights';
import { STAGE_COUNT, getStageNumber } from '@domain/status';
import { getVocabulary } from '@domain/vocabulary';

import { DueMarker, VisitMarker } from './CardMarkers';
import { HighlightedText } from './HighlightedText';

export type ListVariant = 'valuation' | 'tracking';

interface AppraisalCardProps {
  appraisal: LocalSummary;
  variant: ListVariant;
  highlights: CardHighlights;
  /** Labels a search result that the server has not confirmed. */
  isLocalResult: boolean;
  isSortedByDueDate: boolean;
  today: string;
  onPress: (appraisalId: string) => void;
}

export const CARD_THUMBNAIL_SIZE = 72;

/** The card omits the tax id and the loan number unless the search matched them. */
function MatchedIdentifiers({
  appraisal,
  highlights,
}: Pick<AppraisalCardProps, 'appraisal' | 'highlights'>): ReactNode {
  const { t } = useTranslation('list');
  return (['clientTaxId', 'loanNumber'] as const)
    .filter((field) => highlights[field].length > 0)
    .map((field) => (
      <AppText key={field} variant="meta" color="secondaryText">
        {`${t(`card.${field}`)} `}
        <HighlightedText text={appraisal[field] ?? ''} ranges={highlights[field]} />
      </AppText>
    ));
}

function StageProgress({ appraisal }: Pick<AppraisalCardProps, 'appraisal'>): ReactNode {
  const { t } = useTranslation(['list', 'common']);
  const { formatDate } = useFormatter();
  const { status, statusChangedAt } = appraisal;
  const stage = t('common:stageProgress', {
    stage: getStageNumber(status),
    stageCount: STAGE_COUNT,
  });
  const textKey = status === 'delivered' ? 'card.deliveredOn' : 'card.stageSince';
  return (
    <View style={styles.progress}>
      <StageBar status={status} />
      <AppText variant="metaStrong">
        {t(textKey, { stage, date: formatDate(statusChangedAt) })}
      </AppText>
    </View>
  );
}

function AppraisalCardContent(props: AppraisalCardProps): ReactNode {
  const { appraisal, variant, highlights, isLocalResult, isSortedByDueDate, today, onPress } =
    props;
  const { t } = useTranslation(['list', 'common']);
  const isTracking = variant === 'tracking';
  const hasVisit = !isTracking && appraisal.visitStartsAt !== null;
  const propertyTypeName = t(
    `common:propertyType.${appraisal.propertyType}`,
    getVocabulary(appraisal.countryCode),
  );

  return (
    <Card onPress={() => onPress(appraisal.id)} style={styles.card}>
      <View style={styles.body}>
        <AppraisalThumbnail appraisal={appraisal} size={CARD_THUMBNAIL_SIZE} />
        <View style={styles.details}>
          <View style={styles.titleRow}>
            <AppText variant="metaStrong" color="secondaryText" style={styles.shrinkable}>
              <HighlightedText text={appraisal.code} ranges={highlights.code} />
            </AppText>
            <StatusBadge status={appraisal.status} />
          </View>
          <AppText variant="cardTitle" numberOfLines={3}>
            <HighlightedText text={appraisal.address} ranges={highlights.address} />
          </AppText>
          <View style={styles.clientRow}>
            <AppText variant="meta" color="secondaryText" numberOfLines={2} style={styles.flexible}>
              <HighlightedText text={appraisal.clientName} ranges={highlights.clientName} />
              {appraisal.locality && ' · '}
              <HighlightedText text={appraisal.locality ?? ''} ranges={highlights.locality} />
            </AppText>
            {isLocalResult && (
              <Badge tone="warning" icon="phone-portrait-outline" label={t('card.local')} />
            )}
          </View>
          <MatchedIdentifiers appraisal={appraisal} highlights={highlights} />
        </View>
      </View>
      {isTracking ? <StageProgress appraisal={appraisal} /> : <Divider />}
      <View style={styles.footer}>
        <AppText variant="meta" color="secondaryText" style={styles.flexible}>
          {`${propertyTypeName} · ${isTracking ? appraisal.appraiserName : appraisal.bankName}`}
        </AppText>
        {hasVisit && <VisitMarker appraisal={appraisal} />}
        <DueMarker
          appraisal={appraisal}
          today={today}
          isUrgentOnly={hasVisit && !isSortedByDueDate}
        />
        {appraisal.hasUnsentChanges && (
          <Badge tone="warning" icon="cloud-upload" label={t('card.unsent')} />
        )}
      </View>
    </Card>
  );
}

// Each search reads new row objects, so the props are compared by content.
export const AppraisalCard = memo(
  AppraisalCardContent,
  (previous, next) => replaceEqualDeep(previous, next) === previous,
);

const styles = StyleSheet.create({
  card: { gap: 10, marginHorizontal: SPACING.lg, marginBottom: 10, padding: SPACING.md },
  body: { flexDirection: 'row', gap: SPACING.md },
  details: { flex: 1, gap: 2 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  clientRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  shrinkable: { flexShrink: 1 },
  progress: { gap: 6 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: 6,
  },
  flexible: { flexGrow: 1, flexShrink: 1 },
});
