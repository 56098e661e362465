import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { evaluateOption } from '@basswood/core/kernel';
import { completeTask } from '@basswood/core/tasks';
import { computeCoordinateBounds } from '@basswood/formats/geometry';
import { writeIfc } from '@basswood/formats/ifc';
import { listRevisionObjects } from '@basswood/formats/revision';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { buildPluginPackages } from '../../scripts/plugin-packages';
import { startServerWithoutMap } from '../server/fixtures';
import { startBim360StandIn } from '../stand-ins/bim360';
import { createTestVolume } from '../support/buildings';
import { translateVolume } from '../support/massing-edits';
import { measureMeshVolume } from '../support/mesh';
import { createAsymmetricModel, matchLengths, summarizeVolumes } from '../support/plugin-model';
import { createPublishedScene, STROKE } from '../support/plugin-scene';
import { installPlugins } from './installed-plugins';

const PUSH_MESSAGE = 'Pushed rev 2. Editable volumes: 7. Reference meshes: 0.';
const NAMES = { wall: 'Wall', door: 'Door', slab: 'Slab', tower: 'Tower', canopy: 'Canopy', sofa: 'Sofa' };

const HOSTS = [
  {
    host: 'revit',
    metresPerUnit: 0.3048,
    forms: {
      wall: 'Wall with 2 openings',
      door: 'OST_Doors family',
      slab: 'Floor',
      tower: 'OST_GenericModel family with FreeFormElement',
      canopy: 'OST_GenericModel family with Extrusion',
      sofa: 'OST_Furniture family',
    },
  },
  {
    host: 'rhino',
    metresPerUnit: 0.001,
    forms: {
      wall: 'Extrusion',
      door: 'Mesh',
      slab: 'Extrusion',
      tower: 'Brep',
      canopy: 'Extrusion',
      sofa: 'Mesh',
    },
  },
  {
    host: 'sketchup',
    metresPerUnit: 0.0254,
    forms: { ...NAMES, wall: 'Wall with 14 faces', slab: 'Slab with 12 faces', tower: 'Tower with 11 faces' },
  },
  {
    host: 'unity',
    metresPerUnit: 1,
    isYUp: true,
    forms: Object.fromEntries(
      Object.entries(NAMES).map(([id, name]) => [id, `${name} with saved mesh, collider and material`]),
    ),
  },
];

let directory: string;
let server;
let plugins;

beforeAll(async () => {
  directory = await mkdtemp(join(tmpdir(), 'basswood-plugins-'));
  const pluginsDirectory = join(directory, 'downloads');
  await buildPluginPackages(pluginsDirectory);
  server = await startServerWithoutMap({ pluginsDirectory });
  plugins = await installPlugins(server.url, directory);
});

afterAll(async () => {
  await server.stop();
  await rm(directory, { recursive: true });
});

/** The model after the hosts' "Edit" step. */
function createEditedModel(annexeId: string) {
  return [
    ...createAsymmetricModel().map((volume) =>
      volume.id === 'sofa' ? translateVolume(volume, [1.5, 0.25, 0]) : volume,
    ),
    createTestVolume({ id: annexeId, name: 'Annexe à l’est', position: [20, 5, 1], size: [2, 3, 4] }),
  ];
}

function expectEditedModel(volumes) {
  const annexe = volumes.find(({ name }) => name === 'Annexe à l’est');
  expect(summarizeVolumes(volumes)).toEqual(
    summarizeVolumes(createEditedModel(annexe.lineageId), matchLengths),
  );
}

/** The volume is positive when the triangles face outward, in left-handed Unity too. */
function measureHostObject({ form, coordinates }, { metresPerUnit, isYUp }) {
  const positions = coordinates.map((value) => value * metresPerUnit);
  const { min, max } = computeCoordinateBounds(positions);
  return {
    form,
    bounds: [min, max].flatMap(([x, y, z]) => (isYUp ? [x, z, y] : [x, y, z])),
    volume: measureMeshVolume({ positions, indices: [...Array(positions.length / 3).keys()] }),
  };
}

describe.each(HOSTS)('$host', ({ host, forms, ...axes }) => {
  test('a pull adds each object in its native form, size and winding, as one undo step', async () => {
    const { key } = await createPublishedScene(server);
    const report = await plugins.runHost(host, ` ${key}\n`, ['Connect', 'Pull']);

    expect(report).toMatchObject({ messages: ['Connected.', 'Pulled rev 1.'], undoStepCount: 1 });
    expect(report.objects).toHaveLength(6);
    const solid = evaluateOption(createAsymmetricModel());
    for (const [id, form] of Object.entries(forms)) {
      const mesh = solid.toVolumeMesh(id);
      const { min, max } = computeCoordinateBounds(mesh.positions);
      expect(report.objects.map((object) => measureHostObject(object, axes))).toContainEqual({
        form: expect.stringContaining(form),
        bounds: matchLengths([...min, ...max]),
        volume: expect.closeTo(measureMeshVolume(mesh), 3),
      });
    }
  });

  test('an edited model comes back with its sizes, cuts, glue and program', async () => {
    const scene = await createPublishedScene(server);
    const { messages } = await plugins.runHost(host, scene.key, ['Connect', 'Pull', 'Edit', 'Push']);

    expect(messages.at(-1)).toBe(PUSH_MESSAGE);
    expectEditedModel((await scene.pullIntoApp(2)).volumes);
  });

  test('a truncated key is refused and not stored', async () => {
    const { key } = await createPublishedScene(server);
    const { messages } = await plugins.runHost(host, key.slice(0, -1), ['Connect', 'Pull']);
    expect(messages).toEqual([
      expect.stringContaining('not a whole Basswood key'),
      'Connect to a scene first.',
    ]);
  });

  test('the reason for a refused push is shown', async () => {
    const { key } = await createPublishedScene(server);
    const { messages } = await plugins.runHost(host, key, ['Connect', 'Push']);
    expect(messages.at(-1)).toBe('Select something to push first.');
  });
});

test('a wall that Revit refuses is rolled back, added as a family and reported', async () => {
  const { key } = await createPublishedScene(server);
  const { messages, objects } = await plugins.runHost('revit', key, ['Connect', 'RefuseOpenings', 'Pull']);

  expect(messages.at(-1)).toContain('Wall came in a simpler form: The opening is not valid.');
  expect(objects).toHaveLength(6);
});

test.each(['rhino', 'sketchup'])('%s returns sketch lines', async (host) => {
  const scene = await createPublishedScene(server);
  await plugins.runHost(host, scene.key, ['Connect', 'Pull', 'Push']);
  expect((await scene.pullIntoApp(2)).strokes).toMatchObject([
    { ...STROKE, points: STROKE.points.map(matchLengths) },
  ]);
});

describe('bim360', () => {
  async function setUpCommand(settingOverrides = {}) {
    const docs = await startBim360StandIn();
    onTestFinished(docs.stop);
    const scene = await createPublishedScene(server);
    return {
      docs,
      scene,
      runCommand: await plugins.connectBim360(scene.key, { ...docs.settings, ...settingOverrides }),
    };
  }

  test('an unchanged file comes back as the published model', async () => {
    const { scene, runCommand } = await setUpCommand();
    expect(await runCommand('pull', 'Pavilion.ifc')).toBe('Pulled rev 1.');
    await runCommand('push', 'Pavilion.ifc');
    expect(summarizeVolumes((await scene.pullIntoApp(2)).volumes)).toEqual(
      summarizeVolumes(createAsymmetricModel(), matchLengths),
    );
  });

  test('an edited version comes back with its sizes, cuts, glue and program', async () => {
    const { docs, scene, runCommand } = await setUpCommand();
    await runCommand('pull', 'Pavilion.ifc');
    const objects = completeTask(listRevisionObjects(createEditedModel('annexe'), []));
    docs.files
      .get('Pavilion.ifc')
      .push(writeIfc({ sceneId: scene.sceneId, number: 1, optionName: 'Edited', objects }, new Date()));

    expect(await runCommand('push', 'Pavilion.ifc')).toBe(PUSH_MESSAGE);
    expectEditedModel((await scene.pullIntoApp(2)).volumes);
  });

  test('a second pull adds a version to the same file', async () => {
    const { docs, runCommand } = await setUpCommand();
    await runCommand('pull', 'Pavilion.ifc');
    await runCommand('pull', 'Pavilion.ifc', '1');
    expect(docs.files.get('Pavilion.ifc')).toEqual(Array(2).fill(expect.stringContaining('IFCWALL(')));
  });

  test('the base address has no default', async () => {
    const { runCommand } = await setUpCommand({ APS_BASE_URL: undefined });
    await expect(runCommand('pull', 'Pavilion.ifc')).rejects.toThrow('APS_BASE_URL must be the address');
  });

  test("the service's reason for a refusal is shown", async () => {
    const { runCommand } = await setUpCommand({ APS_CLIENT_SECRET: 'wrong' });
    await expect(runCommand('pull', 'Pavilion.ifc')).rejects.toThrow(
      '401: The client credentials are invalid.',
    );
  });
});
