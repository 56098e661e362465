import { z } from 'zod';
import { idSchema, nameSchema, transformSchema } from './fields';
import { LIMITS } from './limits';

export const referenceSchema = z.object({
  id: idSchema,
  sceneId: idSchema,
  /** Null when every option shows the reference. */
  optionId: idSchema.nullable(),
  type: z.enum(['model', 'image']),
  /** The format that the user picked. A model is always stored as one self-contained GLB. */
  format: z.enum(['obj', 'gltf', 'png', 'jpg']),
  storagePath: z.string().min(1).max(200),
  /** For a model, metres per file unit; for an image, its width in metres. Applied before `transform`. */
  scale: z.number().positive(),
  transform: transformSchema,
  sizeBytes: z.int().nonnegative().max(LIMITS.maxImportBytes),
  name: nameSchema,
  opacity: z.number().min(0).max(1),
  hidden: z.boolean(),
  locked: z.boolean(),
});
export type Reference = z.infer<typeof referenceSchema>;
