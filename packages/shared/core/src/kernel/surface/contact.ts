import type { Transform } from '../../math';
import type { Box } from '../geometry/box';
import { measureLocalBox, type PlaneList } from '../geometry/frame';
import type { Piece } from '../geometry/prism';
import type { Body } from '../model/body';

/** A piece fills its box when the ratio of their volumes is above this. */
const MIN_FILL_RATIO = 1 - 1e-12;

/** A convex piece of `body` that may touch a host volume. */
export interface Contact {
  body: Body;
  piece: Piece;
  /** In the host's local frame. */
  box: Box;
}

/** A contact as seen from one cell of the host. */
export interface LocalContact {
  body: Body;
  box: Box;
  /**
   * In the host's local frame, and only those that cross the cell: to a column, the slab under it is one
   * plane.
   */
  planes: PlaneList;
  /** Whether the piece is exactly its `box`. */
  isAligned: boolean;
}

/** Appends to `contacts` the pieces of `body` that reach `localBox` of `host`. */
export function collectContacts(host: Body, localBox: Box, body: Body, contacts: Contact[]): Contact[] {
  const axisPlanes = host.getAxisPlanes();
  const pieces = body.getPieces();
  for (let index = 0; index < pieces.length; index++) {
    const piece = pieces[index];
    const box = measureLocalBox(piece.orientedBox, axisPlanes, localBox);
    if (box) contacts.push({ body, piece, box });
  }
  return contacts;
}

/**
 * Most neighbors are boxes parallel to the host, whose planes need no arithmetic. Returns null for any other.
 */
function listAlignedPlanes({ box, piece }: Contact, cellBox: Box): PlaneList | null {
  const { 0: minX, 1: minY, 2: minZ, 3: maxX, 4: maxY, 5: maxZ } = box;
  if (piece.volume < (maxX - minX) * (maxY - minY) * (maxZ - minZ) * MIN_FILL_RATIO) return null;
  const planes: PlaneList = [];
  if (minZ > cellBox[2]) planes.push(0, 0, -1, -minZ);
  if (maxZ < cellBox[5]) planes.push(0, 0, 1, maxZ);
  if (minY > cellBox[1]) planes.push(0, -1, 0, -minY);
  if (maxY < cellBox[4]) planes.push(0, 1, 0, maxY);
  if (minX > cellBox[0]) planes.push(-1, 0, 0, -minX);
  if (maxX < cellBox[3]) planes.push(1, 0, 0, maxX);
  return planes;
}

/** Returns null when one of `planes` has the whole cell outside it. */
function transformPlanes(planes: PlaneList, world: Transform, cellBox: Box): PlaneList | null {
  const { 0: xx, 1: xy, 2: xz, 4: yx, 5: yy, 6: yz, 8: zx, 9: zy, 10: zz } = world;
  const { 12: originX, 13: originY, 14: originZ } = world;
  const { 0: minX, 1: minY, 2: minZ, 3: maxX, 4: maxY, 5: maxZ } = cellBox;
  const localPlanes: PlaneList = [];
  for (let index = 0; index < planes.length; index += 4) {
    const worldX = planes[index];
    const worldY = planes[index + 1];
    const worldZ = planes[index + 2];
    const x = xx * worldX + xy * worldY + xz * worldZ;
    const y = yx * worldX + yy * worldY + yz * worldZ;
    const z = zx * worldX + zy * worldY + zz * worldZ;
    const offset = planes[index + 3] - (originX * worldX + originY * worldY + originZ * worldZ);
    if (x * (x > 0 ? maxX : minX) + y * (y > 0 ? maxY : minY) + z * (z > 0 ? maxZ : minZ) <= offset) continue;
    if (x * (x > 0 ? minX : maxX) + y * (y > 0 ? minY : maxY) + z * (z > 0 ? minZ : maxZ) > offset)
      return null;
    localPlanes.push(x, y, z, offset);
  }
  return localPlanes;
}

/**
 * Moves `contacts` into the frame `world` and reduces them to `cellBox`, once for all the faces in that cell.
 */
export function localizeContacts(contacts: Contact[], world: Transform, cellBox: Box): LocalContact[] {
  const localContacts: LocalContact[] = [];
  for (let index = 0; index < contacts.length; index++) {
    const contact = contacts[index];
    const alignedPlanes = listAlignedPlanes(contact, cellBox);
    const planes = alignedPlanes ?? transformPlanes(contact.piece.planes, world, cellBox);
    if (planes)
      localContacts.push({ body: contact.body, box: contact.box, planes, isAligned: alignedPlanes !== null });
  }
  return localContacts;
}
