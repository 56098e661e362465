import { computeMassing } from '@basswood/core/compare';
import { evaluateOption } from '@basswood/core/kernel';
import type { Volume } from '@basswood/core/records';
import { completeTask } from '@basswood/core/tasks';
import { describe, expect, it } from 'vitest';
import { createOffice } from '../../support/buildings';
import { createBlock, createCut } from '../program/massings';

function measureMassing(volumes: Volume[]) {
  return completeTask(computeMassing(evaluateOption(volumes)));
}

describe('massing figures', () => {
  const block = createBlock();

  it.each<[string, Volume[], number[]]>([
    ['an empty option', [], [0, 0, 0, 0]],
    ['a block', [block], [100, 9, 900, 360]],
    ['a courtyard', [block, createCut([3, 3, 0], [4, 4, 9])], [84, 9, 756, 504]],
    ['a passage', [block, createCut([3, 0, 0], [4, 10, 3])], [100, 9, 780, 336]],
    ['a carved room', [block, createCut([1, 1, 1], [8, 8, 2])], [100, 9, 772, 360]],
    ['a top floor cut away', [block, createCut([0, 0, 6], [10, 10, 3])], [100, 6, 600, 240]],
    ['two blocks wall to wall', [block, createBlock({ position: [10, 0, 0] })], [200, 9, 1800, 540]],
    [
      'a block beside a map building',
      [block, createBlock({ kind: 'context', position: [10, 0, 0], size: [10, 10, 30] })],
      [100, 9, 900, 360],
    ],
    [
      'a block on a wider basement',
      [block, createBlock({ position: [0, 0, -3], size: [20, 10, 3] })],
      [100, 9, 1500, 360],
    ],
    ['a half-sunk block', [createBlock({ position: [0, 0, -2] })], [100, 7, 900, 280]],
  ])('measures the footprint, height, volume and facade of %s', (_name, volumes, expectedFigures) => {
    const { footprint, height, volume, facadeArea } = measureMassing(volumes);
    expect([footprint, height, volume, facadeArea]).toEqual(
      expectedFigures.map((value) => expect.closeTo(value, 2)),
    );
  });

  it('leaves the partitions of an office out of its facade', () => {
    const { volumes } = createOffice(1);
    const { facadeArea, height } = measureMassing(volumes);
    const envelopeArea = 2 * (volumes[0].dims.x + volumes[0].dims.y) * height;
    expect(facadeArea / envelopeArea).toBeCloseTo(1, 0.7);
  });
});
