import { getFieldOfView, type CameraPose } from '@basswood/core/camera';
import { computeBounds, getBoundsCenter, toRadians } from '@basswood/core/math';
import { canEditScene, type SketchStroke, type SunArea } from '@basswood/core/records';
import { canBecomeSunArea, createSunArea, createSunStudyFields, type StudyRegion } from '@basswood/core/sun';
import type { EditorSession } from '~/features/editor/session/types';
import { createId } from '~/lib/ids';
import { showToast } from '~/lib/toast';
import { getSunStore, type SunSetting, type SunState } from './sun-store';

/** A camera nearer than this fraction of the distance that frames the sun's path is studying a detail. */
const DETAIL_DISTANCE_RATIO = 0.25;
const PATH_FIT_MARGIN = 1.25;
/** Steep enough to see into a street or a court. */
const AREA_VIEW_ELEVATION = toRadians(55);

/** Shows a time during a drag, without saving it. */
export function previewMinutes(session: EditorSession, minutes: number): void {
  getSunStore(session).setState({ minutes, isPlaying: false });
}

/** Applies `changes`. An editor's setting is saved as what the study next opens with. */
export function commitSunSetting(session: EditorSession, changes: Partial<SunSetting> = {}): void {
  const sunStore = getSunStore(session);
  sunStore.setState({ ...changes, isPlaying: false });
  const { day, date, minutes } = sunStore.getState();
  if (!day || !canEditScene(session.client.getStatus().role)) return;
  const fields = createSunStudyFields({ date, minutes }, day.site.zone);
  session.submitEdits([{ op: 'update', entity: 'sunStudy', fields }], {
    label: 'Sun time',
    isViewSetting: true,
  });
}

export function setSunMode(session: EditorSession, mode: SunState['mode']): void {
  const { comparison } = session.store.getState();
  if (comparison) {
    session.store.setState({ comparison: { ...comparison, mode: mode === 'sunHours' ? mode : 'model' } });
  } else {
    getSunStore(session).setState({ mode });
  }
}

export function endSunStudy(session: EditorSession): void {
  getSunStore(session).setState({ isActive: false, isPlaying: false, probe: null });
}

export function submitSunAreas(session: EditorSession, update: (areas: SunArea[]) => SunArea[]): void {
  const sunAreas = update(session.getDocument().scene.sunAreas);
  session.submitEdits([{ op: 'update', entity: 'scene', fields: { sunAreas } }], { label: 'Sun area' });
}

export function openNewAreaDialog(session: EditorSession, loop: SketchStroke): void {
  const areaCount = session.getDocument().scene.sunAreas.length;
  const name = areaCount === 0 ? 'Garden' : `Area ${areaCount + 1}`;
  session.store.setState({ panel: 'sun' });
  if (!canBecomeSunArea(loop)) return showToast('That loop is too small for a sun area.');
  getSunStore(session).setState({ editedArea: createSunArea(createId(), name, loop) });
}

function frameRegion(pose: CameraPose, { centerX, centerY, radius }: StudyRegion): CameraPose {
  const distance = (PATH_FIT_MARGIN * radius) / Math.sin(getFieldOfView(pose) / 2);
  return { ...pose, target: [centerX, centerY, radius / 4], distance };
}

/** Looks down on `area` from its own side of the design. */
export function revealSunArea(session: EditorSession, area: SunArea): void {
  const { region } = getSunStore(session).getState();
  if (!region) return;
  session.store.setState({ isWalking: false });
  const pose = session.camera.getFinalPose();
  const center = getBoundsCenter(computeBounds(area.points)!);
  if (pose.isOrthographic) return session.camera.animateToPose({ ...pose, target: center });
  const azimuth = Math.atan2(center[1] - region.centerY, center[0] - region.centerX);
  session.camera.animateToPose({ ...frameRegion(pose, region), azimuth, elevation: AREA_VIEW_ELEVATION });
}

/** Pulls an overview back until the sun's path is in view. A close-up, a section and Walk keep their camera. */
export function revealSunPath(session: EditorSession): void {
  const { region } = getSunStore(session).getState();
  const pose = session.camera.getFinalPose();
  if (!region || pose.isOrthographic || session.store.getState().clipPlane) return;
  const overviewPose = frameRegion(pose, region);
  const { distance } = overviewPose;
  if (pose.distance < DETAIL_DISTANCE_RATIO * distance || pose.distance >= distance) return;
  session.camera.animateToPose(overviewPose);
}
