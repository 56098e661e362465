import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildDistribution } from '../../scripts/distribution';
import { createProductionSettings, startBuiltServer } from '../support/built-server';
import { createTestDatabase } from '../support/database';
import { startSmtpServer } from '../support/smtp-server';
import { test as baseTest, expect } from './support/fixtures';
import { runMainJob } from './support/main-job';

/** The server is a distribution outside the checkout, which sends its codes over SMTP. */
const test = baseTest.extend({
  server: [
    async ({}, provide) => {
      const temporaryDirectory = await mkdtemp(join(tmpdir(), 'basswood-production-'));
      const distributionDirectory = join(temporaryDirectory, 'dist');
      await buildDistribution(distributionDirectory, process.env.E2E_WEB_DIRECTORY);
      const [database, smtpServer] = await Promise.all([createTestDatabase(), startSmtpServer()]);
      const settings = createProductionSettings(
        database.url,
        smtpServer.url,
        join(temporaryDirectory, 'files'),
      );
      let server = await startBuiltServer(distributionDirectory, settings);

      await provide({
        url: server.url,
        mailer: smtpServer.inbox,
        async restart() {
          expect(await server.stop()).toBe(0);
          server = await startBuiltServer(distributionDirectory, {
            ...settings,
            PORT: new URL(server.url).port,
          });
        },
      });

      await server.stop();
      await Promise.all([database.drop(), smtpServer.stop(), rm(temporaryDirectory, { recursive: true })]);
    },
    { scope: 'worker' },
  ],
});

test.skip(({ hasTouch }) => hasTouch, 'The distribution is the same for every device.');

test('the distribution runs the main job within its security policies', async ({
  page,
  server,
  createPage,
}) => {
  const violations: string[] = [];
  page.on('console', (message) => {
    if (/(Content Security|Permissions)[ -]Policy/i.test(message.text())) violations.push(message.text());
  });

  await runMainJob(server, page, await createPage());

  expect(violations).toEqual([]);
});

test('the web app holds no test login or stand-in', async () => {
  const webDirectory = process.env.E2E_WEB_DIRECTORY;
  const scriptPaths = (await readdir(webDirectory, { recursive: true })).filter((path) =>
    path.endsWith('.js'),
  );
  expect(scriptPaths).not.toEqual([]);
  for (const path of scriptPaths) {
    const script = await readFile(join(webDirectory, path), 'utf8');
    expect(script.match(/basswood\.test|Studio ID|getLatestCode|TOKEN_SECRET/g)).toBeNull();
  }
});
