import type { Vec3 } from '../math';
import type { GeoOrigin } from '../records';
import { toTimeMs, type SiteZone } from './site-clock';
import { MINUTES_PER_DAY, MS_PER_MINUTE, sunPosition, toSunDirection } from './solar-position';

/** The time step of every final result: fine maps, probes and sun areas. */
export const FINE_STEP_MINUTES = 5;
const HORIZON_TOLERANCE_MS = 1000;

export interface SunSite {
  origin: GeoOrigin;
  northAngle: number;
  zone: SiteZone;
}

export interface TimeInterval {
  startMs: number;
  endMs: number;
}

/** One calendar day at a site, from midnight to midnight on its clock. */
export interface SunDay extends TimeInterval {
  site: SunSite;
  date: string;
  /** Empty in polar night. There are two intervals when the sun sets after midnight. */
  daylight: TimeInterval[];
  /** When the sun's center crosses the horizon, or null if it does not on this day. */
  sunriseMs: number | null;
  sunsetMs: number | null;
}

/** `direction` points to the sun at the middle of the step. */
export interface SunStep extends TimeInterval {
  direction: Vec3;
}

export function getSunDirection({ origin, northAngle }: SunSite, timeMs: number): Vec3 {
  return toSunDirection(sunPosition(origin, new Date(timeMs)), northAngle);
}

function isSunUp(site: SunSite, timeMs: number): boolean {
  return sunPosition(site.origin, new Date(timeMs)).altitude > 0;
}

function findHorizonCrossing(site: SunSite, { startMs, endMs }: TimeInterval): number {
  const middleMs = Math.round((startMs + endMs) / 2);
  if (endMs - startMs <= HORIZON_TOLERANCE_MS) return middleMs;
  const isInFirstHalf = isSunUp(site, startMs) !== isSunUp(site, middleMs);
  return findHorizonCrossing(
    site,
    isInFirstHalf ? { startMs, endMs: middleMs } : { startMs: middleMs, endMs },
  );
}

function splitInterval({ startMs, endMs }: TimeInterval, stepMinutes: number): TimeInterval[] {
  const stepMs = stepMinutes * MS_PER_MINUTE;
  return Array.from({ length: Math.round((endMs - startMs) / stepMs) }, (_, index) => ({
    startMs: startMs + index * stepMs,
    endMs: startMs + (index + 1) * stepMs,
  }));
}

export function createSunDay(site: SunSite, date: string): SunDay {
  const startMs = toTimeMs({ date, minutes: 0 }, site.zone);
  const endMs = toTimeMs({ date, minutes: MINUTES_PER_DAY }, site.zone);
  const day: SunDay = { site, date, startMs, endMs, daylight: [], sunriseMs: null, sunsetMs: null };

  let upSinceMs = isSunUp(site, startMs) ? startMs : null;
  for (const step of splitInterval(day, FINE_STEP_MINUTES)) {
    const isUp = isSunUp(site, step.endMs);
    if (isUp && upSinceMs === null) {
      upSinceMs = findHorizonCrossing(site, step);
      day.sunriseMs ??= upSinceMs;
    } else if (!isUp && upSinceMs !== null) {
      day.sunsetMs = findHorizonCrossing(site, step);
      day.daylight.push({ startMs: upSinceMs, endMs: day.sunsetMs });
      upSinceMs = null;
    }
  }
  if (upSinceMs !== null) day.daylight.push({ startMs: upSinceMs, endMs });
  return day;
}

export function measureDaylightHours({ daylight }: SunDay): number {
  return daylight.reduce((sum, { startMs, endMs }) => sum + endMs - startMs, 0) / MS_PER_MINUTE / 60;
}

/** Returns the steps of `day` in which the sun is above the horizon. */
export function listSunSteps(day: SunDay, stepMinutes: number): SunStep[] {
  return splitInterval(day, stepMinutes)
    .map((step) => ({ ...step, direction: getSunDirection(day.site, (step.startMs + step.endMs) / 2) }))
    .filter(({ direction }) => direction[2] > 0);
}
