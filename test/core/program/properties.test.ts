import { evaluateOption } from '@basswood/core/kernel';
import { measureFootprint, programOf, type Program } from '@basswood/core/program';
import type { Volume } from '@basswood/core/records';
import { describe, expect, it } from 'vitest';
import { BUILDINGS, createRandom } from '../../support/buildings';
import { createManifoldSolid, readAndDelete } from '../../support/manifold';
import { measureManifoldAreas } from '../../support/manifold-program';
import { translateVolume } from '../../support/massing-edits';
import { createBlock, createCut, createRandomMassing, MASSING_KINDS } from './massings';

const SEEDS = Array.from({ length: 15 }, (_, index) => index + 1);

/** Returns the sum of the absolute errors over all volumes, in m². */
function measureError(program: Program, expectedAreas: Map<string, number>) {
  expect([...program.volumes.keys()].sort()).toEqual([...expectedAreas.keys()].sort());
  return [...program.volumes].reduce(
    (sum, [id, { area }]) => sum + Math.abs(area - expectedAreas.get(id)!),
    0,
  );
}

function measureManifoldError(volumes: Volume[]) {
  return measureError(programOf(evaluateOption(volumes)), measureManifoldAreas(volumes));
}

describe('against Manifold', () => {
  it.each(MASSING_KINDS)('agrees on the floor areas of %s massings', (_name, noise) => {
    for (const seed of SEEDS)
      expect(measureManifoldError(createRandomMassing(seed, noise)), `seed ${seed}`).toBeLessThan(0.01);
  });

  it.each(['flat', 'office', 'officeFar', 'twisted'] as const)(
    'agrees on the floor areas of the %s building',
    (name) => {
      expect(measureManifoldError(BUILDINGS[name](3).volumes)).toBeLessThan(0.01);
    },
  );

  it.each(MASSING_KINDS)('agrees on the footprint of %s massings', (_name, noise) => {
    for (const seed of SEEDS.slice(0, 10)) {
      const volumes = createRandomMassing(seed, noise).map((volume) =>
        translateVolume(volume, [0, 0, -2.25]),
      );
      const aboveGround = readAndDelete(createManifoldSolid(volumes), (solid) =>
        solid.trimByPlane([0, 0, 1], 0.001),
      );
      const expectedArea = readAndDelete(aboveGround, (solid) =>
        readAndDelete(solid.project(), (shadow) => shadow.area()),
      );
      expect(Math.abs(measureFootprint(evaluateOption(volumes)) - expectedArea), `seed ${seed}`).toBeLessThan(
        0.01,
      );
    }
  });
});

describe('across edits', () => {
  it.each(MASSING_KINDS)('equals a fresh evaluation after each edit of a %s massing', (_name, noise) => {
    const random = createRandom(7);
    const originals = createRandomMassing(7, noise);
    const solid = evaluateOption(originals);
    for (let step = 0; step < 50; step++) {
      const volume = random.pick(originals);
      const variants = [
        translateVolume(volume, [random.step(-2, 2), random.step(-2, 2), random.step(-2, 2)]),
        { ...volume, programType: random.pick(['Office', null]) },
        { ...volume, floorHeight: 1.1, nesting: random.pick([0, 3]) },
        { ...volume, csgOp: 'subtract' as const },
      ];
      solid.apply(step % 5 === 4 ? { remove: [volume.id] } : { put: [random.pick(variants)] });

      const freshSolid = evaluateOption(
        solid
          .listPlacedVolumes()
          .map((placed) => placed.volume)
          .reverse(),
      );
      const expectedAreas = new Map([...programOf(freshSolid).volumes].map(([id, { area }]) => [id, area]));
      expect(measureError(programOf(solid), expectedAreas), `step ${step}`).toBeLessThan(1e-4);
      expect(measureFootprint(solid), `step ${step}`).toBeCloseTo(measureFootprint(freshSolid), 3);
    }
  });

  it('follows a cut that is glued to a moved host', () => {
    const host = createBlock({ position: [20, 0, 0], programType: null });
    const cut = createCut([-5, 0, 0], [5, 10, 9], { gluedTo: [host.id], glueFace: 'x-' });
    const solid = evaluateOption([createBlock(), host, cut]);
    expect(programOf(solid).total).toBe(300);
    solid.apply({ put: [translateVolume(host, [-7, 0, 0])] });
    expect(programOf(solid).total).toBe(240);
  });

  it('evaluates no display geometry', () => {
    const solid = evaluateOption(BUILDINGS.twisted(1).volumes);
    programOf(solid);
    measureFootprint(solid);
    expect(solid.getReadyDisplay().chunks).toEqual([]);
  });
});
