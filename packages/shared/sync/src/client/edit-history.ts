import { isEffectiveChange, isStudyEntity, type RecordChange } from '../merge';

const MAX_HISTORY_LENGTH = 200;

export type HistoryDirection = 'undo' | 'redo';

export interface HistoryEntry {
  label: string;
  /** The number of the gesture that `changes` would reverse. */
  n: number;
  changes: RecordChange[];
}

/** Returns the changes that reverse `changes`, except for view settings, which never enter undo. */
function invertChanges(changes: readonly RecordChange[]): RecordChange[] {
  return changes
    .filter(({ entity }) => !isStudyEntity(entity))
    .map(({ entity, entityId, before, after }) => {
      const hasActiveOption = before && after && 'activeOptionId' in after;
      const restored = hasActiveOption ? { ...before, activeOptionId: after.activeOptionId } : before;
      return { entity, entityId, before: after, after: restored };
    })
    .filter(isEffectiveChange);
}

/** One person's undo and redo stacks. */
export class EditHistory {
  private readonly stacks: Record<HistoryDirection, HistoryEntry[]> = { undo: [], redo: [] };

  hasEntries(direction: HistoryDirection): boolean {
    return this.stacks[direction].length > 0;
  }

  popEntry(direction: HistoryDirection): HistoryEntry | undefined {
    return this.stacks[direction].pop();
  }

  /** Makes the gesture `n`, which applied `changes`, reversible in `direction`. */
  pushInverse(direction: HistoryDirection, { label, n, changes }: HistoryEntry): void {
    const inverse = invertChanges(changes);
    if (inverse.length > 0) this.stacks[direction].push({ label, n, changes: inverse });
    if (this.stacks[direction].length > MAX_HISTORY_LENGTH) this.stacks[direction].shift();
  }

  clearRedo(): void {
    this.stacks.redo = [];
  }

  removeRefused(refusedNs: readonly number[]): void {
    this.stacks.undo = this.stacks.undo.filter(({ n }) => !refusedNs.includes(n));
    this.stacks.redo = this.stacks.redo.filter(({ n }) => !refusedNs.includes(n));
  }
}
