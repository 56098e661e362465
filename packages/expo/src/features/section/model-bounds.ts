import { mergeBounds, type Bounds } from '@basswood/core/math';
import type { EditorSession } from '~/features/editor/session/types';

const EMPTY_SCENE_BOUNDS: Bounds = { min: [-10, -10, 0], max: [10, 10, 9] };

/** Returns the current option, and in Compare also both compared options. */
export function listShownOptionIds({ store }: EditorSession): string[] {
  const { optionId, comparison } = store.getState();
  return comparison
    ? [...new Set([optionId, comparison.beforeOptionId, comparison.afterOptionId])]
    : [optionId];
}

/** Returns the bounds of the design and its references, so that one plane spans both Compare panes. */
export function getModelBounds(session: EditorSession): Bounds {
  const boundsList = listShownOptionIds(session).flatMap((optionId) => [
    session.solids.getSolid(optionId).getBounds(),
    session.references?.getBounds(optionId),
  ]);
  return mergeBounds(boundsList) ?? EMPTY_SCENE_BOUNDS;
}
