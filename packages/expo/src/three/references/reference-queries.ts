import { dotVectors, measureSignedDistance, offsetPoint, type Plane, type Ray } from '@basswood/core/math';
import type { Range } from '@basswood/core/records';
import type { Task } from '@basswood/core/tasks';
import type { ReferenceHit } from '@basswood/core/tools';
import { createChunkGeometry, type ModelChunk } from '@basswood/formats/model';
import { DoubleSide, Plane as ThreePlane, Ray as ThreeRay, Vector3 } from 'three';
import { MeshBVH } from 'three-mesh-bvh';
import { isShadowCaster, type PlacedReference, type ReferenceAsset } from './placed-reference';

const trees = new WeakMap<ModelChunk, MeshBVH>();

/** Building a tree reorders the chunk's triangles in place, which does not change what is drawn. */
function getTree(chunk: ModelChunk): MeshBVH {
  const tree = trees.get(chunk) ?? new MeshBVH(createChunkGeometry(chunk));
  trees.set(chunk, tree);
  return tree;
}

/** Builds the search trees ahead of the first pick, which would otherwise wait for all of them. */
export function* buildSearchTrees({ chunks }: ReferenceAsset): Task<void> {
  for (const [index, chunk] of chunks.entries()) {
    getTree(chunk);
    yield (index + 1) / chunks.length;
  }
}

/** Returns the distances along `ray` that `clipPlane` does not hide. `min` exceeds `max` when there are none. */
function getVisibleRange(ray: Ray, clipPlane: Plane | null): Range {
  if (!clipPlane) return { min: 0, max: Infinity };
  const height = measureSignedDistance(clipPlane, ray.origin);
  const slope = dotVectors(clipPlane.normal, ray.direction);
  if (slope === 0) return { min: 0, max: height > 0 ? -1 : Infinity };
  return slope > 0 ? { min: 0, max: -height / slope } : { min: Math.max(0, -height / slope), max: Infinity };
}

/** Returns the nearest hit on either side of a face. Its normal faces the ray. */
export function castReferenceRay(
  placedReferences: readonly PlacedReference[],
  ray: Ray,
  clipPlane: Plane | null,
): ReferenceHit | null {
  const range = getVisibleRange(ray, clipPlane);
  let nearestHit: ReferenceHit | null = null;
  for (const { reference, asset, matrix, inverseMatrix } of placedReferences) {
    const { id: referenceId, scale } = reference;
    const localRay = new ThreeRay(new Vector3(...ray.origin), new Vector3(...ray.direction)).applyMatrix4(
      inverseMatrix,
    );
    for (const chunk of asset.chunks) {
      const hit = getTree(chunk).raycastFirst(localRay, DoubleSide, range.min / scale, range.max / scale);
      if (!hit?.face) continue;
      const { normal } = hit.face;
      if (normal.dot(localRay.direction) > 0) normal.negate();
      range.max = hit.distance * scale;
      nearestHit = {
        referenceId,
        distance: range.max,
        point: offsetPoint(ray.origin, ray.direction, range.max),
        normal: normal.transformDirection(matrix).toArray(),
      };
    }
  }
  return nearestHit;
}

/** Returns six world coordinates for each segment in which `plane` cuts a triangle. */
export function listCutSegments({ asset, matrix, inverseMatrix }: PlacedReference, plane: Plane): number[] {
  const localPlane = new ThreePlane(new Vector3(...plane.normal), -plane.offset).applyMatrix4(inverseMatrix);
  const coordinates: number[] = [];
  const crossing = new Vector3();

  // A corner on the plane counts as below it, so that a triangle has either no crossing or two.
  function addCrossing(start: Vector3, end: Vector3): void {
    const startHeight = localPlane.distanceToPoint(start);
    const endHeight = localPlane.distanceToPoint(end);
    if (startHeight > 0 === endHeight > 0) return;
    crossing.lerpVectors(start, end, startHeight / (startHeight - endHeight)).applyMatrix4(matrix);
    coordinates.push(crossing.x, crossing.y, crossing.z);
  }

  for (const chunk of asset.chunks) {
    getTree(chunk).shapecast({
      intersectsBounds: (box) => localPlane.intersectsBox(box),
      intersectsTriangle({ a, b, c }) {
        addCrossing(a, b);
        addCrossing(b, c);
        addCrossing(c, a);
      },
    });
  }
  return coordinates;
}

/** Returns nine world coordinates for each triangle that casts shade. */
export function listShadingTriangles({ reference, asset, matrix }: PlacedReference): Float32Array {
  const chunks = asset.chunks.filter((chunk) => isShadowCaster(reference, chunk));
  const coordinates = new Float32Array(chunks.reduce((sum, { indices }) => sum + indices.length * 3, 0));
  const point = new Vector3();
  let offset = 0;
  for (const { positions, indices } of chunks) {
    for (let corner = 0; corner < indices.length; corner++, offset += 3) {
      point
        .fromArray(positions, indices[corner] * 3)
        .applyMatrix4(matrix)
        .toArray(coordinates, offset);
    }
  }
  return coordinates;
}
