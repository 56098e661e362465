import { clampValue } from '@basswood/core/math';
import type { View } from 'react-native';
import { PointerType, type GestureTouchEvent } from 'react-native-gesture-handler';
import type { CameraControls, PointerSample, PrimaryPointer } from './types';

const RIGHT_BUTTON_MASK = 2;
const MIDDLE_BUTTON_MASK = 4;
const WHEEL_ZOOM_RATE = 0.0015;
const PINCH_ZOOM_RATE = 0.01;
const MAX_ZOOM_EXPONENT = 0.5;
const TRACKPAD_SWIPE_TIMEOUT_MS = 200;

/** Gesture Handler reports no buttons, modifiers or hover, so `attachMouseInput` handles these events. */
export function isMouseEvent(event: GestureTouchEvent): boolean {
  return event.pointerType === PointerType.MOUSE;
}

export function attachMouseInput(
  view: View,
  primaryPointer: PrimaryPointer,
  cameraControls: CameraControls,
): () => void {
  const element = view as unknown as HTMLElement;
  let previousPosition = { x: 0, y: 0 };
  let lastSwipeTime = -Infinity;

  function createSample(event: MouseEvent): PointerSample {
    return {
      x: event.offsetX,
      y: event.offsetY,
      isTouch: false,
      isShiftPressed: event.shiftKey,
      isAltPressed: event.altKey,
    };
  }

  function handlePointerDown(event: PointerEvent): void {
    if (event.pointerType !== 'mouse') return;
    element.setPointerCapture(event.pointerId);
    previousPosition = createSample(event);
    if (event.button === 0) primaryPointer.press(createSample(event));
  }

  function handlePointerMove(event: PointerEvent): void {
    if (event.pointerType !== 'mouse') return;
    const sample = createSample(event);
    const deltaX = sample.x - previousPosition.x;
    const deltaY = sample.y - previousPosition.y;
    previousPosition = sample;
    if (event.buttons === RIGHT_BUTTON_MASK && !event.shiftKey) cameraControls.orbit(deltaX, deltaY);
    else if (event.buttons & (RIGHT_BUTTON_MASK | MIDDLE_BUTTON_MASK)) cameraControls.pan(deltaX, deltaY);
    else primaryPointer.move(sample);
  }

  function handlePointerUp(event: PointerEvent): void {
    if (event.pointerType === 'mouse') primaryPointer.release(createSample(event));
  }

  function handlePointerLeave(event: PointerEvent): void {
    if (event.pointerType === 'mouse') primaryPointer.leave();
  }

  function handleWheel(event: WheelEvent): void {
    event.preventDefault();
    // Only a trackpad scrolls sideways; a browser reports its pinch as a wheel event with `ctrlKey`.
    if (event.deltaX !== 0) lastSwipeTime = event.timeStamp;
    if (!event.ctrlKey && event.timeStamp - lastSwipeTime < TRACKPAD_SWIPE_TIMEOUT_MS) {
      const moveCamera = event.shiftKey ? cameraControls.orbit : cameraControls.pan;
      return moveCamera(-event.deltaX, -event.deltaY);
    }
    const exponent = event.deltaY * (event.ctrlKey ? PINCH_ZOOM_RATE : WHEEL_ZOOM_RATE);
    cameraControls.zoom(
      createSample(event),
      Math.exp(clampValue(exponent, -MAX_ZOOM_EXPONENT, MAX_ZOOM_EXPONENT)),
    );
  }

  const abortController = new AbortController();
  const options = { signal: abortController.signal, passive: false };
  element.addEventListener('pointerdown', handlePointerDown, options);
  element.addEventListener('pointermove', handlePointerMove, options);
  element.addEventListener('pointerup', handlePointerUp, options);
  element.addEventListener('pointerleave', handlePointerLeave, options);
  element.addEventListener('pointercancel', primaryPointer.cancel, options);
  element.addEventListener('wheel', handleWheel, options);
  // A browser would otherwise swallow the tap that follows a fling, and click whatever appears under a finger.
  for (const type of ['contextmenu', 'touchmove', 'touchend']) {
    element.addEventListener(type, (event) => event.cancelable && event.preventDefault(), options);
  }
  return () => abortController.abort();
}
