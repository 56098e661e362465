import type { EditorFeature, EditorSession } from '~/features/editor/session/types';
import { createCutLayer } from '~/three/section/cut-layer';
import { createPlaneLayer, type PlaneGuides } from '~/three/section/plane-layer';
import { attachSection } from './attach-section';
import { attachMeasurements, getMeasurementStore } from './measurements';
import { RoomNameDialog } from './RoomNameDialog';
import { getActiveSetting, getSectionStore, selectIsPlaneShown } from './section-store';
import { SectionOverlay } from './SectionOverlay';
import { SectionPanel } from './SectionPanel';

function getPlaneGuides(session: EditorSession, optionId: string): PlaneGuides | null {
  const placement = getActiveSetting(session);
  const { bounds, byOptionId } = getMeasurementStore(session).getState();
  const measurements = byOptionId.get(optionId);
  if (!placement || !measurements) return null;
  if (getSectionStore(session).getState().isStraightOn)
    return { placement, bounds, levels: measurements.levels };
  return selectIsPlaneShown(session.store.getState()) ? { placement, bounds, levels: null } : null;
}

export const sectionFeature: EditorFeature = {
  panels: { section: SectionPanel },
  attach(session) {
    const cleanups = [attachSection(session), attachMeasurements(session)];
    return () => cleanups.forEach((cleanup) => cleanup());
  },
  createLayers: (session) => [
    createCutLayer(() => getActiveSetting(session)),
    createPlaneLayer((optionId) => getPlaneGuides(session, optionId)),
  ],
  PaneOverlay: SectionOverlay,
  ScreenOverlay: RoomNameDialog,
};
