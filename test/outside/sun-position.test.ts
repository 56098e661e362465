import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { sunPosition } from '@basswood/core/sun';
import { expect, test } from 'vitest';
import { DATA_DIRECTORY } from './data-directory';

const rows = readFileSync(join(DATA_DIRECTORY, 'sun.csv'), 'utf8')
  .split(/\r?\n/)
  .filter((line) => line.endsWith('geometric'))
  .map((line) => line.split(','));

test.each(rows)(
  'the sun at %s from %s, %s is within 0.05° of the reference',
  (utc, lat, lon, azimuth, altitude) => {
    const position = sunPosition({ lat: Number(lat), lon: Number(lon) }, new Date(utc));
    expect(Math.abs(position.altitude - Number(altitude))).toBeLessThan(0.05);
    expect(Math.abs(((position.azimuth - Number(azimuth) + 540) % 360) - 180)).toBeLessThan(0.05);
  },
);
