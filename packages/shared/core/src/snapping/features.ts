import { measureDistance, type Vec3 } from '../math';
import { getMidpoint, listSegments, type Segment } from '../shapes';
import type { ToolPointer } from '../tools/types';
import {
  findLowest,
  findPointUnderRay,
  getPickRadius,
  isVisible,
  measurePickOffset,
  type Surface,
} from './pick';
import { limitSearchRadius } from './search-radius';
import { createSnap, SNAP_REACH, type Snap, type SnapScene } from './types';

/** In pick radii. It exceeds 1 because a surface is usually seen at a slant. */
const SEARCH_RADIUS = 1.5;
const MAX_VOLUME_COUNT = 8;
/** A stroke with more points is freehand, and only its ends are meaningful. */
const MAX_STRAIGHT_STROKE_POINTS = 24;

export interface Features {
  corners: Vec3[];
  edges: Segment[];
}

/** Returns the corners and edges of the solid around `spots`, and those of the sketch lines. */
export function collectFeatures(
  scene: SnapScene,
  pointer: ToolPointer,
  spots: readonly Pick<Surface, 'point' | 'contact'>[],
  excludeIds?: ReadonlySet<string>,
): Features {
  const features: Features = { corners: [], edges: [] };
  const searchedCenters: Vec3[] = [];
  let isCrowded = false;
  for (const { point: center } of spots) {
    const maxRadius = SEARCH_RADIUS * getPickRadius(pointer, center);
    if (searchedCenters.some((searched) => measureDistance(searched, center) < 2 * maxRadius)) continue;
    searchedCenters.push(center);
    const radius = limitSearchRadius(scene.solid, center, maxRadius, MAX_VOLUME_COUNT);
    const { corners, edges } = scene.solid.findSnapFeatures(center, radius, { clip: scene.clip, excludeIds });
    for (const { point } of corners) features.corners.push(point);
    for (const { start, end } of edges) features.edges.push([start, end]);
    isCrowded = radius < maxRadius;
    if (isCrowded) break;
  }
  // Where detail is too fine to aim at, the corners of the whole faces under the pointer still give snaps.
  if (isCrowded)
    features.corners.push(
      ...spots
        .flatMap(({ contact }) => contact?.face.corners ?? [])
        .filter((point) => isVisible(scene, point)),
    );
  for (const { points } of scene.listStrokes()) {
    const isStraight = points.length <= MAX_STRAIGHT_STROKE_POINTS;
    features.corners.push(...(isStraight ? points : [points[0], points[points.length - 1]]));
    if (isStraight) features.edges.push(...listSegments(points));
  }
  return features;
}

type PointFilter = (point: Vec3) => boolean;

function scorePoint(pointer: ToolPointer, point: Vec3, isAllowed: PointFilter): number {
  return isAllowed(point) ? measurePickOffset(pointer, point) : Infinity;
}

export function findPointSnap(
  { corners, edges }: Features,
  pointer: ToolPointer,
  isAllowed: PointFilter,
): Snap | null {
  const getScore = (point: Vec3): number => scorePoint(pointer, point, isAllowed);
  const corner = findLowest(corners, SNAP_REACH.corner, getScore);
  if (corner) return createSnap('corner', corner);
  const midpoint = findLowest(edges.map(getMidpoint), SNAP_REACH.midpoint, getScore);
  return midpoint && createSnap('midpoint', midpoint);
}

export function findNearestEdge(
  edges: readonly Segment[],
  pointer: ToolPointer,
  reach: number,
): Segment | null {
  return findLowest(edges, reach, (edge) => measurePickOffset(pointer, findPointUnderRay(edge, pointer.ray)));
}
