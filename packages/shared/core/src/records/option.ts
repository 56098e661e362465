import { z } from 'zod';
import { idSchema, nameSchema, point3Schema, timestampSchema } from './fields';
import { LIMITS } from './limits';

/** Names the room that encloses `point`. */
export const roomNameSchema = z.object({ id: idSchema, name: nameSchema, point: point3Schema });
export type RoomName = z.infer<typeof roomNameSchema>;

export const optionSchema = z.object({
  id: idSchema,
  sceneId: idSchema,
  name: nameSchema,
  parentOptionId: idSchema.nullable(),
  createdAt: timestampSchema,
  /** Ids of the context volumes that this option removes. */
  demolishedIds: z.array(idSchema).max(LIMITS.maxContextVolumes),
  roomNames: z.array(roomNameSchema).max(LIMITS.maxRoomNames),
});
export type Option = z.infer<typeof optionSchema>;
