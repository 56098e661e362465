import type { Readable } from 'node:stream';

export type ByteChunks = AsyncIterable<Uint8Array>;

/** Immutable bytes under server-generated keys. */
export interface FileStore {
  /** Resolves once the bytes are durable. After a rejection, the caller deletes the partial file. */
  writeFile(storagePath: string, chunks: ByteChunks): Promise<void>;
  openFile(storagePath: string): Promise<Readable>;
  /** Succeeds if there is no such file. */
  deleteFile(storagePath: string): Promise<void>;
}
