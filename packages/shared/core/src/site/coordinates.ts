import type { GeoOrigin, Result } from '../records';
import { normalizeTypedText, splitSign } from '../units';

type Axis = keyof GeoOrigin;

interface Angle {
  degrees: number;
  /** Set when the text has a hemisphere letter. */
  axis: Axis | null;
  componentCount: number;
}

const AXES = {
  lat: { label: 'latitude', limit: 90, letters: 'N or S', example: '60.17 or 60° 10′ N' },
  lon: { label: 'longitude', limit: 180, letters: 'E or W', example: '24.94 or 24° 56′ E' },
} as const;

const MAX_PAIR_LENGTH = 100;
const HEMISPHERE_AFFIXES = /^([NSEW]?) ?(.*?) ?([NSEW]?)$/;
// Only the last component may have a fraction.
const ANGLE_PATTERNS = [
  /^(\d+(?:[.,]\d+)?|\.\d+) ?°?$/,
  /^(\d+)(?: ?[°:] ?| )(\d+(?:[.,]\d+)?) ?'?$/,
  /^(\d+)(?: ?[°:] ?| )(\d+)(?: ?[':] ?| )(\d+(?:[.,]\d+)?) ?"?$/,
];
const PAIR_SEPARATOR = /[,;/ ]|(?=[NSEW])|(?<=[NSEW])/g;
// The lookahead skips a zoom level that precedes the pair, as in `#map=16.5/60.17/24.94`.
const MAP_LINK = /^(?:https?|geo):.*?(-?\d{1,3}\.\d+)(?:,|%2C|\/|~)(-?\d{1,3}\.\d+)(?!\d|\/-?\d)/i;

function normalizeAngleText(text: string): string {
  return normalizeTypedText(text.replace(/[º˚]/g, '°').replace(/[()[\]\p{Cf}]/gu, '')).toUpperCase();
}

function parseAngle(text: string): Angle | null {
  const [, prefix, signedText, suffix] = HEMISPHERE_AFFIXES.exec(text.trim()) ?? [];
  if (!signedText || (prefix && suffix)) return null;
  const letter = prefix || suffix;
  const { sign, magnitudeText } = splitSign(signedText);
  if (sign < 0 && /[NE]/.test(letter)) return null;

  const match = ANGLE_PATTERNS.map((pattern) => pattern.exec(magnitudeText)).find(Boolean);
  if (!match) return null;
  const components = match.slice(1).map((digits) => Number(digits.replace(',', '.')));
  const [degrees, minutes = 0, seconds = 0] = components;
  if (minutes >= 60 || seconds > 60) return null;
  return {
    degrees: (/[SW]/.test(letter) ? -1 : sign) * (degrees + minutes / 60 + seconds / 3600) || 0,
    axis: letter ? (/[NS]/.test(letter) ? 'lat' : 'lon') : null,
    componentCount: components.length,
  };
}

function validateAngle(angle: Angle | null, axis: Axis): Result<number> {
  const { label, limit, letters, example } = AXES[axis];
  if (!angle) return { ok: false, reason: `Enter a ${label}, such as ${example}.` };
  if (angle.axis && angle.axis !== axis) return { ok: false, reason: `A ${label} takes ${letters}.` };
  if (Math.abs(angle.degrees) > limit) {
    return { ok: false, reason: `A ${label} is between −${limit}° and ${limit}°.` };
  }
  return { ok: true, value: angle.degrees };
}

/** Returns each distinct way to read `text` as two angles. */
function listAnglePairs(text: string): [Angle, Angle][] {
  const pairs = new Map<string, [Angle, Angle]>();
  for (const separator of text.matchAll(PAIR_SEPARATOR)) {
    const first = parseAngle(text.slice(0, separator.index));
    const second = parseAngle(text.slice(separator.index + separator[0].length));
    if (first && second) pairs.set(JSON.stringify([first, second]), [first, second]);
  }
  const allPairs = [...pairs.values()];
  const uniformPairs = allPairs.filter(([first, second]) => first.componentCount === second.componentCount);
  return uniformPairs.length > 0 ? uniformPairs : allPairs;
}

/** Reads decimal degrees, or degrees, minutes and seconds, with a sign or a hemisphere letter. */
export function readCoordinate(text: string, axis: Axis): Result<number> {
  return validateAngle(parseAngle(normalizeAngleText(text)), axis);
}

/**
 * Reads a pair or a link as map apps copy them. Returns null when `text` is not a pair: `60,17` is one
 * number with a decimal comma.
 */
export function readCoordinatePair(text: string): Result<GeoOrigin> | null {
  const link = MAP_LINK.exec(text.trim());
  const pairText = link ? `${link[1]} ${link[2]}` : normalizeAngleText(text);
  if (pairText.length > MAX_PAIR_LENGTH || parseAngle(pairText)) return null;

  const pairs = listAnglePairs(pairText);
  if (pairs.length === 0) return null;
  if (pairs.length > 1) {
    return { ok: false, reason: 'This can be read in two ways. Put a semicolon between the two values.' };
  }
  const [first, second] = pairs[0];
  const isLongitudeFirst = first.axis === 'lon' || second.axis === 'lat';
  const lat = validateAngle(isLongitudeFirst ? second : first, 'lat');
  const lon = validateAngle(isLongitudeFirst ? first : second, 'lon');
  if (!lat.ok) return lat;
  if (!lon.ok) return lon;
  return { ok: true, value: { lat: lat.value, lon: lon.value } };
}

/** Formats as `60.171° N, 24.944° E`. */
export function formatGeoOrigin({ lat, lon }: GeoOrigin): string {
  const latitudeText = `${Math.abs(lat).toFixed(3)}° ${lat < 0 ? 'S' : 'N'}`;
  return `${latitudeText}, ${Math.abs(lon).toFixed(3)}° ${lon < 0 ? 'W' : 'E'}`;
}
