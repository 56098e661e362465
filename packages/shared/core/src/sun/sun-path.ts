import { offsetPoint, type Vec3 } from '../math';
import { MS_PER_MINUTE } from './solar-position';
import type { StudyRegion } from './study-region';
import { FINE_STEP_MINUTES, getSunDirection, type SunDay, type TimeInterval } from './sun-day';

export interface SunPathPoint {
  timeMs: number;
  point: Vec3;
}

/** Returns the point of the dome over `region` that lies in `direction` from its center. */
export function getDomePoint({ centerX, centerY, radius }: StudyRegion, direction: Vec3): Vec3 {
  return offsetPoint([centerX, centerY, 0], direction, radius);
}

export function getSunPathPoint(day: SunDay, region: StudyRegion, timeMs: number): SunPathPoint {
  return { timeMs, point: getDomePoint(region, getSunDirection(day.site, timeMs)) };
}

/** Returns the times strictly inside `interval` that are a multiple of `stepMinutes` after the start of `day`. */
export function listRoundTimes(day: SunDay, interval: TimeInterval, stepMinutes: number): number[] {
  const stepMs = stepMinutes * MS_PER_MINUTE;
  const firstIndex = Math.floor((interval.startMs - day.startMs) / stepMs) + 1;
  const endIndex = Math.ceil((interval.endMs - day.startMs) / stepMs);
  return Array.from(
    { length: endIndex - firstIndex },
    (_, index) => day.startMs + (firstIndex + index) * stepMs,
  );
}

/** Returns one polyline for each interval of daylight. */
export function listSunPaths(day: SunDay, region: StudyRegion): SunPathPoint[][] {
  return day.daylight.map((interval) =>
    [interval.startMs, ...listRoundTimes(day, interval, FINE_STEP_MINUTES), interval.endMs].map((timeMs) =>
      getSunPathPoint(day, region, timeMs),
    ),
  );
}
