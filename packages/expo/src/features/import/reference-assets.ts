import type { Reference } from '@basswood/core/records';
import { WRAP_MODE } from '@basswood/formats/glb';
import { getDisplaySize, listCornerUvs, readImage, type EncodedImage } from '@basswood/formats/image';
import { ImportError, readModel, type ImportedModel, type ModelChunk } from '@basswood/formats/model';
import { downloadSceneFile } from '~/lib/files';
import type { DecodedImage, ReferenceAsset } from '~/three/references/placed-reference';
import { decodeImage } from './decode-image';

/** In pixels. */
const MAX_IMAGE_SIDE = 8192;
/** All the textures of one model fit a square of this side, which bounds their GPU memory. */
const TEXTURE_BUDGET_SIDE = 6144;

export function listTextureImages({ chunks }: ImportedModel): EncodedImage[] {
  return [...new Set(chunks.flatMap(({ material }) => material.texture?.image ?? []))];
}

/** Leaves out each texture that cannot be decoded. */
export async function createModelAsset(model: ImportedModel, signal: AbortSignal): Promise<ReferenceAsset> {
  const encodedImages = listTextureImages(model);
  const maxSide = TEXTURE_BUDGET_SIDE / Math.sqrt(encodedImages.length);
  const images = new Map<EncodedImage, DecodedImage>();
  for (const image of encodedImages) {
    if (signal.aborted) break;
    const decodedImage = await decodeImage(image, maxSide).catch(() => null);
    if (decodedImage) images.set(image, decodedImage);
  }
  return { chunks: model.chunks, origin: model.origin, bounds: model.bounds, images };
}

export function requireImage(bytes: Uint8Array): EncodedImage {
  const result = readImage(bytes);
  if (!result.ok) throw new ImportError(result.reason);
  return result.value;
}

export async function createImageAsset(image: EncodedImage): Promise<ReferenceAsset> {
  const decodedImage = await decodeImage(image, MAX_IMAGE_SIDE).catch((cause: unknown) => {
    throw new ImportError('Could not read file. The image is damaged or incomplete.', { cause });
  });
  const size = getDisplaySize(image);
  const height = size.height / size.width;
  const chunk: ModelChunk = {
    positions: Float32Array.of(0, 0, 0, 1, 0, 0, 1, height, 0, 0, height, 0),
    normals: Float32Array.of(0, 0, 1, 0, 0, 1, 0, 0, 1, 0, 0, 1),
    uvs: Float32Array.from(listCornerUvs(image).flat()),
    indices: Uint16Array.of(0, 1, 2, 0, 2, 3),
    material: {
      color: [1, 1, 1],
      opacity: 1,
      alphaMode: 'BLEND',
      texture: { image, wrapS: WRAP_MODE.clamp, wrapT: WRAP_MODE.clamp },
    },
  };
  return {
    chunks: [chunk],
    origin: [0, 0, 0],
    bounds: { min: [0, 0, 0], max: [1, height, 0] },
    images: new Map([[image, decodedImage]]),
  };
}

export async function downloadAsset(
  { type, name, storagePath }: Reference,
  signal: AbortSignal,
): Promise<ReferenceAsset> {
  const bytes = await downloadSceneFile(storagePath, signal);
  if (type === 'image') return createImageAsset(requireImage(bytes));
  return createModelAsset(await readModel([{ name: `${name}.glb`, bytes }], { signal }), signal);
}

export function releaseAsset({ images }: ReferenceAsset): void {
  for (const image of images.values()) image.release();
}
