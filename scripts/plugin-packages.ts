import { createHash } from 'node:crypto';
import { cp, mkdir, mkdtemp, readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, posix, sep } from 'node:path';
import { build } from 'esbuild';
import { zipSync, type Zippable } from 'fflate';
import { create as createTarball } from 'tar';
import formatsManifest from '../packages/shared/formats/package.json' with { type: 'json' };
import { PLUGINS_DIRECTORY } from './directories';

/** Rhino finds a Python plugin by its directory's name, which repeats the id in __plugin__.py. */
const RHINO_DIRECTORY = 'Basswood {f747ca17-d29b-4bd2-88d1-52cb02624edf}/dev';

/** Each function fills a staging directory with the contents of its archive. */
const PACKAGES: Record<string, (stagingDirectory: string) => Promise<void>> = {
  'basswood-revit.zip': async (directory) => {
    await copySource('revit', join(directory, 'Basswood.extension'));
    await copySource('python', join(directory, 'Basswood.extension/lib'));
  },
  'basswood-rhino.zip': async (directory) => {
    await copySource('rhino', join(directory, RHINO_DIRECTORY));
    await copySource('python', join(directory, RHINO_DIRECTORY));
  },
  'basswood-sketchup.rbz': (directory) => copySource('sketchup', directory),
  'basswood-unity.tgz': async (directory) => {
    await copySource('unity', join(directory, 'package'));
    await writeUnityMetaFiles(join(directory, 'package'));
  },
  'basswood-bim360.tgz': (directory) => bundleBim360Command(join(directory, 'package')),
};

function copySource(name: string, destination: string): Promise<void> {
  return cp(join(PLUGINS_DIRECTORY, name), destination, { recursive: true });
}

/** Returns the relative path of each file and directory, with forward slashes. */
async function listPaths(directory: string): Promise<string[]> {
  return (await readdir(directory, { recursive: true })).map((path) => path.replaceAll(sep, posix.sep));
}

/** Unity ignores a packaged asset without a .meta file. Scenes refer to scripts by GUID, so each must be stable. */
async function writeUnityMetaFiles(directory: string): Promise<void> {
  for (const path of await listPaths(directory)) {
    const guid = createHash('md5').update(`app.basswood.revisions/${path}`).digest('hex');
    await writeFile(join(directory, `${path}.meta`), `fileFormatVersion: 2\nguid: ${guid}\n`);
  }
}

async function bundleBim360Command(directory: string): Promise<void> {
  await build({
    entryPoints: [join(PLUGINS_DIRECTORY, 'bim360/main.ts')],
    outfile: join(directory, 'main.mjs'),
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: ['web-ifc'],
  });
  const manifest = {
    name: 'basswood-bim360',
    version: formatsManifest.version,
    private: true,
    bin: 'main.mjs',
    engines: { node: '>=20' },
    dependencies: { 'web-ifc': formatsManifest.dependencies['web-ifc'] },
  };
  await writeFile(join(directory, 'package.json'), JSON.stringify(manifest, null, 2));
}

async function writeArchive(directory: string, archivePath: string): Promise<void> {
  if (archivePath.endsWith('.tgz'))
    return createTarball({ cwd: directory, file: archivePath, gzip: true, portable: true }, ['package']);
  const files: Zippable = {};
  for (const path of await listPaths(directory)) {
    if ((await stat(join(directory, path))).isFile()) files[path] = await readFile(join(directory, path));
  }
  await writeFile(archivePath, zipSync(files));
}

/** Writes each plugin to `outputDirectory`, in its host's package format. */
export async function buildPluginPackages(outputDirectory: string): Promise<void> {
  await mkdir(outputDirectory, { recursive: true });
  for (const [fileName, stageFiles] of Object.entries(PACKAGES)) {
    const stagingDirectory = await mkdtemp(join(tmpdir(), 'basswood-plugin-'));
    try {
      await stageFiles(stagingDirectory);
      await writeArchive(stagingDirectory, join(outputDirectory, fileName));
    } finally {
      await rm(stagingDirectory, { recursive: true });
    }
  }
}
