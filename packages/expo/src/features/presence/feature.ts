import type { EditorFeature } from '~/features/editor/session/types';
import { createPreviewLayer } from '~/three/presence/preview-layer';
import { ParticipantsPanel } from './ParticipantsPanel';
import { PeerCursors } from './PeerCursors';
import { listPeers, requestFramesForPeers } from './peers';

export const presenceFeature: EditorFeature = {
  panels: { participants: ParticipantsPanel },
  attach: requestFramesForPeers,
  createLayers: (session, context) => [createPreviewLayer(context, () => listPeers(session))],
  PaneOverlay: PeerCursors,
};
