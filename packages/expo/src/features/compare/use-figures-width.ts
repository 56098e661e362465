import { SIZES } from '@basswood/config/tokens';
import { useEditorState } from '~/features/editor/session/hooks';
import { useLayout } from '~/lib/use-layout';

/** Returns the width that the wide layout leaves for Compare's figures beside an open panel. */
export function useFiguresWidth(): number {
  const hasPanel = useEditorState((state) => state.panel !== null);
  return useLayout().width - (hasPanel ? SIZES.panelWidth + 2 * SIZES.gutter : 0);
}
