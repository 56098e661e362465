import { addVectors } from '@basswood/core/math';
import { LIMITS, type Reference, type SceneSettings } from '@basswood/core/records';
import {
  assertImportSize,
  getExtension,
  getFileStem,
  readModel,
  writeModelGlb,
  type ImportedModel,
  type SourceFile,
} from '@basswood/formats/model';
import type { ProgressOptions } from '@basswood/formats/progress';
import { createId } from '~/lib/ids';
import {
  placeReference,
  type PlacedReference,
  type ReferenceAsset,
} from '~/three/references/placed-reference';
import { getFileSize, readFileBytes } from './file-access';
import type { PickedFile } from './picked-file';
import {
  getFileOffset,
  getSetupPlacement,
  suggestImageSetup,
  suggestModelSetup,
  translateBounds,
  type ImportSetup,
} from './placement';
import { createImageAsset, createModelAsset, listTextureImages, requireImage } from './reference-assets';

/** A photo keeps its HEIC name after conversion, and may have no name at all. */
const IMAGE_EXTENSIONS = ['png', 'jpg', 'jpeg', 'jfif', 'heic', 'heif', ''];
const DAMAGED_TEXTURE_WARNING = 'A texture is damaged, so its surfaces are untextured.';

/** A file that has been read, and is not yet in the scene. */
export interface ImportDraft {
  /** The fields of the future record that do not depend on `setup` or the upload. */
  fields: Pick<Reference, 'id' | 'sceneId' | 'name' | 'type' | 'format'>;
  source: { model: ImportedModel } | { imageBytes: Uint8Array };
  asset: ReferenceAsset;
  warnings: string[];
  setup: ImportSetup;
}

function toReferenceName(fileName: string): string {
  const stem = getFileStem(fileName).slice(0, LIMITS.maxNameLength);
  return stem.replace(/[\p{Cc}\p{Cs}]/gu, '').trim() || 'Reference';
}

async function createImageDraft({ name, bytes }: SourceFile, scene: SceneSettings): Promise<ImportDraft> {
  const image = requireImage(bytes);
  return {
    fields: {
      id: createId(),
      sceneId: scene.id,
      name: toReferenceName(name),
      type: 'image',
      format: image.format,
    },
    source: { imageBytes: bytes },
    asset: await createImageAsset(image),
    warnings: [],
    setup: suggestImageSetup(scene.units),
  };
}

async function createModelDraft(
  files: SourceFile[],
  scene: SceneSettings,
  options: Required<ProgressOptions>,
): Promise<ImportDraft> {
  const model = await readModel(files, options);
  const asset = await createModelAsset(model, options.signal);
  const hasDamagedTexture = asset.images.size < listTextureImages(model).length;
  return {
    fields: {
      id: createId(),
      sceneId: scene.id,
      name: toReferenceName(model.fileName),
      type: 'model',
      format: model.format,
    },
    source: { model },
    asset,
    warnings: hasDamagedTexture ? [...model.warnings, DAMAGED_TEXTURE_WARNING] : model.warnings,
    setup: suggestModelSetup(model, scene.units),
  };
}

/** Reads one image, or one model with its side files. Their size is checked before any of them is read. */
export async function readDraft(
  pickedFiles: readonly PickedFile[],
  scene: SceneSettings,
  options: Required<ProgressOptions>,
): Promise<ImportDraft> {
  const sizeBytes = pickedFiles.reduce((sum, file) => sum + getFileSize(file), 0);
  assertImportSize(sizeBytes, pickedFiles.length === 1 ? 'This file is' : 'These files are');
  const files = await Promise.all(
    pickedFiles.map(async (file) => ({ name: file.name, bytes: await readFileBytes(file) })),
  );
  const isImage = files.length === 1 && IMAGE_EXTENSIONS.includes(getExtension(files[0].name));
  return isImage ? createImageDraft(files[0], scene) : createModelDraft(files, scene, options);
}

/** Returns the draft as it would be added. Its record has no file yet. */
export function placeDraft({ fields, asset, setup }: ImportDraft): PlacedReference {
  // The offset goes into the stored file, because a record's transform cannot reach beyond 10 km.
  const offset = getFileOffset(asset.bounds, setup);
  return placeReference(
    {
      ...fields,
      ...getSetupPlacement(setup),
      optionId: null,
      storagePath: '',
      sizeBytes: 0,
      opacity: 1,
      hidden: false,
      locked: false,
    },
    { ...asset, origin: addVectors(asset.origin, offset), bounds: translateBounds(asset.bounds, offset) },
  );
}

export function writeDraftFile({ source, asset, setup }: ImportDraft): Uint8Array {
  if ('imageBytes' in source) return source.imageBytes;
  const bytes = writeModelGlb(source.model, getFileOffset(asset.bounds, setup));
  assertImportSize(bytes.length, 'Unpacked, this model is');
  return bytes;
}
