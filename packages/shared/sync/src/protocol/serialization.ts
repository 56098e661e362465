import type { Gesture } from './gesture';

/** Escapes every non-ASCII character, so that the text's length is its size in bytes and any slice is valid. */
export function stringifyAscii(value: unknown): string {
  return JSON.stringify(value).replace(
    /[\u0080-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

const gestureTexts = new WeakMap<Gesture, string>();

/** Memoized, because one gesture can be megabytes long and is measured, stored and sent. */
export function serializeGesture(gesture: Gesture): string {
  const text = gestureTexts.get(gesture) ?? stringifyAscii(gesture);
  gestureTexts.set(gesture, text);
  return text;
}
