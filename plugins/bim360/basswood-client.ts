import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { homedir } from 'node:os';
import { dirname, join } from 'node:path';
import {
  PAYLOAD_SCHEMA,
  type PullPayload,
  type PushedObject,
  type PushReport,
  type RevisionSummary,
} from '@basswood/formats/revision';
import { sendRequest } from './http';

const KEY_PATTERN = /^(https?:\/\/[^\s#]+\/revisions)#([0-9a-f]{64})$/;
const KEY_PATH = join(homedir(), '.basswood', 'bim360.key');

export interface BasswoodClient {
  listRevisions(): Promise<{ revisions: RevisionSummary[] }>;
  getRevision(number: string): Promise<PullPayload>;
  postRevision(objects: PushedObject[]): Promise<PushReport>;
}

export function createBasswoodClient(key: string): BasswoodClient {
  const [, url, secret] = KEY_PATTERN.exec(key.trim()) ?? [];
  if (!url) throw new Error('That is not a whole Basswood key. Copy one from Plugins in the scene menu.');

  async function requestJson<Body>(path: string, init?: RequestInit): Promise<Body> {
    const headers = { Authorization: `Bearer ${secret}`, 'Content-Type': 'application/json' };
    const body = await (await sendRequest('Basswood', url + path, { ...init, headers })).json();
    if (body.schema !== PAYLOAD_SCHEMA)
      throw new Error('This plugin does not match the server. Download it again from the app.');
    return body;
  }

  return {
    listRevisions: () => requestJson(''),
    getRevision: (number) => requestJson(`/${encodeURIComponent(number)}`),
    postRevision: (objects) =>
      requestJson('', {
        method: 'POST',
        body: JSON.stringify({ schema: PAYLOAD_SCHEMA, host: 'BIM 360', objects }),
      }),
  };
}

export async function saveKey(key: string): Promise<void> {
  await mkdir(dirname(KEY_PATH), { recursive: true, mode: 0o700 });
  await writeFile(KEY_PATH, key.trim(), { mode: 0o600 });
}

export async function loadBasswoodClient(): Promise<BasswoodClient> {
  if (!existsSync(KEY_PATH)) throw new Error('Connect to a scene first.');
  return createBasswoodClient(await readFile(KEY_PATH, 'utf8'));
}
