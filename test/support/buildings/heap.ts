import {
  createTransform,
  multiplyTransforms,
  type Ring,
  type Transform,
  type Vec3,
} from '@basswood/core/math';
import { createTilt, VolumeListBuilder, type TestBuilding } from './builder';
import { createRandom, type Random } from './random';

const CONCAVE_PROFILE: Ring = [
  [0, 0],
  [4, 0],
  [4, 1],
  [2, 1],
  [1, 2],
  [1, 4],
  [0, 4],
];

function pickGridValue(random: Random, min: number, max: number): number {
  return Math.round(random.range(min, max) * 2) / 2;
}

function createFreeTransform(random: Random): Transform {
  const position: Vec3 = [random.range(0, 6), random.range(0, 6), random.range(0, 6)];
  return multiplyTransforms(createTransform(position, random.range(0, 7)), createTilt(random.range(0, 7)));
}

function createNoisyGridTransform(random: Random, noise: number): Transform {
  const pickJitter = () => random.range(-noise, noise);
  const position = [6, 6, 3].map((max) => pickGridValue(random, 0, max) + pickJitter()) as Vec3;
  const heading = (random.pick([0, 1, 2, 3]) * Math.PI) / 2 + pickJitter();
  return multiplyTransforms(createTransform(position, heading), createTilt(pickJitter()));
}

/**
 * A heap of overlapping volumes, for fuzzing. With `noise` null they turn freely in 3D. With a number they
 * sit on a 0.5 m grid, then shift and turn by up to `noise` (metres and radians).
 */
export function createHeap(seed = 1, count = 40, noise: number | null = null): TestBuilding {
  const random = createRandom(seed);
  const builder = new VolumeListBuilder();
  const pickSide = () => pickGridValue(random, 1, 4);
  for (let index = 0; index < count; index++) {
    const transform = noise === null ? createFreeTransform(random) : createNoisyGridTransform(random, noise);
    const csgOp = index % 4 === 3 ? 'subtract' : 'add';
    if (index % 5 === 4) builder.addExtrusion(transform, CONCAVE_PROFILE, pickSide(), { csgOp });
    else builder.addVolume('box', transform, [pickSide(), pickSide(), pickSide()], { csgOp });
  }
  return { name: 'heap', seed, volumes: builder.volumes, levels: [0, 3], edits: { box: 'v0' } };
}
