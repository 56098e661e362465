import { buildComponentParts } from '../../components';
import { multiplyTransforms, type Bounds, type Transform } from '../../math';
import { hasOpening, type Volume } from '../../records';
import { toBounds } from '../geometry/box';
import { Prism } from '../geometry/prism';
import type { DisplayLayer, Finish, PlacedVolume } from '../types';
import { computeGrowth } from './growth';

/** A prism that is drawn beside the solid and never cut: a part of a component, or a context building. */
export interface UncutPart {
  prism: Prism;
  layer: DisplayLayer;
  finish: Finish;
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
  private uncutParts: UncutPart[] | null = null;

  constructor(volume: Volume, world: Transform) {
    super(volume, world);
    this.id = volume.id;
    this.volume = volume;
    this.bounds = toBounds(this.box);
    this.isCut = volume.csgOp === 'subtract' || hasOpening(volume);
    this.isAdd = !this.isCut && volume.kind !== 'component' && volume.kind !== 'context';
    this.growth = computeGrowth(volume, this.isCut);
  }

  /** Returns no parts for an add or subtract volume. */
  getUncutParts(): UncutPart[] {
    if (this.volume.kind === 'context') return [{ prism: this, layer: 'context', finish: 'body' }];
    return (this.uncutParts ??= buildComponentParts(this.volume).map(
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

/** Orders items from the highest rank to the lowest. */
export function compareByRank(a: { body: Body }, b: { body: Body }): number {
  if (a.body === b.body) return 0;
  return outranks(a.body, b.body) ? -1 : 1;
}
