import type { ScreenPoint } from '@basswood/core/camera';

export interface PointerSample extends ScreenPoint {
  isTouch: boolean;
  isShiftPressed: boolean;
  isAltPressed: boolean;
}

/** One finger or the left mouse button. */
export interface PrimaryPointer {
  press(sample: PointerSample): void;
  /** Also called for a hovering mouse. */
  move(sample: PointerSample): void;
  release(sample: PointerSample): void;
  cancel(): void;
  /** A hovering mouse has left the viewport. */
  leave(): void;
}

/** Deltas are in layout points. */
export interface CameraControls {
  orbit(deltaX: number, deltaY: number): void;
  pan(deltaX: number, deltaY: number): void;
  /** A `factor` below 1 moves toward what is under `screenPoint`. */
  zoom(screenPoint: ScreenPoint, factor: number): void;
  /** Turns the model clockwise on screen by `angle` radians. */
  twist(angle: number): void;
}
