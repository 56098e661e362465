import { differenceD, FillRule, intersectD, ramerDouglasPeuckerD, unionD, type PathD } from 'clipper2-ts';
import type { Ring } from '../math';

// Operands are filled by the non-zero rule. In a result, outer rings are counter-clockwise and holes clockwise.

/** Clipper rounds coordinates to this many decimals of a metre. */
const DECIMAL_PLACES = 6;

function toPath(ring: Ring): PathD {
  return ring.map(([x, y]) => ({ x, y }));
}

function toRing(path: PathD): Ring {
  return path.map(({ x, y }) => [x, y]);
}

/** Also splits a ring that crosses itself into simple ones. */
export function uniteRings(rings: readonly Ring[]): Ring[] {
  return unionD(rings.map(toPath), FillRule.NonZero, DECIMAL_PLACES).map(toRing);
}

export function subtractRings(subject: readonly Ring[], clip: readonly Ring[]): Ring[] {
  return differenceD(subject.map(toPath), clip.map(toPath), FillRule.NonZero, DECIMAL_PLACES).map(toRing);
}

export function intersectRings(subject: readonly Ring[], clip: readonly Ring[]): Ring[] {
  return intersectD(subject.map(toPath), clip.map(toPath), FillRule.NonZero, DECIMAL_PLACES).map(toRing);
}

/** Removes points without moving the boundary by more than `tolerance` metres. */
export function simplifyRing(ring: Ring, tolerance: number): Ring {
  return toRing(ramerDouglasPeuckerD(toPath(ring), tolerance));
}
