import type { Volume } from '@basswood/core/records';
import {
  computeSunHoursMap,
  computeSunProbe,
  getStudyRegion,
  MAP_DETAILS,
  type SunHoursMap,
} from '@basswood/core/sun';
import { completeTask } from '@basswood/core/tasks';
import { describe, expect, test } from 'vitest';
import { createRectangle, createTestVolume } from '../../support/buildings';
import { createGeometry, createTestDay } from '../../support/sun';

const day = createTestDay({ lat: 51.5, lon: 0 }, '2027-03-20');
/** With this detail, the ground has a node on every whole metre. */
const region = { centerX: 0, centerY: 0, radius: 32 };
const DETAIL = MAP_DETAILS[1];

const createBlock = (height: number) =>
  createTestVolume({ id: 'block', position: [-10.5, -10.5, 0], size: [21, 10, height] });
const NEIGHBOR = createTestVolume({
  id: 'neighbor',
  kind: 'context',
  position: [-4.5, 10.5, 0],
  profile: createRectangle(0, 0, 9, 6),
  size: [0, 0, 4],
});

function computeMap(volumes: Volume[], baselineVolumes?: Volume[]) {
  const baseline = baselineVolumes && createGeometry(baselineVolumes);
  return completeTask(
    computeSunHoursMap({ geometry: createGeometry(volumes), baseline, day, region }, DETAIL),
  );
}

function readGround({ atlases: [ground] }: SunHoursMap, x: number, y: number) {
  return ground.hours[(y + region.radius) * ground.width + x + region.radius];
}

/** Reads the middle of a face through its texel coordinates, as the renderer does. */
function readFace({ atlases }: SunHoursMap, ownerId: string, face: string) {
  for (const { chunk, texelCoordinates, hours, width } of atlases.slice(1)) {
    let endVertex = 0;
    for (const surface of chunk.surfaces) {
      const texels = texelCoordinates.slice(endVertex * 2, (endVertex += surface.vertexCount) * 2);
      if (surface.ownerId !== ownerId || surface.face !== face || texels[0] < 0) continue;
      const [column, row] = [0, 1].map((axis) =>
        Math.floor(
          texels.reduce((sum, value, index) => (index % 2 === axis ? sum + value : sum), 0) /
            surface.vertexCount,
        ),
      );
      return hours[row * width + column];
    }
  }
}

describe('a map of hours', () => {
  const map = computeMap([createBlock(6), NEIGHBOR]);

  test.each([
    ['block', 'z+', 12],
    ['block', 'y-', 12],
    ['block', 'x+', 6],
    ['block', 'y+', 0],
    ['neighbor', 'edge3', 6],
  ])('gives the %s face %s about %d hours', (ownerId, face, expected) => {
    expect(readFace(map, ownerId, face)).toBeCloseTo(expected, 0);
  });

  test('matches probes on the ground to within two time steps', () => {
    const geometry = createGeometry([createBlock(6), NEIGHBOR]);
    for (const [x, y] of [
      [0, 2],
      [-9, 3],
      [14, -4],
      [-20, 15],
      [0, 18],
    ]) {
      const { hours } = completeTask(computeSunProbe(geometry, day, { point: [x, y, 0], normal: [0, 0, 1] }));
      expect(Math.abs(readGround(map, x, y) - hours)).toBeLessThan((2 * DETAIL.stepMinutes) / 60);
    }
  });

  test('the ground under a wall does not darken the sunny ground beside it', () => {
    expect(readGround(map, 0, -10)).toBeCloseTo(readGround(map, 0, -11));
  });

  test('a floor gets sun only once its room has an opening', () => {
    const room = createTestVolume({
      id: 'room',
      csgOp: 'subtract',
      position: [-2, -10.3, 0.2],
      size: [4, 4, 3],
    });
    const opening = createTestVolume({
      csgOp: 'subtract',
      position: [-1.5, -10.5, 0.5],
      size: [3, 0.2, 2.5],
    });
    expect(readFace(computeMap([createBlock(6), room]), 'room', 'z-')).toBe(0);
    expect(readFace(computeMap([createBlock(6), room, opening]), 'room', 'z-')).toBeGreaterThan(3);
  });

  test('leaves out a building beyond the region', () => {
    const distant = createTestVolume({ id: 'distant', position: [60, 0, 0], size: [5, 5, 5] });
    expect(readFace(computeMap([createBlock(6), distant]), 'distant', 'z+')).toBeUndefined();
  });

  test('is all zero in polar night', () => {
    const request = {
      geometry: createGeometry([createBlock(6)]),
      day: createTestDay({ lat: 80, lon: 0 }, '2027-12-22'),
      region,
    };
    const { atlases } = completeTask(computeSunHoursMap(request, MAP_DETAILS[0]));
    expect(new Set(atlases.flatMap((atlas) => [...atlas.hours]))).toEqual(new Set([0]));
  });

  test('reports progress that only rises, up to 1', () => {
    const fractions = [
      ...computeSunHoursMap({ geometry: createGeometry([createBlock(6)]), day, region }, MAP_DETAILS[0]),
    ];
    expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
    expect(fractions.at(-1)).toBeCloseTo(1);
  });
});

describe('a map of change', () => {
  const low = [createBlock(3), NEIGHBOR];
  const tall = [createBlock(30), NEIGHBOR];
  const map = computeMap(tall, low);

  test("a taller block takes sun from its neighbor's facade", () => {
    expect(readFace(map, 'neighbor', 'edge0')).toBeLessThan(-3);
  });

  test('a face that the baseline lacks shows no change', () => {
    const shed = createTestVolume({ id: 'shed', position: [0, 5, 0], size: [3, 3, 3] });
    expect(readFace(computeMap([...tall, shed], low), 'shed', 'z+')).toBe(0);
  });

  test('the ground that one option loses is what the other gains', () => {
    expect(map.groundChange.lostArea).toBeGreaterThan(500);
    expect(computeMap(low, tall).groundChange).toEqual({
      lostArea: 0,
      gainedArea: map.groundChange.lostArea,
    });
  });

  test('ground that is built over is not counted as lost', () => {
    expect(readGround(computeMap([createBlock(3)], []), 0, -6)).toBe(0);
  });
});

test('the study region reaches a distant sun area', () => {
  const { centerY, radius } = getStudyRegion({ min: [0, 0, 0], max: [10, 10, 9] }, [[5, 80, 0]]);
  expect(centerY + radius).toBeGreaterThan(80);
});
