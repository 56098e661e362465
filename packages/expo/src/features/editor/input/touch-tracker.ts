import type { ScreenPoint } from '@basswood/core/camera';
import type { CameraControls, PointerSample, PrimaryPointer } from './types';

export interface TouchPoint extends ScreenPoint {
  id: number;
}

export interface TouchTracker {
  addTouches(touches: readonly TouchPoint[]): void;
  moveTouches(touches: readonly TouchPoint[]): void;
  removeTouches(touches: readonly TouchPoint[]): void;
  cancelTouches(): void;
}

function createSample({ x, y }: TouchPoint): PointerSample {
  return { x, y, isTouch: true, isShiftPressed: false, isAltPressed: false };
}

function measurePinch([first, second]: TouchPoint[]): ScreenPoint & { span: number; angle: number } {
  return {
    x: (first.x + second.x) / 2,
    y: (first.y + second.y) / 2,
    span: Math.max(1, Math.hypot(second.x - first.x, second.y - first.y)),
    angle: Math.atan2(second.y - first.y, second.x - first.x),
  };
}

/** One finger is the primary pointer. Two fingers pan, zoom and twist, and three orbit. */
export function createTouchTracker(
  primaryPointer: PrimaryPointer,
  cameraControls: CameraControls,
): TouchTracker {
  const activeTouches = new Map<number, TouchPoint>();
  // Stays set until every finger lifts, so that the last finger of a pinch does not draw.
  let isMultiTouch = false;

  function addTouches(touches: readonly TouchPoint[]): void {
    for (const touch of touches) activeTouches.set(touch.id, touch);
    isMultiTouch = activeTouches.size > 1;
    if (isMultiTouch) primaryPointer.cancel();
    else primaryPointer.press(createSample(touches[0]));
  }

  function moveTouches(touches: readonly TouchPoint[]): void {
    const previousTouches = [...activeTouches.values()];
    const trackedTouches = touches.filter((touch) => activeTouches.has(touch.id));
    if (trackedTouches.length === 0) return;
    for (const touch of trackedTouches) activeTouches.set(touch.id, touch);
    if (!isMultiTouch) return primaryPointer.move(createSample(trackedTouches[0]));
    if (activeTouches.size < 2) return;

    const previous = measurePinch(previousTouches);
    const current = measurePinch([...activeTouches.values()]);
    if (activeTouches.size > 2) return cameraControls.orbit(current.x - previous.x, current.y - previous.y);
    cameraControls.pan(current.x - previous.x, current.y - previous.y);
    cameraControls.zoom(current, previous.span / current.span);
    cameraControls.twist(current.angle - previous.angle);
  }

  function removeTouches(touches: readonly TouchPoint[]): void {
    for (const touch of touches) {
      if (activeTouches.delete(touch.id) && !isMultiTouch) primaryPointer.release(createSample(touch));
    }
  }

  function cancelTouches(): void {
    if (activeTouches.size > 0) primaryPointer.cancel();
    activeTouches.clear();
  }

  return { addTouches, moveTouches, removeTouches, cancelTouches };
}
