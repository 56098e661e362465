import type { Edit, Result } from '@basswood/core/records';
import { createOperation, resolveEdits } from '@basswood/sync/merge';
import { SYNC_LIMITS, type Acknowledgement, type Gesture, type Scheduler } from '@basswood/sync/protocol';
import { CommitBuilder } from './commit-builder';
import { RejectionError } from './rejection-error';
import type { Commit, SceneRepository } from './repository';
import { SceneCache } from './scene-cache';

/** Not a valid id, so no client can claim it. */
const SERVER_CLIENT_ID = '@server';
const MAX_COMMIT_ATTEMPTS = 3;

interface Submission {
  userId: string;
  gestures: Gesture[];
  resolve(acknowledgement: Acknowledgement): void;
  reject(error: unknown): void;
}

export interface WriterListener {
  handleCommit(commit: Commit, acknowledgements: Acknowledgement[]): void;
  /** The database holds commits that were never broadcast. */
  handleMissedCommits(): void;
}

/** Runs the reads and commits of one scene one at a time. Gestures that arrive meanwhile share the next commit. */
export class SceneWriter {
  private readonly cache: SceneCache;
  private readonly scheduler: Scheduler;
  private readonly listener: WriterListener;
  private readonly submissions: Submission[] = [];
  private lastTask: Promise<unknown> = Promise.resolve();
  private taskCount = 0;

  constructor(repository: SceneRepository, scheduler: Scheduler, listener: WriterListener) {
    this.cache = new SceneCache(repository, listener.handleMissedCommits);
    this.scheduler = scheduler;
    this.listener = listener;
  }

  isIdle(): boolean {
    return this.taskCount === 0;
  }

  async waitUntilIdle(): Promise<void> {
    await this.lastTask;
  }

  /** The cache holds the current roles of `userIds`, and no commit is written or broadcast while `read` runs. */
  readScene<Value>(userIds: string[], read: (cache: SceneCache) => Promise<Value>): Promise<Value> {
    return this.enqueueTask(async () => {
      await this.cache.refreshHead(userIds);
      return read(this.cache);
    });
  }

  submitGestures(userId: string, gestures: Gesture[]): Promise<Acknowledgement> {
    return new Promise((resolve, reject) => {
      this.submissions.push({ userId, gestures, resolve, reject });
      void this.enqueueTask(() => this.commitSubmissions(this.takeSubmissions()));
    });
  }

  applyServerEdits(userId: string, edits: readonly Edit[]): Promise<Result> {
    const addEdits = async (builder: CommitBuilder): Promise<Result> => {
      const state = await this.cache.loadState();
      const changes = resolveEdits(state.contents, edits);
      if (!changes.ok) return changes;
      const ops = changes.value.map((change) => createOperation(change, state.getRow(change)?.version ?? 0));
      const editedAt = this.scheduler.now();
      const gesture = { clientId: SERVER_CLIENT_ID, n: 1, editedAt, label: 'Server edit', ops };
      // Each operation has the current version as its base, so a refusal is never a conflict.
      const refusal = await builder.addGesture(gesture, userId, 'server');
      return typeof refusal === 'string' ? { ok: false, reason: refusal } : { ok: true, value: undefined };
    };
    return this.enqueueTask(async () => {
      const { value, commit } = await this.runCommit([userId], addEdits);
      if (commit) this.listener.handleCommit(commit, []);
      return value;
    });
  }

  private enqueueTask<Value>(task: () => Promise<Value>): Promise<Value> {
    this.taskCount += 1;
    const result = this.lastTask.then(task).finally(() => (this.taskCount -= 1));
    this.lastTask = result.catch(() => {});
    return result;
  }

  private takeSubmissions(): Submission[] {
    let gestureCount = 0;
    const overflowIndex = this.submissions.findIndex(({ gestures }) => {
      gestureCount += gestures.length;
      return gestureCount > SYNC_LIMITS.maxGesturesPerBatch;
    });
    return this.submissions.splice(0, overflowIndex < 0 ? Infinity : Math.max(1, overflowIndex));
  }

  private async commitSubmissions(submissions: Submission[]): Promise<void> {
    if (submissions.length === 0) return;
    try {
      const userIds = submissions.map(({ userId }) => userId);
      const { value: outcomes, commit } = await this.runCommit(userIds, async (builder) => {
        const batchOutcomes = [];
        for (const { userId, gestures } of submissions)
          batchOutcomes.push(await builder.addBatch(userId, gestures));
        return batchOutcomes;
      });
      const acknowledgements = outcomes.flatMap((outcome) =>
        outcome instanceof RejectionError ? [] : outcome,
      );
      if (commit) this.listener.handleCommit(commit, acknowledgements);
      for (const [index, outcome] of outcomes.entries()) {
        if (outcome instanceof RejectionError) submissions[index].reject(outcome);
        else submissions[index].resolve(outcome);
      }
    } catch (error) {
      if (submissions.length === 1) return submissions[0].reject(error);
      // One client's data may have failed the shared transaction, so each is retried alone.
      for (const submission of submissions) await this.commitSubmissions([submission]);
    }
  }

  /** Merges against the cache, and starts again from the database when the cache proves stale. */
  private async runCommit<Value>(
    userIds: string[],
    build: (builder: CommitBuilder) => Promise<Value>,
  ): Promise<{ value: Value; commit: Commit | null }> {
    const { cache } = this;
    for (let attempt = 1; attempt <= MAX_COMMIT_ATTEMPTS; attempt++) {
      if (!userIds.every((userId) => cache.roles.has(userId))) await cache.refreshHead(userIds);
      let isCacheValid = false;
      try {
        const builder = new CommitBuilder(cache, this.scheduler.now());
        const value = await build(builder);
        const commit = await builder.buildCommit();
        isCacheValid = !commit || (await cache.repository.writeCommit(commit));
        if (!isCacheValid) continue;
        if (commit) cache.sequence = commit.sequence;
        return { value, commit };
      } finally {
        // After an error too, the cache holds merged gestures that the database lacks.
        if (!isCacheValid) cache.clear();
      }
    }
    throw new Error(
      `Scene ${cache.repository.sceneId} changed during ${MAX_COMMIT_ATTEMPTS} commit attempts.`,
    );
  }
}
