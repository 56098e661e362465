import type { Transform } from '../../math';
import type { Box } from '../geometry/box';
import { measureLocalBox, type PlaneList } from '../geometry/frame';
import type { Body } from '../model/body';

/** A convex piece of `body` that may touch a host volume. */
export interface Contact {
  body: Body;
  /** In the host's local frame. */
  box: Box;
  /** In world space. */
  planes: PlaneList;
}

/** A contact within one cell. Its `planes` are in the host's local frame, and only those that cross the cell. */
export type LocalContact = Contact;

/** Appends to `contacts` the pieces of `body` that reach `localBox` of `host`. */
export function collectContacts(host: Body, localBox: Box, body: Body, contacts: Contact[]): Contact[] {
  const axisPlanes = host.getAxisPlanes();
  const pieces = body.getPieces();
  for (let index = 0; index < pieces.length; index++) {
    const box = measureLocalBox(pieces[index].orientedBox, axisPlanes, localBox);
    if (box) contacts.push({ body, box, planes: pieces[index].planes });
  }
  return contacts;
}

/**
 * Moves `contacts` into the frame `world` and reduces them to `localBox`. Seen from a column, the slab under it
 * becomes one plane, and this is done once for all the faces in the box.
 */
export function localizeContacts(contacts: Contact[], world: Transform, localBox: Box): LocalContact[] {
  const {
    0: xx,
    1: xy,
    2: xz,
    4: yx,
    5: yy,
    6: yz,
    8: zx,
    9: zy,
    10: zz,
    12: originX,
    13: originY,
    14: originZ,
  } = world;
  const halfX = (localBox[3] - localBox[0]) / 2;
  const halfY = (localBox[4] - localBox[1]) / 2;
  const halfZ = (localBox[5] - localBox[2]) / 2;
  const centerX = localBox[0] + halfX;
  const centerY = localBox[1] + halfY;
  const centerZ = localBox[2] + halfZ;

  const localContacts: LocalContact[] = [];
  for (let contactIndex = 0; contactIndex < contacts.length; contactIndex++) {
    const { body, box, planes } = contacts[contactIndex];
    const localPlanes: PlaneList = [];
    let isSeparated = false;
    for (let index = 0; index < planes.length && !isSeparated; index += 4) {
      const worldX = planes[index];
      const worldY = planes[index + 1];
      const worldZ = planes[index + 2];
      const x = xx * worldX + xy * worldY + xz * worldZ;
      const y = yx * worldX + yy * worldY + yz * worldZ;
      const z = zx * worldX + zy * worldY + zz * worldZ;
      const offset = planes[index + 3] - (originX * worldX + originY * worldY + originZ * worldZ);
      const distance = x * centerX + y * centerY + z * centerZ - offset;
      const radius = (x < 0 ? -x : x) * halfX + (y < 0 ? -y : y) * halfY + (z < 0 ? -z : z) * halfZ;
      if (distance > radius) isSeparated = true;
      else if (distance > -radius) localPlanes.push(x, y, z, offset);
    }
    if (!isSeparated) localContacts.push({ body, box, planes: localPlanes });
  }
  return localContacts;
}
