import { CLIP_TOLERANCE } from '../tolerances';

/**
 * A counter-clockwise convex polygon in a plane's (u, v) coordinates, with three numbers for each corner: u, v
 * and the tag of the edge that starts there. The two sides of a split share a tag of zero or more, so inner
 * edges can later be cancelled by tag, without comparing any coordinates.
 */
export type TaggedPolygon = number[];

/** An edge of the whole face, which has no other side within that face. */
export const OUTLINE_TAG = -1;
/** An edge that is never drawn, such as the border between two cells. */
export const HIDDEN_TAG = -2;

const distances: number[] = [];

/**
 * Returns the part of `polygon` where `a·u + b·v + c <= 0`, or null when there is none, and appends the rest to
 * `outsideParts`. (a, b) has unit length. `tag` goes to the new edge.
 */
export function splitTaggedPolygon(
  polygon: TaggedPolygon,
  a: number,
  b: number,
  c: number,
  tag: number,
  outsideParts: TaggedPolygon[] | null,
): TaggedPolygon | null {
  const { length } = polygon;
  let hasInside = false;
  let hasOutside = false;
  for (let index = 0, corner = 0; index < length; index += 3, corner++) {
    const distance = a * polygon[index] + b * polygon[index + 1] + c;
    if (distance > CLIP_TOLERANCE) hasOutside = true;
    else if (distance < -CLIP_TOLERANCE) hasInside = true;
    else {
      distances[corner] = 0;
      continue;
    }
    distances[corner] = distance;
  }
  if (!hasOutside) return polygon;
  if (!hasInside) {
    outsideParts?.push(polygon);
    return null;
  }

  const inside: TaggedPolygon = [];
  const outside: TaggedPolygon = [];
  for (let index = 0, corner = 0; index < length; index += 3, corner++) {
    const isLast = index + 3 === length;
    const distance = distances[corner];
    const nextDistance = distances[isLast ? 0 : corner + 1];
    const u = polygon[index];
    const v = polygon[index + 1];
    const edgeTag = polygon[index + 2];
    if (distance === 0) {
      inside.push(u, v, nextDistance > 0 ? tag : edgeTag);
      outside.push(u, v, nextDistance < 0 ? tag : edgeTag);
      continue;
    }
    const ownSide = distance < 0 ? inside : outside;
    ownSide.push(u, v, edgeTag);
    if (distance * nextDistance < 0) {
      const next = isLast ? 0 : index + 3;
      const fraction = distance / (distance - nextDistance);
      const crossingU = u + (polygon[next] - u) * fraction;
      const crossingV = v + (polygon[next + 1] - v) * fraction;
      ownSide.push(crossingU, crossingV, tag);
      (distance < 0 ? outside : inside).push(crossingU, crossingV, edgeTag);
    }
  }
  outsideParts?.push(outside);
  return inside;
}
