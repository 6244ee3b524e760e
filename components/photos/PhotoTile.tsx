import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MediaImage } from '@/components/media/MediaImage';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING } from '@/constants/spacing';
import { SYNC_APPEARANCE } from '@/constants/statusAppearance';
import { useTheme } from '@/context/ThemeContext';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useEntitySyncState } from '@/hooks/useEntitySyncState';
import type { AppraisalWorkspace } from '@/lib/database/appraisals';
import type { Photo } from '@domain/appraisal';

import { DRAG_DELAY_MS } from './gridLayout';

interface PhotoTileProps {
  workspace: AppraisalWorkspace;
  photo: Photo;
  categoryCount: number;
  isHighlighted: boolean;
  onMove: (photo: Photo, toIndex: number) => void;
}

export function PhotoTile({
  workspace,
  photo,
  categoryCount,
  isHighlighted,
  onMove,
}: PhotoTileProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation(['photos', 'common']);
  const router = useRouter();
  const { appraisal, isEditable } = workspace;
  const { syncState } = useEntitySyncState(workspace, photo.id);
  const { tone, icon } = SYNC_APPEARANCE[syncState];
  const isMain = photo.id === appraisal.mainPhotoId;

  const labelParts = [
    t('photoLabel', {
      category: t(`category.${photo.category}`),
      number: photo.order + 1,
      total: categoryCount,
    }),
    photo.caption,
    isMain && t('mainPhoto'),
    t(`common:syncState.${syncState}`),
  ];
  const moveActions = (['moveEarlier', 'moveLater'] as const).map((name) => ({
    name,
    label: t(`actions.${name}`),
  }));

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      accessibilityActions={isEditable ? moveActions : undefined}
      onAccessibilityAction={({ nativeEvent }) =>
        onMove(photo, photo.order + (nativeEvent.actionName === 'moveEarlier' ? -1 : 1))
      }
      onPress={() =>
        router.push({
          pathname: '/photos/view',
          params: { appraisalId: appraisal.id, photoId: photo.id },
        })
      }
      // A long press starts a drag; handling it keeps the release from opening the viewer.
      onLongPress={isEditable ? () => undefined : undefined}
      delayLongPress={DRAG_DELAY_MS}
      style={styles.tile}
    >
      <MediaImage
        appraisalId={appraisal.id}
        entityId={photo.id}
        remoteKey={photo.remoteKey}
        style={[StyleSheet.absoluteFill, styles.image]}
      />
      {isMain && (
        <View style={[styles.marker, styles.mainMarker]}>
          <Icon name="star" size={14} color="onPrimary" />
        </View>
      )}
      <View style={styles.footer}>
        {photo.caption !== '' && (
          <AppText
            variant="caption"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            style={styles.caption}
          >
            {photo.caption}
          </AppText>
        )}
        <View style={[styles.marker, { backgroundColor: colors.tones[tone].tint }]}>
          <Icon name={icon} size={14} tone={tone} />
        </View>
      </View>
      {(isHighlighted || syncState === 'failed') && (
        <View
          style={[
            styles.outline,
            { borderColor: colors.tones[isHighlighted ? 'warning' : tone].color },
          ]}
        />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flex: 1,
    justifyContent: 'flex-end',
    padding: 6,
    overflow: 'hidden',
    borderRadius: RADII.tile,
  },
  // In a pointer drag, the image must not be dragged as a file.
  image: { pointerEvents: 'none' },
  marker: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  mainMarker: { position: 'absolute', top: 6, left: 6, backgroundColor: colors.primary },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
  },
  caption: {
    flex: 1,
    overflow: 'hidden',
    paddingHorizontal: SPACING.xs,
    paddingVertical: 2,
    borderRadius: 6,
    backgroundColor: colors.cardBackground,
  },
  outline: { position: 'absolute', inset: 0, borderWidth: 3, borderRadius: RADII.tile },
}));
