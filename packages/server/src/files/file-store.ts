import type { Readable } from 'node:stream';

/** Immutable bytes under server-generated keys. */
export interface FileStore {
  /** Resolves once the bytes are durable. If `chunks` throws, nothing is stored. */
  writeFile(storagePath: string, chunks: AsyncIterable<Uint8Array>): Promise<void>;
  /** Returns null if there is no such file. */
  openFile(storagePath: string): Promise<Readable | null>;
  /** Succeeds if there is no such file. */
  deleteFile(storagePath: string): Promise<void>;
}
