import { resolve } from 'node:path';
import { exportWebApp } from '../../../scripts/expo-cli';

/** Exports the production web app, unless `E2E_WEB_DIRECTORY` names an existing export. */
export async function prepareWebDirectory(): Promise<string> {
  if (!process.env.E2E_WEB_DIRECTORY) {
    const outputDirectory = resolve(import.meta.dirname, '../../../packages/expo/dist');
    await exportWebApp(outputDirectory);
    process.env.E2E_WEB_DIRECTORY = outputDirectory;
  }
  return process.env.E2E_WEB_DIRECTORY;
}
