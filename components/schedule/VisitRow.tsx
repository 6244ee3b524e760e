import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppraisalThumbnail } from '@/components/media/AppraisalThumbnail';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/spacing';
import { VISIT_APPEARANCE } from '@/constants/statusAppearance';
import { useFormatter } from '@/context/LocaleContext';
import { useSession } from '@/context/SessionContext';
import { useVisitContact } from '@/hooks/useVisitContact';
import type { ScheduledVisit } from '@domain/schedule';
import { isLockedForAppraiser } from '@domain/status';

interface VisitRowProps {
  visit: ScheduledVisit;
  hasOverlap: boolean;
  onOpenMenu: () => void;
}

export function VisitRow({ visit, hasOverlap, onOpenMenu }: VisitRowProps): ReactNode {
  const { t } = useTranslation('schedule');
  const router = useRouter();
  const { user } = useSession();
  const { formatTime } = useFormatter();
  const { callClient, shareConfirmation } = useVisitContact(visit);
  const { appraisal, startsAt, timeZone, status } = visit;
  const isAppraiser = user.role === 'appraiser';
  const isEditable = isAppraiser && !isLockedForAppraiser(appraisal.status);
  const time = formatTime(startsAt);
  const arrangedTime = formatTime(startsAt, timeZone);
  const city = timeZone.split('/').pop()?.replaceAll('_', ' ');

  return (
    <View style={styles.row}>
      <View style={[styles.time, time.length > '00:00'.length && styles.twelveHourTime]}>
        <AppText
          variant="bodyStrong"
          maxFontSizeMultiplier={1.2}
          style={[styles.timeText, status === 'cancelled' && styles.cancelled]}
        >
          {time}
        </AppText>
        <AppText variant="meta" color="secondaryText" maxFontSizeMultiplier={1.2}>
          {t('minutes', { minutes: visit.durationMin })}
        </AppText>
      </View>
      <Card style={styles.card}>
        <Touchable
          onPress={() => router.push(`/appraisals/${appraisal.id}`)}
          style={styles.summary}
        >
          <AppraisalThumbnail appraisal={appraisal} size={48} />
          <View style={styles.text}>
            <AppText variant="cardTitle" numberOfLines={3}>
              {appraisal.address}
            </AppText>
            <AppText variant="meta" color="secondaryText" numberOfLines={2}>
              {isAppraiser
                ? visit.contactNote || appraisal.clientName
                : `${appraisal.code} · ${appraisal.appraiserName}`}
            </AppText>
          </View>
        </Touchable>
        {arrangedTime !== time && (
          <Badge
            tone="neutral"
            icon="globe"
            label={t('timeInZone', { time: arrangedTime, city })}
          />
        )}
        {hasOverlap && <Badge tone="warning" icon="warning" label={t('overlap')} />}
        <View style={styles.footer}>
          <Badge {...VISIT_APPEARANCE[status]} label={t(`status.${status}`)} />
          {isEditable && (
            <View style={styles.buttons}>
              {callClient && (
                <IconButton
                  icon="call"
                  label={t('callClient', { clientName: appraisal.clientName })}
                  onPress={callClient}
                />
              )}
              {status === 'planned' && (
                <IconButton
                  icon="share-social"
                  label={t('shareConfirmation')}
                  onPress={shareConfirmation}
                />
              )}
              <IconButton icon="ellipsis-horizontal" label={t('options')} onPress={onOpenMenu} />
            </View>
          )}
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs, paddingBottom: SPACING.md },
  time: { width: 54, paddingTop: SPACING.md },
  twelveHourTime: { width: 74 },
  timeText: { fontSize: 14 },
  cancelled: { textDecorationLine: 'line-through' },
  card: { flex: 1, gap: SPACING.sm, padding: SPACING.md },
  summary: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1 },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  buttons: { flexDirection: 'row', gap: 6, marginLeft: 'auto' },
});
