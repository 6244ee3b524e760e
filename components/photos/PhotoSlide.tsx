import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';

import { MediaImage } from '@/components/media/MediaImage';
import { Banner } from '@/components/ui/Banner';
import { useMediaFile } from '@/hooks/useMediaFile';
import type { Photo } from '@domain/appraisal';

interface PhotoSlideProps {
  appraisalId: string;
  photo: Photo;
  stageSize: { width: number; height: number };
}

/** Shows the thumbnail at once, and the original over it when that is on the phone. */
export function PhotoSlide({ appraisalId, photo, stageSize }: PhotoSlideProps): ReactNode {
  const { t } = useTranslation('photos');
  const reference = { appraisalId, entityId: photo.id, remoteKey: photo.remoteKey };
  const original = useMediaFile(reference, 'original');
  return (
    <View style={[styles.slide, fitContainer(photo.width / photo.height, stageSize)]}>
      <MediaImage {...reference} style={StyleSheet.absoluteFill} />
      {original.status === 'ready' && (
        <Image
          source={{ uri: original.uri }}
          accessible
          accessibilityLabel={photo.caption || t(`category.${photo.category}`)}
          cachePolicy="none"
          allowDownscaling={false}
          style={StyleSheet.absoluteFill}
        />
      )}
      {original.status === 'error' && (
        <Banner
          isFullWidth
          tone="warning"
          icon="cloud-offline"
          message={t('viewer.originalUnavailable')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ slide: { pointerEvents: 'none' } });
