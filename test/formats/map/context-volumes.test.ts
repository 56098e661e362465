import { evaluateOption } from '@basswood/core/kernel';
import { getOrigin, type Vec2 } from '@basswood/core/math';
import { programOf } from '@basswood/core/program';
import { findVolumeError, volumeSchema } from '@basswood/core/records';
import { measureBuildingFootprint, measureContextRadius } from '@basswood/core/site';
import { contextVolumes, readDistrict } from '@basswood/formats/map';
import { describe, expect, test } from 'vitest';
import { createRectangle } from '../../support/buildings';
import {
  createCollection,
  createFeature,
  createSquareFeature,
  TEST_ORIGIN,
  toGeoRing,
} from '../../support/geojson';
import { HELSINKI, readHelsinkiContext } from '../../support/sun';

const readVolumes = (...features: unknown[]) =>
  contextVolumes(createCollection(...features), TEST_ORIGIN, 200);
const listSpans = (volumes) =>
  volumes.map(({ transform, dims }) => [getOrigin(transform)[2], getOrigin(transform)[2] + dims.z]);

describe('footprints', () => {
  test('a building is a locked context volume in east and north metres', () => {
    const [volume] = readVolumes(createFeature([createRectangle(30, -50, 20, 10)], null));
    expect(volumeSchema.parse(volume)).toMatchObject({ kind: 'context', optionId: null, locked: true });
    expect(getOrigin(volume.transform)).toEqual([expect.closeTo(30, 1), expect.closeTo(-50, 1), 0]);
    expect(volume.dims).toMatchObject({ x: expect.closeTo(20, 1), y: expect.closeTo(10, 1) });
  });

  test('a courtyard stays open', () => {
    const [volume] = readVolumes(createFeature([createRectangle(0, 0, 10, 10), createRectangle(3, 3, 4, 4)]));
    expect(measureBuildingFootprint(volume)).toBeCloseTo(84, 0);
  });

  test('a courtyard that touches the outline at one point does not lose the building', () => {
    const volumes = readVolumes(
      createFeature([
        createRectangle(0, 0, 10, 10),
        [
          [0, 5],
          [4, 3],
          [4, 7],
        ],
      ]),
    );
    expect(volumes.map(measureBuildingFootprint)).toEqual([expect.closeTo(92, -0.5)]);
  });

  test('an outline that crosses itself becomes its two halves', () => {
    const volumes = readVolumes(
      createFeature([
        [
          [0, 0],
          [10, 10],
          [10, 0],
          [0, 10],
        ],
      ]),
    );
    expect(volumes.map(measureBuildingFootprint)).toEqual([expect.closeTo(25, 0), expect.closeTo(25, 0)]);
  });

  test('an outline of 5,000 points is simplified to the limit', () => {
    const circle = Array.from({ length: 5000 }, (_, index): Vec2 => [
      90 * Math.cos(index / 796),
      90 * Math.sin(index / 796),
    ]);
    const [volume] = readVolumes(createFeature([circle]));
    expect(findVolumeError(volume)).toBeNull();
    expect(measureBuildingFootprint(volume) / (Math.PI * 90 ** 2)).toBeCloseTo(1, 2);
  });

  test('each polygon of a MultiPolygon with altitudes is a building', () => {
    const coordinates = [0, 20].map((east) => [
      toGeoRing(createRectangle(east, 0, 10, 10)).map((point) => [...point, 35]),
    ]);
    expect(contextVolumes({ type: 'MultiPolygon', coordinates }, TEST_ORIGIN, 100)).toHaveLength(2);
  });

  test('coordinates may be written as text', () => {
    const coordinates = [toGeoRing(createRectangle(0, 0, 10, 10)).map((point) => point.map(String))];
    expect(readVolumes({ geometry: { type: 'Polygon', coordinates } })).toEqual(
      readVolumes(createSquareFeature(0)),
    );
  });

  test('a building is kept when any of it is within the radius', () => {
    expect(readVolumes(createSquareFeature(199), createSquareFeature(-211))).toHaveLength(1);
  });

  test('an id depends on neither the winding, the first point nor the height', () => {
    const [a, b, c, d] = createRectangle(0, 0, 10, 10);
    const [first] = readVolumes(createFeature([[a, b, c, d]], { height: 9 }));
    expect(readVolumes(createFeature([[c, b, a, d]], { height: 12 }))[0].id).toBe(first.id);
  });
});

describe('heights', () => {
  test.each([
    [{ height: '89m', 'building:levels': '2' }, 89],
    [{ height: '12.13 m' }, 12.13],
    [{ height: '12,5' }, 12.5],
    [{ height: '237;16' }, 237],
    [{ height: "40'" }, 12.192],
    [{ HEIGHT: 7 }, 7],
    [{ tags: { height: '8' } }, 8],
    [{ height: 'tall', 'building:levels': '8`' }, 24],
    [{ height: 0, 'building:levels': 3.5 }, 10.5],
  ])('%j is %d m', (properties, expected) => {
    expect(readVolumes(createSquareFeature(0, properties))).toMatchObject([
      { dims: { z: expected }, heightGuessed: false },
    ]);
  });

  test('an unknown height is the median of those nearby, marked as guessed', () => {
    const nearby = [6, 15, 90].map((height, index) => createSquareFeature(20 + index * 20, { height }));
    const distant = [5000, 5020].map((east) => createSquareFeature(east, { height: 300 }));
    expect(readVolumes(createSquareFeature(0), ...nearby, ...distant)[0]).toMatchObject({
      dims: { z: 15 },
      heightGuessed: true,
    });
  });
});

describe('building parts', () => {
  const outline = createFeature([createRectangle(0, 0, 20, 10)], { building: 'yes', height: 40 });
  const createPart = (east: number, tags: object) =>
    createSquareFeature(east, { 'building:part': 'yes', ...tags });

  test('replace the outline that they fill', () => {
    const volumes = readVolumes(outline, createPart(0, { height: 12 }), createPart(10, { height: 40 }));
    expect(listSpans(volumes)).toEqual([
      [0, 12],
      [0, 40],
    ]);
  });

  test('stand with an outline that they do not fill', () => {
    expect(listSpans(readVolumes(outline, createPart(0, { height: 90 })))).toEqual([
      [0, 40],
      [0, 90],
    ]);
  });

  test('that start above the ground keep the outline beneath them', () => {
    const parts = [
      createPart(0, { min_height: 9, height: 30 }),
      createPart(10, { 'building:min_level': 3, height: 40 }),
    ];
    expect(listSpans(readVolumes(outline, ...parts))).toEqual([
      [0, 9],
      [9, 30],
      [9, 40],
    ]);
  });
});

describe('bad input', () => {
  test.each([
    [{ type: 'Feature', geometry: { type: 'Point', coordinates: [10, 0] } }, /not a polygon/],
    [{ type: 'Feature', geometry: null }, /not a polygon/],
    [null, /not a polygon/],
    [{ geometry: { type: 'Polygon', coordinates: [createRectangle(385_000, 6_672_000, 10, 10)] } }, /WGS 84/],
    [
      createFeature([
        [
          [0, 0],
          [5, 0],
          [9, 0],
        ],
      ]),
      /no area/,
    ],
    [createFeature([createRectangle(0, 50, 3000, 10)]), /2,000 m/],
    [createSquareFeature(0), /same footprint/],
  ])('feature %# is skipped with its reason, and the rest is read', (feature, reason) => {
    const { buildings, skipped } = readDistrict(createCollection(createSquareFeature(0), feature));
    expect(buildings).toHaveLength(1);
    expect(skipped).toEqual([{ featureIndex: 1, reason: expect.stringMatching(reason) }]);
  });

  test('other JSON is refused', () => {
    expect(() => readDistrict({ type: 'Topology' })).toThrow('not GeoJSON');
  });
});

describe('the bundled district', () => {
  const volumes = readHelsinkiContext(HELSINKI, 300);

  test('evaluates without failures and adds no floor area', () => {
    const solid = evaluateOption(volumes);
    expect(solid.failures.size).toBe(0);
    expect(programOf(solid).total).toBe(0);
  });

  test('gives back the radius that it was loaded with', () => {
    expect(measureContextRadius(volumes)).toBe(300);
  });
});
