import { PROGRAM_COLORS } from '@basswood/config/tokens';
import { z } from 'zod';
import {
  colorSchema,
  idSchema,
  nameSchema,
  point3Schema,
  ringSchema,
  timestampSchema,
  unitsSchema,
} from './fields';
import { LIMITS } from './limits';

export const geoOriginSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});
export type GeoOrigin = z.infer<typeof geoOriginSchema>;

export const programTypeSchema = z.object({
  /** The type's first name, which `Volume.programType` holds. Renaming changes only `name`. */
  key: nameSchema,
  name: nameSchema,
  color: colorSchema,
  /** In m². */
  targetArea: z.number().positive().max(1e8).nullable(),
});
export type ProgramType = z.infer<typeof programTypeSchema>;

export const DEFAULT_PROGRAM_TYPES: ProgramType[] = Object.entries(PROGRAM_COLORS).map(([name, color]) => ({
  key: name,
  name,
  color,
  targetArea: null,
}));

export const sunAreaSchema = z.object({
  id: idSchema,
  name: nameSchema,
  points: z.array(point3Schema).min(3).max(LIMITS.maxProfilePoints),
  thresholdHours: z.number().positive().max(24),
});
export type SunArea = z.infer<typeof sunAreaSchema>;

export const sceneSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  name: nameSchema,
  units: unitsSchema,
  inviteCode: z.string().length(6),
  defaultRole: z.enum(['editor', 'viewer']),
  geoOrigin: geoOriginSchema.nullable(),
  activeOptionId: idSchema,
  /** The number of the last Revision. The sync sequence is a separate counter. */
  revision: z.int().nonnegative(),
  thumbnailPath: z.string().nullable(),
  updatedAt: timestampSchema,
  deleted: z.boolean(),
  /** Degrees clockwise from +Y to true north, seen from above. */
  northAngle: z.number().min(-360).max(360),
  programTypes: z
    .array(programTypeSchema)
    .max(LIMITS.maxProgramTypes, 'A scene can have at most 50 program types.'),
  siteOutline: ringSchema.nullable(),
  sunAreas: z.array(sunAreaSchema).max(LIMITS.maxSunAreas, 'A scene can have at most 50 sun areas.'),
});
export type Scene = z.infer<typeof sceneSchema>;
