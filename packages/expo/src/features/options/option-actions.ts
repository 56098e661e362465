import {
  chooseComparisonPair,
  createCopyToOptionEdits,
  duplicateOption,
  type ComparisonPair,
} from '@basswood/core/options';
import { listOptions, type Option } from '@basswood/core/records';
import type { EditorSession } from '~/features/editor/session/types';
import { createId } from '~/lib/ids';
import { showToast } from '~/lib/toast';

/** Copies an option and switches to the copy. */
export function submitDuplicateOption(session: EditorSession, sourceOptionId: string): void {
  const document = session.getDocument();
  const sourceOption = document.options.get(sourceOptionId);
  if (!sourceOption) return;
  // An unfinished drag is not part of the option.
  session.solids.setPreview(sourceOptionId, null);
  const source = { document, option: sourceOption, solid: session.solids.getSolid(sourceOptionId) };
  const { option, edits } = duplicateOption(source, createId, new Date().toISOString());
  if (!session.submitEdits(edits, { label: 'Duplicate as option' })) return;
  session.switchOption(option.id);
}

export function submitRenameOption(session: EditorSession, optionId: string, name: string): void {
  session.submitEdits([{ op: 'update', entity: 'option', id: optionId, fields: { name } }], {
    label: 'Rename option',
  });
}

export function submitDeleteOption(session: EditorSession, optionId: string): void {
  session.submitEdits([{ op: 'delete', entity: 'option', id: optionId }], { label: 'Delete option' });
}

export function submitCopyToOption(
  session: EditorSession,
  volumeIds: readonly string[],
  target: Option,
): void {
  const source = {
    document: session.getDocument(),
    solid: session.solids.getSolid(session.store.getState().optionId),
  };
  const edits = createCopyToOptionEdits(source, volumeIds, target.id, createId);
  if (session.submitEdits(edits, { label: 'Copy to option' }))
    showToast(`Copied to ${target.name}`, 'success');
}

/** Opens Compare on `pair`, or else on the current option and its nearest relative. */
export function openComparison(session: EditorSession, pair?: ComparisonPair): void {
  const { optionId, comparison, isSunHoursVisible } = session.store.getState();
  const shownPair = pair ?? chooseComparisonPair(listOptions(session.getDocument()), optionId);
  if (!shownPair) return showToast('Compare needs two options. This scene has only one so far.');
  session.store.setState({
    comparison: {
      mode: isSunHoursVisible ? 'sunHours' : 'model',
      maximizedPane: null,
      ...comparison,
      ...shownPair,
    },
    panel: null,
    tool: null,
    selection: [],
  });
}
