import { sumMagnitudes } from '../geometry/frame';
import { outranks, type Body } from '../model/body';
import {
  CLIP_TOLERANCE,
  CONTACT_TOLERANCE,
  PARALLEL_TOLERANCE,
  RELATIVE_ROUNDING_ERROR,
} from '../tolerances';
import type { LocalContact } from './contact';
import type { Face, Rectangle } from './face';

/** The convex region of a face that lies inside one piece of another volume. */
export interface Cover extends Rectangle {
  /** a, b and c for each line. The region is where every `a·u + b·v + c <= 0`: the whole face if there is none. */
  lines: number[];
  /** The add volume that the face exposes in this region, or null when the face is no surface there. */
  material: Body | null;
}

/**
 * Returns how far the grown face of `host` lies beyond a coplanar grown face of `other`. Seen from `other` it is
 * the exact opposite, and it is never lost in rounding, so exactly one of the two faces survives.
 */
function measureGrowthLead(host: Body, other: Body): number {
  const lead = host.growth - other.growth;
  const roundingError = RELATIVE_ROUNDING_ERROR * (measureReach(host) + measureReach(other));
  if (lead > roundingError || lead < -roundingError) return lead;
  return outranks(host, other) ? roundingError : -roundingError;
}

function measureReach({ box }: Body): number {
  return sumMagnitudes(box[0], box[1], box[2]) + sumMagnitudes(box[3], box[4], box[5]);
}

/** Returns the lines that the planes of `contact` draw across `face`, or null when one excludes all of it. */
function listCoverLines(host: Body, face: Face, { body, planes }: LocalContact): number[] | null {
  const { side } = face;
  const halfU = (face.maxU - face.minU) / 2;
  const halfV = (face.maxV - face.minV) / 2;
  const centerU = face.minU + halfU;
  const centerV = face.minV + halfV;
  const lines: number[] = [];
  for (let index = 0; index < planes.length; index += 4) {
    const x = planes[index];
    const y = planes[index + 1];
    const z = planes[index + 2];
    // The distance from the plane to the point (u, v) of the face is a·u + b·v + c.
    const a = side ? x * side.directionX + y * side.directionY : x;
    const b = side ? z : y;
    let c = (side ? x * side.x + y * side.y : z * face.z) - planes[index + 3];
    const slope = Math.sqrt(a * a + b * b);
    if (slope < PARALLEL_TOLERANCE) {
      const alignment = side ? x * side.directionY - y * side.directionX : z * face.normalZ;
      c += alignment > 0 ? measureGrowthLead(host, body) : -(host.growth + body.growth);
    }
    const distance = a * centerU + b * centerV + c;
    const radius = (a < 0 ? -a : a) * halfU + (b < 0 ? -b : b) * halfV - slope * CLIP_TOLERANCE;
    if (distance >= radius) return null;
    if (distance > -radius) lines.push(a / slope, b / slope, c / slope);
  }
  return lines;
}

function createCover(host: Body, face: Face, contact: LocalContact): Cover | null {
  const { body, box } = contact;
  const { side } = face;
  const minV = box[side ? 2 : 1];
  const maxV = box[side ? 5 : 4];
  if (minV >= face.maxV - CLIP_TOLERANCE || maxV <= face.minV + CLIP_TOLERANCE) return null;
  let minU = box[0];
  let maxU = box[3];
  if (side) {
    const { directionX, directionY } = side;
    minU =
      (box[directionX > 0 ? 0 : 3] - side.x) * directionX +
      (box[directionY > 0 ? 1 : 4] - side.y) * directionY;
    maxU =
      (box[directionX > 0 ? 3 : 0] - side.x) * directionX +
      (box[directionY > 0 ? 4 : 1] - side.y) * directionY;
  } else if (box[2] > face.z + CONTACT_TOLERANCE || box[5] < face.z - CONTACT_TOLERANCE) {
    return null;
  }
  if (minU >= face.maxU - CLIP_TOLERANCE || maxU <= face.minU + CLIP_TOLERANCE) return null;

  const lines = listCoverLines(host, face, contact);
  if (!lines) return null;
  // The face is a surface where its volume overrides the opposite state: an add in a void, or a cut in an add.
  const isSurface = body.isCut !== host.isCut && outranks(host, body);
  const add = host.isCut ? body : host;
  return { minU, minV, maxU, maxV, lines, material: isSurface ? add : null };
}

/** `contacts` are sorted by rank, highest first, and so is the result. */
export function listCovers(host: Body, face: Face, contacts: LocalContact[]): Cover[] {
  const covers: Cover[] = [];
  for (let index = 0; index < contacts.length; index++) {
    const cover = createCover(host, face, contacts[index]);
    if (!cover) continue;
    covers.push(cover);
    if (cover.lines.length === 0) break;
  }
  return covers;
}
