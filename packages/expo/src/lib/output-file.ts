import sanitizeFilename from 'sanitize-filename';

export interface OutputFile {
  /** Includes the extension. May contain any text that a user typed. */
  name: string;
  mimeType: string;
  contents: string | Uint8Array;
}

/** File systems allow 255 bytes, and a UTF-16 code unit takes up to 3 bytes in UTF-8. */
const MAX_STEM_LENGTH = 80;

/** Returns `name` as a file name that every platform accepts, with its extension intact. */
export function toSafeFileName(name: string): string {
  const extension = /\.[a-z\d]{1,8}$/i.exec(name)?.[0] ?? '';
  const stem = name
    .slice(0, Math.min(name.length - extension.length, MAX_STEM_LENGTH))
    // A leading dot hides a file, and the cut can leave half of a surrogate pair.
    .replace(/^[.\s]+|\p{Cs}/gu, '');
  return (sanitizeFilename(stem.trim(), { replacement: '-' }) || 'Basswood') + extension;
}
