import { z } from 'zod';
import { idSchema, timestampSchema } from './fields';

export const revisionSchema = z.object({
  sceneId: idSchema,
  number: z.int().positive(),
  /** Null for a revision that a plugin pushed. */
  optionId: idSchema.nullable(),
  createdBy: idSchema,
  source: z.enum(['app', 'plugin']),
  createdAt: timestampSchema,
  payloadPath: z.string(),
});
export type Revision = z.infer<typeof revisionSchema>;
