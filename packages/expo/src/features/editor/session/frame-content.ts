import { mergeBounds } from '@basswood/core/math';
import { getPaneOptionId, type PaneRole } from '~/store/editor-store';
import type { FrameContent } from '~/three/types';
import type { EditorSession } from './types';

export function getFrameContent(session: EditorSession, role: PaneRole, isSolidReady: boolean): FrameContent {
  const state = session.store.getState();
  const optionId = getPaneOptionId(state, role);
  const solid = session.solids.getSolid(optionId);
  const { chunks } = isSolidReady ? solid.display() : solid.getReadyDisplay();
  const chunkBounds = chunks.map((chunk) => chunk.bounds);
  return {
    document: session.getDocument(),
    state,
    role,
    optionId,
    solid,
    isSolidReady,
    chunks,
    sceneBounds: mergeBounds([solid.getBounds(), session.references?.getBounds(optionId), ...chunkBounds]),
    referenceVersion: session.references?.getVersion() ?? 0,
  };
}
