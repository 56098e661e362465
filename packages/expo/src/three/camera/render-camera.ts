import { getCameraAxes, getEyePosition, type ViewProjection } from '@basswood/core/camera';
import { listBoundsCorners, toDegrees, type Bounds } from '@basswood/core/math';
import { OrthographicCamera, PerspectiveCamera, Vector3, type Camera } from 'three';

const MIN_NEAR_DISTANCE = 0.1;
const NEAR_DISTANCE_RATIO = 0.06;
/** Room, in metres, for strokes, guides and cursors that lie outside the scene's bounds. */
const MIN_DEPTH_MARGIN = 100;

/** Android's depth buffer has 16 bits, so the range is kept as tight as the view allows. */
function fitDepthRange(view: ViewProjection, bounds: Bounds | null): { near: number; far: number } {
  const { distance, isOrthographic } = view.pose;
  const depths = [distance, ...(bounds ? listBoundsCorners(bounds).map(view.measureDepth) : [])];
  const margin = Math.max(MIN_DEPTH_MARGIN, 2 * distance);
  const near = isOrthographic
    ? Math.min(...depths) - margin
    : Math.max(MIN_NEAR_DISTANCE, distance * NEAR_DISTANCE_RATIO);
  return { near, far: Math.max(...depths) + margin };
}

/** Returns a function that configures a three camera to match a `ViewProjection`. */
export function createCameraUpdater(): (view: ViewProjection, bounds: Bounds | null) => Camera {
  const perspectiveCamera = new PerspectiveCamera();
  const orthographicCamera = new OrthographicCamera();

  return function updateCamera(view, bounds) {
    const { pose, width, height, center } = view;
    const metresPerPoint = view.getMetresPerPoint(pose.distance);
    perspectiveCamera.fov = toDegrees(2 * Math.atan(height / 2 / view.focalLength));
    orthographicCamera.right = (width / 2) * metresPerPoint;
    orthographicCamera.left = -orthographicCamera.right;
    orthographicCamera.top = (height / 2) * metresPerPoint;
    orthographicCamera.bottom = -orthographicCamera.top;

    const camera = pose.isOrthographic ? orthographicCamera : perspectiveCamera;
    const { up, forward } = getCameraAxes(pose);
    camera.position.fromArray(getEyePosition(pose));
    camera.up.fromArray(up);
    camera.lookAt(new Vector3(...forward).add(camera.position));
    camera.updateMatrixWorld();
    Object.assign(camera, fitDepthRange(view, bounds));
    camera.setViewOffset(width, height, width / 2 - center.x, height / 2 - center.y, width, height);
    return camera;
  };
}
