import { measureSignedArea, type Ring } from '../../math';
import { listCornerIndices, type FaceId } from '../../records';
import { MAX_AREA_ERROR, measureTurn, MIN_TURN, partitionIntoConvex } from './convex-partition';
import { OUTLINE_TAG, type TaggedPolygon } from './tagged-polygon';

/** One edge of a profile, with the material on its left. */
export interface ProfileSide {
  face: FaceId;
  x: number;
  y: number;
  directionX: number;
  directionY: number;
  length: number;
  /** The cosine of the angle by which the profile turns where this side starts, and where it ends. */
  startTurnCosine: number;
  endTurnCosine: number;
}

export interface ConvexPart {
  polygon: TaggedPolygon;
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

/** A cleaned outline with its holes, as sides and as disjoint convex parts. */
export interface Profile {
  sides: ProfileSide[];
  parts: ConvexPart[];
  /** The diagonals between `parts` use the edge tags below this number. */
  tagCount: number;
  /** False when triangulation failed, so that `parts` do not fill the outline. */
  isComplete: boolean;
}

const profilesByOutline = new WeakMap<Ring, { holes: readonly Ring[] | null; profile: Profile }>();

function createSide(
  face: FaceId,
  x: number,
  y: number,
  directionX: number,
  directionY: number,
  length: number,
): ProfileSide {
  return { face, x, y, directionX, directionY, length, startTurnCosine: 0, endTurnCosine: 0 };
}

export function createRectangleProfile(width: number, depth: number): Profile {
  const polygon = [
    0,
    0,
    OUTLINE_TAG,
    width,
    0,
    OUTLINE_TAG,
    width,
    depth,
    OUTLINE_TAG,
    0,
    depth,
    OUTLINE_TAG,
  ];
  return {
    sides: [
      createSide('y-', 0, 0, 1, 0, width),
      createSide('x+', width, 0, 0, 1, depth),
      createSide('y+', width, depth, -1, 0, width),
      createSide('x-', 0, depth, 0, -1, depth),
    ],
    parts: [{ polygon, minX: 0, minY: 0, maxX: width, maxY: depth }],
    tagCount: 0,
    isComplete: true,
  };
}

/**
 * Returns the sides of `ring` in the given winding. Each keeps the face id that it has in the stored ring.
 */
function listRingSides(ring: Ring, firstEdgeIndex: number, isCounterClockwise: boolean): ProfileSide[] {
  const isReversed = measureSignedArea(ring) > 0 !== isCounterClockwise;
  const corners = listCornerIndices(ring);
  if (isReversed) corners.reverse();
  const sides = corners.map((start, index) => {
    const end = corners[(index + 1) % corners.length];
    const { 0: x, 1: y } = ring[start];
    const deltaX = ring[end][0] - x;
    const deltaY = ring[end][1] - y;
    const length = Math.sqrt(deltaX * deltaX + deltaY * deltaY);
    return createSide(
      `edge${firstEdgeIndex + (isReversed ? end : start)}`,
      x,
      y,
      deltaX / length,
      deltaY / length,
      length,
    );
  });
  sides.forEach((side, index) => {
    const next = sides[(index + 1) % sides.length];
    side.endTurnCosine = next.startTurnCosine =
      side.directionX * next.directionX + side.directionY * next.directionY;
  });
  return sides;
}

function createConvexPart(coordinates: number[], indices: number[], tags: number[]): ConvexPart {
  const part: ConvexPart = { polygon: [], minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
  indices.forEach((pointIndex, corner) => {
    const x = coordinates[pointIndex * 2];
    const y = coordinates[pointIndex * 2 + 1];
    part.polygon.push(x, y, tags[corner]);
    if (x < part.minX) part.minX = x;
    if (y < part.minY) part.minY = y;
    if (x > part.maxX) part.maxX = x;
    if (y > part.maxY) part.maxY = y;
  });
  return part;
}

interface PartEdge {
  start: number;
  end: number;
  tag: number;
}

/** Gives both sides of each diagonal the same tag, and returns the number of tags used. */
function tagDiagonals(
  edges: PartEdge[],
  coordinates: number[],
  isRingEdge: (edge: PartEdge) => boolean,
): number {
  const unpaired = new Map<number, PartEdge>();
  let tagCount = 0;
  for (const edge of edges) {
    if (isRingEdge(edge)) continue;
    const twinKey = edge.end * coordinates.length + edge.start;
    edge.tag = unpaired.get(twinKey)?.tag ?? tagCount++;
    if (!unpaired.delete(twinKey)) unpaired.set(edge.start * coordinates.length + edge.end, edge);
  }
  // A diagonal that passes through a corner has several shorter twins, so everything on its line shares its
  // tag.
  for (const { start, end, tag } of unpaired.values()) {
    const isOnLine = (index: number) => Math.abs(measureTurn(coordinates, start, end, index)) < MIN_TURN;
    for (const edge of edges) if (isOnLine(edge.start) && isOnLine(edge.end)) edge.tag = tag;
  }
  return tagCount;
}

function measureArea(coordinates: number[], indices: number[]): number {
  let area = 0;
  for (let corner = 2; corner < indices.length; corner++)
    area += measureTurn(coordinates, indices[0], indices[corner - 1], indices[corner]) / 2;
  return area;
}

function createProfile(outline: Ring, holes: readonly Ring[]): Profile {
  const sides: ProfileSide[] = [];
  const coordinates: number[] = [];
  const holeStarts: number[] = [];
  const nextInRing: number[] = [];
  let storedPointCount = 0;
  for (const ring of [outline].concat(holes)) {
    const ringStart = sides.length;
    if (ringStart > 0) holeStarts.push(ringStart);
    for (const side of listRingSides(ring, storedPointCount, ringStart === 0)) {
      sides.push(side);
      coordinates.push(side.x, side.y);
      nextInRing.push(sides.length);
    }
    nextInRing[sides.length - 1] = ringStart;
    storedPointCount += ring.length;
  }

  const polygons = partitionIntoConvex(coordinates, holeStarts).filter(
    (indices) => measureArea(coordinates, indices) > MIN_TURN,
  );
  const edgesByPart = polygons.map((indices) =>
    indices.map((start, corner): PartEdge => ({
      start,
      end: indices[(corner + 1) % indices.length],
      tag: OUTLINE_TAG,
    })),
  );
  const tagCount = tagDiagonals(
    edgesByPart.flat(),
    coordinates,
    (edge) => nextInRing[edge.start] === edge.end,
  );
  const parts = edgesByPart.map((edges, index) =>
    createConvexPart(
      coordinates,
      polygons[index],
      edges.map((edge) => edge.tag),
    ),
  );
  const area = nextInRing.reduce((sum, next, index) => sum + measureTurn(coordinates, 0, index, next) / 2, 0);
  const partsArea = polygons.reduce((sum, indices) => sum + measureArea(coordinates, indices), 0);
  return { sides, parts, tagCount, isComplete: Math.abs(partsArea - area) <= MAX_AREA_ERROR * area };
}

/** The rings must be valid. The result is cached by their identity, which a move keeps. */
export function getProfile(outline: Ring, holes: readonly Ring[] | null): Profile {
  let entry = profilesByOutline.get(outline);
  if (entry?.holes !== holes) {
    entry = { holes, profile: createProfile(outline, holes ?? []) };
    profilesByOutline.set(outline, entry);
  }
  return entry.profile;
}
