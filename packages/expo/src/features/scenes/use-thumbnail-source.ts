import type { ImageSourcePropType } from 'react-native';
import { getFileUrl } from '~/lib/files';
import { useAuthStore } from '~/store/auth-store';

/** The platform's image loader fetches and caches the file. */
export function useThumbnailSource(storagePath: string): ImageSourcePropType | undefined {
  const token = useAuthStore((state) => state.token);
  // Android forwards `headers` only when the source is an array.
  return [{ uri: getFileUrl(storagePath), headers: { Authorization: `Bearer ${token}` } }];
}
