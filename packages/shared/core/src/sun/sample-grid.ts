import { readVertices, type DisplayChunk } from '../kernel';
import { findClosestRingPoint, isPointInRing, type Ring, type Vec2, type Vec3 } from '../math';
import { computeExtent, listExtentCorners } from '../section/plane-frame';
import { fromPlaneCoordinates, toPlaneCoordinates, UP, type WorkPlane } from '../shapes';
import type { ChunkFace } from './chunk-faces';
import { createSamplePlane, SURFACE_OFFSET } from './polygons';
import type { StudyRegion } from './study-region';

const MAX_NODES_PER_AXIS = 256;
/** In cells. Interpolation on a polygon reads no node that is further from it than a cell's diagonal. */
export const INTERPOLATION_REACH = 1.5;

/** `count` evenly spaced nodes, from `min` to `max` inclusive. A single node lies halfway. */
interface GridAxis {
  min: number;
  max: number;
  count: number;
}

/** A lattice of sample nodes over the bounding rectangle of some coplanar convex polygons. */
export interface SampleGrid {
  plane: WorkPlane;
  polygons: Ring[];
  spacing: number;
  columns: GridAxis;
  rows: GridAxis;
}

function createGrid(worldPolygons: Vec3[][], normal: Vec3, spacing: number): SampleGrid {
  const plane = createSamplePlane(worldPolygons[0], normal);
  const polygons = worldPolygons.map((polygon) => polygon.map((vertex) => toPlaneCoordinates(plane, vertex)));
  const { min, max } = computeExtent(polygons.flat());
  const [columns, rows] = [0, 1].map((axis) => ({
    min: min[axis],
    max: max[axis],
    count: Math.min(MAX_NODES_PER_AXIS, Math.round((max[axis] - min[axis]) / spacing) + 1),
  }));
  const largestSpacing = Math.max(spacing, getNodeSpacing(columns), getNodeSpacing(rows));
  return { plane, polygons, spacing: largestSpacing, columns, rows };
}

export function createFaceGrid(chunk: DisplayChunk, face: ChunkFace, spacing: number): SampleGrid {
  let endVertex = face.firstVertex;
  const polygons = face.polygonSizes.map((size) => readVertices(chunk, (endVertex += size) - size, size));
  return createGrid(polygons, face.normal, spacing);
}

/** Returns the corners of the square round `region`, counter-clockwise. */
export function listGroundCorners({ centerX, centerY, radius }: StudyRegion): Vec3[] {
  return listExtentCorners(computeExtent([[centerX, centerY]], radius)).map(([x, y]) => [x, y, 0]);
}

export function createGroundGrid(region: StudyRegion, cellsPerSide: number): SampleGrid {
  return createGrid([listGroundCorners(region)], UP, (2 * region.radius) / cellsPerSide);
}

function getNodeSpacing({ min, max, count }: GridAxis): number {
  return (max - min) / Math.max(1, count - 1);
}

function getNodeCoordinate(axis: GridAxis, index: number): number {
  return axis.min + getNodeSpacing(axis) * (axis.count === 1 ? 0.5 : index);
}

/** Returns the fractional node index of `coordinate`. */
export function toNodeIndex(axis: GridAxis, coordinate: number): number {
  return axis.count === 1 ? 0 : (coordinate - axis.min) / getNodeSpacing(axis);
}

/** Moves each corner toward the middle, so that no sample lies in the plane of an adjoining wall. */
function insetPolygon(polygon: Ring): Ring {
  const centerU = polygon.reduce((sum, point) => sum + point[0], 0) / polygon.length;
  const centerV = polygon.reduce((sum, point) => sum + point[1], 0) / polygon.length;
  const moveToward = (value: number, center: number): number =>
    value + Math.sign(center - value) * Math.min(SURFACE_OFFSET, Math.abs(center - value) / 2);
  return polygon.map((point) => [moveToward(point[0], centerU), moveToward(point[1], centerV)]);
}

/**
 * Returns a function that lists the sample point of each node in a row. A node beside the polygons samples their
 * nearest point, so that light does not leak in from beyond a wall. A node far from them is null.
 */
export function createRowSampler(grid: SampleGrid): (row: number) => (Vec3 | null)[] {
  const { plane, columns, rows } = grid;
  const reach = INTERPOLATION_REACH * grid.spacing;
  const polygons = grid.polygons.map(insetPolygon).map((ring) => ({ ring, ...computeExtent(ring, reach) }));

  return (row) => {
    const v = getNodeCoordinate(rows, row);
    const rowPolygons = polygons.filter(({ min, max }) => v >= min[1] && v <= max[1]);
    return Array.from({ length: columns.count }, (_, column) => {
      const u = getNodeCoordinate(columns, column);
      const node: Vec2 = [u, v];
      let nearest: Vec2 | null = null;
      let minSquaredDistance = reach * reach;
      for (const { ring, min, max } of rowPolygons) {
        if (u < min[0] || u > max[0]) continue;
        if (isPointInRing(node, ring)) return fromPlaneCoordinates(plane, node);
        const candidate = findClosestRingPoint(node, ring);
        const squaredDistance = (candidate[0] - u) ** 2 + (candidate[1] - v) ** 2;
        if (squaredDistance > minSquaredDistance) continue;
        nearest = candidate;
        minSquaredDistance = squaredDistance;
      }
      return nearest && fromPlaneCoordinates(plane, nearest);
    });
  };
}
