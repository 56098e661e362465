import { z } from 'zod';
import { idSchema, timestampSchema } from './fields';
import { LIMITS } from './limits';

export const sunStudySchema = z.object({
  sceneId: idSchema,
  dateTime: timestampSchema,
  /** The site's offset in force at `dateTime`, in minutes east of UTC. */
  timezoneOffsetMin: z.int().min(-720).max(840),
  /** The site's IANA zone, or null for a fixed offset. */
  timeZone: z
    .string()
    .regex(/^[\w/+-]{1,64}$/)
    .nullable(),
});
export type SunStudy = z.infer<typeof sunStudySchema>;

export const sectionSchema = z.object({
  sceneId: idSchema,
  axis: z.enum(['x', 'y', 'z']),
  offset: z.number().min(-LIMITS.maxDistanceFromOrigin).max(LIMITS.maxDistanceFromOrigin),
  enabled: z.boolean(),
  /** False hides the side with coordinates greater than `offset`. */
  flipped: z.boolean(),
  /** Degrees counter-clockwise about the vertical, for an X or Y plane. */
  turn: z.number().min(-360).max(360),
});
export type Section = z.infer<typeof sectionSchema>;
