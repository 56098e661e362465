import {
  interpolatePoints,
  measureDistance,
  normalizeVector,
  offsetPoint,
  subtractVectors,
  toRadians,
  transformPoint,
  type Vec3,
} from '@basswood/core/math';
import { createTurn, createWorkPlane, fromPlaneCoordinates } from '@basswood/core/shapes';
import type { Handle } from '@basswood/core/tools';
import { listPolylineSegments } from '../wide-lines';

/** All as fractions of a handle's length. */
const SHAFT_START = 0.2;
const HEAD_LENGTH = 0.24;
const HEAD_RADIUS = 0.085;
const TURN_HEAD_SCALE = 0.65;

const HEAD_LINE_COUNT = 16;
const TURN_ARC_DEGREES = [-32, -24, -16, -8, 0, 8, 16, 24, 32];

/** Returns a cone, centered on `point`, that points away from `from`. Its lines are close enough to look solid. */
function listHeadSegments(from: Vec3, point: Vec3, handleLength: number): number[] {
  const direction = normalizeVector(subtractVectors(point, from));
  const [base, tip] = [-0.5, 0.5].map((side) =>
    offsetPoint(point, direction, side * HEAD_LENGTH * handleLength),
  );
  const basePlane = createWorkPlane(base, direction, [1, 0, 0]);
  const radius = HEAD_RADIUS * handleLength;
  return Array.from({ length: HEAD_LINE_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / HEAD_LINE_COUNT;
    return [...fromPlaneCoordinates(basePlane, [radius * Math.cos(angle), radius * Math.sin(angle)]), ...tip];
  }).flat();
}

/** Returns the line coordinates of an arrow, or of the double arrow behind a turn handle. Other handles have none. */
export function listHandleSegments({ kind, origin, point }: Handle): number[] {
  if (!origin) return [];
  const length = measureDistance(origin, point);
  if (kind === 'arrow')
    return [
      ...interpolatePoints(origin, point, SHAFT_START),
      ...point,
      ...listHeadSegments(origin, point, length),
    ];
  const arc = TURN_ARC_DEGREES.map((degrees) =>
    transformPoint(createTurn(origin, toRadians(degrees)), point),
  );
  const heads = [arc, [...arc].reverse()].flatMap(([end, next]) =>
    listHeadSegments(next, end, TURN_HEAD_SCALE * length),
  );
  return [...listPolylineSegments(arc), ...heads];
}
