import {
  interpolatePoints,
  measureDistance,
  normalizeVector,
  subtractVectors,
  toRadians,
  transformPoint,
  type Vec3,
} from '@basswood/core/math';
import { createTurn, createWorkPlane, fromPlaneCoordinates } from '@basswood/core/shapes';
import type { Handle } from '@basswood/core/tools';
import { listPolylineSegments } from '../wide-lines';

/** Fractions of an arrow's length. The grab point is in the middle of its head. */
const ARROW = { shaftStart: 0.2, headStart: 0.88, headEnd: 1.12, headRadius: 0.085 };
const HEAD_LINE_COUNT = 16;
const TURN_ARC_DEGREES = [-40, -30, -20, -10, 0, 10, 20, 30, 40];

function listArrowSegments(origin: Vec3, point: Vec3): number[] {
  const getPoint = (fraction: number): Vec3 => interpolatePoints(origin, point, fraction);
  const headBase = createWorkPlane(
    getPoint(ARROW.headStart),
    normalizeVector(subtractVectors(point, origin)),
    [1, 0, 0],
  );
  const radius = ARROW.headRadius * measureDistance(origin, point);
  const head = Array.from({ length: HEAD_LINE_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / HEAD_LINE_COUNT;
    return [
      ...fromPlaneCoordinates(headBase, [radius * Math.cos(angle), radius * Math.sin(angle)]),
      ...getPoint(ARROW.headEnd),
    ];
  });
  return [...getPoint(ARROW.shaftStart), ...point, ...head.flat()];
}

/** Returns the line coordinates of an arrow, or of the arc behind a turn handle. Other handles have none. */
export function listHandleSegments({ kind, origin, point }: Handle): number[] {
  if (!origin) return [];
  if (kind === 'arrow') return listArrowSegments(origin, point);
  return listPolylineSegments(
    TURN_ARC_DEGREES.map((degrees) => transformPoint(createTurn(origin, toRadians(degrees)), point)),
  );
}
