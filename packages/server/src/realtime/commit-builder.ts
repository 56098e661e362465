import type { Role } from '@basswood/core/records';
import {
  formatNotice,
  isViewSetting,
  listTombstoneRefs,
  mergeGesture,
  type MergeResult,
  type Notice,
  type Row,
  type WriterRole,
} from '@basswood/sync/merge';
import { getRecordKey, type Acknowledgement, type Gesture } from '@basswood/sync/protocol';
import { RejectionError } from './rejection-error';
import type { ClientCounter, Commit, StoredNotice } from './repository';
import type { SceneCache } from './scene-cache';

/** Merges gestures into the cache, and collects what one transaction must write. */
export class CommitBuilder {
  private readonly cache: SceneCache;
  private readonly now: number;
  private readonly roles = new Map<string, Role>();
  private readonly rows = new Map<string, Row>();
  private readonly counters = new Map<string, ClientCounter>();
  private readonly notices: Notice[] = [];
  private isModified = false;

  constructor(cache: SceneCache, now: number) {
    this.cache = cache;
    this.now = now;
  }

  /** Returns a RejectionError instead of throwing it, so that the other batches of the commit proceed. */
  async addBatch(userId: string, gestures: Gesture[]): Promise<Acknowledgement | RejectionError> {
    const role = this.cache.roles.get(userId);
    if (!role) return new RejectionError('removed');
    this.roles.set(userId, role);
    const { clientId } = gestures[0];
    const previousN = await this.cache.loadLastN(clientId, userId);
    if (previousN === null) return new RejectionError('malformed');
    if (gestures[0].n > previousN + 1) return new RejectionError('resync', previousN);

    const acknowledgement: Acknowledgement = { clientId, lastN: previousN, refusedNs: [] };
    for (const gesture of gestures.filter(({ n }) => n > previousN)) {
      if (await this.addGesture(gesture, userId, role)) acknowledgement.refusedNs.push(gesture.n);
      // A refusal advances the counter too, so that it never blocks the client's queue.
      acknowledgement.lastN = gesture.n;
      const counter = { clientId, userId, lastN: gesture.n };
      this.counters.set(clientId, counter);
      this.cache.counters.set(clientId, counter);
    }
    return acknowledgement;
  }

  async addGesture(gesture: Gesture, userId: string, role: WriterRole): Promise<MergeResult['refusal']> {
    const state = await this.cache.loadState();
    for (const row of await this.cache.repository.readTombstones(listTombstoneRefs(state, gesture))) {
      state.setRow(row, row);
    }
    const hasStoragePath = gesture.ops.some(({ fields }) => 'storagePath' in fields);
    const storagePaths = hasStoragePath ? await this.cache.repository.readStoragePaths() : new Set();

    const { refusal, rows, notices } = mergeGesture(state, gesture, {
      userId,
      role,
      now: this.now,
      storagePaths,
    });
    for (const row of rows) this.rows.set(getRecordKey(row), row);
    // The caller of a server edit receives its refusal directly.
    if (role !== 'server') for (const notice of notices) this.notices.push(notice);
    this.isModified ||= !refusal && !gesture.ops.every(isViewSetting);
    return refusal;
  }

  /** Returns null when every gesture had been handled before. */
  async buildCommit(): Promise<Commit | null> {
    if (this.rows.size === 0 && this.counters.size === 0) return null;
    (await this.cache.loadState()).evictTombstones();
    return {
      sequence: this.cache.sequence + 1,
      roles: this.roles,
      modifiedAt: this.isModified ? this.now : null,
      rows: [...this.rows.values()],
      counters: [...this.counters.values()],
      notices: await this.formatNotices(),
    };
  }

  private async formatNotices(): Promise<StoredNotice[]> {
    if (this.notices.length === 0) return [];
    const otherUserIds = this.notices.flatMap(({ cause }) =>
      typeof cause === 'string' ? [] : cause.otherUserId,
    );
    const names = await this.cache.repository.readDisplayNames([...new Set(otherUserIds)]);
    const uniqueNotices = new Map<string, StoredNotice>();
    for (const notice of this.notices) {
      const text = formatNotice(notice, (userId) => names.get(userId));
      uniqueNotices.set(`${notice.userId} ${text}`, { userId: notice.userId, text });
    }
    return [...uniqueNotices.values()];
  }
}
