import { clipPolygon, measurePolygonArea, type PlaneList, type Polygon } from '../kernel';
import { createEmptyBox, expandBox, type Box } from '../kernel/geometry/box';

// A plan polygon is convex, counter-clockwise from above, and lies at z = 0.

/** In metres. The direction of a shorter edge is mostly rounding error. */
const MIN_EDGE_LENGTH = 1e-6;
/** In metres. Boxes that overlap by less only touch. */
const OVERLAP_TOLERANCE = 1e-9;
/** An item is preferred to the middle one of a list when its box is this many times as large. */
const PIVOT_AREA_RATIO = 1.5;
/** The boxes of thin diagonal items overlap far more than the items do. After this many misses, all are tested exactly. */
const MAX_UNFILTERED_ATTEMPTS = 4;

/** A convex part of the plan, bounded by vertical planes. */
export interface PlanMask {
  planes: PlaneList;
  box: Box;
}

/** Two lists of disjoint plan polygons. */
export interface Partition {
  inside: Polygon[];
  outside: Polygon[];
}

interface PolygonEdge {
  startX: number;
  startY: number;
  endX: number;
  endY: number;
  plane: PlaneList;
}

export function createPlanRectangle(box: Box): Polygon {
  return [box[0], box[1], 0, box[3], box[1], 0, box[3], box[4], 0, box[0], box[4], 0];
}

export function movePolygonToHeight(polygon: Polygon, z: number): Polygon {
  return polygon.map((coordinate, index) => (index % 3 === 2 ? z : coordinate));
}

export function reversePolygon(polygon: Polygon): Polygon {
  const reversed: Polygon = [];
  for (let index = polygon.length - 3; index >= 0; index -= 3)
    reversed.push(polygon[index], polygon[index + 1], polygon[index + 2]);
  return reversed;
}

export function sumPolygonAreas(polygons: readonly Polygon[]): number {
  let area = 0;
  for (const polygon of polygons) area += measurePolygonArea(polygon);
  return area;
}

/** Returns `box`, expanded to hold `polygon`. */
export function measurePolygonBox(polygon: Polygon, box = createEmptyBox()): Box {
  for (let index = 0; index < polygon.length; index += 3)
    expandBox(box, polygon[index], polygon[index + 1], polygon[index + 2]);
  return box;
}

/** Returns the edges of an upward-facing polygon in plan, each with its outward vertical plane. */
export function listEdgePlanes(polygon: Polygon): PolygonEdge[] {
  const edges: PolygonEdge[] = [];
  for (let end = 0, start = polygon.length - 3; end < polygon.length; start = end, end += 3) {
    const startX = polygon[start];
    const startY = polygon[start + 1];
    const endX = polygon[end];
    const endY = polygon[end + 1];
    const length = Math.hypot(endX - startX, endY - startY);
    if (length < MIN_EDGE_LENGTH) continue;
    const normalX = (endY - startY) / length;
    const normalY = (startX - endX) / length;
    edges.push({
      startX,
      startY,
      endX,
      endY,
      plane: [normalX, normalY, 0, normalX * startX + normalY * startY],
    });
  }
  return edges;
}

/** Returns the projection of an upward-facing polygon, or null when it is only a line. */
export function createPlanMask(polygon: Polygon): PlanMask | null {
  const edges = listEdgePlanes(polygon);
  return edges.length < 3
    ? null
    : { planes: edges.flatMap((edge) => edge.plane), box: measurePolygonBox(polygon) };
}

function doBoxesOverlapInPlan(a: Box, b: Box): boolean {
  return (
    a[3] - b[0] > OVERLAP_TOLERANCE &&
    b[3] - a[0] > OVERLAP_TOLERANCE &&
    a[4] - b[1] > OVERLAP_TOLERANCE &&
    b[4] - a[1] > OVERLAP_TOLERANCE
  );
}

/** A large item covers the most at once. Among equals, the middle one divides a row of them evenly. */
function removePivot<Item extends { box: Box }>(items: Item[]): Item {
  const measureBoxArea = ({ box }: Item): number => (box[3] - box[0]) * (box[4] - box[1]);
  let pivotIndex = items.length >> 1;
  let pivotArea = measureBoxArea(items[pivotIndex]);
  for (let index = 0; index < items.length; index++) {
    const area = measureBoxArea(items[index]);
    if (area <= PIVOT_AREA_RATIO * pivotArea) continue;
    pivotIndex = index;
    pivotArea = area;
  }
  return items.splice(pivotIndex, 1)[0];
}

/** Divides `polygons` into what any of `items` covers and the rest. `splitByItem` does so for one of each. */
export function partitionByItems<Item extends { box: Box }>(
  polygons: readonly Polygon[],
  items: readonly Item[],
  splitByItem: (polygon: Polygon, item: Item) => Partition,
): Partition {
  const result: Partition = { inside: [], outside: [] };
  const stack = polygons.map((polygon) => ({ polygon, items }));
  for (let entry = stack.pop(); entry; entry = stack.pop()) {
    const box = measurePolygonBox(entry.polygon);
    let nearItems = entry.items.filter((item) => doBoxesOverlapInPlan(item.box, box));
    let parts: Partition | undefined;
    for (let attempt = 1; nearItems.length > 0 && !parts?.inside.length; attempt++) {
      parts = splitByItem(entry.polygon, removePivot(nearItems));
      if (attempt === MAX_UNFILTERED_ATTEMPTS && parts.inside.length === 0)
        nearItems = nearItems.filter((item) => splitByItem(entry.polygon, item).inside.length > 0);
    }
    if (!parts?.inside.length) {
      result.outside.push(entry.polygon);
      continue;
    }
    for (const polygon of parts.inside) result.inside.push(polygon);
    for (const polygon of parts.outside) {
      if (nearItems.length > 0) stack.push({ polygon, items: nearItems });
      else result.outside.push(polygon);
    }
  }
  return result;
}

/** Rejects most of the masks that miss `polygon`, without the allocations of a clip. */
function hasSeparatingPlane(polygon: Polygon, planes: PlaneList): boolean {
  for (let start = 0; start < planes.length; start += 4) {
    const minOffset = planes[start + 3] - OVERLAP_TOLERANCE;
    let isSeparating = true;
    for (let index = 0; isSeparating && index < polygon.length; index += 3)
      isSeparating = planes[start] * polygon[index] + planes[start + 1] * polygon[index + 1] >= minOffset;
    if (isSeparating) return true;
  }
  return false;
}

function splitByMask(polygon: Polygon, { planes }: PlanMask): Partition {
  if (hasSeparatingPlane(polygon, planes)) return { inside: [], outside: [polygon] };
  const outside: Polygon[] = [];
  const inside = clipPolygon(polygon, planes, outside);
  return { inside: inside ? [inside] : [], outside };
}

/** Divides `polygons` into what any of `masks` covers and the rest. */
export function partitionPolygons(polygons: Polygon[], masks: readonly PlanMask[]): Partition {
  return masks.length > 0
    ? partitionByItems(polygons, masks, splitByMask)
    : { inside: [], outside: polygons };
}
