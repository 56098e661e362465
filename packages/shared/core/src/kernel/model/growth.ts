import { measureSignedArea } from '../../math';
import { getLineageId, hasOpening, type Volume } from '../../records';
import { MAX_GROWTH } from '../tolerances';

/**
 * Other volumes grow less than this: an opening cuts at the highest nesting that it crosses, so it cuts all.
 */
const MIN_OPENING_GROWTH = 0.98 * MAX_GROWTH;

/** Returns a value in [0, 1) that is the same on every device (FNV-1a with a final mix). */
function hashText(text: string): number {
  let hash = 0x811c9dc5 | 0;
  for (let index = 0; index < text.length; index++)
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  return (Math.imul(hash ^ (hash >>> 15), 0x2c1b3c6d) >>> 0) / 2 ** 32;
}

/**
 * Returns a value in [0, 1) that orders volumes of one nesting and operation. It decides whose color shows
 * where they are flush: walls and slabs, then typed masses, and the clearly smaller footprint within each
 * group.
 */
function computePrecedence(volume: Volume): number {
  const { kind, dims, profile } = volume;
  const massGroup = volume.programType ? 1 : 0;
  const group = kind === 'wall' || kind === 'slab' ? 2 : massGroup;
  const footprintArea = profile ? Math.abs(measureSignedArea(profile)) : dims.x * dims.y;
  const smallness = 10 / (10 + Math.sqrt(footprintArea));
  // The hash separates equal volumes. It uses the lineage, so a duplicated option looks the same.
  return (group + 0.97 * smallness + 0.03 * hashText(getLineageId(volume))) / 3;
}

/** At any point the highest rank decides between solid and void. It is even for an add volume and odd for a cut. */
export function getNestingRank({ nesting, csgOp }: Volume): number {
  return 2 * (nesting ?? 0) + (csgOp === 'subtract' ? 1 : 0);
}

/** Increases with `rank` but stays under the limit, with the widest steps between the low, common ranks. */
function toGrowth(rank: number): number {
  return (MIN_OPENING_GROWTH * (rank + 0.25)) / (rank + 1.25);
}

/**
 * Returns how far `volume` is imagined to extend beyond its faces, in metres. A volume that overrides another
 * grows more, so no two faces are ever coplanar, and growth also decides between solid and void. `baseGrowth`
 * is the part that all volumes of one nesting and operation share.
 */
export function computeGrowth(volume: Volume): { growth: number; baseGrowth: number } {
  const precedence = computePrecedence(volume);
  if (hasOpening(volume)) {
    const growth = MIN_OPENING_GROWTH + (MAX_GROWTH - MIN_OPENING_GROWTH) * precedence;
    return { growth, baseGrowth: MIN_OPENING_GROWTH };
  }
  const rank = getNestingRank(volume);
  return { growth: toGrowth(rank + 0.08 * precedence), baseGrowth: toGrowth(rank) };
}
