import { evaluateOption, measurePolygonArea } from '@basswood/core/kernel';
import { measureDistance } from '@basswood/core/math';
import type { Volume } from '@basswood/core/records';
import { getMidpoint, type Segment } from '@basswood/core/shapes';
import { describe, expect, it } from 'vitest';
import { BUILDINGS, createHeap, createPlates, createRandom, createTestVolume } from '../../support/buildings';
import { createManifoldSolid, measureManifoldVolume, readAndDelete } from '../../support/manifold';
import {
  countOpenEdges,
  listCreases,
  listDisplayEdges,
  listTriangles,
  measureMeshArea,
  measureMeshVolume,
} from '../../support/mesh';
import { addRandomProfile, createMixedHeap, listSeeds, measureSolid } from './fixtures';

/** Null turns the volumes freely. The other levels straddle each of the kernel's tolerances. */
const NOISE_LEVELS = [
  null,
  0,
  1e-15,
  1e-13,
  1e-11,
  1e-9,
  1e-8,
  1e-7,
  1e-6,
  3e-6,
  1e-5,
  1e-4,
  1e-3,
  3e-3,
  1e-2,
];

function expectManifoldVolume(volumes: Volume[], maxRelativeError: number, label: string) {
  const solid = evaluateOption(volumes);
  const mesh = solid.toMesh();
  const expected = measureManifoldVolume(volumes);
  expect([...solid.failures], label).toEqual([]);
  expect(countOpenEdges(mesh), label).toBe(0);
  expect(Math.abs(measureMeshVolume(mesh) - expected), label).toBeLessThanOrEqual(
    maxRelativeError * expected,
  );
  expect(Math.abs(solid.measureVolume() - expected), label).toBeLessThanOrEqual(maxRelativeError * expected);
}

/** Returns the segments whose middles lie on none of `others`. */
function listUnmatchedSegments(segments: Segment[], others: Segment[]): Segment[] {
  return segments.filter((segment) => {
    const middle = getMidpoint(segment);
    return !others.some(
      ([start, end]) =>
        measureDistance(start, middle) + measureDistance(middle, end) < measureDistance(start, end) + 1e-6,
    );
  });
}

describe('buildings', () => {
  it.each(Object.entries({ ...BUILDINGS, plates: createPlates }))(
    'gives %s a closed mesh of the right volume',
    (name, create) => {
      // Faces there are up to 0.1 mm out of true. Manifold collapses some of those gaps and films, and we all
      // of them.
      expectManifoldVolume(create(3).volumes, name === 'officeFar32' ? 2e-5 : 1e-6, name);
    },
  );

  it.each(['flat', 'twisted'] as const)('gives %s no flat triangles', (name) => {
    const triangles = listTriangles(evaluateOption(BUILDINGS[name](3).volumes).toMesh());
    expect(triangles.filter(({ areaNormal }) => Math.hypot(...areaNormal) < 1e-10)).toEqual([]);
  });
});

describe('heaps', { timeout: Infinity }, () => {
  it('have a closed mesh of the right volume at every noise level', () => {
    for (const seed of listSeeds(NOISE_LEVELS.length)) {
      const noise = NOISE_LEVELS[seed % NOISE_LEVELS.length];
      expectManifoldVolume(createHeap(seed, 40, noise).volumes, 1e-4, `seed ${seed}, noise ${noise}`);
    }
  });

  it('have a closed mesh of the right volume with holes, nesting and openings', () => {
    for (const seed of listSeeds(NOISE_LEVELS.length)) {
      const noise = NOISE_LEVELS[seed % NOISE_LEVELS.length];
      expectManifoldVolume(createMixedHeap(seed, 12, noise), 1e-4, `seed ${seed}, noise ${noise}`);
    }
  });

  it('gain no false surface from closing their cracks', () => {
    for (const seed of listSeeds(20)) {
      const solid = evaluateOption(createMixedHeap(seed, 12, 3e-5));
      expect(measureMeshArea(solid.toMesh()), `seed ${seed}`).toBeCloseTo(measureSolid(solid).area, 1);
    }
  });

  it('draw exactly the creases of their mesh', () => {
    for (const seed of listSeeds(10)) {
      const solid = evaluateOption(createMixedHeap(seed, 12, 0));
      const [edges, creases] = [listDisplayEdges(solid.display()), listCreases(solid.toMesh())];
      expect(listUnmatchedSegments(edges, creases), `seed ${seed}`).toEqual([]);
      expect(listUnmatchedSegments(creases, edges), `seed ${seed}`).toEqual([]);
    }
  });

  it('have the same horizontal slices', () => {
    for (const seed of listSeeds(10)) {
      const volumes = createMixedHeap(seed, 12, seed % 2 ? null : 0);
      const offset = createRandom(seed).range(1, 5);
      const fills = evaluateOption(volumes)
        .slice({ normal: [0, 0, 1], offset })
        .filter(({ layer }) => layer === 'solid');
      const expected = readAndDelete(createManifoldSolid(volumes), (solid) =>
        readAndDelete(solid.slice(offset), (slice) => slice.area()),
      );
      expect(
        fills.reduce((sum, { points }) => sum + measurePolygonArea(points), 0),
        `seed ${seed}`,
      ).toBeCloseTo(expected, 4);
    }
  });
});

describe('profiles on a grid, with holes that may touch', { timeout: Infinity }, () => {
  it('have a closed mesh of the right volume', () => {
    for (const seed of listSeeds(200)) {
      expectManifoldVolume([addRandomProfile(createTestVolume(), createRandom(seed))], 1e-6, `seed ${seed}`);
    }
  });
});
