import { buffer } from 'node:stream/consumers';
import { LIMITS } from '@basswood/core/records';
import { files } from '@basswood/db';
import { TRPCError } from '@trpc/server';
import { z } from 'zod';
import type { ByteChunks } from './file-store';

const BYTES_PER_MEGABYTE = 1024 * 1024;
const MAX_THUMBNAIL_BYTES = BYTES_PER_MEGABYTE;
const MAX_THUMBNAIL_SIDE_PIXELS = 2048;
/** The PNG signature, then the length and type of the IHDR chunk. Width and height follow. */
const PNG_PREFIX = Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex');

export const fileKindSchema = z.enum(
  files.kind.enumValues,
  'The kind of a file is thumbnail, reference or revision.',
);
export type FileKind = z.infer<typeof fileKindSchema>;

export function assertFileSize(kind: FileKind, sizeBytes: number): void {
  const maxBytes = kind === 'thumbnail' ? MAX_THUMBNAIL_BYTES : LIMITS.maxImportBytes;
  if (sizeBytes <= maxBytes) return;
  throw new TRPCError({
    code: 'PAYLOAD_TOO_LARGE',
    message: `This file is larger than the limit of ${maxBytes / BYTES_PER_MEGABYTE} MB.`,
  });
}

/** Passes `chunks` through if they are a small PNG. Every member's scene list decodes a thumbnail unasked. */
export async function* validateThumbnail(chunks: ByteChunks): ByteChunks {
  const bytes = await buffer(chunks);
  if (!isSmallPng(bytes)) {
    throw new TRPCError({
      code: 'BAD_REQUEST',
      message: 'A thumbnail is a PNG of at most 2,048 pixels a side.',
    });
  }
  yield bytes;
}

function isSmallPng(bytes: Buffer): boolean {
  const sizeOffset = PNG_PREFIX.length;
  if (bytes.length < sizeOffset + 8 || !bytes.subarray(0, sizeOffset).equals(PNG_PREFIX)) return false;
  return (
    Math.max(bytes.readUInt32BE(sizeOffset), bytes.readUInt32BE(sizeOffset + 4)) <= MAX_THUMBNAIL_SIDE_PIXELS
  );
}
