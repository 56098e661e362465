import { measureSquaredLength, measureTriangleHeight } from './triangle';
import type { WeldedPolygons } from './weld';

/**
 * The width, in metres, up to which a gap is closed in the first pass: that of a T-junction with rounding
 * error.
 */
const FIRST_PASS_WIDTH = 1e-9;
/** In metres. No crack is this wide. */
const MAX_BRIDGE_LENGTH = 0.01;

/** An edge of a polygon, linked to the next one round that polygon. */
export interface HalfEdge {
  start: number;
  end: number;
  next: HalfEdge;
  /** False when `start` was put on a straight edge of the polygon. */
  isCorner: boolean;
}

function removeElement<Item>(items: Item[], item: Item): void {
  items[items.indexOf(item)] = items[items.length - 1];
  items.pop();
}

/**
 * Closes a mesh like a zip. An edge is open while no edge runs the other way between its ends. Open edges
 * always form closed loops, which here are slits of almost no width: T-junctions, and hairline cracks on
 * noisy input. Each step replaces two consecutive open edges by at most one, so it always ends, and with no
 * open edge.
 */
class Stitcher {
  readonly firstEdges: HalfEdge[] = [];
  private readonly positions: number[];
  private readonly maxSplitWidth: number;
  /** For each vertex, the open edges that start or end there. */
  private readonly openEdges: HalfEdge[][] = [];

  constructor({ positions, loops }: WeldedPolygons, maxSplitWidth: number) {
    this.maxSplitWidth = maxSplitWidth;
    this.positions = positions;
    for (let offset = 0; offset < positions.length; offset += 3) this.openEdges.push([]);
    for (const loop of loops) this.addPolygon(loop);
  }

  closeGaps(): void {
    let vertices = this.openEdges.map((_, vertex) => vertex);
    // Narrow gaps go first, so that each edge meets its true counterpart.
    for (let maxWidth = FIRST_PASS_WIDTH; vertices.length > 0; maxWidth *= 4) {
      this.zipFrom(vertices.slice(), maxWidth);
      vertices = vertices.filter((vertex) => this.openEdges[vertex].length > 0);
      const isCrackWidth = maxWidth > this.maxSplitWidth && maxWidth < MAX_BRIDGE_LENGTH;
      if (isCrackWidth) this.bridgeCracks(vertices, maxWidth);
    }
  }

  private zipFrom(pending: number[], maxWidth: number): void {
    while (pending.length > 0) this.closeGapAt(pending.pop()!, maxWidth, pending);
  }

  /** A crack that runs right round a part has no tip. One thin triangle across it gives the zip a start. */
  private bridgeCracks(vertices: number[], maxWidth: number): void {
    const { positions, openEdges } = this;
    vertices.sort((a, b) => positions[3 * a] - positions[3 * b]);
    vertices.forEach((vertex, index) => {
      const maxX = positions[3 * vertex] + maxWidth;
      for (let next = index + 1; next < vertices.length && positions[3 * vertices[next]] <= maxX; next++) {
        const opposite = vertices[next];
        const incoming = openEdges[vertex].find((edge) => edge.end === vertex);
        if (!incoming) return;
        if (incoming.start === opposite || openEdges[opposite].length === 0) continue;
        if (measureSquaredLength(positions, vertex, opposite) > maxWidth * maxWidth) continue;
        this.addPolygon([vertex, incoming.start, opposite]);
        this.zipFrom([incoming.start, opposite], maxWidth);
      }
    });
  }

  private addPolygon(loop: number[]): void {
    const last: HalfEdge = { start: loop[loop.length - 1], end: loop[0], next: null!, isCorner: true };
    let first = last;
    this.pairOrOpen(last);
    for (let index = loop.length - 2; index >= 0; index--) {
      first = { start: loop[index], end: first.start, next: first, isCorner: true };
      this.pairOrOpen(first);
    }
    last.next = first;
    this.firstEdges.push(first);
  }

  private pairOrOpen(edge: HalfEdge): void {
    const candidates = this.openEdges[edge.start];
    for (let index = 0; index < candidates.length; index++) {
      if (candidates[index].start === edge.end) return this.removeOpenEdge(candidates[index]);
    }
    candidates.push(edge);
    this.openEdges[edge.end].push(edge);
  }

  private removeOpenEdge(edge: HalfEdge): void {
    removeElement(this.openEdges[edge.start], edge);
    removeElement(this.openEdges[edge.end], edge);
  }

  private splitEdge(edge: HalfEdge, vertex: number): void {
    this.removeOpenEdge(edge);
    edge.next = { start: vertex, end: edge.end, next: edge.next, isCorner: false };
    edge.end = vertex;
    this.pairOrOpen(edge);
    this.pairOrOpen(edge.next);
  }

  /**
   * Closes one gap between an edge into `vertex` and an edge out of it, and queues the vertices that it
   * affects.
   */
  private closeGapAt(vertex: number, maxWidth: number, pending: number[]): void {
    const edges = this.openEdges[vertex];
    for (const incoming of edges) {
      if (incoming.end !== vertex) continue;
      for (const outgoing of edges) {
        if (outgoing.start !== vertex) continue;
        const { start } = incoming;
        const { end } = outgoing;
        if (!this.closeGap(incoming, outgoing, maxWidth)) continue;
        pending.push(vertex, start, end);
        return;
      }
    }
  }

  private closeGap(incoming: HalfEdge, outgoing: HalfEdge, maxWidth: number): boolean {
    const { positions } = this;
    const { start, end: vertex } = incoming;
    const { end } = outgoing;
    const incomingLength = measureSquaredLength(positions, start, vertex);
    const outgoingLength = measureSquaredLength(positions, vertex, end);
    const chordLength = measureSquaredLength(positions, start, end);
    const isTip = chordLength < incomingLength || chordLength < outgoingLength;
    // Where the loop runs straight on, the vertex waits for the zip to reach it from a tip of the slit.
    if (!isTip && maxWidth <= this.maxSplitWidth) return false;
    const width = measureTriangleHeight(positions, start, vertex, end);
    if (width > maxWidth) return false;

    if (!isTip || width > this.maxSplitWidth) this.addPolygon([end, vertex, start]);
    else if (incomingLength > outgoingLength) this.splitEdge(incoming, end);
    else this.splitEdge(outgoing, start);
    return true;
  }
}

/**
 * Returns one edge of each polygon of a mesh with no open edge. A gap wider than `maxSplitWidth`
 * gets a triangle of its own, since bending an edge across it would warp that edge's polygon.
 */
export function stitchLoops(welded: WeldedPolygons, maxSplitWidth: number): HalfEdge[] {
  const stitcher = new Stitcher(welded, maxSplitWidth);
  stitcher.closeGaps();
  return stitcher.firstEdges;
}
