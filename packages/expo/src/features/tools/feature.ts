import type { EditorFeature } from '~/features/editor/session/types';
import { createFeedbackLayer } from '~/three/tools/feedback-layer';
import { createSelectionLayer } from '~/three/tools/selection-layer';
import { createStrokeLayer } from '~/three/tools/stroke-layer';
import { attachTools } from './attach-tools';
import { DimensionOverlay } from './dimensions/DimensionOverlay';
import { getToolController } from './tool-controller';

export const toolsFeature: EditorFeature = {
  attach: attachTools,
  createLayers: (session, context) =>
    [createStrokeLayer, createSelectionLayer, createFeedbackLayer].map((createLayer) =>
      createLayer(context, getToolController(session).getFeedback),
    ),
  PaneOverlay: DimensionOverlay,
};
