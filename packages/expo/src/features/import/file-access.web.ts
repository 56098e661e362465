import type { PickedFile } from './picked-file';

export function getFileSize({ file }: PickedFile): number {
  return file!.size;
}

export async function readFileBytes({ file }: PickedFile): Promise<Uint8Array> {
  return new Uint8Array(await file!.arrayBuffer());
}
