import { createStore } from 'zustand';
import { defineSessionValue } from '~/features/editor/session/session-value';

export interface ValueEntry {
  dimensionId: string;
  /** The key that opened the field. Without it the field starts with the current value, selected. */
  typedText?: string;
}

/** The dimension that is being typed, or null. */
export const getValueEntryStore = defineSessionValue(() => createStore<ValueEntry | null>(() => null));
