import { changeBetween, computeChangeRegions, findRegionAnchor } from '@basswood/core/compare';
import { sumPolygonAreas } from '@basswood/core/convex';
import { evaluateOption } from '@basswood/core/kernel';
import type { Volume } from '@basswood/core/records';
import { completeTask } from '@basswood/core/tasks';
import { describe, expect, it } from 'vitest';
import { BUILDINGS, createRandom, createTestVolume } from '../../support/buildings';
import { measureManifoldChange } from '../../support/manifold-program';
import { applyRandomEdits, translateVolume } from '../../support/massing-edits';
import { createBlock, createCut, createRandomMassing } from '../program/massings';

function compareVolumes(before: Volume[], after: Volume[]) {
  return changeBetween(evaluateOption(before), evaluateOption(after));
}

function listRegions(before: Volume[], after: Volume[]) {
  return completeTask(computeChangeRegions(compareVolumes(before, after)));
}

function measureManifoldError(before: Volume[], after: Volume[]) {
  const actual = compareVolumes(before, after);
  const expected = measureManifoldChange(before, after);
  return (
    Math.abs(actual.addedVolume - expected.addedVolume) +
    Math.abs(actual.removedVolume - expected.removedVolume)
  );
}

const block = createBlock();
const passage = createCut([3, 0, 0], [4, 10, 3]);
const wall = createTestVolume({ kind: 'wall', size: [6, 0.2, 3] });
const door = createTestVolume({
  componentType: 'door',
  position: [1, 0, 0],
  size: [0.9, 0.2, 2.1],
  gluedTo: [wall.id],
  glueFace: 'y-',
});
const neighbor = createBlock({ kind: 'context', position: [30, 0, 0], programType: null });

describe('the solid difference', () => {
  it.each<[string, Volume[], Volume[], number, number]>([
    ['identical options', [block, passage], [block, passage], 0, 0],
    ['a new passage', [block], [block, passage], 0, 120],
    ['a closed passage', [block, passage], [block], 120, 0],
    ['a moved block', [block], [translateVolume(block, [2, 0, 0])], 180, 180],
    [
      'a block moved past an unchanged cut',
      [block, passage],
      [translateVolume(block, [5, 0, 0]), passage],
      450,
      390,
    ],
    ['a new box buried in the block', [block], [block, createTestVolume({ position: [2, 2, 2] })], 0, 0],
    [
      'the block redrawn as two halves',
      [block],
      [0, 5].map((x) => createBlock({ position: [x, 0, 0], size: [5, 10, 9] })),
      0,
      0,
    ],
    [
      'a box kept inside the passage',
      [block, passage],
      [block, passage, createTestVolume({ position: [4, 4, 0], nesting: 1 })],
      1,
      0,
    ],
    ['a new door', [wall], [wall, door], 0, 0.378],
    [
      'a moved wall that carries its door',
      [wall, door],
      [translateVolume(wall, [0, 1, 0]), door],
      3.222,
      3.222,
    ],
    ['new furniture', [wall], [wall, createTestVolume({ componentType: 'furniture' })], 0, 0],
    ['a demolished neighbor', [block, neighbor], [block], 0, 0],
    ['an empty first option', [], [block], 900, 0],
  ])('measures %s', (_name, before, after, addedVolume, removedVolume) => {
    expect(compareVolumes(before, after)).toMatchObject({
      addedVolume: expect.closeTo(addedVolume, 6),
      removedVolume: expect.closeTo(removedVolume, 6),
    });
  });

  it.each([0, 1e-7, 1e-4, null])('agrees with Manifold on edited massings with noise %s', (noise) => {
    for (let seed = 1; seed <= 9; seed++) {
      const before = createRandomMassing(seed, noise);
      const after =
        seed % 3 === 0
          ? createRandomMassing(seed + 50, noise)
          : applyRandomEdits(before, 5, createRandom(seed));
      expect(measureManifoldError(before, after), `seed ${seed}`).toBeLessThan(0.01);
    }
  });

  it.each(['flat', 'recesses'] as const)(
    'agrees with Manifold after a move of the whole %s building',
    (name) => {
      const { volumes } = BUILDINGS[name](2);
      const moved = volumes.map((volume) => translateVolume(volume, [0.7, 0.2, 0]));
      expect(measureManifoldError(volumes, moved)).toBeLessThan(0.01);
    },
  );

  it.each(['flat', 'officeFar', 'twisted'] as const)(
    'agrees with Manifold after ten edits of the %s building',
    (name) => {
      const { volumes } = BUILDINGS[name](2);
      expect(measureManifoldError(volumes, applyRandomEdits(volumes, 10, createRandom(2)))).toBeLessThan(
        0.01,
      );
    },
  );
});

describe('the list of volumes', () => {
  function listChanges(before: Volume[], after: Volume[]) {
    return compareVolumes(before, after).volumeChanges.map(({ kind, lineageId, aspects }) => [
      kind,
      lineageId,
      ...aspects,
    ]);
  }

  it('matches a copy with its source by lineage', () => {
    expect(
      listChanges([block], [{ ...block, id: 'copy', lineageId: block.id, optionId: 'option-2' }]),
    ).toEqual([]);
  });

  it('lists added, then removed, then changed volumes', () => {
    const taller = { ...block, dims: { ...block.dims, z: 12 }, programType: 'Retail' };
    expect(listChanges([block, wall], [taller, passage])).toEqual([
      ['added', passage.id],
      ['removed', wall.id],
      ['changed', block.id, 'shape', 'program'],
    ]);
  });

  it('lists a door that moved with its wall', () => {
    expect(listChanges([wall, door], [translateVolume(wall, [0, 1, 0]), door])).toContainEqual([
      'changed',
      door.id,
      'position',
    ]);
  });

  it('lists a demolished neighbor', () => {
    expect(listChanges([block, neighbor], [block])).toEqual([['removed', neighbor.id]]);
  });

  it('counts both of two volumes that share a lineage', () => {
    const twin = { ...translateVolume(block, [20, 0, 0]), id: 'twin', lineageId: block.id };
    expect(compareVolumes([block, twin], [twin]).removedVolume).toBeCloseTo(900);
  });
});

describe('regions', () => {
  it('separates the parts that do not touch, largest first', () => {
    const regions = listRegions(
      [block],
      [block, passage, createTestVolume({ position: [0, 0, 9], size: [2, 2, 2] })],
    );
    expect(regions.map(({ kind, volume }) => [kind, Math.round(volume)])).toEqual([
      ['removed', 120],
      ['added', 8],
    ]);
  });

  it('leaves out the faces between the cells of one region', () => {
    const [region] = listRegions([], [block, createCut([3, 3, 0], [4, 4, 9])]);
    expect(region.surfaces).toHaveLength(10);
    expect(sumPolygonAreas(region.surfaces.flatMap((surface) => surface.polygons))).toBeCloseTo(
      2 * 84 + 360 + 144,
    );
  });

  it('draws nothing for a shift of a tenth of a millimetre', () => {
    expect(listRegions([block], [translateVolume(block, [1e-4, 0, 0])])).toEqual([]);
  });

  it('anchors a label in the part that a section leaves', () => {
    const [region] = listRegions([], [block]);
    expect(findRegionAnchor(region, { normal: [0, 0, 1], offset: 2 })).toEqual(
      [5, 5, 1].map((value) => expect.closeTo(value)),
    );
  });
});
