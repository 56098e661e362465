import { listContactsAt } from '../../glue';
import { crossVectors, normalizeVector, subtractVectors } from '../../math';
import { createWorkPlane, isHorizontal, isOnPlane, isParallel, UP, type WorkPlane } from '../../shapes';
import type { SnappedSurface } from '../../snapping';
import { drawPolyline, type Polyline, type PolylineGesture } from '../gestures/polyline';
import type { ToolContext, ToolState } from '../state';
import { commitStroke, createDraftStroke } from './strokes';

/** One or two points leave the plane open: a line along the top of a wall can go on flat, or upright as a gable. */
function findOtherPlane(context: ToolContext, { plane, points }: Polyline): WorkPlane | undefined {
  if (points.length > 2) return undefined;
  const planes = listContactsAt(context.host.getSolid(), points[0]).map((contact) => contact.plane);
  const direction = normalizeVector(subtractVectors(points[points.length - 1], points[0]));
  if (points.length === 2 && isHorizontal(direction)) {
    planes.push(
      createWorkPlane(points[0], UP, direction),
      createWorkPlane(points[0], crossVectors(direction, UP), direction),
    );
  }
  const candidates = planes.filter((other) => points.every((point) => isOnPlane(other, point)));
  const currentIndex = candidates.findIndex(({ normal }) => isParallel(normal, plane.normal));
  return [...candidates.slice(currentIndex + 1), ...candidates].find(
    ({ normal }) => !isParallel(normal, plane.normal),
  );
}

export function drawStraightLine(context: ToolContext, start: SnappedSurface): ToolState {
  const gesture: PolylineGesture = {
    minPointCount: 2,
    describe(polyline, points) {
      const plane = findOtherPlane(context, polyline);
      const uprightLabel = isHorizontal(polyline.plane.normal) ? 'Other face' : 'Draw upright';
      return {
        hint:
          polyline.points.length >= 3
            ? 'Tap on, or the first point to close the loop.'
            : 'Tap the next point.',
        draftStroke: createDraftStroke(context, points),
        onLeave() {
          if (polyline.points.length >= 2) commitStroke(context, polyline.points, false);
        },
        actions: plane && [
          {
            id: 'switchFace',
            label: isHorizontal(plane.normal) ? uprightLabel : 'Draw flat',
            onRun: () => drawPolyline(context, gesture, { ...polyline, plane }),
          },
        ],
      };
    },
    onComplete: ({ points }, isClosed) => commitStroke(context, points, isClosed),
  };
  return drawPolyline(context, gesture, { plane: start.plane, points: [start.point] });
}
