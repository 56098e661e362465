import { File } from 'expo-file-system';
import type { PickedFile } from './picked-file';

export function getFileSize({ uri }: PickedFile): number {
  return new File(uri).size;
}

export function readFileBytes({ uri }: PickedFile): Promise<Uint8Array> {
  return new File(uri).bytes();
}
