import {
  collectIds,
  fitOpening,
  getNesting,
  isCut,
  listEditableVolumes,
  listRoots,
  listWithDescendants,
  nestCut,
  nestMovedGroup,
  updateGlue,
} from '../glue';
import type { OptionSolid } from '../kernel';
import type { Transform } from '../math';
import { hasOpening } from '../records';
import { transformPlacement, updatePlacement, type Placement } from '../shapes';
import { copyPlacements, type CopyTarget } from './copy-volumes';

/** A volume, followed by everything that it carries. */
export type VolumeGroup = Placement[];

export function listGroups(solid: OptionSolid, volumeIds: readonly string[]): VolumeGroup[] {
  const roots = listRoots(solid, listEditableVolumes(solid, volumeIds));
  return roots.map(({ volume }) => listWithDescendants(solid, [volume.id]));
}

/** Applies `motion` to each group, and then the glue, nesting and opening rules at its destination. */
export function moveGroups(
  solid: OptionSolid,
  groups: readonly VolumeGroup[],
  motion: Transform,
): VolumeGroup[] {
  const movingIds = collectIds(groups.flat());
  return groups.map((group) => {
    const [root, ...carried] = group.map((placement) => transformPlacement(placement, motion));
    const glued = updateGlue(solid, root, movingIds);
    const settled = hasOpening(root.volume) ? fitOpening(solid, glued) : glued;
    return nestMovedGroup(solid, [settled, ...carried], movingIds);
  });
}

/** Returns an unlocked copy of each group, moved by `motion`. */
export function copyGroups(
  solid: OptionSolid,
  groups: readonly VolumeGroup[],
  motion: Transform,
  target: CopyTarget,
): VolumeGroup[] {
  const copies = groups.map((group) =>
    copyPlacements(group, target).map((copy) => updatePlacement(copy, { locked: false })),
  );
  return moveGroups(solid, copies, motion).map(([root, ...carried]) => {
    // A cut that carries volumes keeps its nesting, or it would swallow them.
    const nested = isCut(root.volume) && carried.length === 0 ? nestCut(solid, root) : root;
    return [getNesting(nested) > getNesting(root) ? nested : root, ...carried];
  });
}
