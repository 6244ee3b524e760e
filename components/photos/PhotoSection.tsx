import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { SectionCard } from '@/components/ui/SectionCard';
import { SPACING } from '@/constants/spacing';
import { PHOTO_CATEGORY_ICONS } from '@/constants/statusAppearance';
import { useServices } from '@/context/ServicesContext';
import { useMovePhoto } from '@/hooks/useMovePhoto';
import type { PhotoCapture } from '@/hooks/usePhotoCapture';
import type { AppraisalWorkspace } from '@/lib/database/appraisals';
import { listCategoryPhotos } from '@/lib/photos/photoOrder';
import type { Photo, PhotoCategory } from '@domain/appraisal';

import { CameraTile } from './CameraTile';
import { COLUMN_COUNT, DRAG_DELAY_MS, TILE_GAP } from './gridLayout';
import { PhotoTile } from './PhotoTile';

interface PhotoSectionProps {
  workspace: AppraisalWorkspace;
  category: PhotoCategory;
  capture: PhotoCapture;
  /** Only these rows mount their images; the others keep their size. */
  nearbyRows: { first: number; last: number };
  highlightedPhotoIds: string[];
  scrollRef: AnimatedRef<Animated.ScrollView>;
}

type GridItem = Photo | 'camera';

export function PhotoSection({
  workspace,
  category,
  capture,
  nearbyRows,
  highlightedPhotoIds,
  scrollRef,
}: PhotoSectionProps): ReactNode {
  const { t } = useTranslation(['photos', 'common']);
  const { haptics, linking } = useServices();
  const { appraisal, isEditable } = workspace;
  const movePhoto = useMovePhoto(appraisal);
  const photos = listCategoryPhotos(appraisal, category);
  const title = t(`category.${category}`);
  const openGallery = (): void => capture.startCapture(category, 'gallery');

  const cameraTile = (
    <CameraTile
      categoryName={title}
      isWide={photos.length === 0}
      progress={capture.progress?.category === category ? capture.progress : null}
      isDisabled={capture.progress !== null}
      onPress={() => capture.startCapture(category, 'camera')}
    />
  );

  function renderItem({ item }: { item: GridItem }): ReactNode {
    if (item === 'camera')
      return <Sortable.Handle mode="fixed-order">{cameraTile}</Sortable.Handle>;
    const rowIndex = Math.floor(item.order / COLUMN_COUNT);
    return (
      <Sortable.Handle>
        <View style={styles.cell}>
          {rowIndex >= nearbyRows.first && rowIndex <= nearbyRows.last && (
            <PhotoTile
              workspace={workspace}
              photo={item}
              categoryCount={photos.length}
              isHighlighted={highlightedPhotoIds.includes(item.id)}
              onMove={movePhoto}
            />
          )}
        </View>
      </Sortable.Handle>
    );
  }

  const accessory = (
    <View style={[styles.accessory, isEditable && styles.accessoryWithButton]}>
      {photos.length > 0 && <AppText variant="metaStrong">{photos.length}</AppText>}
      {isEditable && (
        <IconButton
          variant="plain"
          icon="images-outline"
          label={t('pickPhotosOf', { category: title })}
          isDisabled={capture.progress !== null}
          onPress={openGallery}
        />
      )}
    </View>
  );

  return (
    <SectionCard title={title} icon={PHOTO_CATEGORY_ICONS[category]} accessory={accessory}>
      {photos.length === 0 ? (
        cameraTile
      ) : (
        <Sortable.Grid<GridItem>
          data={isEditable ? [...photos, 'camera'] : photos}
          keyExtractor={(item) => (item === 'camera' ? item : item.id)}
          renderItem={renderItem}
          columns={COLUMN_COUNT}
          rowGap={TILE_GAP}
          columnGap={TILE_GAP}
          customHandle
          sortEnabled={isEditable}
          dragActivationDelay={DRAG_DELAY_MS}
          overDrag="none"
          scrollableRef={scrollRef}
          onDragStart={() => haptics.play('selection')}
          onDragEnd={({ fromIndex, toIndex }) => {
            const photo = photos[fromIndex];
            if (photo) movePhoto(photo, toIndex);
          }}
        />
      )}
      {capture.deniedCategory === category && (
        <Banner
          tone="warning"
          icon="camera"
          title={t('cameraDenied.title')}
          message={t('cameraDenied.message')}
        >
          <Button
            isCompact
            icon="images"
            label={t('cameraDenied.useGallery')}
            onPress={openGallery}
          />
          <Button
            isCompact
            variant="outline"
            label={t('common:actions.openSettings')}
            onPress={linking.openSettings}
          />
        </Banner>
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  cell: { width: '100%', aspectRatio: 1 },
  accessory: { flexDirection: 'row', alignItems: 'center' },
  accessoryWithButton: { marginVertical: -SPACING.xs, marginRight: -SPACING.md },
});
