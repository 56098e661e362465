import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '~': fileURLToPath(new URL('./packages/expo/src', import.meta.url)) } },
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['test/**/*.test.ts'],
          exclude: ['test/{e2e,phone,outside,plugins}/**'],
        },
      },
      { extends: true, test: { name: 'outside', include: ['test/outside/**/*.test.ts'] } },
      { extends: true, test: { name: 'plugins', include: ['test/plugins/**/*.test.ts'] } },
    ],
  },
});
