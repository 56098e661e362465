import {
  computeBounds,
  listBoundsCorners,
  scaleVector,
  transformPoint,
  type Bounds,
  type Vec3,
} from '@basswood/core/math';
import type { Reference } from '@basswood/core/records';
import type { EncodedImage, ImageSize } from '@basswood/formats/image';
import type { ModelChunk } from '@basswood/formats/model';
import { Matrix4 } from 'three';

/** Below this opacity a material is glass, which casts no shade. */
const MIN_SHADING_OPACITY = 0.8;

export interface DecodedImage {
  /** What this platform's GL context accepts as the pixels of a texture. */
  source: ImageSize;
  release(): void;
}

/** The loaded file of a reference, in the file's units. An image is a rectangle of width 1 in the XY plane. */
export interface ReferenceAsset {
  /** Positions are relative to `origin`. */
  chunks: readonly ModelChunk[];
  origin: Vec3;
  bounds: Bounds;
  /** Lacks the textures that could not be decoded. */
  images: ReadonlyMap<EncodedImage, DecodedImage>;
}

export type Placement = Pick<Reference, 'scale' | 'transform'>;

export interface PlacedReference {
  reference: Reference;
  asset: ReferenceAsset;
  /** From the chunks' positions to the world. */
  matrix: Matrix4;
  inverseMatrix: Matrix4;
  bounds: Bounds;
}

export function listPlacedCorners(bounds: Bounds, { scale, transform }: Placement): Vec3[] {
  return listBoundsCorners(bounds).map((corner) => transformPoint(transform, scaleVector(corner, scale)));
}

export function getPlacedBounds(bounds: Bounds, placement: Placement): Bounds {
  return computeBounds(listPlacedCorners(bounds, placement))!;
}

export function placeReference(reference: Reference, asset: ReferenceAsset): PlacedReference {
  const { scale, transform } = reference;
  const matrix = new Matrix4()
    .fromArray(transform)
    .multiply(new Matrix4().makeScale(scale, scale, scale))
    .multiply(new Matrix4().makeTranslation(...asset.origin));
  return {
    reference,
    asset,
    matrix,
    inverseMatrix: matrix.clone().invert(),
    bounds: getPlacedBounds(asset.bounds, reference),
  };
}

export function isShadowCaster({ type }: Reference, { material }: ModelChunk): boolean {
  return type === 'model' && material.opacity >= MIN_SHADING_OPACITY;
}
