import { measureDistance, type Vec3 } from '../../math';
import { LIMITS } from '../../records';
import { findClosestPoint, intersectWorkPlane, isHorizontal } from '../../shapes';
import { createSnap, getPickRadius, measurePickOffset, pickSurface, type Surface } from '../../snapping';
import type { ToolContext, ToolState } from '../state';
import type { ToolPointer } from '../types';
import { commitStroke, createDraftStroke } from './strokes';

/** All in pick radii. */
const MIN_POINT_SPACING = 0.3;
const MAX_DEVIATION = 0.04;
const CLOSING_REACH = 1.5;
const MAX_DEPTH_JUMP = 4;

/** A small loop closes only when its gap is also small for its size. */
const MAX_CLOSING_GAP_RATIO = 0.4;

interface FreehandLine {
  points: Vec3[];
  /** The samples that the last segment stands for. */
  skippedPoints: Vec3[];
  surface: Surface;
  /** The farthest that the line has been from its start, in pick radii. */
  maxOffset: number;
}

/** A line that runs off the edge of a face stays in its plane, instead of dropping to what lies far behind. */
function findNextSurface(context: ToolContext, last: Surface, pointer: ToolPointer): Surface | null {
  const surface = pickSurface(context.getScene(), pointer.ray);
  const point = intersectWorkPlane(pointer.ray, last.plane);
  if (!point || !surface) return point ? { ...last, point } : surface;
  const { origin } = pointer.ray;
  const depthJump = measureDistance(origin, surface.point) - measureDistance(origin, point);
  const canLeaveFace = last.hit !== null || isHorizontal(last.plane.normal);
  return canLeaveFace && depthJump > MAX_DEPTH_JUMP * getPickRadius(pointer, point)
    ? { ...last, point }
    : surface;
}

function extendLine(context: ToolContext, line: FreehandLine, pointer: ToolPointer): FreehandLine {
  const surface = findNextSurface(context, line.surface, pointer);
  if (!surface || line.points.length >= LIMITS.maxStrokePoints - 1) return line;
  const { points } = line;
  const radius = getPickRadius(pointer, surface.point);
  const lastPoint = points[points.length - 1];
  if (measureDistance(lastPoint, surface.point) < MIN_POINT_SPACING * radius) return line;

  const skippedPoints = [...line.skippedPoints, lastPoint];
  const isStraight =
    points.length >= 2 &&
    skippedPoints.every(
      (point) =>
        measureDistance(point, findClosestPoint([points[points.length - 2], surface.point], point)) <
        MAX_DEVIATION * radius,
    );
  return {
    points: [...(isStraight ? points.slice(0, -1) : points), surface.point],
    skippedPoints: isStraight ? skippedPoints : [],
    surface,
    maxOffset: Math.max(line.maxOffset, measurePickOffset(pointer, points[0])),
  };
}

function createState(context: ToolContext, line: FreehandLine, pointer: ToolPointer): ToolState {
  const { points } = line;
  const closingReach = Math.min(CLOSING_REACH, line.maxOffset * MAX_CLOSING_GAP_RATIO);
  const isClosing = points.length >= 4 && measurePickOffset(pointer, points[0]) <= closingReach;
  return {
    hint: 'Come back to the start to close a loop.',
    draftStroke: createDraftStroke(context, points),
    snap: isClosing ? createSnap('loop', points[0]) : null,
    onDrag: (next) => createState(context, extendLine(context, line, next), next),
    onRelease: () =>
      points.length >= 2
        ? commitStroke(context, isClosing ? points.slice(0, -1) : points, isClosing)
        : context.reset(),
  };
}

export function drawFreehandLine(context: ToolContext, surface: Surface, pointer: ToolPointer): ToolState {
  return createState(context, { points: [surface.point], skippedPoints: [], surface, maxOffset: 0 }, pointer);
}
