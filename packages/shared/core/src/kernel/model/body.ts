import { buildComponentParts } from '../../components';
import { multiplyTransforms, type Bounds, type Transform } from '../../math';
import { hasOpening, type Volume } from '../../records';
import { toBounds } from '../geometry/box';
import { Prism } from '../geometry/prism';
import { getToleranceScale } from '../tolerances';
import type { ComponentPart, DisplayLayer, Finish, PlacedVolume } from '../types';
import { computeGrowth } from './growth';

const MAX_INSERTION_SORT_LENGTH = 24;

/** A prism that is drawn beside the solid and never cut: a part of a component, or a context building. */
export interface UncutPart {
  prism: Prism;
  layer: DisplayLayer;
  finish: Finish;
}

const MAX_CACHED_COMPONENT_SHAPES = 256;
const partsByComponentShape = new Map<string, ComponentPart[]>();

/** Equal components share their parts, and with them the profiles that are cached by a part's identity. */
function getComponentParts(volume: Volume): ComponentPart[] {
  const key = `${volume.componentType} ${volume.dims.x} ${volume.dims.y} ${volume.dims.z}`;
  let parts = partsByComponentShape.get(key);
  if (!parts) {
    if (partsByComponentShape.size >= MAX_CACHED_COMPONENT_SHAPES) partsByComponentShape.clear();
    parts = buildComponentParts(volume);
    partsByComponentShape.set(key, parts);
  }
  return parts;
}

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
    const { growth, baseGrowth } = computeGrowth(volume, this.isCut);
    this.growth = growth;
    this.baseGrowth = baseGrowth;
    this.toleranceScale = getToleranceScale(world);
  }

  /** Only the base is scaled, so the order of flush volumes of one nesting and operation never depends on `scale`. */
  getGrowth(scale: number): number {
    return this.growth + (scale - 1) * this.baseGrowth;
  }

  /** Returns no parts for an add or subtract volume. */
  getUncutParts(): UncutPart[] {
    if (this.volume.kind === 'context') return [{ prism: this, layer: 'context', finish: 'body' }];
    return (this.uncutParts ??= getComponentParts(this.volume).map(
      ({ transform, profile, height, finish }) => ({
        prism: new Prism(
          { profile, dims: { x: 0, y: 0, z: height } },
          multiplyTransforms(this.world, transform),
        ),
        layer: finish === 'glass' ? 'glass' : 'component',
        finish,
      }),
    ));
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
