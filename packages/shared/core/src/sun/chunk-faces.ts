import type { DisplayChunk } from '../kernel';
import type { Bounds, Vec3 } from '../math';
import { createRangeNode, UNITS_PER_METRE } from './occluder-tree';
import { mapSurfaces } from './polygons';

/** Faces that point further down than this never get more than a glancing sun, and are left uncolored. */
const MIN_NORMAL_Z = -0.9;

/** The coplanar polygons of one `DisplaySurface`. */
export interface ChunkFace {
  firstVertex: number;
  polygonSizes: number[];
  normal: Vec3;
  bounds: Bounds;
  /** An upper estimate from `bounds`, in m². */
  area: number;
}

const faceCache = new WeakMap<DisplayChunk, ChunkFace[]>();

function createFace(
  chunk: DisplayChunk,
  firstVertex: number,
  vertexCount: number,
  polygonSizes: number[],
): ChunkFace {
  const { minX, minY, minZ, maxX, maxY, maxZ } = createRangeNode(chunk, firstVertex, vertexCount);
  const min: Vec3 = [minX / UNITS_PER_METRE, minY / UNITS_PER_METRE, minZ / UNITS_PER_METRE];
  const max: Vec3 = [maxX / UNITS_PER_METRE, maxY / UNITS_PER_METRE, maxZ / UNITS_PER_METRE];
  const offset = firstVertex * 3;
  const normal: Vec3 = [chunk.normals[offset], chunk.normals[offset + 1], chunk.normals[offset + 2]];
  const width = max[0] - min[0];
  const depth = max[1] - min[1];
  const area = normal[2] > 0.5 ? width * depth : Math.sqrt(width * width + depth * depth) * (max[2] - min[2]);
  return { firstVertex, polygonSizes, normal, bounds: { min, max }, area };
}

function createFaces(chunk: DisplayChunk): ChunkFace[] {
  return mapSurfaces(chunk, (firstVertex, vertexCount, firstPolygon, endPolygon) => {
    if (chunk.normals[firstVertex * 3 + 2] < MIN_NORMAL_Z) return null;
    return createFace(chunk, firstVertex, vertexCount, [
      ...chunk.polygonSizes.subarray(firstPolygon, endPolygon),
    ]);
  }).filter((face) => face !== null);
}

/** Returns the faces of `chunk` that can receive sun. */
export function listChunkFaces(chunk: DisplayChunk): ChunkFace[] {
  const faces = faceCache.get(chunk) ?? createFaces(chunk);
  faceCache.set(chunk, faces);
  return faces;
}
