import { toDegrees, toRadians, type Vec3 } from '../math';
import type { GeoOrigin } from '../records';

export const MS_PER_MINUTE = 60_000;
export const MINUTES_PER_DAY = 1440;
const MS_PER_DAY = MINUTES_PER_DAY * MS_PER_MINUTE;
const J2000_MS = Date.UTC(2000, 0, 1, 12);
const DAYS_PER_CENTURY = 36_525;
/** Terrestrial Time minus UTC. An error of a minute moves the sun by less than 0.001°. */
const DELTA_T_MS = 69_000;

/** In degrees. Azimuth runs clockwise from true north. Altitude is geometric, without refraction. */
export interface SunPosition {
  azimuth: number;
  altitude: number;
}

const sinDegrees = (degrees: number): number => Math.sin(toRadians(degrees));
const cosDegrees = (degrees: number): number => Math.cos(toRadians(degrees));

/** Returns the sun's apparent coordinates in degrees, from the low-precision series of Meeus. */
function computeSolarCoordinates(timeMs: number) {
  const centuries = (timeMs + DELTA_T_MS - J2000_MS) / MS_PER_DAY / DAYS_PER_CENTURY;
  const meanLongitude = 280.46646 + centuries * (36_000.76983 + centuries * 0.0003032);
  const meanAnomaly = 357.52911 + centuries * 35_999.05029;
  const equationOfCenter =
    (1.914602 - centuries * 0.004817) * sinDegrees(meanAnomaly) +
    0.019993 * sinDegrees(2 * meanAnomaly) +
    0.000289 * sinDegrees(3 * meanAnomaly);
  // Venus (two terms), Jupiter, the Moon and a long-period term. Azimuth needs them near the zenith.
  const perturbation =
    0.00134 * cosDegrees(351.98 + centuries * 22_518.7541) +
    0.00154 * cosDegrees(254.08 + centuries * 45_037.5082) +
    0.002 * cosDegrees(157.05 + centuries * 32_964.3577) +
    0.00179 * sinDegrees(297.85 + centuries * 445_267.1142) +
    0.00178 * sinDegrees(251.39 + centuries * 20.2);
  const lunarNode = 125.04 - centuries * 1934.136;
  const nutation = -0.00478 * sinDegrees(lunarNode);
  const aberration = -0.00569;
  const longitude = meanLongitude + equationOfCenter + perturbation + nutation + aberration;
  const obliquity = 23.439291 - centuries * 0.0130042 + 0.00256 * cosDegrees(lunarNode);

  const rightAscension = toDegrees(
    Math.atan2(cosDegrees(obliquity) * sinDegrees(longitude), cosDegrees(longitude)),
  );
  const meanRightAscension = 280.46061837 + ((timeMs - J2000_MS) / MS_PER_DAY) * 0.98564736629;
  return {
    longitude,
    declination: toDegrees(Math.asin(sinDegrees(obliquity) * sinDegrees(longitude))),
    equationOfTime: meanRightAscension + nutation * cosDegrees(obliquity) - rightAscension,
  };
}

export function sunPosition({ lat, lon }: GeoOrigin, instant: Date): SunPosition {
  const { declination, equationOfTime } = computeSolarCoordinates(instant.getTime());
  const utcDayFraction = (instant.getTime() % MS_PER_DAY) / MS_PER_DAY;
  const hourAngle = utcDayFraction * 360 - 180 + lon + equationOfTime;

  const towardMeridian = cosDegrees(declination) * cosDegrees(hourAngle);
  const east = -cosDegrees(declination) * sinDegrees(hourAngle);
  const north = cosDegrees(lat) * sinDegrees(declination) - sinDegrees(lat) * towardMeridian;
  const up = sinDegrees(lat) * sinDegrees(declination) + cosDegrees(lat) * towardMeridian;
  return {
    azimuth: (toDegrees(Math.atan2(east, north)) + 360) % 360,
    altitude: toDegrees(Math.atan2(up, Math.hypot(east, north))),
  };
}

/** Returns the unit vector toward the sun, in a scene whose north is `northAngle` degrees clockwise of +Y. */
export function toSunDirection({ azimuth, altitude }: SunPosition, northAngle: number): Vec3 {
  const bearing = azimuth + northAngle;
  return [
    cosDegrees(altitude) * sinDegrees(bearing),
    cosDegrees(altitude) * cosDegrees(bearing),
    sinDegrees(altitude),
  ];
}

/** Returns the March equinox, June solstice, September equinox and December solstice of `year`. */
export function listSeasonStarts(year: number): { kind: 'equinox' | 'solstice'; timeMs: number }[] {
  const msPerDegree = (MS_PER_DAY * DAYS_PER_CENTURY) / 36_000;
  return [0, 1, 2, 3].map((quarter) => {
    let timeMs = Date.UTC(year, 2 + quarter * 3, 21);
    for (let iteration = 0; iteration < 3; iteration++) {
      const longitudeError = quarter * 90 - computeSolarCoordinates(timeMs).longitude;
      timeMs += toDegrees(sinDegrees(longitudeError)) * msPerDegree;
    }
    return { kind: quarter % 2 === 0 ? 'equinox' : 'solstice', timeMs: Math.round(timeMs) };
  });
}
