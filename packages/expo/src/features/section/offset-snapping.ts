import type { Units } from '@basswood/core/records';
import { roundToStep } from '@basswood/core/snapping';
import { METRES_PER_UNIT } from '@basswood/core/units';

/** In metres. */
export const OFFSET_STEPS: Record<Units, number> = { m: 0.05, ft: 2 * METRES_PER_UNIT.in };

export function roundOffset(offset: number, units: Units): number {
  return Number(roundToStep(offset, OFFSET_STEPS[units]).toFixed(6));
}

/** Returns the nearest of `targets` within `radius` of `offset`, or else `offset` rounded to a step. */
export function snapPlaneOffset(
  offset: number,
  targets: readonly number[],
  radius: number,
  units: Units,
): number {
  const [nearest] = targets
    .filter((target) => Math.abs(target - offset) <= radius)
    .sort((a, b) => Math.abs(a - offset) - Math.abs(b - offset));
  return nearest ?? roundOffset(offset, units);
}
