import { cp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'tsup';
import { MAP_DATA_DIRECTORY, MIGRATIONS_DIRECTORY, ROOT_DIRECTORY } from './directories';
import { buildPluginPackages } from './plugin-packages';
import { precompressDirectory } from './precompress';

/** Bundled CommonJS dependencies load Node's modules with `require`, which an ES module lacks. */
const REQUIRE_BANNER = "const require = (await import('node:module')).createRequire(import.meta.url);";

/** Replaces `outputDirectory` with a server that needs only Node, and that serves a copy of `webDirectory`. */
export async function buildDistribution(outputDirectory: string, webDirectory: string): Promise<void> {
  await rm(outputDirectory, { recursive: true, force: true });
  await build({
    entry: {
      server: join(ROOT_DIRECTORY, 'packages/server/src/main.ts'),
      'map-add': join(ROOT_DIRECTORY, 'packages/server/src/map/add-district-command.ts'),
    },
    outDir: outputDirectory,
    outExtension: () => ({ js: '.mjs' }),
    format: 'esm',
    target: 'node20',
    noExternal: [/./],
    splitting: false,
    banner: { js: REQUIRE_BANNER },
    config: false,
    silent: true,
  });
  await cp(MIGRATIONS_DIRECTORY, join(outputDirectory, 'migrations'), { recursive: true });
  await cp(MAP_DATA_DIRECTORY, join(outputDirectory, 'map-data'), { recursive: true });
  await cp(webDirectory, join(outputDirectory, 'web'), { recursive: true });
  await buildPluginPackages(join(outputDirectory, 'plugins'));
  await precompressDirectory(join(outputDirectory, 'web'));
}
