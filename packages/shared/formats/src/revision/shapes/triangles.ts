import {
  addVectors,
  crossVectors,
  dotVectors,
  measureLength,
  normalizeVector,
  scaleVector,
  subtractVectors,
  type Vec3,
} from '@basswood/core/math';
import { traceRegions, type PlaneFrame, type Region } from '@basswood/core/section';
import type { PayloadMesh } from '../types';

/** Shapes that differ by less than this are the same. In metres. */
export const SHAPE_TOLERANCE = 1e-3;

/** The cosine of about a quarter of a degree. */
const PARALLEL_COSINE = 0.99999;

export interface MeshTriangle {
  indices: number[];
  corners: Vec3[];
  normal: Vec3;
  area: number;
}

export function listPoints(coordinates: readonly number[]): Vec3[] {
  const points: Vec3[] = [];
  for (let offset = 0; offset < coordinates.length; offset += 3) {
    points.push([coordinates[offset], coordinates[offset + 1], coordinates[offset + 2]]);
  }
  return points;
}

export function listMeshTriangles(mesh: PayloadMesh): MeshTriangle[] {
  const points = listPoints(mesh.vertices);
  return listPoints(mesh.triangles).map((indices) => {
    const corners = indices.map((index) => points[index]);
    const cross = crossVectors(
      subtractVectors(corners[1], corners[0]),
      subtractVectors(corners[2], corners[0]),
    );
    return { indices, corners, normal: normalizeVector(cross), area: measureLength(cross) / 2 };
  });
}

export function listTriangleCorners(triangles: readonly MeshTriangle[]): Vec3[] {
  const points = new Set<Vec3>();
  for (const { corners } of triangles) points.add(corners[0]).add(corners[1]).add(corners[2]);
  return [...points];
}

export function sumAreas(triangles: readonly MeshTriangle[]): number {
  return triangles.reduce((sum, { area }) => sum + area, 0);
}

/** Returns the normal with the highest `area × getWeight(normal)`, averaged over parallel triangles against noise. */
export function findDominantNormal(
  triangles: readonly MeshTriangle[],
  getWeight: (normal: Vec3) => number,
): Vec3 {
  const scores = triangles.map(({ normal, area }) => area * getWeight(normal));
  const dominant = triangles[scores.indexOf(scores.reduce((a, b) => Math.max(a, b)))];
  let sum: Vec3 = [0, 0, 0];
  for (const { normal, area } of triangles) {
    const cosine = dotVectors(normal, dominant.normal);
    if (Math.abs(cosine) > PARALLEL_COSINE)
      sum = addVectors(sum, scaleVector(normal, area * Math.sign(cosine)));
  }
  return normalizeVector(sum);
}

/** Merges coplanar `triangles` of either winding. */
export function traceTriangles(triangles: readonly MeshTriangle[], frame: PlaneFrame): Region[] {
  const polygons = triangles.map(({ corners: [a, b, c], normal }) => ({
    points: dotVectors(normal, frame.normal) < 0 ? a.concat(c, b) : a.concat(b, c),
  }));
  return traceRegions(polygons, frame);
}
