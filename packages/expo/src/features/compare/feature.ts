import type { EditorFeature } from '~/features/editor/session/types';
import { createChangeLayer } from '~/three/compare/change-layer';
import { createFocusLayer } from '~/three/compare/focus-layer';
import { ComparePaneOverlay } from './ComparePaneOverlay';
import { followComparison, getComparisonStore } from './comparison-store';

export const compareFeature: EditorFeature = {
  attach: followComparison,
  createLayers(session, context) {
    const { getState } = getComparisonStore(session);
    return [
      createChangeLayer(context, () => getState().change?.regions),
      createFocusLayer(() => getState().focusedChange),
    ];
  },
  PaneOverlay: ComparePaneOverlay,
};
