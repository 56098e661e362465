import { dotVectors, normalizeVector, offsetPoint, scaleVector, type Ray, type Vec3 } from '../math';
import { findClosestApproach, listCorners, UP, type Placement } from '../shapes';
import type { ToolPointer } from '../tools/types';
import { findBodyAlignment, listAlignmentSources } from './alignment';
import { findLowest, getPickRadius } from './pick';
import {
  createSnap,
  refineGrid,
  roundToStep,
  SNAP_REACH,
  type Snap,
  type SnapKind,
  type SnapScene,
} from './types';

/** Beyond this cosine an axis is seen end on, and a pointer cannot follow it. */
const END_ON_COSINE = 0.96;
const MAX_FLOOR_SNAP_DISTANCE = 0.4;

/** A line that something is dragged along. Distances are measured from the origin of `axis`. */
export interface DistanceTarget {
  axis: Ray;
  /** The size before the drag. The grid and floors apply to this plus the distance. */
  baseSize?: number;
  /** Uses the fine grid, for a component or a thickness. */
  isFine?: boolean;
  floorHeight?: number;
  /** The distances at which a cut comes out into air. */
  throughDistances?: readonly number[];
  /** What moves as a whole. Its two ends line up with other volumes, in place of the point on the axis. */
  carried?: readonly Placement[];
  excludeIds?: ReadonlySet<string>;
}

export interface SnappedDistance {
  distance: number;
  snap: Snap;
}

/** Replaces an axis that is seen end on by the screen's vertical: dragging up raises, or pushes away. */
export function getDragAxis(axis: Ray, { direction: viewDirection }: Ray): Ray {
  const cosine = dotVectors(axis.direction, viewDirection);
  if (Math.abs(cosine) < END_ON_COSINE) return axis;
  const isVertical = Math.abs(viewDirection[2]) > Math.SQRT1_2;
  const isPlan = Math.abs(viewDirection[2]) > 1 - 1e-9;
  const reference: Vec3 = isPlan ? [0, 1, 0] : UP;
  const screenUp = normalizeVector(
    offsetPoint(reference, viewDirection, -dotVectors(reference, viewDirection)),
  );
  return {
    origin: axis.origin,
    direction: scaleVector(screenUp, Math.sign(isVertical ? axis.direction[2] : cosine)),
  };
}

/** Returns a function that gives how far a pointer has travelled along `axis` since `start`. */
export function createDragMeasure(axis: Ray, start: ToolPointer): (pointer: ToolPointer) => number {
  const dragAxis = getDragAxis(axis, start.ray);
  const startDistance = findClosestApproach(dragAxis, start.ray) ?? 0;
  return ({ ray }) => (findClosestApproach(dragAxis, ray) ?? startDistance) - startDistance;
}

export function snapDistance(
  scene: SnapScene,
  pointer: ToolPointer,
  target: DistanceTarget,
  rawDistance: number,
): SnappedDistance {
  const { axis, baseSize = 0, floorHeight, throughDistances = [] } = target;
  const getPoint = (distance: number): Vec3 => offsetPoint(axis.origin, axis.direction, distance);
  function createResult(kind: SnapKind, distance: number, source?: Vec3): SnappedDistance {
    return {
      distance,
      snap: createSnap(kind, getPoint(distance), source ? [[source, getPoint(distance)]] : []),
    };
  }
  if (pointer.isSnapSuspended) return createResult('none', rawDistance);

  const point = getPoint(rawDistance);
  const radius = getPickRadius(pointer, point);
  const lastExit = throughDistances[throughDistances.length - 1];
  if (rawDistance / lastExit > 1) return createResult('through', lastExit);
  const exit = findLowest(throughDistances, radius, (distance) =>
    rawDistance / distance > 0.6 ? Math.abs(distance - rawDistance) : Infinity,
  );
  if (exit !== null) return createResult('through', exit);

  const sources = listAlignmentSources(scene, point, radius, target.excludeIds);
  const corners = (target.carried?.flatMap(listCorners) ?? [axis.origin]).map((corner) =>
    offsetPoint(corner, axis.direction, rawDistance),
  );
  const alignment = findBodyAlignment(sources, corners, axis.direction, SNAP_REACH.alignment * radius);
  if (alignment) return createResult('alignment', rawDistance + alignment.offset, alignment.source);

  const size = baseSize + rawDistance;
  if (floorHeight) {
    const floorsSize = roundToStep(size, floorHeight);
    const tolerance = Math.max(
      scene.grid.step * 0.6,
      Math.min(SNAP_REACH.axis * radius, MAX_FLOOR_SNAP_DISTANCE),
    );
    if (floorsSize !== 0 && Math.abs(floorsSize - size) <= tolerance)
      return createResult('floor', floorsSize - baseSize);
  }
  return createResult(
    'grid',
    roundToStep(size, (target.isFine ? refineGrid(scene) : scene).grid.step) - baseSize,
  );
}
