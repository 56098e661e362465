import { offsetPoint } from '../math';
import type { Result, ToolId } from '../records';
import { measurePickOffset } from '../snapping';
import { buildFeedback, listActionInputs, listDimensionInputs } from './build-feedback';
import { createSelectionCommands, type SelectionCommands } from './commands/selection-commands';
import { createVolumeCommands, type VolumeCommands } from './commands/volume-commands';
import { readDimension } from './dimensions';
import type { ActionId, ToolFeedback } from './feedback';
import { selectUnderPointer } from './selection';
import type { ToolSettings } from './settings';
import type { ToolState } from './state';
import { createStateMachine, type StateMachine } from './state-machine';
import type { ToolHost, ToolInput, ToolPointer } from './types';

/** In pick radii. A press that moves less is a tap. */
const DRAG_THRESHOLD = 0.45;
/** The distance along the ray, in metres, at which a press's movement is measured. */
const DRAG_MEASURING_DISTANCE = 10;

export interface ToolController extends ToolInput {
  commands: SelectionCommands & VolumeCommands;
  getTool(): ToolId | null;
  getSettings(): ToolSettings;
  changeSettings(changes: Partial<ToolSettings>): void;
  /** Keeps its identity until the next notification. */
  getFeedback(): ToolFeedback;
  /** Sets one of the feedback's dimensions from typed text. A typed value beats every snap. */
  enterValue(dimensionId: string, text: string): Result;
  /** Returns false when the feedback does not offer `actionId`. */
  runAction(actionId: ActionId): boolean;
  /** Call after the document, the option, the selection or the zoom has changed. */
  refresh(): void;
  subscribe(listener: () => void): () => void;
}

interface Press {
  pointer: ToolPointer;
  previousState: ToolState;
  hasDragged: boolean;
}

function createToolInput(machine: StateMachine): ToolInput & { releaseCapture(): void } {
  const { context, transition } = machine;
  let press: Press | null = null;
  /** Stays set after a typed value or Escape has ended a drag, so that the rest of that drag does nothing. */
  let isPointerDown = false;

  function applySettings(pointer: ToolPointer): ToolPointer {
    const { isSnapEnabled, isMultiSelect } = context.getSettings();
    return {
      ...pointer,
      isSnapSuspended: pointer.isSnapSuspended || !isSnapEnabled,
      isAdditive: pointer.isAdditive || (isMultiSelect && machine.getToolId() === 'move'),
    };
  }

  function handlePointerDown(pointer: ToolPointer): boolean {
    const previousState = machine.getState();
    transition((state) => state.onPress?.(applySettings(pointer)));
    isPointerDown = machine.getState() !== previousState;
    press = isPointerDown ? { pointer, previousState, hasDragged: false } : null;
    return isPointerDown;
  }

  function handlePointerMove(pointer: ToolPointer): void {
    if (press) {
      const { origin, direction } = press.pointer.ray;
      press.hasDragged ||=
        measurePickOffset(pointer, offsetPoint(origin, direction, DRAG_MEASURING_DISTANCE)) > DRAG_THRESHOLD;
      if (!press.hasDragged || machine.getState().isSameAt?.(applySettings(pointer))) return;
      transition((state) => state.onDrag?.(applySettings(pointer)));
    } else if (!isPointerDown && machine.getState().onHover) {
      transition((state) => state.onHover?.(applySettings(pointer)));
    }
  }

  function releaseCapture(): void {
    press = null;
  }

  function endPress(getNextState: (state: ToolState, endedPress: Press) => ToolState | undefined): void {
    const endedPress = press;
    releaseCapture();
    isPointerDown = false;
    if (endedPress) transition((state) => getNextState(state, endedPress));
  }

  return {
    releaseCapture,
    setTool(toolId) {
      releaseCapture();
      transition((state) => {
        state.onLeave?.();
        return context.switchTool(toolId);
      });
    },
    handlePointerDown,
    handlePointerMove,
    handlePointerUp(pointer) {
      if (press) handlePointerMove(pointer);
      endPress((state) => state.onRelease?.());
    },
    handleTap(pointer) {
      if (!machine.getState().isIdle) return;
      transition(() => {
        machine.forgetRevisableDraft();
        selectUnderPointer(context, applySettings(pointer));
        return context.reset();
      });
    },
    handlePointerLeave() {
      if (machine.getState().isIdle)
        transition((state) => ({ ...state, draft: null, snap: null, litFace: null }));
    },
    cancelPointer: () => endPress((_, { previousState }) => previousState),
    cancelGesture() {
      if (machine.getState().isIdle) return false;
      releaseCapture();
      transition(context.reset);
      return true;
    },
  };
}

export function createToolController(host: ToolHost): ToolController {
  const listeners = new Set<() => void>();
  let feedback: ToolFeedback | null = null;
  const machine = createStateMachine(host, () => {
    feedback = null;
    for (const listener of [...listeners]) listener();
  });
  const { context, transition } = machine;
  const { releaseCapture, ...input } = createToolInput(machine);

  function enterValue(dimensionId: string, text: string): Result {
    const dimension = listDimensionInputs(machine).find(({ id }) => id === dimensionId);
    if (!dimension?.onEnter) return { ok: false, reason: 'This value can no longer be changed.' };
    const result = readDimension(dimension, text, host.getDocument().scene.units);
    if (!result.ok) return result;
    releaseCapture();
    transition(() => dimension.onEnter?.(result.value));
    return { ok: true, value: undefined };
  }

  function runAction(actionId: ActionId): boolean {
    const action = listActionInputs(machine).find(({ id }) => id === actionId);
    if (!action) return false;
    releaseCapture();
    transition(action.onRun);
    return true;
  }

  return {
    ...input,
    commands: { ...createSelectionCommands(machine), ...createVolumeCommands(machine) },
    getTool: machine.getToolId,
    getSettings: context.getSettings,
    changeSettings(changes) {
      context.changeSettings(changes);
      transition((state) => {
        if (!state.isIdle && !changes.sketchMode) return state;
        state.onLeave?.();
        return context.reset();
      });
    },
    getFeedback: () => (feedback ??= buildFeedback(machine)),
    enterValue,
    runAction,
    refresh: machine.refresh,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
