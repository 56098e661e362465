import { SIZES } from '@basswood/config/tokens';
import {
  createViewProjection,
  DEFAULT_POSE,
  fitPose,
  getCameraAxes,
  isFirstPerson,
  type CameraPose,
} from '@basswood/core/camera';
import { getBoundsCenter, getBoundsRadius } from '@basswood/core/math';
import { getSectionFrame, projectBounds } from '@basswood/core/section';
import type { EditorSession } from '~/features/editor/session/types';
import { getModelBounds } from './model-bounds';
import { getSectionStore, selectSetting, type SectionSetting, type SectionState } from './section-store';

/** The share of the free part of the pane that the model fills. The rest holds level marks and controls. */
const FILL_RATIO = { width: 0.7, height: 0.62 };
/** On a wide screen the panel's card covers this much of the pane, so the model keeps as far from both sides. */
const CARD_CLEARANCE = SIZES.panelWidth + 2 * SIZES.gutter;
/** In metres. */
const MIN_FITTED_SIZE = 4;
/** A model that has grown or shrunk by more than this factor no longer suits the earlier camera. */
const MAX_RESTORED_SIZE_RATIO = 1.5;

function createStraightOnPose(session: EditorSession, setting: SectionSetting): CameraPose {
  const frame = getSectionFrame(setting);
  const [normalX, normalY, normalZ] = frame.normal;
  const bounds = getModelBounds(session);
  const pose: CameraPose = {
    target: getBoundsCenter(bounds),
    azimuth:
      setting.axis === 'z' ? session.store.getState().gridAngle - Math.PI / 2 : Math.atan2(normalY, normalX),
    elevation: Math.asin(normalZ),
    distance: 1,
    isOrthographic: true,
  };

  const insets = session.camera.getInsets();
  const view = createViewProjection(pose, getSectionStore(session).getState().paneSize, insets);
  const { min, max } = projectBounds({ ...frame, ...getCameraAxes(pose) }, bounds);
  const freeWidth = 2 * view.center.x;
  const modelWidth = Math.max(
    FILL_RATIO.width * Math.min(freeWidth, 2 * CARD_CLEARANCE),
    freeWidth - 2 * CARD_CLEARANCE,
  );
  const modelHeight = FILL_RATIO.height * 2 * (view.center.y - insets.top);
  const metresPerPoint = Math.max(
    Math.max(MIN_FITTED_SIZE, max[0] - min[0]) / modelWidth,
    Math.max(MIN_FITTED_SIZE, max[1] - min[1]) / modelHeight,
  );
  return { ...pose, distance: metresPerPoint * view.focalLength };
}

/** Changes whenever a straight-on camera has to turn. Null when the camera is free. */
function getViewDirectionKey(state: SectionState): string | null {
  return state.isStraightOn ? getSectionFrame(selectSetting(state)).normal.join() : null;
}

/** Keeps the camera square to the plane while the view is straight on, and restores it afterwards. */
export function attachStraightOnCamera(session: EditorSession): () => void {
  const { camera, store } = session;
  let freePose = DEFAULT_POSE;
  let freeModelRadius = 0;

  function restoreFreePose(): void {
    const bounds = getModelBounds(session);
    const sizeRatio = getBoundsRadius(bounds) / freeModelRadius;
    const needsFit = Math.max(sizeRatio, 1 / sizeRatio) > MAX_RESTORED_SIZE_RATIO;
    camera.animateToPose(needsFit ? fitPose(freePose, bounds) : freePose);
  }

  return getSectionStore(session).subscribe((state, previousState) => {
    if (getViewDirectionKey(state) === getViewDirectionKey(previousState)) return;
    if (!state.isStraightOn) {
      if (!store.getState().isWalking) restoreFreePose();
      return;
    }
    if (store.getState().isWalking) store.setState({ isWalking: false });
    if (!previousState.isStraightOn) {
      const pose = camera.getFinalPose();
      const bounds = getModelBounds(session);
      freePose = isFirstPerson(pose) ? fitPose(DEFAULT_POSE, bounds) : pose;
      freeModelRadius = getBoundsRadius(bounds);
    }
    camera.animateToPose(createStraightOnPose(session, selectSetting(state)));
  });
}
