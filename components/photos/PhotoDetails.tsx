import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { SyncBadge } from '@/components/ui/SyncBadge';
import { SPACING } from '@/constants/spacing';
import { useFormatter } from '@/context/LocaleContext';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useEntitySyncState } from '@/hooks/useEntitySyncState';
import { useErrorText } from '@/hooks/useErrorText';
import type { AppraisalWorkspace } from '@/lib/database/appraisals';
import { formatCoordinates } from '@/lib/location/coordinateText';
import type { Photo } from '@domain/appraisal';

export function PhotoDetails({
  workspace,
  photo,
}: {
  workspace: AppraisalWorkspace;
  photo: Photo;
}): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation(['photos', 'common']);
  const insets = useSafeAreaInsets();
  const { formatDateTime } = useFormatter();
  const { describeErrorCode } = useErrorText();
  const { syncState, progress, errorCode, retry } = useEntitySyncState(workspace, photo.id);
  const { lat, lng } = photo;
  const position =
    lat === null || lng === null ? t('viewer.noPosition') : formatCoordinates({ lat, lng });

  return (
    <View
      style={[styles.panel, !workspace.isEditable && { paddingBottom: insets.bottom + SPACING.md }]}
    >
      {photo.caption !== '' && <AppText variant="bodyStrong">{photo.caption}</AppText>}
      <AppText variant="meta" color="secondaryText">
        {`${formatDateTime(photo.takenAt)} · ${position}`}
      </AppText>
      <View style={styles.badges}>
        {photo.id === workspace.appraisal.mainPhotoId && (
          <Badge tone="solid" icon="star" label={t('mainPhoto')} />
        )}
        <Badge
          tone="neutral"
          icon={photo.origin === 'camera' ? 'camera' : 'images'}
          label={t(`origin.${photo.origin}`)}
        />
        <SyncBadge syncState={syncState} progress={progress} />
      </View>
      {errorCode !== null && (
        <Banner
          tone="danger"
          icon="alert-circle"
          message={describeErrorCode(errorCode)}
          action={{ label: t('common:actions.retry'), onPress: retry }}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    backgroundColor: colors.surfaceBackground,
  },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
}));
