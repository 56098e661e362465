import earcut from 'earcut';

/** In m²: three points with a smaller `measureTurn` lie on one line. */
export const MIN_TURN = 1e-10;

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
 * (Hertel–Mehlhorn). `coordinates` holds x and y for a counter-clockwise outline, then for each hole.
 */
export function partitionIntoConvex(coordinates: number[], holeStarts: number[]): number[][] {
  const pointCount = coordinates.length / 2;
  const allIndices: number[] = [];
  for (let index = 0; index < pointCount; index++) allIndices.push(index);
  if (holeStarts.length === 0 && isConvexRing(coordinates, allIndices)) return [allIndices];

  const halfEdges = linkTriangles(earcut(coordinates, holeStarts));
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
