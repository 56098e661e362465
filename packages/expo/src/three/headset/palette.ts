import { COLORS, FONT_FAMILIES } from '@basswood/config/tokens';
import { PALETTE, PALETTE_CELLS, type PaletteButtonId, type PaletteCell } from '@basswood/core/headset';
import type { Mesh } from 'three';
import { createCanvasPanel, wrapText } from './canvas-panel';

/** In canvas pixels. */
const WIDTH = 700;
const HEIGHT = Math.round((WIDTH * PALETTE.height) / PALETTE.width);
const CELL_MARGIN = 9;
const TEXT_WIDTH = WIDTH - 60;

export interface PaletteButtonAppearance {
  label: string;
  /** One character of the icon font. */
  glyph: string;
  isActive?: boolean;
  isDisabled?: boolean;
}

export interface PaletteContent {
  title: string;
  hint: string;
  iconFontFamily: string;
  hoveredId: PaletteButtonId | null;
  /** In the order of `PALETTE_CELLS`. */
  buttons: PaletteButtonAppearance[];
}

function drawCard(context: CanvasRenderingContext2D, { title, hint }: PaletteContent): void {
  Object.assign(context, { fillStyle: COLORS.card, strokeStyle: COLORS.ink, lineWidth: 5 });
  context.beginPath();
  context.roundRect(3, 3, WIDTH - 6, HEIGHT - 6, 32);
  context.fill();
  context.stroke();
  Object.assign(context, { fillStyle: COLORS.ink, font: `40px ${FONT_FAMILIES.heavy}` });
  context.fillText(wrapText(context, title, TEXT_WIDTH)[0], WIDTH / 2, 48, TEXT_WIDTH);
  context.font = `30px ${FONT_FAMILIES.bold}`;
  const hintLines = wrapText(context, hint, TEXT_WIDTH).slice(0, 2);
  hintLines.forEach((line, index) => context.fillText(line, WIDTH / 2, 98 + 36 * index));
}

function drawButton(
  context: CanvasRenderingContext2D,
  cell: PaletteCell,
  button: PaletteButtonAppearance,
  content: PaletteContent,
): void {
  const width = cell.width * WIDTH - 2 * CELL_MARGIN;
  const left = cell.left * WIDTH + CELL_MARGIN;
  const top = cell.top * HEIGHT;
  context.globalAlpha = button.isDisabled ? 0.3 : 1;
  context.fillStyle = button.isActive ? COLORS.amber : COLORS.well;
  context.beginPath();
  context.roundRect(left, top, width, cell.height * HEIGHT - 1.5 * CELL_MARGIN, 24);
  context.fill();
  if (cell.id === content.hoveredId) context.stroke();
  Object.assign(context, { fillStyle: COLORS.ink, font: `56px "${content.iconFontFamily}"` });
  context.fillText(button.glyph, left + width / 2, top + 40);
  context.font = `30px ${FONT_FAMILIES.heavy}`;
  context.fillText(button.label, left + width / 2, top + 94, width - CELL_MARGIN);
  context.globalAlpha = 1;
}

/** Creates the palette in the frame of the controller that holds it. */
export function createPalette(): { object: Mesh; show(content: PaletteContent): void } {
  const { object, redraw } = createCanvasPanel(WIDTH, HEIGHT);
  object.scale.setScalar(PALETTE.width);
  object.position.fromArray(PALETTE.offset);
  object.rotation.x = PALETTE.tilt;

  function show(content: PaletteContent): void {
    redraw(JSON.stringify(content), (context) => {
      drawCard(context, content);
      PALETTE_CELLS.forEach((cell, index) => drawButton(context, cell, content.buttons[index], content));
    });
  }

  return { object, show };
}
