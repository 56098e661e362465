import { vec3 } from 'gl-matrix';

// gl-matrix allocates Float32Array outputs. These wrappers pass plain arrays, which keep double
// precision and serialize as JSON.

export type Vec2 = [number, number];
export type Vec3 = [number, number, number];

export function addVectors(a: Vec3, b: Vec3): Vec3 {
  return vec3.add([0, 0, 0], a, b) as Vec3;
}

export function subtractVectors(a: Vec3, b: Vec3): Vec3 {
  return vec3.subtract([0, 0, 0], a, b) as Vec3;
}

export function scaleVector(vector: Vec3, factor: number): Vec3 {
  return vec3.scale([0, 0, 0], vector, factor) as Vec3;
}

/** Returns `point + direction * distance`. */
export function offsetPoint(point: Vec3, direction: Vec3, distance: number): Vec3 {
  return vec3.scaleAndAdd([0, 0, 0], point, direction, distance) as Vec3;
}

export function interpolatePoints(start: Vec3, end: Vec3, fraction: number): Vec3 {
  return vec3.lerp([0, 0, 0], start, end, fraction) as Vec3;
}

export function crossVectors(a: Vec3, b: Vec3): Vec3 {
  return vec3.cross([0, 0, 0], a, b) as Vec3;
}

export function normalizeVector(vector: Vec3): Vec3 {
  return vec3.normalize([0, 0, 0], vector) as Vec3;
}

export const dotVectors: (a: Vec3, b: Vec3) => number = vec3.dot;
export const measureLength: (vector: Vec3) => number = vec3.length;
export const measureDistance: (a: Vec3, b: Vec3) => number = vec3.distance;
