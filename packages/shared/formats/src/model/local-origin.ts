import type { Vec3 } from '@basswood/core/math';

const ORIGIN_STEP = 1000;

/** Returns a round point near `point`. Survey coordinates lose centimetres in float32 unless they are relative to one. */
export function chooseLocalOrigin(point: Vec3): Vec3 {
  return point.map((coordinate) => coordinate - (coordinate % ORIGIN_STEP)) as Vec3;
}
