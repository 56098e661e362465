import { toSafeFileName, type OutputFile } from './output-file';

/** Safari reads the object URL only after the user confirms the download. */
const URL_LIFETIME_MS = 60_000;

/** Offers the file as a download. */
export async function saveFile({ name, mimeType, contents }: OutputFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([contents as BlobPart], { type: mimeType }));
  link.download = toSafeFileName(name);
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), URL_LIFETIME_MS);
}
