import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { toSafeFileName, type OutputFile } from './output-file';

/** Offers the file in the system share sheet. */
export async function saveFile({ name, mimeType, contents }: OutputFile): Promise<void> {
  // The receiving app may read the file after the sheet closes, so the system is left to evict it.
  const file = new File(Paths.cache, toSafeFileName(name));
  file.create({ overwrite: true });
  file.write(contents);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
