import { getCameraAxes } from '@basswood/core/camera';
import { dotVectors } from '@basswood/core/math';
import { canEditScene, sectionSchema, type Result } from '@basswood/core/records';
import {
  getCenterOffset,
  getOffsetDirection,
  listLevels,
  listPlanHeights,
  renameRoom,
  type Room,
} from '@basswood/core/section';
import type { EditorSession } from '~/features/editor/session/types';
import { getModelBounds } from './model-bounds';
import { roundOffset } from './offset-snapping';
import { getSectionStore, selectSetting, type SectionSetting } from './section-store';

/** Returns a plan of the selection's storey, or else of the ground floor. */
export function createPlanSetting({ store, solids, getDocument }: EditorSession): SectionSetting {
  const { optionId, selection } = store.getState();
  const solid = solids.getSolid(optionId);
  const heights = listPlanHeights(solid, listLevels(solid), getDocument().scene.units);
  const base = solid.getPlacedVolume(selection[0])?.bounds.min[2] ?? 0;
  const offset = heights.find((height) => height > base) ?? heights[heights.length - 1];
  return { axis: 'z', offset, enabled: true, flipped: false, turn: 0 };
}

/** Saves an editor's section as what the scene next opens with. */
export function saveSection(session: EditorSession): void {
  const { ownSetting, planSetting } = getSectionStore(session).getState();
  if (planSetting || !canEditScene(session.client.getStatus().role)) return;
  session.submitEdits([{ op: 'update', entity: 'section', fields: ownSetting }], {
    label: 'Section',
    isViewSetting: true,
  });
}

/** One step of a drag. `saveSection` follows on release. */
export function movePlane(session: EditorSession, offset: number): Result {
  if (!sectionSchema.shape.offset.safeParse(offset).success) {
    return { ok: false, reason: 'Keep within 10 km of the origin.' };
  }
  getSectionStore(session).setState(({ ownSetting, planSetting }) =>
    planSetting
      ? { planSetting: { ...planSetting, offset } }
      : { ownSetting: { ...ownSetting, offset, enabled: true }, isPlaced: true },
  );
  return { ok: true, value: undefined };
}

export function setOffset(session: EditorSession, offset: number): Result {
  const result = movePlane(session, offset);
  if (result.ok) saveSection(session);
  return result;
}

/** Changes and saves the section. In plan view, the plan becomes this person's section first. */
export function updateSection(session: EditorSession, fields: Partial<SectionSetting>): void {
  getSectionStore(session).setState((state) => {
    const ownSetting = { ...selectSetting(state), enabled: true, ...fields };
    return {
      ownSetting,
      isPlaced: true,
      planSetting: null,
      isStraightOn: state.isStraightOn && ownSetting.enabled,
    };
  });
  saveSection(session);
}

/** A vertical plane starts through the middle of the model, with its cut facing the camera. */
export function setAxis(session: EditorSession, axis: SectionSetting['axis'], turn: number): void {
  if (axis === 'z') return updateSection(session, { ...createPlanSetting(session), turn });
  const { forward, up } = getCameraAxes(session.camera.getFinalPose());
  const direction = getOffsetDirection({ axis, turn });
  // From straight above, the top of the screen is the direction of view. A tie looks along the axis.
  const flipped = dotVectors(direction, forward) + dotVectors(direction, up) > -1e-6;
  updateSection(session, {
    axis,
    turn,
    flipped,
    offset: roundOffset(
      getCenterOffset({ axis, turn }, getModelBounds(session)),
      session.getDocument().scene.units,
    ),
  });
}

/** Turns the section on, as a plan if it has never been placed. */
export function showSection(session: EditorSession): void {
  const state = getSectionStore(session).getState();
  if (!selectSetting(state).enabled) updateSection(session, state.isPlaced ? {} : createPlanSetting(session));
}

export function setStraightOn(session: EditorSession, isStraightOn: boolean): void {
  getSectionStore(session).setState({ isStraightOn, planSetting: null });
  if (isStraightOn) showSection(session);
}

export function saveRoomName(
  session: EditorSession,
  optionId: string,
  room: Room,
  name: string,
  newId: string,
): Result {
  const option = session.getDocument().options.get(optionId);
  if (!option) return { ok: false, reason: 'This option has been deleted.' };
  const roomNames = renameRoom(option.roomNames, room, name, newId);
  return session.client.submitEdits(
    [{ op: 'update', entity: 'option', id: optionId, fields: { roomNames } }],
    { label: 'Name room' },
  );
}
