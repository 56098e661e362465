import { getDocumentAsync } from 'expo-document-picker';
import {
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { UserFacingError } from '~/lib/errors';
import type { PickedFile } from './picked-file';

/** The user can lift this refusal in the system's settings. */
export class PermissionError extends UserFacingError {}

/** Returns no files when the user cancels. The system's file picker needs no permission. */
export async function pickDocuments(): Promise<PickedFile[]> {
  // No type filter: phones know no MIME type for OBJ, MTL or BIN files, and would disable them.
  const { assets } = await getDocumentAsync({ multiple: true, base64: false });
  return assets ?? [];
}

/** Returns no files when the user cancels. */
export async function pickPhoto(): Promise<PickedFile[]> {
  const { granted } = await requestMediaLibraryPermissionsAsync();
  if (!granted) {
    throw new PermissionError(
      'Basswood may not open your photos. Allow Photos for Basswood in Settings, then try again.',
    );
  }
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    // Converts an iPhone's HEIC to JPEG.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  return (assets ?? []).map(({ fileName, uri, file }) => ({ name: fileName ?? 'Photo', uri, file }));
}
