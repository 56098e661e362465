import { mat4, vec3 } from 'gl-matrix';
import type { Vec3 } from './vector';

/** A rigid, column-major 4 × 4 matrix. */
export type Transform = number[];

/** Returns a rotation by `angle` radians about Z, followed by a translation to `position`. */
export function createTransform(position: Vec3, angle = 0): Transform {
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  // `0 - sine` avoids -0, which JSON does not preserve.
  return createFrame(position, [cosine, sine, 0], [0 - sine, cosine, 0], [0, 0, 1]);
}

export function createFrame(origin: Vec3, xAxis: Vec3, yAxis: Vec3, zAxis: Vec3): Transform {
  return [...xAxis, 0, ...yAxis, 0, ...zAxis, 0, ...origin, 1];
}

/** Returns `outer * inner`: `inner` is applied first. */
export function multiplyTransforms(outer: Transform, inner: Transform): Transform {
  return mat4.multiply([...outer], outer, inner) as Transform;
}

export function invertTransform(transform: Transform): Transform {
  return mat4.invert([...transform], transform) as Transform;
}

export function transformPoint(transform: Transform, point: Vec3): Vec3 {
  return vec3.transformMat4([0, 0, 0], point, transform) as Vec3;
}

export function transformDirection(transform: Transform, [x, y, z]: Vec3): Vec3 {
  return [
    transform[0] * x + transform[4] * y + transform[8] * z,
    transform[1] * x + transform[5] * y + transform[9] * z,
    transform[2] * x + transform[6] * y + transform[10] * z,
  ];
}

export function getAxis(transform: Transform, axisIndex: 0 | 1 | 2): Vec3 {
  return [transform[axisIndex * 4], transform[axisIndex * 4 + 1], transform[axisIndex * 4 + 2]];
}

export function getOrigin(transform: Transform): Vec3 {
  return [transform[12], transform[13], transform[14]];
}
