import type { Polygon } from '../geometry/polygon';
import { CLIP_TOLERANCE, FLUSH_TOLERANCE } from '../tolerances';
import type { TriangleMesh } from '../types';
import { stitchLoops, type HalfEdge } from './stitch';
import { weldPolygons } from './weld';

const UNUSED = -1;

/** Collects triangles, and keeps only the vertices that they use. */
class MeshBuilder {
  private readonly sourcePositions: number[];
  private readonly newVertices: Int32Array;
  private readonly positions: Float64Array;
  private readonly indices: Uint32Array;
  private vertexCount = 0;
  private indexCount = 0;

  constructor(sourcePositions: number[], maxTriangleCount: number) {
    this.sourcePositions = sourcePositions;
    this.newVertices = new Int32Array(sourcePositions.length / 3).fill(UNUSED);
    this.positions = new Float64Array(sourcePositions.length);
    this.indices = new Uint32Array(3 * maxTriangleCount);
  }

  addTriangle(first: number, second: number, third: number): void {
    // The edges of a triangle with a repeated vertex cancel each other, so leaving it out opens nothing.
    if (first === second || second === third || third === first) return;
    this.addIndex(first);
    this.addIndex(second);
    this.addIndex(third);
  }

  toMesh(): TriangleMesh {
    return {
      positions: this.positions.slice(0, 3 * this.vertexCount),
      indices: this.indices.slice(0, this.indexCount),
    };
  }

  private addIndex(vertex: number): void {
    if (this.newVertices[vertex] === UNUSED) {
      for (let axis = 0; axis < 3; axis++)
        this.positions[3 * this.vertexCount + axis] = this.sourcePositions[3 * vertex + axis];
      this.newVertices[vertex] = this.vertexCount++;
    }
    this.indices[this.indexCount++] = this.newVertices[vertex];
  }
}

function countEdges(first: HalfEdge, isCornersOnly: boolean): number {
  let count = 0;
  let edge = first;
  do {
    if (edge.isCorner || !isCornersOnly) count++;
    edge = edge.next;
  } while (edge !== first);
  return count;
}

/**
 * Triangulates a convex polygon with extra vertices on its edges, which a plain fan would turn into flat
 * triangles. A corner is cut off whenever the rest keeps a corner that is not on the new diagonal.
 */
function triangulatePolygon(first: HalfEdge, builder: MeshBuilder): void {
  let cornerCount = countEdges(first, true);
  let before = first;
  while (before.next.next.next !== before) {
    const tip = before.next;
    const after = tip.next;
    const otherCornerCount = cornerCount - 1 - Number(before.isCorner) - Number(after.isCorner);
    if (!tip.isCorner || otherCornerCount === 0) {
      before = tip;
      continue;
    }
    builder.addTriangle(before.start, tip.start, after.start);
    before.next = after;
    before.isCorner = after.isCorner = true;
    cornerCount = otherCornerCount + 2;
  }
  builder.addTriangle(before.start, before.next.start, before.next.next.start);
}

/** Turns the loose polygons of a solid's surface into a welded mesh with no open edge. */
export function buildClosedMesh(
  surfaces: readonly { polygons: Polygon[] }[],
  toleranceScale: number,
): TriangleMesh {
  const polygons: Polygon[] = [];
  for (const surface of surfaces) for (const polygon of surface.polygons) polygons.push(polygon);
  const welded = weldPolygons(polygons, 2 * CLIP_TOLERANCE * toleranceScale);
  const firstEdges = stitchLoops(welded, FLUSH_TOLERANCE * toleranceScale);
  const builder = new MeshBuilder(
    welded.positions,
    firstEdges.reduce((count, first) => count + countEdges(first, false) - 2, 0),
  );
  for (const first of firstEdges) triangulatePolygon(first, builder);
  return builder.toMesh();
}
