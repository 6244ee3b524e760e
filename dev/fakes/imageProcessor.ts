import type { ImageProcessor } from '@/lib/services';

export const imageProcessor: ImageProcessor = {
  async encodeJpeg(sourceUri, { maxEdgePx, quality, rotationDegrees = 0 }) {
    // The browser applies the EXIF orientation while decoding.
    const image = Object.assign(new Image(), { src: sourceUri });
    await image.decode();
    const scale = Math.min(1, maxEdgePx / Math.max(image.width, image.height));
    const drawnWidth = Math.round(image.width * scale);
    const drawnHeight = Math.round(image.height * scale);
    const [width, height] =
      rotationDegrees % 180 === 0 ? [drawnWidth, drawnHeight] : [drawnHeight, drawnWidth];

    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d');
    if (!context) throw new Error('OffscreenCanvas has no 2d context');
    context.fillStyle = 'white';
    context.fillRect(0, 0, width, height);
    context.translate(width / 2, height / 2);
    context.rotate((rotationDegrees * Math.PI) / 180);
    context.drawImage(image, -drawnWidth / 2, -drawnHeight / 2, drawnWidth, drawnHeight);
    const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality });
    return { uri: URL.createObjectURL(blob), width, height };
  },
};
