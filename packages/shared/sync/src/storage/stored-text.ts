import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';
import { z } from 'zod';
import type { KeyValueStorage, StorageEnvironment } from './types';

const FORMAT_VERSION = 1;
const MAX_INLINE_LENGTH = 8 * 1024;
/** Far below Android's 2 MB row limit, and short enough that a phone stays responsive between chunks. */
const CHUNK_LENGTH = 128 * 1024;
const CHUNK_SEPARATOR = '#';

const headerSchema = z.object({
  format: z.literal(FORMAT_VERSION),
  savedAt: z.number(),
  /** Identifies the content, so that a caller can skip an identical write. */
  tag: z.string().optional(),
  /** The stored length, chunks included. */
  size: z.number(),
  text: z.string(),
  chunkKeys: z.array(z.string()),
});
export type Header = z.infer<typeof headerSchema>;

/** Returns the key of the value that `storageKey` is the header or a chunk of. */
export function getValueKey(storageKey: string): string {
  return storageKey.split(CHUNK_SEPARATOR)[0];
}

/** Returns null for a missing or unreadable header. */
export async function readHeader(storage: KeyValueStorage, key: string): Promise<Header | null> {
  const headerText = await storage.getItem(key);
  try {
    return headerSchema.parse(JSON.parse(headerText ?? ''));
  } catch {
    return null;
  }
}

/** Returns the parsed JSON under `key`, or null when it is missing or corrupt. A storage failure rejects. */
export async function readValue<Value>(storage: KeyValueStorage, key: string): Promise<Value | null> {
  const header = await readHeader(storage, key);
  if (!header) return null;
  const chunks = await Promise.all(header.chunkKeys.map((chunkKey) => storage.getItem(chunkKey)));
  try {
    const texts = chunks.map((chunk) => strFromU8(inflateSync(strToU8(atob(chunk ?? ''), true)), true));
    return chunks.includes(null) ? null : JSON.parse(header.text + texts.join(''));
  } catch {
    return null;
  }
}

/** Stores ASCII `text`. The header is written last, so a failure or crash leaves the previous value whole. */
export async function writeText(
  { storage, scheduler, createId }: StorageEnvironment,
  key: string,
  text: string,
  tag?: string,
): Promise<void> {
  const inlineText = text.length <= MAX_INLINE_LENGTH ? text : '';
  const header: Header = {
    format: FORMAT_VERSION,
    savedAt: scheduler.now(),
    tag,
    size: inlineText.length,
    text: inlineText,
    chunkKeys: [],
  };
  try {
    for (let offset = inlineText.length; offset < text.length; offset += CHUNK_LENGTH) {
      const bytes = strToU8(text.slice(offset, offset + CHUNK_LENGTH));
      const chunk = btoa(strFromU8(deflateSync(bytes, { level: 1 }), true));
      const chunkKey = key + CHUNK_SEPARATOR + createId();
      header.chunkKeys.push(chunkKey);
      header.size += chunk.length;
      await storage.setItem(chunkKey, chunk);
    }
    await storage.setItem(key, JSON.stringify(header));
  } catch (error) {
    await removeKeys(storage, header.chunkKeys);
    throw error;
  }
}

/** Removes the chunks that earlier writes to `key` left behind. */
export async function removeStaleChunks(storage: KeyValueStorage, key: string): Promise<void> {
  const currentKeys = new Set((await readHeader(storage, key))?.chunkKeys).add(key);
  const allKeys = await storage.getAllKeys();
  await removeKeys(
    storage,
    allKeys.filter((storageKey) => getValueKey(storageKey) === key && !currentKeys.has(storageKey)),
  );
}

export async function removeKeys(storage: KeyValueStorage, storageKeys: readonly string[]): Promise<void> {
  // AsyncStorage rejects an empty list.
  if (storageKeys.length > 0) await storage.multiRemove(storageKeys);
}
