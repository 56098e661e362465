import { listSolidSpans } from '../../glue';
import type { OptionSolid } from '../../kernel';
import type { Vec3 } from '../../math';
import { LIMITS } from '../../records';

/** Returns the distances along `direction` at which a cut comes out of the solid, seen from its deepest sample point. */
export function listThroughDistances(
  solid: OptionSolid,
  samplePoints: readonly Vec3[],
  direction: Vec3,
): number[] {
  return samplePoints
    .map((origin) => listSolidSpans(solid, { origin, direction }, LIMITS.maxDimension).map(({ max }) => max))
    .reduce((deepest, exits) => ((exits[0] ?? 0) > (deepest[0] ?? 0) ? exits : deepest), []);
}
