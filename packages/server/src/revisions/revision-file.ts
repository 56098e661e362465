import { createInterface } from 'node:readline';
import { setImmediate } from 'node:timers/promises';
import type { RevisionContents } from '@basswood/formats/revision';
import type { ByteChunks, FileStore } from '../files/file-store';

// A revision file has one JSON record on each line, so that neither writing nor reading it stalls the event
// loop. The first line is a header with the length of each list, and the lists follow in this order.
const LIST_NAMES = ['volumes', 'objects', 'strokes'] as const;
const FILE_VERSION = 1;
const CHUNK_CHARACTERS = 64 * 1024;

type ListName = (typeof LIST_NAMES)[number];
type FileHeader = Record<ListName | 'version', number>;

/** Lets the event loop run between chunks, which a consumer with a large buffer would not. */
export async function* encodeInChunks(texts: Iterable<string>): ByteChunks {
  let chunk = '';
  for (const text of texts) {
    if (chunk.length >= CHUNK_CHARACTERS) {
      yield Buffer.from(chunk);
      chunk = '';
      await setImmediate();
    }
    chunk += text;
  }
  yield Buffer.from(chunk);
}

export function* listRevisionLines(contents: RevisionContents): Generator<string> {
  const lengths = Object.fromEntries(LIST_NAMES.map((name) => [name, contents[name].length]));
  yield `${JSON.stringify({ version: FILE_VERSION, ...lengths })}\n`;
  for (const name of LIST_NAMES) {
    // Node's line reader also splits at the two Unicode separators, which JSON.stringify leaves unescaped.
    for (const record of contents[name])
      yield `${JSON.stringify(record).replaceAll('\u2028', '\\u2028').replaceAll('\u2029', '\\u2029')}\n`;
  }
}

/** Leaves the lists after `lastListName` empty. */
export async function readRevisionFile(
  fileStore: FileStore,
  payloadPath: string,
  lastListName: ListName = 'strokes',
): Promise<RevisionContents> {
  const input = await fileStore.openFile(payloadPath);
  const lines = createInterface({ input })[Symbol.asyncIterator]();
  const readRecord = async () => JSON.parse((await lines.next()).value);
  try {
    const header: FileHeader = await readRecord();
    if (header.version !== FILE_VERSION)
      throw new Error(`Revision file ${payloadPath} has unknown version ${header.version}.`);
    const contents: RevisionContents = { volumes: [], objects: [], strokes: [] };
    for (const name of LIST_NAMES.slice(0, LIST_NAMES.indexOf(lastListName) + 1)) {
      while (contents[name].length < header[name]) contents[name].push(await readRecord());
    }
    return contents;
  } finally {
    input.destroy();
  }
}
