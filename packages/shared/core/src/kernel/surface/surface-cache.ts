import { ChunkSet } from '../display/chunk-set';
import { doBoxesOverlap, padBox, type Box } from '../geometry/box';
import type { Body } from '../model/body';
import type { BodyIndex } from '../model/body-index';
import type { BodyChanges } from '../model/body-store';
import { CONTACT_MARGIN } from '../tolerances';
import type { SolidDisplay } from '../types';
import { createRootCell, type Cell, type CellEnvironment } from './cell';
import type { Tile } from './tile';
import { createComponentTiles, getUncutTiles } from './uncut-tiles';

/** An edit that affects at most this many volumes is evaluated in one go. */
const MAX_UNINTERRUPTED_BODIES = 200;

/** Keeps the tiles of a solid, and evaluates again only the cells that an edit has touched. */
export class SurfaceCache implements CellEnvironment {
  private readonly index: BodyIndex;
  private readonly reportFailure: (body: Body, error: unknown) => void;
  private readonly chunkSet: ChunkSet;
  private readonly rootCells = new Map<Body, Cell>();
  private readonly uncutTiles = new Map<Body, Tile[]>();
  private readonly staleBodies = new Set<Body>();
  /** Changes that the cells do not know of yet. A body that is added and removed in between costs nothing. */
  private readonly addedBodies = new Set<Body>();
  private removedBodies: Body[] = [];
  /** How many bodies were evaluated since everything was last up to date. */
  private evaluatedCount = 0;
  private hasAdvanced = false;
  private completeDisplay: SolidDisplay = { chunks: [] };

  constructor(index: BodyIndex, reportFailure: (body: Body, error: unknown) => void) {
    this.index = index;
    this.reportFailure = reportFailure;
    this.chunkSet = new ChunkSet(index);
    for (const tree of [index.adds, index.cuts, index.components, index.context]) {
      for (const body of tree.listItems()) this.staleBodies.add(body);
    }
  }

  findOperands(worldBox: Box): Body[] {
    return this.index.findOperands(worldBox);
  }

  addTile(tile: Tile): void {
    this.chunkSet.addTile(tile);
  }

  removeTile(tile: Tile): void {
    this.chunkSet.removeTile(tile);
  }

  recordChanges({ removed, added }: BodyChanges): void {
    for (const body of removed) if (!this.addedBodies.delete(body)) this.removedBodies.push(body);
    for (const body of added) this.addedBodies.add(body);
  }

  /** Evaluates at least one cell, and more until `shouldYield` returns true. Returns the fraction done. */
  advance(shouldYield: () => boolean): number {
    this.hasAdvanced = true;
    this.invalidateCells();
    const isSmallEdit =
      this.hasCompleteDisplay() && this.evaluatedCount + this.staleBodies.size <= MAX_UNINTERRUPTED_BODIES;
    const initialTileCount = this.chunkSet.addedTileCount;
    const shouldStop = () => !isSmallEdit && this.chunkSet.addedTileCount > initialTileCount && shouldYield();
    for (const body of this.staleBodies) {
      if (!this.refreshBody(body, shouldStop))
        return this.evaluatedCount / (this.evaluatedCount + this.staleBodies.size);
      this.staleBodies.delete(body);
      this.evaluatedCount++;
    }
    this.evaluatedCount = 0;
    this.completeDisplay = this.chunkSet.getDisplay();
    return 1;
  }

  /** An unfinished edit would show holes, so only a first evaluation is shown in part. */
  getReadyDisplay(): SolidDisplay {
    return this.hasCompleteDisplay() || !this.hasAdvanced ? this.completeDisplay : this.chunkSet.getDisplay();
  }

  /** Visits the up-to-date tiles of an add or cut that overlap `worldBox`, and evaluates no others. */
  forEachSolidTile(body: Body, worldBox: Box, visit: (tile: Tile, cell: Cell) => void): void {
    this.invalidateCells();
    if (this.staleBodies.has(body))
      this.refreshBody(body, (cell) => !!cell && !doBoxesOverlap(cell.worldBox, worldBox));
    this.rootCells.get(body)?.forEachLeaf(worldBox, visit);
  }

  estimateMemoryBytes(): number {
    return this.chunkSet.estimateMemoryBytes();
  }

  private hasCompleteDisplay(): boolean {
    return this.completeDisplay.chunks.length > 0;
  }

  private invalidateCells(): void {
    if (this.removedBodies.length === 0 && this.addedBodies.size === 0) return;
    for (const body of this.removedBodies) this.forgetBody(body);
    for (const body of this.removedBodies) this.invalidateNeighbors(body, -1);
    for (const body of this.addedBodies) {
      this.invalidateNeighbors(body, 1);
      this.staleBodies.add(body);
    }
    this.removedBodies = [];
    this.addedBodies.clear();
  }

  private forgetBody(body: Body): void {
    this.rootCells.get(body)?.clear(this);
    this.uncutTiles.get(body)?.forEach((tile) => this.removeTile(tile));
    this.rootCells.delete(body);
    this.uncutTiles.delete(body);
    this.staleBodies.delete(body);
  }

  private invalidateNeighbors(body: Body, countChange: number): void {
    if (this.rootCells.size === 0 || !(body.isAdd || body.isCut)) return;
    for (const neighbor of this.index.findOperands(padBox(body.box, 2 * CONTACT_MARGIN))) {
      const rootCell = this.rootCells.get(neighbor);
      rootCell?.invalidateAround(body, countChange);
      if (rootCell?.isStale) this.staleBodies.add(neighbor);
    }
  }

  /**
   * Returns whether all of `body` is now up to date. `shouldSkip` receives no cell for a body's uncut parts.
   */
  private refreshBody(body: Body, shouldSkip: (cell?: Cell) => boolean): boolean {
    try {
      if (body.isAdd || body.isCut) {
        let rootCell = this.rootCells.get(body);
        if (!rootCell) this.rootCells.set(body, (rootCell = createRootCell(body)));
        rootCell.refresh(this, shouldSkip);
        if (rootCell.isStale) return false;
      }
      const { kind } = body.volume;
      if ((kind === 'component' || kind === 'context') && !this.uncutTiles.has(body)) {
        if (shouldSkip()) return false;
        const tiles = kind === 'component' ? createComponentTiles(body) : getUncutTiles(body);
        this.uncutTiles.set(body, tiles);
        for (const tile of tiles) this.addTile(tile);
      }
    } catch (error) {
      this.reportFailure(body, error);
    }
    return true;
  }
}
