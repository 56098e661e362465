import {
  test as baseTest,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { startLocalIdentityProvider } from '../../stand-ins/identity-provider';
import { startTestServer, type TestServer, type TestUser } from '../../support/server';
import { EditorDriver, type OpenEditorOptions } from './editor-driver';

interface TestFixtures {
  createUser(displayName: string): Promise<TestUser>;
  /** Opens another person's browser, of the project's device unless `options` says otherwise. */
  createPage(options?: BrowserContextOptions): Promise<Page>;
  /** Opens a scene, signed in, in `options.page` or else in the test's own page. */
  openEditor(
    user: TestUser,
    sceneId: string,
    options?: OpenEditorOptions & { page?: Page },
  ): Promise<EditorDriver>;
  /** Uncaught errors of every page. A test fails unless this ends empty. */
  pageErrors: string[];
}

export const test = baseTest.extend<TestFixtures, { server: TestServer }>({
  server: [
    async ({}, provide) => {
      const identityProvider = await startLocalIdentityProvider();
      const server = await startTestServer({
        webDirectory: process.env.E2E_WEB_DIRECTORY,
        services: { identityProviders: [identityProvider.provider] },
      });
      await provide(server);
      await server.stop();
      await identityProvider.stop();
    },
    { scope: 'worker' },
  ],

  pageErrors: [
    async ({ context }, provide) => {
      const errors: string[] = [];
      context.on('weberror', (webError) => errors.push(String(webError.error().stack)));
      await provide(errors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],

  createUser: async ({ server }, provide) => {
    await provide((displayName) => server.signIn(`${randomUUID()}@example.com`, displayName));
  },

  createPage: async ({ browser, pageErrors }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (options) => {
      const context = await browser.newContext(options);
      context.on('weberror', (webError) => pageErrors.push(String(webError.error().stack)));
      contexts.push(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  openEditor: async ({ page, server }, provide) => {
    await provide((user, sceneId, options) =>
      EditorDriver.open(options?.page ?? page, server.url, user, sceneId, options),
    );
  },
});

export { expect };
