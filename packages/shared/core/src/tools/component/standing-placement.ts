import { updateGlue } from '../../glue';
import {
  createFrame,
  crossVectors,
  dotVectors,
  offsetPoint,
  scaleVector,
  subtractVectors,
  type Vec3,
} from '../../math';
import {
  isHorizontal,
  listCorners,
  measureAlong,
  translatePlacement,
  UP,
  type Placement,
} from '../../shapes';
import {
  dropToFloor,
  pickSurface,
  refineGrid,
  snapOffset,
  type Snap,
  type SnapScene,
  type Surface,
} from '../../snapping';
import { canStandOn } from '../move/landing';
import type { ToolPointer } from '../types';

function findFloor(scene: SnapScene, surface: Surface, { volume }: Placement): Surface {
  const { contact, hit } = surface;
  if (contact && canStandOn(volume, contact)) return surface;
  // From the top of a wall, as from its section, the floor is at the wall's foot.
  const isWallTop = hit && contact?.host.volume.kind === 'wall' && !isHorizontal(hit.normal);
  return dropToFloor(scene, isWallTop ? { ...surface, hit: { ...hit, face: null } } : surface);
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
  const { volume } = template;
  const floor = findFloor(scene, surface, template);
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
