import { listGroups } from '../../editing';
import { collectIds, getGlueContact } from '../../glue';
import type { PlacedVolume } from '../../kernel';
import {
  addVectors,
  createTransform,
  getAxis,
  getBoundsCenter,
  mergeBounds,
  offsetPoint,
  scaleVector,
  type Bounds,
  type Vec3,
} from '../../math';
import { hasOpening } from '../../records';
import { getHeading } from '../../shapes';
import { pickVolume } from '../../snapping';
import type { Handle } from '../feedback';
import { dragDistance } from '../gestures/distance';
import { findLockError, listSelectedVolumes, pickHandle, selectUnderPointer } from '../selection';
import type { ToolContext, ToolState } from '../state';
import type { ToolPointer } from '../types';
import { listWallJunctions } from '../wall/wall-junctions';
import { createMove, createMoveDraft, isFineMove, type Move } from './move-draft';
import { dragOpening } from './opening-drag';
import { dragAlongFaces } from './slide-drag';
import { dragTurnHandle } from './turn-drag';

interface MoveHandle extends Handle {
  origin: Vec3;
}

function isInWall({ volume }: PlacedVolume): boolean {
  return hasOpening(volume) && volume.gluedTo.length > 0;
}

/** Three arrows and a turn handle on top of the selection. A door or window only slides, so it has none. */
function listMoveHandles({ host }: ToolContext): MoveHandle[] {
  const selected = listSelectedVolumes(host);
  if (selected.every(isInWall) || findLockError(selected)) return [];
  const bounds = mergeBounds(selected.map((placed) => placed.bounds)) as Bounds;
  const [x, y] = getBoundsCenter(bounds);
  const origin: Vec3 = [x, y, bounds.max[2]];
  const frame = createTransform(
    origin,
    selected.length === 1 ? getHeading(selected[0].world) : host.getGrid().angle,
  );
  const length = host.getHandleLength(origin);
  const arrows = ([0, 1, 2] as const).map((index): MoveHandle => {
    const direction = getAxis(frame, index);
    return {
      id: 'xyz'[index],
      kind: 'arrow',
      origin,
      direction,
      point: offsetPoint(origin, direction, length),
    };
  });
  const diagonal = addVectors(getAxis(frame, 0), getAxis(frame, 1));
  return [
    ...arrows,
    { id: 'turn', kind: 'turn', origin, point: offsetPoint(origin, diagonal, -length * Math.SQRT1_2) },
  ];
}

function startMove({ host, getSettings }: ToolContext, anchor: Vec3): Move {
  const solid = host.getSolid();
  const groups = listGroups(solid, host.getSelection());
  const junctions = groups.length === 1 ? listWallJunctions(solid, groups[0]) : [];
  return { ...createMove(groups, anchor, getSettings().isCopying), junctions };
}

function dragHandle(context: ToolContext, handle: MoveHandle, press: ToolPointer): ToolState {
  const move = startMove(context, handle.origin);
  const { origin, direction } = handle;
  if (!direction) return dragTurnHandle(context, move, handle, press);
  return dragDistance(
    context,
    {
      hint: 'Drag along the arrow, or type a distance.',
      axis: { origin, direction },
      carried: move.groups.map(([root]) => root),
      isFine: isFineMove(move),
      excludeIds: move.copyCount > 0 ? undefined : collectIds(move.groups.flat()),
      createDraft: (distance) =>
        createMoveDraft(context, { ...move, offset: scaleVector(direction, distance) }),
    },
    press,
  );
}

function dragSelection(context: ToolContext, anchor: Vec3, press: ToolPointer): ToolState {
  const lockError = findLockError(listSelectedVolumes(context.host));
  if (lockError) context.host.reportRefusal(lockError);
  const move = startMove(context, anchor);
  if (lockError || move.groups.length === 0) return context.reset();
  const [[root]] = move.groups;
  const wall =
    move.groups.length === 1 && hasOpening(root.volume) && getGlueContact(context.host.getSolid(), root);
  return wall ? dragOpening(context, move, wall, press) : dragAlongFaces(context, move, press);
}

/** Until the pointer moves, a press on a volume may still be a tap that selects it. */
function pressVolume(context: ToolContext, idle: ToolState, press: ToolPointer): ToolState | null {
  const { host } = context;
  const hit = pickVolume(context.getScene(), press);
  if (!hit || host.getDocument().volumes.get(hit.volumeId)?.locked) return null;
  return {
    hint: idle.hint,
    isCommitted: true,
    onDrag(pointer) {
      if (!host.getSelection().includes(hit.volumeId)) selectUnderPointer(context, press);
      const dragging = dragSelection(context, hit.point, press);
      return dragging.onDrag?.(pointer) ?? dragging;
    },
    onRelease() {
      selectUnderPointer(context, press);
      return context.reset();
    },
  };
}

export function createMoveTool(context: ToolContext): ToolState {
  const verb = context.getSettings().isCopying ? 'copy' : 'move';
  const subject = listMoveHandles(context).length > 0 ? 'the selection or a handle' : 'a volume';
  const idle: ToolState = {
    isIdle: true,
    hint:
      context.host.getSelection().length > 0
        ? `Drag ${subject} to ${verb} it.`
        : `Drag a volume to ${verb} it, or tap to select.`,
    listHandles: () => listMoveHandles(context),
    onHover: (pointer) => ({ ...idle, activeHandleId: pickHandle(listMoveHandles(context), pointer)?.id }),
    onPress(pointer) {
      const handle = pickHandle(listMoveHandles(context), pointer);
      return handle ? dragHandle(context, handle, pointer) : pressVolume(context, idle, pointer);
    },
  };
  return idle;
}
