import { ImportError } from '../import-error';

/** A browser downloads a decoder on first use. */
export function rejectDecoderDownload(cause: unknown): never {
  throw new ImportError(
    'Could not load the decoder for this compressed model. Check your connection and try again.',
    { cause },
  );
}
