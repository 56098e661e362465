import type { DisplayChunk } from '../kernel';
import {
  addVectors,
  crossVectors,
  measureLength,
  normalizeVector,
  offsetPoint,
  subtractVectors,
  type Vec3,
} from '../math';
import { createWorkPlane, type WorkPlane } from '../shapes';

/** In metres. A sample lies this far in front of its surface, so that the surface does not shade it. */
export const SURFACE_OFFSET = 0.01;

/** Returns what `convert` makes of each surface's ranges of vertices and polygons. */
export function mapSurfaces<Value>(
  { surfaces, polygonSizes }: DisplayChunk,
  convert: (firstVertex: number, vertexCount: number, firstPolygon: number, endPolygon: number) => Value,
): Value[] {
  let endPolygon = 0;
  let endVertex = 0;
  return surfaces.map(({ vertexCount }) => {
    const firstVertex = endVertex;
    const firstPolygon = endPolygon;
    while (endVertex < firstVertex + vertexCount) endVertex += polygonSizes[endPolygon++];
    return convert(firstVertex, vertexCount, firstPolygon, endPolygon);
  });
}

/** Returns the normal of a polygon, with a length of twice its area. */
export function computeAreaVector(vertices: readonly Vec3[]): Vec3 {
  const spokes = vertices.map((vertex) => subtractVectors(vertex, vertices[0]));
  return spokes
    .slice(1)
    .reduce((sum, spoke, index) => addVectors(sum, crossVectors(spokes[index], spoke)), [0, 0, 0]);
}

/** Returns the plane on which a polygon is sampled. On a floor its X axis follows the longest edge. */
export function createSamplePlane(vertices: readonly Vec3[], normal: Vec3): WorkPlane {
  const longestEdge = vertices
    .map((vertex, index) => subtractVectors(vertices[(index + 1) % vertices.length], vertex))
    .reduce((a, b) => (measureLength(a) >= measureLength(b) ? a : b));
  return createWorkPlane(
    offsetPoint(vertices[0], normal, SURFACE_OFFSET),
    normal,
    normalizeVector(longestEdge),
  );
}
