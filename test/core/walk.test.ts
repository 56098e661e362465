import { evaluateOption } from '@basswood/core/kernel';
import { findWalkStart, moveWalker } from '@basswood/core/walk';
import { describe, expect, it } from 'vitest';
import { createTestVolume } from '../support/buildings';

const wall = createTestVolume({ kind: 'wall', position: [-5, 2, 0], size: [10, 0.2, 3] });

function createOpening(componentType) {
  return createTestVolume({ componentType, position: [-0.45, 2, 0], size: [0.9, 0.2, 2.1] });
}

describe('moveWalker', () => {
  it('stops in front of a wall', () => {
    const [, y] = moveWalker(evaluateOption([wall]), [0, 0, 0], [0, 5, 0]);
    expect(y).toBeCloseTo(1.7, 1);
  });

  it('slides along a wall that it meets at an angle', () => {
    const [x, y] = moveWalker(evaluateOption([wall]), [0, 0, 0], [4, 4, 0]);
    expect(x).toBeCloseTo(4);
    expect(y).toBeLessThan(2);
  });

  it('passes through a door', () => {
    const [, y] = moveWalker(evaluateOption([wall, createOpening('door')]), [0, 0, 0], [0, 5, 0]);
    expect(y).toBeCloseTo(5);
  });

  it('stops at a window that reaches the floor', () => {
    const [, y] = moveWalker(evaluateOption([wall, createOpening('window')]), [0, 0, 0], [0, 5, 0]);
    expect(y).toBeLessThan(2);
  });

  it('climbs a stair to the next floor', () => {
    const stair = createTestVolume({ componentType: 'stair', position: [-0.5, 1, 0], size: [1, 4, 3] });
    const landing = createTestVolume({ kind: 'slab', position: [-2, 5, 2.8], size: [4, 4, 0.2] });
    const [, y, z] = moveWalker(evaluateOption([stair, landing]), [0, 0, 0], [0, 7, 0]);
    expect([y, z]).toEqual([expect.closeTo(7), expect.closeTo(3)]);
  });

  it('steps down from a slab to the ground', () => {
    const slab = createTestVolume({ kind: 'slab', position: [-1, -1, 0], size: [2, 2, 0.3] });
    expect(moveWalker(evaluateOption([slab]), [0, 0, 0.3], [3, 0, 0])[2]).toBe(0);
  });
});

describe('findWalkStart', () => {
  const downwardRay = { origin: [1, 1, 50], direction: [0, 0, -1] };

  it('starts on the floor that is in view', () => {
    const solid = evaluateOption([wall, createTestVolume({ kind: 'slab', size: [4, 2, 0.3] })]);
    expect(findWalkStart(solid, solid.castRay(downwardRay), [0, 1, 0])).toEqual([1, 1, expect.closeTo(0.3)]);
  });

  it('backs away from a wall that would fill the view', () => {
    const slab = createTestVolume({ kind: 'slab', position: [-5, -5, 0], size: [10, 7, 0.3] });
    const solid = evaluateOption([wall, slab]);
    expect(findWalkStart(solid, solid.castRay(downwardRay), [0, 1, 0])[1]).toBeCloseTo(-2);
  });

  it('starts between the walls of a plan that has no slab', () => {
    const southWall = createTestVolume({ kind: 'wall', position: [-5, -6.2, 0], size: [10, 0.2, 3] });
    expect(findWalkStart(evaluateOption([wall, southWall]), null, [0, 1, 0])).toEqual([0, -4, 0]);
  });

  it('starts on the ground in front of a mass, not on its roof', () => {
    const solid = evaluateOption([createTestVolume({ size: [10, 10, 9] })]);
    const [, y, z] = findWalkStart(solid, solid.castRay(downwardRay), [0, 1, 0]);
    expect(y).toBeLessThan(-2);
    expect(z).toBe(0);
  });
});
