import { evaluateOption } from '@basswood/core/kernel';
import {
  chooseScaleBar,
  describeSection,
  formatLevel,
  listLevels,
  listPlanHeights,
} from '@basswood/core/section';
import { describe, expect, it } from 'vitest';
import { createFlat, createOffice } from '../../support/buildings';
import { createBlock, createCut, createRoomWalls } from './fixtures';

describe('listLevels', () => {
  it('gives the floors and the roof of a mass', () => {
    expect(listLevels(evaluateOption([createBlock()]))).toEqual([0, 3, 6, 9]);
  });

  it.each([createFlat(3), createOffice(3)])(
    'gives the finished floors of the $name, then its roof',
    ({ volumes, levels }) => {
      expect(listLevels(evaluateOption(volumes)).slice(0, -1)).toEqual(
        levels.map((level) => expect.closeTo(level, 9)),
      );
    },
  );

  it('gives the base of walls that have no slab', () => {
    expect(listLevels(evaluateOption(createRoomWalls(3)))).toEqual([3]);
  });

  it('ignores the bottom of a cut that passes right through', () => {
    const shaft = createCut({ position: [3, 3, -2], size: [4, 4, 13] });
    expect(listLevels(evaluateOption([createBlock(), shaft]))).toEqual([0, 3, 6, 9]);
  });
});

describe('listPlanHeights', () => {
  it('cuts 1.2 m above each floor, and not above the roof', () => {
    const solid = evaluateOption([createBlock()]);
    expect(listPlanHeights(solid, listLevels(solid), 'm')).toEqual([1.2, 4.2, 7.2]);
  });

  it('gives an empty scene a ground floor', () => {
    expect(listPlanHeights(evaluateOption([]), [], 'm')).toEqual([1.2]);
  });

  it('cuts at 4 ft in a scene in feet', () => {
    expect(listPlanHeights(evaluateOption([createBlock()]), [0], 'ft')).toEqual([1.2192]);
  });
});

describe('annotations', () => {
  it.each([
    [7.3, 'm', '5 m'],
    [0.31, 'm', '0.2 m'],
    [100, 'm', '100 m'],
    [7.3, 'ft', '20 ft'],
  ] as const)('fits a round scale bar into %d m in %s', (maxLength, units, expectedLabel) => {
    expect(chooseScaleBar(maxLength, units).label).toBe(expectedLabel);
  });

  it('signs levels', () => {
    expect([-2.7, -1e-9, 3.3].map((height) => formatLevel(height, 'm'))).toEqual(['−2.70', '±0.00', '+3.30']);
  });

  it('names the direction of view from true north', () => {
    expect(describeSection({ axis: 'y', offset: 4, flipped: true }, 'm', 90)).toMatch(/looking west$/);
  });
});
