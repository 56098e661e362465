import type { FaceId } from '../../records';
import type { Box } from '../geometry/box';
import type { Prism } from '../geometry/prism';
import type { ConvexPart, Profile, ProfileSide } from '../geometry/profile';
import {
  clipTaggedPolygon,
  HIDDEN_TAG,
  OUTLINE_TAG,
  type LineList,
  type TaggedPolygon,
} from '../geometry/tagged-polygon';
import { CLIP_TOLERANCE, CONTACT_MARGIN } from '../tolerances';

/** Sides that turn by less than 25° are facets of a curve, such as those of a round column. */
const SMOOTH_TURN_COSINE = 0.906;

export interface Rectangle {
  minU: number;
  minV: number;
  maxU: number;
  maxV: number;
}

/**
 * The part of one face of a prism that lies in a cell. On a cap, (u, v) are the local x and y. On a side, u
 * runs along the side and v is the local z.
 */
export interface Face extends Rectangle {
  id: FaceId;
  /** Null for a cap. */
  side: ProfileSide | null;
  /** The index, in a local `Box`, of the box's face that looks the same way. Null for a skew side. */
  boxSide: number | null;
  /** The face's own coordinate along the axis of `boxSide`: for a cap, its local z. */
  position: number;
  /** The local z of the prism's outward normal: 1 on top, -1 on the bottom and 0 on a side. */
  normalZ: number;
  polygons: TaggedPolygon[];
  /** `polygons` use the edge tags below this number. */
  tagCount: number;
}

function clipPartToBox(part: ConvexPart, box: Box): TaggedPolygon | null {
  if (part.minX > box[3] || part.maxX < box[0] || part.minY > box[4] || part.maxY < box[1]) return null;
  const lines: LineList = [];
  if (part.minX < box[0]) lines.push(-1, 0, box[0]);
  if (part.maxX > box[3]) lines.push(1, 0, -box[3]);
  if (part.minY < box[1]) lines.push(0, -1, box[1]);
  if (part.maxY > box[4]) lines.push(0, 1, -box[4]);
  return lines.length > 0 ? clipTaggedPolygon(part.polygon, lines, CLIP_TOLERANCE) : part.polygon;
}

function createCap(
  isTop: boolean,
  prismBox: Box,
  box: Box,
  polygons: TaggedPolygon[],
  tagCount: number,
): Face {
  return {
    id: isTop ? 'z+' : 'z-',
    side: null,
    boxSide: isTop ? 5 : 2,
    position: isTop ? prismBox[5] : 0,
    normalZ: isTop ? 1 : -1,
    minU: Math.max(box[0], prismBox[0]),
    minV: Math.max(box[1], prismBox[1]),
    maxU: Math.min(box[3], prismBox[3]),
    maxV: Math.min(box[4], prismBox[4]),
    polygons,
    tagCount,
  };
}

function collectCaps({ localBox }: Prism, { parts, tagCount }: Profile, box: Box, faces: Face[]): void {
  const hasBottom = box[2] <= 0;
  const hasTop = box[5] >= localBox[5];
  if (!hasBottom && !hasTop) return;
  const polygons: TaggedPolygon[] = [];
  for (let index = 0; index < parts.length; index++) {
    const polygon = clipPartToBox(parts[index], box);
    if (polygon) polygons.push(polygon);
  }
  if (polygons.length === 0) return;
  if (hasBottom) faces.push(createCap(false, localBox, box, polygons, tagCount));
  if (hasTop) faces.push(createCap(true, localBox, box, polygons, tagCount));
}

function findBoxSide({ directionX, directionY }: ProfileSide): number | null {
  if (directionX === 0) return directionY > 0 ? 3 : 0;
  if (directionY === 0) return directionX > 0 ? 1 : 4;
  return null;
}

function createSideFace(side: ProfileSide, height: number, box: Box, hidesFacets: boolean): Face | null {
  let minU = 0;
  let maxU = side.length;
  for (let axis = 0; axis < 2; axis++) {
    const start = axis === 0 ? side.x : side.y;
    const direction = axis === 0 ? side.directionX : side.directionY;
    if (direction === 0) {
      if (start < box[axis] || start >= box[axis + 3]) return null;
      continue;
    }
    const entry = (box[direction > 0 ? axis : axis + 3] - start) / direction;
    const exit = (box[direction > 0 ? axis + 3 : axis] - start) / direction;
    if (entry > minU) minU = entry;
    if (exit < maxU) maxU = exit;
  }
  if (maxU - minU < CLIP_TOLERANCE) return null;
  const minV = box[2] > 0 ? box[2] : 0;
  const maxV = box[5] < height ? box[5] : height;
  const isStartHidden = minU > 0 || (hidesFacets && side.startTurnCosine > SMOOTH_TURN_COSINE);
  const isEndHidden = maxU < side.length || (hidesFacets && side.endTurnCosine > SMOOTH_TURN_COSINE);
  // prettier-ignore
  const polygon = [
    minU, minV, minV > 0 ? HIDDEN_TAG : OUTLINE_TAG,
    maxU, minV, isEndHidden ? HIDDEN_TAG : OUTLINE_TAG,
    maxU, maxV, maxV < height ? HIDDEN_TAG : OUTLINE_TAG,
    minU, maxV, isStartHidden ? HIDDEN_TAG : OUTLINE_TAG,
  ];
  const boxSide = findBoxSide(side);
  const position = side.directionX === 0 ? side.x : side.y;
  return {
    id: side.face,
    side,
    boxSide,
    position,
    normalZ: 0,
    minU,
    minV,
    maxU,
    maxV,
    polygons: [polygon],
    tagCount: 0,
  };
}

/**
 * Returns the faces of `prism` within the local `box`. `hidesFacets` hides the edges between the facets of a
 * curve.
 */
export function listFacesInBox(prism: Prism, box: Box, hidesFacets: boolean): Face[] {
  const profile = prism.getProfile();
  const faces: Face[] = [];
  collectCaps(prism, profile, box, faces);
  for (let index = 0; index < profile.sides.length; index++) {
    const face = createSideFace(profile.sides[index], prism.localBox[5], box, hidesFacets);
    if (face) faces.push(face);
  }
  return faces;
}

export function createRectangle(): Rectangle {
  return { minU: NaN, minV: NaN, maxU: NaN, maxV: NaN };
}

/**
 * Returns whether the local `box` comes within `margin` of `face`; a negative margin asks for an overlap. If
 * it does, `rectangle` is set to what the box spans in the face's plane.
 */
export function projectBox(face: Face, box: Box, margin: number, rectangle: Rectangle): boolean {
  const { side, boxSide, position } = face;
  if (boxSide !== null) {
    const axis = boxSide % 3;
    if (box[axis] - position > CONTACT_MARGIN || position - box[axis + 3] > CONTACT_MARGIN) return false;
  }
  const minV = box[side ? 2 : 1];
  const maxV = box[side ? 5 : 4];
  if (minV > face.maxV + margin || maxV < face.minV - margin) return false;
  let minU = box[0];
  let maxU = box[3];
  if (side) {
    const { directionX, directionY } = side;
    const lowX = minU - side.x;
    const highX = maxU - side.x;
    const lowY = box[1] - side.y;
    const highY = box[4] - side.y;
    minU = (directionX > 0 ? lowX : highX) * directionX + (directionY > 0 ? lowY : highY) * directionY;
    maxU = (directionX > 0 ? highX : lowX) * directionX + (directionY > 0 ? highY : lowY) * directionY;
  }
  if (minU > face.maxU + margin || maxU < face.minU - margin) return false;
  rectangle.minU = minU;
  rectangle.minV = minV;
  rectangle.maxU = maxU;
  rectangle.maxV = maxV;
  return true;
}
