import earcut, { lastDeviation } from 'earcut';

/** In m²: three points with a smaller `measureTurn` lie on one line. */
export const MIN_TURN = 1e-10;
/** The relative difference between the areas of a polygon and of its parts that rounding can explain. */
export const MAX_AREA_ERROR = 1e-6;
/** In metres. */
const HOLE_CLEARANCE = 1e-9;

/** One side of a polygon edge, in the linked ring of the polygon on its left. */
interface HalfEdge {
  start: number;
  previous: HalfEdge;
  next: HalfEdge;
  isConsumed: boolean;
}

/** Returns twice the area of the triangle of three point indices: positive for a left turn. */
export function measureTurn(coordinates: number[], first: number, second: number, third: number): number {
  const x = coordinates[first * 2];
  const y = coordinates[first * 2 + 1];
  return (
    (coordinates[second * 2] - x) * (coordinates[third * 2 + 1] - y) -
    (coordinates[second * 2 + 1] - y) * (coordinates[third * 2] - x)
  );
}

function isConvexRing(coordinates: number[], ring: number[]): boolean {
  return ring.every(
    (index) => measureTurn(coordinates, index, (index + 1) % ring.length, (index + 2) % ring.length) > 0,
  );
}

/** Returns `coordinates` with each clockwise hole made very slightly smaller. */
function shrinkHoles(coordinates: number[], holeStarts: number[]): number[] {
  const shrunk = coordinates.slice();
  holeStarts.forEach((holeStart, holeIndex) => {
    const holeEnd = holeStarts[holeIndex + 1] ?? coordinates.length / 2;
    for (let start = holeStart; start < holeEnd; start++) {
      const end = start + 1 < holeEnd ? start + 1 : holeStart;
      const deltaX = coordinates[end * 2] - coordinates[start * 2];
      const deltaY = coordinates[end * 2 + 1] - coordinates[start * 2 + 1];
      const scale = HOLE_CLEARANCE / Math.sqrt(deltaX * deltaX + deltaY * deltaY);
      for (const index of [start, end]) {
        shrunk[index * 2] += deltaY * scale;
        shrunk[index * 2 + 1] -= deltaX * scale;
      }
    }
  });
  return shrunk;
}

function triangulateRings(coordinates: number[], holeStarts: number[]): number[] {
  const triangles = earcut(coordinates, holeStarts);
  // Earcut can miss a hole that touches another ring. Only its indices are used, so no corner really moves.
  return lastDeviation() <= MAX_AREA_ERROR
    ? triangles
    : earcut(shrinkHoles(coordinates, holeStarts), holeStarts);
}

function linkTriangles(triangles: number[]): HalfEdge[] {
  const halfEdges = triangles.map((start): HalfEdge => ({
    start,
    previous: null!,
    next: null!,
    isConsumed: false,
  }));
  halfEdges.forEach((halfEdge, index) => {
    halfEdge.next = halfEdges[index % 3 === 2 ? index - 2 : index + 1];
    halfEdge.next.previous = halfEdge;
  });
  return halfEdges;
}

/** Joins the polygons on both sides of a diagonal, unless that would make a reflex or straight corner. */
function removeDiagonal(coordinates: number[], halfEdge: HalfEdge, twin: HalfEdge): void {
  if (measureTurn(coordinates, halfEdge.previous.start, halfEdge.start, twin.next.next.start) < MIN_TURN)
    return;
  if (measureTurn(coordinates, twin.previous.start, twin.start, halfEdge.next.next.start) < MIN_TURN) return;
  halfEdge.previous.next = twin.next;
  twin.next.previous = halfEdge.previous;
  twin.previous.next = halfEdge.next;
  halfEdge.next.previous = twin.previous;
  halfEdge.isConsumed = twin.isConsumed = true;
}

/**
 * Splits a polygon into convex polygons of point indices, by merging its triangles while they stay convex
 * (Hertel–Mehlhorn). `coordinates` holds x and y for a counter-clockwise outline, then for each clockwise hole.
 */
export function partitionIntoConvex(coordinates: number[], holeStarts: number[]): number[][] {
  const pointCount = coordinates.length / 2;
  const allIndices: number[] = [];
  for (let index = 0; index < pointCount; index++) allIndices.push(index);
  if (holeStarts.length === 0 && isConvexRing(coordinates, allIndices)) return [allIndices];

  const halfEdges = linkTriangles(triangulateRings(coordinates, holeStarts));
  const halfEdgesByEnds = new Map<number, HalfEdge>();
  for (const halfEdge of halfEdges) {
    const twin = halfEdgesByEnds.get(halfEdge.next.start * pointCount + halfEdge.start);
    if (twin) removeDiagonal(coordinates, halfEdge, twin);
    else halfEdgesByEnds.set(halfEdge.start * pointCount + halfEdge.next.start, halfEdge);
  }

  const polygons: number[][] = [];
  for (const first of halfEdges) {
    if (first.isConsumed) continue;
    const polygon: number[] = [];
    for (let halfEdge = first; !halfEdge.isConsumed; halfEdge = halfEdge.next) {
      halfEdge.isConsumed = true;
      polygon.push(halfEdge.start);
    }
    polygons.push(polygon);
  }
  return polygons;
}
