import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { evaluateOption } from '@basswood/core/kernel';
import { listContextVolumes } from '@basswood/core/site';
import { contextVolumes } from '@basswood/formats/map';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { runMapAdd } from '../support/map-command';
import { startTestServer, type TestServer } from '../support/server';
import { DATA_DIRECTORY } from './data-directory';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

describe.each([
  ['new-york-lower-manhattan', { lat: 40.7075, lon: -74.01 }, 1500],
  ['sydney-cbd', { lat: -33.866, lon: 151.208 }, 500],
])('%s', (name, origin, minBuildingCount) => {
  const path = join(DATA_DIRECTORY, 'map', `${name}.geojson`);
  let firstReport: string;
  beforeAll(async () => void (firstReport = await runMapAdd(server.databaseUrl, path)));

  test('skips only its one repeated footprint', () => {
    expect(firstReport).toMatch(/Skipped: 1\n +1: An earlier feature has the same footprint/);
  });

  test('adds nothing the second time', async () => {
    expect(await runMapAdd(server.databaseUrl, path)).toContain('Buildings added: 0\n  Heights updated: 0');
  });

  test('loads the same valid buildings as reading the file directly', async () => {
    const user = await server.signIn(`${name}@example.com`, 'Aino');
    const { sceneId } = await server.seedScene(user, { name, mapContext: { origin, radius: 500 } });
    const volumes = listContextVolumes(await server.context.hub.readDocument(sceneId));

    expect(volumes.length).toBeGreaterThan(minBuildingCount);
    expect(volumes).toHaveLength(contextVolumes(JSON.parse(readFileSync(path, 'utf8')), origin, 500).length);
    expect([...evaluateOption(volumes).failures]).toEqual([]);
  });
});
