import { clampValue } from '@basswood/core/math';
import { z } from 'zod';
import { COMPONENT_TYPE, PRIMITIVE_MODE } from '../../glb';

/** Far above what the triangle limit needs. It bounds the memory that a wrong count can claim. */
const MAX_ELEMENT_COUNT = 10_000_000;

const indexSchema = z.int().nonnegative();
const countSchema = indexSchema.max(MAX_ELEMENT_COUNT);
const attributesSchema = z.record(z.string(), indexSchema);
const colorSchema = z.array(z.number().transform((channel) => clampValue(channel, 0, 1))).min(3);

function createVectorSchema(length: number) {
  return z.array(z.number()).length(length).optional();
}

function createListSchema<Shape extends z.ZodRawShape>(shape: Shape) {
  return z.array(z.object(shape)).default([]);
}

function createExtensionsSchema<Shape extends z.ZodRawShape>(shape: Shape) {
  return z.object(shape).partial().optional();
}

const byteRangeShape = { buffer: indexSchema, byteOffset: indexSchema.default(0), byteLength: indexSchema };

const meshoptSchema = z.object({
  ...byteRangeShape,
  byteStride: indexSchema.min(1).max(256),
  count: countSchema,
  mode: z.string(),
  filter: z.string().optional(),
});

const textureInfoSchema = z.object({
  index: z.int(),
  texCoord: indexSchema.optional(),
  extensions: createExtensionsSchema({
    KHR_texture_transform: z.object({
      offset: createVectorSchema(2),
      rotation: z.number().optional(),
      scale: createVectorSchema(2),
      texCoord: indexSchema.optional(),
    }),
  }),
});

/** The parts of glTF 2.0 that a reference uses. Parsing drops the rest: animations, skins, morph targets, cameras and lights. */
export const gltfSchema = z.object({
  scene: indexSchema.default(0),
  scenes: createListSchema({ nodes: z.array(indexSchema).default([]) }),
  nodes: createListSchema({
    children: z.array(indexSchema).default([]),
    mesh: indexSchema.optional(),
    matrix: createVectorSchema(16),
    translation: createVectorSchema(3),
    rotation: createVectorSchema(4),
    scale: createVectorSchema(3),
    extensions: createExtensionsSchema({
      EXT_mesh_gpu_instancing: z.object({ attributes: attributesSchema }),
    }),
  }),
  meshes: createListSchema({
    primitives: createListSchema({
      attributes: attributesSchema,
      indices: indexSchema.optional(),
      material: z.int().optional(),
      mode: indexSchema.default(PRIMITIVE_MODE.triangles),
      extensions: createExtensionsSchema({
        KHR_draco_mesh_compression: z.object({ bufferView: indexSchema, attributes: attributesSchema }),
      }),
    }),
  }),
  accessors: createListSchema({
    bufferView: indexSchema.optional(),
    byteOffset: indexSchema.optional(),
    componentType: z.literal(Object.values(COMPONENT_TYPE)),
    normalized: z.boolean().optional(),
    count: countSchema,
    type: z.enum(['SCALAR', 'VEC2', 'VEC3', 'VEC4', 'MAT2', 'MAT3', 'MAT4']),
    // Bounds are measured from the vertices, but three's loader warns when these are absent.
    min: z.array(z.number()).catch([0, 0, 0]),
    max: z.array(z.number()).catch([0, 0, 0]),
    sparse: z.looseObject({ count: countSchema }).optional(),
  }),
  bufferViews: createListSchema({
    ...byteRangeShape,
    byteStride: indexSchema.max(256).optional(),
    extensions: createExtensionsSchema({
      EXT_meshopt_compression: meshoptSchema,
      KHR_meshopt_compression: meshoptSchema,
    }),
  }),
  buffers: createListSchema({ uri: z.string().optional() }),
  materials: createListSchema({
    alphaMode: z.enum(['OPAQUE', 'MASK', 'BLEND']).catch('OPAQUE'),
    pbrMetallicRoughness: z
      .object({ baseColorFactor: colorSchema, baseColorTexture: textureInfoSchema })
      .partial()
      .optional(),
    extensions: createExtensionsSchema({
      KHR_materials_pbrSpecularGlossiness: z
        .object({ diffuseFactor: colorSchema, diffuseTexture: textureInfoSchema })
        .partial(),
      KHR_materials_transmission: z.object({ transmissionFactor: z.number().default(0) }),
    }),
  }),
  textures: createListSchema({ source: z.int().optional(), sampler: z.int().optional() }),
  samplers: createListSchema({ wrapS: z.int().optional(), wrapT: z.int().optional() }),
  images: createListSchema({
    name: z.string().nullish(),
    uri: z.string().optional(),
    bufferView: indexSchema.optional(),
  }),
});

export const gltfVersionSchema = z.object({ asset: z.object({ version: z.coerce.string() }) });

export type Gltf = z.infer<typeof gltfSchema>;
export type GltfPrimitive = Gltf['meshes'][number]['primitives'][number];
export type GltfAccessor = Gltf['accessors'][number];
export type GltfMaterial = Gltf['materials'][number];
export type GltfTextureInfo = z.infer<typeof textureInfoSchema>;
export type MeshoptCompression = z.infer<typeof meshoptSchema>;
