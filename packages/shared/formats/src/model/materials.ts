import { COLORS } from '@basswood/config/tokens';
import type { Vec3 } from '@basswood/core/math';
import { Color, Matrix3 } from 'three';
import { readImage, type EncodedImage } from '../image';
import { quoteFileName } from './source-files';
import type { SourceMaterial } from './types';

export const DEFAULT_MATERIAL: SourceMaterial = {
  color: new Color(COLORS.plaster).toArray() as Vec3,
  opacity: 1,
  alphaMode: 'OPAQUE',
  uvTransform: new Matrix3(),
};

/** Returns undefined, and adds to `warnings`, when `bytes` is missing or is not a usable image. */
export function readTextureImage(
  path: string,
  bytes: Uint8Array | undefined,
  warnings: string[],
): EncodedImage | undefined {
  const image = bytes && readImage(bytes);
  if (image?.ok) return image.value;
  const problem = bytes ? 'is not a usable PNG or JPEG' : 'is missing';
  warnings.push(`The texture ${quoteFileName(path)} ${problem}, so its surfaces are untextured.`);
  return undefined;
}
