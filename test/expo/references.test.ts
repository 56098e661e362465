import { createTransform, getAxis, getBoundsCenter, measureDistance, toRadians } from '@basswood/core/math';
import { findTransformError } from '@basswood/core/records';
import { readModel } from '@basswood/formats';
import { describe, expect, test } from 'vitest';
import {
  alignToSurface,
  getFileOffset,
  getSetupPlacement,
  suggestModelSetup,
  translateBounds,
  turnToHeading,
  validatePlacement,
  validateRealDistance,
} from '~/features/import/placement';
import { getPlacedBounds, placeReference } from '~/three/references/placed-reference';
import {
  castReferenceRay,
  listCutSegments,
  listShadingTriangles,
} from '~/three/references/reference-queries';
import { createTextFile, CUBE_OBJ } from '../support/model-files';

const DOWNWARD_RAY = { origin: [11, 1, 10], direction: [0, 0, -1] };
const IMAGE_BOUNDS = { min: [0, 0, 0], max: [1, 0.5, 0] };

/** A 2 m cube from (10, 0, 0). */
async function placeCube(fields = {}, opacity = 1) {
  const model = await readModel([
    createTextFile('a.obj', `usemtl a\n${CUBE_OBJ}`),
    createTextFile('a.mtl', `newmtl a\nd ${opacity}`),
  ]);
  return placeReference(
    { id: 'cube', type: 'model', scale: 2, transform: createTransform([10, 0, 0]), ...fields },
    model,
  );
}

function expectCloseVector(actual: number[], expected: number[]) {
  expect(actual).toEqual(expected.map((value) => expect.closeTo(value, 6)));
}

describe('a ray', () => {
  test('hits a scaled and moved model in world space', async () => {
    const hit = castReferenceRay([await placeCube()], DOWNWARD_RAY, null);
    expectCloseVector([hit.distance, ...hit.point, ...hit.normal], [8, 11, 1, 2, 0, 0, 1]);
  });

  test('hits the nearest of several references', async () => {
    const cubes = await Promise.all([2, 5, 3].map((scale) => placeCube({ id: `scale-${scale}`, scale })));
    expect(castReferenceRay(cubes, DOWNWARD_RAY, null).referenceId).toBe('scale-5');
  });

  test('passes what a section hides, and hits the inside of the floor', async () => {
    const hit = castReferenceRay([await placeCube()], DOWNWARD_RAY, { normal: [0, 0, 1], offset: 1 });
    expectCloseVector([...hit.point, ...hit.normal], [11, 1, 0, 0, 0, 1]);
  });

  test('misses a model that a section hides entirely', async () => {
    expect(castReferenceRay([await placeCube()], DOWNWARD_RAY, { normal: [1, 0, 0], offset: 5 })).toBeNull();
  });
});

test.each([0, 1])('a section at %i m outlines the whole perimeter', async (offset) => {
  const coordinates = listCutSegments(await placeCube(), { normal: [0, 0, 1], offset });
  let length = 0;
  for (let start = 0; start < coordinates.length; start += 6) {
    length += measureDistance(coordinates.slice(start, start + 3), coordinates.slice(start + 3, start + 6));
  }
  expect(length).toBeCloseTo(8, 6);
});

test.each([
  ['a model', 'model', 1, 12],
  ['glass', 'model', 0.3, 0],
  ['an image', 'image', 1, 0],
])('the triangles that shade the sun, for %s', async (_, type, opacity, expectedCount) => {
  expect(listShadingTriangles(await placeCube({ type }, opacity))).toHaveLength(expectedCount * 9);
});

test.each([
  [
    'a Z-up house in metres',
    'obj',
    'm',
    [8, 8, -1.8],
    [52, 42, 16],
    { scale: 1, upAxis: 'z', isMovedToOrigin: false },
  ],
  ['a door in centimetres', 'obj', 'm', [-47, 0, -18], [47, 208, 3], { scale: 0.01, upAxis: 'y' }],
  ['a room in millimetres', 'obj', 'm', [0, 0, 0], [6000, 2700, 4000], { scale: 0.001 }],
  ['a house in inches', 'obj', 'ft', [0, 0, 0], [600, 300, 400], { scale: 0.0254 }],
  ['a glTF tower in a scene in feet', 'gltf', 'ft', [0, 5, 0], [40, 300, 40], { scale: 1, upAxis: 'y' }],
  [
    'a surveyed site',
    'obj',
    'm',
    [385_000, 6_672_000, 12],
    [385_050, 6_672_040, 30],
    { upAxis: 'z', isMovedToOrigin: true },
  ],
])('the suggested setup fits %s', (_, format, units, min, max, expected) => {
  expect(suggestModelSetup({ format, bounds: { min, max } }, units)).toMatchObject(expected);
});

describe('a far Y-up model in millimetres', () => {
  const bounds = { min: [2e8, 12_000, 6e9], max: [2e8 + 6000, 15_000, 6e9 + 4000] };
  const setup = { scale: 0.001, upAxis: 'y', isMovedToOrigin: true };

  test('is refused where it lies', () => {
    expect(validatePlacement(bounds, getSetupPlacement(setup)).reason).toContain('within 10 km');
  });

  test('stands upright on the origin once moved', () => {
    const { min, max } = getPlacedBounds(
      translateBounds(bounds, getFileOffset(bounds, setup)),
      getSetupPlacement(setup),
    );
    expectCloseVector([...min, ...max], [-3, -2, 0, 3, 2, 3]);
  });
});

test.each([0, -1])('a scale of %i is refused', (scale) => {
  expect(validatePlacement(IMAGE_BOUNDS, { scale, transform: createTransform([0, 0, 0]) }).ok).toBe(false);
});

test('a turn keeps the center', () => {
  const transform = turnToHeading(
    IMAGE_BOUNDS,
    { scale: 8, transform: createTransform([0, 0, 0]) },
    toRadians(90),
  );
  const { min, max } = getPlacedBounds(IMAGE_BOUNDS, { scale: 8, transform });
  expectCloseVector([...min, ...max], [2, -2, 0, 6, 6, 0]);
});

test('an image put on a wall is upright, unmirrored and centered on the tap', () => {
  const transform = alignToSurface(
    IMAGE_BOUNDS,
    { scale: 2, transform: createTransform([0, 0, 0], 1) },
    { point: [5, 1, 2], normal: [1, 0, 0] },
  );
  expect(findTransformError(transform)).toBeNull();
  expectCloseVector([...getAxis(transform, 1), ...getAxis(transform, 2)], [0, 0, 1, 1, 0, 0]);
  expectCloseVector(getBoundsCenter(getPlacedBounds(IMAGE_BOUNDS, { scale: 2, transform })), [5, 1, 2]);
});

describe('validateRealDistance', () => {
  test('accepts the length of a building', () => {
    expect(validateRealDistance(20.089, 'm').ok).toBe(true);
  });

  test('refuses a bare figure in millimetres and suggests it in metres', () => {
    expect(validateRealDistance(8409, 'm')).toEqual({
      ok: false,
      reason: expect.stringContaining('type 8.409'),
    });
  });
});
