import { dotVectors, offsetPoint, type Vec3 } from '../math';
import type { ShadeSource } from './occluder-tree';
import { buildOccluders, type ShadingGeometry } from './occluders';
import { SURFACE_OFFSET } from './polygons';
import { FINE_STEP_MINUTES, listSunSteps, type SunDay, type TimeInterval } from './sun-day';
import { findShadeSource } from './sun-tracer';
import type { Task } from '../tasks';

const STEP_HOURS = FINE_STEP_MINUTES / 60;

export interface SurfacePoint {
  point: Vec3;
  normal: Vec3;
}

export interface SunProbeResult {
  hours: number;
  litIntervals: TimeInterval[];
  /** The time for which the sun is up but behind the surface. */
  facingAwayHours: number;
  /** The nearest obstacle of each shaded step, longest first. */
  shadeSources: (ShadeSource & { hours: number })[];
}

export function* computeSunProbe(
  geometry: ShadingGeometry,
  day: SunDay,
  { point, normal }: SurfacePoint,
): Task<SunProbeResult> {
  const occluders = yield* buildOccluders(geometry);
  const origin = offsetPoint(point, normal, SURFACE_OFFSET);
  const steps = listSunSteps(day, FINE_STEP_MINUTES);
  const facingSteps = steps.filter(({ direction }) => dotVectors(direction, normal) > 0);
  const litIntervals: TimeInterval[] = [];
  const sourcesById = new Map<string, ShadeSource & { hours: number }>();
  let litCount = 0;

  for (const [index, { startMs, endMs, direction }] of facingSteps.entries()) {
    const source = findShadeSource(occluders, origin, direction);
    const lastInterval = litIntervals.at(-1);
    if (source) {
      sourcesById.set(source.id, { ...source, hours: (sourcesById.get(source.id)?.hours ?? 0) + STEP_HOURS });
    } else {
      litCount++;
      if (lastInterval?.endMs === startMs) lastInterval.endMs = endMs;
      else litIntervals.push({ startMs, endMs });
    }
    yield index / facingSteps.length;
  }
  return {
    hours: litCount * STEP_HOURS,
    litIntervals,
    facingAwayHours: (steps.length - facingSteps.length) * STEP_HOURS,
    shadeSources: [...sourcesById.values()].sort((a, b) => b.hours - a.hours),
  };
}
