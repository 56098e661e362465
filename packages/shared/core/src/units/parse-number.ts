import type { Result } from '../records/result';

const PLAIN_DECIMAL = /^(\d+[.,]?\d*|[.,]\d+)$/;
const AMBIGUOUS_COMMA = /^[1-9]\d{0,2},\d{3}$/;
const COMMA_GROUPS = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const POINT_OR_SPACE_GROUPS = /^[1-9]\d{0,2}((\.\d{3})+(,\d*)?|( \d{3})+([.,]\d*)?)$/;

/** Maps typographic quotes, dashes, fractions, spaces and full-width digits to ASCII. */
export function normalizeTypedText(text: string): string {
  return text
    .replace(/[‘’′´`]/g, "'")
    .replace(/[“”″]|''/g, '"')
    .replace(/[−–—]/g, '-')
    .replace(/[¼-¾⅐-⅞]/g, ' $&')
    .normalize('NFKC')
    .replace(/⁄/g, '/')
    .replace(/\s+/g, ' ')
    .trim();
}

export function splitSign(text: string): { sign: 1 | -1; magnitudeText: string } {
  return { sign: text.startsWith('-') ? -1 : 1, magnitudeText: text.replace(/^[+-] ?/, '') };
}

function removeGroupSeparators(digits: string): string | null {
  if (PLAIN_DECIMAL.test(digits)) return digits;
  if (COMMA_GROUPS.test(digits)) return digits.replace(/,/g, '');
  if (POINT_OR_SPACE_GROUPS.test(digits)) return digits.replace(digits.includes(' ') ? / /g : /\./g, '');
  return null;
}

/** Reads a typed number with a decimal point or comma and optional thousands separators. */
export function readNumber(text: string): Result<number> {
  const { sign, magnitudeText } = splitSign(normalizeTypedText(text));
  if (AMBIGUOUS_COMMA.test(magnitudeText)) {
    const asThousands = magnitudeText.replace(',', '');
    const asDecimal = Number(magnitudeText.replace(',', '.'));
    return {
      ok: false,
      reason: `${magnitudeText} could mean ${asThousands} or ${asDecimal}. Type one of those.`,
    };
  }
  const digits = removeGroupSeparators(magnitudeText);
  const magnitude = digits === null ? NaN : Number(digits.replace(',', '.'));
  if (!Number.isFinite(magnitude)) return { ok: false, reason: 'Enter a number, such as 12.5.' };
  return { ok: true, value: sign * magnitude || 0 };
}
