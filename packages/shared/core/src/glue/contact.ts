import { doVolumesOverlap, type OptionSolid, type PlacedVolume, type SolidHit } from '../kernel';
import { dotVectors, getAxis, offsetPoint, scaleVector, type Vec3 } from '../math';
import { hasOpening } from '../records';
import {
  CONTACT_TOLERANCE,
  findFace,
  fromPlaneCoordinates,
  getFacePlane,
  getWorldBounds,
  isHorizontal,
  isPointOnFace,
  isSameDirection,
  listCorners,
  listFaces,
  measureExtent,
  PROBE_DISTANCE,
  updatePlacement,
  type Face,
  type Placement,
  type WorkPlane,
} from '../shapes';
import { collectIds, getHost, listAncestors } from './hierarchy';
import { findVolumesAround, findVolumesNear, isCut, isMaterial, listOverlapping } from './neighbors';

/** A face that something rests on. The normal of `plane` points into the air. */
export interface Contact {
  host: PlacedVolume;
  face: Face;
  plane: WorkPlane;
}

export function listContacts(host: PlacedVolume): Contact[] {
  return listFaces(host).map((face) => ({ host, face, plane: getFacePlane(host, face) }));
}

export function getGlueContact(solid: OptionSolid, placement: Placement): Contact | null {
  const host = getHost(solid, placement);
  const face = host && findFace(host, placement.volume.glueFace);
  return face ? { host, face, plane: getFacePlane(host, face) } : null;
}

/** For a component, returns the side of its bounding box that faces the same way as the part that was hit. */
export function getHitContact(solid: OptionSolid, hit: SolidHit): Contact | null {
  const host = solid.getPlacedVolume(hit.volumeId);
  if (!host || hit.face === null) return null;
  // The reveal round a door or window belongs to it, but is a face of its opening and not of a part.
  const isComponentPart = host.volume.kind === 'component' && hit.bodyId === hit.volumeId;
  const face = isComponentPart
    ? listFaces(host).find(({ normal }) => dotVectors(normal, hit.normal) > 0.7)
    : findFace(host, hit.face);
  return face ? { host, face, plane: getFacePlane(host, face) } : null;
}

/** A cut has a face only where it meets material. */
function hasSurfaceAt(solid: OptionSolid, { host, face }: Contact, point: Vec3): boolean {
  if (!isPointOnFace(host, face, point)) return false;
  return !isCut(host.volume) || solid.containsPoint(offsetPoint(point, face.normal, PROBE_DISTANCE));
}

/** Returns the faces that meet at `point`: one inside a face, two on an edge, three at a corner. */
export function listContactsAt(solid: OptionSolid, point: Vec3): Contact[] {
  return findVolumesNear(solid, point)
    .filter(({ volume }) => !hasOpening(volume))
    .flatMap(listContacts)
    .filter((contact) => hasSurfaceAt(solid, contact, point));
}

/** A cut or an opening lies behind the face that it is glued to; everything else lies in front. */
function isRestingOn(solid: OptionSolid, placement: Placement, contact: Contact): boolean {
  const { plane, face } = contact;
  const facesOutward = isSameDirection(scaleVector(getAxis(placement.world, 1), -1), plane.normal);
  if (hasOpening(placement.volume) && !facesOutward) return false;
  const corners = listCorners(placement);
  const depth = measureExtent(corners, plane.normal);
  const isVoid = isCut(placement.volume) || hasOpening(placement.volume);
  const touchingSide = isVoid ? depth.max : depth.min;
  if (Math.abs(touchingSide - dotVectors(plane.origin, plane.normal)) > CONTACT_TOLERANCE) return false;

  const [xSamples, ySamples] = [plane.xAxis, plane.yAxis].map((axis) => {
    const ownExtent = measureExtent(corners, axis);
    const faceExtent = measureExtent(face.corners, axis);
    const start = Math.max(ownExtent.min, faceExtent.min);
    const overlap = Math.min(ownExtent.max, faceExtent.max) - start;
    if (overlap <= CONTACT_TOLERANCE) return [];
    return [0.5, 0.05, 0.95].map((fraction) => start + fraction * overlap - dotVectors(plane.origin, axis));
  });
  // A void has removed the surface that it rests on.
  const isTouching = (point: Vec3): boolean =>
    isVoid ? isPointOnFace(contact.host, face, point) : hasSurfaceAt(solid, contact, point);
  return xSamples.some((x) => ySamples.some((y) => isTouching(fromPlaneCoordinates(plane, [x, y]))));
}

/** Returns the faces that `placement` rests on, floors first. */
export function listRestingContacts(
  solid: OptionSolid,
  placement: Placement,
  excludeIds: ReadonlySet<string>,
): Contact[] {
  return findVolumesAround(solid, getWorldBounds(placement))
    .filter(({ volume }) => !excludeIds.has(volume.id) && volume.kind !== 'context' && !hasOpening(volume))
    .flatMap(listContacts)
    .filter((contact) => isRestingOn(solid, placement, contact))
    .sort((a, b) => b.plane.normal[2] - a.plane.normal[2]);
}

export function gluePlacement(placement: Placement, { host, face }: Contact): Placement {
  return updatePlacement(placement, { gluedTo: [host.volume.id], glueFace: face.id });
}

export function releasePlacement(placement: Placement): Placement {
  if (placement.volume.gluedTo.length === 0) return placement;
  return updatePlacement(placement, { gluedTo: [], glueFace: null });
}

function cutsOtherVolumes(solid: OptionSolid, cut: Placement, host: PlacedVolume): boolean {
  // The material of a face that a cut made belongs to the volume which that cut is glued to.
  const body = isCut(host.volume)
    ? listAncestors(solid, host).find(({ volume }) => isMaterial(volume))
    : host;
  const bodyId = (body ?? host).volume.id;
  return listOverlapping(solid, cut, isMaterial).some(
    (other) => !collectIds([other, ...listAncestors(solid, other)]).has(bodyId),
  );
}

/** Glues what was drawn or dropped on `contact`, unless it is one of the things that never glue by themselves. */
export function glueAutomatically(
  solid: OptionSolid,
  placement: Placement,
  contact: Contact | null,
): Placement {
  const { volume } = placement;
  const canGlue =
    contact &&
    contact.host.volume.kind !== 'context' &&
    volume.kind !== 'slab' &&
    !(isCut(volume) && cutsOtherVolumes(solid, placement, contact.host));
  return canGlue ? gluePlacement(placement, contact) : releasePlacement(placement);
}

/** Keeps the glue of a moved volume until it is clear of its host, and then glues it to where it was dropped. */
export function updateGlue(
  solid: OptionSolid,
  placement: Placement,
  movingIds: ReadonlySet<string>,
): Placement {
  const current = getGlueContact(solid, placement);
  if (current && isRestingOn(solid, placement, current)) return placement;
  // A wall that only butts against another, or lies under a ceiling, must not be carried off by it.
  const target = listRestingContacts(solid, placement, movingIds).find(({ plane }) =>
    isHorizontal(plane.normal) ? placement.volume.kind !== 'wall' : plane.normal[2] > 0,
  );
  const host = getHost(solid, placement);
  if (!target && host && doVolumesOverlap(placement, host)) return placement;
  return glueAutomatically(solid, placement, target ?? null);
}
