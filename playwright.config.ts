import { defineConfig } from '@playwright/test';
import { DEVICES, getLaunchOptions } from './test/e2e/support/browser';

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/support/global-setup.ts',
  // Software rendering draws only a few frames a second on a small machine.
  timeout: 240_000,
  expect: { timeout: 30_000 },
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: { launchOptions: getLaunchOptions(), actionTimeout: 30_000, screenshot: 'only-on-failure' },
  projects: Object.entries(DEVICES).map(([name, use]) => ({ name, use })),
});
