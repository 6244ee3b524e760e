import { Image } from 'expo-image';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { fitContainer, ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit';

import { IconButton } from '@/components/ui/IconButton';

import { CorruptFileMessage } from './ViewerMessage';
import { ViewerStage } from './ViewerStage';
import { ZoomButton } from './ZoomButton';

const MAX_ZOOM_SCALE = 6;

interface ImageViewerProps {
  uri: string;
  accessibilityLabel: string;
}

/** Shows a local image with pinch and double-tap zoom. Rotation affects the view, not the file. */
export function ImageViewer({ uri, accessibilityLabel }: ImageViewerProps): ReactNode {
  const { t } = useTranslation('documents');
  const [stageSize, setStageSize] = useState({ width: 1, height: 1 });
  const [aspectRatio, setAspectRatio] = useState(1);
  const [rotationDegrees, setRotationDegrees] = useState(0);
  const [isCorrupt, setIsCorrupt] = useState(false);
  const [scale, setScale] = useState(1);
  const zoomRef = useRef<ResumableZoomRefType>(null);

  function zoomImage(nextScale: number): void {
    setScale(nextScale);
    zoomRef.current?.zoom(nextScale);
  }

  function rotateImage(): void {
    setScale(1);
    setRotationDegrees((rotationDegrees + 90) % 360);
  }

  if (isCorrupt) return <CorruptFileMessage />;

  const isSideways = rotationDegrees % 180 !== 0;
  const frameSize = fitContainer(isSideways ? 1 / aspectRatio : aspectRatio, stageSize);
  const imageSize = isSideways ? { width: frameSize.height, height: frameSize.width } : frameSize;
  const buttons = (
    <>
      <IconButton icon="refresh" label={t('viewer.rotate')} onPress={rotateImage} />
      <ZoomButton scale={scale} onChange={zoomImage} />
    </>
  );
  return (
    <ViewerStage buttons={buttons}>
      <View style={styles.fill} onLayout={({ nativeEvent }) => setStageSize(nativeEvent.layout)}>
        <ResumableZoom ref={zoomRef} key={rotationDegrees} maxScale={MAX_ZOOM_SCALE} extendGestures>
          <View style={[styles.frame, frameSize]}>
            <Image
              source={{ uri }}
              accessible
              accessibilityLabel={accessibilityLabel}
              contentFit="contain"
              cachePolicy="none"
              allowDownscaling={false}
              onLoad={({ source }) => setAspectRatio(source.width / source.height)}
              onError={() => setIsCorrupt(true)}
              style={[
                styles.image,
                imageSize,
                { transform: [{ rotate: `${rotationDegrees}deg` }] },
              ]}
            />
          </View>
        </ResumableZoom>
      </View>
    </ViewerStage>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  frame: { alignItems: 'center', justifyContent: 'center' },
  // A plan exported as PNG is often dark lines on a transparent background.
  image: { backgroundColor: 'white' },
});
