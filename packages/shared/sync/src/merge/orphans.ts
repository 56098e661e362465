import { hasOpening, type Volume } from '@basswood/core/records';
import type { Operation, RecordRef } from '../protocol';
import { createOperation } from './changes';
import type { SceneState } from './scene-state';
import { createWorldResolver } from './world-transforms';

/**
 * Returns an operation for each child that the author of a delete did not list. A host's doors, windows and
 * cuts go with it, and the rest is released where it stands. Base 0 makes each operation a conflict.
 */
export function listOrphanOperations(state: SceneState, deletedRef: RecordRef): Operation[] {
  // Rows include tombstones, which is needed because the host has just been deleted.
  const resolveWorld = createWorldResolver(
    (entityId) => state.getRow({ entity: 'volume', entityId })?.record as Volume | undefined,
  );
  return state.contents.listChildren(deletedRef).map((ref) => {
    const before = state.contents.getRecord(ref);
    const volume = before as Volume;
    const isReleased = deletedRef.entity === 'volume' && volume.csgOp === 'add' && !hasOpening(volume);
    const after = isReleased
      ? { ...volume, transform: resolveWorld(volume), gluedTo: [], glueFace: null }
      : null;
    return createOperation({ ...ref, before, after }, 0);
  });
}
