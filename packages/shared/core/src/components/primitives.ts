import type { ComponentPart, Finish } from '../kernel/types';
import { createTransform, type Ring, type Vec2, type Vec3 } from '../math';

const ELLIPSE_SIDE_COUNT = 16;

function createPrismPart(profile: Ring, bottom: number, top: number, finish: Finish): ComponentPart {
  return { transform: createTransform([0, 0, bottom]), profile, height: top - bottom, finish };
}

export function createBoxPart(min: Vec3, max: Vec3, finish: Finish = 'body'): ComponentPart {
  const profile: Ring = [
    [min[0], min[1]],
    [max[0], min[1]],
    [max[0], max[1]],
    [min[0], max[1]],
  ];
  return createPrismPart(profile, min[2], max[2], finish);
}

/** Returns an upright elliptic cylinder inscribed in the box from `min` to `max`. */
export function createCylinderPart(min: Vec3, max: Vec3, finish: Finish = 'body'): ComponentPart {
  const profile = Array.from({ length: ELLIPSE_SIDE_COUNT }, (_, index): Vec2 => {
    const angle = (2 * Math.PI * index) / ELLIPSE_SIDE_COUNT;
    return [
      min[0] + ((max[0] - min[0]) * (1 + Math.cos(angle))) / 2,
      min[1] + ((max[1] - min[1]) * (1 + Math.sin(angle))) / 2,
    ];
  });
  return createPrismPart(profile, min[2], max[2], finish);
}
