import { doBoxesShareSpace } from '../convex';
import {
  getConvexPieces,
  getNestingRank,
  type OptionSolid,
  type PlacedVolume,
  type PlaneList,
} from '../kernel';
import { toBox, type Box } from '../kernel/geometry/box';
import { hasOpening, type Volume } from '../records';
import type { VolumeChange } from './volume-changes';

/** Bits of `Operand.sides`. */
export const BEFORE = 1;
export const AFTER = 2;
export const BOTH_SIDES = BEFORE | AFTER;

/** The rank of a point that no volume contains. */
export const EMPTY_RANK = -1;
/** An opening cuts whatever it crosses. */
const OPENING_RANK = 1_000_001;

/** A convex piece of an add volume or a cut. */
export interface Operand {
  planes: PlaneList;
  box: Box;
  /** See `getNestingRank`. */
  rank: number;
  /** The options that have it. */
  sides: number;
}

export function isSolidRank(rank: number): boolean {
  return rank % 2 === 0;
}

function isOperand(volume: Volume): boolean {
  return volume.kind === 'component' ? hasOpening(volume) : volume.kind !== 'context';
}

function listVolumeOperands(placed: PlacedVolume, sides: number): Operand[] {
  const { volume } = placed;
  const rank = hasOpening(volume) ? OPENING_RANK : getNestingRank(volume);
  return getConvexPieces(placed).map(({ planes, bounds }) => ({ planes, box: toBox(bounds), rank, sides }));
}

function affectsSolid({ kind, aspects }: VolumeChange): boolean {
  return kind !== 'changed' || aspects.some((aspect) => aspect !== 'program' && aspect !== 'appearance');
}

function measureBoxVolume({ box }: Operand): number {
  return (box[3] - box[0]) * (box[4] - box[1]) * (box[5] - box[2]);
}

/** Adds before cuts, which matter only inside them, and large before small. This order makes the fewest cells. */
function sortOperands(operands: Operand[]): Operand[] {
  return operands.sort((a, b) => (a.rank % 2) - (b.rank % 2) || measureBoxVolume(b) - measureBoxVolume(a));
}

/** Returns the operands that only one option has, followed by the unchanged ones that share space with them. */
export function listOperands(changes: readonly VolumeChange[], afterSolid: OptionSolid): Operand[] {
  const sidesByVolume = new Map<PlacedVolume, number>();
  for (const { before, after } of changes.filter(affectsSolid)) {
    if (before && isOperand(before.volume)) sidesByVolume.set(before, BEFORE);
    if (after && isOperand(after.volume)) sidesByVolume.set(after, AFTER);
  }
  const sharedVolumes = new Set<PlacedVolume>();
  for (const { bounds } of sidesByVolume.keys()) {
    for (const other of afterSolid.findVolumesInBounds(bounds)) {
      if (sidesByVolume.has(other) || !isOperand(other.volume)) continue;
      if (doBoxesShareSpace(toBox(bounds), toBox(other.bounds))) sharedVolumes.add(other);
    }
  }
  const changedOperands = [...sidesByVolume].flatMap(([placed, sides]) => listVolumeOperands(placed, sides));
  const sharedOperands = [...sharedVolumes].flatMap((placed) => listVolumeOperands(placed, BOTH_SIDES));
  return sortOperands(changedOperands).concat(sortOperands(sharedOperands));
}
