import type { OptionSolid } from '@basswood/core/kernel';
import type { Bounds, Vec2 } from '@basswood/core/math';
import {
  getVolumeColor,
  type Option,
  type Result,
  type SceneSettings,
  type Units,
} from '@basswood/core/records';
import {
  computeExtent,
  cropRegions,
  describeSection,
  findRooms,
  groupFills,
  listExtentCorners,
  listLevels,
  listPlanDoorSwings,
  listVisibleEdges,
  projectBounds,
  sectionOf,
  traceRegions,
  type Extent,
  type Region,
  type Room,
  type SectionCut,
  type SectionLayer,
  type SectionPlacement,
  type VisibleEdge,
} from '@basswood/core/section';
import { MAP_CREDIT } from '@basswood/core/site';

/** Context is drawn this far around the design, as a fraction of the design's longer side. */
const CONTEXT_MARGIN_RATIO = 0.3;

export interface DrawingSource {
  scene: Pick<SceneSettings, 'name' | 'units' | 'northAngle' | 'programTypes'>;
  option: Pick<Option, 'name' | 'roomNames'>;
  solid: OptionSolid;
  placement: SectionPlacement;
}

export interface CutLayer {
  layer: SectionLayer;
  fills: { color: string; regions: Region[] }[];
  /** The union of `fills`. */
  outline: Region[];
}

export interface DrawnSwing {
  hinge: Vec2;
  openEnd: Vec2;
  /** The ends of the arc, in counter-clockwise order. */
  arc: [Vec2, Vec2];
  radius: number;
}

/** A plan or section in metres, with Y up. A plan keeps the scene's X and Y, and a section keeps its heights. */
export interface Drawing {
  sceneName: string;
  optionName: string;
  title: string;
  units: Units;
  extent: Extent;
  cutArea: number;
  cutLayers: CutLayer[];
  edges: VisibleEdge[];
  doorSwings: DrawnSwing[];
  rooms: Room[];
  levels: number[];
  /** Degrees clockwise from the top of the sheet. Null for a vertical section. */
  northAngle: number | null;
  mapCredit: string | null;
}

function computeCropExtent({ frame }: SectionCut, bounds: Bounds): Extent {
  const extent = projectBounds(frame, bounds);
  const longerSide = Math.max(extent.max[0] - extent.min[0], extent.max[1] - extent.min[1]);
  return computeExtent(listExtentCorners(extent), longerSide * CONTEXT_MARGIN_RATIO);
}

/** A ceiling is seen from below but drawn reflected, by convention, so that it overlays the floor plan. */
function orientPoint({ frame }: SectionCut, [x, y]: Vec2): Vec2 {
  return [x, frame.normal[2] < 0 ? -y : y];
}

function traceCutLayers({ solid, scene }: DrawingSource, cut: SectionCut, cropExtent: Extent): CutLayer[] {
  const orientRing = (ring: Vec2[]) => ring.map((point) => orientPoint(cut, point));
  const layers = groupFills(solid, cut.fills, (volume) => getVolumeColor(volume, scene.programTypes));
  return layers
    .map(({ layer, fills, groups }) => {
      function traceFills(layerFills: typeof fills): Region[] {
        const regions = traceRegions(layerFills, cut.frame);
        // Cropping also merges the components and context buildings that overlap.
        return (layer === 'solid' ? regions : cropRegions(regions, cropExtent)).map(({ outer, holes }) => ({
          outer: orientRing(outer),
          holes: holes.map(orientRing),
        }));
      }
      return {
        layer,
        fills: groups.map((group) => ({ color: group.color, regions: traceFills(group.fills) })),
        outline: traceFills(fills),
      };
    })
    .filter(({ outline }) => outline.length > 0);
}

function listDrawnSwings(solid: OptionSolid, height: number): DrawnSwing[] {
  return listPlanDoorSwings(solid, height).map((swing) => {
    const [hinge, openEnd, closedEnd] = [swing.hinge, swing.openEnd, swing.closedEnd].map(([x, y]): Vec2 => [
      x,
      y,
    ]);
    const openX = openEnd[0] - hinge[0];
    const openY = openEnd[1] - hinge[1];
    const closesCounterClockwise = openX * (closedEnd[1] - hinge[1]) > openY * (closedEnd[0] - hinge[0]);
    return {
      hinge,
      openEnd,
      arc: closesCounterClockwise ? [openEnd, closedEnd] : [closedEnd, openEnd],
      radius: Math.hypot(openX, openY),
    };
  });
}

export function createDrawing(source: DrawingSource): Result<Drawing> {
  const { scene, option, solid, placement } = source;
  const bounds = solid.getBounds();
  if (!bounds) return { ok: false, reason: 'There is nothing to draw yet. Add a volume first.' };

  const cut = sectionOf(solid, placement);
  const cropExtent = computeCropExtent(cut, bounds);
  const cutLayers = traceCutLayers(source, cut, cropExtent);
  const edges = listVisibleEdges(solid, cut, cropExtent).map(({ layer, start, end }) => ({
    layer,
    start: orientPoint(cut, start),
    end: orientPoint(cut, end),
  }));
  const drawnLayers = new Set([...cutLayers, ...edges].map(({ layer }) => layer));
  if (drawnLayers.size === 0) {
    return { ok: false, reason: 'The plane hides the whole model. Move it or flip it.' };
  }

  const isPlan = placement.axis === 'z';
  const extent = computeExtent([
    ...cutLayers.flatMap(({ outline }) => outline.flatMap(({ outer }) => outer)),
    ...edges.flatMap(({ start, end }) => [start, end]),
  ]);
  const levels = isPlan ? [] : listLevels(solid);
  const drawing: Drawing = {
    sceneName: scene.name,
    optionName: option.name,
    title: describeSection(placement, scene.units, scene.northAngle),
    units: scene.units,
    extent: computeExtent([extent.min, extent.max, ...levels.map((level): Vec2 => [extent.min[0], level])]),
    cutArea: cut.area,
    cutLayers,
    edges,
    doorSwings: isPlan && !placement.flipped ? listDrawnSwings(solid, placement.offset) : [],
    rooms: isPlan ? findRooms(solid, placement.offset, option.roomNames) : [],
    levels,
    northAngle: isPlan ? scene.northAngle : null,
    mapCredit: drawnLayers.has('context') ? MAP_CREDIT : null,
  };
  return { ok: true, value: drawing };
}
