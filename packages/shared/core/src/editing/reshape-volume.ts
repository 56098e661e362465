import {
  fitOpening,
  findVolumesAround,
  followHost,
  getGlueContact,
  isCut,
  isMaterial,
  measureSolidDepth,
} from '../glue';
import type { OptionSolid, PlacedVolume } from '../kernel';
import {
  getAxis,
  getOrigin,
  invertTransform,
  multiplyTransforms,
  offsetPoint,
  scaleVector,
  type Ray,
} from '../math';
import { hasOpening, LIMITS } from '../records';
import {
  AXIS_NAMES,
  isOnPlane,
  isParallel,
  resizePlacement,
  translatePlacement,
  type AxisName,
  findFace,
  getCenter,
  isSameDirection,
  listFaces,
  measureAlong,
  offsetBoxFace,
  PROBE_DISTANCE,
  transformPlacement,
  type Face,
  type Placement,
} from '../shapes';

/** Returns `after`, followed by the new placement of everything that it carries. */
function carryDescendants(
  solid: OptionSolid,
  before: Placement,
  after: Placement,
  isReshaped: boolean,
): Placement[] {
  const descendants = solid.listGluedVolumes(before.volume.id).flatMap((child) => {
    const moved = isReshaped
      ? followHost(child, { before, after })
      : transformPlacement(child, multiplyTransforms(after.world, invertTransform(before.world)));
    const isResized = AXIS_NAMES.some(
      (axis) => Math.abs(moved.volume.dims[axis] - child.volume.dims[axis]) > 1e-9,
    );
    return carryDescendants(solid, child, moved, isResized);
  });
  return [after, ...descendants];
}

function createExitRay(cut: Placement, { corners, normal }: Face): Ray {
  const center = getCenter(cut);
  return { origin: offsetPoint(center, normal, measureAlong(center, corners[0], normal)), direction: normal };
}

/** A cut that opened into air, such as a doorway into a carved room, is deepened until it does so again. */
function keepCutOpen(solid: OptionSolid, cut: Placement, pending: readonly Placement[]): Placement {
  const before = solid.getPlacedVolume(cut.volume.id) as PlacedVolume;
  const contact = getGlueContact(solid, before);
  const inward = contact && scaleVector(contact.plane.normal, -1);
  const farFace = inward && listFaces(before).find(({ normal }) => isSameDirection(normal, inward));
  if (!farFace || farFace.id.startsWith('edge')) return cut;
  const { origin, direction } = createExitRay(before, farFace);
  if (solid.containsPoint(offsetPoint(origin, direction, PROBE_DISTANCE))) return cut;

  const movedFace = findFace(cut, farFace.id) as Face;
  const depth = measureSolidDepth(solid, createExitRay(cut, movedFace), LIMITS.maxDimension, pending);
  return offsetBoxFace(cut, movedFace, depth);
}

/** Returns `reshaped` and every volume that its new shape affects, by the rules of glue and openings. */
export function reshapeVolume(solid: OptionSolid, reshaped: Placement): Placement[] {
  const before = solid.getPlacedVolume(reshaped.volume.id);
  if (!before) return [];
  const placements = carryDescendants(solid, before, reshaped, true);
  const pending = placements.filter(({ volume }) => isMaterial(volume) || isCut(volume));
  // Resizing a carved room changes the thickness of its walls, whose doors are glued to their outer faces.
  const nearbyOpenings = isCut(reshaped.volume)
    ? findVolumesAround(solid, before.bounds).filter(
        ({ volume }) => hasOpening(volume) && !placements.some((other) => other.volume.id === volume.id),
      )
    : [];
  return [...placements, ...nearbyOpenings].map((placement) => {
    if (hasOpening(placement.volume)) return fitOpening(solid, placement, pending);
    return placement !== reshaped && isCut(placement.volume)
      ? keepCutOpen(solid, placement, pending)
      : placement;
  });
}

/** Sets one dimension. The side that is glued stays where it is, or else the side at the local origin. */
export function resizeVolume(
  solid: OptionSolid,
  volumeId: string,
  axis: AxisName,
  size: number,
): Placement[] {
  const placement = solid.getPlacedVolume(volumeId);
  if (!placement) return [];
  const { volume, world } = placement;
  const direction = getAxis(world, AXIS_NAMES.indexOf(axis) as 0 | 1 | 2);
  const gluePlane = getGlueContact(solid, placement)?.plane;
  const farSide = offsetPoint(getOrigin(world), direction, volume.dims[axis]);
  const isFarSideGlued =
    gluePlane && isParallel(gluePlane.normal, direction) && isOnPlane(gluePlane, farSide);
  const offset = scaleVector(direction, isFarSideGlued ? volume.dims[axis] - size : 0);
  return reshapeVolume(solid, translatePlacement(resizePlacement(placement, axis, size), offset));
}
