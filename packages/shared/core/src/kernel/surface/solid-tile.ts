import { doBoxesOverlap, padBox, type Box } from '../geometry/box';
import { sortByRank, type Body } from '../model/body';
import { CONTACT_MARGIN } from '../tolerances';
import { collectContacts, localizeContacts, type Contact, type LocalContact } from './contact';
import { listCovers } from './cover';
import { createRectangle, listFacesInBox, projectBox, type Face } from './face';
import { clipFace } from './face-clipper';
import { listFlushContacts } from './flush-contacts';
import { removeSeams } from './seams';
import { copyFace, createTile, FaceWriter, type Tile } from './tile';

/** A cell's earlier tile, and the contacts that have come or gone since. */
interface TileHistory {
  tile: Tile;
  changes: LocalContact[];
}

/**
 * A contact matters to a face that it covers or continues, and where it touches both the face and a
 * continuation.
 */
function isFaceAffected(host: Body, face: Face, changes: LocalContact[], contacts: LocalContact[]): boolean {
  const rectangle = createRectangle();
  const touching = changes.filter(({ box }) => projectBox(face, box, CONTACT_MARGIN, rectangle));
  if (touching.length === 0) return false;
  if (listCovers(host, face, touching).length > 0 || listFlushContacts(host, face, touching).length > 0)
    return true;
  return listFlushContacts(host, face, contacts).some((flush) =>
    touching.some(({ box }) => doBoxesOverlap(padBox(box, CONTACT_MARGIN), flush.box)),
  );
}

/** Returns the part of the solid's surface that the faces of `host` contribute within `localBox`. */
export function evaluateSolidTile(
  host: Body,
  localBox: Box,
  worldContacts: Contact[],
  history: TileHistory | null,
): Tile {
  const tile = createTile('solid');
  const faces = listFacesInBox(host, localBox, false);
  if (faces.length === 0) return tile;
  const contacts = sortByRank(localizeContacts(worldContacts, host.world, localBox));
  let contactsWithHost: LocalContact[] | undefined;
  for (let faceIndex = 0; faceIndex < faces.length; faceIndex++) {
    const face = faces[faceIndex];
    if (history && !isFaceAffected(host, face, history.changes, contacts)) {
      copyFace(history.tile, face, tile);
      continue;
    }
    const fragments = clipFace(host, face.polygons, face.tagCount, listCovers(host, face, contacts));
    if (!fragments) continue;
    const { polygons, materials } = fragments;
    const writer = new FaceWriter(tile, face, host, host.isCut);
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
