import type { PlaneList } from '../kernel';
import type { Box } from '../kernel/geometry/box';

/** The number of boxes whose lower faces are tried as planes. */
const SAMPLE_COUNT = 5;
/** A box that the plane crosses is processed on both sides, and in more cells. */
const CROSSING_PENALTY = 2;

/** Positive when the plane at `offset` along `axis` separates more boxes than it crosses. */
function scorePlane(boxes: readonly Box[], axis: number, offset: number): number {
  let lowerCount = 0;
  let upperCount = 0;
  for (const box of boxes) {
    if (box[axis + 3] <= offset) lowerCount++;
    else if (box[axis] >= offset) upperCount++;
  }
  return Math.min(lowerCount, upperCount) - CROSSING_PENALTY * (boxes.length - lowerCount - upperCount);
}

/** Returns an axis-aligned plane that runs between `boxes` and divides them evenly, or null when it finds none. */
export function findDividingPlane(boxes: readonly Box[]): PlaneList | null {
  let bestPlane: PlaneList | null = null;
  let bestScore = 0;
  for (let sample = 1; sample <= SAMPLE_COUNT; sample++) {
    const box = boxes[Math.floor((sample * boxes.length) / (SAMPLE_COUNT + 1))];
    for (let axis = 0; axis < 3; axis++) {
      const score = scorePlane(boxes, axis, box[axis]);
      if (score <= bestScore) continue;
      bestScore = score;
      bestPlane = [0, 0, 0, box[axis]];
      bestPlane[axis] = 1;
    }
  }
  return bestPlane;
}
