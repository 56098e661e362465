import type { Edit, Result } from '@basswood/core/records';
import { createOperation, resolveEdits, SceneState } from '@basswood/sync/merge';
import { SYNC_LIMITS, type Acknowledgement, type Gesture } from '@basswood/sync/protocol';
import { CommitBuilder, type SceneCache } from './commit-builder';
import { RejectionError } from './rejection-error';
import type { Commit, HubServices, SceneTransaction } from './repository';

/** Not a valid id, so no client can claim it. */
const SERVER_CLIENT_ID = '@server';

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

type TransactionBody<Value> = (
  transaction: SceneTransaction,
  loadCache: () => Promise<SceneCache>,
) => Promise<Value>;

/** Runs the transactions of one scene one at a time. Gestures that arrive meanwhile share the next commit. */
export class SceneWriter {
  private readonly sceneId: string;
  private readonly services: HubServices;
  private readonly listener: WriterListener;
  private readonly submissions: Submission[] = [];
  private cache: SceneCache | null = null;
  private sequence: number | null = null;
  private lastTask: Promise<unknown> = Promise.resolve();
  private taskCount = 0;

  constructor(sceneId: string, services: HubServices, listener: WriterListener) {
    this.sceneId = sceneId;
    this.services = services;
    this.listener = listener;
  }

  isIdle(): boolean {
    return this.taskCount === 0;
  }

  async waitUntilIdle(): Promise<void> {
    await this.lastTask;
  }

  /** No commit is written or broadcast while `read` runs. */
  readScene<Value>(userIds: string[], read: TransactionBody<Value>): Promise<Value> {
    return this.enqueueTask(() => this.runTransaction(userIds, read));
  }

  submitGestures(userId: string, gestures: Gesture[]): Promise<Acknowledgement> {
    return new Promise((resolve, reject) => {
      this.submissions.push({ userId, gestures, resolve, reject });
      void this.enqueueTask(() => this.commitSubmissions(this.takeSubmissions()));
    });
  }

  applyServerEdits(userId: string, edits: readonly Edit[]): Promise<Result> {
    const addEdits = async (builder: CommitBuilder, { state }: SceneCache): Promise<Result> => {
      const changes = resolveEdits(state.contents, edits);
      if (!changes.ok) return changes;
      const ops = changes.value.map((change) => createOperation(change, state.getRow(change)?.version ?? 0));
      const editedAt = this.services.scheduler.now();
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

  private async runCommit<Value>(
    userIds: string[],
    build: (builder: CommitBuilder, cache: SceneCache) => Promise<Value>,
  ): Promise<{ value: Value; commit: Commit | null }> {
    try {
      const result = await this.runTransaction(userIds, async (transaction, loadCache) => {
        if (transaction.roles.size === 0) throw new RejectionError('removed');
        const cache = await loadCache();
        const builder = new CommitBuilder(transaction, cache, this.services.scheduler.now());
        return { value: await build(builder, cache), commit: await builder.writeCommit() };
      });
      if (result.commit) this.sequence = result.commit.sequence;
      return result;
    } catch (error) {
      // The cache may hold merged gestures that the database rolled back.
      if (!(error instanceof RejectionError)) this.cache = null;
      throw error;
    }
  }

  private runTransaction<Value>(userIds: string[], run: TransactionBody<Value>): Promise<Value> {
    return this.services.repository.runTransaction(this.sceneId, userIds, (transaction) => {
      if (this.sequence !== null && this.sequence !== transaction.sequence) {
        this.cache = null;
        this.listener.handleMissedCommits();
      }
      this.sequence = transaction.sequence;
      return run(transaction, async () => {
        this.cache ??= {
          state: new SceneState(this.sceneId, await transaction.readLiveRows()),
          counters: new Map(),
        };
        return this.cache;
      });
    });
  }
}
