import { scaleProgress, type Task } from '@basswood/core/tasks';
import { OBJLoader } from 'three/addons/loaders/OBJLoader.js';
import type { ParsedModel, SourceFile } from '../types';
import { normalizeObj } from './normalize-obj';
import { readObjMaterials } from './obj-materials';

export function* parseObj(file: SourceFile, files: readonly SourceFile[]): Task<ParsedModel> {
  const obj = yield* scaleProgress(normalizeObj(new TextDecoder().decode(file.bytes)), 0, 0.5);
  const root = new OBJLoader().parse(obj.text);
  root.position.fromArray(obj.origin);
  yield 1;
  const warnings: string[] = [];
  return { root, materials: readObjMaterials(obj, files, warnings), warnings };
}
