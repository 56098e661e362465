import { COLORS } from '@basswood/config/tokens';
import type { Vec2 } from '@basswood/core/math';
import { chooseScaleBar, formatSectionArea } from '@basswood/core/section';
import type { Drawing } from './types';
import { SHEET_MARGIN, TITLE_BLOCK_HEIGHT, type Sheet } from './sheet';
import { createElement, createText, fitFontSize, formatPoint, formatPolyline, PEN } from './svg-elements';

const CELL_PADDING = 5;
const SCALE_CELL_WIDTH = 68;
const NORTH_CELL_WIDTH = TITLE_BLOCK_HEIGHT;
const MAX_SCALE_BAR_LENGTH = 52;
const SCALE_BAR_HEIGHT = 1.5;

interface Cell {
  width: number;
  /** Relative to the cell's top left corner. */
  children: string[];
}

function createTextCell(width: number, heading: string, detail: string): Cell {
  const textWidth = width - 2 * CELL_PADDING;
  return {
    width,
    children: [
      createText(heading, [CELL_PADDING, 10], fitFontSize(heading, 4.5, textWidth), {
        'font-weight': 'bold',
      }),
      createText(detail, [CELL_PADDING, 16], fitFontSize(detail, 3.2, textWidth), { fill: COLORS.muted }),
    ],
  };
}

function createScaleCell({ units }: Drawing, sheet: Sheet): Cell {
  const bar = chooseScaleBar(MAX_SCALE_BAR_LENGTH / sheet.millimetresPerMetre, units);
  const barLength = bar.length * sheet.millimetresPerMetre;
  const segments = Array.from({ length: bar.segmentCount }, (_, index) =>
    createElement('rect', {
      x: CELL_PADDING + (index * barLength) / bar.segmentCount,
      y: 11,
      width: barLength / bar.segmentCount,
      height: SCALE_BAR_HEIGHT,
      fill: index % 2 === 0 ? COLORS.ink : COLORS.card,
    }),
  );
  const caption = sheet.name ? `${sheet.scale.label} on ${sheet.name}` : sheet.scale.label;
  return {
    width: SCALE_CELL_WIDTH,
    children: [
      createText(caption, [CELL_PADDING, 8], 3.2, { 'font-weight': 'bold' }),
      createElement('g', { id: 'scale-bar', stroke: COLORS.ink, 'stroke-width': PEN.light }, segments),
      createText('0', [CELL_PADDING, 16.5], 2.5),
      createText(bar.label, [CELL_PADDING + barLength, 16.5], 2.5, { 'text-anchor': 'end' }),
    ],
  };
}

function createNorthCell(northAngle: number): Cell {
  const center: Vec2 = [NORTH_CELL_WIDTH / 2, TITLE_BLOCK_HEIGHT / 2];
  const line = { stroke: COLORS.ink, 'stroke-width': PEN.light, 'stroke-linejoin': 'round' };
  const mark = createElement(
    'g',
    { id: 'north-mark', transform: `translate(${formatPoint(center)}) rotate(${northAngle})` },
    [
      createElement('circle', { r: 5, fill: 'none', ...line }),
      createElement('path', { d: 'M0 -5L-2.4 3.4L0 1.8Z', ...line }),
      createElement('path', { d: 'M0 -5L2.4 3.4L0 1.8Z', fill: 'none', ...line }),
      createText('N', [0, -6.2], 2.8, { 'text-anchor': 'middle', 'font-weight': 'bold' }),
    ],
  );
  return { width: NORTH_CELL_WIDTH, children: [mark] };
}

function describeAreas({ rooms, cutArea, units }: Drawing): string {
  const cutText = `Cut area ${formatSectionArea(cutArea, units)}`;
  const roomArea = rooms.reduce((sum, { area }) => sum + area, 0);
  return rooms.length > 0 ? `Rooms ${formatSectionArea(roomArea, units)} · ${cutText}` : cutText;
}

/** Returns the sheet's border and the strip along its bottom edge. */
export function createTitleBlock(drawing: Drawing, sheet: Sheet): string {
  const innerWidth = sheet.width - 2 * SHEET_MARGIN;
  const bottom = sheet.height - SHEET_MARGIN;
  const top = bottom - TITLE_BLOCK_HEIGHT;
  const fixedCells = [createScaleCell(drawing, sheet)];
  if (drawing.northAngle !== null) fixedCells.push(createNorthCell(drawing.northAngle));
  const textCellWidth = fixedCells.reduce((remaining, { width }) => remaining - width, innerWidth) / 2;
  const cells = [
    createTextCell(textCellWidth, drawing.sceneName, drawing.optionName),
    createTextCell(textCellWidth, drawing.title, describeAreas(drawing)),
    ...fixedCells,
  ];

  const line = { fill: 'none', stroke: COLORS.ink, 'stroke-width': PEN.medium };
  const children = [
    createElement('rect', {
      x: SHEET_MARGIN,
      y: SHEET_MARGIN,
      width: innerWidth,
      height: bottom - SHEET_MARGIN,
      ...line,
    }),
  ];
  let left = SHEET_MARGIN;
  for (const cell of cells) {
    const border = formatPolyline([
      [0, TITLE_BLOCK_HEIGHT],
      [0, 0],
      [cell.width, 0],
    ]);
    const transform = `translate(${formatPoint([left, top])})`;
    children.push(
      createElement('g', { transform }, [createElement('path', { d: border, ...line }), ...cell.children]),
    );
    left += cell.width;
  }
  if (drawing.mapCredit) {
    children.push(
      createText(drawing.mapCredit, [left - 2, top - 2], 2.5, { 'text-anchor': 'end', fill: COLORS.muted }),
    );
  }
  return createElement('g', { id: 'title-block' }, children);
}
