import type { EditorSession } from '~/features/editor/session/types';
import type { Comparison } from '~/store/editor-store';

export function updateComparison({ store }: EditorSession, fields: Partial<Comparison>): void {
  store.setState(({ comparison }) => ({ comparison: comparison && { ...comparison, ...fields } }));
}

export function closeComparison({ store }: EditorSession): void {
  store.setState({ comparison: null });
}

/** Choosing the option that the other pane shows swaps the two. */
export function setPaneOption(session: EditorSession, role: 'before' | 'after', optionId: string): void {
  const { comparison } = session.store.getState();
  if (!comparison) return;
  const [ownField, otherField] =
    role === 'before'
      ? (['beforeOptionId', 'afterOptionId'] as const)
      : (['afterOptionId', 'beforeOptionId'] as const);
  const otherOptionId = comparison[otherField] === optionId ? comparison[ownField] : comparison[otherField];
  updateComparison(session, { [ownField]: optionId, [otherField]: otherOptionId });
}
