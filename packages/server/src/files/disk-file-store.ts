import { access, constants, mkdir, open, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { FileStore } from './file-store';

/** Creates `directory` if it is missing, and rejects if it is not writable. */
export async function createDiskFileStore(directory: string): Promise<FileStore> {
  await mkdir(directory, { recursive: true, mode: 0o700 });
  await access(directory, constants.W_OK);
  return {
    writeFile: (storagePath, chunks) =>
      writeFile(join(directory, storagePath), chunks, { flag: 'wx', flush: true }),
    openFile: async (storagePath) => (await open(join(directory, storagePath))).createReadStream(),
    deleteFile: (storagePath) => rm(join(directory, storagePath), { force: true }),
  };
}
