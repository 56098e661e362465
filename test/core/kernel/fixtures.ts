import type { OptionSolid } from '@basswood/core/kernel';
import type { Ring, Vec3 } from '@basswood/core/math';
import { findVolumeError, type Volume } from '@basswood/core/records';
import { expect } from 'vitest';
import {
  createHeap,
  createRandom,
  createTestVolume,
  type Random,
  type TestVolumeFields,
} from '../../support/buildings';
import { measureDisplay } from '../../support/mesh';

/** `KERNEL_SEED_COUNT=10000` turns the quick sample of the property tests into a long run. */
export function listSeeds(quickCount: number): number[] {
  const firstSeed = Number(process.env.KERNEL_FIRST_SEED ?? 1);
  return Array.from(
    { length: Number(process.env.KERNEL_SEED_COUNT ?? quickCount) },
    (_, index) => firstSeed + index,
  );
}

export function createBox(position: Vec3, size: Vec3, fields: TestVolumeFields = {}): Volume {
  return createTestVolume({ position, size, ...fields });
}

export function createCut(position: Vec3, size: Vec3, fields: TestVolumeFields = {}): Volume {
  return createBox(position, size, { csgOp: 'subtract', ...fields });
}

/** Returns a ring from x and y coordinates in turn. */
export function createRing(...coordinates: number[]): Ring {
  return Array.from({ length: coordinates.length / 2 }, (_, index) => [
    coordinates[2 * index],
    coordinates[2 * index + 1],
  ]);
}

/** 4 × 0.2 × 3 m, from the origin along X. */
export const WALL = createBox([0, 0, 0], [4, 0.2, 3], { id: 'wall', kind: 'wall' });

/** 0.9 × 2.1 m, glued 1 m along `WALL`. */
export const DOOR = createBox([1, 0, 0], [0.9, 0.2, 2.1], {
  id: 'door',
  componentType: 'door',
  gluedTo: ['wall'],
  glueFace: 'y-',
});

export const L_PROFILE = createRing(0, 0, 4, 0, 4, 1, 1, 1, 1, 4, 0, 4);

export function matchPoint(point: Vec3): unknown[] {
  return point.map((coordinate) => expect.closeTo(coordinate, 9));
}

export function measureSolid(solid: OptionSolid): { volume: number; area: number; edgeLength: number } {
  return { ...measureDisplay(solid.display()), volume: solid.measureVolume() };
}

/** Returns a star-shaped ring on a 0.5 m grid, which often has collinear and repeated points. */
function createGridRing(random: Random, centerX: number, centerY: number, radius: number): Ring {
  const pointCount = Math.floor(random.range(3, 14));
  const ring: Ring = Array.from({ length: pointCount }, (_, index) => {
    const angle = (2 * Math.PI * index) / pointCount;
    const distance = radius * random.range(0.4, 1);
    return [
      centerX + Math.round(2 * distance * Math.cos(angle)) / 2,
      centerY + Math.round(2 * distance * Math.sin(angle)) / 2,
    ];
  });
  return random.next() < 0.5 ? ring : ring.reverse();
}

/** Returns `volume` as a valid concave extrusion with up to two holes, which may touch its outline. */
export function addRandomProfile(volume: Volume, random: Random): Volume {
  for (;;) {
    const holes = Array.from({ length: random.pick([0, 1, 1, 2, 2, 2]) }, () =>
      createGridRing(random, random.pick([-1, 0, 1]), random.pick([-1, 0, 1]), 1),
    );
    const candidate: Volume = {
      ...volume,
      kind: 'extrusion',
      profile: createGridRing(random, 0, 0, 4),
      holes,
    };
    if (!findVolumeError(candidate)) return candidate;
  }
}

/** Returns a heap that also has holed profiles, nesting and glued windows. */
export function createMixedHeap(seed: number, count: number, noise: number | null): Volume[] {
  const random = createRandom(seed + 0x5bd1e995);
  return createHeap(seed, count, noise).volumes.flatMap((plainVolume) => {
    const nested = { ...plainVolume, nesting: random.pick([0, 0, 1, 2]) };
    const volume = random.next() < 0.25 ? addRandomProfile(nested, random) : nested;
    if (random.next() > 0.15) return [volume];
    const glue: TestVolumeFields = { gluedTo: [volume.id], glueFace: 'y-' };
    return [
      volume,
      createBox([0.5, 0, 0], [1, 1, 1], { id: `${volume.id}-window`, componentType: 'window', ...glue }),
    ];
  });
}
