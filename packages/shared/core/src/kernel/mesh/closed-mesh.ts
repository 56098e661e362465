import type { Polygon } from '../geometry/polygon';
import type { TriangleMesh } from '../types';
import { stitchLoops } from './stitch';
import { measureTriangleHeight } from './triangle';
import { WELD_TOLERANCE, weldPolygons } from './weld';

/** A lower triangle counts as flat: its middle vertex was put on an edge by stitching. In metres. */
const MIN_EAR_HEIGHT = 5 * WELD_TOLERANCE;

function appendTriangle(indices: number[], first: number, second: number, third: number): void {
  // The edges of a triangle with a repeated vertex cancel each other, so leaving it out opens nothing.
  if (first !== second && second !== third && third !== first) indices.push(first, second, third);
}

/** Returns how far both the ear at `loop[index]` and what it would leave behind are from being flat. */
function measureEarQuality(positions: number[], loop: number[], index: number): number {
  const previous = loop[(index + loop.length - 1) % loop.length];
  const next = loop[(index + 1) % loop.length];
  return Math.min(
    measureTriangleHeight(positions, previous, loop[index], next),
    measureTriangleHeight(positions, previous, next, loop[(index + 2) % loop.length]),
  );
}

/** Triangulates a convex loop with extra vertices on its edges, which a fan would turn into flat triangles. */
function triangulateLoop(positions: number[], loop: number[], indices: number[]): void {
  let ear = 0;
  while (loop.length > 3) {
    const searchStart = ear;
    let maxQuality = -1;
    for (let step = 0; step < loop.length && maxQuality < MIN_EAR_HEIGHT; step++) {
      const candidate = (searchStart + step) % loop.length;
      const quality = measureEarQuality(positions, loop, candidate);
      if (quality <= maxQuality) continue;
      maxQuality = quality;
      ear = candidate;
    }
    appendTriangle(
      indices,
      loop[(ear + loop.length - 1) % loop.length],
      loop[ear],
      loop[(ear + 1) % loop.length],
    );
    loop.copyWithin(ear, ear + 1).pop();
  }
  appendTriangle(indices, loop[0], loop[1], loop[2]);
}

/** Returns the mesh with only the vertices that its triangles use. */
function compactMesh(positions: number[], indices: number[]): TriangleMesh {
  const newIndices = new Int32Array(positions.length / 3).fill(-1);
  const usedPositions: number[] = [];
  const compactIndices = new Uint32Array(indices.length);
  for (let offset = 0; offset < indices.length; offset++) {
    const vertex = indices[offset];
    if (newIndices[vertex] < 0) {
      newIndices[vertex] = usedPositions.length / 3;
      usedPositions.push(positions[vertex * 3], positions[vertex * 3 + 1], positions[vertex * 3 + 2]);
    }
    compactIndices[offset] = newIndices[vertex];
  }
  return { positions: new Float64Array(usedPositions), indices: compactIndices };
}

/** Turns the loose polygons of a solid's surface into a welded mesh with no open edge. */
export function buildClosedMesh(surfaces: readonly { polygons: Polygon[] }[]): TriangleMesh {
  const polygons: Polygon[] = [];
  for (const surface of surfaces) for (const polygon of surface.polygons) polygons.push(polygon);
  const welded = weldPolygons(polygons);
  const indices: number[] = [];
  for (const loop of stitchLoops(welded)) triangulateLoop(welded.positions, loop, indices);
  return compactMesh(welded.positions, indices);
}
