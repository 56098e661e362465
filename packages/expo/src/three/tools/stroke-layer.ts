import { listOptionStrokes } from '@basswood/core/records';
import type { ToolFeedback } from '@basswood/core/tools';
import { Group } from 'three';
import { disposeObject } from '../dispose-object';
import type { Frame, LayerContext, ViewportLayer } from '../types';
import { createWideLines, listPolylineSegments } from '../wide-lines';
import { RENDER_ORDER } from './render-order';
import { skipUnchanged } from './skip-unchanged';

type Stroke = NonNullable<ToolFeedback['draftStroke']>;
type StrokeSetter = (strokes: readonly Stroke[]) => void;

/** Draws strokes into `group` with one draw call for each color and width. */
function createStrokeBatches(group: Group, { clippingPlanes }: LayerContext): StrokeSetter {
  const batches = new Map<string, StrokeSetter>();
  const getBatchKey = ({ color, width }: Stroke): string => `${color}/${width}`;

  function createBatch({ color, width }: Stroke): StrokeSetter {
    const lines = createWideLines({ color, width, clippingPlanes, renderOrder: RENDER_ORDER.stroke });
    group.add(lines.object);
    return skipUnchanged((strokes) =>
      lines.setSegments(strokes.flatMap(({ points }) => listPolylineSegments(points))),
    );
  }

  return skipUnchanged((strokes) => {
    for (const stroke of strokes) {
      if (!batches.has(getBatchKey(stroke))) batches.set(getBatchKey(stroke), createBatch(stroke));
    }
    for (const [key, setStrokes] of batches)
      setStrokes(strokes.filter((stroke) => getBatchKey(stroke) === key));
  });
}

export function createStrokeLayer(context: LayerContext, getFeedback: () => ToolFeedback): ViewportLayer {
  const object = new Group();
  const setStoredStrokes = createStrokeBatches(object, context);
  const setDraftStrokes = createStrokeBatches(object, context);

  function update({ document, optionId }: Frame): void {
    const { draftStroke, erasedStrokeIds } = getFeedback();
    setStoredStrokes(listOptionStrokes(document, optionId).filter(({ id }) => !erasedStrokeIds.includes(id)));
    setDraftStrokes(draftStroke ? [draftStroke] : []);
  }

  return { object, update, dispose: () => disposeObject(object) };
}
