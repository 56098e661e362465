import { programTypeSchema, type Result, type Units } from '../records';
import { convertArea, normalizeTypedText, readNumber } from '../units';

const UNIT_SUFFIXES: [Units, RegExp][] = [
  ['m', / ?(m\^?2|sq\.? ?m\.?)$/i],
  ['ft', / ?(ft\^?2|sq\.? ?ft\.?|sf)$/i],
];
const COMMA_THOUSANDS = /^([1-9]\d{0,2}),(\d{3})$/;
const AMBIGUOUS_POINT = /^[1-9]\d{0,2}\.\d{3}$/;

/** Reads a typed target in m². A bare number is in `sceneUnits`, and empty text or 0 clears the target. */
export function readTargetArea(text: string, sceneUnits: Units): Result<number | null> {
  const normalizedText = normalizeTypedText(text);
  if (normalizedText === '') return { ok: true, value: null };
  const [units, suffix] = UNIT_SUFFIXES.find(([, pattern]) => pattern.test(normalizedText)) ?? [
    sceneUnits,
    '',
  ];
  const digits = normalizedText.replace(suffix, '');
  if (AMBIGUOUS_POINT.test(digits)) {
    return {
      ok: false,
      reason: `Is that ${digits.replace('.', '')} or ${Number(digits)}? Type it without the separator.`,
    };
  }
  // The table prints "8,000", so a target typed that way means thousands.
  const number = readNumber(digits.replace(COMMA_THOUSANDS, '$1$2'));
  if (!number.ok) return { ok: false, reason: 'Enter an area, such as 2,500.' };
  if (number.value < 0) return { ok: false, reason: 'A target cannot be negative.' };
  const targetArea = number.value / convertArea(1, units) || null;
  return programTypeSchema.shape.targetArea.safeParse(targetArea).success
    ? { ok: true, value: targetArea }
    : { ok: false, reason: 'A target can be at most 100 km².' };
}
