import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ImageSourcePropType } from 'react-native';
import { downloadSceneFile } from '~/lib/files';

function encodeDataUrl(pngBytes: Uint8Array): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(new Blob([pngBytes as BlobPart], { type: 'image/png' }));
  });
}

/** An `img` element cannot send the bearer token, so the file is fetched first. */
export function useThumbnailSource(storagePath: string): ImageSourcePropType | undefined {
  const { data } = useQuery({
    queryKey: ['thumbnail', storagePath],
    queryFn: async ({ signal }) => ({
      uri: await encodeDataUrl(await downloadSceneFile(storagePath, signal)),
    }),
    staleTime: Infinity,
    placeholderData: keepPreviousData,
  });
  return data;
}
