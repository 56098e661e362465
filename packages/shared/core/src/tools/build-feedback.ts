import { listVolumeDimensions } from './component/opening-dimensions';
import { formatDimension } from './dimensions';
import type { ToolFeedback } from './feedback';
import { listSelectedVolumes } from './selection';
import type { ActionInput, DimensionInput } from './state';
import type { StateMachine } from './state-machine';

/** Returns the dimensions of the gesture under way, or else of the one just finished, or else of the selection. */
export function listDimensionInputs({
  context,
  getState,
  getToolId,
  getRevisableDraft,
}: StateMachine): DimensionInput[] {
  const state = getState();
  if (!state.isIdle || state.dimensions) return state.dimensions ?? state.draft?.dimensions ?? [];
  const revisable = getRevisableDraft()?.dimensions;
  if (revisable) return revisable;
  const showsSelection =
    (getToolId() === null || getToolId() === 'stretch') && context.host.getSelection().length === 1;
  return showsSelection
    ? listSelectedVolumes(context.host).flatMap((placed) => listVolumeDimensions(context, placed))
    : [];
}

export function listActionInputs({ context, getState, getRevisableDraft }: StateMachine): ActionInput[] {
  const { isIdle, isCommitted, actions = [] } = getState();
  if (!isIdle)
    return isCommitted ? actions : [{ id: 'cancel', label: 'Cancel', onRun: context.reset }, ...actions];
  const followUps = getRevisableDraft()?.followUpActions ?? [];
  return [...followUps, ...actions.filter(({ id }) => !followUps.some((followUp) => followUp.id === id))];
}

export function buildFeedback(machine: StateMachine): ToolFeedback {
  const state = machine.getState();
  const { units } = machine.context.host.getDocument().scene;
  const dimensions = listDimensionInputs(machine);
  // A dimension with several segments labels the edges of a volume, which are drawn already.
  const dimensionLines = dimensions.flatMap(({ segments }) => (segments.length === 1 ? segments : []));
  return {
    hint: state.hint,
    isBusy: !state.isIdle,
    dimensions: dimensions.map(({ id, label, kind, value, segments, onEnter }) => ({
      id,
      label,
      kind,
      value,
      segments,
      text: formatDimension(kind, value, units),
      isEditable: onEnter !== undefined,
    })),
    actions: listActionInputs(machine).map(({ id, label }) => ({ id, label })),
    handles: state.listHandles?.() ?? [],
    activeHandleId: state.activeHandleId ?? null,
    outlines: [...(state.outlines ?? []), ...dimensionLines],
    snap: state.snap ?? null,
    litFace: state.litFace ?? state.draft?.litFace ?? null,
    draftIds: state.draft?.subjectIds ?? [],
    draftStroke: state.draftStroke ?? null,
    erasedStrokeIds: state.erasedStrokeIds ?? [],
  };
}
