import type { Vec3 } from '@basswood/core/math';
import { createHeap, createRandom, createTestVolume, type TestVolumeFields } from '../../support/buildings';

/** A 10 × 10 × 9 m Office box at the origin. */
export function createBlock(fields: TestVolumeFields = {}) {
  return createTestVolume({ size: [10, 10, 9], programType: 'Office', ...fields });
}

export function createCut(position: Vec3, size: Vec3, fields: TestVolumeFields = {}) {
  return createTestVolume({ position, size, csgOp: 'subtract', ...fields });
}

/** A heap of overlapping volumes with random types, nesting and floor heights. */
export function createRandomMassing(seed: number, noise: number | null, volumeCount = 20) {
  const random = createRandom(seed + 1000);
  return createHeap(seed, volumeCount, noise).volumes.map((volume) => ({
    ...volume,
    kind: volume.kind === 'box' && random.next() < 0.2 ? ('slab' as const) : volume.kind,
    programType: volume.csgOp === 'add' ? random.pick(['Office', 'Retail', 'Core', null]) : null,
    nesting: random.pick([0, 0, 0, 1, 2]),
    floorHeight: random.pick([1.1, 1.3, 2.1, 3]),
  }));
}

/** Labels and `createHeap` noise values. */
export const MASSING_KINDS = [
  ['flush', 0],
  ['nearly flush', 0.02],
  ['freely turned', null],
] as const;
