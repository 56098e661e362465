import type { KeyHandler } from './types';

/** React Native reports no hardware keys outside a text field. */
export function attachKeyboard(_handleKey: KeyHandler): () => void {
  return () => {};
}
