import { getHitContact, type Contact } from '../../glue';
import { measureDistance, type Ray, type Vec3 } from '../../math';
import type { Volume } from '../../records';
import { CONTACT_TOLERANCE, intersectWorkPlane, isPointOnFace, isSameDirection, UP } from '../../shapes';
import { createGridPlane, type SnapScene } from '../../snapping';

/** Where the foot of a dragged volume stands: on a face, or with a null `contact` on the ground or in the air. */
export interface Landing {
  point: Vec3;
  contact: Contact | null;
}

/** A sofa must not hop onto each wall that it passes, nor a chair onto its table. */
export function canStandOn(volume: Volume, { host, plane }: Contact): boolean {
  if (!isSameDirection(plane.normal, UP) || host.volume.kind === 'wall') return false;
  return (
    host.volume.kind !== 'component' ||
    [volume, host.volume].some(({ componentType }) => componentType === 'furniture')
  );
}

/** Follows `footRay` onto the nearest surface that `volume` can stand on, or else keeps the last level. */
export function findLanding(
  scene: SnapScene,
  footRay: Ray,
  volume: Volume,
  last: Landing,
  excludeIds: ReadonlySet<string>,
): Landing {
  const hit = scene.solid.castRay(footRay, { clip: scene.clip, excludeIds });
  const contact = hit && getHitContact(scene.solid, hit);
  const levelPoint = intersectWorkPlane(footRay, createGridPlane(scene.grid, last.point, UP));
  const isStillSupported =
    levelPoint && last.contact && isPointOnFace(last.contact.host, last.contact.face, levelPoint);
  const maxDistance = isStillSupported
    ? measureDistance(footRay.origin, levelPoint) - CONTACT_TOLERANCE
    : Infinity;
  if (contact && hit.distance < maxDistance && canStandOn(volume, contact))
    return { point: hit.point, contact };
  const groundPoint =
    hit || isStillSupported ? null : intersectWorkPlane(footRay, createGridPlane(scene.grid, [0, 0, 0], UP));
  return groundPoint ? { point: groundPoint, contact: null } : { ...last, point: levelPoint ?? last.point };
}
