import type { OptionSolid } from '../kernel';
import { invertTransform, multiplyTransforms, type Ring } from '../math';
import { findVolumeError, type Edit, type Volume } from '../records';
import type { Placement } from '../shapes';

/** Changes to the volumes of one option, in world space. An update changes only shape, placement and glue. */
export interface VolumeChanges {
  /** Each host comes before what it carries. */
  create?: readonly Placement[];
  update?: readonly Placement[];
  remove?: readonly string[];
}

export interface VolumePatch {
  put: Volume[];
  remove: readonly string[];
}

type ShapeFields = Required<
  Pick<Volume, 'transform' | 'dims' | 'profile' | 'holes' | 'nesting' | 'gluedTo' | 'glueFace'>
>;

/** Rounds a value such as 2.9999999999999996 or -0, and leaves the cosine of a real angle exact. */
export function removeRoundingError(value: number): number {
  const rounded = Math.round(value * 1e6) / 1e6;
  return Math.abs(rounded - value) < 1e-11 ? rounded + 0 : value;
}

function cleanRing(ring: Ring): Ring {
  return ring.map(([x, y]) => [removeRoundingError(x), removeRoundingError(y)]);
}

function getShapeFields(volume: Volume): ShapeFields {
  const { x, y, z } = volume.dims;
  return {
    transform: volume.transform.map(removeRoundingError),
    dims: { x: removeRoundingError(x), y: removeRoundingError(y), z: removeRoundingError(z) },
    profile: volume.profile && cleanRing(volume.profile),
    holes: volume.holes?.map(cleanRing) ?? null,
    nesting: volume.nesting ?? 0,
    gluedTo: volume.gluedTo,
    glueFace: volume.glueFace ?? null,
  };
}

function areNumbersClose(a: readonly number[], b: readonly number[]): boolean {
  return a.length === b.length && a.every((value, index) => Math.abs(value - b[index]) < 1e-9);
}

function listSizeNumbers({ dims, profile, holes }: Volume): number[] {
  return profile ? [dims.z].concat(profile.flat(), holes?.flat(2) ?? []) : [dims.x, dims.y, dims.z];
}

export function haveSameShape(a: Volume, b: Volume): boolean {
  return (
    a.csgOp === b.csgOp &&
    a.gluedTo[0] === b.gluedTo[0] &&
    (a.glueFace ?? null) === (b.glueFace ?? null) &&
    (a.nesting ?? 0) === (b.nesting ?? 0) &&
    areNumbersClose(a.transform, b.transform) &&
    areNumbersClose(listSizeNumbers(a), listSizeNumbers(b))
  );
}

/** Converts `changes` to stored records. An update is dropped when it changes nothing or its volume is gone. */
export function createPatch(
  solid: OptionSolid,
  { create = [], update = [], remove = [] }: VolumeChanges,
): VolumePatch {
  const liveUpdates = update.filter(({ volume }) => solid.getPlacedVolume(volume.id));
  const changedWorlds = new Map([...create, ...liveUpdates].map(({ volume, world }) => [volume.id, world]));

  const put = [...create, ...liveUpdates].flatMap(({ volume, world }) => {
    const [hostId] = volume.gluedTo;
    const hostWorld = hostId && (changedWorlds.get(hostId) ?? solid.getPlacedVolume(hostId)?.world);
    const transform =
      hostWorld && volume.glueFace ? multiplyTransforms(invertTransform(hostWorld), world) : world;
    const glue = hostWorld ? {} : { gluedTo: [], glueFace: null };
    const current = solid.getPlacedVolume(volume.id)?.volume;
    const changed = { ...volume, ...glue, transform };
    if (current && haveSameShape(current, changed)) return [];
    return [{ ...(current ?? volume), csgOp: volume.csgOp, ...getShapeFields(changed) }];
  });
  return { put, remove: remove.filter((id) => solid.getPlacedVolume(id) || solid.failures.has(id)) };
}

export function createEdits(solid: OptionSolid, { put, remove }: VolumePatch): Edit[] {
  const writes = put.map((record): Edit => {
    const current = solid.getPlacedVolume(record.id)?.volume;
    if (!current) return { op: 'create', entity: 'volume', record };
    const fields = {
      ...getShapeFields(record),
      ...(current.csgOp !== record.csgOp && { csgOp: record.csgOp }),
    };
    return { op: 'update', entity: 'volume', id: record.id, fields };
  });
  return writes.concat(remove.map((id): Edit => ({ op: 'delete', entity: 'volume', id })));
}

/** Returns the reason why a record of `patch` is invalid, or null. */
export function findPatchError({ put }: VolumePatch): string | null {
  return put.reduce<string | null>((error, record) => error ?? findVolumeError(record), null);
}
