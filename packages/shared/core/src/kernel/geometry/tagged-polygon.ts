import type { Polygon } from './polygon';

/**
 * A counter-clockwise convex polygon in a plane's (u, v) coordinates, with three numbers for each corner: u,
 * v and the tag of the edge that starts there. The two sides of a split share a tag of zero or more, so inner
 * edges can later be cancelled by tag, without comparing any coordinates.
 */
export type TaggedPolygon = number[];

/** An edge of the whole face, which has no other side within that face. */
export const OUTLINE_TAG = -1;
/** An edge that is never drawn, such as the border between two cells. */
export const HIDDEN_TAG = -2;

/** Maps a plane's (u, v) to the world point `origin + u·(ux, uy, uz) + v·(vx, vy, vz)`. */
export type PlaneFrame = Record<
  'originX' | 'originY' | 'originZ' | 'ux' | 'uy' | 'uz' | 'vx' | 'vy' | 'vz',
  number
>;

/** a, b and c for each line, where (a, b) has unit length. The region is where every `a·u + b·v + c <= 0`. */
export type LineList = number[];

// Scratch space: what is left after each line is not allocated, only the results are. NaN makes these arrays
// hold doubles from the start.
const distances = [NaN];
const insideBuffers = [[NaN], [NaN]];
const outsideBuffer = [NaN];

const HAS_INSIDE = 1;
const HAS_OUTSIDE = 2;

/**
 * Fills `distances` for the corners in the first `length` numbers of `polygon`, and returns the sides they
 * are on.
 */
function measureDistances(
  polygon: TaggedPolygon,
  length: number,
  lines: LineList,
  lineStart: number,
  tolerance: number,
): number {
  const a = lines[lineStart];
  const b = lines[lineStart + 1];
  const c = lines[lineStart + 2];
  const minDistance = -tolerance;
  let sides = 0;
  for (let index = 0, corner = 0; index < length; index += 3) {
    let distance = a * polygon[index] + b * polygon[index + 1] + c;
    if (distance > tolerance) sides |= HAS_OUTSIDE;
    else if (distance < minDistance) sides |= HAS_INSIDE;
    else distance = 0;
    distances[corner++] = distance;
  }
  return sides;
}

/** Splits `polygon` by `distances`. Writes one part to `inside` and returns its length; appends the other. */
function splitByDistances(
  polygon: TaggedPolygon,
  length: number,
  tag: number,
  inside: TaggedPolygon,
  outsideParts?: TaggedPolygon[],
): number {
  const outside = outsideBuffer;
  let insideLength = 0;
  let outsideLength = 0;
  let distance = distances[0];
  for (let index = 0, nextCorner = 1; index < length; index += 3, nextCorner++) {
    const next = index + 3 < length ? index + 3 : 0;
    const nextDistance = distances[next === 0 ? 0 : nextCorner];
    let u = polygon[index];
    let v = polygon[index + 1];
    const edgeTag = polygon[index + 2];
    if (distance < 0) {
      inside[insideLength++] = u;
      inside[insideLength++] = v;
      inside[insideLength++] = edgeTag;
    } else if (distance > 0) {
      outside[outsideLength++] = u;
      outside[outsideLength++] = v;
      outside[outsideLength++] = edgeTag;
    }
    const isCrossing = distance * nextDistance < 0;
    if (isCrossing) {
      const fraction = distance / (distance - nextDistance);
      u += (polygon[next] - u) * fraction;
      v += (polygon[next + 1] - v) * fraction;
    }
    // A point on the line belongs to both parts. The part that the edge leaves goes on along the line.
    if (isCrossing || distance === 0) {
      inside[insideLength++] = outside[outsideLength++] = u;
      inside[insideLength++] = outside[outsideLength++] = v;
      inside[insideLength++] = nextDistance > 0 ? tag : edgeTag;
      outside[outsideLength++] = nextDistance < 0 ? tag : edgeTag;
    }
    distance = nextDistance;
  }
  outsideParts?.push(outside.slice(0, outsideLength));
  return insideLength;
}

/**
 * Returns the part of `polygon` inside `lines`, or null when there is none. Otherwise the rest has been
 * appended to `outsideParts`. No part is thinner than `tolerance`. The edges along line n get the tag
 * `firstTag + n`, and are hidden without `firstTag`.
 */
export function clipTaggedPolygon(
  polygon: TaggedPolygon,
  lines: LineList,
  tolerance: number,
  firstTag?: number,
  outsideParts?: TaggedPolygon[],
): TaggedPolygon | null {
  let inside = polygon;
  let { length } = polygon;
  for (let start = 0, line = 0; start < lines.length; start += 3, line++) {
    const sides = measureDistances(inside, length, lines, start, tolerance);
    if (sides === HAS_OUTSIDE) return null;
    if (sides !== (HAS_INSIDE | HAS_OUTSIDE)) continue;
    const buffer = insideBuffers[inside === insideBuffers[0] ? 1 : 0];
    length = splitByDistances(
      inside,
      length,
      firstTag === undefined ? HIDDEN_TAG : firstTag + line,
      buffer,
      outsideParts,
    );
    inside = buffer;
  }
  return inside === polygon ? polygon : inside.slice(0, length);
}

export function liftPolygon(tagged: TaggedPolygon, frame: PlaneFrame, isReversed: boolean): Polygon {
  const { originX, originY, originZ, ux, uy, uz, vx, vy, vz } = frame;
  // Both have three numbers for each corner, and a copy is the quickest way to an array of exactly that size.
  const polygon = tagged.slice();
  for (let index = 0; index < tagged.length; index += 3) {
    const u = tagged[index];
    const v = tagged[index + 1];
    const target = isReversed ? tagged.length - 3 - index : index;
    polygon[target] = originX + ux * u + vx * v;
    polygon[target + 1] = originY + uy * u + vy * v;
    polygon[target + 2] = originZ + uz * u + vz * v;
  }
  return polygon;
}
