import { doBoxesOverlap, intersectBoxes, padBox, type Box } from '../geometry/box';
import { createOrientedBox, measureWorldBox } from '../geometry/frame';
import type { Body } from '../model/body';
import { CONTACT_MARGIN } from '../tolerances';
import { collectContacts, type Contact } from './contact';
import { ContactChanges } from './contact-changes';
import { evaluateSolidTile } from './solid-tile';
import type { Tile } from './tile';

/** A cell is split when that would keep more than this many contacts out of one half or the other. */
const MAX_SEPARABLE_CONTACTS = 10;
/** In metres. A shorter side is never split. */
const MIN_SPLIT_LENGTH = 4.5;
/** Near the middle but no simple fraction, so that no face or edge of a model lies on a cell's border. */
const SPLIT_FRACTION = 0.4937162853;
const NO_AXIS = -1;

/** What cells need from the solid that they belong to. */
export interface CellEnvironment {
  /** Returns the adds and cuts whose boxes overlap `worldBox`. */
  findOperands(worldBox: Box): Body[];
  addTile(tile: Tile): void;
  removeTile(tile: Tile): void;
}

/**
 * A box in the local frame of an add or cut: the unit that is evaluated, cached and invalidated. A volume
 * with many neighbors is a k-d tree of cells, whose shape depends only on the present volumes and not on past
 * edits.
 */
export class Cell {
  readonly worldBox: Box;
  /** Whether this cell or one below it must be evaluated. */
  isStale = true;
  private readonly host: Body;
  private readonly localBox: Box;
  /** For each axis, how many contacts lie wholly on one side of a split. */
  private readonly separableCounts = [0, 0, 0];
  private splitAxis = NO_AXIS;
  private children: Cell[] | null = null;
  private tile: Tile | null = null;
  private changes: ContactChanges | null = null;

  constructor(host: Body, localBox: Box, worldBox: Box) {
    this.host = host;
    this.localBox = localBox;
    this.worldBox = worldBox;
  }

  /**
   * Marks the cells that `neighbor` touches as stale. `countChange` is 1 when it was added and -1 when
   * removed.
   */
  invalidateAround(neighbor: Body, countChange: number): void {
    for (const contact of collectContacts(this.host, this.localBox, neighbor, []))
      this.invalidate(contact, countChange);
  }

  /** Evaluates the stale cells, except where `shouldSkip` returns true. */
  refresh(
    environment: CellEnvironment,
    shouldSkip: (cell: Cell) => boolean,
    knownContacts?: Contact[],
  ): void {
    if (!this.isStale || shouldSkip(this)) return;
    const hasValidSplit = this.children && this.splitAxis === this.chooseSplitAxis();
    const contacts = hasValidSplit ? undefined : this.evaluate(environment, knownContacts);
    this.isStale = false;
    if (!this.children) return;
    for (const child of this.children)
      child.refresh(
        environment,
        shouldSkip,
        contacts?.filter((contact) => child.isTouchedBy(contact)),
      );
    this.isStale = this.children[0].isStale || this.children[1].isStale;
  }

  /** Removes every tile in and below this cell from `environment`. */
  clear(environment: CellEnvironment): void {
    if (this.tile) environment.removeTile(this.tile);
    if (this.children) for (const child of this.children) child.clear(environment);
    this.tile = null;
    this.children = null;
  }

  /** Visits the evaluated leaves that overlap `worldBox`. */
  forEachLeaf(worldBox: Box, visit: (tile: Tile, cell: Cell) => void): void {
    if (!doBoxesOverlap(this.worldBox, worldBox)) return;
    if (this.tile) visit(this.tile, this);
    if (this.children) for (const child of this.children) child.forEachLeaf(worldBox, visit);
  }

  /** Returns the tile that this cell would have if `bodies` were its only neighbors. */
  evaluateAmong(bodies: Body[]): Tile {
    return evaluateSolidTile(this.host, this.localBox, this.findContacts(bodies), null);
  }

  /**
   * Gives this cell either an up-to-date tile or new children. Returns its contacts if it had to find them.
   */
  private evaluate(environment: CellEnvironment, knownContacts?: Contact[]): Contact[] | undefined {
    const { tile } = this;
    const changes = this.changes?.listEffective(this.host, this.localBox);
    this.changes = null;
    if (tile && changes?.length === 0) {
      // The viewport colors a cut's faces after the add behind them. A new tile makes it do so again.
      if (this.host.isCut) this.setTile(environment, { ...tile });
      return undefined;
    }

    this.clear(environment);
    const contacts = knownContacts ?? this.findContacts(environment.findOperands(this.worldBox));
    this.subdivide(contacts);
    const history = tile && changes ? { tile, changes } : null;
    if (!this.children)
      this.setTile(environment, evaluateSolidTile(this.host, this.localBox, contacts, history));
    return contacts;
  }

  private setTile(environment: CellEnvironment, tile: Tile): void {
    this.clear(environment);
    this.tile = tile;
    environment.addTile(tile);
  }

  private findContacts(bodies: Body[]): Contact[] {
    const contacts: Contact[] = [];
    for (let index = 0; index < bodies.length; index++) {
      if (bodies[index] !== this.host) collectContacts(this.host, this.localBox, bodies[index], contacts);
    }
    return contacts;
  }

  private isTouchedBy(contact: Contact): boolean {
    return doBoxesOverlap(this.localBox, contact.box) && doBoxesOverlap(this.worldBox, contact.body.box);
  }

  private invalidate(contact: Contact, countChange: number): void {
    if (!this.isTouchedBy(contact)) return;
    this.isStale = true;
    if (this.tile) (this.changes ??= new ContactChanges()).record(contact, countChange > 0);
    if (!this.children) return;
    this.countContacts([contact], countChange);
    this.children[0].invalidate(contact, countChange);
    this.children[1].invalidate(contact, countChange);
  }

  private getSplitPosition(axis: number): number {
    return this.localBox[axis] + (this.localBox[axis + 3] - this.localBox[axis]) * SPLIT_FRACTION;
  }

  private countContacts(contacts: Contact[], countChange: number): void {
    for (let axis = 0; axis < 3; axis++) {
      if (this.localBox[axis + 3] - this.localBox[axis] <= MIN_SPLIT_LENGTH) continue;
      const position = this.getSplitPosition(axis);
      for (let index = 0; index < contacts.length; index++) {
        const { box } = contacts[index];
        if (box[axis] > position || box[axis + 3] < position) this.separableCounts[axis] += countChange;
      }
    }
  }

  /**
   * Returns the longest axis that is worth splitting. Large neighbors reach both halves, so they cause no
   * split.
   */
  private chooseSplitAxis(): number {
    let splitAxis = NO_AXIS;
    let maxLength = MIN_SPLIT_LENGTH;
    for (let axis = 0; axis < 3; axis++) {
      const length = this.localBox[axis + 3] - this.localBox[axis];
      if (length <= maxLength || this.separableCounts[axis] <= MAX_SEPARABLE_CONTACTS) continue;
      splitAxis = axis;
      maxLength = length;
    }
    return splitAxis;
  }

  private subdivide(contacts: Contact[]): void {
    if (contacts.length <= MAX_SEPARABLE_CONTACTS) return;
    this.separableCounts.fill(0);
    this.countContacts(contacts, 1);
    this.splitAxis = this.chooseSplitAxis();
    if (this.splitAxis === NO_AXIS) return;
    const lowBox = this.localBox.slice();
    const highBox = this.localBox.slice();
    lowBox[this.splitAxis + 3] = highBox[this.splitAxis] = this.getSplitPosition(this.splitAxis);
    this.children = [this.createChild(lowBox), this.createChild(highBox)];
  }

  private createChild(localBox: Box): Cell {
    const worldBox = measureWorldBox(createOrientedBox(this.host.world, localBox));
    return new Cell(this.host, localBox, intersectBoxes(worldBox, this.worldBox));
  }
}

/** Returns an unevaluated cell that holds the whole of `host`. */
export function createRootCell(host: Body): Cell {
  return new Cell(host, padBox(host.localBox, CONTACT_MARGIN), padBox(host.box, CONTACT_MARGIN));
}
