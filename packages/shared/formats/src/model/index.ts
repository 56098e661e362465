export { assertImportSize, ImportError } from './import-error';
export { readModel, writeModelGlb } from './read-model';
export { getExtension, getFileStem } from './source-files';
export type { ImportedModel, ModelChunk, SourceFile } from './types';
export { createChunkGeometry, createTexture } from './model-object';
