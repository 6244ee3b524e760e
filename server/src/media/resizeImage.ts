import { ApiError } from '../http/errors';

// A small PNG can declare gigapixels. The limit covers a 64 MP camera and an A1 plan at 300 dpi.
const MAX_INPUT_PIXELS = 72_000_000;

interface ResizeOptions {
  width: number;
  height: number;
  /** From 1 to 100. */
  quality: number;
}

/** Returns an upright JPEG that fits `width` by `height`, never enlarged, or throws `image_unreadable`. */
export async function resizeToJpeg(
  imageBytes: Buffer,
  { width, height, quality }: ResizeOptions,
): Promise<Buffer> {
  // Loaded on first use: libvips adds about 25 MiB to a process.
  const { default: sharp } = await import('sharp');
  try {
    return await sharp(imageBytes, {
      autoOrient: true,
      failOn: 'error',
      limitInputPixels: MAX_INPUT_PIXELS,
    })
      .resize({ width, height, fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality })
      .toBuffer();
  } catch (error) {
    throw new ApiError('image_unreadable', { reason: error instanceof Error ? error.message : '' });
  }
}
