import { buildOccluders, createLitCounter } from '@basswood/core/sun';
import { completeTask } from '@basswood/core/tasks';
import { expect, test } from 'vitest';
import { HELSINKI_SITE } from '../../../dev/samples/helsinki-site';
import {
  createFlat,
  createHeap,
  createOfficeFar,
  createRandom,
  createTwisted,
} from '../../support/buildings';
import {
  createGeometry,
  createTestDay,
  HELSINKI,
  listDaylightDirections,
  readHelsinkiContext,
} from '../../support/sun';
import { createSunOracle, sampleStudySurfaces } from '../../support/sun-oracle';

const POINT_COUNT = 400;
/** More than fit in one packet per quadrant. */
const DIRECTION_COUNT = 72;

test.each([
  ['a flat at the equator', () => createFlat(1).volumes, createTestDay({ lat: 0, lon: 0 }, '2027-03-20')],
  [
    'a turned office far from the origin',
    () => createOfficeFar(2).volumes,
    createTestDay(HELSINKI, '2027-12-22'),
  ],
  [
    'a twisted tower in Sydney',
    () => createTwisted(3).volumes,
    createTestDay({ lat: -33.9, lon: 151.2 }, '2027-01-15', 35),
  ],
  [
    'tilted volumes under the midnight sun',
    () => createHeap(4).volumes,
    createTestDay({ lat: 78, lon: 15 }, '2027-06-21'),
  ],
  [
    'a massing among its neighbors',
    () => [...HELSINKI_SITE.options[0].volumes, ...readHelsinkiContext(HELSINKI_SITE.mapContext.origin, 200)],
    createTestDay(HELSINKI, '2027-03-20'),
  ],
])('agrees with three-mesh-bvh on 999 of 1,000 rays in %s', (_name, createVolumes, day) => {
  const geometry = createGeometry(createVolumes());
  const samples = sampleStudySurfaces(geometry.chunks, POINT_COUNT, createRandom(5));
  const directions = listDaylightDirections(day, DIRECTION_COUNT);
  const occluders = completeTask(buildOccluders(geometry));
  const countLitDirections = createLitCounter(directions);

  const expectedCounts = createSunOracle(geometry.chunks).countLitDirections(samples, directions);
  const mismatchCount = samples.reduce(
    (sum, { point, normal }, index) =>
      sum + Math.abs(countLitDirections(occluders, point, normal) - expectedCounts[index]),
    0,
  );

  expect(new Set(expectedCounts).size).toBeGreaterThan(10);
  expect(mismatchCount / (POINT_COUNT * DIRECTION_COUNT)).toBeLessThan(0.001);
});
