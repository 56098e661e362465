import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

const COMPRESSIBLE_FILE_PATTERN = /\.(css|html|ico|js|json|svg|ttf)$/;

/** Writes `NAME.br` and `NAME.gz` next to each compressible file under `directory`. */
export async function precompressDirectory(directory: string): Promise<void> {
  const paths = await readdir(directory, { recursive: true });
  const compressiblePaths = paths.filter((path) => COMPRESSIBLE_FILE_PATTERN.test(path));
  await Promise.all(compressiblePaths.map((path) => precompressFile(join(directory, path))));
}

async function precompressFile(path: string): Promise<void> {
  const bytes = await readFile(path);
  await writeFile(`${path}.br`, await promisify(brotliCompress)(bytes));
  await writeFile(`${path}.gz`, await promisify(gzip)(bytes, { level: constants.Z_BEST_COMPRESSION }));
}
