import type { JpegOptions } from '../services';

/** For photos, scanned pages and converted HEIC files. */
export const JPEG_OPTIONS: JpegOptions = { maxEdgePx: 2048, quality: 0.8 };
