import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/spacing';
import { type Appearance, STATUS_APPEARANCE, SYNC_APPEARANCE } from '@/constants/statusAppearance';
import { useSession } from '@/context/SessionContext';
import { useTheme } from '@/context/ThemeContext';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useErrorText } from '@/hooks/useErrorText';
import { useSyncState } from '@/hooks/useSyncState';
import type { AppraisalWorkspace } from '@/lib/database/appraisals';

interface Notice extends Appearance {
  title?: string;
  message: string;
  onPress?: () => void;
}

/** The most urgent thing to know: unsent work, the specialist's comment, a lock, or no signal. */
function useNotice({
  appraisal,
  queuedChanges,
  isEditable,
  isReviewable,
}: AppraisalWorkspace): Notice | null {
  const { t } = useTranslation('appraisal');
  const { describeErrorCode } = useErrorText();
  const { user } = useSession();
  const router = useRouter();
  const isOnline = useSyncState((state) => state.isOnline);
  const { status, returnComment } = appraisal;

  const stoppedChanges = queuedChanges.filter((item) => item.state !== 'pending');
  if (stoppedChanges[0]) {
    return {
      ...SYNC_APPEARANCE.failed,
      title: t('notice.unsent', { count: stoppedChanges.length }),
      message: describeErrorCode(stoppedChanges[0].lastError ?? ''),
      onPress: () => router.push('/sync-status'),
    };
  }
  if (status === 'returned' && returnComment) {
    return {
      ...STATUS_APPEARANCE.returned,
      title: t('notice.returnedBy', { name: appraisal.stageEvents.at(-1)?.byUserName }),
      message: returnComment,
      onPress: () => router.setParams({ tab: 'history' }),
    };
  }
  const lock = { tone: 'neutral', icon: 'lock-closed' } as const;
  if (status === 'approved' || status === 'delivered')
    return { ...lock, message: t(`notice.${status}`) };
  if (user.role === 'appraiser' && status === 'in_review')
    return { ...lock, message: t('notice.in_review') };
  if (user.role === 'specialist' && status !== 'in_review')
    return { ...lock, message: t('notice.notSubmitted') };
  if (isOnline || !(isEditable || isReviewable)) return null;
  return { tone: 'warning', icon: 'cloud-offline', message: t('notice.offline') };
}

export function AppraisalNotice({
  workspace,
  isCompact,
}: {
  workspace: AppraisalWorkspace;
  isCompact: boolean;
}): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const notice = useNotice(workspace);
  if (!notice) return null;
  const { tone, icon, title, message, onPress } = notice;
  const style = [styles.strip, { backgroundColor: colors.tones[tone].tint }];
  const content = (
    <>
      <Icon name={icon} size={16} tone={tone} />
      <View style={styles.text}>
        {title !== undefined && (
          <AppText variant="metaStrong" tone={tone} numberOfLines={1}>
            {title}
          </AppText>
        )}
        <AppText variant="meta" tone={title ? undefined : tone} numberOfLines={isCompact ? 2 : 3}>
          {message}
        </AppText>
      </View>
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={[style, styles.pressable]}>
      {content}
      <Icon name="chevron-forward" size={16} tone={tone} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(() => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  pressable: { minHeight: MIN_TOUCH_SIZE },
  text: { flex: 1 },
}));
