import { SIZES } from '@basswood/config/tokens';
import type { EdgeInsets } from 'react-native-safe-area-context';
import { useEditorState } from '~/features/editor/session/hooks';
import { useEditorLayout } from '~/features/editor/use-editor-layout';
import { usePane } from '~/features/editor/viewport/use-pane';

const GAP = 8;
const RAIL_WIDTH = SIZES.touchTarget + GAP;
/** The tool dock with its hint. */
const DOCK_HEIGHT = 130;

/** Returns how far the editor's controls reach into this pane from each edge. */
export function useControlMargins(): EdgeInsets {
  const { role } = usePane();
  const { isWide, isStacked, margins, titleBottom, contentTop, sheetHeight } = useEditorLayout();
  const hasPanel = useEditorState((state) => state.panel !== null);
  const dockHeight = role === 'single' ? DOCK_HEIGHT : 0;

  if (!isStacked) {
    const sideWidth = hasPanel && role !== 'before' ? SIZES.panelWidth : RAIL_WIDTH;
    return {
      top: contentTop,
      right: margins.right + sideWidth,
      bottom: margins.bottom + dockHeight,
      left: margins.left + RAIL_WIDTH,
    };
  }
  // A sheet hides the option pills, the rail and the dock.
  const barBottom = hasPanel ? titleBottom + GAP : contentTop;
  const sideWidth = hasPanel || role !== 'single' ? 0 : RAIL_WIDTH;
  return {
    top: role === 'after' ? GAP : barBottom,
    right: margins.right + sideWidth,
    bottom: hasPanel && role === 'single' ? sheetHeight : dockHeight,
    left: margins.left + sideWidth,
  };
}
