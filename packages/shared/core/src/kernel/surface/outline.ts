import { HIDDEN_TAG, type TaggedPolygon } from '../geometry/tagged-polygon';
import { CLIP_TOLERANCE } from '../tolerances';

/** Segments in a face's plane, with the surface on their left: the start's u and v, then the end's. */
export type SegmentList = number[];

/** Appends the stretch between two fractions of the segment that starts at `source[start]`. */
export function appendSubsegment(
  target: SegmentList,
  source: SegmentList,
  start: number,
  from: number,
  to: number,
): void {
  const u = source[start];
  const v = source[start + 1];
  const deltaU = source[start + 2] - u;
  const deltaV = source[start + 3] - v;
  target.push(u + deltaU * from, v + deltaV * from, u + deltaU * to, v + deltaV * to);
}

/**
 * Appends the stretches of an edge, which runs from position `low` to `high`, that none of `intervals`
 * covers.
 */
function appendUncovered(
  outline: SegmentList,
  edges: number[],
  start: number,
  low: number,
  high: number,
  intervals: number[],
): void {
  for (let position = low; position < high - CLIP_TOLERANCE;) {
    let coverStart = high;
    let coverEnd = high;
    for (let index = 0; index < intervals.length; index += 2) {
      if (intervals[index + 1] <= position || intervals[index] >= coverStart) continue;
      coverStart = intervals[index];
      coverEnd = intervals[index + 1];
    }
    if (coverStart > position + CLIP_TOLERANCE) {
      appendSubsegment(
        outline,
        edges,
        start,
        (position - low) / (high - low),
        (coverStart - low) / (high - low),
      );
    }
    position = coverEnd;
  }
}

/**
 * Returns the part of the boundary of the union of `polygons` that runs forward along (forwardU, forwardV).
 * Edges cancel where another polygon runs backward along the same split, which their shared tag identifies.
 */
export function traceForwardOutline(
  polygons: TaggedPolygon[],
  forwardU: number,
  forwardV: number,
): SegmentList {
  const outline: SegmentList = [];
  /** Five numbers for each forward edge of a split: a segment, then its tag. */
  const splitEdges: number[] = [];
  const backwardIntervalsByTag: (number[] | undefined)[] = [];
  for (let polygonIndex = 0; polygonIndex < polygons.length; polygonIndex++) {
    const polygon = polygons[polygonIndex];
    let startU = polygon[polygon.length - 3];
    let startV = polygon[polygon.length - 2];
    let tag = polygon[polygon.length - 1] | 0;
    let startPosition = forwardU * startU + forwardV * startV;
    for (let index = 0; index < polygon.length; index += 3) {
      const endU = polygon[index];
      const endV = polygon[index + 1];
      const endPosition = forwardU * endU + forwardV * endV;
      if (endPosition > startPosition) {
        if (tag >= 0) splitEdges.push(startU, startV, endU, endV, tag);
        else if (tag !== HIDDEN_TAG) outline.push(startU, startV, endU, endV);
      } else if (tag >= 0) {
        const intervals = backwardIntervalsByTag[tag];
        if (intervals) intervals.push(endPosition, startPosition);
        else backwardIntervalsByTag[tag] = [endPosition, startPosition];
      }
      startU = endU;
      startV = endV;
      startPosition = endPosition;
      tag = polygon[index + 2] | 0;
    }
  }

  for (let start = 0; start < splitEdges.length; start += 5) {
    const low = forwardU * splitEdges[start] + forwardV * splitEdges[start + 1];
    const high = forwardU * splitEdges[start + 2] + forwardV * splitEdges[start + 3];
    appendUncovered(
      outline,
      splitEdges,
      start,
      low,
      high,
      backwardIntervalsByTag[splitEdges[start + 4] | 0] ?? [],
    );
  }
  return outline;
}
