import type { OptionSolid } from '../kernel';
import { getAxis, transformPoint } from '../math';
import { LIMIT_TOLERANCE, LIMITS } from '../records';
import { updatePlacement, type Placement } from '../shapes';
import { nestCut } from './nesting';
import { measureSolidDepth } from './solid-depth';

const MAX_OPENING_DEPTH = 1;
const RECESS_DEPTH = 0.2;
/** Several samples across the width, so that a partition behind one of them does not make the opening blind. */
const SAMPLE_FRACTIONS = [0.1, 0.5, 0.9];

/** Sets the depth of a door or window to the distance through the solid, and its nesting to what it crosses. */
export function fitOpening(
  solid: OptionSolid,
  opening: Placement,
  pending: readonly Placement[] = [],
): Placement {
  const { dims } = opening.volume;
  const direction = getAxis(opening.world, 1);
  const depths = SAMPLE_FRACTIONS.map((fraction) => {
    const origin = transformPoint(opening.world, [dims.x * fraction, 0, dims.z / 2]);
    return measureSolidDepth(solid, { origin, direction }, 2 * MAX_OPENING_DEPTH, pending);
  }).filter((depth) => depth > 0);
  if (depths.length === 0) return opening;

  const throughDepths = depths.filter((depth) => depth <= MAX_OPENING_DEPTH + LIMIT_TOLERANCE);
  const depth = throughDepths.length > 0 ? Math.max(LIMITS.minDimension, ...throughDepths) : RECESS_DEPTH;
  return nestCut(solid, updatePlacement(opening, { dims: { ...dims, y: depth } }));
}
