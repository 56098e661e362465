import type { SourceFile } from '@basswood/formats/model';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { EditorDriver } from './editor-driver';

/** Returns the paths of the written files. */
export async function writeFiles(directory: string, files: SourceFile[]): Promise<string[]> {
  await mkdir(directory, { recursive: true });
  await Promise.all(files.map(({ name, bytes }) => writeFile(join(directory, name), bytes)));
  return files.map(({ name }) => join(directory, name));
}

/** Presses a button, and answers the file picker that it opens. */
export async function chooseFiles(editor: EditorDriver, buttonName: string, paths: string[]): Promise<void> {
  const [chooser] = await Promise.all([editor.page.waitForEvent('filechooser'), editor.press(buttonName)]);
  await chooser.setFiles(paths);
}

/** Presses a button, and returns the file that it downloads. */
export async function downloadFile(editor: EditorDriver, buttonName: string): Promise<SourceFile> {
  const [download] = await Promise.all([editor.page.waitForEvent('download'), editor.press(buttonName)]);
  return { name: download.suggestedFilename(), bytes: new Uint8Array(await readFile(await download.path())) };
}
