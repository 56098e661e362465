import type { SourceFile } from '@basswood/formats/model';
import { Document, NodeIO, type Node, type Primitive } from '@gltf-transform/core';
import { ALL_EXTENSIONS, EXTMeshoptCompression, KHRDracoMeshCompression } from '@gltf-transform/extensions';
import draco3d from 'draco3d';
import { MeshoptEncoder } from 'meshoptimizer';
import { PNG } from 'pngjs';
import { BoxGeometry, type BufferGeometry } from 'three';

/** An independent reader and writer of glTF. */
export const gltfIo = new NodeIO().registerExtensions(ALL_EXTENSIONS);

export function createTextFile(name: string, text: string): SourceFile {
  return { name, bytes: new TextEncoder().encode(text) };
}

export function createPng(
  width: number,
  height: number,
  getColor: (x: number, y: number) => number[] = () => [200, 40, 40],
): Uint8Array {
  const png = new PNG({ width, height });
  for (let pixel = 0; pixel < width * height; pixel++) {
    png.data.set([...getColor(pixel % width, Math.floor(pixel / width)), 255], pixel * 4);
  }
  return new Uint8Array(PNG.sync.write(png));
}

/** Returns a document of one node, which is a unit cube around the origin by default. */
export function createGltfDocument(geometry: BufferGeometry = new BoxGeometry()): {
  document: Document;
  node: Node;
  primitive: Primitive;
} {
  const document = new Document();
  const buffer = document.createBuffer();
  const createAccessor = (type, array) => document.createAccessor('', buffer).setType(type).setArray(array);
  const primitive = document
    .createPrimitive()
    .setAttribute('POSITION', createAccessor('VEC3', geometry.attributes.position.array))
    .setAttribute('NORMAL', createAccessor('VEC3', geometry.attributes.normal.array))
    .setAttribute('TEXCOORD_0', createAccessor('VEC2', geometry.attributes.uv.array))
    .setIndices(createAccessor('SCALAR', geometry.index.array))
    .setMaterial(document.createMaterial());
  const node = document.createNode().setMesh(document.createMesh().addPrimitive(primitive));
  document.createScene().addChild(node);
  return { document, node, primitive };
}

export async function createGlbFile(document: Document, name = 'model.glb'): Promise<SourceFile> {
  return { name, bytes: await gltfIo.writeBinary(document) };
}

/** Returns `model.gltf` and then its side files. `editJson` changes the JSON in place. */
export async function createGltfFiles(
  document: Document,
  editJson?: (json) => unknown,
): Promise<SourceFile[]> {
  const { json, resources } = await gltfIo.writeJSON(document, { basename: 'model' });
  editJson?.(json);
  const sideFiles = Object.entries(resources).map(([name, bytes]) => ({ name, bytes }));
  return [createTextFile('model.gltf', JSON.stringify(json)), ...sideFiles];
}

/** Both encoders need WebAssembly. */
export async function createCompressedGlbFile(
  document: Document,
  codec: 'draco' | 'meshopt',
  name?: string,
): Promise<SourceFile> {
  await MeshoptEncoder.ready;
  gltfIo.registerDependencies({
    'draco3d.encoder': await draco3d.createEncoderModule(),
    'meshopt.encoder': MeshoptEncoder,
  });
  document
    .createExtension(codec === 'draco' ? KHRDracoMeshCompression : EXTMeshoptCompression)
    .setRequired(true);
  return createGlbFile(document, name);
}

/** A unit cube of outward-facing quads, from the origin. */
export const CUBE_OBJ = `v 0 0 0
v 1 0 0
v 1 1 0
v 0 1 0
v 0 0 1
v 1 0 1
v 1 1 1
v 0 1 1
f 4 3 2 1
f 5 6 7 8
f 1 2 6 5
f 2 3 7 6
f 3 4 8 7
f 4 1 5 8
`;
