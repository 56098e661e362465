import { isPointInRing, measureSignedArea, type Ring, type Vec2 } from '../math';

/** A point this close to the line through its neighbors adds nothing to a ring. In metres. */
const COLLINEAR_TOLERANCE = 1e-6;
const TOUCH_TOLERANCE = 1e-9;
const PROBE_DISTANCE = 1e-8;

interface RingEdge {
  start: Vec2;
  end: Vec2;
  length: number;
  minX: number;
  /** Where other edges touch this one, as fractions of its length. */
  touches: number[];
}

function isRedundant(previous: Vec2, point: Vec2, next: Vec2, tolerance: number): boolean {
  const inX = point[0] - previous[0];
  const inY = point[1] - previous[1];
  const outX = next[0] - point[0];
  const outY = next[1] - point[1];
  const longerSide = Math.sqrt(Math.max(inX * inX + inY * inY, outX * outX + outY * outY));
  return Math.abs(inX * outY - inY * outX) <= tolerance * longerSide;
}

/**
 * Returns the indices of the points of `ring` that are neither repeated, collinear nor the tip of a spike.
 */
export function listCornerIndices(ring: readonly Vec2[], tolerance = COLLINEAR_TOLERANCE): number[] {
  const indices: number[] = [];
  const getFromEnd = (offset: number) => ring[indices[indices.length - offset]];
  for (let index = 0; index < ring.length; index++) {
    while (indices.length >= 2 && isRedundant(getFromEnd(2), getFromEnd(1), ring[index], tolerance))
      indices.pop();
    indices.push(index);
  }
  // The points on either side of the ring's start have not been tested yet.
  while (indices.length >= 3) {
    if (isRedundant(getFromEnd(2), getFromEnd(1), ring[indices[0]], tolerance)) indices.pop();
    else if (isRedundant(getFromEnd(1), ring[indices[0]], ring[indices[1]], tolerance)) indices.shift();
    else break;
  }
  return indices;
}

/** Returns `ring` without repeated and collinear points. A flat ring keeps fewer than three. */
export function removeRedundantPoints(ring: readonly Vec2[]): Ring {
  return listCornerIndices(ring).map((index) => [ring[index][0], ring[index][1]]);
}

function listRingEdges(ring: Ring): RingEdge[] {
  return ring.map((start, index) => {
    const end = ring[(index + 1) % ring.length];
    const length = Math.hypot(end[0] - start[0], end[1] - start[1]);
    // Probing one edge of each ring is enough to find a hole that lies outside the profile or in another
    // hole.
    return { start, end, length, minX: Math.min(start[0], end[0]), touches: index === 0 ? [0] : [] };
  });
}

/** Returns 1 when `point` is left of the line of `edge`, -1 when right and 0 when on it. Records a touch. */
function classifyPoint(edge: RingEdge, point: Vec2): number {
  const { start, end, length } = edge;
  if (point === start || point === end) return 0;
  const edgeX = end[0] - start[0];
  const edgeY = end[1] - start[1];
  const distance = (edgeX * (point[1] - start[1]) - edgeY * (point[0] - start[0])) / length;
  if (Math.abs(distance) > TOUCH_TOLERANCE) return Math.sign(distance);
  const along = (edgeX * (point[0] - start[0]) + edgeY * (point[1] - start[1])) / length;
  if (along >= -TOUCH_TOLERANCE && along <= length + TOUCH_TOLERANCE) edge.touches.push(along / length);
  return 0;
}

function doEdgesCross(a: RingEdge, b: RingEdge): boolean {
  const straddlesA = classifyPoint(a, b.start) * classifyPoint(a, b.end);
  if (straddlesA > 0) return false;
  return classifyPoint(b, a.start) * classifyPoint(b, a.end) < 0 && straddlesA < 0;
}

/** Checks that each stretch of `edge` between touches has material on its left and none on its right. */
function separatesInsideFromOutside({ start, end, length, touches }: RingEdge, rings: Ring[]): boolean {
  const getWindingNumber = (fraction: number, leftDistance: number) => {
    const [edgeX, edgeY, left] = [end[0] - start[0], end[1] - start[1], leftDistance / length];
    const probe: Vec2 = [
      start[0] + edgeX * fraction - edgeY * left,
      start[1] + edgeY * fraction + edgeX * left,
    ];
    return rings.reduce(
      (sum, ring, index) => (isPointInRing(probe, ring) ? sum + (index === 0 ? 1 : -1) : sum),
      0,
    );
  };
  const stops = [0, 1].concat(touches).sort((a, b) => a - b);
  return stops.every((stop, index) => {
    if (index === 0 || (stop - stops[index - 1]) * length < COLLINEAR_TOLERANCE) return true;
    const middle = (stop + stops[index - 1]) / 2;
    return getWindingNumber(middle, PROBE_DISTANCE) === 1 && getWindingNumber(middle, -PROBE_DISTANCE) === 0;
  });
}

/**
 * Checks that the first of `cleanRings` encloses the others, and that no ring crosses or runs along itself or
 * another. Rings may touch at single points, as mapped courtyards often do.
 */
export function areRingsSimple(cleanRings: readonly Ring[]): boolean {
  const rings = cleanRings.map((ring, index) =>
    measureSignedArea(ring) > 0 === (index === 0) ? ring : [...ring].reverse(),
  );
  const edges = rings.flatMap(listRingEdges).sort((a, b) => a.minX - b.minX);
  for (let index = 0; index < edges.length; index++) {
    const edge = edges[index];
    const maxX = Math.max(edge.start[0], edge.end[0]) + TOUCH_TOLERANCE;
    for (let other = index + 1; other < edges.length && edges[other].minX <= maxX; other++) {
      if (doEdgesCross(edge, edges[other])) return false;
    }
  }
  return edges.every((edge) => edge.touches.length === 0 || separatesInsideFromOutside(edge, rings));
}
