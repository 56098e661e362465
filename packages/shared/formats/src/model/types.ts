import type { Bounds, Vec3 } from '@basswood/core/math';
import type { Matrix3, Object3D } from 'three';
import type { GlbMaterial, GlbPrimitive } from '../glb';

export interface SourceFile {
  name: string;
  bytes: Uint8Array;
}

export interface SourceMaterial extends GlbMaterial {
  /** Maps the file's texture coordinates to those of `GlbPrimitive.uvs`. */
  uvTransform: Matrix3;
}

/** A file as three's loader returns it. */
export interface ParsedModel {
  root: Object3D;
  /** By the name of the material that the loader gave each mesh. */
  materials: ReadonlyMap<string, SourceMaterial>;
  warnings: string[];
}

/** Triangles of one material, few enough to upload, index and search as a unit. */
export interface ModelChunk extends GlbPrimitive {
  indices: Uint16Array;
  /** Of unit length. */
  normals: Float32Array;
}

/** In the file's units and axes. */
export interface ImportedModel {
  object: Object3D;
  /** The number of triangles, with every instance counted. */
  triangles: number;
  /** Written for the user. */
  warnings: string[];
  format: 'obj' | 'gltf';
  fileName: string;
  /** The arrays that `object` draws. Their positions are relative to `origin`. */
  chunks: ModelChunk[];
  origin: Vec3;
  bounds: Bounds;
}
