import type { PlaneFrame } from './plane-frame';
import { PointIndex } from './point-index';

/** In metres. It exceeds the noise of float32 input 2 km from the origin, and is 1% of the thinnest volume. */
export const WELD_TOLERANCE = 5e-4;

const NO_EDGE = -1;

/** Counter-clockwise about the normal of its plane. `points` holds x, y and z for each corner. */
export interface PlanarPolygon {
  points: ArrayLike<number>;
}

/** Directed edges with the material on their left. Each vertex starts as many edges as it ends. */
export interface Outline {
  xs: Float64Array;
  ys: Float64Array;
  /** The start and end vertex of each edge. */
  edges: number[];
}

/** A set of directed edges, in which an edge and its reverse cancel. */
class EdgeSet {
  /** Heads a linked list, through `nextEdges`, of the edges that leave each vertex. */
  private readonly firstEdges: Int32Array;
  private readonly nextEdges: number[] = [];
  private readonly endVertices: number[] = [];

  constructor(vertexCount: number) {
    this.firstEdges = new Int32Array(vertexCount).fill(NO_EDGE);
  }

  addEdge(start: number, end: number): void {
    const { firstEdges, nextEdges, endVertices } = this;
    for (let edge = firstEdges[end], previous = NO_EDGE; edge !== NO_EDGE; edge = nextEdges[edge]) {
      if (endVertices[edge] === start) {
        if (previous === NO_EDGE) firstEdges[end] = nextEdges[edge];
        else nextEdges[previous] = nextEdges[edge];
        return;
      }
      previous = edge;
    }
    const newEdge = endVertices.length;
    endVertices[newEdge] = end;
    nextEdges[newEdge] = firstEdges[start];
    firstEdges[start] = newEdge;
  }

  listEdges(): number[] {
    const { firstEdges, nextEdges, endVertices } = this;
    const edges: number[] = [];
    for (let start = 0, count = firstEdges.length; start < count; start++) {
      for (let edge = firstEdges[start]; edge !== NO_EDGE; edge = nextEdges[edge]) {
        edges.push(start, endVertices[edge]);
      }
    }
    return edges;
  }
}

function indexCorners(polygons: readonly PlanarPolygon[], { right, up }: PlaneFrame): PointIndex {
  const cornerCount = polygons.reduce((sum, { points }) => sum + points.length / 3, 0);
  const xs = new Float64Array(cornerCount);
  const ys = new Float64Array(cornerCount);
  const [rightX, rightY, rightZ] = right;
  const [upX, upY, upZ] = up;
  let corner = 0;
  for (const { points } of polygons) {
    for (let offset = 0, length = points.length; offset < length; offset += 3, corner++) {
      const x = points[offset];
      const y = points[offset + 1];
      const z = points[offset + 2];
      xs[corner] = x * rightX + y * rightY + z * rightZ;
      ys[corner] = x * upX + y * upY + z * upZ;
    }
  }
  return new PointIndex(xs, ys, WELD_TOLERANCE);
}

/** Returns the vertex of each corner: the first corner at the same position. */
function weldCorners(corners: PointIndex): Int32Array {
  const { results } = corners;
  const vertices = new Int32Array(corners.xs.length).fill(-1);
  for (let corner = 0, count = vertices.length; corner < count; corner++) {
    if (vertices[corner] >= 0) continue;
    for (let index = corners.searchBox(corner, corner) - 1; index >= 0; index--) {
      if (vertices[results[index]] < 0) vertices[results[index]] = corner;
    }
  }
  return vertices;
}

/** Returns the vertices that lie on the edge from `start` to `end`, in order, or null when there are none. */
function findTJunctions(
  corners: PointIndex,
  vertices: Int32Array,
  start: number,
  end: number,
): number[] | null {
  const resultCount = corners.searchBox(start, end);
  if (resultCount === 2) return null;
  const { xs, ys, results } = corners;
  const deltaX = xs[end] - xs[start];
  const deltaY = ys[end] - ys[start];
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  let junctions: number[] | null = null;
  for (let index = 0; index < resultCount; index++) {
    const vertex = results[index];
    if (vertex === start || vertex === end || vertices[vertex] !== vertex) continue;
    const x = xs[vertex] - xs[start];
    const y = ys[vertex] - ys[start];
    const cross = x * deltaY - y * deltaX;
    if (cross * cross > WELD_TOLERANCE * WELD_TOLERANCE * squaredLength) continue;
    const dot = x * deltaX + y * deltaY;
    if (dot > 0 && dot < squaredLength) (junctions ??= []).push(vertex);
  }
  if (junctions && junctions.length > 1) sortAlongDirection(junctions, corners, deltaX, deltaY);
  return junctions;
}

function sortAlongDirection(vertices: number[], { xs, ys }: PointIndex, x: number, y: number): void {
  vertices.sort((a, b) => (xs[a] - xs[b]) * x + (ys[a] - ys[b]) * y);
}

/**
 * Returns the boundary of the union of `polygons`, which must not overlap. Each polygon stays a closed cycle
 * through welding and splitting, and shared edges cancel in pairs, so the result is closed for any input.
 */
export function traceOutline(polygons: readonly PlanarPolygon[], frame: PlaneFrame): Outline {
  const corners = indexCorners(polygons, frame);
  const vertices = weldCorners(corners);
  const edgeSet = new EdgeSet(vertices.length);
  let corner = 0;
  for (const { points } of polygons) {
    const endCorner = corner + points.length / 3;
    let start = vertices[endCorner - 1];
    for (; corner < endCorner; corner++) {
      const end = vertices[corner];
      if (end === start) continue;
      const junctions = findTJunctions(corners, vertices, start, end);
      for (let index = 0; junctions && index < junctions.length; index++) {
        edgeSet.addEdge(start, junctions[index]);
        start = junctions[index];
      }
      edgeSet.addEdge(start, end);
      start = end;
    }
  }
  return { xs: corners.xs, ys: corners.ys, edges: edgeSet.listEdges() };
}
