import { measureDistance, offsetPoint } from '../../math';
import { createWorkPlane, findClosestApproach, intersectWorkPlane } from '../../shapes';
import {
  createDragMeasure,
  getDragAxis,
  getPickRadius,
  measurePickOffset,
  snapDistance,
  type DistanceTarget,
  type Snap,
} from '../../snapping';
import type { ActionInput, DimensionInput, Draft, ToolContext, ToolState } from '../state';
import type { ToolPointer } from '../types';

/** In pick radii. A shorter drag is a click that slipped. */
const MIN_SECOND_DRAG = 1.5;
/** In pick radii. A press farther from the axis than this is near the horizon, where drags are too coarse. */
const MAX_PRESS_DISTANCE = 60;
const ZERO_DISTANCE = 1e-6;

/** A gesture that sets one distance along an axis: a height, a depth, a push or a move. */
export interface DistanceGesture extends DistanceTarget {
  hint: string;
  /** What a tap or Enter gives while the distance is still zero. */
  defaultDistance?: number;
  actions?: ActionInput[];
  /** Returns null when `distance` gives no valid shape. */
  createDraft(distance: number): Draft | null;
  /** Changes what one of the draft's dimensions does while the gesture is unfinished. */
  adaptDimension?(dimension: DimensionInput): DimensionInput;
}

interface Progress {
  measure(pointer: ToolPointer): number;
  distance: number;
  draft: Draft | null;
  snap: Snap | null;
}

function advanceGesture(
  context: ToolContext,
  gesture: DistanceGesture,
  progress: Progress,
  pointer: ToolPointer,
): Progress {
  const { distance, snap } = snapDistance(context.getScene(), pointer, gesture, progress.measure(pointer));
  const draft = gesture.createDraft(distance);
  return draft ? { ...progress, distance, draft, snap } : progress;
}

function finishGesture(context: ToolContext, gesture: DistanceGesture, progress: Progress): ToolState {
  const distance = Math.abs(progress.distance) > ZERO_DISTANCE ? progress.distance : gesture.defaultDistance;
  const draft = distance === undefined ? null : gesture.createDraft(distance);
  return draft ? context.commit(draft) : context.reset();
}

function describeProgress(
  { hint, axis, adaptDimension }: DistanceGesture,
  { distance, draft, snap }: Progress,
): ToolState {
  const dimensions = adaptDimension && draft?.dimensions?.map(adaptDimension);
  return {
    hint,
    draft,
    snap,
    dimensions,
    outlines: [[axis.origin, offsetPoint(axis.origin, axis.direction, distance)]],
  };
}

function createDraggingState(context: ToolContext, gesture: DistanceGesture, progress: Progress): ToolState {
  return {
    ...describeProgress(gesture, progress),
    onDrag: (pointer) =>
      createDraggingState(context, gesture, advanceGesture(context, gesture, progress, pointer)),
    isSameAt: (pointer) =>
      gesture.excludeIds !== undefined &&
      progress.snap !== null &&
      Math.abs(
        snapDistance(context.getScene(), pointer, gesture, progress.measure(pointer)).distance -
          progress.distance,
      ) < ZERO_DISTANCE,
    onRelease: () => finishGesture(context, gesture, progress),
  };
}

function createProgress(gesture: DistanceGesture, measure: Progress['measure']): Progress {
  return { measure, distance: 0, draft: gesture.createDraft(0), snap: null };
}

/** Follows the pointer that has just been pressed, and commits on its release. */
export function dragDistance(
  context: ToolContext,
  gesture: DistanceGesture,
  pointer: ToolPointer,
): ToolState {
  return createDraggingState(
    context,
    gesture,
    createProgress(gesture, createDragMeasure(gesture.axis, pointer)),
  );
}

/** A click keeps the hovered distance. A drag continues it from the axis, or starts from zero anywhere else. */
function pressAgain(
  context: ToolContext,
  gesture: DistanceGesture,
  progress: Progress,
  press: ToolPointer,
): ToolState {
  const { origin, direction } = gesture.axis;
  const pressed = createDraggingState(context, gesture, progress);
  if (progress.snap && measurePickOffset(press, progress.snap.point) < 2) return pressed;

  const radius = getPickRadius(press, origin);
  const pressPoint = intersectWorkPlane(press.ray, createWorkPlane(origin, direction, [1, 0, 0]));
  const isNear = pressPoint && measureDistance(pressPoint, origin) < MAX_PRESS_DISTANCE * radius;
  const measure = createDragMeasure({ origin: isNear ? pressPoint : origin, direction }, press);
  const state: ToolState = {
    ...pressed,
    isSameAt: undefined,
    onDrag: (pointer) =>
      progress.snap && Math.abs(measure(pointer)) < MIN_SECOND_DRAG * radius
        ? state
        : createDraggingState(
            context,
            gesture,
            advanceGesture(context, gesture, { ...progress, measure }, pointer),
          ),
  };
  return state;
}

function createWaitingState(context: ToolContext, gesture: DistanceGesture, progress: Progress): ToolState {
  const { origin, direction } = gesture.axis;
  const arrowLength = (): number =>
    Math.sign(gesture.defaultDistance ?? 1) * context.host.getHandleLength(origin);
  return {
    ...describeProgress(gesture, progress),
    actions: [
      ...(gesture.actions ?? []),
      { id: 'done', label: 'Done', onRun: () => finishGesture(context, gesture, progress) },
    ],
    listHandles: () =>
      progress.snap
        ? []
        : [{ id: 'distance', kind: 'arrow', origin, point: offsetPoint(origin, direction, arrowLength()) }],
    onHover: (pointer) =>
      createWaitingState(context, gesture, advanceGesture(context, gesture, progress, pointer)),
    onPress: (pointer) => pressAgain(context, gesture, progress, pointer),
  };
}

/** Follows a hovering mouse until a click, or waits for another drag. */
export function awaitDistance(context: ToolContext, gesture: DistanceGesture): ToolState {
  const measure: Progress['measure'] = ({ ray }) =>
    findClosestApproach(getDragAxis(gesture.axis, ray), ray) ?? 0;
  return createWaitingState(context, gesture, createProgress(gesture, measure));
}
