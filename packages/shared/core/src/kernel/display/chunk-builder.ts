import { getOrigin, type Transform, type Vec3 } from '../../math';
import { createEmptyBox, toBounds } from '../geometry/box';
import { IDENTITY } from '../geometry/frame';
import type { Surface, Tile } from '../surface/tile';
import type { DisplayChunk } from '../types';

const MAX_UINT16_VERTICES = 0xffff;
/** Chunks near each other get the same origin, so that a vertex which they share rounds alike in both. */
const ORIGIN_GRID_SIZE = 128;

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

/** Appends the vertices and edges of tiles to a chunk's buffers. */
class TileWriter {
  /** The world box of what has been written. */
  box = createEmptyBox();
  private readonly buffers: ChunkBuffers;
  private readonly origin: Vec3;
  private vertexOffset = 0;
  private edgeOffset = 0;

  constructor(buffers: ChunkBuffers, origin: Vec3) {
    this.buffers = buffers;
    this.origin = origin;
  }

  writeVertices(surfaces: Surface[], world: Transform | null): void {
    const { positions, normals } = this.buffers;
    const { 0: originX, 1: originY, 2: originZ } = this.origin;
    const { 0: xx, 1: xy, 2: xz, 4: yx, 5: yy, 6: yz, 8: zx, 9: zy, 10: zz } = world ?? IDENTITY;
    let { 0: minX, 1: minY, 2: minZ, 3: maxX, 4: maxY, 5: maxZ } = this.box;
    let offset = this.vertexOffset;
    for (let surfaceIndex = 0; surfaceIndex < surfaces.length; surfaceIndex++) {
      const { polygons, normal } = surfaces[surfaceIndex];
      const normalX = world ? xx * normal[0] + yx * normal[1] + zx * normal[2] : normal[0];
      const normalY = world ? xy * normal[0] + yy * normal[1] + zy * normal[2] : normal[1];
      const normalZ = world ? xz * normal[0] + yz * normal[1] + zz * normal[2] : normal[2];
      for (let polygonIndex = 0; polygonIndex < polygons.length; polygonIndex++) {
        const polygon = polygons[polygonIndex];
        for (let index = 0; index < polygon.length; index += 3) {
          const tileX = polygon[index];
          const tileY = polygon[index + 1];
          const tileZ = polygon[index + 2];
          const x = world ? xx * tileX + yx * tileY + zx * tileZ + world[12] : tileX;
          const y = world ? xy * tileX + yy * tileY + zy * tileZ + world[13] : tileY;
          const z = world ? xz * tileX + yz * tileY + zz * tileZ + world[14] : tileZ;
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
    this.vertexOffset = offset;
    this.box = [minX, minY, minZ, maxX, maxY, maxZ];
  }

  writeEdges(points: number[], world: Transform | null): void {
    const { edges } = this.buffers;
    const { 0: originX, 1: originY, 2: originZ } = this.origin;
    let offset = this.edgeOffset;
    for (let index = 0; index < points.length; index += 3) {
      const x = points[index];
      const y = points[index + 1];
      const z = points[index + 2];
      edges[offset++] = (world ? world[0] * x + world[4] * y + world[8] * z + world[12] : x) - originX;
      edges[offset++] = (world ? world[1] * x + world[5] * y + world[9] * z + world[13] : y) - originY;
      edges[offset++] = (world ? world[2] * x + world[6] * y + world[10] * z + world[14] : z) - originZ;
    }
    this.edgeOffset = offset;
  }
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

function roundToOriginGrid(coordinate: number): number {
  // Adding 0 turns -0 into 0.
  return Math.round(coordinate / ORIGIN_GRID_SIZE) * ORIGIN_GRID_SIZE + 0;
}

/** Packs `tiles`, which are of one layer and not empty, into buffers for the GPU. */
export function buildChunk(tiles: readonly Tile[]): DisplayChunk {
  const surfaces: Surface[] = [];
  for (const tile of tiles) {
    for (let index = 0; index < tile.surfaces.length; index++) surfaces.push(tile.surfaces[index]);
  }
  const anchor = tiles[0].world ? getOrigin(tiles[0].world) : surfaces[0].polygons[0];
  const origin: Vec3 = [
    roundToOriginGrid(anchor[0]),
    roundToOriginGrid(anchor[1]),
    roundToOriginGrid(anchor[2]),
  ];
  const buffers = allocateBuffers(tiles, surfaces);
  const writer = new TileWriter(buffers, origin);
  for (const tile of tiles) {
    writer.writeVertices(tile.surfaces, tile.world);
    writer.writeEdges(tile.edges, tile.world);
  }
  writeTriangles(buffers, surfaces);
  const { positions, normals, indices, polygonSizes, edges } = buffers;
  const bounds = toBounds(writer.box);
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
