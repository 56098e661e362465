import { offsetPoint, type Vec3 } from '../math';
import type { Task } from '../tasks';
import { buildOccluders, type Occluders, type ShadingGeometry } from './occluders';
import { SURFACE_OFFSET } from './polygons';
import { listSunSteps, type SunDay } from './sun-day';
import { createLitCounter, isInsideSolid } from './sun-tracer';

export interface PointSampler {
  /** Every value is a multiple of this. */
  stepHours: number;
  /** In hours. Zero at a buried point. */
  sampleValue(point: Vec3, normal: Vec3): number;
  isBuried(point: Vec3): boolean;
}

/** `isComparable` says whether the surface at a point exists in both options. */
function createChangeSampler(
  before: PointSampler,
  after: PointSampler,
  isComparable: (point: Vec3, normal: Vec3) => boolean,
): PointSampler {
  const isBuried = (point: Vec3): boolean => before.isBuried(point) || after.isBuried(point);
  return {
    stepHours: after.stepHours,
    isBuried,
    sampleValue(point, normal) {
      const change = after.sampleValue(point, normal) - before.sampleValue(point, normal);
      return change !== 0 && isComparable(point, normal) && !isBuried(point) ? change : 0;
    },
  };
}

/** Samples the hours of sun in `geometry` or, given a `baseline`, the hours gained since it. */
export function* createPointSamplers(
  geometry: ShadingGeometry,
  baseline: ShadingGeometry | undefined,
  day: SunDay,
  stepMinutes: number,
): Task<{ ground: PointSampler; face: PointSampler }> {
  const countLitSteps = createLitCounter(listSunSteps(day, stepMinutes).map((step) => step.direction));
  const createHoursSampler = (occluders: Occluders): PointSampler => ({
    stepHours: stepMinutes / 60,
    sampleValue: (point, normal) => (countLitSteps(occluders, point, normal) * stepMinutes) / 60,
    isBuried: (point) => isInsideSolid(occluders, point),
  });

  const after = createHoursSampler(yield* buildOccluders(geometry));
  if (!baseline) return { ground: after, face: after };

  const before = createHoursSampler(yield* buildOccluders(baseline));
  const isFaceInBaseline = (point: Vec3, normal: Vec3): boolean =>
    before.isBuried(offsetPoint(point, normal, -2 * SURFACE_OFFSET));
  return {
    ground: createChangeSampler(before, after, () => true),
    face: createChangeSampler(before, after, isFaceInBaseline),
  };
}
