#!/usr/bin/env node
import { createInterface } from 'node:readline/promises';
import { readIfc, writeIfc } from '@basswood/formats/ifc';
import { createApsClient } from './aps-client';
import { createBasswoodClient, loadBasswoodClient, saveKey } from './basswood-client';
import { DocsFolder } from './docs-folder';
import { parseDocsSettings, SETTING_NAMES } from './settings';

const USAGE = `Usage:
  basswood-bim360 connect                Asks for a key from Plugins in Basswood's scene menu.
  basswood-bim360 pull FILE.ifc [REV]    Saves a revision (the latest by default) as a version of FILE.ifc in Docs.
  basswood-bim360 push FILE.ifc          Sends the latest version of FILE.ifc in Docs to Basswood.

Environment variables: ${SETTING_NAMES.join(', ')}`;

async function openDocsFolder(): Promise<DocsFolder> {
  const settings = parseDocsSettings(process.env);
  return new DocsFolder(await createApsClient(settings), settings);
}

/** The key is not an argument, which would leave it in the shell's history. */
async function connectScene(): Promise<string> {
  const terminal = createInterface(process.stdin, process.stderr);
  const key = await terminal.question('Key: ');
  terminal.close();
  await createBasswoodClient(key).listRevisions();
  await saveKey(key);
  return 'Connected.';
}

async function pullRevision(fileName: string, number: string | undefined): Promise<string> {
  const client = await loadBasswoodClient();
  const [latest] = (await client.listRevisions()).revisions;
  if (!latest) throw new Error('This scene has no revisions yet. Publish an option in Basswood first.');
  const folder = await openDocsFolder();
  const payload = await client.getRevision(number ?? String(latest.number));
  await folder.uploadFile(fileName, writeIfc(payload, new Date()));
  return `Pulled rev ${payload.number}.`;
}

async function pushFile(fileName: string): Promise<string> {
  const client = await loadBasswoodClient();
  const folder = await openDocsFolder();
  const objects = await readIfc(await folder.downloadFile(fileName));
  const { number, volumeCount, meshCount } = await client.postRevision(objects);
  return `Pushed rev ${number}. Editable volumes: ${volumeCount}. Reference meshes: ${meshCount}.`;
}

function runCommand([command, fileName, number]: string[]): Promise<string> {
  if (command === 'connect') return connectScene();
  if (command === 'pull' && /\.ifc$/i.test(fileName)) return pullRevision(fileName, number);
  if (command === 'push' && fileName) return pushFile(fileName);
  throw new Error(USAGE);
}

try {
  console.log(await runCommand(process.argv.slice(2)));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
