import {
  addVectors,
  measureLength,
  scaleVector,
  subtractVectors,
  computeBounds,
  type Vec3,
} from '@basswood/core/math';
import Flatbush from 'flatbush';
import { Triangle, Vector3 } from 'three';
import { computeCoordinateBounds } from '../../geometry';
import type { PayloadMesh } from '../types';
import { listMeshTriangles, listTriangleCorners, SHAPE_TOLERANCE, type MeshTriangle } from './triangles';

function measureTriangleDistance({ corners }: MeshTriangle, point: Vec3): number {
  const [a, b, c, target] = [...corners, point].map((coordinates) => new Vector3(...coordinates));
  return new Triangle(a, b, c).closestPointToPoint(target, new Vector3()).distanceTo(target);
}

/** Tests corners and centroids. Corners alone would miss an opening that was filled or slid along its wall. */
function liesOnSurface(triangles: MeshTriangle[], offset: Vec3, surface: MeshTriangle[]): boolean {
  const tree = new Flatbush(surface.length);
  for (const { corners } of surface) {
    const { min, max } = computeBounds(corners)!;
    tree.add(
      min[0] - SHAPE_TOLERANCE,
      min[1] - SHAPE_TOLERANCE,
      max[0] + SHAPE_TOLERANCE,
      max[1] + SHAPE_TOLERANCE,
    );
  }
  tree.finish();
  const centroids = triangles.map(({ corners }) =>
    scaleVector(
      corners.reduce((a, b) => addVectors(a, b)),
      1 / 3,
    ),
  );
  return centroids.concat(listTriangleCorners(triangles)).every((sample) => {
    const point = addVectors(sample, offset);
    const candidates = tree.search(point[0], point[1], point[0], point[1]);
    return candidates.some((index) => measureTriangleDistance(surface[index], point) <= SHAPE_TOLERANCE);
  });
}

/** Returns the offset that moves `source` onto `target`, however each is triangulated, or null if their shapes differ. */
export function findTranslation(source: PayloadMesh, target: PayloadMesh): Vec3 | null {
  const difference = subtractVectors(
    computeCoordinateBounds(target.vertices).min,
    computeCoordinateBounds(source.vertices).min,
  );
  const offset: Vec3 = measureLength(difference) < SHAPE_TOLERANCE / 2 ? [0, 0, 0] : difference;
  const [sourceTriangles, targetTriangles] = [source, target].map(listMeshTriangles);
  const isSameShape =
    liesOnSurface(sourceTriangles, offset, targetTriangles) &&
    liesOnSurface(targetTriangles, scaleVector(offset, -1), sourceTriangles);
  return isSameShape ? offset : null;
}
