import type { Vec3 } from '../../math';
import { createEmptyBox, toBounds, type Box } from '../geometry/box';
import type { Surface, Tile } from '../surface/tile';
import type { DisplayChunk } from '../types';

const MAX_UINT16_VERTICES = 0xffff;

type ChunkBuffers = Pick<DisplayChunk, 'positions' | 'normals' | 'indices' | 'polygonSizes' | 'edges'>;

function allocateBuffers(tiles: readonly Tile[], surfaces: Surface[]): ChunkBuffers {
  let vertexCount = 0;
  let polygonCount = 0;
  let edgeLength = 0;
  for (let index = 0; index < tiles.length; index++) edgeLength += tiles[index].edges.length;
  for (let index = 0; index < surfaces.length; index++) {
    vertexCount += surfaces[index].vertexCount;
    polygonCount += surfaces[index].polygons.length;
  }
  const indexCount = 3 * (vertexCount - 2 * polygonCount);
  return {
    positions: new Float32Array(3 * vertexCount),
    normals: new Float32Array(3 * vertexCount),
    indices: vertexCount > MAX_UINT16_VERTICES ? new Uint32Array(indexCount) : new Uint16Array(indexCount),
    polygonSizes: new Uint16Array(polygonCount),
    edges: new Float32Array(edgeLength),
  };
}

/** Returns the world box of what it wrote. */
function writeVertices({ positions, normals }: ChunkBuffers, surfaces: Surface[], origin: Vec3): Box {
  const { 0: originX, 1: originY, 2: originZ } = origin;
  let { 0: minX, 1: minY, 2: minZ, 3: maxX, 4: maxY, 5: maxZ } = createEmptyBox();
  let offset = 0;
  for (let surfaceIndex = 0; surfaceIndex < surfaces.length; surfaceIndex++) {
    const { polygons, normal } = surfaces[surfaceIndex];
    const { 0: normalX, 1: normalY, 2: normalZ } = normal;
    for (let polygonIndex = 0; polygonIndex < polygons.length; polygonIndex++) {
      const polygon = polygons[polygonIndex];
      for (let index = 0; index < polygon.length; index += 3) {
        const x = polygon[index];
        const y = polygon[index + 1];
        const z = polygon[index + 2];
        if (x < minX) minX = x;
        if (x > maxX) maxX = x;
        if (y < minY) minY = y;
        if (y > maxY) maxY = y;
        if (z < minZ) minZ = z;
        if (z > maxZ) maxZ = z;
        positions[offset] = x - originX;
        normals[offset++] = normalX;
        positions[offset] = y - originY;
        normals[offset++] = normalY;
        positions[offset] = z - originZ;
        normals[offset++] = normalZ;
      }
    }
  }
  return [minX, minY, minZ, maxX, maxY, maxZ];
}

/** Every polygon is convex, so a fan from its first vertex triangulates it. */
function writeTriangles({ indices, polygonSizes }: ChunkBuffers, surfaces: Surface[]): void {
  let firstVertex = 0;
  let offset = 0;
  let polygonCount = 0;
  for (let surfaceIndex = 0; surfaceIndex < surfaces.length; surfaceIndex++) {
    const { polygons } = surfaces[surfaceIndex];
    for (let polygonIndex = 0; polygonIndex < polygons.length; polygonIndex++) {
      const size = polygons[polygonIndex].length / 3;
      polygonSizes[polygonCount++] = size;
      for (let vertex = firstVertex + 2; vertex < firstVertex + size; vertex++) {
        indices[offset++] = firstVertex;
        indices[offset++] = vertex - 1;
        indices[offset++] = vertex;
      }
      firstVertex += size;
    }
  }
}

function writeEdges({ edges }: ChunkBuffers, tiles: readonly Tile[], origin: Vec3): void {
  const { 0: originX, 1: originY, 2: originZ } = origin;
  let offset = 0;
  for (let tileIndex = 0; tileIndex < tiles.length; tileIndex++) {
    const points = tiles[tileIndex].edges;
    for (let index = 0; index < points.length; index += 3) {
      edges[offset++] = points[index] - originX;
      edges[offset++] = points[index + 1] - originY;
      edges[offset++] = points[index + 2] - originZ;
    }
  }
}

/** Chunks near each other get the same origin, so that a vertex which they share rounds alike in both. */
function chooseOrigin(point: readonly number[]): Vec3 {
  const gridSize = 128;
  return [0, 1, 2].map((axis) => Math.round(point[axis] / gridSize) * gridSize + 0) as Vec3;
}

/** Packs `tiles`, which are of one layer and not empty, into buffers for the GPU. */
export function buildChunk(tiles: readonly Tile[]): DisplayChunk {
  const surfaces: Surface[] = [];
  for (const tile of tiles) {
    for (let index = 0; index < tile.surfaces.length; index++) surfaces.push(tile.surfaces[index]);
  }
  const origin = chooseOrigin(surfaces[0].polygons[0]);
  const buffers = allocateBuffers(tiles, surfaces);
  const bounds = toBounds(writeVertices(buffers, surfaces, origin));
  writeTriangles(buffers, surfaces);
  writeEdges(buffers, tiles, origin);
  const { positions, normals, indices, polygonSizes, edges } = buffers;
  return {
    layer: tiles[0].layer,
    origin,
    bounds,
    positions,
    normals,
    indices,
    polygonSizes,
    edges,
    surfaces,
  };
}
