import type { BodyIndex } from '../model/body-index';
import type { Tile } from '../surface/tile';
import type { DisplayChunk, DisplayLayer, SolidDisplay } from '../types';
import { buildChunk } from './chunk-builder';

const LAYERS: readonly DisplayLayer[] = ['solid', 'component', 'glass', 'context'];
const MIN_TILES_PER_CHUNK = 64;
/** How many chunks of a layer may be less than half full. */
const MAX_SMALL_CHUNKS = 3;
/**
 * A surface's polygons and edges, its share of a cell and of a chunk's buffers. Measured on the test
 * buildings.
 */
const BYTES_PER_SURFACE = 1300;

interface TileGroup {
  layer: DisplayLayer;
  tiles: Set<Tile>;
  /** Null when `tiles` changed after it was built. */
  chunk: DisplayChunk | null;
}

/** Lets the solids of several options share a chunk of context, and so its memory and its upload. */
const contextChunksByFirstTile = new WeakMap<Tile, { tiles: Tile[]; chunk: DisplayChunk }>();

function getChunk(tiles: Tile[]): DisplayChunk {
  if (tiles[0].layer !== 'context') return buildChunk(tiles);
  let entry = contextChunksByFirstTile.get(tiles[0]);
  if (entry?.tiles.length !== tiles.length || entry.tiles.some((tile, index) => tile !== tiles[index])) {
    entry = { tiles, chunk: buildChunk(tiles) };
    contextChunksByFirstTile.set(tiles[0], entry);
  }
  return entry.chunk;
}

/**
 * Groups tiles into few chunks. New tiles always start a chunk of their own, so each step of a drag replaces
 * only the small chunk that the step before made. Small chunks that outlive their drag are merged.
 */
export class ChunkSet {
  addedTileCount = 0;
  private readonly index: BodyIndex;
  private groups: TileGroup[] = [];
  private readonly groupsByTile = new Map<Tile, TileGroup>();
  /** For each layer, the group that receives new tiles until the next display. */
  private readonly openGroups = new Map<DisplayLayer, TileGroup>();
  private ownSurfaceCount = 0;
  private display: SolidDisplay | null = null;

  constructor(index: BodyIndex) {
    this.index = index;
  }

  addTile(tile: Tile): void {
    this.addedTileCount++;
    if (tile.surfaces.length === 0) return;
    let group = this.openGroups.get(tile.layer);
    if (!group || group.tiles.size >= this.getCapacity(tile.layer)) {
      group = { layer: tile.layer, tiles: new Set(), chunk: null };
      this.groups.push(group);
      this.openGroups.set(tile.layer, group);
    }
    this.moveTile(tile, group);
    if (tile.layer !== 'context') this.ownSurfaceCount += tile.surfaces.length;
  }

  removeTile(tile: Tile): void {
    const group = this.groupsByTile.get(tile);
    if (!group) return;
    this.groupsByTile.delete(tile);
    if (tile.layer !== 'context') this.ownSurfaceCount -= tile.surfaces.length;
    group.tiles.delete(tile);
    group.chunk = this.display = null;
  }

  /** Returns the same object until a tile is added or removed. */
  getDisplay(): SolidDisplay {
    if (this.display) return this.display;
    for (const layer of LAYERS) if (this.openGroups.has(layer)) this.mergeSmallGroups(layer);
    this.openGroups.clear();
    this.groups = this.groups.filter((group) => group.tiles.size > 0);
    this.display = {
      chunks: this.groups.map((group) => (group.chunk ??= getChunk(Array.from(group.tiles)))),
    };
    return this.display;
  }

  /** Leaves out context, which all options share. */
  estimateMemoryBytes(): number {
    return this.ownSurfaceCount * BYTES_PER_SURFACE;
  }

  /** Grows with the scene, which keeps the number of chunks, and so of draw calls, about constant. */
  private getCapacity(layer: DisplayLayer): number {
    const { adds, cuts, components, context } = this.index;
    if (layer === 'solid') return MIN_TILES_PER_CHUNK + (adds.count + cuts.count) / 20;
    if (layer === 'context') return MIN_TILES_PER_CHUNK + context.count / 8;
    return MIN_TILES_PER_CHUNK + components.count / (layer === 'glass' ? 2 : 6);
  }

  private moveTile(tile: Tile, group: TileGroup): void {
    this.groupsByTile.set(tile, group);
    group.tiles.add(tile);
    group.chunk = this.display = null;
  }

  private mergeSmallGroups(layer: DisplayLayer): void {
    const maxSize = this.getCapacity(layer) / 2;
    const newest = this.openGroups.get(layer);
    const smallGroups = this.groups.filter(
      (group) =>
        group.layer === layer && group !== newest && group.tiles.size > 0 && group.tiles.size < maxSize,
    );
    while (smallGroups.length > MAX_SMALL_CHUNKS) {
      smallGroups.sort((a, b) => b.tiles.size - a.tiles.size);
      const smallest = smallGroups.pop()!;
      const target = smallGroups[smallGroups.length - 1];
      for (const tile of smallest.tiles) this.moveTile(tile, target);
      smallest.tiles.clear();
      if (target.tiles.size >= maxSize) smallGroups.pop();
    }
  }
}
