import type { StateStorage } from 'zustand/middleware';

/** Browsers have no keychain. The server's content security policy keeps foreign scripts out of the page. */
export const secureStorage: StateStorage = window.localStorage;
