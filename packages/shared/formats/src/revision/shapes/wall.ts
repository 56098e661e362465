import {
  createFrame,
  crossVectors,
  transformPoint,
  normalizeVector,
  type Transform,
  type Vec3,
} from '@basswood/core/math';
import { LIMITS } from '@basswood/core/records';
import type { Extent } from '@basswood/core/section';
import { UP } from '@basswood/core/shapes';
import { convertToPrism, findSweep, isRectilinear, type Prism } from './prism';
import { findDominantNormal, SHAPE_TOLERANCE, type MeshTriangle } from './triangles';

/** An upright box that fills `[0, size]`, with `openings` cut through its thickness along Y. */
export interface StraightWall {
  transform: Transform;
  size: Vec3;
  /** In local X and Z. */
  openings: Extent[];
}

function isNear(a: number, b: number): boolean {
  return Math.abs(a - b) <= SHAPE_TOLERANCE;
}

/** Returns the bottom and top of each void on the vertical line at `x`. */
function listVoidSpans({ rings, size }: Prism, x: number): [number, number][] {
  const crossings = rings.flatMap((ring) =>
    ring
      .filter((point, index) => point[0] < x !== ring[(index + 1) % ring.length][0] < x)
      .map((point) => point[1]),
  );
  const levels = [0].concat(
    crossings.sort((a, b) => a - b),
    size[1],
  );
  return levels.flatMap((bottom, index) =>
    index % 2 === 0 && !isNear(bottom, levels[index + 1]) ? [[bottom, levels[index + 1]]] : [],
  );
}

/** Divides what a rectilinear `elevation` lacks of its bounding rectangle into rectangles. */
function listOpenings(elevation: Prism): Extent[] {
  const stops = elevation.rings
    .flatMap((ring) => ring.map(([x]) => x))
    .sort((a, b) => a - b)
    .filter((x, index, sorted) => index === 0 || !isNear(x, sorted[index - 1]));
  const openings: Extent[] = [];
  for (const [index, right] of stops.slice(1).entries()) {
    const left = stops[index];
    for (const [bottom, top] of listVoidSpans(elevation, (left + right) / 2)) {
      const adjacent = openings.find(
        ({ min, max }) => max[0] === left && isNear(min[1], bottom) && isNear(max[1], top),
      );
      if (adjacent) adjacent.max[0] = right;
      else openings.push({ min: [left, bottom], max: [right, top] });
    }
  }
  return openings;
}

export function recognizeWall(triangles: readonly MeshTriangle[]): StraightWall | null {
  const [x, y] = findDominantNormal(triangles, (normal) => 1 - Math.abs(normal[2]));
  const sweep = findSweep(triangles, normalizeVector([x, y, 0]));
  if (!sweep || sweep.rings.flat().length > LIMITS.maxProfilePoints || !isRectilinear(sweep.rings))
    return null;
  const elevation = convertToPrism(sweep);
  const [length, height, thickness] = elevation.size;
  const { right } = sweep.frame;
  return {
    transform: createFrame(
      transformPoint(elevation.transform, [0, 0, thickness]),
      right,
      crossVectors(UP, right),
      UP,
    ),
    size: [length, thickness, height],
    openings: listOpenings(elevation),
  };
}
