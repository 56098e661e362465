import type { Transform, Vec3 } from '../../math';
import type { Polygon } from '../geometry/polygon';
import type { Prism } from '../geometry/prism';
import { liftPolygon, type PlaneFrame, type TaggedPolygon } from '../geometry/tagged-polygon';
import type { DisplayLayer, DisplaySurface, Finish } from '../types';
import type { Face } from './face';
import { traceForwardOutline, type SegmentList } from './outline';

/**
 * The two faces that meet at an edge run along it in opposite directions. Each face keeps only the edges that
 * run with this direction, so every edge is drawn once. No edge of a real model is perpendicular to it.
 */
export const EDGE_DIRECTION: Vec3 = [0.5377313, 0.3178907, 0.7808919];

export interface Surface extends DisplaySurface {
  /** Points out of the solid. */
  normal: Vec3;
  /** Counter-clockwise about `normal`. */
  polygons: Polygon[];
  /**
   * How many of the tile's edges belong to this surface. The last surface of a face holds all of the face's.
   */
  edgeCount: number;
}

/**
 * The evaluated surfaces of one cell, or of one layer of a component or context building. Immutable once
 * built.
 */
export interface Tile {
  layer: DisplayLayer;
  surfaces: Surface[];
  /** Six coordinates for each edge, in the order of `surfaces`. Every edge runs with `EDGE_DIRECTION`. */
  edges: number[];
  /** Places the tile when its coordinates are those of a shared shape. Null when they are in world space. */
  world: Transform | null;
}

export function createTile(layer: DisplayLayer): Tile {
  return { layer, surfaces: [], edges: [], world: null };
}

/** Appends the surfaces and edges that `source` has for `face` to `target`. */
export function copyFace(source: Tile, face: Face, target: Tile): void {
  let edgeStart = 0;
  for (const surface of source.surfaces) {
    const edgeEnd = edgeStart + 6 * surface.edgeCount;
    if (surface.face === face.id) {
      target.surfaces.push(surface);
      for (let index = edgeStart; index < edgeEnd; index++) target.edges.push(source.edges[index]);
    }
    edgeStart = edgeEnd;
  }
}

/** Writes the visible parts of one face into a tile, in world space. */
export class FaceWriter {
  private readonly tile: Tile;
  private readonly face: Face;
  private readonly frame: PlaneFrame;
  /** 1 when the surface faces along u × v, and -1 when it faces the other way. */
  private readonly orientation: number;
  private surface: Surface | null = null;

  constructor(tile: Tile, face: Face, prism: Prism, isCut: boolean) {
    this.tile = tile;
    this.face = face;
    this.frame = face.side ? prism.createSideFrame(face.side) : prism.createLevelFrame(face.position);
    this.orientation = face.normalZ < 0 === isCut ? 1 : -1;
  }

  addPolygon(polygon: TaggedPolygon, ownerId: string, bodyId: string, finish: Finish): void {
    const worldPolygon = liftPolygon(polygon, this.frame, this.orientation < 0);
    const vertexCount = polygon.length / 3;
    const triangleCount = vertexCount - 2;
    const { surface } = this;
    if (surface?.bodyId === bodyId) {
      surface.polygons.push(worldPolygon);
      surface.vertexCount += vertexCount;
      surface.triangleCount += triangleCount;
      return;
    }
    const normal = surface?.normal ?? this.computeNormal();
    this.surface = {
      ownerId,
      face: this.face.id,
      bodyId,
      finish,
      vertexCount,
      triangleCount,
      normal,
      polygons: [worldPolygon],
      edgeCount: 0,
    };
    this.tile.surfaces.push(this.surface);
  }

  /** Returns the half of the outline of `polygons` that this face draws. */
  traceOutline(polygons: TaggedPolygon[]): SegmentList {
    const { ux, uy, uz, vx, vy, vz } = this.frame;
    const { 0: x, 1: y, 2: z } = EDGE_DIRECTION;
    return traceForwardOutline(
      polygons,
      this.orientation * (x * ux + y * uy + z * uz),
      this.orientation * (x * vx + y * vy + z * vz),
    );
  }

  /** Call once, after the face's last polygon. */
  addEdges(segments: SegmentList): void {
    const { originX, originY, originZ, ux, uy, uz, vx, vy, vz } = this.frame;
    const { edges } = this.tile;
    for (let index = 0; index < segments.length; index += 2) {
      const source = this.orientation > 0 ? index : segments.length - 2 - index;
      const u = segments[source];
      const v = segments[source + 1];
      edges.push(originX + ux * u + vx * v, originY + uy * u + vy * v, originZ + uz * u + vz * v);
    }
    this.surface!.edgeCount = segments.length / 4;
  }

  private computeNormal(): Vec3 {
    const { ux, uy, uz, vx, vy, vz } = this.frame;
    const { orientation } = this;
    return [
      orientation * (uy * vz - uz * vy),
      orientation * (uz * vx - ux * vz),
      orientation * (ux * vy - uy * vx),
    ];
  }
}
