import { multiplyTransforms, type Transform } from '@basswood/core/math';
import { hasOpening, type Volume } from '@basswood/core/records';
import type { Operation, RecordRef } from '../protocol';
import { createOperation } from './changes';
import type { SceneState } from './scene-state';

/** Follows tombstones too, because the host has just been deleted. */
function getReleasedTransform(state: SceneState, volume: Volume): Transform {
  let { transform } = volume;
  const visitedIds = new Set<string>();
  for (let child = volume; child.glueFace && !visitedIds.has(child.id);) {
    visitedIds.add(child.id);
    const host = state.getRow({ entity: 'volume', entityId: child.gluedTo[0] })?.record as Volume | undefined;
    if (!host) break;
    transform = multiplyTransforms(host.transform, transform);
    child = host;
  }
  return transform;
}

/**
 * Returns an operation for each child that the author of a delete did not list. A host's doors, windows and
 * cuts go with it, and the rest is released where it stands. Base 0 makes each operation a conflict.
 */
export function listOrphanOperations(state: SceneState, deletedRef: RecordRef): Operation[] {
  return state.contents.listChildren(deletedRef).map((ref) => {
    const before = state.contents.getRecord(ref);
    const volume = before as Volume;
    const isReleased = deletedRef.entity === 'volume' && volume.csgOp === 'add' && !hasOpening(volume);
    const after = isReleased
      ? { ...volume, transform: getReleasedTransform(state, volume), gluedTo: [], glueFace: null }
      : null;
    return createOperation({ ...ref, before, after }, 0);
  });
}
