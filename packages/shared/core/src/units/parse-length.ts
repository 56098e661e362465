import type { Units } from '../records/fields';
import type { Result } from '../records/result';
import { METRES_PER_UNIT, type LengthUnit } from './constants';
import { normalizeTypedText, readNumber, splitSign } from './parse-number';

const MAX_TEXT_LENGTH = 64;
const UNIT_PATTERNS: [LengthUnit, RegExp][] = [
  ['mm', /^(mm|millimet(re|er)s?)$/],
  ['cm', /^(cm|centimet(re|er)s?)$/],
  ['m', /^(m|met(re|er)s?)$/],
  ['ft', /^('|ft|foot|feet)$/],
  ['in', /^("|in|inch|inches)$/],
];
/** A quantity and its optional unit, such as `4 1/2 in`. A hyphen may separate terms, as in `11'-4"`. */
const TERM = /([\d.,][\d.,/ -]*)(?:([a-z]+|['"])(?:\.(?!\d))?[ -]*|$)/g;
const FRACTION = /^(?:(\d+)[ -])?(\d+) ?\/ ?([1-9]\d*)$/;
const UNREADABLE: Result<number> = { ok: false, reason: `Enter a length, such as 3.45, 345 cm or 11'4".` };

function readQuantity(text: string): Result<number> {
  const fraction = FRACTION.exec(text);
  if (!fraction) return readNumber(text);
  const [, whole = '0', numerator, denominator] = fraction;
  return { ok: true, value: Number(whole) + Number(numerator) / Number(denominator) };
}

function resolveUnit(
  unitText: string | undefined,
  previousUnit: LengthUnit | null,
  units: Units,
): LengthUnit | null {
  if (unitText) return UNIT_PATTERNS.find(([, pattern]) => pattern.test(unitText))?.[0] ?? null;
  if (previousUnit === null) return units;
  return previousUnit === 'ft' ? 'in' : null;
}

/** Reads a typed length as metres. A bare number is in `units`. */
export function readLength(text: string, units: Units): Result<number> {
  if (text.length > MAX_TEXT_LENGTH) return UNREADABLE;
  const { sign, magnitudeText } = splitSign(normalizeTypedText(text).toLowerCase());
  const terms = [...magnitudeText.matchAll(TERM)];
  if (terms.length === 0 || terms.map(([term]) => term).join('') !== magnitudeText) return UNREADABLE;

  let metres = 0;
  let previousUnit: LengthUnit | null = null;
  for (const [, quantityText, unitText] of terms) {
    const unit = resolveUnit(unitText, previousUnit, units);
    if (!unit || (previousUnit && METRES_PER_UNIT[unit] >= METRES_PER_UNIT[previousUnit])) return UNREADABLE;
    const quantity = readQuantity(quantityText.trim());
    if (!quantity.ok) return quantity;
    metres += quantity.value * METRES_PER_UNIT[unit];
    previousUnit = unit;
  }
  // Rounding to nanometres makes `345 cm` and `3.45` the same number.
  return { ok: true, value: sign * Number(metres.toFixed(9)) || 0 };
}

/** Returns the length in metres, or null. `readLength` also gives the reason for a refusal. */
export function parseLength(text: string, units: Units): number | null {
  const result = readLength(text, units);
  return result.ok ? result.value : null;
}
