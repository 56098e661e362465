import { z } from 'zod';
import { colorSchema, idSchema, nameSchema, point3Schema, transformSchema } from './fields';
import { volumeSchema } from './volume';

/** The eight modelling tools, then the two that have no slot in the dock. */
export const toolIdSchema = z.enum([
  'box',
  'pushPull',
  'cut',
  'slab',
  'wall',
  'move',
  'stretch',
  'sketch',
  'component',
  'measure',
]);
export type ToolId = z.infer<typeof toolIdSchema>;

export const MAX_PREVIEW_VOLUMES = 16;

export const presenceSchema = z.object({
  userId: idSchema,
  displayName: nameSchema,
  color: colorSchema,
  cursor: point3Schema.nullable(),
  activeTool: toolIdSchema.nullable(),
  optionId: idSchema.nullable(),
  /** The volumes of an unfinished drag, with transforms in world space. */
  preview: z.array(volumeSchema).max(MAX_PREVIEW_VOLUMES),
  /** World poses of a headset user, each looking along its local -Z. `scale` is scene metres per real metre. */
  headset: z
    .object({ head: transformSchema, hands: z.array(transformSchema).max(2), scale: z.number().positive() })
    .nullable(),
});
export type Presence = z.infer<typeof presenceSchema>;
