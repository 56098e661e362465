import { colorSchema, LIMITS, nameSchema, strokeSchema } from '@basswood/core/records';
import { z } from 'zod';
import { PAYLOAD_SCHEMA } from './types';

function isCoordinate(value: number): boolean {
  return Math.abs(value) <= LIMITS.maxDistanceFromOrigin;
}

/** `z.array` would report one issue for each of a million bad entries. */
function createTriplesSchema(isValidEntry: (entry: unknown) => boolean, message: string) {
  return z.custom<number[]>(
    (value) =>
      Array.isArray(value) && value.length > 0 && value.length % 3 === 0 && value.every(isValidEntry),
    message,
  );
}

function createListSchema<Entry extends z.ZodType>(entrySchema: Entry, noun: string) {
  return z
    .array(z.custom<z.input<Entry>>(), `A push needs a list of ${noun}.`)
    .max(LIMITS.maxVolumesPerOption, `A push can have at most 20,000 ${noun}.`)
    .pipe(z.array(entrySchema));
}

/** Hosts allow longer names than a volume does, and line breaks. */
function sanitizeName(name: string): string {
  return name
    .slice(0, LIMITS.maxNameLength)
    .replace(/[\p{Cc}\p{Cs}]+/gu, ' ')
    .trim();
}

const pointsSchema = createTriplesSchema(
  Number.isFinite,
  'Each point needs three numbers: x, y and z.',
).refine(
  (coordinates) => coordinates.every(isCoordinate),
  'Everything must be within 10 km of the origin. Check the units and position of the model.',
);

const objectSchema = z
  .object({
    name: z.string().transform(sanitizeName).default(''),
    hint: z.enum(['', 'wall', 'slab'], 'A hint is "wall", "slab" or empty.').default(''),
    sourceId: z.string().default(''),
    /** 0 for an object that was not pulled. */
    sourceRevision: z.int32().nonnegative().default(0),
    vertices: pointsSchema,
    triangles: createTriplesSchema(Number.isInteger, 'Each triangle needs three vertex indices.'),
  })
  .refine(
    ({ vertices, triangles }) => triangles.every((index) => index >= 0 && index * 3 < vertices.length),
    'A triangle refers to a vertex that does not exist.',
  );

const pushedStrokeSchema = z.object({
  points: pointsSchema.refine(
    ({ length }) => length >= 6 && length <= LIMITS.maxStrokePoints * 3,
    'A line has 2 to 10,000 points.',
  ),
  color: colorSchema,
  width: strokeSchema.shape.width,
});

export const pushPayloadSchema = z
  .object(
    {
      schema: z.literal(
        PAYLOAD_SCHEMA,
        'This plugin does not match the server. Download it again from the app.',
      ),
      host: nameSchema,
      objects: createListSchema(objectSchema, 'objects'),
      strokes: createListSchema(pushedStrokeSchema, 'lines').default([]),
    },
    'A push must be a JSON object.',
  )
  .refine(({ objects, strokes }) => objects.length + strokes.length > 0, 'Select something to push first.')
  .refine(
    ({ objects }) =>
      objects.reduce((sum, { triangles }) => sum + triangles.length / 3, 0) <= LIMITS.maxImportTriangles,
    'A push can have at most 500,000 triangles.',
  );

export type PushPayload = z.infer<typeof pushPayloadSchema>;
export type PushedObject = z.infer<typeof objectSchema>;
