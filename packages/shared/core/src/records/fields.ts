import { z } from 'zod';
import { LIMITS } from './limits';

export const idSchema = z
  .string()
  .regex(/^[A-Za-z0-9][\w-]{0,63}$/, 'An id has 1 to 64 letters, digits or hyphens.');

export const timestampSchema = z.iso.datetime();

export const colorSchema = z.string().regex(/^#[0-9a-fA-F]{6}$/, 'A colour is written as #RRGGBB.');

export const nameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name.')
  .max(LIMITS.maxNameLength, `Use at most ${LIMITS.maxNameLength} characters.`)
  // PostgreSQL rejects NUL and lone surrogates; line breaks would corrupt OBJ and DXF exports.
  .regex(/^[^\p{Cc}\p{Cs}]*$/u, 'A name cannot contain line breaks or control characters.');

const coordinateSchema = z
  .number()
  .min(-LIMITS.maxDistanceFromOrigin, 'Points must be within 10 km of the origin.')
  .max(LIMITS.maxDistanceFromOrigin, 'Points must be within 10 km of the origin.');

export const point2Schema = z.tuple([coordinateSchema, coordinateSchema]);
export const point3Schema = z.tuple([coordinateSchema, coordinateSchema, coordinateSchema]);

export const ringSchema = z
  .array(point2Schema)
  .min(3, 'An outline needs at least 3 points.')
  .max(LIMITS.maxProfilePoints, 'An outline can have at most 1,000 points.');

export const transformSchema = z.array(z.number()).length(16);

export const unitsSchema = z.enum(['m', 'ft']);
export type Units = z.infer<typeof unitsSchema>;
