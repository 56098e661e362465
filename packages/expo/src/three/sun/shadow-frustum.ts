import { isFirstPerson, type CameraPose } from '@basswood/core/camera';
import { computeBounds, dotVectors, listBoundsCorners, type Bounds, type Vec3 } from '@basswood/core/math';
import { createWorkPlane, type WorkPlane } from '@basswood/core/shapes';

/** In metres. */
const MIN_FOCUS_RADIUS = 8;
const WALK_FOCUS_RADIUS = 24;
const FOCUS_DISTANCE_RATIO = 0.55;

/** Returns the axes of the light's view. `normal` points at the light. */
export function createLightAxes(direction: Vec3): WorkPlane {
  return createWorkPlane([0, 0, 0], direction, [1, 0, 0]);
}

/** Returns `bounds` as the light sees them: X to the right, Y up and Z toward the light. */
export function toLightBounds({ xAxis, yAxis, normal }: WorkPlane, bounds: Bounds): Bounds {
  const corners = listBoundsCorners(bounds).map((corner): Vec3 => [
    dotVectors(corner, xAxis),
    dotVectors(corner, yAxis),
    dotVectors(corner, normal),
  ]);
  return computeBounds(corners)!;
}

/** Returns the viewed part of the scene. It is quantized, so that most camera moves reuse the shadow map. */
export function getFocusBounds(pose: CameraPose, sceneBounds: Bounds): Bounds {
  const viewedRadius = Math.max(MIN_FOCUS_RADIUS, pose.distance * FOCUS_DISTANCE_RATIO);
  const radius = isFirstPerson(pose) ? WALK_FOCUS_RADIUS : 2 ** (Math.ceil(2 * Math.log2(viewedRadius)) / 2);
  const step = radius / 8;
  const [x, y, z] = pose.target.map((value) => Math.round(value / step) * step);
  return {
    min: [x - radius, y - radius, Math.max(z - radius, Math.min(0, sceneBounds.min[2]))],
    max: [x + radius, y + radius, Math.min(z + radius, sceneBounds.max[2])],
  };
}

/** Narrows `casters` to `focus` across the light, and keeps their whole depth. Null when they do not overlap. */
export function cropLightBounds(casters: Bounds, focus: Bounds): Bounds | null {
  const min: Vec3 = [
    Math.max(casters.min[0], focus.min[0]),
    Math.max(casters.min[1], focus.min[1]),
    casters.min[2],
  ];
  const max: Vec3 = [
    Math.min(casters.max[0], focus.max[0]),
    Math.min(casters.max[1], focus.max[1]),
    casters.max[2],
  ];
  return min[0] < max[0] && min[1] < max[1] ? { min, max } : null;
}
