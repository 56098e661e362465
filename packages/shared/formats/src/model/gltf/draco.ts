import type { Task } from '@basswood/core/tasks';
import type { DataType, Decoder, DecoderModule, Mesh } from 'draco3d';
import { COMPONENT_TYPE, PRIMITIVE_MODE } from '../../glb';
import { runTask, type ProgressOptions } from '../../progress';
import { assertTriangleCount } from '../import-error';
import { rejectDecoderDownload } from './decoder-error';
import type { GltfResources } from './gltf-resources';
import type { Gltf, GltfAccessor, GltfPrimitive } from './gltf-schema';

interface DracoContext {
  draco: DecoderModule;
  decoder: Decoder;
  gltf: Gltf;
  resources: GltfResources;
}

function getDataType(
  draco: DecoderModule,
  { componentType }: GltfAccessor,
): { dataType: DataType; byteSize: number } {
  return {
    [COMPONENT_TYPE.int8]: { dataType: draco.DT_INT8, byteSize: 1 },
    [COMPONENT_TYPE.uint8]: { dataType: draco.DT_UINT8, byteSize: 1 },
    [COMPONENT_TYPE.int16]: { dataType: draco.DT_INT16, byteSize: 2 },
    [COMPONENT_TYPE.uint16]: { dataType: draco.DT_UINT16, byteSize: 2 },
    [COMPONENT_TYPE.uint32]: { dataType: draco.DT_UINT32, byteSize: 4 },
    [COMPONENT_TYPE.float32]: { dataType: draco.DT_FLOAT32, byteSize: 4 },
  }[componentType];
}

/** Returns a copy of the bytes that `writeBytes` puts at a pointer into the decoder's memory. */
function readHeapBytes(
  draco: DecoderModule,
  byteLength: number,
  writeBytes: (pointer: number) => void,
): Uint8Array {
  const pointer = draco._malloc(byteLength);
  writeBytes(pointer);
  const bytes = draco.HEAPU8.slice(pointer, pointer + byteLength);
  draco._free(pointer);
  return bytes;
}

function addAccessor({ gltf, resources }: DracoContext, accessor: GltfAccessor, bytes: Uint8Array): number {
  const bufferView = gltf.bufferViews.push({ buffer: 0, byteOffset: 0, byteLength: bytes.length }) - 1;
  resources.decodedViews.set(bufferView, bytes);
  return gltf.accessors.push({ ...accessor, bufferView, byteOffset: 0 }) - 1;
}

function addIndexAccessor(context: DracoContext, mesh: Mesh): number {
  const count = mesh.num_faces() * 3;
  const byteLength = count * Uint32Array.BYTES_PER_ELEMENT;
  const bytes = readHeapBytes(context.draco, byteLength, (pointer) =>
    context.decoder.GetTrianglesUInt32Array(mesh, byteLength, pointer),
  );
  return addAccessor(
    context,
    { type: 'SCALAR', componentType: COMPONENT_TYPE.uint32, count, min: [], max: [] },
    bytes,
  );
}

function addAttributeAccessor(
  context: DracoContext,
  mesh: Mesh,
  uniqueId: number,
  accessor: GltfAccessor,
): number {
  const { draco, decoder } = context;
  const attribute = decoder.GetAttributeByUniqueId(mesh, uniqueId);
  const { dataType, byteSize } = getDataType(draco, accessor);
  const byteLength = mesh.num_points() * attribute.num_components() * byteSize;
  const bytes = readHeapBytes(draco, byteLength, (pointer) =>
    decoder.GetAttributeDataArrayForAllPoints(mesh, attribute, dataType, byteLength, pointer),
  );
  return addAccessor(context, { ...accessor, count: mesh.num_points() }, bytes);
}

function decodeMesh({ draco, decoder }: DracoContext, bytes: Uint8Array): Mesh {
  const buffer = new draco.DecoderBuffer();
  const mesh = new draco.Mesh();
  buffer.Init(new Int8Array(bytes.buffer, bytes.byteOffset, bytes.length), bytes.length);
  const status = decoder.DecodeBufferToMesh(buffer, mesh);
  if (!status.ok()) throw new Error(`Draco decoding failed: ${status.error_msg()}`);
  draco.destroy(buffer);
  return mesh;
}

function* decodePrimitives(context: DracoContext, primitives: GltfPrimitive[]): Task<void> {
  for (const [index, primitive] of primitives.entries()) {
    const { bufferView, attributes } = primitive.extensions!.KHR_draco_mesh_compression!;
    const mesh = decodeMesh(context, context.resources.readBufferView(bufferView));
    assertTriangleCount(mesh.num_faces());
    for (const [name, uniqueId] of Object.entries(attributes)) {
      const accessor = context.gltf.accessors[primitive.attributes[name]];
      primitive.attributes[name] = addAttributeAccessor(context, mesh, uniqueId, accessor);
    }
    primitive.indices = addIndexAccessor(context, mesh);
    primitive.mode = PRIMITIVE_MODE.triangles;
    primitive.extensions = undefined;
    context.draco.destroy(mesh);
    yield (index + 1) / primitives.length;
  }
}

/** Rewrites, in place, each Draco-compressed primitive as a plain one. three's DRACOLoader needs a Worker. */
export async function decodeDraco(
  gltf: Gltf,
  resources: GltfResources,
  options: ProgressOptions,
): Promise<void> {
  const primitives = gltf.meshes
    .flatMap((mesh) => mesh.primitives)
    .filter(({ extensions }) => extensions?.KHR_draco_mesh_compression);
  if (primitives.length === 0) return;
  const { default: createDecoderModule } = await import('#draco-decoder').catch(rejectDecoderDownload);
  // A module's memory never shrinks, so each file gets its own, which is then garbage collected.
  const draco = await createDecoderModule();
  await runTask(
    decodePrimitives({ draco, decoder: new draco.Decoder(), gltf, resources }, primitives),
    options,
  );
}
