import lookUpTimeZone from '@photostructure/tz-lookup';
import { DateTime, FixedOffsetZone, IANAZone, Info } from 'luxon';
import type { GeoOrigin, SunStudy } from '../records';
import { MS_PER_MINUTE } from './solar-position';

/** By current name. Some devices know a renamed zone only by its former name. */
const FORMER_ZONE_NAMES: Partial<Record<string, string>> = {
  'Africa/Asmara': 'Africa/Asmera',
  'America/Nuuk': 'America/Godthab',
  'Asia/Ho_Chi_Minh': 'Asia/Saigon',
  'Asia/Kathmandu': 'Asia/Katmandu',
  'Asia/Kolkata': 'Asia/Calcutta',
  'Asia/Yangon': 'Asia/Rangoon',
  'Atlantic/Faroe': 'Atlantic/Faeroe',
  'Europe/Kyiv': 'Europe/Kiev',
  'Pacific/Chuuk': 'Pacific/Truk',
  'Pacific/Kanton': 'Pacific/Enderbury',
  'Pacific/Pohnpei': 'Pacific/Ponape',
};

/** An IANA zone name, or a fixed offset in minutes east of UTC. */
export type SiteZone = string | number;

/** What a clock at the site shows. Nothing here depends on the device's zone. */
export interface ClockTime {
  /** As `2027-03-20`. */
  date: string;
  /** Since midnight. */
  minutes: number;
}

export function findSiteZone({ lat, lon }: GeoOrigin): SiteZone {
  const zoneName = lookUpTimeZone(lat, lon);
  // The device's zone database can be older than the lookup table.
  const names = [zoneName, FORMER_ZONE_NAMES[zoneName]];
  return names.find((name) => name && IANAZone.create(name).isValid) ?? Math.round(lon / 15) * 60;
}

/** Returns milliseconds since the epoch. A clock time that summer time skips moves forward by the gap. */
export function toTimeMs({ date, minutes }: ClockTime, zone: SiteZone): number {
  return DateTime.fromISO(date, { zone: 'utc' })
    .plus(Math.round(minutes * MS_PER_MINUTE))
    .setZone(Info.normalizeZone(zone), { keepLocalTime: true })
    .toMillis();
}

/** Rounds to the nearest minute. */
export function toClockTime(timeMs: number, zone: SiteZone): ClockTime {
  const shifted = new Date(timeMs + (getOffsetMinutes(timeMs, zone) + 0.5) * MS_PER_MINUTE);
  return {
    date: shifted.toISOString().slice(0, 10),
    minutes: shifted.getUTCHours() * 60 + shifted.getUTCMinutes(),
  };
}

export function getOffsetMinutes(timeMs: number, zone: SiteZone): number {
  return Math.round(Info.normalizeZone(zone).offset(timeMs));
}

export function createSunStudyFields(clockTime: ClockTime, zone: SiteZone): Omit<SunStudy, 'sceneId'> {
  const timeMs = toTimeMs(clockTime, zone);
  return {
    dateTime: new Date(timeMs).toISOString(),
    timezoneOffsetMin: getOffsetMinutes(timeMs, zone),
    timeZone: typeof zone === 'string' ? zone : null,
  };
}

/** Formats minutes since midnight as `13:30`. */
export function formatClockMinutes(minutes: number): string {
  return [minutes / 60, minutes % 60].map((part) => String(Math.floor(part)).padStart(2, '0')).join(':');
}

/** Formats as `UTC+2`, `UTC−3:30` or `UTC`. */
export function formatUtcOffset(offsetMinutes: number): string {
  return FixedOffsetZone.instance(offsetMinutes).name.replace('-', '−');
}

/** Formats `2027-03-20` as `20 Mar`. */
export function formatDayAndMonth(date: string): string {
  return DateTime.fromISO(date, { zone: 'utc', locale: 'en-US' }).toFormat('d LLL');
}

/** Formats as `2 h`, `35 min` or `4 h 10 min`. */
export function formatDuration(hours: number): string {
  const totalMinutes = Math.round(hours * 60);
  const hoursText = `${Math.floor(totalMinutes / 60)} h`;
  if (totalMinutes % 60 === 0) return hoursText;
  return totalMinutes < 60 ? `${totalMinutes} min` : `${hoursText} ${totalMinutes % 60} min`;
}
