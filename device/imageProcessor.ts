import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { ImageProcessor } from '@/lib/services';

export const imageProcessor: ImageProcessor = {
  async encodeJpeg(sourceUri, { maxEdgePx, quality, rotationDegrees = 0 }) {
    const context = ImageManipulator.manipulate(sourceUri);
    // A decoded 48 MP photo takes about 190 MB, so bitmaps are released without waiting for GC.
    const nativeObjects: { release(): void }[] = [context];
    try {
      if (rotationDegrees !== 0) context.rotate(rotationDegrees);
      // The first render applies the EXIF orientation, which gives the true width and height.
      let image = await context.renderAsync();
      nativeObjects.push(image);
      if (Math.max(image.width, image.height) > maxEdgePx) {
        context.resize(image.width >= image.height ? { width: maxEdgePx } : { height: maxEdgePx });
        image = await context.renderAsync();
        nativeObjects.push(image);
      }
      const { uri, width, height } = await image.saveAsync({
        format: SaveFormat.JPEG,
        compress: quality,
      });
      return { uri, width, height };
    } finally {
      nativeObjects.forEach((nativeObject) => nativeObject.release());
    }
  },
};
