import { LoadingManager, type Object3D } from 'three';
import { GLTFLoader } from 'three/addons/loaders/GLTFLoader.js';
import { unpackGltf } from '../../glb';
import type { ProgressOptions } from '../../progress';
import { assertTriangleCount, createNoSurfacesError, createUnreadableError } from '../import-error';
import type { ParsedModel, SourceFile } from '../types';
import { decodeDraco } from './draco';
import { readGltfMaterials } from './gltf-materials';
import { createResources, type GltfResources } from './gltf-resources';
import { countTriangles, listRootNodes, prunePrimitives } from './gltf-scene';
import { gltfSchema, gltfVersionSchema, type Gltf } from './gltf-schema';
import { decodeMeshopt } from './meshopt';

function readDocument(json: unknown): Gltf {
  const { version } = gltfVersionSchema.parse(json).asset;
  if (!version.startsWith('2')) throw createUnreadableError('Export it again as glTF 2.0.');
  const gltf = gltfSchema.parse(json);
  prunePrimitives(gltf);
  return gltf;
}

/** The loader gets a document without buffers or images, so it has no address to fetch. Each material is named by its index. */
async function loadScene(gltf: Gltf, resources: GltfResources): Promise<Object3D> {
  const { nodes, meshes, accessors, bufferViews, materials } = gltf;

  async function loadBufferView(index: number): Promise<ArrayBuffer> {
    const bytes = resources.readBufferView(index);
    // The loader reads a whole stride for the last element, which a file need not pad.
    const paddedBytes = new Uint8Array(bytes.length + (bufferViews[index].byteStride ?? 0));
    paddedBytes.set(bytes);
    return paddedBytes.buffer;
  }

  const manager = new LoadingManager().setURLModifier((url) => {
    throw new Error(`An imported file may not load ${url}.`);
  });
  const loader = new GLTFLoader(manager).register(() => ({ name: 'BASSWOOD_picked_files', loadBufferView }));
  const json = JSON.stringify({
    asset: { version: '2.0' },
    scenes: [{ nodes: listRootNodes(gltf) }],
    nodes,
    meshes,
    accessors,
    bufferViews: bufferViews.map(({ byteStride }) => ({ byteStride })),
    materials: materials.map((_, index) => ({ name: String(index) })),
  });
  return (await loader.parseAsync(json, '')).scene;
}

export async function parseGltf(
  file: SourceFile,
  files: readonly SourceFile[],
  options: ProgressOptions,
): Promise<ParsedModel> {
  const { json, binaryChunk } = unpackGltf(file.bytes);
  const gltf = readDocument(json);
  const triangleCount = countTriangles(gltf);
  if (triangleCount === 0) throw createNoSurfacesError();
  assertTriangleCount(triangleCount);

  const resources = createResources(gltf, binaryChunk, files);
  await decodeMeshopt(gltf, resources, options);
  await decodeDraco(gltf, resources, options);
  const root = await loadScene(gltf, resources);
  const warnings: string[] = [];
  const materials = readGltfMaterials(gltf, resources, warnings);
  return {
    root,
    materials: new Map(materials.map((material, index) => [String(index), material])),
    warnings,
  };
}
