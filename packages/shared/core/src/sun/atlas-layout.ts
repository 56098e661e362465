import type { DisplayChunk } from '../kernel';
import { listChunkFaces, type ChunkFace } from './chunk-faces';
import { createFaceGrid, createGroundGrid, toNodeIndex, type SampleGrid } from './sample-grid';
import { intersectsRegion, type StudyRegion } from './study-region';
import type { Task } from '../tasks';

export interface MapResolution {
  groundCellsPerSide: number;
  /** The approximate number of cells on all faces together. */
  faceCellCount: number;
  /** In cells. Smaller faces are left out. */
  minFaceArea: number;
  /** A model with more faces than this gets only its ground mapped. */
  maxFaceCount: number;
}

/** A grid, and the texel of its first node. */
export interface AtlasTile {
  grid: SampleGrid;
  left: number;
  top: number;
}

/** The sample grids of one chunk, or of the ground, packed into one texture with a texel for each node. */
export interface AtlasLayout {
  /** Null for the ground, whose vertices are `listGroundCorners`. */
  chunk: DisplayChunk | null;
  width: number;
  height: number;
  /** Two for each vertex, in texels. They are negative on a face that has no grid. */
  texelCoordinates: Float32Array;
  tiles: AtlasTile[];
}

/** Packs the grids on shelves, tallest first. */
function packGrids(
  chunk: DisplayChunk | null,
  entries: { grid: SampleGrid; firstVertex: number }[],
): AtlasLayout {
  const nodeCount = entries.reduce((sum, { grid }) => sum + grid.columns.count * grid.rows.count, 0);
  const width = entries.reduce(
    (max, { grid }) => Math.max(max, grid.columns.count),
    Math.ceil(Math.sqrt(nodeCount)),
  );
  const vertexCount = chunk ? chunk.positions.length / 3 : 4;
  const texelCoordinates = new Float32Array(vertexCount * 2).fill(-1);
  const tiles: AtlasTile[] = [];
  let left = 0;
  let top = 0;
  let height = 0;
  for (const { grid, firstVertex } of entries.sort((a, b) => b.grid.rows.count - a.grid.rows.count)) {
    if (left + grid.columns.count > width) {
      left = 0;
      top = height;
    }
    grid.polygons.flat().forEach((point, index) => {
      texelCoordinates[(firstVertex + index) * 2] = left + 0.5 + toNodeIndex(grid.columns, point[0]);
      texelCoordinates[(firstVertex + index) * 2 + 1] = top + 0.5 + toNodeIndex(grid.rows, point[1]);
    });
    tiles.push({ grid, left, top });
    left += grid.columns.count;
    height = Math.max(height, top + grid.rows.count);
  }
  return { chunk, width, height, texelCoordinates, tiles };
}

/** Returns an atlas for the ground, followed by one for each chunk that has faces in `region`. */
export function* layOutAtlases(
  chunks: readonly DisplayChunk[],
  region: StudyRegion,
  resolution: MapResolution,
): Task<AtlasLayout[]> {
  const mappedChunks = chunks.filter(
    (chunk) => chunk.layer !== 'glass' && intersectsRegion(region, chunk.bounds),
  );
  const faceCount = mappedChunks.reduce((sum, chunk) => sum + chunk.surfaces.length, 0);
  const facesByChunk = new Map<DisplayChunk, ChunkFace[]>();
  let totalArea = 0;
  for (const chunk of faceCount <= resolution.maxFaceCount ? mappedChunks : []) {
    const faces = listChunkFaces(chunk).filter((face) => intersectsRegion(region, face.bounds));
    facesByChunk.set(chunk, faces);
    totalArea = faces.reduce((sum, face) => sum + face.area, totalArea);
    yield 0;
  }

  const cellArea = totalArea / resolution.faceCellCount;
  const layouts = [
    packGrids(null, [{ grid: createGroundGrid(region, resolution.groundCellsPerSide), firstVertex: 0 }]),
  ];
  for (const [chunk, faces] of facesByChunk) {
    const entries = [];
    for (const face of faces) {
      if (face.area < resolution.minFaceArea * cellArea) continue;
      entries.push({ grid: createFaceGrid(chunk, face, Math.sqrt(cellArea)), firstVertex: face.firstVertex });
      yield 0;
    }
    if (entries.length > 0) layouts.push(packGrids(chunk, entries));
  }
  return layouts;
}
