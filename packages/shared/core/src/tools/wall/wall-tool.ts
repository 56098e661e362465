import { measureDistance, type Vec3 } from '../../math';
import { intersectWorkPlane, PROBE_DISTANCE, UP, type WorkPlane } from '../../shapes';
import {
  createGridPlane,
  createLevelSurface,
  createSnap,
  dropToFloor,
  getPickRadius,
  measurePickOffset,
  snapOnPlane,
  snapOnSurface,
  type Snap,
  type SnappedSurface,
} from '../../snapping';
import { isUsableSize } from '../dimensions';
import { createLengthDimension } from '../gestures/polyline';
import { awaitStartPoint } from '../gestures/start-point';
import type { DimensionInput, ToolContext, ToolState } from '../state';
import type { ToolPointer } from '../types';
import { createWallDraft, LINE_FRACTIONS, type WallNode } from './wall-draft';
import { findFreeWallEnd, type WallEnd, type WallEndName } from './wall-joints';

/** In pick radii: a drag this long, from this far off the chain's end, draws a separate wall. */
const NEW_CHAIN_DISTANCE = 4;

/** Each wall is committed as it is placed, so leaving a chain never loses one. */
interface Chain {
  plane: WorkPlane;
  /** The points placed so far. */
  path: Vec3[];
  /** The id and the start of the next wall. */
  wallId: string;
  start: WallNode;
  previous: Chain | null;
}

function createNode(
  context: ToolContext,
  wallId: string,
  endName: WallEndName,
  point: Vec3,
  radius = PROBE_DISTANCE,
): WallNode {
  const lineFraction = LINE_FRACTIONS[context.getSettings().wallAlignment];
  const joint = findFreeWallEnd(context.host.getSolid(), { point, radius, wallId, endName, lineFraction });
  return { point: joint?.point ?? point, joint };
}

/** The end of a free wall beats the corners beside it, which are half a thickness off its line. */
function snapToWallEnd(context: ToolContext, endName: WallEndName, snap: Snap, pointer: ToolPointer): Snap {
  if (pointer.isSnapSuspended) return snap;
  const radius = Math.max(getPickRadius(pointer, snap.point), 1.1 * context.getSettings().wallThickness);
  const findJoint = (point: Vec3 | null): WallEnd | null =>
    point && createNode(context, '', endName, point, radius).joint;
  // A coarse grid can move `snap.point` out of reach of the end that the pointer is on.
  const rawPoint = intersectWorkPlane(pointer.ray, createGridPlane(context.host.getGrid(), snap.point, UP));
  const joint = findJoint(rawPoint) ?? findJoint(snap.point);
  return joint ? createSnap('wallEnd', joint.point) : snap;
}

function locateStart(context: ToolContext, pointer: ToolPointer): SnappedSurface | null {
  const scene = context.getScene();
  const surface = snapOnSurface(scene, pointer);
  if (!surface) return null;
  // The top edge of a slab is also on its side, from where a wall would drop to the ground.
  const level = createLevelSurface(scene, surface.point);
  const floor =
    level.contact && level.contact.host.volume.kind !== 'component' ? level : dropToFloor(scene, surface);
  const snap = snapToWallEnd(context, 'start', { ...surface.snap, point: floor.point }, pointer);
  return { ...floor, point: snap.point, snap };
}

function locateEnd(context: ToolContext, { plane, path, start }: Chain, pointer: ToolPointer): Snap | null {
  if (measurePickOffset(pointer, start.point) <= 1) return null;
  const planeSnap = snapOnPlane(context.getScene(), pointer, { ...plane, origin: start.point }, path);
  const snap = planeSnap && snapToWallEnd(context, 'end', planeSnap, pointer);
  return snap && isUsableSize(measureDistance(start.point, snap.point)) ? snap : null;
}

function placeWall(context: ToolContext, chain: Chain, endPoint: Vec3): ToolState {
  const { wallId, start } = chain;
  const end = createNode(context, wallId, 'end', endPoint);
  const draft = createWallDraft(context, { id: wallId, start, end });
  const idle = context.commit({
    ...draft,
    dimensions: end.joint ? [] : [createWallLength(context, chain, end.point)],
  });
  if (draft.isBlocked || !context.host.getDocument().volumes.has(wallId)) return idle;
  return createChainState(context, {
    plane: chain.plane,
    path: [...chain.path, end.point],
    wallId: context.host.createId(),
    start: { point: end.point, joint: { wallId, name: 'end', point: end.point } },
    previous: chain,
  });
}

function createWallLength(context: ToolContext, chain: Chain, endPoint: Vec3): DimensionInput {
  return createLengthDimension(chain.start.point, endPoint, (point) => placeWall(context, chain, point));
}

function createPressedState(
  context: ToolContext,
  chain: Chain,
  press: ToolPointer,
  pointer: ToolPointer,
): ToolState {
  const pressPoint = locateEnd(context, chain, press)?.point;
  const isSeparateWall =
    pressPoint &&
    measurePickOffset(press, chain.start.point) > NEW_CHAIN_DISTANCE &&
    measurePickOffset(pointer, pressPoint) > NEW_CHAIN_DISTANCE;
  const start = isSeparateWall ? locateStart(context, press) : null;
  const current = start ? createChain(context, start) : chain;
  return {
    ...createChainState(context, current, locateEnd(context, current, pointer)),
    ...(!start && { onDrag: (next) => createPressedState(context, chain, press, next) }),
  };
}

function createChainState(context: ToolContext, chain: Chain, snap: Snap | null = null): ToolState {
  const { wallId, start, previous } = chain;
  const follow = (pointer: ToolPointer): ToolState =>
    createChainState(context, chain, locateEnd(context, chain, pointer));
  const lastLength = previous ? [{ ...createWallLength(context, previous, start.point), segments: [] }] : [];
  return {
    hint: previous
      ? 'Tap the next corner, or Done to finish.'
      : 'Tap where the wall ends, or type its length.',
    draft:
      snap &&
      createWallDraft(context, { id: wallId, start, end: createNode(context, wallId, 'end', snap.point) }),
    dimensions: snap ? [createWallLength(context, chain, snap.point)] : lastLength,
    actions: previous ? [{ id: 'done', label: 'Done', onRun: context.reset }] : [],
    isCommitted: previous !== null,
    snap,
    listHandles: () => [{ id: 'chainEnd', kind: 'corner', point: start.point }],
    onHover: follow,
    onPress: (pointer) => createPressedState(context, chain, pointer, pointer),
    onDrag: follow,
    onRelease() {
      if (snap) return placeWall(context, chain, snap.point);
      return previous ? context.reset() : createChainState(context, chain);
    },
    onDocumentChange() {
      const isLastWallUndone = previous && !context.host.getDocument().volumes.has(previous.wallId);
      return isLastWallUndone
        ? createChainState(context, { ...previous, wallId: context.host.createId() })
        : null;
    },
  };
}

function createChain(context: ToolContext, { plane, point }: SnappedSurface): Chain {
  const wallId = context.host.createId();
  return { plane, path: [point], wallId, start: createNode(context, wallId, 'start', point), previous: null };
}

export function createWallTool(context: ToolContext): ToolState {
  return awaitStartPoint(context, {
    hint: 'Tap where a wall starts, or drag along it.',
    locate: (pointer) => locateStart(context, pointer),
    onStart: (start) => createChainState(context, createChain(context, start)),
  });
}
