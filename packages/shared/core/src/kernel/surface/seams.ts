import { compareByRank, type Body } from '../model/body';
import { CONTACT_TOLERANCE, PARALLEL_TOLERANCE } from '../tolerances';
import type { LocalContact } from './contact';
import type { Face } from './face';
import { appendSubsegment, type SegmentList } from './outline';

const MIN_PARALLEL_COSINE = 1 - (PARALLEL_TOLERANCE * PARALLEL_TOLERANCE) / 2;

/** A stretch of an outline segment, in fractions of its length, along which `body` lies just outside the outline. */
interface Span {
  body: Body;
  from: number;
  to: number;
  /** Whether `body` is on the side of the face's plane that the prism's normal points to, and on the other side. */
  isAbove: boolean;
  isBelow: boolean;
}

/** Returns whether a face of `contact` lies in the plane of `face` and would make a surface that faces the same way. */
function canContinueFace(host: Body, face: Face, { body, planes }: LocalContact): boolean {
  const { side } = face;
  const sign = body.isCut === host.isCut ? 1 : -1;
  for (let index = 0; index < planes.length; index += 4) {
    const alignment = side
      ? planes[index] * side.directionY - planes[index + 1] * side.directionX
      : planes[index + 2] * face.normalZ;
    if (alignment * sign < MIN_PARALLEL_COSINE) continue;
    const { [index]: x, [index + 1]: y, [index + 2]: z } = planes;
    const a = side ? x * side.directionX + y * side.directionY : x;
    const b = side ? z : y;
    const c = (side ? x * side.x + y * side.y : z * face.z) - planes[index + 3];
    const variation = Math.abs(a) * (face.maxU - face.minU) + Math.abs(b) * (face.maxV - face.minV);
    if (Math.abs(a * face.minU + b * face.minV + c) <= variation + CONTACT_TOLERANCE) return true;
  }
  return false;
}

/** Returns the contacts that may continue `face` without a crease. Most faces have none, and so have no seams. */
export function listFlushContacts(host: Body, face: Face, contacts: LocalContact[]): LocalContact[] {
  const flushContacts: LocalContact[] = [];
  for (let index = 0; index < contacts.length; index++) {
    if (canContinueFace(host, face, contacts[index])) flushContacts.push(contacts[index]);
  }
  return flushContacts;
}

function findSpan(
  face: Face,
  outline: SegmentList,
  start: number,
  { body, planes }: LocalContact,
): Span | null {
  const { side } = face;
  const u = outline[start];
  const v = outline[start + 1];
  const deltaU = outline[start + 2] - u;
  const deltaV = outline[start + 3] - v;
  let from = 0;
  let to = 1;
  let isAbove = true;
  let isBelow = true;
  for (let index = 0; index < planes.length; index += 4) {
    const x = planes[index];
    const y = planes[index + 1];
    const z = planes[index + 2];
    const a = side ? x * side.directionX + y * side.directionY : x;
    const b = side ? z : y;
    const startDistance = a * u + b * v + (side ? x * side.x + y * side.y : z * face.z) - planes[index + 3];
    const change = a * deltaU + b * deltaV;
    const minDistance = change < 0 ? startDistance + change : startDistance;
    const maxDistance = change < 0 ? startDistance : startDistance + change;
    if (minDistance < -CONTACT_TOLERANCE) {
      if (maxDistance <= CONTACT_TOLERANCE) continue;
      if (change > 0) to = Math.min(to, -startDistance / change);
      else from = Math.max(from, -startDistance / change);
    } else if (maxDistance > CONTACT_TOLERANCE) {
      return null;
    } else if (a * a + b * b < PARALLEL_TOLERANCE * PARALLEL_TOLERANCE) {
      // The plane is flush with the face, so the piece lies on one side of the face only.
      const alignment = side ? x * side.directionY - y * side.directionX : z * face.normalZ;
      if (alignment > 0) isAbove = false;
      else isBelow = false;
    } else if (a * deltaV - b * deltaU > 0) {
      // The plane contains the segment, and the piece lies on the inner side of the outline.
      return null;
    }
  }
  return from < to ? { body, from, to, isAbove, isBelow } : null;
}

function isSolidAt(spans: Span[], fraction: number, side: 'isAbove' | 'isBelow'): boolean {
  for (let index = 0; index < spans.length; index++) {
    const span = spans[index];
    if (span[side] && span.from < fraction && fraction < span.to) return !span.body.isCut;
  }
  return false;
}

function findNextStop(spans: Span[], fraction: number): number {
  let stop = 1;
  for (let index = 0; index < spans.length; index++) {
    const { from, to } = spans[index];
    if (from > fraction && from < stop) stop = from;
    if (to > fraction && to < stop) stop = to;
  }
  return stop;
}

/** Appends the stretches of one segment beyond which the surface does not go on in the same plane. */
function appendCreases(
  creases: SegmentList,
  host: Body,
  outline: SegmentList,
  start: number,
  spans: Span[],
): void {
  const length =
    Math.abs(outline[start + 2] - outline[start]) + Math.abs(outline[start + 3] - outline[start + 1]);
  const minFraction = CONTACT_TOLERANCE / length;
  let creaseStart = 0;
  for (let from = 0, to; from < 1; from = to) {
    to = findNextStop(spans, from + minFraction);
    const middle = (from + to) / 2;
    const isSeam =
      isSolidAt(spans, middle, 'isAbove') === host.isCut &&
      isSolidAt(spans, middle, 'isBelow') !== host.isCut;
    if (!isSeam) continue;
    if (from - creaseStart > minFraction) appendSubsegment(creases, outline, start, creaseStart, from);
    creaseStart = to;
  }
  if (1 - creaseStart > minFraction) appendSubsegment(creases, outline, start, creaseStart, 1);
}

/**
 * Returns `outline` without its seams: the stretches where the face of another volume continues the surface.
 * `contacts` must include the pieces of `host` itself.
 */
export function removeSeams(
  host: Body,
  face: Face,
  outline: SegmentList,
  flushContacts: LocalContact[],
  contacts: LocalContact[],
): SegmentList {
  const creases: SegmentList = [];
  const otherContacts = contacts.filter((contact) => !flushContacts.includes(contact));
  for (let start = 0; start < outline.length; start += 4) {
    const spans: Span[] = [];
    collectSpans(face, outline, start, flushContacts, spans);
    if (spans.length === 0) {
      creases.push(outline[start], outline[start + 1], outline[start + 2], outline[start + 3]);
      continue;
    }
    collectSpans(face, outline, start, otherContacts, spans);
    appendCreases(creases, host, outline, start, spans.sort(compareByRank));
  }
  return creases;
}

function collectSpans(
  face: Face,
  outline: SegmentList,
  start: number,
  contacts: LocalContact[],
  spans: Span[],
): void {
  for (let index = 0; index < contacts.length; index++) {
    const span = findSpan(face, outline, start, contacts[index]);
    if (span) spans.push(span);
  }
}
