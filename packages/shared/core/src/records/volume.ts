import { z } from 'zod';
import { COMPONENT_TYPES } from './component-types';
import { colorSchema, idSchema, nameSchema, ringSchema, timestampSchema, transformSchema } from './fields';

export const DEFAULT_FLOOR_HEIGHT = 3;

/**
 * A face in a volume's local frame. `edgeN` is the side of an extrusion that starts at point N, counted
 * through the stored `profile` and then through each ring of `holes`.
 */
export const faceIdSchema = z.union([
  z.enum(['x-', 'x+', 'y-', 'y+', 'z-', 'z+']),
  z.templateLiteral(['edge', z.int().nonnegative()]),
]);
export type FaceId = z.infer<typeof faceIdSchema>;

/** Checks field types only; `findVolumeError` checks the geometry and its limits. */
export const volumeSchema = z.object({
  id: idSchema,
  /** Null only for context, which belongs to the whole scene. */
  optionId: idSchema.nullable(),
  kind: z.enum(['box', 'slab', 'wall', 'extrusion', 'component', 'context']),
  componentType: z.enum(COMPONENT_TYPES).nullable(),
  /** Relative to the local frame of `gluedTo[0]` when `glueFace` is set, otherwise in world space. */
  transform: transformSchema,
  dims: z.object({ x: z.number(), y: z.number(), z: z.number() }),
  /** Swept from 0 to `dims.z`, for any `kind` except a component. Without it the volume fills `[0, dims]`. */
  profile: ringSchema.nullable(),
  csgOp: z.enum(['add', 'subtract']),
  gluedTo: z.array(idSchema).max(8),
  programType: nameSchema.nullable(),
  locked: z.boolean(),
  updatedBy: z.string().max(64),
  updatedAt: timestampSchema,
  /** Survives "Duplicate as option". Defaults to `id`. */
  lineageId: idSchema.optional(),
  /** At any point the highest nesting decides between solid and void, and a cut wins a tie. Defaults to 0. */
  nesting: z.int().min(0).max(1000).optional(),
  holes: z.array(ringSchema).nullish(),
  floorHeight: z.number().optional(),
  glueFace: faceIdSchema.nullish(),
  name: nameSchema.nullish(),
  color: colorSchema.nullish(),
  heightGuessed: z.boolean().optional(),
});
export type Volume = z.infer<typeof volumeSchema>;
export type VolumeKind = Volume['kind'];
export type Dimensions = Volume['dims'];

export function getLineageId(volume: Volume): string {
  return volume.lineageId ?? volume.id;
}

/** True for an add volume that merges into the solid. */
export function isSolidVolume({ csgOp, kind }: Volume): boolean {
  return csgOp === 'add' && kind !== 'component' && kind !== 'context';
}

/** Doors and windows cut an opening of their own dimensions. */
export function hasOpening(volume: Volume): boolean {
  return volume.componentType === 'door' || volume.componentType === 'window';
}

/** Returns the user's name for `volume`, or else a label such as "Wall", "Cut" or "Sofa". */
export function getVolumeLabel(volume: Pick<Volume, 'name' | 'kind' | 'csgOp' | 'componentType'>): string {
  if (volume.name) return volume.name;
  if (volume.csgOp === 'subtract') return 'Cut';
  if (volume.kind === 'context') return 'Building';
  if (volume.componentType === 'column-round') return 'Round column';
  if (volume.componentType === 'furniture') return 'Furniture block';
  const noun = volume.componentType?.replace('furniture-', '') ?? volume.kind;
  return noun[0].toUpperCase() + noun.slice(1);
}
