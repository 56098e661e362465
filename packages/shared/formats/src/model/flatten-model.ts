import type { Vec3 } from '@basswood/core/math';
import { scaleProgress, type Task } from '@basswood/core/tasks';
import { Vector3 } from 'three';
import type { GlbTexture } from '../glb';
import { ChunkBuilder } from './chunk-builder';
import { assertTriangleCount, createNoSurfacesError } from './import-error';
import { chooseLocalOrigin } from './local-origin';
import { memoizeByKey } from './memoize';
import { listMeshInstances, type MeshInstance } from './mesh-instances';
import type { ModelChunk, ParsedModel, SourceMaterial } from './types';

const TRIANGLES_PER_STEP = 2000;

interface FlatModel {
  chunks: ModelChunk[];
  origin: Vec3;
}

function getFirstPoint({ geometry, firstTriangle, matrix }: MeshInstance): Vec3 {
  const offset = geometry.indices[firstTriangle * 3] * 3;
  return new Vector3().fromArray(geometry.positions, offset).applyMatrix4(matrix).toArray();
}

/** Some programs write an identical material for each of thousands of objects, which would each cost a draw call. */
function groupByAppearance(instances: readonly MeshInstance[]): MeshInstance[][] {
  let textureCount = 0;
  const getTextureNumber = memoizeByKey<GlbTexture | undefined, number>(() => textureCount++);
  const getMaterialKey = memoizeByKey(({ color, opacity, alphaMode, texture, uvTransform }: SourceMaterial) =>
    [color, opacity, alphaMode, getTextureNumber(texture), uvTransform.elements].join(),
  );
  const groups = new Map<string, MeshInstance[]>();
  for (const instance of instances) {
    const { uvs, colors } = instance.geometry;
    const key = [getMaterialKey(instance.material), uvs !== undefined, colors !== undefined].join();
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key)!.push(instance);
  }
  return [...groups.values()];
}

function* buildChunks(instances: readonly MeshInstance[]): Task<FlatModel> {
  const totalCount = instances.reduce((sum, { triangleCount }) => sum + triangleCount, 0);
  if (totalCount === 0) throw createNoSurfacesError();
  assertTriangleCount(totalCount);

  const origin = chooseLocalOrigin(getFirstPoint(instances[0]));
  const builder = new ChunkBuilder(origin);
  let doneCount = 0;
  for (const group of groupByAppearance(instances)) {
    for (const instance of group) {
      builder.startInstance(instance);
      for (let start = 0; start < instance.triangleCount; start += TRIANGLES_PER_STEP) {
        const count = Math.min(TRIANGLES_PER_STEP, instance.triangleCount - start);
        builder.addTriangles(instance.firstTriangle + start, count);
        doneCount += count;
        yield doneCount / totalCount;
      }
    }
    builder.finishChunk();
  }
  return { chunks: builder.chunks, origin };
}

/** Applies every transform, expands instances, and merges the triangles of each material into chunks. */
export function* flattenModel(model: ParsedModel): Task<FlatModel> {
  const instances = yield* scaleProgress(listMeshInstances(model), 0, 0.3);
  return yield* scaleProgress(buildChunks(instances), 0.3, 1);
}
