import {
  getNesting,
  isCut,
  isMaterial,
  listOverlapping,
  listWithDescendants,
  releasePlacement,
} from '../glue';
import type { OptionSolid } from '../kernel';
import { hasOpening } from '../records';
import type { Placement } from '../shapes';
import type { VolumeChanges } from './changes';

/** Deletes the volumes with their doors, their windows and the cuts that cut nothing else, and releases the rest. */
export function deleteVolumes(solid: OptionSolid, volumeIds: readonly string[]): VolumeChanges {
  const removedIds = new Set(volumeIds);
  const remove = volumeIds.filter((id) => !solid.getPlacedVolume(id));
  const update: Placement[] = [];

  function isUnusedCut(placement: Placement): boolean {
    if (!isCut(placement.volume)) return false;
    const remaining = listOverlapping(
      solid,
      placement,
      (other) => isMaterial(other) && !removedIds.has(other.id),
    );
    return remaining.every((other) => getNesting(other) > getNesting(placement));
  }

  for (const placement of listWithDescendants(solid, volumeIds)) {
    const { volume } = placement;
    const losesHost = removedIds.has(volume.gluedTo[0]);
    if (removedIds.has(volume.id) || (losesHost && (hasOpening(volume) || isUnusedCut(placement)))) {
      removedIds.add(volume.id);
      remove.push(volume.id);
    } else if (losesHost) {
      update.push(releasePlacement(placement));
    }
  }
  return { update, remove: remove.reverse() };
}
