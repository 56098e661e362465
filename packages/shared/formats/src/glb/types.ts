import type { Vec3 } from '@basswood/core/math';
import type { EncodedImage } from '../image';

export interface GlbTexture {
  image: EncodedImage;
  /** Values of `WRAP_MODE`. */
  wrapS: number;
  wrapT: number;
}

/** Materials, textures and images are written once for each object identity. */
export interface GlbMaterial {
  name?: string;
  /** Linear RGB, from 0 to 1. */
  color: Vec3;
  opacity: number;
  alphaMode: 'OPAQUE' | 'MASK' | 'BLEND';
  texture?: GlbTexture;
}

export interface GlbPrimitive {
  positions: Float32Array;
  /** Three for each triangle. Without them, `positions` is a line strip. */
  indices?: Uint16Array | Uint32Array;
  /** V runs down the image. */
  uvs?: Float32Array;
  /** Linear RGBA. */
  colors?: Uint8Array;
  material: GlbMaterial;
}

export interface GlbNode {
  name: string;
  /** Is added to the positions, which keeps float32 precise far from the origin. */
  translation: Vec3;
  primitives: readonly GlbPrimitive[];
  extras?: Record<string, unknown>;
}

export interface GlbScene {
  name: string;
  /** At least one. Coordinates are written as given. */
  nodes: readonly GlbNode[];
  copyright?: string;
}
