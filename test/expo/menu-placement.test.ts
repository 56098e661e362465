import { expect, test } from 'vitest';
import { getMenuPlacement } from '~/components/menu-placement';

const PHONE = { width: 390, height: 844, insets: { top: 47, right: 0, bottom: 34, left: 0 } };

function createAnchor(x: number, y: number) {
  return { x, y, width: 44, height: 44 };
}

test('a menu opens below its anchor when it fits', () => {
  expect(getMenuPlacement(createAnchor(330, 500), 200, PHONE)).toMatchObject({ top: 550 });
});

test('a menu opens above an anchor near the bottom edge', () => {
  expect(getMenuPlacement(createAnchor(330, 700), 200, PHONE)).toMatchObject({ bottom: 150 });
});

test('a menu taller than the window is limited to the safe area', () => {
  expect(getMenuPlacement(createAnchor(330, 60), 2000, PHONE)).toMatchObject({ top: 110, maxHeight: 688 });
});

test.each([0, 150, 200, 346])('a menu anchored at x = %i stays inside the window', (x) => {
  const { left, width } = getMenuPlacement(createAnchor(x, 60), 200, PHONE);
  expect(left).toBeGreaterThan(0);
  expect(left + width).toBeLessThan(PHONE.width);
});
