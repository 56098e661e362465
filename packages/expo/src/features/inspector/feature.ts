import type { EditorFeature } from '~/features/editor/session/types';
import { InspectorOpener } from './InspectorOpener';
import { InspectorPanel } from './InspectorPanel';
import { VolumesPanel } from './VolumesPanel';

export const inspectorFeature: EditorFeature = {
  panels: { inspector: InspectorPanel, volumes: VolumesPanel },
  ScreenOverlay: InspectorOpener,
};
