import { SUN_CHANGE_COLORS, SUN_RAMP_COLORS } from '@basswood/config/tokens';
import { measureDaylightHours, type SunDay } from './sun-day';

export const BAND_WIDTHS_HOURS = [0.5, 1, 2, 3, 4] as const;
/** A smaller difference between two options counts as no change. */
export const MIN_CHANGE_HOURS = 0.25;

/** Color `i` covers the values from `thresholds[i - 1]` to `thresholds[i]`. Both ends are open. */
export interface ColorScale {
  colors: readonly string[];
  thresholds: readonly number[];
}

export const CHANGE_SCALE: ColorScale = {
  colors: SUN_CHANGE_COLORS,
  thresholds: [-2, -1, -MIN_CHANGE_HOURS, MIN_CHANGE_HOURS, 1, 2],
};

export function createHoursScale(bandWidthHours: number): ColorScale {
  const thresholds = SUN_RAMP_COLORS.slice(1).map((_, index) => (index + 1) * bandWidthHours);
  return { colors: SUN_RAMP_COLORS, thresholds };
}

/** Returns the band width with which the ramp best spans the daylight of `day`. */
export function chooseBandWidth(day: SunDay): number {
  const idealWidth = measureDaylightHours(day) / SUN_RAMP_COLORS.length;
  return BAND_WIDTHS_HOURS.reduce((a, b) => (Math.abs(a - idealWidth) <= Math.abs(b - idealWidth) ? a : b));
}
