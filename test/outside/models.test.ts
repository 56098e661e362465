import { readModel } from '@basswood/formats';
import { getDisplaySize, readImage, removeExif } from '@basswood/formats/image';
import { writeModelGlb } from '@basswood/formats/model';
import { validateBytes } from 'gltf-validator';
import { readdirSync, readFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { Box3 } from 'three';
import { describe, expect, test } from 'vitest';
import { measureMeshArea } from '../support/mesh';
import { toWorldMesh } from '../support/model-measurements';
import { stubPhoneGlobals } from '../support/phone-globals';
import { DATA_DIRECTORY } from './data-directory';

const MODELS_DIRECTORY = join(DATA_DIRECTORY, 'models');
const TOLERANCE = 1e-4;
const entries = JSON.parse(readFileSync(join(MODELS_DIRECTORY, 'expected.json'), 'utf8')).models;

function readSiblingFiles(path: string) {
  const directory = join(MODELS_DIRECTORY, dirname(path));
  return readdirSync(directory).map((name) => ({ name, bytes: readFileSync(join(directory, name)) }));
}

function expectClose(actual: number, expected: number) {
  expect(Math.abs(actual - expected)).toBeLessThanOrEqual(TOLERANCE * Math.max(1, Math.abs(expected)));
}

function expectGeometry({ object, triangles }, entry) {
  const box = new Box3().setFromObject(object, true);
  expect(triangles).toBe(entry.triangles);
  for (const side of ['min', 'max']) {
    entry.bbox[side].forEach((value, axis) => expectClose(box[side].getComponent(axis), value));
  }
  if (entry.surface_area) expectClose(measureMeshArea(toWorldMesh(object)), entry.surface_area);
}

stubPhoneGlobals();

describe.each(entries.filter((entry) => entry.triangles > 0))('$name', (entry) => {
  test('has the expected triangles, bounds and area', async () => {
    expectGeometry(await readModel(readSiblingFiles(entry.file)), entry);
  });

  test('warns of exactly its missing side files', async () => {
    const { warnings } = await readModel(readSiblingFiles(entry.file));
    expect(warnings).toEqual(
      (entry.missing_side_files ?? []).map((path) => expect.stringContaining(basename(path))),
    );
  });

  test('is stored as one valid GLB with the same geometry', async () => {
    const bytes = writeModelGlb(await readModel(readSiblingFiles(entry.file)));
    expect((await validateBytes(bytes)).issues.numErrors).toBe(0);
    expectGeometry(await readModel([{ name: 'stored.glb', bytes }]), entry);
  });
});

test.each(entries.filter((entry) => entry.triangles === 0))(
  '$name is refused for having no surfaces',
  async (entry) => {
    await expect(readModel(readSiblingFiles(entry.file))).rejects.toThrow('no surfaces');
  },
);

test.each([
  'gltf-chair',
  'gltf-embedded',
  'gltf-negative-scale',
  'gltf-spaces',
  'gltf-unicode',
  'obj-backslash-textures',
])('%s is textured', async (name) => {
  const { object } = await readModel(readSiblingFiles(entries.find((entry) => entry.name === name).file));
  expect(object.children.some((mesh) => mesh.material.map?.image.width > 0)).toBe(true);
});

describe.each(entries.filter((entry) => entry.display_size))('$name', (entry) => {
  const { value: image } = readImage(readFileSync(join(MODELS_DIRECTORY, entry.file)));

  test('has the expected upright size', () => {
    expect(getDisplaySize(image)).toEqual({ width: entry.display_size[0], height: entry.display_size[1] });
  });

  test('reaches the decoder without an orientation', () => {
    const [width, height] = entry.stored_size;
    expect(readImage(removeExif(image)).value).toMatchObject({ width, height, orientation: 1 });
  });
});
