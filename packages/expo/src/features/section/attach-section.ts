import { getClipPlane, isFloorPlan } from '@basswood/core/section';
import type { EditorSession } from '~/features/editor/session/types';
import type { EditorState } from '~/store/editor-store';
import { createPlanSetting, setStraightOn, showSection } from './section-actions';
import { getSectionStore, selectSetting, type SectionSetting, type SectionState } from './section-store';
import { attachStraightOnCamera } from './straight-on-camera';

/** Keeps the editor's clip plane, its plan view and the camera in step with the section. */
export function attachSection(session: EditorSession): () => void {
  const sectionStore = getSectionStore(session);
  let clippedSetting: SectionSetting | null = null;

  function updateClipPlane(): void {
    const { isWalking, panel } = session.store.getState();
    const setting = selectSetting(sectionStore.getState());
    // Walls that end at chest height would make Walk useless, so it shows the whole model.
    const activeSetting = setting.enabled && (!isWalking || panel === 'section') ? setting : null;
    if (activeSetting === clippedSetting) return;
    clippedSetting = activeSetting;
    session.store.setState({ clipPlane: activeSetting && getClipPlane(activeSetting) });
  }

  function enterPlanView(): void {
    const { ownSetting } = sectionStore.getState();
    const isPlanAlready = ownSetting.enabled && isFloorPlan(ownSetting);
    sectionStore.setState({
      planSetting: isPlanAlready ? ownSetting : createPlanSetting(session),
      isStraightOn: true,
    });
  }

  function handleEditorChange(state: EditorState, previousState: EditorState): void {
    const hasLeftPlanView =
      !state.isPlanView && previousState.isPlanView && sectionStore.getState().planSetting !== null;
    if (hasLeftPlanView || (state.isWalking && !previousState.isWalking)) setStraightOn(session, false);
    if (state.isPlanView && !previousState.isPlanView) enterPlanView();
    if (state.panel === 'section' && previousState.panel !== 'section') showSection(session);
    updateClipPlane();
  }

  function handleSectionChange(state: SectionState, previousState: SectionState): void {
    if (previousState.planSetting && !state.planSetting) session.store.setState({ isPlanView: false });
    updateClipPlane();
  }

  updateClipPlane();
  const cleanups = [
    session.store.subscribe(handleEditorChange),
    sectionStore.subscribe(handleSectionChange),
    attachStraightOnCamera(session),
  ];
  return () => cleanups.forEach((cleanup) => cleanup());
}
