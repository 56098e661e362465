import { readModel, writeModelGlb } from '@basswood/formats/model';
import { EXTMeshGPUInstancing, KHRTextureTransform } from '@gltf-transform/extensions';
import { describe, expect, test } from 'vitest';
import { measureMeshVolume } from '../../support/mesh';
import {
  createCompressedGlbFile,
  createGlbFile,
  createGltfDocument,
  createGltfFiles,
  createPng,
  createTextFile,
  gltfIo,
} from '../../support/model-files';
import { toWorldMesh } from '../../support/model-measurements';
import { stubPhoneGlobals } from '../../support/phone-globals';

const TEXTURE_BYTES = createPng(4, 2);

function createTexturedCube() {
  const { document, primitive } = createGltfDocument();
  const texture = document
    .createTexture()
    .setImage(TEXTURE_BYTES)
    .setMimeType('image/png')
    .setURI('brick.png');
  return { document, material: primitive.getMaterial().setBaseColorTexture(texture) };
}

function createInstancedCubes(count: number) {
  const { document, node } = createGltfDocument();
  const offsets = new Float32Array(count * 3).map((_, index) => (index % 3 === 0 ? index : 0));
  const instances = document.createExtension(EXTMeshGPUInstancing).createInstancedMesh();
  node.setExtension(
    'EXT_mesh_gpu_instancing',
    instances.setAttribute('TRANSLATION', document.createAccessor().setType('VEC3').setArray(offsets)),
  );
  return createGlbFile(document);
}

const compressedFiles = {
  draco: await createCompressedGlbFile(createTexturedCube().document, 'draco'),
  meshopt: await createCompressedGlbFile(createTexturedCube().document, 'meshopt'),
};

stubPhoneGlobals();

test('a .gltf with a byte-order mark and an upper-case extension is read with its side files', async () => {
  const [{ bytes }, ...sideFiles] = await createGltfFiles(createTexturedCube().document);
  const file = createTextFile('MODEL.GLTF', `\uFEFF${new TextDecoder().decode(bytes)}\r\n`);
  expect(await readModel([...sideFiles, file])).toMatchObject({ triangles: 12, warnings: [] });
});

test('a .gltf without its .bin is refused with the name of that file', async () => {
  const [file] = await createGltfFiles(createGltfDocument().document);
  await expect(readModel([file])).rejects.toThrow('Could not read file. “model.bin” is missing.');
});

test('a texture inside a .glb is read, and stored, without a Blob', async () => {
  const model = await readModel([await createGlbFile(createTexturedCube().document)]);
  const stored = await readModel([{ name: 'stored.glb', bytes: writeModelGlb(model) }]);
  expect(stored.object.children[0].material.map.image.bytes).toEqual(TEXTURE_BYTES);
});

test('a texture transform is applied to the coordinates', async () => {
  const { document, material } = createTexturedCube();
  const transform = document
    .createExtension(KHRTextureTransform)
    .createTransform()
    .setScale([4, 2])
    .setOffset([1, 0]);
  material.getBaseColorTextureInfo().setExtension('KHR_texture_transform', transform);
  const [{ uvs }] = (await readModel([await createGlbFile(document)])).chunks;
  expect([...uvs.subarray(0, 6)]).toEqual([1, 2, 1, 0, 5, 2]);
});

describe('an address inside the file is never fetched', () => {
  test('for a texture', async () => {
    const files = await createGltfFiles(
      createTexturedCube().document,
      (json) => (json.images[0].uri = 'https://files.invalid/remote.png'),
    );
    expect((await readModel(files)).warnings).toEqual([expect.stringContaining('“remote.png” is missing')]);
    expect(fetch).not.toHaveBeenCalled();
  });

  test('for a buffer', async () => {
    const files = await createGltfFiles(
      createGltfDocument().document,
      (json) => (json.buffers[0].uri = 'https://files.invalid/remote.bin'),
    );
    await expect(readModel(files)).rejects.toThrow('Could not read file. “remote.bin” is missing.');
    expect(fetch).not.toHaveBeenCalled();
  });
});

describe.each(['draco', 'meshopt'])('a %s model', (codec) => {
  test('is decoded without a Worker or WebAssembly', async () => {
    const { object, chunks } = await readModel([compressedFiles[codec]]);
    expect(measureMeshVolume(toWorldMesh(object))).toBeCloseTo(1, 3);
    expect(chunks[0].uvs).toHaveLength(24 * 2);
  });

  test('is stored without any extension', async () => {
    const { json } = await gltfIo.binaryToJSON(writeModelGlb(await readModel([compressedFiles[codec]])));
    expect(json.extensionsUsed).toBeUndefined();
  });
});

test('a mirrored cube faces outward', async () => {
  const { document, node } = createGltfDocument();
  node.setScale([-2, 1, 1]);
  const { object } = await readModel([await createGlbFile(document)]);
  expect(measureMeshVolume(toWorldMesh(object))).toBeCloseTo(2, 6);
});

test('instances are expanded, across several chunks', async () => {
  const { object, triangles, chunks } = await readModel([await createInstancedCubes(2000)]);
  expect({ triangles, chunkCount: chunks.length }).toEqual({ triangles: 24_000, chunkCount: 2 });
  expect(measureMeshVolume(toWorldMesh(object))).toBeCloseTo(2000, 3);
});

test('instances count toward the triangle limit', async () => {
  await expect(readModel([await createInstancedCubes(41_667)])).rejects.toThrow('limit of 500,000 triangles');
});

test.each([
  ['a node that is its own child', (json) => (json.nodes[0].children = [0]), 'Could not read file.'],
  [
    'an index past its vertices',
    (json) => (json.accessors[json.meshes[0].primitives[0].attributes.POSITION].count = 3),
    'Could not read file.',
  ],
  ['version 1.0', (json) => (json.asset.version = '1.0'), 'Export it again as glTF 2.0.'],
  ['only lines', (json) => (json.meshes[0].primitives[0].mode = 1), 'This file has no surfaces.'],
])('a file with %s is refused', async (_, editJson, message) => {
  await expect(readModel(await createGltfFiles(createGltfDocument().document, editJson))).rejects.toThrow(
    message,
  );
});
