import type { VertexBuffer } from '../kernel';
import type { Bounds } from '../math';

/** Node bounds are integers in this unit, because engines without a JIT allocate for every non-integer. */
export const UNITS_PER_METRE = 1000;

export type ShadeSource = { kind: 'volume' | 'reference'; id: string };

/** Convex planar polygons with consecutive vertices. */
export interface OccluderMesh extends VertexBuffer {
  /** True when the polygons bound solids, and are counter-clockwise from outside. */
  isClosed: boolean;
  getSource(vertexIndex: number): ShadeSource;
}

/** A node of a bounding volume hierarchy that is built on demand, so that only what rays reach is sorted. */
export interface OccluderNode {
  minX: number;
  minY: number;
  minZ: number;
  maxX: number;
  maxY: number;
  maxZ: number;
  /** Set on a leaf, which is one polygon. */
  mesh: OccluderMesh | null;
  firstVertex: number;
  vertexCount: number;
  /** Set on an inner node until `splitNode` creates its children. */
  listItems: (() => OccluderNode[]) | null;
  splitAxis: number;
  lower: OccluderNode | null;
  upper: OccluderNode | null;
}

function createNode(
  minX: number,
  minY: number,
  minZ: number,
  maxX: number,
  maxY: number,
  maxZ: number,
): OccluderNode {
  return {
    minX,
    minY,
    minZ,
    maxX,
    maxY,
    maxZ,
    mesh: null,
    firstVertex: 0,
    vertexCount: 0,
    listItems: null,
    splitAxis: 0,
    lower: null,
    upper: null,
  };
}

/** Takes metres. The padding covers the truncation of both the bounds and a ray's origin. */
function createPaddedNode(
  minX: number,
  minY: number,
  minZ: number,
  maxX: number,
  maxY: number,
  maxZ: number,
): OccluderNode {
  return createNode(
    (minX * UNITS_PER_METRE - 2) | 0,
    (minY * UNITS_PER_METRE - 2) | 0,
    (minZ * UNITS_PER_METRE - 2) | 0,
    (maxX * UNITS_PER_METRE + 2) | 0,
    (maxY * UNITS_PER_METRE + 2) | 0,
    (maxZ * UNITS_PER_METRE + 2) | 0,
  );
}

/** Returns an empty node with the bounds of a range of vertices. */
export function createRangeNode(
  { origin, positions }: VertexBuffer,
  firstVertex: number,
  vertexCount: number,
): OccluderNode {
  let minX = Infinity;
  let minY = Infinity;
  let minZ = Infinity;
  let maxX = -Infinity;
  let maxY = -Infinity;
  let maxZ = -Infinity;
  for (let offset = firstVertex * 3, end = offset + vertexCount * 3; offset < end; offset += 3) {
    const x = positions[offset];
    const y = positions[offset + 1];
    const z = positions[offset + 2];
    if (x < minX) minX = x;
    if (x > maxX) maxX = x;
    if (y < minY) minY = y;
    if (y > maxY) maxY = y;
    if (z < minZ) minZ = z;
    if (z > maxZ) maxZ = z;
  }
  const { 0: originX, 1: originY, 2: originZ } = origin;
  return createPaddedNode(
    originX + minX,
    originY + minY,
    originZ + minZ,
    originX + maxX,
    originY + maxY,
    originZ + maxZ,
  );
}

export function createLeafNode(mesh: OccluderMesh, firstVertex: number, vertexCount: number): OccluderNode {
  const leaf = createRangeNode(mesh, firstVertex, vertexCount);
  leaf.mesh = mesh;
  leaf.firstVertex = firstVertex;
  leaf.vertexCount = vertexCount;
  return leaf;
}

/** `listItems` runs when a ray first enters `bounds`. */
export function createDeferredNode({ min, max }: Bounds, listItems: () => OccluderNode[]): OccluderNode {
  const node = createPaddedNode(...min, ...max);
  node.listItems = listItems;
  return node;
}

/** Returns null when `items` is empty. */
export function createGroupNode(items: OccluderNode[]): OccluderNode | null {
  if (items.length <= 1) return items[0] ?? null;
  let { minX, minY, minZ, maxX, maxY, maxZ } = items[0];
  for (let index = 1; index < items.length; index++) {
    const item = items[index];
    if (item.minX < minX) minX = item.minX;
    if (item.minY < minY) minY = item.minY;
    if (item.minZ < minZ) minZ = item.minZ;
    if (item.maxX > maxX) maxX = item.maxX;
    if (item.maxY > maxY) maxY = item.maxY;
    if (item.maxZ > maxZ) maxZ = item.maxZ;
  }
  const node = createNode(minX, minY, minZ, maxX, maxY, maxZ);
  node.listItems = () => items;
  return node;
}

/** Returns twice the center, which stays an integer. */
function getDoubleCenter(node: OccluderNode, axis: number): number {
  if (axis === 0) return node.minX + node.maxX;
  return axis === 1 ? node.minY + node.maxY : node.minZ + node.maxZ;
}

const MAX_SPLIT_SAMPLES = 16;

/** Chooses the middle of the axis along which a sample of the items' centers is most spread out. */
function chooseSplit(items: readonly OccluderNode[]): { axis: number; doubleCenter: number } {
  const stride = Math.ceil(items.length / MAX_SPLIT_SAMPLES);
  const split = { axis: 0, doubleCenter: 0 };
  let maxSpread = -1;
  for (let axis = 0; axis < 3; axis++) {
    let min = getDoubleCenter(items[0], axis);
    let max = min;
    for (let index = stride; index < items.length; index += stride) {
      const doubleCenter = getDoubleCenter(items[index], axis);
      if (doubleCenter < min) min = doubleCenter;
      if (doubleCenter > max) max = doubleCenter;
    }
    if (max - min <= maxSpread) continue;
    maxSpread = max - min;
    split.axis = axis;
    split.doubleCenter = (min + max) >> 1;
  }
  return split;
}

export function splitNode(node: OccluderNode, items: readonly OccluderNode[]): void {
  node.listItems = null;
  if (items.length === 0) return;
  const { axis, doubleCenter } = chooseSplit(items);
  const lowerItems: OccluderNode[] = [];
  let upperItems: OccluderNode[] = [];
  let lowerCount = 0;
  // This loop avoids calls, which cost more than its arithmetic on an engine without a JIT.
  for (let index = 0; index < items.length; index++) {
    const item = items[index];
    const itemCenter =
      axis === 0 ? item.minX + item.maxX : axis === 1 ? item.minY + item.maxY : item.minZ + item.maxZ;
    if (itemCenter <= doubleCenter) lowerItems[lowerCount++] = item;
    else upperItems[index - lowerCount] = item;
  }
  // Items with one common center are halved by count.
  if (upperItems.length === 0) upperItems = lowerItems.splice(items.length >> 1);
  node.splitAxis = axis;
  node.lower = createGroupNode(lowerItems);
  node.upper = createGroupNode(upperItems);
}
