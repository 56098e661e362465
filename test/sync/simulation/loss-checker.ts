import type { CommitMessage } from '@basswood/sync/protocol';
import { getSubject, toCells, type Cells } from './cells';

/** What one device showed: the step at which each `key cell value` first appeared on its screen. */
export interface Author {
  userId: string;
  firstSeenSteps: Map<string, number>;
}

/** One gesture as its author experienced it. Null cells mean that the record does not exist. */
export interface Intent {
  author: Author;
  step: number;
  trueTime: number;
  changes: { key: string; before: Cells | null; after: Cells | null }[];
}

interface TrackedRecord {
  isLive: boolean;
  deleters: Intent[];
  cells: Map<string, { value: string; writer: Intent | null }>;
}

/** Clock offsets are estimated over a slow link, so closer edits may be ordered either way. */
const ORDER_TOLERANCE_MS = 2000;

/**
 * Replays accepted gestures on a model of its own, and accounts for every value that disappears: whoever
 * replaced it had seen it, or its author gets a notice in the same commit.
 */
export class LossChecker {
  readonly violations: string[] = [];
  readonly counts = { accepted: 0, refused: 0, replacedUnseen: 0, olderEditWon: 0 };
  private readonly unhandledIntents = new Map<string, Intent>();
  private readonly lastNs = new Map<string, number>();
  private readonly records = new Map<string, TrackedRecord>();
  private notices: { userId: string; text: string }[] = [];

  addIntent(clientId: string, n: number, intent: Intent): void {
    if (n <= (this.lastNs.get(clientId) ?? 0)) this.violations.push(`Gesture number ${n} was reused`);
    this.unhandledIntents.set(`${clientId}/${n}`, intent);
  }

  countUnhandledIntents(): number {
    return this.unhandledIntents.size;
  }

  addInitialRecords(records: CommitMessage['records']): void {
    for (const { entity, entityId, record } of records)
      this.writeRecord(`${entity}:${entityId}`, toCells(entity, record!), null);
  }

  checkCommit(
    { records, acknowledgements }: CommitMessage,
    notices: { userId: string; text: string }[],
  ): void {
    this.notices = notices;
    const accepted: Intent[] = [];
    for (const { clientId, lastN, refusedNs } of acknowledgements) {
      for (let n = (this.lastNs.get(clientId) ?? 0) + 1; n <= lastN; n++) {
        const intent = this.unhandledIntents.get(`${clientId}/${n}`)!;
        this.unhandledIntents.delete(`${clientId}/${n}`);
        this.lastNs.set(clientId, n);
        this.counts[refusedNs.includes(n) ? 'refused' : 'accepted'] += 1;
        if (refusedNs.includes(n)) this.expectNotice(intent, 'applied');
        else accepted.push(intent);
      }
    }
    for (const intent of accepted) this.applyIntent(intent);
    this.compareWithServer(
      records,
      accepted.flatMap(({ changes }) => changes),
    );
  }

  private applyIntent(intent: Intent): void {
    for (const { key, before, after } of intent.changes) {
      if (!after) {
        this.deleteRecord(key, intent);
        continue;
      }
      const changedCells = Object.entries(after).filter(([cell, value]) => before?.[cell] !== value);
      this.writeRecord(key, Object.fromEntries(changedCells), intent);
    }
  }

  /** The server may differ from the model only by removing or releasing the children of a deleted parent. */
  private compareWithServer(records: CommitMessage['records'], changes: Intent['changes']): void {
    const committedKeys = new Set(records.map(({ entity, entityId }) => `${entity}:${entityId}`));
    for (const { key, after } of changes) {
      if (after && !committedKeys.has(key))
        this.violations.push(`An accepted edit of ${key} was not committed`);
    }
    for (const { entity, entityId, record } of records) {
      const key = `${entity}:${entityId}`;
      const tracked = this.getRecord(key);
      const cells = record && toCells(entity, record);
      const isSame = cells
        ? tracked.isLive &&
          Object.entries(cells).every(([cell, value]) => tracked.cells.get(cell)?.value === value)
        : !tracked.isLive;
      if (isSame) continue;
      if (changes.every(({ after }) => after)) this.violations.push(`${key} has values that nobody wrote`);
      if (cells) this.writeRecord(key, cells, null);
      else this.deleteRecord(key, null);
    }
  }

  private writeRecord(key: string, cells: Cells, intent: Intent | null): void {
    const tracked = this.getRecord(key);
    for (const deleter of tracked.deleters.splice(0)) this.accountForLoss(key, 'deletion', deleter, intent);
    tracked.isLive = true;
    for (const [cell, value] of Object.entries(cells)) {
      const previous = tracked.cells.get(cell);
      if (previous?.value === value) continue;
      if (previous) this.accountForLoss(key, `${cell} ${previous.value}`, previous.writer, intent);
      tracked.cells.set(cell, { value, writer: intent });
    }
  }

  private deleteRecord(key: string, intent: Intent | null): void {
    const tracked = this.getRecord(key);
    if (intent && tracked.cells.size > 0) tracked.deleters.push(intent);
    tracked.isLive = false;
    for (const [cell, state] of tracked.cells) {
      this.accountForLoss(key, `${cell} ${state.value}`, state.writer, intent);
      state.writer = null;
    }
  }

  private accountForLoss(key: string, lostValue: string, loser: Intent | null, winner: Intent | null): void {
    if (!loser || loser.author === winner?.author) return;
    if (winner && (winner.author.firstSeenSteps.get(`${key} ${lostValue}`) ?? Infinity) < winner.step) return;
    this.counts.replacedUnseen += 1;
    if (winner && winner.trueTime < loser.trueTime - ORDER_TOLERANCE_MS) this.counts.olderEditWon += 1;
    this.expectNotice(loser, getSubject(key));
  }

  private expectNotice({ author, step }: Intent, word: string): void {
    const isNotified = this.notices.some(
      ({ userId, text }) => userId === author.userId && text.split(/[^\w-]/).includes(word),
    );
    if (!isNotified)
      this.violations.push(`${author.userId} got no notice about "${word}" for the edit at step ${step}`);
  }

  private getRecord(key: string): TrackedRecord {
    if (!this.records.has(key)) this.records.set(key, { isLive: false, deleters: [], cells: new Map() });
    return this.records.get(key)!;
  }
}
