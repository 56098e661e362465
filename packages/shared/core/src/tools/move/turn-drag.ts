import { toDegrees, toRadians, transformPoint, type Vec3 } from '../../math';
import { createTurn, createWorkPlane, intersectWorkPlane, UP } from '../../shapes';
import { ANGLE_STEP_DEGREES, createSnap, roundToStep } from '../../snapping';
import type { Handle } from '../feedback';
import type { ToolContext, ToolState } from '../state';
import type { ToolPointer } from '../types';
import { createMoveDraft, finishMove, type Move } from './move-draft';

/** Turns the volumes about the vertical through `start.anchor`, in steps of 15°. */
export function dragTurnHandle(
  context: ToolContext,
  start: Move,
  handle: Handle,
  press: ToolPointer,
): ToolState {
  const { anchor } = start;
  const plane = createWorkPlane(anchor, UP, [1, 0, 0]);
  const measureBearing = ([x, y]: Vec3): number => toDegrees(Math.atan2(y - anchor[1], x - anchor[0]));
  const startBearing = measureBearing(intersectWorkPlane(press.ray, plane) ?? handle.point);

  function createState(turnDegrees: number, isSnapped: boolean): ToolState {
    const move = { ...start, turnDegrees };
    const point = transformPoint(createTurn(anchor, toRadians(turnDegrees)), handle.point);
    const state: ToolState = {
      hint: 'Turn it, or type an angle.',
      draft: createMoveDraft(context, move),
      outlines: [[handle.point, anchor, point]],
      snap: isSnapped ? { ...createSnap('angle', point), label: `${ANGLE_STEP_DEGREES}° steps` } : null,
      activeHandleId: handle.id,
      listHandles: () => [{ ...handle, point }],
      onDrag({ ray, isSnapSuspended }) {
        const target = intersectWorkPlane(ray, plane);
        if (!target) return state;
        const degrees = roundToStep(
          measureBearing(target) - startBearing,
          isSnapSuspended ? 0.1 : ANGLE_STEP_DEGREES,
        );
        return createState(degrees - roundToStep(degrees, 360), !isSnapSuspended);
      },
      onRelease: () => finishMove(context, move),
    };
    return state;
  }
  return createState(0, false);
}
