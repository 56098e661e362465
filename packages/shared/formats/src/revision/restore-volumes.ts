import { copyPlacements, type CopyTarget } from '@basswood/core/editing';
import { isCut, listOverlapping } from '@basswood/core/glue';
import type { OptionSolid } from '@basswood/core/kernel';
import type { Vec3 } from '@basswood/core/math';
import { hasOpening, isSolidVolume, type Volume } from '@basswood/core/records';
import { translatePlacement, updatePlacement, type Placement } from '@basswood/core/shapes';
import type { Task } from '@basswood/core/tasks';
import type { PushedObject } from './push-schema';
import { findTranslation } from './shapes/translation';
import { SHAPE_TOLERANCE } from './shapes/triangles';

/** The evaluated revisions that pushed objects were pulled from, by number. */
export type SourceSolids = ReadonlyMap<number, OptionSolid>;

/** Objects of one revision that kept their shape, and that all moved by `offset`, which is usually zero. */
interface UnchangedGroup {
  source: OptionSolid;
  offset: Vec3;
  objects: PushedObject[];
}

export function isCutter(volume: Volume): boolean {
  return isCut(volume) || hasOpening(volume);
}

function findOffset(object: PushedObject, source: OptionSolid): Vec3 | null {
  if (source.getPlacedVolume(object.sourceId)?.volume.csgOp !== 'add') return null;
  const { positions, indices } = source.toVolumeMesh(object.sourceId);
  if (indices.length === 0) return null;
  return findTranslation({ vertices: Array.from(positions), triangles: Array.from(indices) }, object);
}

/** Returns the largest group first. */
export function* groupUnchangedObjects(
  objects: readonly PushedObject[],
  sources: SourceSolids,
): Task<UnchangedGroup[]> {
  const groups = new Map<string, UnchangedGroup>();
  for (const [index, object] of objects.entries()) {
    const source = sources.get(object.sourceRevision);
    const offset = source && findOffset(object, source);
    if (offset) {
      const key = [
        object.sourceRevision,
        ...offset.map((length) => Math.round(length / SHAPE_TOLERANCE)),
      ].join();
      if (!groups.has(key)) groups.set(key, { source, offset, objects: [] });
      groups.get(key)!.objects.push(object);
    }
    yield index / objects.length;
  }
  return [...groups.values()].sort((a, b) => b.objects.length - a.objects.length);
}

/** A door or window that was not pushed leaves its opening, as it did in the host. */
function convertToCut(cutter: Placement): Placement {
  if (isCut(cutter.volume)) return cutter;
  return updatePlacement(cutter, { kind: 'box', componentType: null, csgOp: 'subtract', name: null });
}

function movePlacement(placement: Placement, offset: Vec3): Placement {
  const moved = translatePlacement(placement, offset);
  return moved.volume.glueFace ? moved : updatePlacement(moved, { transform: moved.world });
}

/**
 * Copies the source volumes of `group`, with their cuts and glue. An object is left out if it would be cut by
 * `result`, or its cuts would cut `result`: neither happened in the host.
 */
export function* restoreGroup(
  { source, offset, objects }: UnchangedGroup,
  result: OptionSolid,
  target: CopyTarget,
): Task<{ volumes: Volume[]; objects: PushedObject[] }> {
  const overlapsResult = (placement: Placement, isIncluded: (volume: Volume) => boolean) =>
    listOverlapping(result, translatePlacement(placement, offset), isIncluded).length > 0;
  const placementsById = new Map<string, Placement>();
  const restoredObjects: PushedObject[] = [];

  for (const [index, object] of objects.entries()) {
    yield index / objects.length;
    const placement = source.getPlacedVolume(object.sourceId)!;
    if (isSolidVolume(placement.volume)) {
      const cutters = listOverlapping(source, placement, isCutter);
      if (
        overlapsResult(placement, isCutter) ||
        cutters.some((cutter) => overlapsResult(cutter, isSolidVolume))
      )
        continue;
      for (const cutter of cutters) {
        if (!placementsById.has(cutter.volume.id)) placementsById.set(cutter.volume.id, convertToCut(cutter));
      }
    }
    placementsById.set(object.sourceId, placement);
    restoredObjects.push(object);
  }

  const moved = [...placementsById.values()].map((placement) => movePlacement(placement, offset));
  return { volumes: copyPlacements(moved, target).map(({ volume }) => volume), objects: restoredObjects };
}
