import {
  dotVectors,
  interpolatePoints,
  measureDistance,
  measureSignedDistance,
  normalizeVector,
  subtractVectors,
  type Plane,
  type Vec3,
} from '../../math';
import { createBoxAround, type Box } from '../geometry/box';
import type { Polygon } from '../geometry/polygon';
import type { Body } from '../model/body';
import type { BodyIndex } from '../model/body-index';
import type { Cell } from '../surface/cell';
import type { SurfaceCache } from '../surface/surface-cache';
import { EDGE_DIRECTION, type Tile } from '../surface/tile';
import { getUncutTiles } from '../surface/uncut-tiles';
import { FLUSH_TOLERANCE } from '../tolerances';
import type { QueryFilter, SnapFeatures } from '../types';

/** Ends this close together meet. In metres. */
const JOIN_TOLERANCE = 5e-4;
/** Fragments whose directions have a larger dot product lie on one line. */
const MIN_COLLINEAR_COSINE = 1 - 1e-8;

type Edge = SnapFeatures['edges'][number];

/** The edge fragments of one tile: six coordinates for each, all running with `EDGE_DIRECTION`. */
interface FragmentList {
  volumeId: string;
  points: number[];
  /** The offsets in `points` of the fragments that are already part of a whole edge. */
  usedOffsets: Set<number>;
}

function readPoint(points: number[], offset: number): Vec3 {
  return [points[offset], points[offset + 1], points[offset + 2]];
}

function measureSquaredDistanceToFragment(points: number[], offset: number, point: Vec3): number {
  const x = point[0] - points[offset];
  const y = point[1] - points[offset + 1];
  const z = point[2] - points[offset + 2];
  const deltaX = points[offset + 3] - points[offset];
  const deltaY = points[offset + 4] - points[offset + 1];
  const deltaZ = points[offset + 5] - points[offset + 2];
  const projection =
    (x * deltaX + y * deltaY + z * deltaZ) / (deltaX * deltaX + deltaY * deltaY + deltaZ * deltaZ);
  const fraction = projection > 0 ? Math.min(projection, 1) : 0;
  return (x - deltaX * fraction) ** 2 + (y - deltaY * fraction) ** 2 + (z - deltaZ * fraction) ** 2;
}

/** Returns where the segment crosses `clip`, or null. A point in the plane is visible, as in a slice. */
function findClipCrossing(start: Vec3, end: Vec3, clip: Plane): Vec3 | null {
  const startHeight = measureSignedDistance(clip, start);
  const endHeight = measureSignedDistance(clip, end);
  if (startHeight > FLUSH_TOLERANCE === endHeight > FLUSH_TOLERANCE) return null;
  return interpolatePoints(start, end, Math.min(1, Math.max(0, startHeight / (startHeight - endHeight))));
}

function appendFragment(points: number[], a: Vec3, b: Vec3): void {
  if (measureDistance(a, b) < JOIN_TOLERANCE) return;
  if (dotVectors(subtractVectors(b, a), EDGE_DIRECTION) > 0) points.push(...a, ...b);
  else points.push(...b, ...a);
}

function appendSectionLine(points: number[], polygon: Polygon, clip: Plane): void {
  const crossings: Vec3[] = [];
  for (let offset = 0; offset < polygon.length; offset += 3) {
    const crossing = findClipCrossing(
      readPoint(polygon, offset),
      readPoint(polygon, (offset + 3) % polygon.length),
      clip,
    );
    if (crossing) crossings.push(crossing);
  }
  if (crossings.length === 2) appendFragment(points, crossings[0], crossings[1]);
}

/** Returns what `clip` leaves of the edges of `tile`, and the outline of the section through it. */
function clipEdges({ edges, surfaces }: Tile, clip: Plane): number[] {
  const points: number[] = [];
  for (let offset = 0; offset < edges.length; offset += 6) {
    const start = readPoint(edges, offset);
    const end = readPoint(edges, offset + 3);
    const crossing = findClipCrossing(start, end, clip);
    if (measureSignedDistance(clip, start) <= FLUSH_TOLERANCE) appendFragment(points, start, crossing ?? end);
    else if (crossing) appendFragment(points, crossing, end);
  }
  for (const { polygons } of surfaces)
    for (const polygon of polygons) appendSectionLine(points, polygon, clip);
  return points;
}

/** Joins the edge fragments of tiles into whole edges, across cells and across flush volumes. */
class EdgeTracer {
  private readonly index: BodyIndex;
  private readonly surfaces: SurfaceCache;
  private readonly filter: QueryFilter;
  private readonly fragmentsByTile = new Map<Tile, FragmentList>();

  constructor(index: BodyIndex, surfaces: SurfaceCache, filter: QueryFilter) {
    this.index = index;
    this.surfaces = surfaces;
    this.filter = filter;
  }

  findFragments(box: Box): FragmentList[] {
    const lists: FragmentList[] = [];
    for (const body of this.removeExcluded(this.index.findOperands(box))) {
      this.surfaces.forEachSolidTile(body, box, (tile, cell) =>
        lists.push(this.getFragments(body, tile, cell)),
      );
    }
    for (const body of this.removeExcluded(this.index.findUncutBodies(box))) {
      for (const tile of getUncutTiles(body)) lists.push(this.getFragments(body, tile));
    }
    return lists;
  }

  traceEdge({ points, volumeId, usedOffsets }: FragmentList, offset: number): Edge {
    usedOffsets.add(offset);
    const start = readPoint(points, offset);
    const end = readPoint(points, offset + 3);
    const direction = normalizeVector(subtractVectors(end, start));
    return {
      start: this.followLine(start, direction, false),
      end: this.followLine(end, direction, true),
      volumeId,
    };
  }

  private followLine(from: Vec3, direction: Vec3, isForward: boolean): Vec3 {
    let point = from;
    for (let next: Vec3 | null = from; next; next = this.takeContinuation(point, direction, isForward))
      point = next;
    return point;
  }

  /** Marks the unused fragment that goes on from `point` as used, and returns its far end. */
  private takeContinuation(point: Vec3, direction: Vec3, isForward: boolean): Vec3 | null {
    const nearEnd = isForward ? 0 : 3;
    for (const { points, usedOffsets } of this.findFragments(createBoxAround(point, JOIN_TOLERANCE))) {
      for (let offset = 0; offset < points.length; offset += 6) {
        if (!isSamePoint(points, offset + nearEnd, point) || usedOffsets.has(offset)) continue;
        const start = readPoint(points, offset);
        const end = readPoint(points, offset + 3);
        if (dotVectors(normalizeVector(subtractVectors(end, start)), direction) < MIN_COLLINEAR_COSINE)
          continue;
        usedOffsets.add(offset);
        return isForward ? end : start;
      }
    }
    return null;
  }

  private removeExcluded(bodies: Body[]): Body[] {
    const { excludeIds } = this.filter;
    return excludeIds ? bodies.filter((body) => !excludeIds.has(body.id)) : bodies;
  }

  private getFragments(body: Body, tile: Tile, cell?: Cell): FragmentList {
    let list = this.fragmentsByTile.get(tile);
    if (list) return list;
    const { clip, excludeIds } = this.filter;
    const neighbors = cell && excludeIds?.size ? this.index.findOperands(cell.worldBox) : [];
    const included = this.removeExcluded(neighbors);
    const filteredTile = cell && included.length < neighbors.length ? cell.evaluateAmong(included) : tile;
    list = {
      volumeId: body.id,
      points: clip ? clipEdges(filteredTile, clip) : filteredTile.edges,
      usedOffsets: new Set(),
    };
    this.fragmentsByTile.set(tile, list);
    return list;
  }
}

function isSamePoint(points: readonly number[], offset: number, point: Vec3): boolean {
  return (
    Math.abs(points[offset] - point[0]) <= JOIN_TOLERANCE &&
    Math.abs(points[offset + 1] - point[1]) <= JOIN_TOLERANCE &&
    Math.abs(points[offset + 2] - point[2]) <= JOIN_TOLERANCE
  );
}

function listCorners(edges: Edge[], center: Vec3, radius: number): SnapFeatures['corners'] {
  const getSortKey = (point: Vec3) => dotVectors(point, EDGE_DIRECTION);
  const ends = edges
    .flatMap(({ start, end, volumeId }) => [
      { point: start, volumeId },
      { point: end, volumeId },
    ])
    .filter(({ point }) => measureDistance(point, center) <= radius)
    .sort((a, b) => getSortKey(a.point) - getSortKey(b.point));
  // Sorting along a skew direction brings the ends that meet at a corner together.
  return ends.filter(({ point }, index) => index === 0 || !isSamePoint(ends[index - 1].point, 0, point));
}

/** Returns the whole visible edges that pass within `radius` of `center`, and their ends within it. */
export function findSnapFeatures(
  index: BodyIndex,
  surfaces: SurfaceCache,
  center: Vec3,
  radius: number,
  filter: QueryFilter,
): SnapFeatures {
  const tracer = new EdgeTracer(index, surfaces, filter);
  const edges: Edge[] = [];
  for (const list of tracer.findFragments(createBoxAround(center, radius))) {
    for (let offset = 0; offset < list.points.length; offset += 6) {
      const isNear = measureSquaredDistanceToFragment(list.points, offset, center) <= radius * radius;
      if (isNear && !list.usedOffsets.has(offset)) edges.push(tracer.traceEdge(list, offset));
    }
  }
  return { corners: listCorners(edges, center, radius), edges };
}
