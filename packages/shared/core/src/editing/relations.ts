import {
  collectIds,
  getHighestNesting,
  getNesting,
  gluePlacement,
  isCut,
  isMaterial,
  listContacts,
  listOverlapping,
  listRestingContacts,
  listWithDescendants,
  nestCut,
  setGroupNesting,
} from '../glue';
import type { OptionSolid, PlacedVolume } from '../kernel';
import type { Volume } from '../records';
import { updatePlacement, type Placement } from '../shapes';
import type { VolumeChanges } from './changes';

/** Returns `placement` glued to the face that it rests on, or else to a volume that it lies in, or null. */
export function glueToNeighbor(solid: OptionSolid, placement: Placement): Placement | null {
  const carriedIds = collectIds(listWithDescendants(solid, [placement.volume.id]));
  const contact =
    listRestingContacts(solid, placement, carriedIds)[0] ??
    listOverlapping(solid, placement, (other) => isMaterial(other) && !carriedIds.has(other.id))
      .flatMap(listContacts)
      .find(({ face }) => face.id === 'z-');
  return contact ? gluePlacement(placement, contact) : null;
}

/** Returns the cuts that meet an add volume, apart from those that it carries. */
function listSurroundingCuts(solid: OptionSolid, placement: Placement): PlacedVolume[] {
  const carriedIds = collectIds(listWithDescendants(solid, [placement.volume.id]));
  return listOverlapping(solid, placement, (other) => isCut(other) && !carriedIds.has(other.id));
}

/** Returns null when `placement` is not an add volume that meets a cut. */
export function isKeptInsideVoids(solid: OptionSolid, placement: Placement): boolean | null {
  const cuts = isMaterial(placement.volume) ? listSurroundingCuts(solid, placement) : [];
  return cuts.length > 0 ? getNesting(placement) > getHighestNesting(cuts) : null;
}

export function setKeptInsideVoids(solid: OptionSolid, placement: Placement, isKept: boolean): VolumeChanges {
  const cuts = listSurroundingCuts(solid, placement);
  const nesting = isKept
    ? getHighestNesting(cuts) + 1
    : cuts.reduce((lowest, cut) => Math.min(lowest, getNesting(cut)), getNesting(placement));
  return { update: setGroupNesting(listWithDescendants(solid, [placement.volume.id]), nesting) };
}

/** True when `placement` is a cut that leaves some of the add volumes that it meets standing. */
export function canCutMore(solid: OptionSolid, placement: Placement): boolean {
  return isCut(placement.volume) && getNesting(nestCut(solid, placement)) > getNesting(placement);
}

export function setOperation(
  solid: OptionSolid,
  placement: Placement,
  csgOp: Volume['csgOp'],
): VolumeChanges {
  const switched = updatePlacement(placement, { csgOp });
  return { update: [csgOp === 'subtract' ? nestCut(solid, switched) : switched] };
}
