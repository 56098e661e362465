import { getCameraAxes, getEyePosition } from '@basswood/core/camera';
import {
  clampValue,
  dotVectors,
  getAxis,
  getOrigin,
  measureDistance,
  offsetPoint,
  type Transform,
} from '@basswood/core/math';
import type { CameraRig } from '~/three/camera/camera-rig';

/** In real metres. */
const WORKING_DISTANCE = 1;
const MAX_DRIFT_DISTANCE = 0.15;
const MIN_GAZE_COSINE = 0.97;

/**
 * Keeps the editor's camera near the head, because the grid step, the size of handles and the sharpest
 * shadows derive from it. Small movements are ignored, so that those do not flicker.
 */
export function followHead(camera: CameraRig, head: Transform, scale: number): void {
  const pose = camera.getPose();
  const eye = getOrigin(head);
  const backward = getAxis(head, 2);
  const isNear = measureDistance(getEyePosition(pose), eye) < MAX_DRIFT_DISTANCE * scale;
  if (isNear && -dotVectors(getCameraAxes(pose).forward, backward) > MIN_GAZE_COSINE) return;

  const distance = scale === 1 ? 0 : WORKING_DISTANCE * scale;
  camera.setPose({
    target: offsetPoint(eye, backward, -distance),
    azimuth: Math.atan2(backward[1], backward[0]),
    elevation: Math.asin(clampValue(backward[2], -1, 1)),
    distance,
    isOrthographic: false,
  });
}
