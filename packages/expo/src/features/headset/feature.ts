import type { EditorFeature } from '~/features/editor/session/types';
import { listPeers } from '~/features/presence/peers';
import { createAvatarLayer } from '~/three/headset/avatar-layer';
import { VrButton } from './VrButton';

export const headsetFeature: EditorFeature = {
  createLayers: (session) => [createAvatarLayer(() => listPeers(session))],
  PaneOverlay: VrButton,
};
