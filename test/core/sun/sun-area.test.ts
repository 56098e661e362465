import type { Ring, Vec3 } from '@basswood/core/math';
import { sunAreaSchema, type Volume } from '@basswood/core/records';
import {
  canBecomeSunArea,
  computeSunAreaShare,
  createSunArea,
  findLoopAtPoint,
  readThresholdHours,
} from '@basswood/core/sun';
import { completeTask } from '@basswood/core/tasks';
import { expect, test } from 'vitest';
import { createRectangle, createTestVolume } from '../../support/buildings';
import { createGeometry, createTestDay } from '../../support/sun';

const EQUINOX = createTestDay({ lat: 51.5, lon: 0 }, '2027-03-20');

const toPoints = (ring: Ring, z = 0) => ring.map(([x, y]): Vec3 => [x, y, z]);
const createLoop = (points: Vec3[], id = 'loop') => ({
  id,
  optionId: 'a',
  points: [...points, points[0]],
  color: '#000000',
  width: 2,
});
const createLongWall = (height: number) =>
  createTestVolume({ position: [-1000, -0.3, 0], size: [2000, 0.3, height] });

function measurePercent(volumes: Volume[], points: Vec3[], thresholdHours = 2) {
  const area = { id: 'area', name: 'Garden', points, thresholdHours };
  return 100 * completeTask(computeSunAreaShare(createGeometry(volumes), EQUINOX, area));
}

test.each([
  [3, 10, 62],
  [6, 10, 24],
  [3, 2000, 62],
  [6, 2000, 24],
])(
  'behind a %d m wall, a garden 10 m deep and %d m wide has %d percent in the sun',
  (height, width, expected) => {
    const garden = toPoints(createRectangle(-width / 2, 0, width, 10));
    expect(Math.abs(measurePercent([createLongWall(height)], garden) - expected)).toBeLessThan(2);
  },
);

test('a clockwise, L-shaped outline counts only what it encloses', () => {
  const garden = toPoints([
    [0, 0],
    [0, 10],
    [10, 10],
    [10, 5],
    [2, 5],
    [2, 0],
  ]);
  const shadedArea = 2 * 3.79;
  expect(measurePercent([createLongWall(3)], garden)).toBeCloseTo(100 * (1 - shadedArea / 60), 0);
});

test('no part reaches a threshold that is longer than the day', () => {
  expect(measurePercent([], toPoints(createRectangle(0, 0, 5, 5)), 13)).toBe(0);
});

test('a part that is built over gets no sun', () => {
  const house = createTestVolume({ position: [-1, 5, 0], size: [12, 6, 3] });
  expect(measurePercent([house], toPoints(createRectangle(0, 0, 10, 10)))).toBeCloseTo(50, 0);
});

test('an outline on a wall is measured on its open side, whichever way it was drawn', () => {
  const outline = createRectangle(0, 1, 2, 1).map(([x, z]): Vec3 => [x, -0.3, z]);
  expect(measurePercent([createLongWall(3)], outline)).toBe(100);
  expect(measurePercent([createLongWall(3)], [...outline].reverse())).toBe(100);
});

test('only a closed loop with an area can become a sun area', () => {
  const square = createLoop(toPoints(createRectangle(0, 0, 5, 5)));
  const openLine = { ...square, points: square.points.slice(0, -1) };
  const flatLoop = createLoop(
    toPoints([
      [0, 0],
      [1, 0],
      [2, 0],
    ]),
  );
  expect([square, openLine, flatLoop].map(canBecomeSunArea)).toEqual([true, false, false]);
});

test('a freehand loop of 5,000 points becomes a valid sun area', () => {
  const circle = Array.from({ length: 5000 }, (_, index): Vec3 => [
    Math.cos(index / 796),
    Math.sin(index / 796),
    0,
  ]);
  expect(sunAreaSchema.safeParse(createSunArea('area', 'Garden', createLoop(circle))).success).toBe(true);
});

test('a tap picks the smallest loop on its own level', () => {
  const loops = [
    createLoop(toPoints(createRectangle(0, 0, 50, 50)), 'site'),
    createLoop(toPoints(createRectangle(0, 0, 10, 10)), 'garden'),
    createLoop(toPoints(createRectangle(0, 0, 5, 5), 9), 'roof'),
  ];
  expect(findLoopAtPoint(loops, [2, 2, 0])?.id).toBe('garden');
});

test('a threshold takes a decimal comma and a unit, up to a day', () => {
  expect(readThresholdHours('1,5 h')).toEqual({ ok: true, value: 1.5 });
  expect(['0', '25', 'two'].map((text) => readThresholdHours(text).ok)).toEqual([false, false, false]);
});
