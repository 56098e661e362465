import { z } from 'zod';
import { unitsSchema, userSchema } from '../records';

/** A user's view of their own account. */
export const accountSchema = userSchema.pick({ id: true, displayName: true }).extend({
  /** Null for an account that an identity provider created. */
  email: z.string().nullable(),
  needsDisplayName: z.boolean(),
  defaultUnits: unitsSchema,
});
export type Account = z.infer<typeof accountSchema>;
