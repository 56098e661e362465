import {
  isPointInRing,
  measureLength,
  measureSignedArea,
  normalizeVector,
  scaleVector,
  type Vec2,
  type Vec3,
} from '../math';
import { isClosedStroke, LIMITS, type Result, type SketchStroke, type SunArea } from '../records';
import { computeExtent } from '../section/plane-frame';
import { fromPlaneCoordinates, measureAlong, toPlaneCoordinates } from '../shapes';
import { readNumber } from '../units';
import { buildOccluders, type Occluders, type ShadingGeometry } from './occluders';
import { computeAreaVector, createSamplePlane } from './polygons';
import { FINE_STEP_MINUTES, listSunSteps, type SunDay } from './sun-day';
import { createLitCounter, isInsideSolid } from './sun-tracer';
import type { Task } from '../tasks';

/** From coarse to fine. */
export const AREA_SAMPLE_COUNTS = [144, 1597] as const;

const DEFAULT_THRESHOLD_HOURS = 2;
/** In metres from a loop's plane. */
const MAX_LOOP_DISTANCE = 0.5;
const SIDE_SAMPLE_COUNT = 21;
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;
/** Bounds the rejected samples of an outline that fills little of its bounding rectangle. */
const MAX_OVERSAMPLING = 20;

/** In m². */
export function measureOutlineArea(points: readonly Vec3[]): number {
  return measureLength(computeAreaVector(points)) / 2;
}

export function canBecomeSunArea(stroke: SketchStroke): boolean {
  return isClosedStroke(stroke) && measureOutlineArea(stroke.points) >= LIMITS.minDimension ** 2;
}

/** Returns the smallest of `loops` that encloses `point` on its own surface. */
export function findLoopAtPoint(loops: readonly SketchStroke[], point: Vec3): SketchStroke | undefined {
  return loops
    .filter(({ points }) => {
      const plane = createSamplePlane(points, normalizeVector(computeAreaVector(points)));
      const ring = points.map((corner) => toPlaneCoordinates(plane, corner));
      const distance = Math.abs(measureAlong(plane.origin, point, plane.normal));
      return distance < MAX_LOOP_DISTANCE && isPointInRing(toPlaneCoordinates(plane, point), ring);
    })
    .sort((a, b) => measureOutlineArea(a.points) - measureOutlineArea(b.points))[0];
}

/** Copies the points of a closed `stroke`, thinned evenly if there are more than an outline can have. */
export function createSunArea(id: string, name: string, stroke: SketchStroke): SunArea {
  const corners = stroke.points.slice(0, -1);
  const stride = Math.ceil(corners.length / LIMITS.maxProfilePoints);
  const points = corners.filter((_, index) => index % stride === 0);
  return { id, name, points, thresholdHours: DEFAULT_THRESHOLD_HOURS };
}

export function readThresholdHours(text: string): Result<number> {
  const hours = readNumber(text.replace(/h(ours?)?\s*$/i, ''));
  if (!hours.ok || (hours.value > 0 && hours.value <= 24)) return hours;
  return { ok: false, reason: 'Enter more than 0 and at most 24 hours.' };
}

/** A Fibonacci lattice has no two samples in a row or column, so it resolves a shadow's edge at any aspect ratio. */
function listSamplePoints(outline: readonly Vec3[], normal: Vec3, sampleCount: number): Vec3[] {
  const plane = createSamplePlane(outline, normal);
  const ring = outline.map((point) => toPlaneCoordinates(plane, point));
  const { min, max } = computeExtent(ring);
  const width = max[0] - min[0];
  const height = max[1] - min[1];
  const oversampling = Math.min(MAX_OVERSAMPLING, (width * height) / Math.abs(measureSignedArea(ring)));
  const count = Math.round(sampleCount * oversampling);
  return Array.from({ length: count }, (_, index): Vec2 => [
    min[0] + (width * (index + 0.5)) / count,
    min[1] + height * (((index + 0.5) * GOLDEN_RATIO) % 1),
  ])
    .filter((point) => isPointInRing(point, ring))
    .map((point) => fromPlaneCoordinates(plane, point));
}

/** An outline has two sides. The studied one is in the open air, or else faces up. */
function chooseNormal(outline: readonly Vec3[], occluders: Occluders): Vec3 {
  const normal = normalizeVector(computeAreaVector(outline));
  const upper = normal[2] >= 0 ? normal : scaleVector(normal, -1);
  if (upper[2] > 0.5) return upper;
  const lower = scaleVector(upper, -1);
  const countBuried = (side: Vec3): number =>
    listSamplePoints(outline, side, SIDE_SAMPLE_COUNT).filter((point) => isInsideSolid(occluders, point))
      .length;
  return countBuried(upper) <= countBuried(lower) ? upper : lower;
}

/** Returns the fraction of `area` that gets at least its threshold of sun. What is built over gets none. */
export function* computeSunAreaShare(
  geometry: ShadingGeometry,
  day: SunDay,
  area: SunArea,
  sampleCount: number = AREA_SAMPLE_COUNTS[1],
): Task<number> {
  const occluders = yield* buildOccluders(geometry);
  const countLitSteps = createLitCounter(listSunSteps(day, FINE_STEP_MINUTES).map((step) => step.direction));
  const normal = chooseNormal(area.points, occluders);
  const points = listSamplePoints(area.points, normal, sampleCount);
  const thresholdMinutes = Math.max(1, Math.round(area.thresholdHours * 60));
  let sunnyCount = 0;
  for (const [index, point] of points.entries()) {
    if (countLitSteps(occluders, point, normal) * FINE_STEP_MINUTES >= thresholdMinutes) sunnyCount++;
    yield index / points.length;
  }
  return sunnyCount / Math.max(1, points.length);
}
