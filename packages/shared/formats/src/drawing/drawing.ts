import type { OptionSolid, PlacedVolume } from '@basswood/core/kernel';
import type { Bounds, Vec2, Vec3 } from '@basswood/core/math';
import { getVolumeColor, type Result } from '@basswood/core/records';
import {
  computeExtent,
  cropRegions,
  describeSection,
  findRooms,
  findVolumesAtHeight,
  groupFills,
  isFloorPlan,
  listExtentCorners,
  listLevels,
  listOverheadStairLines,
  listPlanDoorSwings,
  listVisibleEdges,
  projectBounds,
  sectionOf,
  traceRegions,
  type Extent,
  type Region,
  type SectionCut,
  type VisibleEdge,
} from '@basswood/core/section';
import { isPointInVolume } from '@basswood/core/shapes';
import { MAP_CREDIT } from '@basswood/core/site';
import type { CutLayer, Drawing, DrawingSource, DrawnSwing } from './types';

/** Context is drawn this far around the design, as a fraction of the design's longer side. */
const CONTEXT_MARGIN_RATIO = 0.3;
const DOOR_TOLERANCE = 0.001;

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

function toPlanPoint([x, y]: Vec3): Vec2 {
  return [x, y];
}

function isDoor(placed: PlacedVolume | undefined): boolean {
  return placed?.volume.componentType === 'door';
}

function isDoorEdge({ solid, placement }: DrawingSource, { layer, start, end }: VisibleEdge): boolean {
  if (layer !== 'component') return false;
  const midpoint: Vec3 = [(start[0] + end[0]) / 2, (start[1] + end[1]) / 2, placement.offset];
  return findVolumesAtHeight(solid, placement.offset, computeExtent([start, end], DOOR_TOLERANCE)).some(
    (placed) => isDoor(placed) && isPointInVolume(placed, midpoint, DOOR_TOLERANCE),
  );
}

function traceLinework(
  source: DrawingSource,
  cut: SectionCut,
  bounds: Bounds,
): Pick<Drawing, 'cutLayers' | 'edges'> {
  const { solid, placement } = source;
  const cropExtent = computeCropExtent(cut, bounds);
  // On a floor plan, the symbol of an open leaf replaces the model of a closed door.
  const keepsDoors = !isFloorPlan(placement);
  const fills = cut.fills.filter(({ volumeId }) => keepsDoors || !isDoor(solid.getPlacedVolume(volumeId)));
  return {
    cutLayers: traceCutLayers(source, { ...cut, fills }, cropExtent),
    edges: listVisibleEdges(solid, { ...cut, fills }, cropExtent)
      .filter((edge) => keepsDoors || !isDoorEdge(source, edge))
      .map(({ layer, start, end }) => ({
        layer,
        start: orientPoint(cut, start),
        end: orientPoint(cut, end),
      })),
  };
}

function listDrawnSwings(solid: OptionSolid, height: number): DrawnSwing[] {
  return listPlanDoorSwings(solid, height).map((swing) => {
    const [hinge, openEnd, closedEnd] = [swing.hinge, swing.openEnd, swing.closedEnd].map(toPlanPoint);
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
  const { cutLayers, edges } = traceLinework(source, cut, bounds);
  const drawnLayers = new Set([...cutLayers, ...edges].map(({ layer }) => layer));
  if (drawnLayers.size === 0) {
    return { ok: false, reason: 'The plane hides the whole model. Move it or flip it.' };
  }

  const isPlan = placement.axis === 'z';
  const stairLines = isFloorPlan(placement) ? listOverheadStairLines(solid, placement.offset) : [];
  const overheadLines = stairLines.map((line) => line.map(toPlanPoint));
  const doorSwings = isFloorPlan(placement) ? listDrawnSwings(solid, placement.offset) : [];
  const extent = computeExtent([
    ...overheadLines.flat(),
    ...doorSwings.map(({ openEnd }) => openEnd),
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
    doorSwings,
    overheadLines,
    rooms: isPlan ? findRooms(solid, placement.offset, option.roomNames) : [],
    levels,
    northAngle: isPlan ? scene.northAngle : null,
    mapCredit: drawnLayers.has('context') ? MAP_CREDIT : null,
  };
  return { ok: true, value: drawing };
}
