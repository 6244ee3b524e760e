import { useRouter } from 'expo-router';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { AppText } from '@/components/ui/AppText';
import { ViewerStage } from '@/components/viewer/ViewerStage';
import type { AppraisalWorkspace } from '@/lib/database/appraisals';

import { PhotoActions } from './PhotoActions';
import { PhotoDetails } from './PhotoDetails';
import { PhotoSlide } from './PhotoSlide';

const MAX_ZOOM_SCALE = 6;
const MOUNTED_SLIDE_COUNT = 3;

interface PhotoViewerProps {
  workspace: AppraisalWorkspace;
  initialPhotoId: string;
}

export function PhotoViewer({ workspace, initialPhotoId }: PhotoViewerProps): ReactNode {
  const { t } = useTranslation('photos');
  const router = useRouter();
  const { id: appraisalId, photos } = workspace.appraisal;
  const gallery = useRef<GalleryRefType>(null);
  const [stageSize, setStageSize] = useState({ width: 0, height: 0 });
  const [selection, setSelection] = useState({ photoId: initialPhotoId, index: 0 });

  // The viewer follows a photo that moves, and shows the next one after a deletion.
  const foundIndex = photos.findIndex((item) => item.id === selection.photoId);
  const index = foundIndex === -1 ? Math.min(selection.index, photos.length - 1) : foundIndex;
  const photo = photos[index];
  if (photo && (photo.id !== selection.photoId || index !== selection.index))
    setSelection({ photoId: photo.id, index });

  const isEmpty = photos.length === 0;
  useEffect(() => {
    if (isEmpty) router.dismissTo(`/appraisals/${appraisalId}?tab=photos`);
  }, [isEmpty, router, appraisalId]);

  if (!photo) return null;

  function selectPhoto(nextIndex: number): void {
    const nextPhoto = photos[nextIndex];
    if (nextPhoto) setSelection({ photoId: nextPhoto.id, index: nextIndex });
  }

  function showPhoto(nextIndex: number): void {
    selectPhoto(nextIndex);
    gallery.current?.setIndex(nextIndex);
  }

  const pager = photos.length > 1 && (
    <>
      <IconButton
        icon="chevron-back"
        label={t('viewer.previous')}
        isDisabled={index === 0}
        onPress={() => showPhoto(index - 1)}
      />
      <IconButton
        icon="chevron-forward"
        label={t('viewer.next')}
        isDisabled={index === photos.length - 1}
        onPress={() => showPhoto(index + 1)}
      />
    </>
  );

  return (
    <>
      <Header title={t(`category.${photo.category}`)}>
        <AppText variant="meta" color="secondaryText" aria-live="polite">
          {t('viewer.position', { number: index + 1, total: photos.length })}
        </AppText>
      </Header>
      <ViewerStage buttons={pager}>
        <View style={styles.stage} onLayout={({ nativeEvent }) => setStageSize(nativeEvent.layout)}>
          {stageSize.width > 0 && (
            <Gallery
              // Gallery keeps its own index, so it restarts whenever the sequence changes.
              key={photos.map((item) => item.id).join()}
              ref={gallery}
              data={photos}
              initialIndex={index}
              keyExtractor={(item) => item.id}
              windowSize={MOUNTED_SLIDE_COUNT}
              maxScale={MAX_ZOOM_SCALE}
              tapOnEdgeToItem={false}
              onIndexChange={selectPhoto}
              renderItem={(item) => (
                <PhotoSlide appraisalId={appraisalId} photo={item} stageSize={stageSize} />
              )}
            />
          )}
        </View>
      </ViewerStage>
      <PhotoDetails workspace={workspace} photo={photo} />
      {workspace.isEditable && <PhotoActions appraisal={workspace.appraisal} photo={photo} />}
    </>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
});
