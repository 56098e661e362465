import { COLORS } from '@basswood/config/tokens';
import type { Vec2 } from '@basswood/core/math';
import {
  formatLevel,
  formatSectionArea,
  getRoomName,
  listRegionRings,
  SECTION_LAYERS,
  type Region,
  type Room,
  type SectionLayer,
} from '@basswood/core/section';
import type { CutLayer, Drawing } from './types';
import { layOutSheet, type DrawingScale, type Sheet } from './sheet';
import {
  createElement,
  createText,
  createTextElement,
  fitFontSize,
  formatMillimetres,
  formatPoint,
  formatPolyline,
  PEN,
  type Attributes,
} from './svg-elements';
import { createTitleBlock } from './svg-title-block';

const FONT_FAMILY = 'Nunito, Helvetica, Arial, sans-serif';
const ROOM_FONT_SIZE = 3;
const MIN_FONT_SIZE = 1.2;
/** How far level lines and the ground line extend past the drawing, in millimetres. */
const LEVEL_OVERHANG = { left: 6, right: 21 };

const CUT_PENS: Record<SectionLayer, number> = {
  solid: PEN.heavy,
  component: PEN.light,
  glass: PEN.fine,
  context: PEN.light,
};

function createStroke(color: string, width: number): Attributes {
  return { fill: 'none', stroke: color, 'stroke-width': width };
}

function formatRegions(regions: readonly Region[], sheet: Sheet): string {
  return regions
    .flatMap(listRegionRings)
    .map((ring) => `${formatPolyline(ring.map(sheet.toSheetPoint))}Z`)
    .join('');
}

function createEdgePaths({ edges }: Drawing, sheet: Sheet): string[] {
  return SECTION_LAYERS.flatMap((layer) => {
    const d = edges
      .filter((edge) => edge.layer === layer)
      .map(({ start, end }) => formatPolyline([start, end].map(sheet.toSheetPoint)))
      .join('');
    const color = layer === 'context' ? COLORS.plasterEdge : COLORS.ink;
    const stroke = createStroke(color, layer === 'solid' ? PEN.light : PEN.fine);
    return d
      ? [createElement('path', { id: `${layer}-beyond`, d, ...stroke, 'stroke-linecap': 'round' })]
      : [];
  });
}

function createCutGroup({ layer, fills, outline }: CutLayer, sheet: Sheet): string {
  // At a small scale the heavy pen would be wider than a partition, and would close its doorways.
  const penWidth = sheet.scale.ratio > 100 ? Math.min(CUT_PENS[layer], PEN.medium) : CUT_PENS[layer];
  const stroke = createStroke(layer === 'context' ? COLORS.muted : COLORS.ink, penWidth);
  return createElement('g', { id: `${layer}-cut` }, [
    ...fills.map(({ color, regions }) =>
      createElement('path', { d: formatRegions(regions, sheet), fill: color, 'fill-rule': 'evenodd' }),
    ),
    createElement('path', { id: `${layer}-outline`, d: formatRegions(outline, sheet), ...stroke }),
  ]);
}

function createDoorSwingPaths({ doorSwings }: Drawing, sheet: Sheet): string[] {
  return doorSwings.flatMap(({ hinge, openEnd, arc, radius }) => {
    const leaf = formatPolyline([hinge, openEnd].map(sheet.toSheetPoint));
    const [start, end] = arc.map(sheet.toSheetPoint).map(formatPoint);
    const sheetRadius = formatMillimetres(radius * sheet.millimetresPerMetre);
    return [
      createElement('path', { d: `M${start}A${sheetRadius} ${sheetRadius} 0 0 0 ${end}` }),
      createElement('path', { d: leaf, 'stroke-width': 2 * PEN.light }),
    ];
  });
}

function createOverheadGroup({ overheadLines }: Drawing, sheet: Sheet): string {
  return createElement(
    'g',
    { id: 'overhead', ...createStroke(COLORS.muted, PEN.fine), 'stroke-dasharray': '1 0.7' },
    overheadLines.map((line) => createElement('path', { d: formatPolyline(line.map(sheet.toSheetPoint)) })),
  );
}

function createRoomLabel(room: Room, { units }: Drawing, sheet: Sheet): string[] {
  const [x, y] = sheet.toSheetPoint([room.labelPoint[0], room.labelPoint[1]]);
  const maxWidth = 1.8 * room.clearance * sheet.millimetresPerMetre;
  const name = getRoomName(room);
  const area = formatSectionArea(room.area, units);
  const areaSize = Math.max(MIN_FONT_SIZE, fitFontSize(area, 0.85 * ROOM_FONT_SIZE, maxWidth));
  if (name === null) return [createText(area, [x, y + areaSize / 3], areaSize)];
  const nameSize = Math.max(MIN_FONT_SIZE, fitFontSize(name, ROOM_FONT_SIZE, maxWidth));
  return [
    createText(name, [x, y - nameSize / 6], nameSize, { 'font-weight': 'bold' }),
    createText(area, [x, y + 1.15 * areaSize], areaSize),
  ];
}

function createLevelMark(level: number, { extent, units }: Drawing, sheet: Sheet): string[] {
  const [left, y] = sheet.toSheetPoint([extent.min[0], level]);
  const [right] = sheet.toSheetPoint([extent.max[0], level]);
  const line = formatPolyline([
    [left - LEVEL_OVERHANG.left, y],
    [right + LEVEL_OVERHANG.right, y],
  ]);
  const tip: Vec2 = [right + 4.5, y];
  return [
    createElement('path', {
      d: line,
      ...createStroke(COLORS.ink, PEN.fine),
      'stroke-opacity': 0.5,
      'stroke-dasharray': '3 1 0.5 1',
    }),
    createElement('path', { d: `M${formatPoint(tip)}l-1.2 -2h2.4Z` }),
    createText(formatLevel(level, units), [tip[0] + 2, y - 0.7], 2.5),
  ];
}

/** Returns the ground line of a vertical section, or nothing when the ground is far from the drawing. */
function createGroundLine({ extent, northAngle }: Drawing, sheet: Sheet): string[] {
  const [left, y] = sheet.toSheetPoint([extent.min[0], 0]);
  const [right, top] = sheet.toSheetPoint(extent.max);
  const [, bottom] = sheet.toSheetPoint(extent.min);
  if (northAngle !== null || y < top - LEVEL_OVERHANG.left || y > bottom + LEVEL_OVERHANG.left) return [];
  const d = formatPolyline([
    [left - LEVEL_OVERHANG.right, y],
    [right + LEVEL_OVERHANG.right, y],
  ]);
  return [createElement('path', { id: 'ground', d, ...createStroke(COLORS.ink, PEN.medium) })];
}

/** Writes `drawing` as a sheet whose user unit is one millimetre, so that it prints to scale at 100%. */
export function writeSvg(drawing: Drawing, scale: DrawingScale): string {
  const sheet = layOutSheet(drawing.extent, scale, drawing.units);
  const roomLabels = drawing.rooms.flatMap((room) => createRoomLabel(room, drawing, sheet));
  // The white stroke, painted under each label, keeps it legible over furniture.
  const halo = { stroke: COLORS.card, 'stroke-width': 1, 'stroke-linejoin': 'round', 'aria-hidden': 'true' };
  const root = {
    xmlns: 'http://www.w3.org/2000/svg',
    width: `${sheet.width}mm`,
    height: `${sheet.height}mm`,
    viewBox: `0 0 ${sheet.width} ${sheet.height}`,
    'font-family': FONT_FAMILY,
    fill: COLORS.ink,
  };
  const svg = createElement('svg', root, [
    createTextElement('title', {}, `${drawing.sceneName} · ${drawing.optionName} · ${drawing.title}`),
    createElement('rect', { width: sheet.width, height: sheet.height, fill: COLORS.card }),
    ...createGroundLine(drawing, sheet),
    ...createEdgePaths(drawing, sheet),
    createOverheadGroup(drawing, sheet),
    createElement(
      'g',
      { id: 'door-swings', ...createStroke(COLORS.ink, PEN.fine) },
      createDoorSwingPaths(drawing, sheet),
    ),
    ...drawing.cutLayers.map((cutLayer) => createCutGroup(cutLayer, sheet)),
    createElement(
      'g',
      { id: 'levels' },
      drawing.levels.flatMap((level) => createLevelMark(level, drawing, sheet)),
    ),
    createElement('g', { id: 'room-label-halos', 'text-anchor': 'middle', ...halo }, roomLabels),
    createElement('g', { id: 'room-labels', 'text-anchor': 'middle' }, roomLabels),
    createTitleBlock(drawing, sheet),
  ]);
  return `<?xml version="1.0" encoding="UTF-8"?>\n${svg}\n`;
}
