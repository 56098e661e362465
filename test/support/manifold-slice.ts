import { createFrame, invertTransform } from '@basswood/core/math';
import type { PlaneFrame } from '@basswood/core/section';
import type { Manifold, Mat4 } from 'manifold-3d';

/** Manifold slices only along Z, so this turns the normal of `frame` into +Z. The caller deletes the result. */
export function rotateIntoFrame(solid: Manifold, { right, up, normal }: PlaneFrame): Manifold {
  return solid.transform(invertTransform(createFrame([0, 0, 0], right, up, normal)) as Mat4);
}
