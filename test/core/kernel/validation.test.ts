import { evaluateOption } from '@basswood/core/kernel';
import { createFrame } from '@basswood/core/math';
import { findVolumeError, removeRedundantPoints } from '@basswood/core/records';
import { describe, expect, it } from 'vitest';
import {
  createOfficeFar32,
  createRectangle,
  createTestVolume,
  type TestVolumeFields,
} from '../../support/buildings';
import { createBox, createRing } from './fixtures';

const SQUARE = createRectangle(0, 0, 10, 10);

describe('findVolumeError', () => {
  // prettier-ignore
  it.each<[string, TestVolumeFields, string]>([
    ['a NaN size', { size: [NaN, 1, 1] }, 'Width must be between 0.05 m and 2,000 m.'],
    ['a size under the limit', { size: [1, 0.04, 1] }, 'Depth must be between 0.05 m and 2,000 m.'],
    ['a size over the limit', { size: [1, 1, 2001] }, 'Height must be between 0.05 m and 2,000 m.'],
    ['a wide door', { componentType: 'door', size: [3.2, 0.2, 2.1] }, 'Width must be between 0.6 m and 3 m.'],
    ['a floor height of zero', { floorHeight: 0 }, 'Floor height must be between 1 m and 100 m.'],
    ['a NaN position', { position: [NaN, 0, 0] }, 'not a number'],
    ['a distant position', { position: [8000, 8000, 0] }, 'within 10 km'],
    ['a distant profile', { profile: createRectangle(9000, 9000, 1, 1) }, 'within 10 km'],
    ['a scale', { transform: createFrame([0, 0, 0], [2, 0, 0], [0, 1, 0], [0, 0, 1]) }, 'not scale'],
    ['a shear', { transform: createFrame([0, 0, 0], [1, 0, 0], [0.6, 0.8, 0], [0, 0, 1]) }, 'skew'],
    ['a mirror', { transform: createFrame([0, 0, 0], [-1, 0, 0], [0, 1, 0], [0, 0, 1]) }, 'mirror'],
    ['a NaN point', { profile: createRing(0, 0, 1, 0, NaN, 1) }, 'not a number'],
    ['a flat profile', { profile: createRing(0, 0, 1, 1, 2, 2) }, 'must enclose an area'],
    ['a bow tie', { profile: createRing(0, 0, 2, 2, 2, 0, 0, 2) }, 'cannot cross itself'],
    ['a crossing at a corner', { profile: createRing(0, 0, 2, 2, 5, 3, 5, 0, 2, 2, 0, 5) }, 'cannot cross itself'],
    ['a ring traced twice', { profile: [...SQUARE, ...createRectangle(0, 0, 10, 10)] }, 'cannot cross itself'],
    ['a hole outside', { profile: SQUARE, holes: [createRectangle(11, 0, 1, 1)] }, 'inside the outline'],
    ['a hole across the outline', { profile: SQUARE, holes: [createRectangle(9, 1, 2, 2)] }, 'inside the outline'],
    ['a hole along the outline', { profile: SQUARE, holes: [createRectangle(8, 1, 2, 2)] }, 'inside the outline'],
    ['a flat hole', { profile: SQUARE, holes: [createRing(1, 1, 2, 2, 3, 3)] }, 'must enclose an area'],
    [
      'a hole in a hole',
      { profile: SQUARE, holes: [createRectangle(1, 1, 5, 5), createRectangle(2, 2, 1, 1)] },
      'another hole',
    ],
    ['too many points', { profile: SQUARE, holes: Array(250).fill(SQUARE) }, 'at most 1,000 points'],
    ['an extrusion with no profile', { kind: 'extrusion' }, 'needs an outline'],
    ['a component with no type', { kind: 'component' }, 'not known'],
    ['a component as a cut', { componentType: 'furniture', csgOp: 'subtract' }, 'cannot be a cut'],
    ['context in an option', { kind: 'context', optionId: 'option-1' }, 'belongs to the scene'],
    ['a box in no option', { optionId: null }, 'must belong to an option'],
    ['a glue face with no host', { glueFace: 'z+' }, 'something to be glued to'],
    ['glue to itself', { id: 'a', gluedTo: ['a'] }, 'glued to itself'],
  ])('refuses %s', (_, fields, reason) => {
    expect(findVolumeError(createTestVolume(fields))).toContain(reason);
  });

  it.each<[string, TestVolumeFields]>([
    ['a computed size at the limit', { size: [0.15 - 0.1, 1, 1] }],
    ['a ring that repeats its first point', { profile: [...SQUARE, [0, 0]] }],
    [
      'a hole that touches the outline at a point',
      { profile: SQUARE, holes: [createRing(0, 5, 3, 4, 3, 6)] },
    ],
  ])('accepts %s', (_, fields) => {
    expect(findVolumeError(createTestVolume(fields))).toBeNull();
  });

  it('accepts transforms that went through float32', () => {
    expect(createOfficeFar32().volumes.filter(findVolumeError)).toEqual([]);
  });
});

describe('removeRedundantPoints', () => {
  it('removes repeated points, collinear points and spikes', () => {
    const ring = createRing(5, 0, 10, 0, 10, 0, 10, 10, 14, 14, 10, 10, 0, 10, 0, 0);
    expect(removeRedundantPoints(ring)).toEqual(createRing(10, 0, 10, 10, 0, 10, 0, 0));
  });
});

describe('an invalid volume in a solid', () => {
  const broken = createBox([NaN, 0, 0], [1, 1, 1], { id: 'broken' });

  it('is flagged with its reason and leaves the rest whole', () => {
    const solid = evaluateOption([createTestVolume(), broken]);
    expect([...solid.failures]).toEqual([['broken', 'A size or position is not a number.']]);
    expect(solid.measureVolume()).toBeCloseTo(1, 9);
  });

  it('is no longer flagged once it is removed', () => {
    const solid = evaluateOption([broken]);
    solid.apply({ remove: ['broken'] });
    expect(solid.failures.size).toBe(0);
  });
});
