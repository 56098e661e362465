import type { SunArea } from '@basswood/core/records';
import { formatClockMinutes, formatDuration, toClockTime, type SunDay } from '@basswood/core/sun';

const PENDING_TEXT = '…';

/** Formats an instant on the site's clock. The end of the day is `24:00`. */
export function formatSiteTime(day: SunDay, timeMs: number): string {
  return timeMs === day.endMs ? '24:00' : formatClockMinutes(toClockTime(timeMs, day.site.zone).minutes);
}

export function toPercent(share: number): number {
  return Math.round(share * 100);
}

/** `share` is undefined until it has been computed. */
export function formatShare(share: number | undefined): string {
  return share === undefined ? PENDING_TEXT : `${toPercent(share)}%`;
}

export function formatThreshold({ thresholdHours }: SunArea): string {
  return `${formatDuration(thresholdHours)} or more`;
}

export function formatProbeHours(hours: number): string {
  return hours === 0 ? 'No direct sun' : `${formatDuration(hours)} of sun`;
}
