import { listOptions, type SceneDocument } from '@basswood/core/records';
import { shallow } from 'zustand/vanilla/shallow';
import type { EditorState } from '~/store/editor-store';

/** Drops what `state` refers to that is deleted, and any editing tool of a viewer. Returns `state` itself if unchanged. */
export function reconcileState(state: EditorState, document: SceneDocument, canEdit: boolean): EditorState {
  const { options, volumes } = document;
  const { comparison } = state;
  const optionId = options.has(state.optionId) ? state.optionId : listOptions(document)[0].id;
  const selection = state.selection.filter((id) => volumes.get(id)?.optionId === optionId);
  const hasBothOptions =
    comparison && options.has(comparison.beforeOptionId) && options.has(comparison.afterOptionId);
  const nextState: EditorState = {
    ...state,
    optionId,
    selection: selection.length === state.selection.length ? state.selection : selection,
    comparison: hasBothOptions ? comparison : null,
    tool: canEdit || state.tool === 'measure' ? state.tool : null,
  };
  return shallow(state, nextState) ? state : nextState;
}
