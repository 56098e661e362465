import { changeBetween } from '@basswood/core/compare';
import { evaluateOption } from '@basswood/core/kernel';
import { DEFAULT_PROGRAM_TYPES, type Volume } from '@basswood/core/records';
import { describe, expect, it } from 'vitest';
import { placeCallouts } from '~/features/compare/callout-layout';
import { describeVolumeChange } from '~/features/compare/change-text';
import { formatVolumeDifference } from '~/features/compare/figure-text';
import { layOutPills } from '~/features/options/pill-layout';
import { createBlock } from '../core/program/massings';
import { translateVolume } from '../support/massing-edits';

describe('option pills', () => {
  const options = [...'ABCDEFGH'].map((letter) => ({ id: letter, name: `Option ${letter}` }));

  it.each([
    [2, 266, ['Option A', 'Option B']],
    [4, 266, ['A', 'Option B', 'C', 'D']],
    [8, 266, ['A', 'Option B', 'C']],
    [8, 100, ['Option B']],
  ])('shows %d options in %d points as %j', (optionCount, width, expectedLabels) => {
    expect(layOutPills(options.slice(0, optionCount), 'B', width).map(({ label }) => label)).toEqual(
      expectedLabels,
    );
  });
});

describe('callouts', () => {
  const area = { width: 700, height: 600, top: 100 };

  it('moves a label off a room label', () => {
    const anchor = { x: 300, y: 300 };
    const [preferredOffset] = placeCallouts([anchor], area);
    const roomLabelCenter = { x: anchor.x + preferredOffset.x, y: anchor.y + preferredOffset.y };
    expect(placeCallouts([anchor], area, [roomLabelCenter])).toEqual([
      { x: preferredOffset.x, y: -preferredOffset.y },
    ]);
  });

  it('sends two labels of one point in different directions', () => {
    const anchor = { x: 300, y: 300 };
    expect(placeCallouts([anchor, anchor], area).map((offset) => Math.sign(offset!.y))).toEqual([-1, 1]);
  });

  it('turns a label inward at the edge of the pane', () => {
    expect(placeCallouts([{ x: 690, y: 300 }], area)[0]!.x).toBeLessThan(0);
  });

  it('omits the label of a point outside the pane', () => {
    expect(placeCallouts([{ x: -400, y: 300 }, null], area)).toEqual([null, null]);
  });
});

describe('the text of a change', () => {
  const block = createBlock();

  it.each<[string, Volume[]]>([
    ['Removed · 10.0 × 10.0 × 9.0 m', []],
    ['Moved 5.0 m', [translateVolume(block, [3, 4, 0])]],
    ['Width 10.0 to 12.0 m', [translateVolume({ ...block, dims: { ...block.dims, x: 12 } }, [-2, 0, 0])]],
    ['Now Retail', [{ ...block, programType: 'Retail' }]],
  ])('reads "%s"', (expectedText, after) => {
    const [change] = changeBetween(evaluateOption([block]), evaluateOption(after)).volumeChanges;
    expect(describeVolumeChange(change, { units: 'm', programTypes: DEFAULT_PROGRAM_TYPES })).toBe(
      expectedText,
    );
  });

  it.each([
    [8352.4, '+8,352 m³'],
    [-0.378, '−0.38 m³'],
    [-1e-12, '0 m³'],
  ])('formats %d as %s', (volume, expectedText) => {
    expect(formatVolumeDifference(volume, 'm')).toBe(expectedText);
  });
});
