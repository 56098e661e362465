import { measureDistance, normalizeVector, offsetPoint, subtractVectors, type Vec3 } from '../../math';
import type { WorkPlane } from '../../shapes';
import { createSnap, measurePickOffset, snapOnPlane, type Snap } from '../../snapping';
import { isUsableSize, SIZE_RANGE } from '../dimensions';
import type { ActionInput, DimensionInput, ToolContext, ToolState } from '../state';
import type { ToolPointer } from '../types';

export interface Polyline {
  plane: WorkPlane;
  points: Vec3[];
}

export interface PolylineGesture {
  /** How many points Done needs. */
  minPointCount: number;
  /** `points` ends with the one under the pointer. */
  describe(polyline: Polyline, points: Vec3[]): ToolState;
  onComplete(polyline: Polyline, isClosed: boolean): ToolState;
}

/** A typed length moves `end` along the line from `start`. */
export function createLengthDimension(
  start: Vec3,
  end: Vec3,
  onEnterEnd: (end: Vec3) => ToolState,
): DimensionInput {
  const direction = normalizeVector(subtractVectors(end, start));
  return {
    id: 'length',
    label: 'Length',
    kind: 'length',
    value: measureDistance(start, end),
    range: SIZE_RANGE,
    segments: [[start, end]],
    onEnter: (length) => onEnterEnd(offsetPoint(start, direction, length)),
  };
}

function snapNextPoint(context: ToolContext, { plane, points }: Polyline, pointer: ToolPointer): Snap | null {
  const lastPoint = points[points.length - 1];
  if (points.length >= 3 && measurePickOffset(pointer, points[0]) <= 1) return createSnap('loop', points[0]);
  if (measurePickOffset(pointer, lastPoint) <= 0.7) return createSnap('corner', lastPoint);
  return snapOnPlane(context.getScene(), pointer, { ...plane, origin: lastPoint }, points);
}

/** Collects corners in one plane until the first is tapped again, the last is tapped twice, or Done is chosen. */
export function drawPolyline(
  context: ToolContext,
  gesture: PolylineGesture,
  polyline: Polyline,
  snap: Snap | null = null,
): ToolState {
  const { points } = polyline;
  const lastPoint = points[points.length - 1];
  const nextPoint = snap && isUsableSize(measureDistance(lastPoint, snap.point)) ? snap.point : null;
  const shownPoints = nextPoint ? [...points, nextPoint] : points;
  const canFinish = points.length >= gesture.minPointCount;
  const follow = (pointer: ToolPointer): ToolState =>
    drawPolyline(context, gesture, polyline, snapNextPoint(context, polyline, pointer));

  function appendPoint(previousPoints: Vec3[], point: Vec3): ToolState {
    const isClosing = previousPoints.length >= 3 && !isUsableSize(measureDistance(points[0], point));
    if (isClosing) return gesture.onComplete({ ...polyline, points: previousPoints }, true);
    return drawPolyline(context, gesture, { ...polyline, points: [...previousPoints, point] });
  }

  const described = gesture.describe(polyline, shownPoints);
  const done: ActionInput = { id: 'done', label: 'Done', onRun: () => gesture.onComplete(polyline, false) };
  const [start, end] = shownPoints.slice(-2);
  const lengths = end
    ? [createLengthDimension(start, end, (point) => appendPoint(shownPoints.slice(0, -1), point))]
    : [];
  return {
    ...described,
    snap: snap ?? createSnap('none', lastPoint),
    dimensions: nextPoint ? lengths : lengths.map((length) => ({ ...length, segments: [] })),
    actions: [...(described.actions ?? []), ...(canFinish ? [done] : [])],
    listHandles: () => points.map((point, index) => ({ id: `point${index}`, kind: 'corner', point })),
    onHover: follow,
    onPress: follow,
    onDrag: follow,
    onRelease() {
      if (nextPoint) return appendPoint(points, nextPoint);
      return snap && canFinish ? done.onRun() : drawPolyline(context, gesture, polyline);
    },
  };
}
