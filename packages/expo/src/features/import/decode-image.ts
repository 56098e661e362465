import { fitImageSize, removeExif, type EncodedImage } from '@basswood/formats/image';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { createId } from '~/lib/ids';
import type { DecodedImage } from '~/three/references/placed-reference';

/** Every phone with OpenGL ES 3 accepts a texture of this size. */
const MAX_TEXTURE_SIDE = 4096;
const JPEG_QUALITY = 0.95;

/**
 * Rejects if the file is damaged. expo-gl reads a texture from a file and silently ignores one that it cannot decode,
 * so the system's decoder rewrites the image first.
 */
export async function decodeImage(image: EncodedImage, maxSide: number): Promise<DecodedImage> {
  const inputFile = new File(Paths.cache, `${createId()}.${image.format}`);
  inputFile.create();
  inputFile.write(removeExif(image));
  const context = ImageManipulator.manipulate(inputFile.uri);
  try {
    const bitmap = await context
      .resize(fitImageSize(image, Math.min(maxSide, MAX_TEXTURE_SIDE)))
      .renderAsync();
    const format = image.format === 'png' ? SaveFormat.PNG : SaveFormat.JPEG;
    const { uri, width, height } = await bitmap.saveAsync({ format, compress: JPEG_QUALITY });
    bitmap.release();
    const source = { localUri: uri, width, height };
    return { source, release: () => deleteCachedFile(new File(uri)) };
  } finally {
    context.release();
    deleteCachedFile(inputFile);
  }
}

/** The system may already have evicted the file. */
function deleteCachedFile(file: File): void {
  if (file.exists) file.delete();
}
