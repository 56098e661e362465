import { COMPONENT_LIMITS, getComponentFamily } from './component-types';
import { LIMIT_TOLERANCE, LIMITS, type Range } from './limits';
import type { Dimensions, Volume } from './volume';

const GENERAL_RANGE: Range = { min: LIMITS.minDimension, max: LIMITS.maxDimension };
const DIMENSION_LABELS = { x: 'Width', y: 'Depth', z: 'Height' } as const;

export function getDimensionRange(
  { componentType }: Pick<Volume, 'componentType'>,
  axis: keyof Dimensions,
): Range {
  return (componentType && COMPONENT_LIMITS[getComponentFamily(componentType)][axis]) ?? GENERAL_RANGE;
}

/** Returns the reason why `volume` is invalid, in the user's words, or null when it is valid. */
export function findVolumeError(volume: Volume): string | null {
  for (const axis of ['x', 'y', 'z'] as const) {
    const { min, max } = getDimensionRange(volume, axis);
    const isInRange =
      volume.dims[axis] >= min - LIMIT_TOLERANCE && volume.dims[axis] <= max + LIMIT_TOLERANCE;
    if (!isInRange) return `${DIMENSION_LABELS[axis]} must be between ${min} m and ${max} m.`;
  }
  return null;
}
