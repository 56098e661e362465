import { LIMITS, type Result } from '@basswood/core/records';
import { formatNumber } from '@basswood/core/units';
import { imageMeta, type ImageMeta } from 'image-meta';

const PIXELS_PER_MEGAPIXEL = 1e6;

export interface ImageSize {
  width: number;
  height: number;
}

/** An image file. Its size is that of the stored pixels, before `orientation` is applied. */
export interface EncodedImage extends ImageSize {
  format: 'png' | 'jpg';
  bytes: Uint8Array;
  /** The EXIF orientation, from 1 to 8. */
  orientation: number;
}

function readHeader(bytes: Uint8Array): ImageMeta | null {
  try {
    return imageMeta(bytes);
  } catch {
    return null;
  }
}

/** Reads the header only, so that an oversized image is refused before it is decoded. */
export function readImage(bytes: Uint8Array): Result<EncodedImage> {
  const header = readHeader(bytes);
  if ((header?.type !== 'png' && header?.type !== 'jpg') || header.height === 0) {
    return { ok: false, reason: 'Could not read file. It is not a PNG or JPEG image.' };
  }
  const { type: format, width, height, orientation = 1 } = header;
  if (width * height > LIMITS.maxImagePixels) {
    const megapixels = formatNumber(Math.ceil((width * height) / PIXELS_PER_MEGAPIXEL));
    const limit = LIMITS.maxImagePixels / PIXELS_PER_MEGAPIXEL;
    return { ok: false, reason: `This image has ${megapixels} megapixels. The limit is ${limit}.` };
  }
  const isKnownOrientation = orientation >= 1 && orientation <= 8;
  return {
    ok: true,
    value: { format, bytes, width, height, orientation: isKnownOrientation ? orientation : 1 },
  };
}

/** Returns the size reduced, in proportion, until neither side is over `maxSide`. */
export function fitImageSize({ width, height }: ImageSize, maxSide: number): ImageSize {
  const factor = Math.min(1, maxSide / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * factor)), height: Math.max(1, Math.round(height * factor)) };
}
