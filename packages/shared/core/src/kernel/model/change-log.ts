import type { Bounds } from '../../math';
import type { BodyChanges } from './body-store';

const MAX_VERSION_COUNT = 512;
const MAX_BOUNDS_COUNT = 20_000;

/** Remembers where the recent versions of a solid changed, so that studies can update only those places. */
export class ChangeLog {
  version = 0;
  /** One entry for each recent version, oldest first. */
  private readonly entries: Bounds[][] = [];
  private boundsCount = 0;

  record({ removed, added }: BodyChanges): void {
    const entry = removed.concat(added).map((body) => body.bounds);
    this.version++;
    this.entries.push(entry);
    this.boundsCount += entry.length;
    while (this.entries.length > MAX_VERSION_COUNT || this.boundsCount > MAX_BOUNDS_COUNT) {
      this.boundsCount -= this.entries.shift()!.length;
    }
  }

  listBoundsSince(version: number): Bounds[] | null {
    const firstIndex = this.entries.length - (this.version - version);
    return firstIndex >= 0 && version <= this.version ? this.entries.slice(firstIndex).flat() : null;
  }
}
