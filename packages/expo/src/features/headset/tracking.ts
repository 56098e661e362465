import { getAxis, getOrigin, scaleVector, type Vec2, type Vec3 } from '@basswood/core/math';
import { Matrix4 } from 'three';

/** Indices of the `xr-standard` gamepad mapping. `primary` is A or X, and `secondary` is B or Y. */
const BUTTON_INDICES = { trigger: 0, grip: 1, primary: 4, secondary: 5 };
type ButtonName = keyof typeof BUTTON_INDICES;

export interface TrackedPose {
  /** In WebXR's frame, with Y up. */
  matrix: Matrix4;
  /** In room coordinates, with Z up. */
  position: Vec3;
  forward: Vec3;
}

export interface Hand extends TrackedPose {
  source: XRInputSource;
  pressedButtons: boolean[];
  /** Rightward and forward, each from -1 to 1. */
  stick: Vec2;
  /** This hand in the previous frame, or null if it was not tracked then. */
  previous: Omit<Hand, 'previous'> | null;
}

export interface Tracking {
  head: TrackedPose;
  hands: Hand[];
}

function toZUp([x, y, z]: Vec3): Vec3 {
  return [x, -z, y];
}

function createTrackedPose({ transform }: XRPose): TrackedPose {
  const matrix = new Matrix4().fromArray(transform.matrix);
  const { elements } = matrix;
  return {
    matrix,
    position: toZUp(getOrigin(elements)),
    forward: toZUp(scaleVector(getAxis(elements, 2), -1)),
  };
}

/** Returns null while the headset has lost its position. */
export function readTracking(
  frame: XRFrame,
  space: XRReferenceSpace,
  previousHands: Hand[],
): Tracking | null {
  const headPose = frame.getViewerPose(space);
  if (!headPose) return null;
  const hands = [...frame.session.inputSources].flatMap((source): Hand | [] => {
    const pose = frame.getPose(source.targetRaySpace, space);
    if (!pose || !source.gamepad) return [];
    const [, , stickX = 0, stickY = 0] = source.gamepad.axes;
    const previous = previousHands.find((hand) => hand.source === source) ?? null;
    // Without this, each frame would keep every earlier frame alive.
    if (previous) previous.previous = null;
    const pressedButtons = source.gamepad.buttons.map((button) => button?.pressed);
    return { ...createTrackedPose(pose), source, pressedButtons, stick: [stickX, -stickY], previous };
  });
  return { head: createTrackedPose(headPose), hands };
}

export function isPressed(hand: Pick<Hand, 'pressedButtons'> | null, button: ButtonName): boolean {
  return hand?.pressedButtons[BUTTON_INDICES[button]] === true;
}

export function wasJustPressed(hand: Hand, button: ButtonName): boolean {
  return isPressed(hand, button) && hand.previous !== null && !isPressed(hand.previous, button);
}
