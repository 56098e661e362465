import type { Vec2 } from '@basswood/core/math';
import type { EncodedImage, ImageSize } from './read-image';

const TOP_LEFT: Vec2 = [0, 0];
const TOP_RIGHT: Vec2 = [1, 0];
const BOTTOM_LEFT: Vec2 = [0, 1];
const BOTTOM_RIGHT: Vec2 = [1, 1];

const CORNERS_BY_ORIENTATION: Record<number, Vec2[]> = {
  1: [BOTTOM_LEFT, BOTTOM_RIGHT, TOP_RIGHT, TOP_LEFT],
  2: [BOTTOM_RIGHT, BOTTOM_LEFT, TOP_LEFT, TOP_RIGHT],
  3: [TOP_RIGHT, TOP_LEFT, BOTTOM_LEFT, BOTTOM_RIGHT],
  4: [TOP_LEFT, TOP_RIGHT, BOTTOM_RIGHT, BOTTOM_LEFT],
  5: [TOP_RIGHT, BOTTOM_RIGHT, BOTTOM_LEFT, TOP_LEFT],
  6: [BOTTOM_RIGHT, TOP_RIGHT, TOP_LEFT, BOTTOM_LEFT],
  7: [BOTTOM_LEFT, TOP_LEFT, TOP_RIGHT, BOTTOM_RIGHT],
  8: [TOP_LEFT, BOTTOM_LEFT, BOTTOM_RIGHT, TOP_RIGHT],
};
const FIRST_TRANSPOSED_ORIENTATION = 5;

const JPEG_MARKER = { prefix: 0xff, exif: 0xe1, startOfScan: 0xda };

export function getDisplaySize({ width, height, orientation }: EncodedImage): ImageSize {
  return orientation >= FIRST_TRANSPOSED_ORIENTATION ? { width: height, height: width } : { width, height };
}

/** Returns the texture coordinates of the upright image's corners, counter-clockwise from its bottom left. */
export function listCornerUvs({ orientation }: EncodedImage): Vec2[] {
  return CORNERS_BY_ORIENTATION[orientation];
}

/**
 * Returns the file with its EXIF segments zeroed. Browsers apply the orientation and expo-gl does not,
 * so every device decodes the stored pixels, and `listCornerUvs` turns them.
 */
export function removeExif(image: EncodedImage): Uint8Array {
  if (image.orientation === 1) return image.bytes;
  const bytes = new Uint8Array(image.bytes);
  let offset = 2;
  while (offset + 3 < bytes.length) {
    const marker = bytes[offset + 1];
    if (bytes[offset] !== JPEG_MARKER.prefix || marker === JPEG_MARKER.prefix) {
      offset++;
      continue;
    }
    if (marker === JPEG_MARKER.startOfScan) break;
    const segmentEnd = offset + 2 + bytes[offset + 2] * 256 + bytes[offset + 3];
    if (marker === JPEG_MARKER.exif) bytes.fill(0, offset + 4, segmentEnd);
    offset = segmentEnd;
  }
  return bytes;
}
