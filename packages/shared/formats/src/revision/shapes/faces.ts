import { dotVectors, measureDistance } from '@basswood/core/math';
import { createPlaneFrame, listRegionRings, projectToFrame, type PlaneFrame } from '@basswood/core/section';
import type { PayloadFace } from '../types';
import { listPoints, traceTriangles, type MeshTriangle } from './triangles';

const PLANE_TOLERANCE = 1e-4;
/** Revit refuses shorter edges. */
const MIN_EDGE_LENGTH = 1.5e-3;
/** Exceeds any vertex index, so that a directed edge has one numeric key. */
const EDGE_KEY_BASE = 2 ** 26;

type Edge = [start: number, end: number];
type NeighborLookup = (triangle: MeshTriangle) => (MeshTriangle | undefined)[];

function listLoopEdges({ indices }: { indices: number[] }): Edge[] {
  return indices.map((start, index) => [start, indices[(index + 1) % indices.length]]);
}

function getEdgeKey(start: number, end: number): number {
  return start * EDGE_KEY_BASE + end;
}

function createNeighborLookup(triangles: readonly MeshTriangle[]): NeighborLookup {
  const trianglesByEdge = new Map<number, MeshTriangle>();
  for (const triangle of triangles) {
    for (const [start, end] of listLoopEdges(triangle)) trianglesByEdge.set(getEdgeKey(start, end), triangle);
  }
  return (triangle) =>
    listLoopEdges(triangle).map(([start, end]) => trianglesByEdge.get(getEdgeKey(end, start)));
}

function floodFill(
  seed: MeshTriangle,
  listNeighbors: NeighborLookup,
  isIncluded: (triangle: MeshTriangle) => boolean,
): MeshTriangle[] {
  const members = new Set([seed]);
  for (const member of members) {
    for (const neighbor of listNeighbors(member)) if (neighbor && isIncluded(neighbor)) members.add(neighbor);
  }
  return [...members];
}

function traceFaces(triangles: MeshTriangle[], frame: PlaneFrame): PayloadFace[] {
  const indicesByPoint = new Map<string, number>();
  for (const { corners, indices } of triangles) {
    corners.forEach((corner, index) =>
      indicesByPoint.set(projectToFrame(frame, corner).join(), indices[index]),
    );
  }
  return traceTriangles(triangles, frame).map((region) => ({
    loops: listRegionRings(region).map((ring) => ({
      indices: ring.map((point) => indicesByPoint.get(point.join())!),
    })),
  }));
}

/** True when each edge is long enough and joins exactly two faces, and no face touches itself. */
function isManifold(faces: PayloadFace[], vertices: number[]): boolean {
  const points = listPoints(vertices);
  const edgesByFace = faces.map(({ loops }) => loops.flatMap(listLoopEdges));
  const edges = edgesByFace.flat();
  const edgeKeys = new Set(edges.map(([start, end]) => getEdgeKey(start, end)));
  return (
    edgeKeys.size === edges.length &&
    edges.every(([start, end]) => edgeKeys.has(getEdgeKey(end, start))) &&
    edges.every(([start, end]) => measureDistance(points[start], points[end]) >= MIN_EDGE_LENGTH) &&
    edgesByFace.every((faceEdges) => new Set(faceEdges.map(([start]) => start)).size === faceEdges.length)
  );
}

/** Merges the triangles of a welded mesh into planar faces. Returns none unless they form one clean shell. */
export function mergePlanarFaces(triangles: readonly MeshTriangle[], vertices: number[]): PayloadFace[] {
  const listNeighbors = createNeighborLookup(triangles);
  if (floodFill(triangles[0], listNeighbors, () => true).length < triangles.length) return [];

  const faces: PayloadFace[] = [];
  // The largest triangle of a face has its most accurate normal.
  const remaining = new Set([...triangles].sort((a, b) => b.area - a.area));
  for (const seed of remaining) {
    const frame = createPlaneFrame({ normal: seed.normal, offset: dotVectors(seed.normal, seed.corners[0]) });
    const isCoplanar = ({ corners }: MeshTriangle) =>
      corners.every((corner) => Math.abs(dotVectors(frame.normal, corner) - frame.offset) <= PLANE_TOLERANCE);
    const members = floodFill(
      seed,
      listNeighbors,
      (triangle) => remaining.has(triangle) && isCoplanar(triangle),
    );
    for (const member of members) remaining.delete(member);
    faces.push(...traceFaces(members, frame));
  }
  return isManifold(faces, vertices) ? faces : [];
}
