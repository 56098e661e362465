import { createEdits, createPatch, findPatchError, haveSameShape, type VolumePatch } from '../editing';
import { listOptionStrokes, type ToolId, type Volume } from '../records';
import type { SnapScene } from '../snapping';
import { createDefaultSettings } from './settings';
import type { Draft, ToolContext, ToolState } from './state';
import { createIdleState } from './toolbox';
import type { ToolHost } from './types';

/** Holds the current tool state, and keeps the preview in step with it. */
export interface StateMachine {
  context: ToolContext;
  getToolId(): ToolId | null;
  getState(): ToolState;
  /** Returns the last committed gesture, for as long as typing a value may still revise it. */
  getRevisableDraft(): Draft | null;
  forgetRevisableDraft(): void;
  /** Runs `getNextState` on the solid without the preview. Null keeps the current state. */
  transition(getNextState: (state: ToolState) => ToolState | null | undefined): void;
  /** Follows a change of the document, the option or the selection that the tools did not make. */
  refresh(): void;
}

interface Commit {
  draft: Draft;
  records: Volume[];
  selection: readonly string[];
}

function createSnapScene(host: ToolHost): SnapScene {
  return {
    solid: host.getSolid(),
    clip: host.getClipPlane(),
    grid: host.getGrid(),
    units: host.getDocument().scene.units,
    listStrokes: () => listOptionStrokes(host.getDocument(), host.getOptionId()),
    castReferenceRay: host.castReferenceRay,
  };
}

export function createStateMachine(host: ToolHost, onChange: () => void): StateMachine {
  let toolId: ToolId | null = null;
  let settings = createDefaultSettings(host.getDocument().scene.units);
  let preview: VolumePatch | null = null;
  let lastCommit: Commit | null = null;
  let isTransitioning = false;
  let optionId = host.getOptionId();
  let selection = host.getSelection();

  const context: ToolContext = {
    host,
    getScene: () => createSnapScene(host),
    getSettings: () => settings,
    changeSettings(changes) {
      settings = { ...settings, ...changes };
    },
    reset: () => createIdleState(context, toolId),
    switchTool(nextToolId) {
      toolId = nextToolId;
      lastCommit = null;
      return context.reset();
    },
    commit,
  };
  let state = context.reset();

  function commit(draft: Draft): ToolState {
    const solid = host.getSolid();
    const patch = createPatch(solid, draft.changes);
    const edits = createEdits(solid, patch).concat(draft.otherEdits ?? []);
    if (edits.length === 0 || host.submitEdits(edits, draft.label)) {
      const subjectIds = draft.subjectIds?.filter((id) => host.getDocument().volumes.has(id));
      if (subjectIds && subjectIds.join() !== host.getSelection().join()) host.setSelection(subjectIds);
      lastCommit = { draft, records: patch.put, selection: host.getSelection() };
    }
    return context.reset();
  }

  function transition(getNextState: Parameters<StateMachine['transition']>[0]): void {
    isTransitioning = true;
    try {
      if (preview) host.setPreview(null);
      const next = getNextState(state) ?? state;
      const patch = next.draft ? createPatch(host.getSolid(), next.draft.changes) : null;
      // A drag stops at a limit: a step that would make a volume invalid is not taken.
      if (!patch || !findPatchError(patch)) [state, preview] = [next, patch];
      if (preview) host.setPreview(preview);
    } finally {
      isTransitioning = false;
    }
    optionId = host.getOptionId();
    selection = host.getSelection();
    onChange();
  }

  function isUnchanged({ records, selection: committedSelection }: Commit): boolean {
    const { volumes } = host.getDocument();
    const isStored = (record: Volume): boolean =>
      volumes.has(record.id) && haveSameShape(volumes.get(record.id) as Volume, record);
    return committedSelection === host.getSelection() && records.every(isStored);
  }

  function refresh(): void {
    if (isTransitioning) return;
    const hasOptionChanged = optionId !== host.getOptionId();
    if (lastCommit && (hasOptionChanged || !isUnchanged(lastCommit))) lastCommit = null;
    const subject = state.draft?.changes.create ? undefined : state.draft?.changes.update?.[0];
    const isSubjectDeleted = subject && !host.getDocument().volumes.has(subject.volume.id);
    const shouldReset =
      hasOptionChanged || isSubjectDeleted || (state.isIdle && selection !== host.getSelection());
    const next = shouldReset ? context.reset() : state.onDocumentChange?.();
    if (next) transition(() => next);
    else onChange();
  }

  return {
    context,
    getToolId: () => toolId,
    getState: () => state,
    getRevisableDraft: () => lastCommit?.draft ?? null,
    forgetRevisableDraft() {
      lastCommit = null;
    },
    transition,
    refresh,
  };
}
