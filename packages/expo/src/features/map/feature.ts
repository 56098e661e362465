import type { EditorFeature } from '~/features/editor/session/types';
import { createContextMarkLayer } from '~/three/sun/context-mark-layer';
import { getMapStore } from './map-store';
import { MapPanel } from './MapPanel';

export const mapFeature: EditorFeature = {
  panels: { map: MapPanel },
  attach: (session) => getMapStore(session).subscribe(session.requestFrame),
  createLayers: (session, context) => [
    createContextMarkLayer(() => getMapStore(session).getState().selectedBuildingId, context),
  ],
};
