import { z } from 'zod';
import { nameSchema, unitsSchema } from '../records';
import { emailCodeSchema, inviteCodeSchema } from './codes';

const MAX_EMAIL_LENGTH = 254;
const INVALID_EMAIL_MESSAGE = 'Enter an e-mail address, such as name@studio.com.';

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, INVALID_EMAIL_MESSAGE)
  .pipe(z.email(INVALID_EMAIL_MESSAGE));

export const emailFormSchema = z.object({ email: emailSchema });
export const codeFormSchema = z.object({ code: emailCodeSchema });
export const displayNameFormSchema = z.object({ displayName: nameSchema });
export const newSceneFormSchema = z.object({ name: nameSchema, units: unitsSchema });
export const renameSceneFormSchema = z.object({ name: nameSchema });
export const joinFormSchema = z.object({ code: inviteCodeSchema });
