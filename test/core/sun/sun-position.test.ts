import {
  createSunStudyFields,
  findSiteZone,
  formatClockMinutes,
  formatDuration,
  formatUtcOffset,
  listSeasonStarts,
  listSunSteps,
  measureDaylightHours,
  sunPosition,
  toClockTime,
  toSunDirection,
  toTimeMs,
} from '@basswood/core/sun';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { createTestDay, HELSINKI } from '../../support/sun';

const NEW_YORK = { lat: 40.7075, lon: -74.01 };
const SYDNEY = { lat: -33.866, lon: 151.208 };
const LONDON = { lat: 51.5074, lon: -0.1278 };
const TROMSO = { lat: 69.65, lon: 18.96 };
const ISAFJORDUR = { lat: 66.07, lon: -23.13 };

function getPosition(origin, date: string, hour: number) {
  return sunPosition(origin, new Date(toTimeMs({ date, minutes: hour * 60 }, findSiteZone(origin))));
}

function matchPosition(azimuth: number, altitude: number) {
  return { azimuth: expect.closeTo(azimuth, 1), altitude: expect.closeTo(altitude, 1) };
}

beforeAll(() => void vi.stubEnv('TZ', 'Asia/Tokyo'));
afterAll(() => void vi.unstubAllEnvs());

describe('sunPosition', () => {
  test("follows the site's clock on a device in Tokyo", () => {
    expect(new Date(0).getTimezoneOffset()).toBe(-540);
    expect(getPosition(NEW_YORK, '2027-06-21', 15)).toEqual(matchPosition(245.3, 59.1));
  });

  test.each([
    ['2027-01-15', 660, 52.4, 71],
    ['2027-07-15', 600, 0.3, 34.6],
  ])('uses the offset in force in Sydney on %s', (date, timezoneOffsetMin, azimuth, altitude) => {
    const fields = createSunStudyFields({ date, minutes: 720 }, findSiteZone(SYDNEY));
    expect(fields).toMatchObject({ timezoneOffsetMin, timeZone: 'Australia/Sydney' });
    expect(sunPosition(SYDNEY, new Date(fields.dateTime))).toEqual(matchPosition(azimuth, altitude));
  });

  test('gives a 20 m block in London a 26.5 m shadow', () => {
    const [x, y, z] = toSunDirection(getPosition(LONDON, '2027-06-21', 17), 0);
    expect((20 * Math.hypot(x, y)) / z).toBeCloseTo(26.5, 1);
  });

  test('is below the horizon in Helsinki at 23:00', () => {
    expect(getPosition(HELSINKI, '2027-03-21', 23).altitude).toBeLessThan(0);
  });

  test('is 5° high in Tromsø at 23:00 in June', () => {
    expect(getPosition(TROMSO, '2027-06-21', 23).altitude).toBeCloseTo(5, 1);
  });

  test.each([-90, 0, 90])('is finite at every minute at latitude %d', (lat) => {
    const positions = Array.from({ length: 1440 }, (_, minute) =>
      getPosition({ lat, lon: 0 }, '2027-03-20', minute / 60),
    );
    expect(positions.filter(({ azimuth, altitude }) => !Number.isFinite(azimuth + altitude))).toEqual([]);
  });
});

test('turning north clockwise by 90° puts a northern sun on +X', () => {
  expect(toSunDirection({ azimuth: 0, altitude: 0 }, 90)[0]).toBeCloseTo(1);
});

describe('the site clock', () => {
  test('a fixed offset ignores summer time', () => {
    expect(createSunStudyFields({ date: '2027-07-01', minutes: 720 }, -210)).toEqual({
      dateTime: '2027-07-01T15:30:00.000Z',
      timezoneOffsetMin: -210,
      timeZone: null,
    });
  });

  test('noon is noon on the day that summer time starts', () => {
    expect(toTimeMs({ date: '2027-03-28', minutes: 720 }, 'Europe/Helsinki')).toBe(Date.UTC(2027, 2, 28, 9));
  });

  test('a skipped time moves forward by the gap', () => {
    const timeMs = toTimeMs({ date: '2027-03-28', minutes: 210 }, 'Europe/Helsinki');
    expect(formatClockMinutes(toClockTime(timeMs, 'Europe/Helsinki').minutes)).toBe('04:30');
  });

  test('formats offsets', () => {
    expect([0, 120, -210].map(formatUtcOffset)).toEqual(['UTC', 'UTC+2', 'UTC−3:30']);
  });

  test('formats durations', () => {
    expect([0, 0.5, 2, 25 / 6].map(formatDuration)).toEqual(['0 h', '30 min', '2 h', '4 h 10 min']);
  });

  test("the seasons start on the site's own dates", () => {
    const listDates = (zone: string) =>
      listSeasonStarts(2027).map(({ timeMs }) => toClockTime(timeMs, zone).date);
    expect(listDates('Europe/Helsinki')).toEqual(['2027-03-20', '2027-06-21', '2027-09-23', '2027-12-22']);
    expect(listDates('Australia/Sydney')).toEqual(['2027-03-21', '2027-06-22', '2027-09-23', '2027-12-22']);
  });
});

describe('createSunDay', () => {
  test('the sun is on the horizon at sunrise and at sunset', () => {
    const { sunriseMs, sunsetMs } = createTestDay(HELSINKI, '2027-03-20');
    for (const timeMs of [sunriseMs, sunsetMs])
      expect(sunPosition(HELSINKI, new Date(timeMs)).altitude).toBeCloseTo(0, 2);
  });

  test.each([
    ['2027-06-21', 24],
    ['2027-12-22', 0],
  ])('Tromsø has no sunrise or sunset on %s', (date, daylightHours) => {
    const day = createTestDay(TROMSO, date);
    expect(day).toMatchObject({ sunriseMs: null, sunsetMs: null });
    expect(measureDaylightHours(day)).toBe(daylightHours);
    expect(listSunSteps(day, 10)).toHaveLength(daylightHours * 6);
  });

  test('a sunset after midnight gives two intervals of daylight', () => {
    const day = createTestDay(ISAFJORDUR, '2027-06-21');
    expect(day.daylight).toHaveLength(2);
    expect(day.sunsetMs).toBeLessThan(day.sunriseMs);
  });
});
