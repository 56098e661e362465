import type { Vec3 } from '@basswood/core/math';
import { computeSunProbe, toClockTime, type ShadingGeometry } from '@basswood/core/sun';
import { completeTask } from '@basswood/core/tasks';
import { expect, test } from 'vitest';
import { createTestVolume } from '../../support/buildings';
import { createGeometry, createTestDay } from '../../support/sun';

const EQUINOX = createTestDay({ lat: 51.5, lon: 0 }, '2027-03-20');
const ROOM = [
  createTestVolume({ id: 'shell', position: [-3, 0, 0], size: [6, 4, 3] }),
  createTestVolume({ csgOp: 'subtract', position: [-2.8, 0.2, 0.2], size: [5.6, 3.6, 2.6] }),
];
const FLOOR_POINT: Vec3 = [0, 1.8, 0.2];

function probePoint(geometry: ShadingGeometry, point: Vec3, normal: Vec3 = [0, 0, 1]) {
  return completeTask(computeSunProbe(geometry, EQUINOX, { point, normal }));
}

test('open ground is lit once, for twelve hours', () => {
  const result = probePoint(createGeometry([]), [0, 0, 0]);
  expect(result.hours).toBeCloseTo(12, 0);
  expect(result.litIntervals).toHaveLength(1);
});

test('a tower to the south splits the day at noon', () => {
  const tower = createTestVolume({ id: 'tower', position: [-2, -10, 0], size: [4, 4, 50] });
  const { litIntervals, shadeSources } = probePoint(createGeometry([tower]), [0, 0, 0]);

  const shadeMiddleMs = (litIntervals[0].endMs + litIntervals[1].startMs) / 2;
  expect(toClockTime(shadeMiddleMs, 0).minutes / 60).toBeCloseTo(12.125, 1);
  expect(shadeSources).toMatchObject([{ id: 'tower' }]);
});

test('the nearer of two obstacles is named', () => {
  const volumes = ['far', 'near'].map((id, index) =>
    createTestVolume({ id, position: [-1, -20 + index * 15, 0], size: [2, 2, 80] }),
  );
  expect(probePoint(createGeometry(volumes), [0, 0, 0]).shadeSources).toMatchObject([{ id: 'near' }]);
});

test('an east wall faces away from the sun for half the day', () => {
  const result = probePoint(createGeometry(ROOM), [3, 2, 1.5], [1, 0, 0]);
  expect(result).toMatchObject({
    hours: expect.closeTo(6, 0),
    facingAwayHours: expect.closeTo(6, 0),
    shadeSources: [],
  });
});

test('no sun reaches a closed room', () => {
  expect(probePoint(createGeometry(ROOM), FLOOR_POINT)).toMatchObject({
    hours: 0,
    shadeSources: [{ id: 'shell' }],
  });
});

test('sun falls through the glass of a window', () => {
  const window = createTestVolume({ componentType: 'window', position: [-1, 0, 0.9], size: [2, 0.2, 1.5] });
  expect(probePoint(createGeometry([...ROOM, window]), FLOOR_POINT).hours).toBeGreaterThan(2);
});

test('a closed door lets no sun in', () => {
  const door = createTestVolume({ componentType: 'door', position: [-0.45, 0, 0.2], size: [0.9, 0.2, 2.1] });
  expect(probePoint(createGeometry([...ROOM, door]), FLOOR_POINT).hours).toBe(0);
});

test.each([1, -1])('an imported triangle shades with either winding (%d)', (side) => {
  const positions = new Float32Array([-900 * side, -500, 1, 900 * side, -500, 1, 0, 900, 1]);
  const { hours, shadeSources } = probePoint(
    { chunks: [], models: [{ referenceId: 'canopy', positions }] },
    [0, 0, 0],
  );
  expect(hours).toBeLessThan(0.2);
  expect(shadeSources).toMatchObject([{ id: 'canopy' }]);
});
