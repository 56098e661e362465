import { ImportError, readModel, writeModelGlb } from '@basswood/formats/model';
import { SphereGeometry } from 'three';
import { expect, test } from 'vitest';
import { createRandom } from '../../support/buildings';
import {
  createCompressedGlbFile,
  createGlbFile,
  createGltfDocument,
  createGltfFiles,
  createTextFile,
  CUBE_OBJ,
} from '../../support/model-files';
import { stubPhoneGlobals } from '../../support/phone-globals';

const CORRUPTION_COUNT = 60;
const CUBE_FILE = createTextFile('cube.obj', CUBE_OBJ);

const createSphere = () => createGltfDocument(new SphereGeometry(1, 8, 6)).document;

const fixtures = {
  obj: [
    createTextFile('cube.obj', `mtllib cube.mtl\nusemtl a\n${CUBE_OBJ}`),
    createTextFile('cube.mtl', 'newmtl a\nKd 1 0.5 0\nmap_Kd -s 1 1 a.png'),
  ],
  gltf: await createGltfFiles(createSphere()),
  glb: [await createGlbFile(createSphere())],
  draco: [await createCompressedGlbFile(createSphere(), 'draco')],
  meshopt: [await createCompressedGlbFile(createSphere(), 'meshopt')],
};

/** Truncates one file, or overwrites some of its bytes with random bytes or digits. */
function corruptFiles(files, seed: number) {
  const random = createRandom(seed);
  const chooseIndex = (length: number) => Math.floor(random.next() * length);
  const fileIndex = chooseIndex(files.length);
  let bytes = new Uint8Array(files[fileIndex].bytes);
  const digitOffsets = [...bytes.keys()].filter((offset) => bytes[offset] >= 0x30 && bytes[offset] <= 0x39);
  if (seed % 3 === 0) bytes = bytes.subarray(0, chooseIndex(bytes.length));
  for (let count = 0; count < 2; count++) {
    if (seed % 3 === 1) bytes[chooseIndex(bytes.length)] = chooseIndex(256);
    if (seed % 3 === 2) bytes[digitOffsets[chooseIndex(digitOffsets.length)]] = 0x30 + chooseIndex(10);
  }
  return files.with(fileIndex, { name: files[fileIndex].name, bytes });
}

stubPhoneGlobals();

test.each(Object.keys(fixtures))(
  'a corrupted %s file is refused, or gives a model that can be stored and reopened',
  async (name) => {
    for (let seed = 0; seed < CORRUPTION_COUNT; seed++) {
      const outcome = await readModel(corruptFiles(fixtures[name], seed)).catch((error) => error);
      if (outcome instanceof ImportError) continue;
      const stored = await readModel([{ name: 'stored.glb', bytes: writeModelGlb(outcome) }]);
      expect(stored.triangles, `seed ${seed}`).toBe(outcome.triangles);
    }
  },
);

test('a model over 50 MB with its side files is refused', async () => {
  await expect(
    readModel([CUBE_FILE, { name: 'site.png', bytes: new Uint8Array(50 * 1024 * 1024) }]),
  ).rejects.toThrow('This model is 51 MB. The limit is 50 MB.');
});

test('two models at once are refused', async () => {
  await expect(readModel([CUBE_FILE, ...fixtures.glb])).rejects.toThrow('Choose one model at a time');
});

test('another format is refused with the formats to use', async () => {
  await expect(readModel([createTextFile('house.skp', '')])).rejects.toThrow('Choose one OBJ or glTF model');
});

test('aborting stops a long read at its first progress report', async () => {
  const controller = new AbortController();
  const fractions = [];
  const reading = readModel([createTextFile('long.obj', CUBE_OBJ.repeat(40_000))], {
    signal: controller.signal,
    onProgress(fraction) {
      fractions.push(fraction);
      controller.abort();
    },
  });
  await expect(reading).rejects.toThrow('aborted');
  expect(fractions).toHaveLength(1);
});
