import type { OptionSolid } from '../kernel';
import { normalizeVector, offsetPoint, subtractVectors, type Vec3 } from '../math';
import {
  CONTACT_TOLERANCE,
  getCenter,
  isPointInVolume,
  listCorners,
  PROBE_DISTANCE,
  updatePlacement,
  type Placement,
} from '../shapes';
import type { Contact } from './contact';
import { collectIds } from './hierarchy';
import { findVolumesNear, isCut, isMaterial, listOverlapping } from './neighbors';

export function getNesting({ volume }: Placement): number {
  return volume.nesting ?? 0;
}

/** Returns -1 when `placements` is empty. */
export function getHighestNesting(placements: readonly Placement[]): number {
  return placements.reduce((highest, placement) => Math.max(highest, getNesting(placement)), -1);
}

/** Gives a cut or an opening the highest nesting of the add volumes that it meets. */
export function nestCut(solid: OptionSolid, cut: Placement): Placement {
  const nesting = Math.max(0, getHighestNesting(listOverlapping(solid, cut, isMaterial)));
  return updatePlacement(cut, { nesting });
}

/** Lets an add volume that was started at `start`, inside a cut or on a face that a cut made, survive that cut. */
export function nestDrawnVolume(
  solid: OptionSolid,
  placement: Placement,
  start: Vec3,
  contact: Contact | null,
): Placement {
  const inward = normalizeVector(subtractVectors(getCenter(placement), start));
  const probe = offsetPoint(start, inward, PROBE_DISTANCE);
  const cuts = findVolumesNear(solid, probe).filter(
    (other) => isCut(other.volume) && isPointInVolume(other, probe),
  );
  if (contact && isCut(contact.host.volume)) cuts.push(contact.host);
  return updatePlacement(placement, { nesting: getHighestNesting(cuts) + 1 });
}

/** Sets the nesting of `group[0]`, and shifts what it carries equally, so that its own cuts still cut it. */
export function setGroupNesting(group: Placement[], nesting: number): Placement[] {
  const shift = nesting - getNesting(group[0]);
  return group.map((placement) =>
    updatePlacement(placement, { nesting: Math.max(0, getNesting(placement) + shift) }),
  );
}

/** Lets an add volume that was moved or pasted wholly inside a cut survive it. `group[0]` carries the rest. */
export function nestMovedGroup(
  solid: OptionSolid,
  group: Placement[],
  movingIds = collectIds(group),
): Placement[] {
  const [root] = group;
  if (!isMaterial(root.volume)) return group;
  const corners = listCorners(root);
  const enclosingCuts = findVolumesNear(solid, corners[0])
    .filter(({ volume }) => isCut(volume) && !movingIds.has(volume.id))
    .filter((cut) => corners.every((corner) => isPointInVolume(cut, corner, CONTACT_TOLERANCE)));
  const nesting = getHighestNesting(enclosingCuts) + 1;
  return nesting > getNesting(root) ? setGroupNesting(group, nesting) : group;
}
