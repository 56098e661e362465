import type { ComponentPart } from '../kernel/types';
import { createFrame, type Ring } from '../math';
import { LIMIT_TOLERANCE, type Dimensions } from '../records';

const MAX_RISER_HEIGHT = 0.19;

export function countStairSteps(rise: number): number {
  return Math.ceil(rise / MAX_RISER_HEIGHT - LIMIT_TOLERANCE);
}

/** A straight flight that rises along +Y: its stepped side outline, swept across its width. */
export function buildStairParts({ x: width, y: run, z: rise }: Dimensions): ComponentPart[] {
  const stepCount = countStairSteps(rise);
  const treadDepth = run / stepCount;
  const riserHeight = rise / stepCount;
  const profile: Ring = [
    [0, 0],
    [treadDepth, 0],
    [run, rise - riserHeight],
  ];
  for (let step = stepCount; step >= 1; step--) {
    profile.push([step * treadDepth, step * riserHeight], [(step - 1) * treadDepth, step * riserHeight]);
  }
  const transform = createFrame([0, 0, 0], [0, 1, 0], [0, 0, 1], [1, 0, 0]);
  return [{ transform, profile, height: width, finish: 'body' }];
}
