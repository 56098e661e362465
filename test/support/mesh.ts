import type { DisplayLayer, SolidDisplay, TriangleMesh } from '@basswood/core/kernel';
import {
  addVectors,
  crossVectors,
  dotVectors,
  measureDistance,
  measureLength,
  normalizeVector,
  subtractVectors,
  type Vec3,
} from '@basswood/core/math';

type IndexedTriangles = { positions: ArrayLike<number>; indices: ArrayLike<number> };

function readPoint(coordinates: ArrayLike<number>, pointIndex: number): Vec3 {
  return [coordinates[pointIndex * 3], coordinates[pointIndex * 3 + 1], coordinates[pointIndex * 3 + 2]];
}

/** Returns each triangle's first corner, and its normal scaled to twice its area. */
export function listTriangles({
  positions,
  indices,
}: IndexedTriangles): { corner: Vec3; areaNormal: Vec3 }[] {
  return Array.from({ length: indices.length / 3 }, (_, triangle) => {
    const [corner, second, third] = [0, 1, 2].map((offset) =>
      readPoint(positions, indices[triangle * 3 + offset]),
    );
    return {
      corner,
      areaNormal: crossVectors(subtractVectors(second, corner), subtractVectors(third, corner)),
    };
  });
}

/** Positive for a closed mesh that faces outward. */
export function measureMeshVolume(mesh: IndexedTriangles): number {
  const apex = readPoint(mesh.positions, 0);
  return listTriangles(mesh).reduce(
    (sum, { corner, areaNormal }) => sum + dotVectors(subtractVectors(corner, apex), areaNormal) / 6,
    0,
  );
}

export function measureMeshArea(mesh: IndexedTriangles): number {
  return listTriangles(mesh).reduce((sum, { areaNormal }) => sum + measureLength(areaNormal) / 2, 0);
}

/** `key` is the same for both directions of an edge. */
function forEachDirectedEdge(
  { positions, indices }: TriangleMesh,
  visit: (key: number, start: number, end: number, triangle: number) => void,
): void {
  indices.forEach((start, offset) => {
    const end = indices[offset % 3 === 2 ? offset - 2 : offset + 1];
    visit(Math.min(start, end) * positions.length + Math.max(start, end), start, end, Math.floor(offset / 3));
  });
}

/** Returns how many edges lack a counterpart that runs the other way between the same vertices. */
export function countOpenEdges(mesh: TriangleMesh): number {
  const balances = new Map<number, number>();
  forEachDirectedEdge(mesh, (key, start, end) => {
    balances.set(key, (balances.get(key) ?? 0) + Math.sign(end - start));
  });
  return [...balances.values()].reduce((count, balance) => count + Math.abs(balance), 0);
}

/** Returns the area of the triangles and the total length of the edges that a layer draws. */
export function measureDisplay(
  { chunks }: SolidDisplay,
  layer: DisplayLayer = 'solid',
): { area: number; edgeLength: number } {
  const totals = { area: 0, edgeLength: 0 };
  for (const chunk of chunks.filter((candidate) => candidate.layer === layer)) {
    totals.area += measureMeshArea(chunk);
    for (let point = 0; point < chunk.edges.length / 3; point += 2) {
      totals.edgeLength += measureDistance(readPoint(chunk.edges, point), readPoint(chunk.edges, point + 1));
    }
  }
  return totals;
}

/** Returns the edges at which triangles meet at an angle. */
export function listCreases(mesh: TriangleMesh): [Vec3, Vec3][] {
  const normals = listTriangles(mesh).map(({ areaNormal }) => normalizeVector(areaNormal));
  const firstNormals = new Map<number, Vec3>();
  const creases: [Vec3, Vec3][] = [];
  forEachDirectedEdge(mesh, (key, start, end, triangle) => {
    if (!firstNormals.has(key)) firstNormals.set(key, normals[triangle]);
    const isCrease = dotVectors(firstNormals.get(key)!, normals[triangle]) < 1 - 1e-9;
    if (isCrease) creases.push([readPoint(mesh.positions, start), readPoint(mesh.positions, end)]);
  });
  return creases;
}

/** Returns the edges that a display draws for the solid, in world space. */
export function listDisplayEdges({ chunks }: SolidDisplay): [Vec3, Vec3][] {
  return chunks
    .filter(({ layer }) => layer === 'solid')
    .flatMap(({ edges, origin }) =>
      Array.from({ length: edges.length / 6 }, (_, edge): [Vec3, Vec3] => [
        addVectors(origin, readPoint(edges, 2 * edge)),
        addVectors(origin, readPoint(edges, 2 * edge + 1)),
      ]),
    );
}
