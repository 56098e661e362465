import {
  addVectors,
  dotVectors,
  measureLength,
  normalizeVector,
  scaleVector,
  subtractVectors,
  type Vec3,
} from '@basswood/core/math';
import { computeExtent, createPlaneFrame, projectToFrame } from '@basswood/core/section';
import Flatbush from 'flatbush';
import { Triangle, Vector3 } from 'three';
import { computeCoordinateBounds } from '../../geometry';
import type { PayloadMesh } from '../types';
import { listMeshTriangles, listTriangleCorners, SHAPE_TOLERANCE, type MeshTriangle } from './triangles';

/** Triangles are indexed in 2D. From this oblique direction, neither floors nor facades are seen edge on. */
const INDEX_FRAME = createPlaneFrame({ normal: normalizeVector([3, 4, 5]), offset: 0 });

function isOnTriangle({ corners, normal }: MeshTriangle, point: Vec3): boolean {
  if (Math.abs(dotVectors(normal, point) - dotVectors(normal, corners[0])) > SHAPE_TOLERANCE) return false;
  const [a, b, c, target] = [...corners, point].map((coordinates) => new Vector3(...coordinates));
  return (
    new Triangle(a, b, c).closestPointToPoint(target, new Vector3()).distanceTo(target) <= SHAPE_TOLERANCE
  );
}

/** Tests corners and centroids. Corners alone would miss an opening that was filled or slid along its wall. */
function liesOnSurface(triangles: MeshTriangle[], offset: Vec3, surface: MeshTriangle[]): boolean {
  const tree = new Flatbush(surface.length);
  for (const { corners } of surface) {
    const { min, max } = computeExtent(
      corners.map((corner) => projectToFrame(INDEX_FRAME, corner)),
      SHAPE_TOLERANCE,
    );
    tree.add(...min, ...max);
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
    const [x, y] = projectToFrame(INDEX_FRAME, point);
    return tree.search(x, y, x, y).some((index) => isOnTriangle(surface[index], point));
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
