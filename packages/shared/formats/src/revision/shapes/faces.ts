import { dotVectors, measureDistance, measureSignedArea, type Vec3 } from '@basswood/core/math';
import { listCornerIndices } from '@basswood/core/records';
import { createPlaneFrame, projectToFrame } from '@basswood/core/section';
import type { PayloadFace } from '../types';
import { listPoints, type MeshTriangle } from './triangles';

const PLANE_TOLERANCE = 1e-4;
/** Revit refuses shorter edges. */
const MIN_EDGE_LENGTH = 1.5e-3;

/** A triangle of a welded mesh. `neighbors[i]` lies across the edge that starts at corner `i`. */
interface TriangleNode {
  triangle: MeshTriangle;
  neighbors: (TriangleNode | undefined)[];
}

function forEachEdge(loop: number[], visit: (start: number, end: number, index: number) => void): void {
  for (let index = 0; index < loop.length; index++)
    visit(loop[index], loop[(index + 1) % loop.length], index);
}

function linkTriangles(triangles: readonly MeshTriangle[], vertexCount: number): TriangleNode[] {
  const nodes = triangles.map((triangle): TriangleNode => ({ triangle, neighbors: [] }));
  const nodesByEdge = new Map<number, TriangleNode>();
  for (const node of nodes) {
    forEachEdge(node.triangle.indices, (start, end) => nodesByEdge.set(start * vertexCount + end, node));
  }
  for (const { triangle, neighbors } of nodes) {
    forEachEdge(triangle.indices, (start, end) => neighbors.push(nodesByEdge.get(end * vertexCount + start)));
  }
  return nodes;
}

function floodFill(seed: TriangleNode, isIncluded: (node: TriangleNode) => boolean): Set<TriangleNode> {
  const members = new Set([seed]);
  for (const { neighbors } of members) {
    for (const neighbor of neighbors) if (neighbor && isIncluded(neighbor)) members.add(neighbor);
  }
  return members;
}

/** Returns the loops around `members`, or null when they touch at a vertex. */
function listBoundaryLoops(members: Set<TriangleNode>): number[][] | null {
  const successors = new Map<number, number>();
  let edgeCount = 0;
  for (const { triangle, neighbors } of members) {
    forEachEdge(triangle.indices, (start, end, index) => {
      if (members.has(neighbors[index]!)) return;
      successors.set(start, end);
      edgeCount++;
    });
  }
  if (edgeCount > successors.size) return null;

  const loops: number[][] = [];
  for (const first of successors.keys()) {
    const loop: number[] = [];
    for (let vertex = first; successors.has(vertex);) {
      loop.push(vertex);
      const next = successors.get(vertex)!;
      successors.delete(vertex);
      vertex = next;
    }
    loops.push(loop);
  }
  return loops;
}

/** Drops collinear vertices, and puts the outer loop first. */
function createFace(loops: number[][], points: Vec3[], normal: Vec3): PayloadFace {
  const frame = createPlaneFrame({ normal, offset: 0 });
  const face: PayloadFace = { loops: [] };
  for (const loop of loops) {
    const ring = loop.map((vertex) => projectToFrame(frame, points[vertex]));
    const indices = listCornerIndices(ring).map((index) => loop[index]);
    if (measureSignedArea(ring) > 0) face.loops.unshift({ indices });
    else face.loops.push({ indices });
  }
  return face;
}

/** True when each edge is long enough and joins exactly two faces. */
function isManifold(faces: PayloadFace[], points: Vec3[]): boolean {
  const useCounts = new Map<number, number>();
  let shortestEdgeLength = Infinity;
  for (const { indices } of faces.flatMap(({ loops }) => loops)) {
    if (indices.length < 3) return false;
    forEachEdge(indices, (start, end) => {
      const key = Math.min(start, end) * points.length + Math.max(start, end);
      useCounts.set(key, (useCounts.get(key) ?? 0) + 1);
      shortestEdgeLength = Math.min(shortestEdgeLength, measureDistance(points[start], points[end]));
    });
  }
  return shortestEdgeLength >= MIN_EDGE_LENGTH && [...useCounts.values()].every((count) => count === 2);
}

/** Merges the triangles of a welded mesh into planar faces. Returns none unless they form one clean shell. */
export function mergePlanarFaces(triangles: readonly MeshTriangle[], vertices: number[]): PayloadFace[] {
  const points = listPoints(vertices);
  const nodes = linkTriangles(triangles, points.length);
  if (floodFill(nodes[0], () => true).size < nodes.length) return [];

  const faces: PayloadFace[] = [];
  // The largest triangle of a face has its most accurate normal.
  const remaining = new Set(nodes.sort((a, b) => b.triangle.area - a.triangle.area));
  for (const seed of remaining) {
    const { normal, corners } = seed.triangle;
    const offset = dotVectors(normal, corners[0]);
    const isOnPlane = (corner: Vec3) => Math.abs(dotVectors(normal, corner) - offset) <= PLANE_TOLERANCE;
    const members = floodFill(seed, (node) => node.triangle.corners.every(isOnPlane) && remaining.has(node));
    for (const member of members) remaining.delete(member);
    const loops = listBoundaryLoops(members);
    if (!loops) return [];
    faces.push(createFace(loops, points, normal));
  }
  return isManifold(faces, points) ? faces : [];
}
