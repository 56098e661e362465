import type { Vec3 } from '@basswood/core/math';
import type { Segment } from '@basswood/core/shapes';
import type { Dimension } from '@basswood/core/tools';
import { expect, it } from 'vitest';
import { layoutPills } from '~/features/tools/dimensions/pill-layout';

const AREA = { left: 0, top: 0, right: 400, bottom: 400 };

function projectPoint([x, y]: Vec3) {
  return { x, y };
}

function createDimension(...edgeHeights: number[]): Dimension {
  const segments = edgeHeights.map((y): Segment => [
    [100, y, 0],
    [300, y, 0],
  ]);
  return { id: 'x', label: 'Width', kind: 'length', value: 4, text: '4.0 m', segments, isEditable: true };
}

it('places a pill outside the volume, above its top edge', () => {
  const [box] = layoutPills([createDimension(250, 150)], [], projectPoint, AREA);
  expect(box.y + box.height / 2).toBeLessThan(150);
});

it('moves a pill to the other side when it would cover a handle', () => {
  const [box] = layoutPills([createDimension(250, 150)], [[200, 120, 0]], projectPoint, AREA);
  expect(box.y).toBeGreaterThan(250);
});

it('keeps two pills of one edge apart', () => {
  const [first, second] = layoutPills([createDimension(200), createDimension(200)], [], projectPoint, AREA);
  expect(Math.abs(first.y - second.y)).toBeGreaterThanOrEqual(44);
});

it('keeps the pill of an edge that is off screen in view', () => {
  const [box] = layoutPills([createDimension(-900)], [], projectPoint, AREA);
  expect(box.y - box.height / 2).toBe(AREA.top);
});
