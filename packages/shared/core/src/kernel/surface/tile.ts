import type { Transform, Vec3 } from '../../math';
import { padBox, type Box } from '../geometry/box';
import type { Polygon } from '../geometry/polygon';
import type { TaggedPolygon } from '../geometry/tagged-polygon';
import { compareByRank, type Body, type UncutPart } from '../model/body';
import { CONTACT_TOLERANCE } from '../tolerances';
import type { DisplayLayer, DisplaySurface, Finish } from '../types';
import { collectContacts, localizeContacts, type Contact, type LocalContact } from './contact';
import { listCovers } from './cover';
import { listFacesInBox, type Face } from './face';
import { clipFace } from './face-clipper';
import { traceForwardOutline, type SegmentList } from './outline';
import { listFlushContacts, removeSeams } from './seams';

/**
 * The two faces that meet at an edge run along it in opposite directions. Each face keeps only the edges that run
 * with this direction, so every edge is drawn once. No edge of a real model is perpendicular to it.
 */
export const EDGE_DIRECTION: Vec3 = [0.5377313, 0.3178907, 0.7808919];

export interface Surface extends DisplaySurface {
  /** Points out of the solid. */
  normal: number[];
  /** Counter-clockwise about `normal`. */
  polygons: Polygon[];
}

/** The evaluated surfaces of one cell, or of one layer of a component or context building. Immutable once built. */
export interface Tile {
  layer: DisplayLayer;
  surfaces: Surface[];
  /** World coordinates, six for each edge. Every edge runs with `EDGE_DIRECTION`. */
  edges: number[];
}

/** Maps a face's (u, v) to the world: nine numbers for the origin and the u and v axes. */
export type FaceFrame = number[];

function createFaceFrame({ side, z }: Face, world: Transform): FaceFrame {
  const { 0: xx, 1: xy, 2: xz, 4: yx, 5: yy, 6: yz, 8: zx, 9: zy, 10: zz } = world;
  if (!side) return [world[12] + zx * z, world[13] + zy * z, world[14] + zz * z, xx, xy, xz, yx, yy, yz];
  const { x, y, directionX, directionY } = side;
  // prettier-ignore
  return [
    world[12] + xx * x + yx * y, world[13] + xy * x + yy * y, world[14] + xz * x + yz * y,
    xx * directionX + yx * directionY, xy * directionX + yy * directionY, xz * directionX + yz * directionY,
    zx, zy, zz,
  ];
}

export function liftPolygon(tagged: TaggedPolygon, frame: FaceFrame, isReversed: boolean): Polygon {
  const { 0: originX, 1: originY, 2: originZ, 3: ux, 4: uy, 5: uz, 6: vx, 7: vy, 8: vz } = frame;
  // Both have three numbers for each corner, and a copy is the quickest way to an array of exactly that size.
  const polygon = tagged.slice();
  for (let index = 0; index < tagged.length; index += 3) {
    const u = tagged[index];
    const v = tagged[index + 1];
    const target = isReversed ? tagged.length - 3 - index : index;
    polygon[target] = originX + ux * u + vx * v;
    polygon[target + 1] = originY + uy * u + vy * v;
    polygon[target + 2] = originZ + uz * u + vz * v;
  }
  return polygon;
}

/** Writes the visible parts of one face into a tile, in world space. */
class FaceWriter {
  private readonly tile: Tile;
  private readonly face: Face;
  private readonly frame: FaceFrame;
  /** 1 when the surface faces along u × v, and -1 when it faces the other way. */
  private readonly orientation: number;
  private surface: Surface | null = null;

  constructor(tile: Tile, face: Face, world: Transform, isCut: boolean) {
    this.tile = tile;
    this.face = face;
    this.frame = createFaceFrame(face, world);
    this.orientation = face.normalZ < 0 === isCut ? 1 : -1;
  }

  addPolygon(polygon: TaggedPolygon, ownerId: string, bodyId: string, finish: Finish): void {
    const worldPolygon = liftPolygon(polygon, this.frame, this.orientation < 0);
    const vertexCount = polygon.length / 3;
    if (this.surface?.bodyId === bodyId) {
      this.surface.polygons.push(worldPolygon);
      this.surface.vertexCount += vertexCount;
      this.surface.triangleCount += vertexCount - 2;
      return;
    }
    const normal = this.surface?.normal ?? this.computeNormal();
    this.surface = {
      ownerId,
      face: this.face.id,
      bodyId,
      finish,
      vertexCount,
      triangleCount: vertexCount - 2,
      normal,
      polygons: [worldPolygon],
    };
    this.tile.surfaces.push(this.surface);
  }

  traceOutline(polygons: TaggedPolygon[]): SegmentList {
    const { frame, orientation } = this;
    const { 0: x, 1: y, 2: z } = EDGE_DIRECTION;
    return traceForwardOutline(
      polygons,
      orientation * (x * frame[3] + y * frame[4] + z * frame[5]),
      orientation * (x * frame[6] + y * frame[7] + z * frame[8]),
    );
  }

  addEdges(segments: SegmentList): void {
    const { 0: originX, 1: originY, 2: originZ, 3: ux, 4: uy, 5: uz, 6: vx, 7: vy, 8: vz } = this.frame;
    for (let index = 0; index < segments.length; index += 2) {
      const source = this.orientation > 0 ? index : segments.length - 2 - index;
      const u = segments[source];
      const v = segments[source + 1];
      this.tile.edges.push(originX + ux * u + vx * v, originY + uy * u + vy * v, originZ + uz * u + vz * v);
    }
  }

  private computeNormal(): number[] {
    const { 3: ux, 4: uy, 5: uz, 6: vx, 7: vy, 8: vz } = this.frame;
    const { orientation } = this;
    return [
      orientation * (uy * vz - uz * vy),
      orientation * (uz * vx - ux * vz),
      orientation * (ux * vy - uy * vx),
    ];
  }
}

/** Returns the part of the solid's surface that the faces of `host` contribute within `localBox`. */
export function evaluateSolidTile(host: Body, localBox: Box, worldContacts: Contact[]): Tile {
  const tile: Tile = { layer: 'solid', surfaces: [], edges: [] };
  const faces = listFacesInBox(host, localBox, false);
  if (faces.length === 0) return tile;
  const contacts = localizeContacts(worldContacts, host.world, localBox).sort(compareByRank);
  let contactsWithHost: LocalContact[] | undefined;
  for (let faceIndex = 0; faceIndex < faces.length; faceIndex++) {
    const face = faces[faceIndex];
    const { polygons, materials } = clipFace(
      face.polygons,
      face.tagCount,
      listCovers(host, face, contacts),
      host.isCut ? null : host,
    );
    if (polygons.length === 0) continue;
    const writer = new FaceWriter(tile, face, host.world, host.isCut);
    for (let index = 0; index < polygons.length; index++)
      writer.addPolygon(polygons[index], host.id, materials[index].id, 'body');

    let outline = writer.traceOutline(polygons);
    const flushContacts = listFlushContacts(host, face, contacts);
    if (flushContacts.length > 0) {
      contactsWithHost ??= contacts.concat(
        localizeContacts(collectContacts(host, localBox, host, []), host.world, localBox),
      );
      outline = removeSeams(host, face, outline, flushContacts, contactsWithHost);
    }
    writer.addEdges(outline);
  }
  return tile;
}

function addUncutPart(tile: Tile, ownerId: string, { prism, finish }: UncutPart): void {
  for (const face of listFacesInBox(prism, padBox(prism.localBox, CONTACT_TOLERANCE), true)) {
    const writer = new FaceWriter(tile, face, prism.world, false);
    for (const polygon of face.polygons) writer.addPolygon(polygon, ownerId, ownerId, finish);
    writer.addEdges(writer.traceOutline(face.polygons));
  }
}

const uncutTilesByBody = new WeakMap<Body, Tile[]>();

/** Returns one tile for each layer of a component or context building. Solids that share the body share these. */
export function getUncutTiles(body: Body): Tile[] {
  const cachedTiles = uncutTilesByBody.get(body);
  if (cachedTiles) return cachedTiles;
  const tiles: Tile[] = [];
  for (const part of body.getUncutParts()) {
    let tile = tiles.find(({ layer }) => layer === part.layer);
    if (!tile) tiles.push((tile = { layer: part.layer, surfaces: [], edges: [] }));
    addUncutPart(tile, body.id, part);
  }
  uncutTilesByBody.set(body, tiles);
  return tiles;
}
