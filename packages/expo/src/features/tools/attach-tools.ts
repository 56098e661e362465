import { isFreeSnap } from '@basswood/core/snapping';
import type { ToolController } from '@basswood/core/tools';
import type { EditorSession } from '~/features/editor/session/types';
import { playHapticTick } from '~/lib/haptics';
import { showToast } from '~/lib/toast';
import { attachKeyboard } from './keys/keyboard';
import { runKeyCommand } from './keys/key-commands';
import { getToolController } from './tool-controller';

/** The editor's store names the tool for every feature. A tool can also switch itself, so the two follow each other. */
function followEditor(
  { store, client, camera, tapHandler }: EditorSession,
  controller: ToolController,
): (() => void)[] {
  return [
    store.subscribe((state, previous) => {
      if (state.tool !== previous.tool && state.tool !== controller.getTool()) controller.setTool(state.tool);
      if (state.comparison && !previous.comparison) controller.setTool(null);
      if (state.selection !== previous.selection || state.optionId !== previous.optionId)
        controller.refresh();
    }),
    controller.subscribe(() => {
      if (store.getState().tool !== controller.getTool()) store.setState({ tool: controller.getTool() });
    }),
    client.subscribe('change', controller.refresh),
    camera.subscribe(controller.refresh),
    tapHandler.subscribe((handler) => handler && controller.setTool(null)),
  ];
}

/** Calls `onSnap` each time that the pointer catches on something new in the model. */
export function subscribeToSnaps(controller: ToolController, onSnap: () => void): () => void {
  let lastLabel: string | undefined;
  return controller.subscribe(() => {
    const { snap } = controller.getFeedback();
    if (snap && !isFreeSnap(snap) && snap.label !== lastLabel) onSnap();
    lastLabel = snap?.label;
  });
}

function reportFailures({ solids, store, client }: EditorSession): () => void {
  const reportedIds = new Set<string>();
  function reportNewFailures(): void {
    const newIds = [...solids.getSolid(store.getState().optionId).failures.keys()].filter(
      (id) => !reportedIds.has(id),
    );
    if (newIds.length === 0) return;
    for (const id of newIds) reportedIds.add(id);
    showToast(
      `${newIds.length === 1 ? 'A volume' : `${newIds.length} volumes`} could not be built. See Volumes in the menu.`,
      'error',
    );
  }
  reportNewFailures();
  return client.subscribe('change', reportNewFailures);
}

export function attachTools(session: EditorSession): () => void {
  const controller = getToolController(session);
  const cleanups = [
    ...followEditor(session, controller),
    controller.subscribe(session.requestFrame),
    subscribeToSnaps(controller, playHapticTick),
    reportFailures(session),
    attachKeyboard((press) => runKeyCommand(session, press)),
  ];
  return () => cleanups.forEach((cleanup) => cleanup());
}
