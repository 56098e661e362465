import { readVertices, type DisplayChunk, type OptionSolid, type VertexBuffer } from '../kernel';
import { interpolatePoints, measureSignedDistance, type Vec2, type Vec3 } from '../math';
import type { SectionLayer } from './fill-groups';
import { createVisibilityTest, narrowInterval, type Interval } from './occluders';
import { WELD_TOLERANCE } from './outline';
import { doExtentsOverlap, projectBounds, projectToFrame, type Extent, type PlaneFrame } from './plane-frame';
import type { SectionCut } from './section-of';

/** In metres. A shorter line is a rounding remnant, or an edge seen end-on. */
const MIN_EDGE_LENGTH = 0.004;

export interface VisibleEdge {
  layer: SectionLayer;
  start: Vec2;
  end: Vec2;
}

/** Returns each point's x and y in `frame`, and its signed distance from it. */
function toViewPoints(frame: PlaneFrame, buffer: VertexBuffer): Vec3[] {
  return readVertices(buffer).map((point) => {
    const [x, y] = projectToFrame(frame, point);
    return [x, y, measureSignedDistance(frame, point)];
  });
}

function listChunkTriangles(frame: PlaneFrame, chunk: DisplayChunk): Vec3[][] {
  const { indices } = chunk;
  const points = toViewPoints(frame, chunk);
  const triangles: Vec3[][] = [];
  for (let index = 0; index < indices.length; index += 3) {
    const corners = [points[indices[index]], points[indices[index + 1]], points[indices[index + 2]]];
    if (corners.some((corner) => corner[2] <= WELD_TOLERANCE)) triangles.push(corners);
  }
  return triangles;
}

function listFillTriangles({ frame, fills }: SectionCut): Vec3[][] {
  return fills.flatMap((fill) => {
    const corners = toViewPoints(frame, { origin: [0, 0, 0], positions: fill.points });
    return corners.slice(2).map((corner, index) => [corners[0], corners[index + 1], corner]);
  });
}

function isLongEnough(start: Vec3, end: Vec3): boolean {
  return Math.hypot(end[0] - start[0], end[1] - start[1]) >= MIN_EDGE_LENGTH;
}

/** Returns the ends of the part of an edge that lies beyond the cut and inside `extent`, or null. */
function clipEdge(start: Vec3, end: Vec3, { min, max }: Extent): Vec3[] | null {
  const interval: Interval = [0, 1];
  const isKept =
    isLongEnough(start, end) &&
    narrowInterval(interval, WELD_TOLERANCE - start[2], WELD_TOLERANCE - end[2]) &&
    [0, 1].every(
      (axis) =>
        narrowInterval(interval, start[axis] - min[axis], end[axis] - min[axis]) &&
        narrowInterval(interval, max[axis] - start[axis], max[axis] - end[axis]),
    );
  return isKept ? interval.map((fraction) => interpolatePoints(start, end, fraction)) : null;
}

/** The same for two edges whose ends are within a millimetre, in either direction. */
function createEdgeKey(start: Vec3, end: Vec3): string {
  return [start, end]
    .map(([x, y]) => `${Math.round(x * 1000)},${Math.round(y * 1000)}`)
    .sort()
    .join();
}

/** Returns the model's edges that are seen beyond `cut`, in its frame, with hidden lines removed. */
export function listVisibleEdges(solid: OptionSolid, cut: SectionCut, extent: Extent): VisibleEdge[] {
  const { frame } = cut;
  const chunks = solid
    .display()
    .chunks.filter(({ bounds }) => doExtentsOverlap(projectBounds(frame, bounds), extent));
  const listVisibleIntervals = createVisibilityTest(
    listFillTriangles(cut).concat(chunks.flatMap((chunk) => listChunkTriangles(frame, chunk))),
  );

  const edges = new Map<string, VisibleEdge>();
  for (const chunk of chunks) {
    const points = toViewPoints(frame, { origin: chunk.origin, positions: chunk.edges });
    for (let index = 0; index < points.length; index += 2) {
      const ends = clipEdge(points[index], points[index + 1], extent);
      if (!ends) continue;
      for (const interval of listVisibleIntervals(ends[0], ends[1])) {
        const [start, end] = interval.map((fraction) => interpolatePoints(ends[0], ends[1], fraction));
        if (!isLongEnough(start, end)) continue;
        edges.set(createEdgeKey(start, end), {
          layer: chunk.layer,
          start: [start[0], start[1]],
          end: [end[0], end[1]],
        });
      }
    }
  }
  return [...edges.values()];
}
