import { z } from 'zod';

export const EMAIL_CODE_LENGTH = 6;
export const INVITE_CODE_LENGTH = 6;
/** Omits 0, 1, I and O, which are easily confused. */
export const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

/** Folds case and full-width characters, and drops the spaces, dashes and invisible marks of pasted text. */
function normalizeCode(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\s\p{Pd}\p{Cf}]/gu, '')
    .toUpperCase();
}

export const emailCodeSchema = z
  .string()
  .overwrite(normalizeCode)
  .regex(new RegExp(`^\\d{${EMAIL_CODE_LENGTH}}$`), 'Enter the six digits from the e-mail.');

export const inviteCodeSchema = z
  .string()
  .overwrite(normalizeCode)
  .regex(new RegExp(`^[A-Z\\d]{${INVITE_CODE_LENGTH}}$`), 'A code has six letters or digits.');
