const MENU_WIDTH = 248;
const ANCHOR_GAP = 6;
const WINDOW_MARGIN = 12;

export interface Rectangle {
  x: number;
  y: number;
  width: number;
  height: number;
}

interface MenuWindow {
  width: number;
  height: number;
  insets: { top: number; right: number; bottom: number; left: number };
}

type MenuPlacement = { left: number; width: number; maxHeight: number } & (
  { top: number } | { bottom: number }
);

/** Positions a menu below `anchor` if `contentHeight` fits there, and otherwise on the side with more room. */
export function getMenuPlacement(
  anchor: Rectangle,
  contentHeight: number,
  { width, height, insets }: MenuWindow,
): MenuPlacement {
  const isInLeftHalf = anchor.x + anchor.width / 2 < width / 2;
  const alignedLeft = isInLeftHalf ? anchor.x : anchor.x + anchor.width - MENU_WIDTH;
  const maxLeft = width - insets.right - WINDOW_MARGIN - MENU_WIDTH;
  const left = Math.max(insets.left + WINDOW_MARGIN, Math.min(alignedLeft, maxLeft));

  const top = anchor.y + anchor.height + ANCHOR_GAP;
  const heightBelow = height - insets.bottom - WINDOW_MARGIN - top;
  const heightAbove = anchor.y - ANCHOR_GAP - insets.top - WINDOW_MARGIN;
  if (heightBelow >= Math.min(contentHeight, heightAbove))
    return { left, width: MENU_WIDTH, top, maxHeight: heightBelow };
  return { left, width: MENU_WIDTH, bottom: height - anchor.y + ANCHOR_GAP, maxHeight: heightAbove };
}
