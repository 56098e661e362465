import { afterEach, beforeEach, vi } from 'vitest';

const MISSING_GLOBALS = ['WebAssembly', 'Worker', 'document', 'createImageBitmap', 'FileReader'];

/** Runs each test of the file as on a phone, and without a network. */
export function stubPhoneGlobals(): void {
  beforeEach(() => {
    for (const name of MISSING_GLOBALS) vi.stubGlobal(name, undefined);
    vi.stubGlobal('fetch', vi.fn().mockRejectedValue(new TypeError('Network request failed')));
    vi.stubGlobal('Blob', function Blob() {
      throw new Error("Creating blobs from 'ArrayBuffer' and 'ArrayBufferView' are not supported");
    });
  });
  afterEach(() => void vi.unstubAllGlobals());
}
