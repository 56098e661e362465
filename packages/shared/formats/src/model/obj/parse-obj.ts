import { scaleProgress, type Task } from '@basswood/core/tasks';
import { Group, type Mesh } from 'three';
import { OBJLoader } from 'three/addons/loaders/OBJLoader.js';
import type { ParsedModel, SourceFile } from '../types';
import { normalizeObj } from './normalize-obj';
import { readObjMaterials } from './obj-materials';

export function* parseObj(file: SourceFile, files: readonly SourceFile[]): Task<ParsedModel> {
  const obj = yield* scaleProgress(normalizeObj(file.bytes), 0, 0.5);
  const root = new Group();
  root.position.fromArray(obj.origin);
  for (const [index, text] of obj.texts.entries()) {
    const [mesh] = new OBJLoader().parse(text).children as Mesh[];
    mesh.geometry.deleteAttribute('normal');
    root.add(mesh);
    yield 0.5 + (0.5 * index) / obj.texts.length;
  }
  const warnings: string[] = [];
  return { root, materials: readObjMaterials(obj, files, warnings), warnings };
}
