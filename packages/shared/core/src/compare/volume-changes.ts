import type { OptionSolid, PlacedVolume } from '../kernel';
import { mergeBounds, type Bounds } from '../math';
import { getFloorHeight } from '../program';
import { getLineageId, type Volume } from '../records';

/** In metres. It absorbs the rounding of a move and its reverse, or of gluing in place. */
const COORDINATE_TOLERANCE = 1e-9;

export type ChangeAspect = 'position' | 'rotation' | 'shape' | 'operation' | 'program' | 'appearance';

export interface VolumeChange {
  kind: 'added' | 'removed' | 'changed';
  lineageId: string;
  before: PlacedVolume | null;
  after: PlacedVolume | null;
  /** `after`, or `before` for a removed volume. */
  placed: PlacedVolume;
  /** Empty unless `kind` is `changed`. */
  aspects: ChangeAspect[];
  /** Encloses `before` and `after`. */
  bounds: Bounds;
}

function areClose(a: readonly number[], b: readonly number[], startIndex = 0, endIndex = a.length): boolean {
  for (let index = startIndex; index < endIndex; index++) {
    if (Math.abs(a[index] - b[index]) > COORDINATE_TOLERANCE) return false;
  }
  return a.length === b.length;
}

function listProfileCoordinates({ profile, holes }: Volume): number[] {
  return profile ? [profile, ...(holes ?? [])].flat(2) : [];
}

function haveSameShape(a: Volume, b: Volume): boolean {
  return (
    a.componentType === b.componentType &&
    areClose([a.dims.x, a.dims.y, a.dims.z], [b.dims.x, b.dims.y, b.dims.z]) &&
    ((a.profile === b.profile && a.holes === b.holes) ||
      areClose(listProfileCoordinates(a), listProfileCoordinates(b)))
  );
}

function listChangedAspects(before: PlacedVolume, after: PlacedVolume): ChangeAspect[] {
  const { volume: a } = before;
  const { volume: b } = after;
  const aspects: ChangeAspect[] = [];
  if (!areClose(before.world, after.world, 12, 15)) aspects.push('position');
  if (!areClose(before.world, after.world, 0, 12)) aspects.push('rotation');
  if (!haveSameShape(a, b)) aspects.push('shape');
  if (a.csgOp !== b.csgOp || (a.nesting ?? 0) !== (b.nesting ?? 0)) aspects.push('operation');
  if (a.programType !== b.programType || getFloorHeight(a) !== getFloorHeight(b)) aspects.push('program');
  if ((a.name ?? null) !== (b.name ?? null) || (a.color ?? null) !== (b.color ?? null))
    aspects.push('appearance');
  return aspects;
}

function createUnmatchedChange(kind: 'added' | 'removed', placed: PlacedVolume): VolumeChange {
  const [before, after] = kind === 'added' ? [null, placed] : [placed, null];
  return {
    kind,
    lineageId: getLineageId(placed.volume),
    before,
    after,
    placed,
    aspects: [],
    bounds: placed.bounds,
  };
}

/** Matches volumes by lineage, and returns the added ones, then the removed, then the changed. */
export function listVolumeChanges(beforeSolid: OptionSolid, afterSolid: OptionSolid): VolumeChange[] {
  const added: VolumeChange[] = [];
  const removed: VolumeChange[] = [];
  const changed: VolumeChange[] = [];
  const unmatched = new Map<string, PlacedVolume>();
  for (const before of beforeSolid.listPlacedVolumes()) {
    const lineageId = getLineageId(before.volume);
    // Two people can copy one volume into an option at the same time, which repeats its lineage.
    if (unmatched.has(lineageId)) removed.push(createUnmatchedChange('removed', before));
    else unmatched.set(lineageId, before);
  }
  for (const after of afterSolid.listPlacedVolumes()) {
    const lineageId = getLineageId(after.volume);
    const before = unmatched.get(lineageId);
    if (!before) {
      added.push(createUnmatchedChange('added', after));
      continue;
    }
    unmatched.delete(lineageId);
    const aspects = listChangedAspects(before, after);
    if (aspects.length === 0) continue;
    const bounds = mergeBounds([before.bounds, after.bounds]) as Bounds;
    changed.push({ kind: 'changed', lineageId, before, after, placed: after, aspects, bounds });
  }
  for (const before of unmatched.values()) removed.push(createUnmatchedChange('removed', before));
  return added.concat(removed, changed);
}
