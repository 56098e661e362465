import { findSiteZone, getOffsetMinutes } from '@basswood/core/sun';
import { IANAZone } from 'luxon';
import { afterEach, expect, test, vi } from 'vitest';

const MIDSUMMER_MS = Date.UTC(2027, 5, 21);

function hideZoneName(hiddenName: string) {
  vi.spyOn(IANAZone, 'create').mockImplementation(
    (name) => new IANAZone(name === hiddenName ? 'Unknown' : name),
  );
}

afterEach(() => vi.restoreAllMocks());

test.each([
  ['Asia/Kolkata', 28.61, 77.21, 330],
  ['Asia/Kathmandu', 27.72, 85.32, 345],
  ['Asia/Yangon', 16.84, 96.17, 390],
  ['Europe/Kyiv', 50.45, 30.52, 180],
])('a device that lacks the name %s still finds its offset', (zoneName, lat, lon, expectedOffset) => {
  hideZoneName(zoneName);
  expect(getOffsetMinutes(MIDSUMMER_MS, findSiteZone({ lat, lon }))).toBe(expectedOffset);
});

test('a device that lacks a zone altogether takes the offset from the longitude', () => {
  hideZoneName('Europe/Helsinki');
  expect(findSiteZone({ lat: 60.17, lon: 24.94 })).toBe(120);
});
