import type { Box } from '../geometry/box';
import type { Body } from '../model/body';
import { MIN_GROWTH_LEAD } from '../tolerances';
import { localizeContacts, type Contact, type LocalContact } from './contact';

/** With more changes than this, evaluating the whole cell is quicker than working out what they affect. */
const MAX_CHANGE_COUNT = 24;
/** Planes that differ by less than this, in metres, differ by rounding only. */
const ROUNDING_TOLERANCE = MIN_GROWTH_LEAD / 4;

function areEquivalent(a: LocalContact, b: LocalContact): boolean {
  const isSameVolume =
    a.body.id === b.body.id &&
    a.body.growth === b.body.growth &&
    a.body.toleranceScale === b.body.toleranceScale;
  if (!isSameVolume || a.planes.length !== b.planes.length) return false;
  return a.planes.every((value, index) => Math.abs(value - b.planes[index]) < ROUNDING_TOLERANCE);
}

/** The contacts that a cell has lost and gained since its tile was evaluated. */
export class ContactChanges {
  private readonly removed: Contact[] = [];
  private readonly added: Contact[] = [];
  private count = 0;

  record(contact: Contact, isAdded: boolean): void {
    if (++this.count <= MAX_CHANGE_COUNT) (isAdded ? this.added : this.removed).push(contact);
  }

  /**
   * Returns the changes that can be seen from within `localBox`, or null when there were too many to keep. A
   * slab that slides under a column is the same plane to that column before and after, so the two changes
   * cancel.
   */
  listEffective(host: Body, localBox: Box): LocalContact[] | null {
    if (this.count > MAX_CHANGE_COUNT) return null;
    const removed = localizeContacts(this.removed, host.world, localBox);
    const added = localizeContacts(this.added, host.world, localBox).filter((contact) => {
      const index = removed.findIndex((other) => areEquivalent(contact, other));
      if (index >= 0) removed.splice(index, 1);
      return index < 0;
    });
    return removed.concat(added);
  }
}
