import { clampValue, getBoundsCenter, type Bounds, type Vec3 } from '../math';

const EMPTY_REGION_RADIUS = 40;
const MIN_MARGIN = 3;

/** The vertical cylinder in which sun hours are mapped. The sun's path is drawn on its circle. */
export interface StudyRegion {
  centerX: number;
  centerY: number;
  radius: number;
}

/**
 * Returns a region round `designBounds` with room for its shade and for `extraPoints`. `scale` widens it. It is rounded, so that
 * most edits leave it unchanged.
 */
export function getStudyRegion(
  designBounds: Bounds | null,
  extraPoints: readonly Vec3[],
  scale = 1,
): StudyRegion {
  const [x, y] = designBounds ? getBoundsCenter(designBounds) : [0, 0];
  let radius = EMPTY_REGION_RADIUS;
  if (designBounds) {
    const planRadius = Math.hypot(designBounds.max[0] - x, designBounds.max[1] - y);
    radius = planRadius + Math.max(MIN_MARGIN, 0.3 * planRadius, 0.9 * designBounds.max[2]);
  }
  for (const point of extraPoints)
    radius = Math.max(radius, Math.hypot(point[0] - x, point[1] - y) + MIN_MARGIN);

  radius *= scale;
  const step = 2 ** Math.floor(Math.log2(radius / 16));
  const roundToStep = (value: number): number => Math.round(value / step) * step;
  return { centerX: roundToStep(x), centerY: roundToStep(y), radius: roundToStep(radius + step) };
}

/** Returns the horizontal distance by which `point` lies outside `region`, which is negative inside it. */
export function measureDistanceOutside({ centerX, centerY, radius }: StudyRegion, point: Vec3): number {
  return Math.sqrt((point[0] - centerX) ** 2 + (point[1] - centerY) ** 2) - radius;
}

export function intersectsRegion(region: StudyRegion, { min, max }: Bounds): boolean {
  const nearest: Vec3 = [
    clampValue(region.centerX, min[0], max[0]),
    clampValue(region.centerY, min[1], max[1]),
    0,
  ];
  return measureDistanceOutside(region, nearest) <= 0;
}
