import {
  createLocalProjection,
  formatGeoOrigin,
  readCoordinate,
  readCoordinatePair,
} from '@basswood/core/site';
import { describe, expect, test } from 'vitest';

describe('readCoordinatePair', () => {
  test.each([
    ['60.17, 24.944', 60.17, 24.944],
    ['60.17,24.944', 60.17, 24.944],
    ['(40.7075, −74.01)', 40.7075, -74.01],
    ['60,17 24,944', 60.17, 24.944],
    ['60,17, 24,944', 60.17, 24.944],
    ['60,17,24,944', 60.17, 24.944],
    ['60,17; 24,944', 60.17, 24.944],
    ['60.17\t24.944\n', 60.17, 24.944],
    ['60,17000° N, 24,94400° E', 60.17, 24.944],
    [`60°10'12.0"N 24°56'38.4"E`, 60.17, 24.944],
    ['33º 51′ S, 151º 12′ E', -33.85, 151.2],
    ['N 60° 10.2 E 024° 56.64', 60.17, 24.944],
    ['40.7075n74.01w', 40.7075, -74.01],
    ['74.01 W, 40.7075 N', 40.7075, -74.01],
    ['60 10 12 24 56 38.4', 60.17, 24.944],
    ['51.5, 0', 51.5, 0],
    ['geo:60.17,24.944?z=17', 60.17, 24.944],
    ['https://maps.example/place/@-33.866,151.208,17z', -33.866, 151.208],
    ['https://maps.example/#map=17/60.17/24.944', 60.17, 24.944],
    ['https://maps.example/#map=16.5/60.17/24.944', 60.17, 24.944],
  ])('reads %j', (text, lat, lon) => {
    expect(readCoordinatePair(text)).toEqual({
      ok: true,
      value: { lat: expect.closeTo(lat, 9), lon: expect.closeTo(lon, 9) },
    });
  });

  test.each(['60,17', '60 10', '60.17', 'Helsinki', ''])('does not take %j for a pair', (text) => {
    expect(readCoordinatePair(text)).toBeNull();
  });

  test.each([
    ['60,17,24', /two ways/],
    ['151.208, -33.866', /latitude is between/],
    ['60 N, 24 S', /takes/],
  ])('refuses %j and says why', (text, reason) => {
    expect(readCoordinatePair(text)).toEqual({ ok: false, reason: expect.stringMatching(reason) });
  });
});

describe('readCoordinate', () => {
  test.each([
    ['24,944', 24.944],
    ['74.01 W', -74.01],
    ['-0° 30′', -0.5],
    ['-.5', -0.5],
    ['24:56:38.4', 24.944],
  ])('reads the longitude %j', (text, expected) => {
    expect(readCoordinate(text, 'lon')).toEqual({ ok: true, value: expect.closeTo(expected, 9) });
  });

  test.each(['91', '60° 75′', '24 E', '-60 N', 'north', ''])('refuses the latitude %j', (text) => {
    expect(readCoordinate(text, 'lat').ok).toBe(false);
  });
});

test('a formatted origin reads back', () => {
  const origin = { lat: -33.866, lon: -70.648 };
  expect(readCoordinatePair(formatGeoOrigin(origin))).toEqual({ ok: true, value: origin });
});

describe('createLocalProjection', () => {
  // The lengths of a degree on WGS 84.
  test.each([
    [0, 111_319.5, 110_574.3],
    [-45, 78_846.8, 111_131.8],
    [60, 55_800, 111_412.3],
  ])('is within 5 mm at 500 m, at latitude %d', (lat, metresPerDegreeEast, metresPerDegreeNorth) => {
    const projectLocation = createLocalProjection({ lat, lon: 25 });
    expect(projectLocation({ lat, lon: 25 + 500 / metresPerDegreeEast })[0]).toBeCloseTo(500, 2);
    expect(projectLocation({ lat: lat + 500 / metresPerDegreeNorth, lon: 25 })[1]).toBeCloseTo(500, 2);
  });

  test('is continuous across the antimeridian', () => {
    expect(createLocalProjection({ lat: 0, lon: 179.999 })({ lat: 0, lon: -179.999 })[0]).toBeCloseTo(
      222.6,
      1,
    );
  });
});
