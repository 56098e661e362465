import type { StateStorage } from 'zustand/middleware';

/** Tabs share AsyncStorage, where a scene that is open in one tab would look like a crash to the next. */
export const flagStorage: StateStorage = window.sessionStorage;
