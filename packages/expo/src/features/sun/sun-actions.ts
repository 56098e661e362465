import { getFieldOfView } from '@basswood/core/camera';
import { canEditScene, type SunArea } from '@basswood/core/records';
import { createSunStudyFields } from '@basswood/core/sun';
import type { EditorSession } from '~/features/editor/session/types';
import { getSunStore, type SunSetting, type SunState } from './sun-store';

/** A camera nearer than this fraction of the distance that frames the sun's path is studying a detail. */
const DETAIL_DISTANCE_RATIO = 0.25;
const PATH_FIT_MARGIN = 1.25;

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

/** Pulls an overview back until the sun's path is in view. A close-up, a section and Walk keep their camera. */
export function revealSunPath(session: EditorSession): void {
  const { region } = getSunStore(session).getState();
  const pose = session.camera.getFinalPose();
  if (!region || pose.isOrthographic || session.store.getState().clipPlane) return;
  const { centerX, centerY, radius } = region;
  const distance = (PATH_FIT_MARGIN * radius) / Math.sin(getFieldOfView(pose) / 2);
  if (pose.distance < DETAIL_DISTANCE_RATIO * distance || pose.distance >= distance) return;
  session.camera.animateToPose({ ...pose, target: [centerX, centerY, radius / 4], distance });
}
