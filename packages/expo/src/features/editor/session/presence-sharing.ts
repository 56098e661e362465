import type { EditorState } from '~/store/editor-store';
import type { EditorSession } from './types';

/** Tells the other participants which option and tool this person is using. */
export function attachPresenceSharing({ client, store }: EditorSession): () => void {
  function shareState({ optionId, tool }: EditorState): void {
    client.updatePresence({ optionId, activeTool: tool });
  }

  shareState(store.getState());
  return store.subscribe((state, previousState) => {
    if (state.optionId !== previousState.optionId || state.tool !== previousState.tool) shareState(state);
  });
}
