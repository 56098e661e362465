import type { Box } from '../geometry/box';
import { BoxTree } from '../geometry/box-tree';
import type { Body } from './body';

/** Finds bodies by place. Each role has its own tree, so that a city of context adds nothing to an edit. */
export class BodyIndex {
  readonly adds = new BoxTree<Body>();
  /** Subtract volumes, doors and windows. */
  readonly cuts = new BoxTree<Body>();
  readonly components = new BoxTree<Body>();
  readonly context = new BoxTree<Body>();

  insertBodies(bodies: readonly Body[]): void {
    this.adds.insertItems(bodies.filter((body) => body.isAdd));
    this.cuts.insertItems(bodies.filter((body) => body.isCut));
    this.components.insertItems(bodies.filter((body) => body.volume.kind === 'component'));
    this.context.insertItems(bodies.filter((body) => body.volume.kind === 'context'));
  }

  removeBody(body: Body): void {
    if (body.isAdd) this.adds.removeItem(body);
    if (body.isCut) this.cuts.removeItem(body);
    if (body.volume.kind === 'component') this.components.removeItem(body);
    if (body.volume.kind === 'context') this.context.removeItem(body);
  }

  /** Returns every add and cut. */
  listOperands(): Body[] {
    return this.adds.listItems().concat(this.cuts.listItems());
  }

  /** Returns the adds and cuts whose boxes overlap `box`. */
  findOperands(box: Box): Body[] {
    return this.cuts.findOverlapping(box, this.adds.findOverlapping(box));
  }

  /** Returns the components and context buildings whose boxes overlap `box`. */
  findUncutBodies(box: Box): Body[] {
    return this.context.findOverlapping(box, this.components.findOverlapping(box));
  }
}
