import type { DisplayChunk } from '../kernel';
import {
  createDeferredNode,
  createGroupNode,
  createLeafNode,
  createRangeNode,
  type OccluderMesh,
  type OccluderNode,
} from './occluder-tree';
import { mapSurfaces } from './polygons';
import type { Task } from '../tasks';

/** Bounds the work of one lazy split in an imported model. */
const VERTICES_PER_BATCH = 3 * 512;

/** An imported model, with nine world coordinates for each triangle. */
export interface ModelTriangles {
  referenceId: string;
  positions: Float32Array;
}

/** An immutable snapshot of one option. */
export interface ShadingGeometry {
  chunks: readonly DisplayChunk[];
  models: readonly ModelTriangles[];
}

/** Null when nothing casts shade. */
export type Occluders = OccluderNode | null;

// Chunks and triangle arrays are immutable, so an edit rebuilds only the subtrees that it replaces.
const subtreeCache = new WeakMap<DisplayChunk | Float32Array, Occluders>();

function findBodyId({ surfaces }: DisplayChunk, vertexIndex: number): string {
  let vertexEnd = 0;
  return surfaces.find((surface) => (vertexEnd += surface.vertexCount) > vertexIndex)!.bodyId;
}

function listLeaves(mesh: OccluderMesh, firstVertex: number, polygonSizes: Uint16Array): OccluderNode[] {
  const leaves: OccluderNode[] = [];
  for (let index = 0, vertex = firstVertex; index < polygonSizes.length; vertex += polygonSizes[index++]) {
    leaves.push(createLeafNode(mesh, vertex, polygonSizes[index]));
  }
  return leaves;
}

function createChunkNode(chunk: DisplayChunk): OccluderNode {
  const mesh: OccluderMesh = {
    origin: chunk.origin,
    positions: chunk.positions,
    isClosed: true,
    getSource: (vertexIndex) => ({ kind: 'volume', id: findBodyId(chunk, vertexIndex) }),
  };
  return createDeferredNode(chunk.bounds, () =>
    mapSurfaces(chunk, (firstVertex, vertexCount, firstPolygon, endPolygon) => {
      if (endPolygon - firstPolygon === 1) return createLeafNode(mesh, firstVertex, vertexCount);
      const node = createRangeNode(mesh, firstVertex, vertexCount);
      node.listItems = () =>
        listLeaves(mesh, firstVertex, chunk.polygonSizes.subarray(firstPolygon, endPolygon));
      return node;
    }),
  );
}

function* createModelNode({ referenceId, positions }: ModelTriangles): Task<Occluders> {
  const mesh: OccluderMesh = {
    origin: [0, 0, 0],
    positions,
    isClosed: false,
    getSource: () => ({ kind: 'reference', id: referenceId }),
  };
  const batches: OccluderNode[] = [];
  for (let firstVertex = 0; firstVertex < positions.length / 3; firstVertex += VERTICES_PER_BATCH) {
    const vertexCount = Math.min(VERTICES_PER_BATCH, positions.length / 3 - firstVertex);
    const batch = createRangeNode(mesh, firstVertex, vertexCount);
    batch.listItems = () =>
      Array.from({ length: vertexCount / 3 }, (_, index) => createLeafNode(mesh, firstVertex + index * 3, 3));
    batches.push(batch);
    yield 0;
  }
  return createGroupNode(batches);
}

/** Indexes everything in `geometry` that casts shade, which is all but glass. */
export function* buildOccluders({ chunks, models }: ShadingGeometry): Task<Occluders> {
  const subtrees: Occluders[] = [];
  for (const chunk of chunks) {
    if (chunk.layer === 'glass') continue;
    const subtree = subtreeCache.get(chunk) ?? createChunkNode(chunk);
    subtreeCache.set(chunk, subtree);
    subtrees.push(subtree);
  }
  for (const model of models) {
    const subtree = subtreeCache.get(model.positions) ?? (yield* createModelNode(model));
    subtreeCache.set(model.positions, subtree);
    subtrees.push(subtree);
  }
  return createGroupNode(subtrees.filter((subtree) => subtree !== null));
}
