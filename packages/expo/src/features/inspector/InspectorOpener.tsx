import { useEffect } from 'react';
import { useEditorState, useSession } from '~/features/editor/session/hooks';
import { useLayout } from '~/lib/use-layout';

/** On a wide screen a new selection opens the inspector, unless another panel is open. An empty one closes it. */
export function InspectorOpener(): null {
  const { store } = useSession();
  const { isWide } = useLayout();
  const selection = useEditorState((state) => state.selection);

  useEffect(() => {
    const { panel, comparison } = store.getState();
    if (selection.length === 0 && panel === 'inspector') store.setState({ panel: null });
    if (selection.length > 0 && panel === null && isWide && !comparison)
      store.setState({ panel: 'inspector' });
  }, [store, selection, isWide]);
  return null;
}
