import { padBox } from '../geometry/box';
import type { Body } from '../model/body';
import { getComponentShape, type UncutPart } from '../model/component-shapes';
import { CONTACT_MARGIN } from '../tolerances';
import { listFacesInBox } from './face';
import { createTile, FaceWriter, type Tile } from './tile';

const tilesBySource = new WeakMap<Body | UncutPart[], Tile[]>();

function addUncutPart(tile: Tile, ownerId: string, { prism, finish }: UncutPart): void {
  for (const face of listFacesInBox(prism, padBox(prism.localBox, CONTACT_MARGIN), true)) {
    const writer = new FaceWriter(tile, face, prism, false);
    for (const polygon of face.polygons) writer.addPolygon(polygon, ownerId, ownerId, finish);
    writer.addEdges(writer.traceOutline(face.polygons));
  }
}

/** Returns one tile for each layer of `parts`, and caches them for `source`. */
function evaluateParts(source: Body | UncutPart[], parts: UncutPart[], ownerId: string): Tile[] {
  const tiles: Tile[] = [];
  for (const part of parts) {
    let tile = tiles.find(({ layer }) => layer === part.layer);
    if (!tile) tiles.push((tile = createTile(part.layer)));
    addUncutPart(tile, ownerId, part);
  }
  tilesBySource.set(source, tiles);
  return tiles;
}

/**
 * Returns the world-space tiles of a component or context building. Solids that share the body share these.
 */
export function getUncutTiles(body: Body): Tile[] {
  return tilesBySource.get(body) ?? evaluateParts(body, body.getUncutParts(), body.id);
}

/**
 * Returns tiles for display only, which share their polygons and edges with every component of the same
 * shape.
 */
export function createComponentTiles({ id, volume, world }: Body): Tile[] {
  const shape = getComponentShape(volume);
  return (tilesBySource.get(shape) ?? evaluateParts(shape, shape, id)).map(({ layer, surfaces, edges }) => ({
    layer,
    surfaces: surfaces.map((surface) => ({ ...surface, ownerId: id, bodyId: id })),
    edges,
    world,
  }));
}
