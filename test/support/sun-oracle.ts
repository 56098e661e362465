import type { DisplayChunk } from '@basswood/core/kernel';
import { dotVectors, mergeBounds, type Vec3 } from '@basswood/core/math';
import { getStudyRegion } from '@basswood/core/sun';
import { BufferGeometry, DoubleSide, Ray, Triangle, Vector3 } from 'three';
import { MeshBVH, SAH } from 'three-mesh-bvh';
import type { Random } from './buildings';

const SURFACE_OFFSET = 0.01;
const GROUND_SHARE = 0.25;

export interface SurfaceSample {
  point: Vec3;
  normal: Vec3;
}

function listTriangles(chunks: readonly DisplayChunk[]): Triangle[] {
  return chunks
    .filter((chunk) => chunk.layer !== 'glass')
    .flatMap(({ origin, positions, indices }) => {
      const readCorner = (index: number) =>
        new Vector3(...origin).add(new Vector3().fromArray(positions, indices[index] * 3));
      return Array.from(
        { length: indices.length / 3 },
        (_, index) =>
          new Triangle(readCorner(index * 3), readCorner(index * 3 + 1), readCorner(index * 3 + 2)),
      );
    });
}

/** Spreads points by area. Neighboring points are consecutive, as they are in a map. */
function sampleTriangles(triangles: readonly Triangle[], count: number, random: Random): SurfaceSample[] {
  const areaPerSample = triangles.reduce((sum, triangle) => sum + triangle.getArea(), 0) / count;
  const samples: SurfaceSample[] = [];
  let area = 0;
  for (const triangle of triangles) {
    const normal = triangle.getNormal(new Vector3());
    area += triangle.getArea();
    while ((samples.length + 0.5) * areaPerSample < area) {
      const edgePoint = triangle.b.clone().lerp(triangle.c, random.next());
      const point = triangle.a.clone().lerp(edgePoint, Math.sqrt(random.next()));
      samples.push({
        point: point.addScaledVector(normal, SURFACE_OFFSET).toArray(),
        normal: normal.toArray(),
      });
    }
  }
  return samples;
}

/** Returns `count` points on what a sun hours map colors: the ground, and the roofs, walls and floors in its region. */
export function sampleStudySurfaces(
  chunks: readonly DisplayChunk[],
  count: number,
  random: Random,
): SurfaceSample[] {
  const designBounds = mergeBounds(chunks.map((chunk) => (chunk.layer === 'solid' ? chunk.bounds : null)));
  const { centerX, centerY, radius } = getStudyRegion(designBounds, []);
  const pointsPerSide = Math.floor(Math.sqrt(count * GROUND_SHARE));
  const toOffset = (index: number) => ((index + random.next()) / pointsPerSide - 0.5) * radius * Math.SQRT2;
  const groundSamples = Array.from({ length: pointsPerSide ** 2 }, (_, index): SurfaceSample => ({
    point: [
      centerX + toOffset(index % pointsPerSide),
      centerY + toOffset(Math.floor(index / pointsPerSide)),
      SURFACE_OFFSET,
    ],
    normal: [0, 0, 1],
  }));
  const faces = listTriangles(chunks).filter(
    (triangle) =>
      triangle.getNormal(new Vector3()).z > -0.9 &&
      Math.hypot(triangle.a.x - centerX, triangle.a.y - centerY) < radius,
  );
  return groundSamples.concat(sampleTriangles(faces, count - groundSamples.length, random));
}

export interface SunOracle {
  /**
   * Returns the number of lit directions of each sample. Before it casts a ray, it tries the triangle that
   * shaded the previous direction and the one that shaded the previous sample.
   */
  countLitDirections(samples: readonly SurfaceSample[], directions: readonly Vec3[]): number[];
}

/** Answers with three-mesh-bvh, independently of the product's tracer. */
export function createSunOracle(chunks: readonly DisplayChunk[]): SunOracle {
  const corners = listTriangles(chunks).flatMap(({ a, b, c }) => [a, b, c]);
  const bvh = new MeshBVH(new BufferGeometry().setFromPoints(corners), { strategy: SAH });
  const ray = new Ray();
  const hitPoint = new Vector3();
  type Face = { a: number; b: number; c: number } | null | undefined;
  const isHit = (face: Face) =>
    face && ray.intersectTriangle(corners[face.a], corners[face.b], corners[face.c], false, hitPoint);

  function countLitDirections(samples: readonly SurfaceSample[], directions: readonly Vec3[]): number[] {
    const occluderByDirection: Face[] = directions.map(() => null);
    let lastOccluder: Face;
    return samples.map(({ point, normal }) => {
      ray.origin.fromArray(point);
      let litCount = 0;
      for (let index = 0; index < directions.length; index++) {
        if (dotVectors(directions[index], normal) <= 0) continue;
        ray.direction.fromArray(directions[index]);
        if (isHit(lastOccluder) || isHit(occluderByDirection[index])) continue;
        const occluder = bvh.raycastFirst(ray, DoubleSide)?.face;
        if (occluder) lastOccluder = occluderByDirection[index] = occluder;
        else litCount++;
      }
      return litCount;
    });
  }

  return { countLitDirections };
}
