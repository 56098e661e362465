import type { LineList } from '../geometry/tagged-polygon';
import { outranks, type Body } from '../model/body';
import { CLIP_TOLERANCE, CONTACT_MARGIN, MIN_GROWTH_LEAD, PARALLEL_TOLERANCE } from '../tolerances';
import type { LocalContact } from './contact';
import { createRectangle, projectBox, type Face, type Rectangle } from './face';

const MAX_PARALLEL_SQUARED_SLOPE = PARALLEL_TOLERANCE ** 2;

// Most contacts miss a face or cover all of it. These shared values save allocating anything for those.
const NO_LINES: LineList = [];
const WHOLE_PLANE: Rectangle = { minU: -Infinity, minV: -Infinity, maxU: Infinity, maxV: Infinity };
const scratchRectangle = createRectangle();

/** The convex region of a face that lies inside one piece of another volume. */
export interface Cover {
  /** Empty when the region is the whole face. */
  lines: LineList;
  /** Contains the region. */
  rectangle: Rectangle;
  /** The add volume that the face exposes in this region, or null when the face is no surface there. */
  material: Body | null;
}

/** Returns how much growth adds to the distance of a face of `host` from a parallel plane of `other`. */
function measureGrowthShift(host: Body, other: Body, isSameDirection: boolean): number {
  const scale = host.toleranceScale > other.toleranceScale ? host.toleranceScale : other.toleranceScale;
  if (!isSameDirection) return -(host.getGrowth(scale) + other.getGrowth(scale));
  // Seen from `other` the lead is the exact opposite. It is never lost in rounding, so one face alone
  // survives.
  const lead = host.getGrowth(scale) - other.getGrowth(scale);
  const minLead = MIN_GROWTH_LEAD * scale;
  if (lead > minLead || lead < -minLead) return lead;
  return outranks(host, other) ? minLead : -minLead;
}

/** Returns the lines that the planes of `contact` draw across `face`, or null when one excludes all of it. */
function listCoverLines(
  host: Body,
  face: Face,
  { body, planes }: LocalContact,
  tolerance: number,
): LineList | null {
  const { side, minU, minV, maxU, maxV } = face;
  let lines: LineList | undefined;
  for (let index = 0; index < planes.length; index += 4) {
    const x = planes[index];
    const y = planes[index + 1];
    const z = planes[index + 2];
    // The distance from the plane to the point (u, v) of the face is a·u + b·v + c.
    const a = side ? x * side.directionX + y * side.directionY : x;
    const b = side ? z : y;
    let c = (side ? x * side.x + y * side.y : z * face.position) - planes[index + 3];
    const squaredSlope = a * a + b * b;
    if (squaredSlope < MAX_PARALLEL_SQUARED_SLOPE) {
      const alignment = side ? x * side.directionY - y * side.directionX : z * face.normalZ;
      c += measureGrowthShift(host, body, alignment > 0);
    }
    const slope = Math.sqrt(squaredSlope);
    const margin = slope * tolerance;
    if (a * (a > 0 ? maxU : minU) + b * (b > 0 ? maxV : minV) + c <= margin) continue;
    if (a * (a > 0 ? minU : maxU) + b * (b > 0 ? minV : maxV) + c >= -margin) return null;
    (lines ??= []).push(a / slope, b / slope, c / slope);
  }
  return lines ?? NO_LINES;
}

/**
 * As `listCoverLines`, for the common case of a box that is square to the face and spans `rectangle` on it.
 */
function listAlignedCoverLines(
  host: Body,
  face: Face,
  { body, box }: LocalContact,
  rectangle: Rectangle,
  tolerance: number,
): LineList | null {
  const boxSide = face.boxSide!;
  const { position } = face;
  const beyondFront = boxSide < 3 ? box[boxSide] - position : position - box[boxSide];
  if (beyondFront > -CONTACT_MARGIN && beyondFront + measureGrowthShift(host, body, true) > 0) return null;
  const beyondBack = boxSide < 3 ? position - box[boxSide + 3] : box[boxSide - 3] - position;
  if (beyondBack > 0 && beyondBack + measureGrowthShift(host, body, false) > 0) return null;

  const { minU, minV, maxU, maxV } = rectangle;
  let lines: LineList | undefined;
  if (minV - face.minV > tolerance) (lines ??= []).push(0, -1, minV);
  if (face.maxV - maxV > tolerance) (lines ??= []).push(0, 1, -maxV);
  if (minU - face.minU > tolerance) (lines ??= []).push(-1, 0, minU);
  if (face.maxU - maxU > tolerance) (lines ??= []).push(1, 0, -maxU);
  return lines ?? NO_LINES;
}

/** `contacts` are sorted by rank, highest first, and so is the result. */
export function listCovers(host: Body, face: Face, contacts: LocalContact[]): Cover[] {
  const tolerance = CLIP_TOLERANCE * host.toleranceScale;
  const covers: Cover[] = [];
  for (let index = 0; index < contacts.length; index++) {
    const contact = contacts[index];
    if (!projectBox(face, contact.box, -tolerance, scratchRectangle)) continue;
    const lines =
      contact.isAligned && face.boxSide !== null
        ? listAlignedCoverLines(host, face, contact, scratchRectangle, tolerance)
        : listCoverLines(host, face, contact, tolerance);
    if (!lines) continue;
    const { body } = contact;
    // The face is a surface where its volume overrides the opposite state: an add in a void, or a cut in an
    // add.
    const isSurface = body.isCut !== host.isCut && outranks(host, body);
    const add = host.isCut ? body : host;
    const { minU, minV, maxU, maxV } = scratchRectangle;
    const rectangle = lines === NO_LINES ? WHOLE_PLANE : { minU, minV, maxU, maxV };
    covers.push({ lines, rectangle, material: isSurface ? add : null });
    if (lines === NO_LINES) break;
  }
  return covers;
}
