import {
  dragOrbitPose,
  getCameraAxes,
  isFirstPerson,
  orbitPose,
  panPose,
  zoomPose,
  type CameraPose,
  type ScreenPoint,
} from '@basswood/core/camera';
import { dotVectors, intersectRayPlane, type Vec3 } from '@basswood/core/math';
import { getPaneOptionId } from '~/store/editor-store';
import type { EditorSession } from '../session/types';
import type { PaneController } from '../viewport/pane-controller';
import type { CameraControls } from './types';

/** Ground near the horizon is too far away to zoom toward. */
const MAX_PIVOT_DEPTH_RATIO = 3;

export function createCameraControls(session: EditorSession, pane: PaneController): CameraControls {
  const { camera } = session;

  function updateOverview(getNextPose: (pose: CameraPose) => CameraPose): void {
    const pose = camera.getFinalPose();
    if (!isFirstPerson(pose)) camera.setPose(getNextPose(pose));
  }

  function findZoomPivot(screenPoint: ScreenPoint): Vec3 {
    const view = pane.getView();
    const ray = view.getRay(screenPoint);
    const { point } = session.pickSurface(getPaneOptionId(session.store.getState(), pane.role), ray);
    if (point && view.measureDepth(point) < MAX_PIVOT_DEPTH_RATIO * view.pose.distance) return point;
    const { forward } = getCameraAxes(view.pose);
    return (
      intersectRayPlane(ray, { normal: forward, offset: dotVectors(forward, view.pose.target) }) ??
      view.pose.target
    );
  }

  function pan(deltaX: number, deltaY: number): void {
    updateOverview((pose) => {
      const metresPerPoint = pane.getView().getMetresPerPoint(pose.distance);
      return panPose(pose, -deltaX * metresPerPoint, deltaY * metresPerPoint);
    });
  }

  function orbit(deltaX: number, deltaY: number): void {
    const pose = camera.getFinalPose();
    if (pose.isOrthographic) pan(deltaX, deltaY);
    else camera.setPose(dragOrbitPose(pose, deltaX, deltaY));
  }

  return {
    orbit,
    pan,
    zoom: (screenPoint, factor) =>
      updateOverview((pose) => zoomPose(pose, findZoomPivot(screenPoint), factor)),
    twist: (angle) => updateOverview((pose) => orbitPose(pose, angle, 0)),
  };
}
