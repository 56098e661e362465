import { PROGRAM_COLORS } from '@basswood/config/tokens';
import { evaluateOption } from '@basswood/core/kernel';
import { MAP_CREDIT } from '@basswood/core/site';
import { completeTask } from '@basswood/core/tasks';
import { readModel } from '@basswood/formats';
import { collectExportContents, writeGlbExport, writeObjExport } from '@basswood/formats/export';
import { strFromU8, unzipSync } from 'fflate';
import { validateBytes } from 'gltf-validator';
import { Color } from 'three';
import { describe, expect, test } from 'vitest';
import { createDocument } from '../core/options/scene-document';
import { createBlock, createCut } from '../core/program/massings';
import { createFlat, createTestVolume } from '../support/buildings';
import { countOpenEdges, measureMeshVolume } from '../support/mesh';
import { gltfIo } from '../support/model-files';
import { toWorldMesh } from '../support/model-measurements';
import { stubPhoneGlobals } from '../support/phone-globals';

const BLOCK_WITH_SHAFT = [createBlock(), createCut([3, 3, 0], [4, 4, 9])];
const STROKE = {
  id: 'stroke',
  optionId: 'option-1',
  points: [
    [0, 0, 0],
    [1, 2, 3],
  ],
  color: '#112233',
  width: 2,
};
const SITE = [
  ...BLOCK_WITH_SHAFT,
  createBlock({ position: [20, 0, 0] }),
  createTestVolume({ position: [4, 4, 4], name: 'Cut away' }),
  createTestVolume({ componentType: 'furniture-table', position: [12, 0, 0] }),
  createTestVolume({ kind: 'context', position: [0, 30, 0] }),
];
const EVERYTHING = { hasComponents: true, hasStrokes: true, hasContext: true };

function collectContents(volumes, settings = {}) {
  return completeTask(
    collectExportContents(createDocument({ volumes, strokes: [STROKE] }), 'option-1', settings),
  );
}

function unzipObjExport(contents) {
  return unzipSync(completeTask(writeObjExport(contents, 'Site A')));
}

const exporters = {
  glTF: (contents) => [{ name: 'site.glb', bytes: writeGlbExport(contents) }],
  OBJ: (contents) => Object.entries(unzipObjExport(contents)).map(([name, bytes]) => ({ name, bytes })),
};

stubPhoneGlobals();

describe.each(Object.entries(exporters))('%s', (_, writeFiles) => {
  const exportAndRead = (volumes, settings?) => readModel(writeFiles(collectContents(volumes, settings)));

  test('keeps the volume, with cuts applied', async () => {
    const { object } = await exportAndRead(BLOCK_WITH_SHAFT, EVERYTHING);
    expect(measureMeshVolume(toWorldMesh(object))).toBeCloseTo(756, 4);
  });

  test('is in metres with Y up and north along -Z, also far from the origin', async () => {
    const { bounds } = await exportAndRead([
      createTestVolume({ position: [5000.001, 8000.002, 1], size: [2, 3, 4] }),
    ]);
    expect([...bounds.min, ...bounds.max]).toEqual(
      [5000.001, 1, -8003.002, 5002.001, 5, -8000.002].map((value) => expect.closeTo(value, 5)),
    );
  });

  test('keeps the color', async () => {
    const { chunks } = await exportAndRead(BLOCK_WITH_SHAFT);
    expect(new Color().fromArray(chunks[0].material.color).getHex()).toBe(
      new Color(PROGRAM_COLORS.Office).getHex(),
    );
  });

  test('writes a mirrored cube with its faces outward', async () => {
    const { object } = await exportAndRead([
      createTestVolume({
        profile: [
          [0, 0],
          [-1, 0],
          [-1, 1],
          [0, 1],
        ],
      }),
    ]);
    expect(measureMeshVolume(toWorldMesh(object))).toBeCloseTo(1, 6);
  });

  test('counts overlaps once in a merged solid', async () => {
    const { volumes } = createFlat(7);
    const { object } = await exportAndRead(volumes, { isMerged: true });
    expect(measureMeshVolume(toWorldMesh(object))).toBeCloseTo(evaluateOption(volumes).measureVolume(), 3);
  });
});

test.each([false, true])('a GLB passes the Khronos validator (merged: %s)', async (isMerged) => {
  const { issues } = await validateBytes(writeGlbExport(collectContents(SITE, { ...EVERYTHING, isMerged })));
  expect(issues.messages).toEqual([]);
});

test('a GLB has a uniquely named node for each volume that remains', async () => {
  const document = await gltfIo.readBinary(writeGlbExport(collectContents(SITE, EVERYTHING)));
  expect(
    document
      .getRoot()
      .listNodes()
      .map((node) => node.getName()),
  ).toEqual(['Box', 'Box 2', 'Table', 'Building', 'Sketch line 1']);
});

test('every object in the GLB of a flat is closed', async () => {
  const document = await gltfIo.readBinary(
    writeGlbExport(collectContents(createFlat(3).volumes, { hasComponents: true })),
  );
  const openEdgeCounts = document
    .getRoot()
    .listMeshes()
    .map((mesh) => {
      const [primitive] = mesh.listPrimitives();
      return countOpenEdges({
        positions: primitive.getAttribute('POSITION').getArray(),
        indices: primitive.getIndices().getArray(),
      });
    });
  expect(new Set(openEdgeCounts)).toEqual(new Set([0]));
});

test('components, strokes and context are left out unless asked for', () => {
  expect(collectContents(SITE)).toMatchObject({
    objects: [{ name: 'Box' }, { name: 'Box 2' }],
    strokes: [],
    credit: undefined,
  });
});

test('both formats credit the map when they hold context', async () => {
  const contents = collectContents(SITE, { hasContext: true });
  expect((await gltfIo.binaryToJSON(writeGlbExport(contents))).json.asset.copyright).toBe(MAP_CREDIT);
  expect(strFromU8(unzipObjExport(contents)['Site_A.obj'])).toContain(`# ${MAP_CREDIT}\n`);
});

test('names stay single, distinct words in an OBJ', () => {
  const volumes = ['Flat #1\\', 'East wing', 'East_wing'].map((name) => createTestVolume({ name }));
  const text = strFromU8(unzipObjExport(collectContents(volumes))['Site_A.obj']);
  expect(text.match(/^o .*/gm)).toEqual(['o Flat_1_', 'o East_wing', 'o East_wing_2']);
});
