import { dotVectors, normalizeVector, offsetPoint, subtractVectors, type Ray, type Vec3 } from '../math';
import { LIMITS } from '../records';
import { getCameraAxes, getEyePosition, getFieldOfView, type CameraPose } from './camera-pose';

/** In layout points from the pane's top left corner. */
export interface ScreenPoint {
  x: number;
  y: number;
}

export interface ViewSize {
  width: number;
  height: number;
}

/** The margins that a sheet and the top bar cover. The target is centered in the rest of the pane. */
export interface ViewInsets {
  top: number;
  right: number;
  bottom: number;
}

export const NO_INSETS: ViewInsets = { top: 0, right: 0, bottom: 0 };

/** An orthographic view also shows what is behind the eye, so its rays start this far back. */
const ORTHOGRAPHIC_RAY_SETBACK = 2 * LIMITS.maxDimension;

/** Converts between scene metres and layout points, in double precision and without a GL context. */
export interface ViewProjection extends ViewSize {
  pose: CameraPose;
  center: ScreenPoint;
  /** In layout points. */
  focalLength: number;
  measureDepth(point: Vec3): number;
  getMetresPerPoint(depth: number): number;
  /** Returns null for a point behind the eye. */
  projectPoint(point: Vec3): ScreenPoint | null;
  getRay(screenPoint: ScreenPoint): Ray;
}

export function createViewProjection(
  pose: CameraPose,
  { width, height }: ViewSize,
  insets: ViewInsets,
): ViewProjection {
  const freeWidth = Math.max(1, width - insets.right);
  const freeHeight = Math.max(1, height - insets.top - insets.bottom);
  const center = { x: freeWidth / 2, y: insets.top + freeHeight / 2 };
  const focalLength = Math.min(freeWidth, freeHeight) / 2 / Math.tan(getFieldOfView(pose) / 2);
  const { right, up, forward } = getCameraAxes(pose);
  const eye = getEyePosition(pose);

  function measureDepth(point: Vec3): number {
    return dotVectors(subtractVectors(point, eye), forward);
  }

  function getMetresPerPoint(depth: number): number {
    return (pose.isOrthographic ? pose.distance : depth) / focalLength;
  }

  function projectPoint(point: Vec3): ScreenPoint | null {
    const metresPerPoint = getMetresPerPoint(measureDepth(point));
    if (metresPerPoint <= 0) return null;
    const fromEye = subtractVectors(point, eye);
    return {
      x: center.x + dotVectors(fromEye, right) / metresPerPoint,
      y: center.y - dotVectors(fromEye, up) / metresPerPoint,
    };
  }

  function unprojectPoint({ x, y }: ScreenPoint, depth: number): Vec3 {
    const metresPerPoint = getMetresPerPoint(depth);
    const onAxis = offsetPoint(eye, forward, depth);
    return offsetPoint(
      offsetPoint(onAxis, right, (x - center.x) * metresPerPoint),
      up,
      (center.y - y) * metresPerPoint,
    );
  }

  function getRay(screenPoint: ScreenPoint): Ray {
    if (pose.isOrthographic)
      return { origin: unprojectPoint(screenPoint, -ORTHOGRAPHIC_RAY_SETBACK), direction: forward };
    return { origin: eye, direction: normalizeVector(subtractVectors(unprojectPoint(screenPoint, 1), eye)) };
  }

  return { pose, width, height, center, focalLength, measureDepth, getMetresPerPoint, projectPoint, getRay };
}
