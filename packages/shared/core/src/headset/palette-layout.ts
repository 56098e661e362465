import type { Vec2 } from '../math';

const ROWS = [
  ['box', 'pushPull', 'cut', 'slab'],
  ['wall', 'move', 'stretch', 'sketch'],
  ['door', 'window', 'stair', 'column', 'furniture'],
  ['undo', 'redo', 'delete', 'done'],
  ['previousOption', 'nextOption', 'scale'],
] as const;

export type PaletteButtonId = (typeof ROWS)[number][number];

/** In real metres. The offset and tilt are in the controller's frame: X right, Y up and -Z forward. */
export const PALETTE = { width: 0.28, height: 0.33, offset: [0, 0.19, -0.1], tilt: -0.35 } as const;

/** The share of the palette's height that shows the option's name and the hint. */
export const PALETTE_HEADER_FRACTION = 0.2;

/** In fractions of the palette's size, from its top left corner. */
export interface PaletteCell {
  id: PaletteButtonId;
  left: number;
  top: number;
  width: number;
  height: number;
}

const ROW_HEIGHT = (1 - PALETTE_HEADER_FRACTION) / ROWS.length;

export const PALETTE_CELLS: PaletteCell[] = ROWS.flatMap((row, rowIndex) =>
  row.map((id, columnIndex) => ({
    id,
    left: columnIndex / row.length,
    top: PALETTE_HEADER_FRACTION + rowIndex * ROW_HEIGHT,
    width: 1 / row.length,
    height: ROW_HEIGHT,
  })),
);

export function findPaletteButton([x, y]: Vec2): PaletteButtonId | null {
  const cell = PALETTE_CELLS.find(
    ({ left, top, width, height }) => x >= left && x < left + width && y >= top && y < top + height,
  );
  return cell?.id ?? null;
}
