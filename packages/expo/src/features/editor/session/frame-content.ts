import { mergeBounds } from '@basswood/core/math';
import { getPaneOptionId, type PaneRole } from '~/store/editor-store';
import type { FrameContent } from '~/three/types';
import type { EditorSession } from './types';

/** Evaluates the pane's solid for at most `budgetMs`, and returns what is ready and the fraction done. */
export function advanceFrameContent(
  session: EditorSession,
  role: PaneRole,
  budgetMs: number,
): { content: FrameContent; progress: number } {
  const state = session.store.getState();
  const optionId = getPaneOptionId(state, role);
  const solid = session.solids.getSolid(optionId);
  const deadline = performance.now() + budgetMs;
  const progress = solid.advanceEvaluation(() => performance.now() > deadline);
  const isSolidReady = progress === 1;
  const { chunks } = isSolidReady ? solid.display() : solid.getReadyDisplay();
  const chunkBounds = chunks.map((chunk) => chunk.bounds);
  const content: FrameContent = {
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
  return { content, progress };
}
