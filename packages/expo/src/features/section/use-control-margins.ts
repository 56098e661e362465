import { SIZES } from '@basswood/config/tokens';
import type { EdgeInsets } from 'react-native-safe-area-context';
import { useEditorState } from '~/features/editor/session/hooks';
import { useEditorLayout } from '~/features/editor/use-editor-layout';
import { usePane } from '~/features/editor/viewport/use-pane';

const GAP = 8;
const RAIL_WIDTH = SIZES.touchTarget + GAP;
/** The tool dock, with the hint and the buttons above it. */
const DOCK_HEIGHT = 145;

/** Returns how far the editor's controls reach into this pane from each edge. */
export function useControlMargins(): EdgeInsets {
  const { role } = usePane();
  const { isStacked, margins, contentTop, sheetHeight } = useEditorLayout();
  const hasPanel = useEditorState((state) => state.panel !== null);
  const bottom = role === 'single' ? margins.bottom + DOCK_HEIGHT + GAP : GAP;

  if (isStacked) {
    return {
      ...margins,
      top: role === 'after' ? GAP : contentTop,
      bottom: hasPanel && role === 'single' ? sheetHeight + GAP : bottom,
    };
  }
  const sideWidth = hasPanel && role !== 'before' ? SIZES.panelWidth : RAIL_WIDTH;
  return { top: contentTop, right: margins.right + sideWidth, bottom, left: margins.left + RAIL_WIDTH };
}
