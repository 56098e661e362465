import { toDegrees, type Ring, type Vec2 } from '@basswood/core/math';
import type { Units } from '@basswood/core/records';
import {
  formatLevel,
  formatSectionArea,
  getRoomName,
  listRegionRings,
  type Region,
  type SectionLayer,
} from '@basswood/core/section';
import { METRES_PER_UNIT } from '@basswood/core/units';
import { COLORS } from '@basswood/config/tokens';
import * as dxf from '@tarikjabiri/dxf';
import type { Drawing, DrawnSwing } from './types';
import { suggestScale } from './sheet';

/** Each layer's AutoCAD color index. 7 is black on paper and white on a dark screen; 8 and 9 are greys. */
const LAYER_COLORS = {
  'CUT-FILL': 8,
  'CUT-OUTLINE': 7,
  'CUT-COMPONENTS': 7,
  'CUT-GLASS': 5,
  'CUT-CONTEXT': 9,
  BEYOND: 8,
  'BEYOND-COMPONENTS': 8,
  'BEYOND-CONTEXT': 9,
  'DOOR-SWINGS': 8,
  OVERHEAD: 9,
  ROOMS: 3,
  'ROOM-LABELS': 7,
  LEVELS: 1,
  TITLE: 7,
};
type LayerName = keyof typeof LAYER_COLORS;

const LAYER_NAMES: Record<SectionLayer, { cut: LayerName; beyond: LayerName }> = {
  solid: { cut: 'CUT-OUTLINE', beyond: 'BEYOND' },
  component: { cut: 'CUT-COMPONENTS', beyond: 'BEYOND-COMPONENTS' },
  glass: { cut: 'CUT-GLASS', beyond: 'BEYOND-COMPONENTS' },
  context: { cut: 'CUT-CONTEXT', beyond: 'BEYOND-CONTEXT' },
};

/** In metres on paper, at the scale that suits the drawing. */
const PRINTED_TEXT_HEIGHT = 0.0025;

/** In a TEXT entity `%%`, `^` and `\U+` start control codes, and CAD fonts lack the typographic signs. */
function escapeText(text: string): string {
  return text
    .replace(/\\/g, '\\U+005C')
    .replace(/%{2,}/g, (percentSigns) => '%%%'.repeat(percentSigns.length))
    .replace(/\^/g, '^ ')
    .replace(/′/g, "'")
    .replace(/″/g, '"')
    .replace(/−/g, '-');
}

/** Adds entities that are given in metres to a DXF document in the scene's units. */
class EntityWriter {
  readonly document = new dxf.DxfWriter();

  constructor(
    private readonly units: Units,
    readonly textHeight: number,
  ) {
    this.document.setUnits(units === 'm' ? dxf.Units.Meters : dxf.Units.Feet);
    this.document.setVariable('$MEASUREMENT', { 70: units === 'm' ? 1 : 0 });
    for (const [name, color] of Object.entries(LAYER_COLORS)) this.document.addLayer(name, color);
  }

  addRings(rings: readonly Ring[], layerName: LayerName): void {
    for (const ring of rings) {
      const vertices = ring.map((point) => ({ point: this.convertPoint(point) }));
      this.document.addLWPolyline(vertices, { flags: dxf.LWPolylineFlags.Closed, layerName });
    }
  }

  addFill(region: Region, color: string): void {
    const boundary = new dxf.HatchBoundaryPaths();
    for (const ring of listRegionRings(region)) {
      boundary.addPolylineBoundary(
        new dxf.HatchPolylineBoundary(ring.map((point) => this.convertPoint(point))),
      );
    }
    // Ink would be invisible on a dark screen, so it takes the layer's color.
    const trueColor = color === COLORS.ink ? undefined : String(dxf.TrueColor.fromHex(color));
    this.document.addHatch(
      boundary,
      { name: dxf.HatchPredefinedPatterns.SOLID },
      { layerName: 'CUT-FILL', trueColor },
    );
  }

  addLine(start: Vec2, end: Vec2, layerName: LayerName): void {
    this.document.addLine(this.convertPoint(start), this.convertPoint(end), { layerName });
  }

  addDoorSwing({ hinge, openEnd, arc, radius }: DrawnSwing): void {
    const [startAngle, endAngle] = arc.map(
      ([x, y]) => (toDegrees(Math.atan2(y - hinge[1], x - hinge[0])) + 360) % 360,
    );
    this.addLine(hinge, openEnd, 'DOOR-SWINGS');
    this.document.addArc(this.convertPoint(hinge), this.convertLength(radius), startAngle, endAngle, {
      layerName: 'DOOR-SWINGS',
    });
  }

  addText(
    text: string,
    position: Vec2,
    layerName: LayerName,
    horizontalAlignment = dxf.TextHorizontalAlignment.Left,
  ): void {
    const point = this.convertPoint(position);
    this.document.addText(point, this.convertLength(this.textHeight), escapeText(text), {
      layerName,
      horizontalAlignment,
      secondAlignmentPoint: point,
    });
  }

  private convertLength(metres: number): number {
    return Number((metres / METRES_PER_UNIT[this.units]).toFixed(6));
  }

  private convertPoint([x, y]: Vec2): dxf.vec3_t {
    return dxf.point3d(this.convertLength(x), this.convertLength(y), 0);
  }
}

function addRooms(writer: EntityWriter, { rooms, units }: Drawing): void {
  for (const room of rooms) {
    const [x, y] = room.labelPoint;
    writer.addRings(listRegionRings(room), 'ROOMS');
    const lines = [getRoomName(room), formatSectionArea(room.area, units)].filter((line) => line !== null);
    for (const [index, line] of lines.entries()) {
      writer.addText(
        line,
        [x, y - 1.6 * index * writer.textHeight],
        'ROOM-LABELS',
        dxf.TextHorizontalAlignment.Center,
      );
    }
  }
}

function addLevels(writer: EntityWriter, { levels, extent, units }: Drawing): void {
  const { textHeight } = writer;
  for (const level of levels) {
    writer.addLine([extent.min[0], level], [extent.max[0] + 8 * textHeight, level], 'LEVELS');
    writer.addText(
      formatLevel(level, units),
      [extent.max[0] + 2 * textHeight, level + textHeight / 3],
      'LEVELS',
    );
  }
}

function addTitle(writer: EntityWriter, { sceneName, optionName, title, mapCredit, extent }: Drawing): void {
  const lines = [sceneName, optionName, title, mapCredit].filter((line) => line !== null);
  for (const [index, line] of lines.entries()) {
    writer.addText(line, [extent.min[0], extent.min[1] - (6 + 2 * index) * writer.textHeight], 'TITLE');
  }
}

/** Writes `drawing` at full size in the scene's units, as an AutoCAD 2007 file. Save it as UTF-8. */
export function writeDxf(drawing: Drawing): string {
  const { ratio } = suggestScale(drawing.extent, drawing.units);
  const writer = new EntityWriter(drawing.units, PRINTED_TEXT_HEIGHT * ratio);
  for (const { layer, start, end } of drawing.edges) writer.addLine(start, end, LAYER_NAMES[layer].beyond);
  for (const { layer, fills, outline } of drawing.cutLayers) {
    for (const { color, regions } of fills) for (const region of regions) writer.addFill(region, color);
    writer.addRings(outline.flatMap(listRegionRings), LAYER_NAMES[layer].cut);
  }
  for (const swing of drawing.doorSwings) writer.addDoorSwing(swing);
  for (const [start, end] of drawing.overheadLines) writer.addLine(start, end, 'OVERHEAD');
  addRooms(writer, drawing);
  addLevels(writer, drawing);
  addTitle(writer, drawing);
  return writer.document.stringify();
}
