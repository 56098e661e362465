import {
  computeBounds,
  crossVectors,
  dotVectors,
  getBoundsCenter,
  listBoundsCorners,
  normalizeVector,
  type Bounds,
  type Vec3,
} from '@basswood/core/math';

export const VIEW_DIRECTION = normalizeVector([-0.42, 0.72, -0.55]);
const RIGHT = normalizeVector(crossVectors(VIEW_DIRECTION, [0, 0, 1]));
const DOWN = crossVectors(VIEW_DIRECTION, RIGHT);
const FILL_RATIO = 0.94;

export interface Axonometric {
  /** Returns x, y and depth, all in pixels. */
  projectPoint(point: Vec3): Vec3;
  /** Returns the depth at which the pixel row `y` meets the horizontal plane at height `z`. */
  getDepthAtHeight(y: number, z: number): number;
}

function rotateToView(point: Vec3): Vec3 {
  return [dotVectors(point, RIGHT), dotVectors(point, DOWN), dotVectors(point, VIEW_DIRECTION)];
}

/** Returns the view from the south-east in which `bounds` fills an image of the given size. */
export function fitAxonometric(bounds: Bounds, width: number, height: number): Axonometric {
  const viewBounds = computeBounds(listBoundsCorners(bounds).map(rotateToView)) ?? bounds;
  const { min, max } = viewBounds;
  const scale = FILL_RATIO * Math.min(width / (max[0] - min[0]), height / (max[1] - min[1]));
  const [centerX, centerY] = getBoundsCenter(viewBounds);

  return {
    projectPoint(point) {
      const [x, y, depth] = rotateToView(point);
      return [width / 2 + (x - centerX) * scale, height / 2 + (y - centerY) * scale, depth * scale];
    },
    getDepthAtHeight(y, z) {
      const viewY = (y - height / 2) / scale + centerY;
      return ((z - viewY * DOWN[2]) / VIEW_DIRECTION[2]) * scale;
    },
  };
}
