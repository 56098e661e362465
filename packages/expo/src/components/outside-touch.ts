const listeners = new Set<() => void>();

/** For the `onTouchStart` of a screen that holds a ValueField. The field stops its own touches from reaching it. */
export function emitOutsideTouch(): void {
  for (const listener of [...listeners]) listener();
}

export function subscribeToOutsideTouches(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}
