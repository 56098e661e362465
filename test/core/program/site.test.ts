import { evaluateOption } from '@basswood/core/kernel';
import type { Ring, Vec3 } from '@basswood/core/math';
import { listSiteOutlines, measureFootprint, measureSiteArea } from '@basswood/core/program';
import { ringSchema } from '@basswood/core/records';
import { describe, expect, it } from 'vitest';
import { createRectangle } from '../../support/buildings';
import { createBlock } from './massings';

function createStroke(points: Vec3[]) {
  return { id: 'stroke', optionId: 'option-1', points, color: '#000000', width: 2 };
}

function createLoop(ring: Ring) {
  return createStroke([...ring, ring[0]].map(([x, y]) => [x, y, 0]));
}

describe('the site outline', () => {
  it('offers closed loops of either winding, largest first', () => {
    const strokes = [
      createLoop(createRectangle(0, 0, 5, 4)),
      createLoop(createRectangle(0, 0, 50, 40).reverse()),
    ];
    expect(listSiteOutlines(strokes).map(({ area }) => area)).toEqual([
      expect.closeTo(2000),
      expect.closeTo(20),
    ]);
  });

  it('offers a loop once when several options have a copy of it', () => {
    const loop = createLoop(createRectangle(0, 0, 5, 4));
    expect(listSiteOutlines([loop, { ...loop, id: 'copy', optionId: 'option-2' }])).toHaveLength(1);
  });

  it('offers neither an open line nor a loop on a wall', () => {
    const openLine = createStroke([
      [0, 0, 0],
      [9, 0, 0],
      [9, 9, 0],
      [0, 9, 0],
    ]);
    const wallLoop = createStroke([
      [0, 0, 0],
      [9, 0, 0],
      [9, 0, 9],
      [0, 0, 0],
    ]);
    expect(listSiteOutlines([openLine, wallLoop])).toEqual([]);
  });

  it('simplifies a loop of 5,000 points to a valid outline of nearly the same area', () => {
    const angles = Array.from({ length: 5000 }, (_, index) => (2 * Math.PI * index) / 5000);
    const [{ outline, area }] = listSiteOutlines([
      createLoop(angles.map((angle) => [30 * Math.cos(angle), 30 * Math.sin(angle)])),
    ]);
    expect(ringSchema.safeParse(outline).success).toBe(true);
    expect(area).toBeCloseTo(Math.PI * 900, 0);
  });

  it('counts both halves of a loop that crosses itself', () => {
    expect(
      measureSiteArea([
        [0, 0],
        [10, 10],
        [10, 0],
        [0, 10],
      ]),
    ).toBeCloseTo(50);
  });

  it('counts only the footprint inside the outline as coverage', () => {
    expect(measureFootprint(evaluateOption([createBlock()]), createRectangle(4, -5, 20, 20))).toBeCloseTo(60);
  });
});
