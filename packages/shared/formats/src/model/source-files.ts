import type { SourceFile } from './types';

const MODEL_EXTENSIONS = ['obj', 'gltf', 'glb'];
const MAX_QUOTED_LENGTH = 80;

function getBaseName(path: string): string {
  return path.slice(Math.max(path.lastIndexOf('/'), path.lastIndexOf('\\')) + 1);
}

/** Returns the extension in lower case, without its dot. */
export function getExtension(fileName: string): string {
  return /\.(\w+)$/.exec(fileName)?.[1].toLowerCase() ?? '';
}

export function getFileStem(fileName: string): string {
  return getBaseName(fileName).replace(/\.\w+$/, '');
}

export function isModelFile({ name }: { name: string }): boolean {
  return MODEL_EXTENSIONS.includes(getExtension(name));
}

/** Writers disagree on whether a path is percent-encoded, and a plain name may contain `%`. */
function decodePath(path: string): string {
  try {
    return decodeURIComponent(path);
  } catch {
    return path;
  }
}

function normalizePath(path: string): string {
  return `/${decodePath(path).replaceAll('\\', '/').replaceAll('"', '').normalize('NFC').toLowerCase()}`;
}

export function quoteFileName(path: string): string {
  return `“${getBaseName(decodePath(path)).slice(0, MAX_QUOTED_LENGTH)}”`;
}

/** Finds the picked file that `path` names. A picker gives no directories, so a matching base name is enough. */
export function findSideFile(files: readonly SourceFile[], path: string): SourceFile | undefined {
  const targetPath = normalizePath(path.replace(/^(\.+[/\\])+/, ''));
  const candidates = files.filter(({ name }) => getBaseName(normalizePath(name)) === getBaseName(targetPath));
  return candidates.find(({ name }) => normalizePath(name).endsWith(targetPath)) ?? candidates[0];
}
