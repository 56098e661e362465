import { sortByRank, type Body } from '../model/body';
import { FLUSH_TOLERANCE } from '../tolerances';
import type { LocalContact } from './contact';
import { createRectangle, projectBox, type Face, type Rectangle } from './face';
import { MIN_PARALLEL_COSINE, projectPlanes } from './flush-contacts';
import { appendSubsegment, type SegmentList } from './outline';

/** A contact as seen from one face. */
interface Neighbor {
  body: Body;
  rectangle: Rectangle;
  /** From `projectPlanes`. */
  planes: number[];
}

/**
 * A stretch of an outline segment, in fractions of its length, along which `body` lies just beyond the
 * outline.
 */
interface Span {
  body: Body;
  from: number;
  to: number;
  /**
   * Whether `body` is on the side of the face's plane that the host's normal points to, and on the other
   * side.
   */
  isAbove: boolean;
  isBelow: boolean;
}

function findSpan(
  segments: SegmentList,
  start: number,
  { body, planes }: Neighbor,
  tolerance: number,
): Span | null {
  const u = segments[start];
  const v = segments[start + 1];
  const deltaU = segments[start + 2] - u;
  const deltaV = segments[start + 3] - v;
  let from = 0;
  let to = 1;
  let isAbove = true;
  let isBelow = true;
  for (let index = 0; index < planes.length; index += 4) {
    const a = planes[index];
    const b = planes[index + 1];
    const startDistance = a * u + b * v + planes[index + 2];
    const change = a * deltaU + b * deltaV;
    const minDistance = change < 0 ? startDistance + change : startDistance;
    const maxDistance = change < 0 ? startDistance : startDistance + change;
    if (minDistance < -tolerance) {
      if (maxDistance <= tolerance) continue;
      if (change > 0) to = Math.min(to, -startDistance / change);
      else from = Math.max(from, -startDistance / change);
    } else if (maxDistance > tolerance) {
      return null;
    } else if (planes[index + 3] >= MIN_PARALLEL_COSINE) {
      isAbove = false;
    } else if (planes[index + 3] <= -MIN_PARALLEL_COSINE) {
      isBelow = false;
    } else if (a * deltaV - b * deltaU > 0) {
      // The plane crosses the face along the segment, and the piece lies on the inner side of the outline.
      return null;
    }
  }
  return from < to ? { body, from, to, isAbove, isBelow } : null;
}

function collectSpans(
  segments: SegmentList,
  start: number,
  neighbors: Neighbor[],
  tolerance: number,
  spans: Span[],
): Span[] {
  const startU = segments[start];
  const startV = segments[start + 1];
  const endU = segments[start + 2];
  const endV = segments[start + 3];
  const minU = (startU < endU ? startU : endU) - tolerance;
  const maxU = (startU < endU ? endU : startU) + tolerance;
  const minV = (startV < endV ? startV : endV) - tolerance;
  const maxV = (startV < endV ? endV : startV) + tolerance;
  for (let index = 0; index < neighbors.length; index++) {
    const { rectangle } = neighbors[index];
    if (rectangle.minV > maxV || rectangle.maxV < minV || rectangle.minU > maxU || rectangle.maxU < minU)
      continue;
    const span = findSpan(segments, start, neighbors[index], tolerance);
    if (span) spans.push(span);
  }
  return spans;
}

/** `spans` are sorted by rank, so the first that applies decides. */
function isSolidAt(spans: Span[], fraction: number, isAbove: boolean): boolean {
  for (let index = 0; index < spans.length; index++) {
    const span = spans[index];
    if ((isAbove ? span.isAbove : span.isBelow) && span.from < fraction && fraction < span.to)
      return span.body.isAdd;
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
  const minFraction = (FLUSH_TOLERANCE * host.toleranceScale) / length;
  let creaseStart = 0;
  for (let from = 0, to; from < 1; from = to) {
    to = findNextStop(spans, from + minFraction);
    const middle = (from + to) / 2;
    const isSeam =
      isSolidAt(spans, middle, true) === host.isCut && isSolidAt(spans, middle, false) === host.isAdd;
    if (!isSeam) continue;
    if (from - creaseStart > minFraction) appendSubsegment(creases, outline, start, creaseStart, from);
    creaseStart = to;
  }
  if (1 - creaseStart > minFraction) appendSubsegment(creases, outline, start, creaseStart, 1);
}

/**
 * Returns `outline` without its seams: the stretches where the face of another volume continues the surface.
 * `contacts` must include `flushContacts` and the pieces of `host` itself.
 */
export function removeSeams(
  host: Body,
  face: Face,
  outline: SegmentList,
  flushContacts: LocalContact[],
  contacts: LocalContact[],
): SegmentList {
  const tolerance = FLUSH_TOLERANCE * host.toleranceScale;
  const flushNeighbors: Neighbor[] = [];
  const otherNeighbors: Neighbor[] = [];
  for (const contact of contacts) {
    const rectangle = createRectangle();
    if (!projectBox(face, contact.box, tolerance, rectangle)) continue;
    const planes = projectPlanes(face, contact.planes);
    (flushContacts.includes(contact) ? flushNeighbors : otherNeighbors).push({
      body: contact.body,
      rectangle,
      planes,
    });
  }

  const creases: SegmentList = [];
  for (let start = 0; start < outline.length; start += 4) {
    const spans = collectSpans(outline, start, flushNeighbors, tolerance, []);
    if (spans.length === 0)
      creases.push(outline[start], outline[start + 1], outline[start + 2], outline[start + 3]);
    else
      appendCreases(
        creases,
        host,
        outline,
        start,
        sortByRank(collectSpans(outline, start, otherNeighbors, tolerance, spans)),
      );
  }
  return creases;
}
