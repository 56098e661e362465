import { SIZES } from '@basswood/config/tokens';
import { useSafeAreaInsets, type EdgeInsets } from 'react-native-safe-area-context';
import { useLayout } from '~/lib/use-layout';

const PHONE_MARGIN = 12;
const SHEET_HEIGHT_RATIO = 0.5;

export interface EditorLayout {
  isWide: boolean;
  /** True on an upright phone, where the top bar has two rows and a panel is a sheet. */
  isStacked: boolean;
  /** From each screen edge to the floating controls, the safe area included. */
  margins: EdgeInsets;
  /** Where the top bar's first row ends. */
  titleBottom: number;
  /** The first free position below the whole top bar. */
  contentTop: number;
  sheetHeight: number;
}

export function useEditorLayout(): EditorLayout {
  const { isWide, isLandscape, height } = useLayout();
  const safeArea = useSafeAreaInsets();
  const margin = isWide ? SIZES.gutter : PHONE_MARGIN;
  const isStacked = !isWide && !isLandscape;
  const margins = {
    top: Math.max(margin, safeArea.top + 4),
    right: Math.max(margin, safeArea.right),
    bottom: Math.max(margin, safeArea.bottom),
    left: Math.max(margin, safeArea.left),
  };
  return {
    isWide,
    isStacked,
    margins,
    titleBottom: margins.top + SIZES.touchTarget,
    contentTop: margins.top + (isStacked ? 2 : 1) * (SIZES.touchTarget + margin),
    sheetHeight: Math.round(height * SHEET_HEIGHT_RATIO),
  };
}
