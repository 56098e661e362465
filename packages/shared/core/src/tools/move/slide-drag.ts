import { collectIds, getGlueContact, isCut, listOverlapping, listRestingContacts } from '../../glue';
import {
  addVectors,
  dotVectors,
  measureDistance,
  offsetPoint,
  subtractVectors,
  type Ray,
  type Vec3,
} from '../../math';
import {
  CONTACT_TOLERANCE,
  intersectWorkPlane,
  isSameDirection,
  listCorners,
  measureExtent,
  UP,
  type Placement,
  type WorkPlane,
} from '../../shapes';
import {
  createGridPlane,
  refineGrid,
  snapOffset,
  type Snap,
  type SnappedOffset,
  type SnapScene,
} from '../../snapping';
import type { ToolContext, ToolState } from '../state';
import type { ToolPointer } from '../types';
import { findLanding, type Landing } from './landing';
import { createMoveDraft, finishMove, isFineMove, type Move } from './move-draft';

/** Below this cosine a plane is seen edge on, and a pointer cannot move within it. */
const EDGE_ON_COSINE = 0.12;

/** Returns the plane of the face that `root` is glued to, or a level one, through `point`. */
export function getSlidePlane(scene: SnapScene, root: Placement, point: Vec3, ray: Ray): WorkPlane {
  const candidates = [
    getGlueContact(scene.solid, root)?.plane ?? [],
    createGridPlane(scene.grid, point, UP),
  ].flat();
  const plane =
    candidates.find(({ normal }) => Math.abs(dotVectors(normal, ray.direction)) > EDGE_ON_COSINE) ??
    candidates[0];
  return { ...plane, origin: point };
}

/** Returns the volumes that hide the foot or overlap `root` at the start, which it must not jump onto. */
function listObstacleIds(
  { solid, clip }: SnapScene,
  root: Placement,
  footRay: Ray,
  foot: Vec3,
  movingIds: Set<string>,
): Set<string> {
  const excludeIds = new Set([
    ...movingIds,
    ...collectIds(listOverlapping(solid, root, (other) => !isCut(other))),
  ]);
  const footDistance = measureDistance(footRay.origin, foot) - CONTACT_TOLERANCE;
  let hit = solid.castRay(footRay, { clip, excludeIds });
  while (hit && hit.distance < footDistance && !excludeIds.has(hit.volumeId)) {
    excludeIds.add(hit.volumeId);
    hit = solid.castRay(footRay, { clip, excludeIds });
  }
  return excludeIds;
}

/** Returns where a single standing volume starts, or null for what keeps its level: cuts, slabs, walls, groups. */
function findStartLanding(
  { solid }: SnapScene,
  move: Move,
  plane: WorkPlane,
  movingIds: Set<string>,
): Landing | null {
  const [[root]] = move.groups;
  const keepsLevel = isCut(root.volume) || root.volume.kind === 'slab' || root.volume.kind === 'wall';
  if (move.groups.length > 1 || keepsLevel || !isSameDirection(plane.normal, UP)) return null;
  const contact = listRestingContacts(solid, root, movingIds).find((other) =>
    isSameDirection(other.plane.normal, UP),
  );
  const isStanding = contact || Math.abs(plane.origin[2]) <= CONTACT_TOLERANCE;
  return isStanding ? { point: plane.origin, contact: contact ?? null } : null;
}

/** Slides the volumes along the face that they rest on, keeping the grabbed point under the pointer. */
export function dragAlongFaces(context: ToolContext, start: Move, press: ToolPointer): ToolState {
  const scene = context.getScene();
  const [[root]] = start.groups;
  const movingIds = collectIds(start.groups.flat());
  const corners = start.groups.flatMap(([groupRoot]) => listCorners(groupRoot));
  const grabPlane = getSlidePlane(scene, root, start.anchor, press.ray);
  const { normal } = grabPlane;
  const foot = offsetPoint(
    start.anchor,
    normal,
    measureExtent(corners, normal).min - dotVectors(start.anchor, normal),
  );
  const plane = { ...grabPlane, origin: foot };
  const getFootRay = ({ origin, direction }: Ray): Ray => ({
    origin: addVectors(origin, subtractVectors(foot, start.anchor)),
    direction,
  });
  const startLanding = findStartLanding(scene, start, plane, movingIds);
  const obstacleIds = startLanding
    ? listObstacleIds(scene, root, getFootRay(press.ray), foot, movingIds)
    : movingIds;
  const body = { plane, corners, keepsLine: true, excludeIds: start.copyCount > 0 ? undefined : movingIds };

  function locateBody(
    pointer: ToolPointer,
    lastLanding: Landing | null,
  ): (SnappedOffset & { landing: Landing | null }) | null {
    const currentScene = isFineMove(start) ? refineGrid(context.getScene()) : context.getScene();
    const footRay = getFootRay(pointer.ray);
    const landing = lastLanding && findLanding(currentScene, footRay, root.volume, lastLanding, obstacleIds);
    const point = landing?.point ?? intersectWorkPlane(footRay, plane);
    return point && { ...snapOffset(currentScene, pointer, body, subtractVectors(point, foot)), landing };
  }

  function createState(move: Move, landing: Landing | null, snap: Snap | null): ToolState {
    const state: ToolState = {
      hint: 'Drop it in place, or type a distance.',
      draft: snap && createMoveDraft(context, move),
      snap,
      onDrag(pointer) {
        const located = locateBody(pointer, landing);
        return located
          ? createState({ ...move, offset: located.offset }, located.landing, located.snap)
          : state;
      },
      isSameAt(pointer) {
        const located = snap && body.excludeIds && locateBody(pointer, landing);
        return located ? measureDistance(located.offset, move.offset) < 1e-9 : false;
      },
      onRelease: () => finishMove(context, move),
    };
    return state;
  }
  return createState(start, startLanding, null);
}
