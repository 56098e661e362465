import { isClosedStroke, type SketchStroke } from '@basswood/core/records';
import type { EditorSession } from '~/features/editor/session/types';
import { getToolController } from '~/features/tools/tool-controller';
import { showToast } from '~/lib/toast';

/** Starts the Sketch tool, and passes the first loop that this person closes to `onLoopClosed`. Leaving the tool cancels. */
export function startLoopSketch(session: EditorSession, onLoopClosed: (loop: SketchStroke) => void): void {
  const { client, store } = session;
  const tools = getToolController(session);
  const { sketchMode } = tools.getSettings();
  const existingIds = new Set(session.getDocument().strokes.keys());
  tools.changeSettings({ sketchMode: 'straight' });
  store.setState({ tool: 'sketch', panel: null, comparison: null, selection: [] });
  showToast('Mark each corner, then the first one again.');

  const unsubscribeFromChanges = client.subscribe('change', ({ stroke }) => {
    const loop = stroke.put.find((candidate) => !existingIds.has(candidate.id) && isClosedStroke(candidate));
    // A local edit is still queued when its change is emitted.
    const isLocal = client.getStatus().pendingGestureCount > 0;
    if (!loop || !isLocal) return;
    // The tool emits this change from inside its gesture, which must end before the tool does.
    queueMicrotask(() => {
      store.setState({ tool: null });
      onLoopClosed(loop);
    });
  });

  const unsubscribeFromStore = store.subscribe(({ tool }) => {
    if (tool === 'sketch') return;
    unsubscribeFromChanges();
    unsubscribeFromStore();
    tools.changeSettings({ sketchMode });
  });
}
