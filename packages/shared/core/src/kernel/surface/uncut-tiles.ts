import { padBox } from '../geometry/box';
import type { Body, UncutPart } from '../model/body';
import { CONTACT_MARGIN } from '../tolerances';
import { listFacesInBox } from './face';
import { createTile, FaceWriter, type Tile } from './tile';

const tilesByBody = new WeakMap<Body, Tile[]>();

function addUncutPart(tile: Tile, ownerId: string, { prism, finish }: UncutPart): void {
  for (const face of listFacesInBox(prism, padBox(prism.localBox, CONTACT_MARGIN), true)) {
    const writer = new FaceWriter(tile, face, prism.world, false);
    for (const polygon of face.polygons) writer.addPolygon(polygon, ownerId, ownerId, finish);
    writer.addEdges(writer.traceOutline(face.polygons));
  }
}

/** Returns one tile for each layer of a component or context building. Solids that share the body share these. */
export function getUncutTiles(body: Body): Tile[] {
  const cachedTiles = tilesByBody.get(body);
  if (cachedTiles) return cachedTiles;
  const tiles: Tile[] = [];
  for (const part of body.getUncutParts()) {
    let tile = tiles.find(({ layer }) => layer === part.layer);
    if (!tile) tiles.push((tile = createTile(part.layer)));
    addUncutPart(tile, body.id, part);
  }
  tilesByBody.set(body, tiles);
  return tiles;
}
