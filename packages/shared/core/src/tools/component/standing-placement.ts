import { isMaterial, listContacts, listOverlapping, updateGlue } from '../../glue';
import {
  createFrame,
  crossVectors,
  dotVectors,
  getAxis,
  offsetPoint,
  scaleVector,
  subtractVectors,
  type Vec3,
} from '../../math';
import { getComponentFamily } from '../../records';
import {
  isHorizontal,
  isParallel,
  listCorners,
  measureAlong,
  translatePlacement,
  UP,
  type Placement,
} from '../../shapes';
import {
  dropToFloor,
  findLowest,
  pickSurface,
  refineGrid,
  snapOffset,
  type Snap,
  type SnapScene,
  type Surface,
} from '../../snapping';
import { canStandOn } from '../move/landing';
import type { ToolPointer } from '../types';

interface StandingSite {
  /** When this is upright, the component stands with its back to it. */
  surface: Surface;
  floor: Surface;
  quarterTurns: number;
}

function findFloor(scene: SnapScene, surface: Surface, { volume }: Placement): Surface {
  const { contact, hit } = surface;
  if (contact && canStandOn(volume, contact)) return surface;
  // From the top of a wall, as from its section, the floor is at the wall's foot.
  const isWallTop = hit && contact?.host.volume.kind === 'wall' && !isHorizontal(hit.normal);
  return dropToFloor(scene, isWallTop ? { ...surface, hit: { ...hit, face: null } } : surface);
}

/** Returns the side nearest to `point` of the walls that `placement` runs into. */
function findBlockingWall({ solid }: SnapScene, placement: Placement, point: Vec3): Surface | null {
  const sides = listOverlapping(solid, placement, (volume) => volume.kind === 'wall' && isMaterial(volume))
    .flatMap(listContacts)
    .filter(
      ({ host, plane }) => isHorizontal(plane.normal) && isParallel(plane.normal, getAxis(host.world, 1)),
    );
  const contact = findLowest(sides, Infinity, ({ plane }) =>
    Math.abs(measureAlong(point, plane.origin, plane.normal)),
  );
  return contact && { point: contact.plane.origin, plane: contact.plane, contact, hit: null };
}

function standOnFloor(
  scene: SnapScene,
  pointer: ToolPointer,
  { volume }: Placement,
  { surface, floor, quarterTurns }: StandingSite,
): { placement: Placement; snap: Snap } {
  const isAgainstWall =
    isHorizontal(surface.plane.normal) && surface.contact?.host.volume.kind !== 'component';
  const baseAxis = (isAgainstWall ? surface : floor).plane.xAxis;
  const plane = { ...floor.plane, xAxis: baseAxis, yAxis: crossVectors(UP, baseAxis) };
  const xAxis = Array.from({ length: quarterTurns }).reduce<Vec3>((axis) => crossVectors(UP, axis), baseAxis);
  const yAxis = crossVectors(UP, xAxis);

  // Sliding it from the origin of the floor's grid puts its sides, and not its centre, on grid lines.
  const atGridOrigin = { volume, world: createFrame(plane.origin, xAxis, yAxis, UP) };
  const center = offsetPoint(offsetPoint(plane.origin, xAxis, volume.dims.x / 2), yAxis, volume.dims.y / 2);
  const body = { plane: { ...plane, origin: center }, corners: listCorners(atGridOrigin) };
  const { offset, snap } = snapOffset(refineGrid(scene), pointer, body, subtractVectors(floor.point, center));

  const { normal } = surface.plane;
  const wallGap =
    Math.min(...body.corners.map((corner) => measureAlong(surface.point, corner, normal))) +
    dotVectors(offset, normal);
  const placed = translatePlacement(
    translatePlacement(atGridOrigin, offset),
    scaleVector(normal, isAgainstWall ? -wallGap : 0),
  );
  return {
    placement: updateGlue(scene.solid, placed, new Set([volume.id])),
    snap: isAgainstWall ? { ...snap, kind: 'face', label: 'Against the wall', guides: [] } : snap,
  };
}

/** Stands a stair, column or piece of furniture on the floor under the pointer, or with its back to the wall there. */
export function placeStanding(
  scene: SnapScene,
  pointer: ToolPointer,
  template: Placement,
  quarterTurns: number,
): { placement: Placement; snap: Snap } | null {
  const surface = pickSurface(scene, pointer.ray);
  if (!surface) return null;
  const site = { surface, floor: findFloor(scene, surface, template), quarterTurns };
  const located = standOnFloor(scene, pointer, template, site);
  const { componentType } = template.volume;
  const isFurniture = componentType !== null && getComponentFamily(componentType) === 'furniture';
  if (!isFurniture || isHorizontal(surface.plane.normal)) return located;
  // A plan shows no wall face to point at, so furniture that would run into a wall backs onto it.
  const wall = findBlockingWall(scene, located.placement, site.floor.point);
  return wall ? standOnFloor(scene, pointer, template, { ...site, surface: wall }) : located;
}
