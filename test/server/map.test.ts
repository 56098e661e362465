import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { getOrigin } from '@basswood/core/math';
import { listOptionContext, type Edit } from '@basswood/core/records';
import { createDemolitionEdit, listContextVolumes } from '@basswood/core/site';
import { createSunStudyFields } from '@basswood/core/sun';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { addDistrict } from '../../packages/server/src/map/districts';
import { createRectangle } from '../support/buildings';
import { createCollection, createSquareFeature, TEST_ORIGIN } from '../support/geojson';
import { runMapAdd } from '../support/map-command';
import { startTestServer, type TestServer, type TestUser } from '../support/server';
import { HELSINKI } from '../support/sun';
import { createUser, matchApiError } from './fixtures';

const NEW_YORK = { lat: 40.7075, lon: -74.01 };

let server: TestServer;
let user: TestUser;

function addFeatures(name: string, ...features: unknown[]) {
  return addDistrict(server.context.db, {
    name,
    text: JSON.stringify(createCollection(...features)),
    hash: name,
  });
}

async function createScene() {
  const options = ['A', 'B'].map((name) => ({ name, volumes: [] }));
  const { sceneId, optionIds } = await server.seedScene(user, { name: 'Site', options });
  const readDocument = () => server.context.hub.readDocument(sceneId);
  return {
    sceneId,
    optionIds,
    readDocument,
    listContext: async () => listContextVolumes(await readDocument()),
    applyEdit: (edit: Edit) => server.context.hub.applyServerEdits(sceneId, user.userId, [edit]),
    loadContext: (origin, radius = 200, isEmptyConfirmed = false) =>
      user.trpc.map.loadContext.mutate({ sceneId, origin, radius, isEmptyConfirmed }),
  };
}

beforeAll(async () => {
  server = await startTestServer();
  user = await createUser(server);
  await addFeatures('Equator', createSquareFeature(150));
});
afterAll(() => server.stop());

describe('loading context', () => {
  test('the bundled district is listed, and its center has buildings', async () => {
    const { lat, lon } = (await user.trpc.map.listDistricts.query()).find(
      ({ name }) => name === 'Helsinki centre',
    );
    const scene = await createScene();
    const result = await scene.loadContext({ lat, lon }, 100);

    expect(result).toEqual({ status: 'loaded', buildingCount: (await scene.listContext()).length });
    expect(result.buildingCount).toBeGreaterThan(5);
  });

  test('sets the origin where there are no buildings', async () => {
    const scene = await createScene();
    expect(await scene.loadContext(NEW_YORK)).toEqual({ status: 'loaded', buildingCount: 0 });
    expect((await scene.readDocument()).scene.geoOrigin).toEqual(NEW_YORK);
  });

  test('replaces the buildings of the previous site', async () => {
    const scene = await createScene();
    await scene.loadContext(HELSINKI, 100);
    await scene.loadContext(TEST_ORIGIN);
    expect(await scene.listContext()).toHaveLength(1);
  });

  test('an empty result changes nothing until it is confirmed', async () => {
    const scene = await createScene();
    await scene.loadContext(TEST_ORIGIN);

    expect(await scene.loadContext(NEW_YORK)).toEqual({ status: 'needsConfirmation' });
    expect((await scene.readDocument()).scene.geoOrigin).toEqual(TEST_ORIGIN);
    await scene.loadContext(NEW_YORK, 200, true);
    expect(await scene.listContext()).toEqual([]);
  });

  test('two loads at once leave the buildings of one site', async () => {
    const scene = await createScene();
    await Promise.allSettled([scene.loadContext(HELSINKI, 100), scene.loadContext(TEST_ORIGIN)]);
    const volumes = await scene.listContext();

    const { geoOrigin } = (await scene.readDocument()).scene;
    const { buildingCount } = await scene.loadContext(geoOrigin, geoOrigin.lat === 0 ? 200 : 100);
    expect(volumes).toHaveLength(buildingCount);
  });

  test.each([99, 501])('refuses a radius of %d m', async (radius) => {
    const scene = await createScene();
    await expect(scene.loadContext(HELSINKI, radius)).rejects.toMatchObject(
      matchApiError(400, 'The radius must be between 100 m and 500 m.'),
    );
  });

  test("turns the buildings to the scene's north", async () => {
    const scene = await createScene();
    await scene.applyEdit({ op: 'update', entity: 'scene', fields: { northAngle: 90 } });
    await scene.loadContext(TEST_ORIGIN);

    const [volume] = await scene.listContext();
    expect(getOrigin(volume.transform)).toEqual([expect.closeTo(0, 1), expect.closeTo(-150, 1), 0]);
  });

  test('finds a building across the antimeridian', async () => {
    await addFeatures('Taveuni', {
      geometry: { type: 'Polygon', coordinates: [createRectangle(-179.9995, -16.8, 1e-4, 1e-4)] },
    });
    const scene = await createScene();
    expect(await scene.loadContext({ lat: -16.8, lon: 179.9995 })).toMatchObject({ buildingCount: 1 });
  });

  test('a saved sun study keeps its clock time at a new site', async () => {
    const scene = await createScene();
    const fields = createSunStudyFields({ date: '2027-06-21', minutes: 900 }, 'Europe/Helsinki');
    await scene.applyEdit({ op: 'update', entity: 'sunStudy', fields });
    await scene.loadContext(NEW_YORK);

    expect((await scene.readDocument()).sunStudy).toMatchObject({
      dateTime: '2027-06-21T19:00:00.000Z',
      timeZone: 'America/New_York',
    });
  });
});

describe('changing a building', () => {
  test('a corrected height survives a load that leaves its building out', async () => {
    const scene = await createScene();
    await scene.loadContext(TEST_ORIGIN);
    const [{ id }] = await scene.listContext();
    await user.trpc.map.correctHeight.mutate({ sceneId: scene.sceneId, volumeId: id, height: 21 });
    await scene.loadContext(TEST_ORIGIN, 100, true);
    await scene.loadContext(TEST_ORIGIN);

    expect(await scene.listContext()).toMatchObject([{ id, dims: { z: 21 }, heightGuessed: false }]);
  });

  test('a height past the limit is refused and not remembered', async () => {
    const scene = await createScene();
    await scene.loadContext(TEST_ORIGIN);
    const [{ id }] = await scene.listContext();
    const correction = user.trpc.map.correctHeight.mutate({
      sceneId: scene.sceneId,
      volumeId: id,
      height: 2001,
    });

    await expect(correction).rejects.toMatchObject(matchApiError(400, expect.stringContaining('2,000 m')));
    await scene.loadContext(TEST_ORIGIN);
    expect(await scene.listContext()).toMatchObject([{ heightGuessed: true }]);
  });

  test('a demolition applies to one option, and survives removing and loading the context', async () => {
    const scene = await createScene();
    await scene.loadContext(TEST_ORIGIN);
    const [{ id }] = await scene.listContext();
    await scene.applyEdit(
      createDemolitionEdit((await scene.readDocument()).options.get(scene.optionIds[0]), id, true),
    );
    await user.trpc.map.clearContext.mutate({ sceneId: scene.sceneId });
    await scene.loadContext(TEST_ORIGIN, 300);

    const document = await scene.readDocument();
    expect(scene.optionIds.map((optionId) => listOptionContext(document, optionId).length)).toEqual([0, 1]);
  });
});

describe('adding a district', () => {
  test('twice adds nothing', async () => {
    const districts = await user.trpc.map.listDistricts.query();
    expect(await addFeatures('Equator', createSquareFeature(150))).toMatchObject({
      addedCount: 0,
      updatedCount: 0,
    });
    expect(await user.trpc.map.listDistricts.query()).toEqual(districts);
  });

  test('a stated height replaces a stored one, and a guess does not', async () => {
    await addFeatures('Far', createSquareFeature(9000, { height: 6 }));
    expect(await addFeatures('Far', createSquareFeature(9000, { height: 8 }))).toMatchObject({
      updatedCount: 1,
    });
    expect(await addFeatures('Far', createSquareFeature(9000))).toMatchObject({ updatedCount: 0 });
  });

  test('the command reads a file with a byte order mark, and reports what it skipped', async () => {
    const path = join(server.filesDirectory, 'old_harbour.geojson');
    await writeFile(
      path,
      `\uFEFF${JSON.stringify(createCollection(createSquareFeature(5000), { geometry: null }))}`,
    );

    expect(await runMapAdd(server.databaseUrl, path)).toMatch(
      /^Old harbour\n {2}Buildings added: 1\n.*1: The geometry is not a polygon\. Features: 2\n$/s,
    );
  });
});
