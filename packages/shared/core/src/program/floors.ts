import type { PlacedVolume } from '../kernel';
import { DEFAULT_FLOOR_HEIGHT, type Volume } from '../records';

/** A height within 1 mm of a whole number of floors has that number. */
const FLOOR_TOLERANCE = 0.001;

/** World heights of one floor. Its plate is the section at `middle`. */
export interface FloorLevels {
  bottom: number;
  middle: number;
}

export function canTakeProgram({ kind, csgOp }: Pick<Volume, 'kind' | 'csgOp'>): boolean {
  return csgOp === 'add' && (kind === 'box' || kind === 'extrusion' || kind === 'slab');
}

/** A box or extrusion without a type is counted as "Unassigned"; a slab without one is only structure. */
export function isCountedVolume(volume: Volume): boolean {
  return canTakeProgram(volume) && (volume.programType !== null || volume.kind !== 'slab');
}

export function getFloorHeight(volume: Pick<Volume, 'floorHeight'>): number {
  return volume.floorHeight ?? DEFAULT_FLOOR_HEIGHT;
}

function countFloors(height: number, floorHeight: number): number {
  return Math.max(1, Math.floor((height + FLOOR_TOLERANCE) / floorHeight + 1e-9));
}

export function listFloorLevels({ volume, bounds }: PlacedVolume): FloorLevels[] {
  const height = bounds.max[2] - bounds.min[2];
  const floorHeight = getFloorHeight(volume);
  return Array.from({ length: countFloors(height, floorHeight) }, (_, floorIndex) => {
    const bottom = bounds.min[2] + floorIndex * floorHeight;
    return { bottom, middle: bottom + Math.min(height, floorHeight) / 2 };
  });
}

/** Returns the size of the tallest stack among `floors`, so that floors side by side count once. */
export function countStoreys(floors: readonly FloorLevels[]): number {
  let storeyCount = 0;
  let lastMiddle = -Infinity;
  for (const { bottom, middle } of [...floors].sort((a, b) => a.middle - b.middle)) {
    if (bottom <= lastMiddle) continue;
    storeyCount++;
    lastMiddle = middle;
  }
  return storeyCount;
}
