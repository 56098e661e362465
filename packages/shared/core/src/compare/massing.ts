import { clipPolygon, measurePolygonArea, readVertices, type OptionSolid, type QueryFilter } from '../kernel';
import { interpolatePoints, offsetPoint, type Vec3 } from '../math';
import { measureFootprint, measureHeight } from '../program';
import { UP } from '../shapes';
import type { Task } from '../tasks';

/** A face within 30° of vertical is a wall; a flatter one is a roof or a soffit. */
const MAX_WALL_NORMAL_Z = 0.5;
/** In metres: how far in front of a wall its rays start. */
const RAY_OFFSET = 0.002;
/** In m². A larger triangle is sampled in four parts, and again in each while their samples disagree. */
const MIN_SPLIT_AREA = 1;
const ABOVE_GROUND_PLANES = [0, 0, -1, 0];

export interface Massing {
  /** In m². */
  footprint: number;
  /** From the ground to the top of the solid, in metres. */
  height: number;
  /** In m³. */
  volume: number;
  /**
   * A sampled estimate of the outdoor walls above ground, in m². A wall is indoors where the design is both above
   * it and in front of it.
   */
  facadeArea: number;
}

type Triangle = [Vec3, Vec3, Vec3];

function readVector(values: ArrayLike<number>, vertexIndex: number): Vec3 {
  return [values[vertexIndex * 3], values[vertexIndex * 3 + 1], values[vertexIndex * 3 + 2]];
}

function listPartsAboveGround(triangle: Triangle): Triangle[] {
  const polygon = clipPolygon(triangle.flat(), ABOVE_GROUND_PLANES) ?? [];
  const parts: Triangle[] = [];
  for (let corner = 2; corner < polygon.length / 3; corner++) {
    parts.push([readVector(polygon, 0), readVector(polygon, corner - 1), readVector(polygon, corner)]);
  }
  return parts;
}

function getCentroid([a, b, c]: Triangle): Vec3 {
  return interpolatePoints(interpolatePoints(a, b, 0.5), c, 1 / 3);
}

function splitTriangle([a, b, c]: Triangle): Triangle[] {
  const ab = interpolatePoints(a, b, 0.5);
  const bc = interpolatePoints(b, c, 0.5);
  const ca = interpolatePoints(c, a, 0.5);
  return [
    [a, ab, ca],
    [ab, b, bc],
    [ca, bc, c],
    [ab, bc, ca],
  ];
}

function measureOutdoorArea(triangle: Triangle, area: number, isOutdoors: (point: Vec3) => boolean): number {
  if (area < MIN_SPLIT_AREA) return isOutdoors(getCentroid(triangle)) ? area : 0;
  const parts = splitTriangle(triangle);
  const outdoorCount = parts.filter((part) => isOutdoors(getCentroid(part))).length;
  if (outdoorCount === 0) return 0;
  if (outdoorCount === parts.length) return area;
  return parts.reduce((sum, part) => sum + measureOutdoorArea(part, area / parts.length, isOutdoors), 0);
}

/** Evaluates the surfaces of `solid`, unless a viewport already has. */
export function* computeMassing(solid: OptionSolid): Task<Massing> {
  const chunks = solid.display().chunks.filter((chunk) => chunk.layer === 'solid');
  const contextIds = solid
    .listPlacedVolumes()
    .flatMap(({ volume }) => (volume.kind === 'context' ? volume.id : []));
  const filter: QueryFilter = { excludeIds: new Set(contextIds) };
  const massing: Massing = {
    footprint: measureFootprint(solid),
    height: measureHeight(solid),
    volume: solid.measureVolume(),
    facadeArea: 0,
  };

  function isOutdoors(point: Vec3, normal: Vec3): boolean {
    const origin = offsetPoint(point, normal, RAY_OFFSET);
    return (
      !solid.castRay({ origin, direction: UP }, filter) ||
      !solid.castRay({ origin, direction: normal }, filter)
    );
  }

  for (const [chunkIndex, chunk] of chunks.entries()) {
    const vertices = readVertices(chunk);
    for (let start = 0; start < chunk.indices.length; start += 3) {
      const normal = readVector(chunk.normals, chunk.indices[start]);

      if (Math.abs(normal[2]) > MAX_WALL_NORMAL_Z) continue;
      const triangle = [0, 1, 2].map((corner) => vertices[chunk.indices[start + corner]]) as Triangle;
      for (const part of listPartsAboveGround(triangle)) {
        massing.facadeArea += measureOutdoorArea(part, measurePolygonArea(part.flat()), (point) =>
          isOutdoors(point, normal),
        );
      }
      yield chunkIndex / chunks.length;
    }
  }
  return massing;
}
