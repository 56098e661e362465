import type { Polygon } from '../geometry/polygon';

/** Much larger than the tolerance, so that nearly every corner needs to look in one grid cell only. */
const GRID_SIZE = 1 / 64;
/** Keeps round coordinates, which are the common ones, away from the borders of grid cells. */
const GRID_OFFSET = 0.3719;
const NONE = -1;

export interface WeldedPolygons {
  /** x, y and z for each vertex. */
  positions: number[];
  /** The vertex indices of each polygon. */
  loops: number[][];
}

function getGridIndex(coordinate: number): number {
  return Math.floor(coordinate / GRID_SIZE + GRID_OFFSET);
}

/** A spatial hash of vertices, with chaining. */
class VertexTable {
  readonly positions: number[] = [];
  private readonly tolerance: number;
  private readonly bucketHeads: Int32Array;
  private readonly nextInBucket: number[] = [];

  constructor(expectedCount: number, tolerance: number) {
    this.tolerance = tolerance;
    this.bucketHeads = new Int32Array(2 ** (32 - Math.clz32(expectedCount))).fill(NONE);
  }

  /** Returns the index of a vertex within the tolerance of the point, and adds one if there is none. */
  getVertex(x: number, y: number, z: number): number {
    const { tolerance } = this;
    const lastX = getGridIndex(x + tolerance);
    const lastY = getGridIndex(y + tolerance);
    const lastZ = getGridIndex(z + tolerance);
    for (let gridX = getGridIndex(x - tolerance); gridX <= lastX; gridX++) {
      for (let gridY = getGridIndex(y - tolerance); gridY <= lastY; gridY++) {
        for (let gridZ = getGridIndex(z - tolerance); gridZ <= lastZ; gridZ++) {
          const vertex = this.findInBucket(this.getBucket(gridX, gridY, gridZ), x, y, z);
          if (vertex !== NONE) return vertex;
        }
      }
    }
    const bucket = this.getBucket(getGridIndex(x), getGridIndex(y), getGridIndex(z));
    const vertex = this.nextInBucket.length;
    this.nextInBucket.push(this.bucketHeads[bucket]);
    this.bucketHeads[bucket] = vertex;
    this.positions.push(x, y, z);
    return vertex;
  }

  private getBucket(gridX: number, gridY: number, gridZ: number): number {
    const hash = Math.imul(gridX, 0x9e3779b1) ^ Math.imul(gridY, 0x85ebca77) ^ Math.imul(gridZ, 0xc2b2ae3d);
    return (hash ^ (hash >>> 15)) & (this.bucketHeads.length - 1);
  }

  private findInBucket(bucket: number, x: number, y: number, z: number): number {
    const { positions, tolerance } = this;
    for (let vertex = this.bucketHeads[bucket]; vertex !== NONE; vertex = this.nextInBucket[vertex]) {
      const isNear =
        Math.abs(positions[vertex * 3] - x) <= tolerance &&
        Math.abs(positions[vertex * 3 + 1] - y) <= tolerance &&
        Math.abs(positions[vertex * 3 + 2] - z) <= tolerance;
      if (isNear) return vertex;
    }
    return NONE;
  }
}

/** Gives corners within `tolerance` along every axis one vertex, and drops the polygons that collapse. */
export function weldPolygons(polygons: readonly Polygon[], tolerance: number): WeldedPolygons {
  const table = new VertexTable(4 * polygons.length, tolerance);
  const loops: number[][] = [];
  for (const polygon of polygons) {
    const loop: number[] = [];
    for (let index = 0; index < polygon.length; index += 3) {
      const vertex = table.getVertex(polygon[index], polygon[index + 1], polygon[index + 2]);
      if (index === 0 || vertex !== loop[loop.length - 1]) loop.push(vertex);
    }
    if (loop[0] === loop[loop.length - 1]) loop.pop();
    if (loop.length >= 3) loops.push(loop);
  }
  return { positions: table.positions, loops };
}
