import { multiplyTransforms, type Bounds, type Transform } from '../../math';
import { hasOpening, type Volume } from '../../records';
import { toBounds } from '../geometry/box';
import { Prism } from '../geometry/prism';
import { getToleranceScale } from '../tolerances';
import type { PlacedVolume } from '../types';
import { getComponentShape, type UncutPart } from './component-shapes';
import { computeGrowth } from './growth';

const MAX_INSERTION_SORT_LENGTH = 24;

/** A valid volume at its place in the world. Immutable: an edit replaces the body. */
export class Body extends Prism implements PlacedVolume {
  readonly id: string;
  readonly volume: Volume;
  readonly bounds: Bounds;
  /** True for a subtract volume, and for a door or window, whose own box is its opening. */
  readonly isCut: boolean;
  /** True for a volume that adds material to the solid, which components and context do not. */
  readonly isAdd: boolean;
  readonly growth: number;
  readonly toleranceScale: number;
  private readonly baseGrowth: number;
  private uncutParts: UncutPart[] | null = null;

  constructor(volume: Volume, world: Transform) {
    super(volume, world);
    this.id = volume.id;
    this.volume = volume;
    this.bounds = toBounds(this.box);
    this.isCut = volume.csgOp === 'subtract' || hasOpening(volume);
    this.isAdd = !this.isCut && volume.kind !== 'component' && volume.kind !== 'context';
    const { growth, baseGrowth } = computeGrowth(volume);
    this.growth = growth;
    this.baseGrowth = baseGrowth;
    this.toleranceScale = getToleranceScale(world);
  }

  /**
   * Only the base is scaled, so the order of flush volumes of one nesting and operation never depends on
   * `scale`.
   */
  getGrowth(scale: number): number {
    return this.growth + (scale - 1) * this.baseGrowth;
  }

  /** Returns no parts for an add or subtract volume. */
  getUncutParts(): UncutPart[] {
    if (this.volume.kind === 'context') return [{ prism: this, layer: 'context', finish: 'body' }];
    return (this.uncutParts ??= getComponentShape(this.volume).map(({ prism, layer, finish }) => ({
      prism: new Prism(prism.shape, multiplyTransforms(this.world, prism.world)),
      layer,
      finish,
    })));
  }
}

/** Returns whether `a` decides between solid and void where it overlaps `b`. */
export function outranks(a: Body, b: Body): boolean {
  return a.growth > b.growth || (a.growth === b.growth && a.id < b.id);
}

/** Sorts `items` in place, from the highest rank to the lowest. */
export function sortByRank<Item extends { body: Body }>(items: Item[]): Item[] {
  if (items.length > MAX_INSERTION_SORT_LENGTH) {
    return items.sort((a, b) => Number(outranks(b.body, a.body)) - Number(outranks(a.body, b.body)));
  }
  // Nearly every list has a handful of items, for which the built-in sort spends most of its time setting up.
  for (let end = 1; end < items.length; end++) {
    const item = items[end];
    let index = end;
    for (; index > 0 && outranks(item.body, items[index - 1].body); index--) items[index] = items[index - 1];
    items[index] = item;
  }
  return items;
}

export function getMaxToleranceScale(bodies: readonly Body[]): number {
  return bodies.reduce((scale, body) => Math.max(scale, body.toleranceScale), 1);
}
