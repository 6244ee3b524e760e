import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionCard } from '@/components/ui/SectionCard';
import { RADII, SPACING } from '@/constants/spacing';
import { STATUS_APPEARANCE } from '@/constants/statusAppearance';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useFieldText } from '@/hooks/useFieldText';
import { useManualSync } from '@/hooks/useManualSync';
import type { AppraisalWorkspace } from '@/lib/database/appraisals';
import type { StageEvent } from '@domain/appraisal';

import { HistoryEntry } from './HistoryEntry';

/** Every stage and every overwritten field, newest first. */
export function HistoryTab({ workspace }: { workspace: AppraisalWorkspace }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('history');
  const { isRefreshing, syncNow } = useManualSync();
  const { appraisal, template } = workspace;
  const { getFieldLabel, formatValue } = useFieldText(template, appraisal);
  const events = [...appraisal.stageEvents].reverse();
  const overwrittenFields = [...appraisal.overwrittenFields].reverse();

  function getEventTitle({ stage, reviewRound }: StageEvent, isFirst: boolean): string {
    if (stage === 'assigned' && !isFirst) return t('visitCancelled');
    const title = t(`stage.${stage}`);
    return reviewRound > 1 && stage !== 'delivered'
      ? t('withRound', { title, reviewRound })
      : title;
  }

  return (
    <ScrollContent isRefreshing={isRefreshing} onRefresh={syncNow}>
      <SectionCard title={t('stages')} icon="git-commit">
        <View>
          {events.map((event, index) => (
            <HistoryEntry
              key={events.length - index}
              {...STATUS_APPEARANCE[event.stage]}
              title={getEventTitle(event, index === events.length - 1)}
              authorName={event.byUserName ?? t('backOffice')}
              at={event.at}
              isLast={index === events.length - 1}
            >
              {event.comment !== null && (
                <View style={styles.inset}>
                  <AppText>{event.comment}</AppText>
                </View>
              )}
            </HistoryEntry>
          ))}
        </View>
      </SectionCard>
      {overwrittenFields.length > 0 && (
        <SectionCard title={t('overwritten.title')} icon="git-merge">
          <AppText variant="meta" color="secondaryText">
            {t('overwritten.explanation')}
          </AppText>
          <View>
            {overwrittenFields.map(({ fieldKey, keptValue, lostValue, at, byUserName }, index) => (
              <HistoryEntry
                key={overwrittenFields.length - index}
                icon="swap-horizontal"
                tone="warning"
                title={getFieldLabel(fieldKey)}
                authorName={byUserName}
                at={at}
                isLast={index === overwrittenFields.length - 1}
              >
                <View style={styles.inset}>
                  <AppText variant="bodyStrong">
                    {t('overwritten.kept', { value: formatValue(fieldKey, keptValue) })}
                  </AppText>
                  <AppText color="secondaryText" selectable>
                    {t('overwritten.lost', { value: formatValue(fieldKey, lostValue) })}
                  </AppText>
                </View>
              </HistoryEntry>
            ))}
          </View>
        </SectionCard>
      )}
    </ScrollContent>
  );
}

const useStyles = createThemedStyles((colors) => ({
  inset: { padding: SPACING.md, borderRadius: RADII.tile, backgroundColor: colors.insetBackground },
}));
