import { readVertices } from '../kernel';
import { dotVectors, type Vec3 } from '../math';
import type { OccluderNode } from './occluder-tree';
import { computeAreaVector } from './polygons';
import type { RayPacket } from './ray-packet';

// Shared between calls, so that tracing allocates nothing.
const edgeNormals: number[] = [];

/**
 * Fills `edgeNormals` with the normal of the plane through `origin` and each edge. Returns 1 when they point
 * into the cone that the polygon spans from `origin`, and -1 when they point out of it.
 */
function computeEdgeNormals({ mesh, firstVertex, vertexCount }: OccluderNode, origin: Vec3): number {
  const { positions, origin: meshOrigin } = mesh!;
  const shiftX = meshOrigin[0] - origin[0];
  const shiftY = meshOrigin[1] - origin[1];
  const shiftZ = meshOrigin[2] - origin[2];
  const firstOffset = firstVertex * 3;
  const lastOffset = firstOffset + vertexCount * 3 - 3;
  let startX = positions[lastOffset] + shiftX;
  let startY = positions[lastOffset + 1] + shiftY;
  let startZ = positions[lastOffset + 2] + shiftZ;
  let sumX = 0;
  let sumY = 0;
  let sumZ = 0;
  for (let offset = firstOffset, index = 0; offset <= lastOffset; offset += 3) {
    const endX = positions[offset] + shiftX;
    const endY = positions[offset + 1] + shiftY;
    const endZ = positions[offset + 2] + shiftZ;
    sumX += edgeNormals[index++] = startY * endZ - startZ * endY;
    sumY += edgeNormals[index++] = startZ * endX - startX * endZ;
    sumZ += edgeNormals[index++] = startX * endY - startY * endX;
    startX = endX;
    startY = endY;
    startZ = endZ;
  }
  return Math.sign(sumX * startX + sumY * startY + sumZ * startZ);
}

/** Returns the rays of `rayMask` that hit either side of the polygon of `leaf`. */
export function findPolygonHits(
  leaf: OccluderNode,
  { directions }: RayPacket,
  origin: Vec3,
  rayMask: number,
): number {
  const sign = computeEdgeNormals(leaf, origin);
  if (sign === 0) return 0;
  const { vertexCount } = leaf;
  const lastOffset = vertexCount * 3 - 3;
  let hitMask = 0;
  // Consecutive rays tend to miss past the same edge, so each starts at the edge that rejected the last.
  let offset = 0;
  for (let remainingMask = rayMask; remainingMask !== 0;) {
    const bit = 31 - Math.clz32(remainingMask);
    remainingMask ^= 1 << bit;
    const { 0: x, 1: y, 2: z } = directions[bit];
    let passedCount = 0;
    while (
      passedCount < vertexCount &&
      sign * (edgeNormals[offset] * x + edgeNormals[offset + 1] * y + edgeNormals[offset + 2] * z) >= 0
    ) {
      passedCount++;
      offset = offset === lastOffset ? 0 : offset + 3;
    }
    if (passedCount === vertexCount) hitMask |= 1 << bit;
  }
  return hitMask;
}

/** A ray from behind a polygon of a closed mesh leaves the solid through it. */
export function isBehindPolygon(leaf: OccluderNode, point: Vec3): boolean {
  return computeEdgeNormals(leaf, point) > 0;
}

export function measureHitDistance(
  { mesh, firstVertex, vertexCount }: OccluderNode,
  origin: Vec3,
  direction: Vec3,
): number {
  const vertices = readVertices(mesh!, firstVertex, vertexCount);
  const normal = computeAreaVector(vertices);
  return (dotVectors(normal, vertices[0]) - dotVectors(normal, origin)) / dotVectors(normal, direction);
}
