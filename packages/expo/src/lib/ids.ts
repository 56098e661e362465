import { getRandomValues } from 'expo-crypto';
import { v4 as createUuid } from 'uuid';

/** `randomUUID` is not used, because browsers omit it on a page served over plain HTTP. */
export function createId(): string {
  return createUuid({ random: getRandomValues(new Uint8Array(16)) });
}
