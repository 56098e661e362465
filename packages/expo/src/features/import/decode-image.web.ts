import { fitImageSize, removeExif, type EncodedImage } from '@basswood/formats/image';
import type { DecodedImage } from '~/three/references/placed-reference';

/** Rejects if the file is damaged. three reduces the bitmap further where the GPU's limit is below `maxSide`. */
export async function decodeImage(image: EncodedImage, maxSide: number): Promise<DecodedImage> {
  const { width, height } = fitImageSize(image, maxSide);
  const bitmap = await createImageBitmap(new Blob([removeExif(image) as BlobPart]), {
    resizeWidth: width,
    resizeHeight: height,
    resizeQuality: 'high',
    premultiplyAlpha: 'none',
  });
  return { source: bitmap, release: () => bitmap.close() };
}
