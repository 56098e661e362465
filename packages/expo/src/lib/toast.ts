import { getErrorMessage } from './errors';

export interface Toast {
  message: string;
  kind: 'info' | 'success' | 'error';
  durationMs: number;
}

const MIN_DURATION_MS = 4000;
const READING_MS_PER_CHARACTER = 70;

const listeners = new Set<(toast: Toast) => void>();

export function showToast(message: string, kind: Toast['kind'] = 'info'): void {
  const durationMs = Math.max(MIN_DURATION_MS, message.length * READING_MS_PER_CHARACTER);
  for (const listener of listeners) listener({ message, kind, durationMs });
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), 'error');
}

/** Registers a display for toasts, such as the screen or a headset. Returns the unsubscribe function. */
export function subscribeToToasts(listener: (toast: Toast) => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}
