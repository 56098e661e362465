import { COLORS } from '@basswood/config/tokens';
import { CapsuleGeometry, Mesh } from 'three';
import { mergeGeometries } from 'three/addons/utils/BufferGeometryUtils.js';
import { disposeObject } from './dispose-object';
import { createSurfaceMaterial } from './surface-material';
import type { Frame, ViewportLayer } from './types';

const CLEARANCE = 1.5;
const EMPTY_SCENE_CORNER = [-6, -6];

/** Head, torso, arms and legs of a person 1.75 m tall. */
const CAPSULES = [
  { radius: 0.11, length: 0.03, x: 0, z: 1.625 },
  { radius: 0.16, length: 0.38, x: 0, z: 1.15 },
  ...[-1, 1].flatMap((side) => [
    { radius: 0.05, length: 0.54, x: side * 0.2, z: 1.11 },
    { radius: 0.075, length: 0.8, x: side * 0.085, z: 0.475 },
  ]),
];

/** Draws a person beside the design's south-west corner, to give it scale. */
export function createScaleFigureLayer(): ViewportLayer {
  const limbs = CAPSULES.map(({ radius, length, x, z }) =>
    new CapsuleGeometry(radius, length, 3, 8).rotateX(Math.PI / 2).translate(x, 0, z),
  );
  const object = new Mesh(mergeGeometries(limbs), createSurfaceMaterial({ color: COLORS.muted }));
  object.castShadow = true;

  function update({ solid }: Frame): void {
    const [x, y] = solid.getBounds()?.min ?? EMPTY_SCENE_CORNER;
    object.position.set(x - CLEARANCE, y - CLEARANCE, 0);
  }

  return { object, update, dispose: () => disposeObject(object) };
}
