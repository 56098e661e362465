import { fileURLToPath } from 'node:url';

function resolveFromRoot(path: string): string {
  return fileURLToPath(new URL(`../${path}`, import.meta.url));
}

export const ROOT_DIRECTORY = resolveFromRoot('');
export const EXPO_DIRECTORY = resolveFromRoot('packages/expo');
export const MIGRATIONS_DIRECTORY = resolveFromRoot('packages/db/drizzle');
export const MAP_DATA_DIRECTORY = resolveFromRoot('packages/server/map-data');
export const PLUGINS_DIRECTORY = resolveFromRoot('plugins');
