import { toByteArray } from 'base64-js';
import { createUnreadableError } from '../import-error';
import { memoizeByKey } from '../memoize';
import { findSideFile, quoteFileName } from '../source-files';
import type { SourceFile } from '../types';
import type { Gltf } from './gltf-schema';

interface ByteRange {
  buffer: number;
  byteOffset: number;
  byteLength: number;
}

/** The bytes that a glTF document refers to. They come only from the document itself and the picked files. */
export interface GltfResources {
  /** Returns undefined for an address that is neither a data URI nor the name of a picked file. */
  readUri(uri: string): Uint8Array | undefined;
  readRange(range: ByteRange): Uint8Array;
  readBufferView(index: number): Uint8Array;
  /** The decompressed contents of buffer views, by index, which `readBufferView` prefers. */
  decodedViews: Map<number, Uint8Array>;
}

function decodeDataUri(uri: string): Uint8Array {
  const base64 = uri.slice(uri.indexOf(',') + 1).replace(/\s/g, '');
  return toByteArray(base64.padEnd(Math.ceil(base64.length / 4) * 4, '='));
}

export function createResources(
  gltf: Gltf,
  binaryChunk: Uint8Array | undefined,
  files: readonly SourceFile[],
): GltfResources {
  const decodedViews = new Map<number, Uint8Array>();

  function readUri(uri: string): Uint8Array | undefined {
    return /^data:/i.test(uri) ? decodeDataUri(uri) : findSideFile(files, uri)?.bytes;
  }

  const readBuffer = memoizeByKey((index: number): Uint8Array => {
    const { uri } = gltf.buffers[index];
    if (!uri) return binaryChunk ?? new Uint8Array();
    const bytes = readUri(uri);
    if (!bytes)
      throw createUnreadableError(`${quoteFileName(uri)} is missing. Choose it together with the model.`);
    return bytes;
  });

  function readRange({ buffer, byteOffset, byteLength }: ByteRange): Uint8Array {
    const bytes = readBuffer(buffer).subarray(byteOffset, byteOffset + byteLength);
    if (bytes.length < byteLength)
      throw new RangeError(`Buffer ${buffer} ends before byte ${byteOffset + byteLength}.`);
    return bytes;
  }

  return {
    readUri,
    readRange,
    readBufferView: (index) => decodedViews.get(index) ?? readRange(gltf.bufferViews[index]),
    decodedViews,
  };
}
