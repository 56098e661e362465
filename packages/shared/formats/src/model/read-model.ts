import { addVectors, mergeBounds, type Bounds, type Vec3 } from '@basswood/core/math';
import { scaleProgress } from '@basswood/core/tasks';
import { computeCoordinateBounds } from '../geometry';
import { writeGlb } from '../glb';
import { runTask, type ProgressOptions } from '../progress';
import { flattenModel } from './flatten-model';
import { parseGltf } from './gltf/parse-gltf';
import { assertImportSize, createUnreadableError, ImportError } from './import-error';
import { createModelObject } from './model-object';
import { parseObj } from './obj/parse-obj';
import { getExtension, isModelFile, quoteFileName } from './source-files';
import type { ImportedModel, ModelChunk, SourceFile } from './types';

/** The fraction of the progress that parsing takes. */
const PARSING_SHARE = 0.6;

function selectModelFile(files: readonly SourceFile[]): SourceFile {
  const modelFiles = files.filter(isModelFile);
  if (modelFiles.length === 0)
    throw createUnreadableError('Choose one OBJ or glTF model, or one PNG or JPEG image.');
  if (modelFiles.length > 1)
    throw new ImportError('Choose one model at a time, with its materials and textures.');
  return modelFiles[0];
}

function measureBounds(chunks: readonly ModelChunk[], origin: Vec3): Bounds {
  const { min, max } = mergeBounds(chunks.map(({ positions }) => computeCoordinateBounds(positions)))!;
  if (![...min, ...max].every(Number.isFinite)) throw new RangeError('A vertex position is not finite.');
  return { min: addVectors(min, origin), max: addVectors(max, origin) };
}

async function readModelFile(
  file: SourceFile,
  files: readonly SourceFile[],
  options: ProgressOptions,
): Promise<ImportedModel> {
  const format = getExtension(file.name) === 'obj' ? 'obj' : 'gltf';
  const parsingOptions = {
    ...options,
    onProgress: (fraction: number) => options.onProgress?.(fraction * PARSING_SHARE),
  };
  const parsed = await (format === 'obj'
    ? runTask(parseObj(file, files), parsingOptions)
    : parseGltf(file, files, parsingOptions));
  const { chunks, origin } = await runTask(scaleProgress(flattenModel(parsed), PARSING_SHARE, 1), options);
  return {
    object: createModelObject(chunks, origin),
    triangles: chunks.reduce((sum, { indices }) => sum + indices.length / 3, 0),
    warnings: [...new Set(parsed.warnings)],
    format,
    fileName: file.name,
    chunks,
    origin,
    bounds: measureBounds(chunks, origin),
  };
}

/**
 * Reads one OBJ or glTF model, whose side files must be among `files`: nothing is fetched.
 * Rejects with an ImportError, unless `options.signal` was aborted.
 */
export async function readModel(
  files: readonly SourceFile[],
  options: ProgressOptions = {},
): Promise<ImportedModel> {
  const sizeBytes = files.reduce((sum, { bytes }) => sum + bytes.byteLength, 0);
  assertImportSize(sizeBytes, 'This model is');
  const file = selectModelFile(files);
  try {
    return await readModelFile(file, files, options);
  } catch (error) {
    if (error instanceof ImportError || options.signal?.aborted) throw error;
    throw createUnreadableError(`${quoteFileName(file.name)} is damaged or incomplete.`, error);
  }
}

/** Returns the model, moved by `offset`, as one uncompressed GLB in the file's units and axes. */
export function writeModelGlb(
  { fileName, chunks, origin }: ImportedModel,
  offset: Vec3 = [0, 0, 0],
): Uint8Array {
  return writeGlb({
    name: fileName,
    nodes: [{ name: fileName, translation: addVectors(origin, offset), primitives: chunks }],
  });
}
