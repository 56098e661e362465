import type { Gesture } from '../protocol';
import type { ReleaseLock, SceneStorage } from '../storage';
import type { SyncEnvironment } from './environment';

/**
 * The unacknowledged gestures of one client. A gesture is sent only once it is stored, or once the storage
 * holds none of the queue. Otherwise the next client to adopt the queue could reuse its number.
 */
export class GestureQueue {
  clientId: string;
  gestures: Gesture[] = [];
  /** False while a queued gesture could not be stored. */
  isSaved = true;
  private readonly environment: SyncEnvironment;
  private readonly storage: SceneStorage;
  private readonly onChange: () => void;
  private releaseLock: ReleaseLock | null = null;
  private lastN = 0;
  private storedThroughN = 0;
  private sendableThroughN = 0;
  private lastWrite = Promise.resolve();

  constructor(environment: SyncEnvironment, storage: SceneStorage, onChange: () => void) {
    this.environment = environment;
    this.storage = storage;
    this.onChange = onChange;
    this.clientId = environment.createId();
  }

  /** Adopts an abandoned queue of this scene, id included, or else starts an empty one. */
  async open(): Promise<void> {
    const abandonedIds = this.environment.locks.coversAllTabs ? await this.storage.listClientIds() : [];
    for (const clientId of abandonedIds) {
      this.releaseLock = await this.storage.tryLockQueue(clientId);
      if (!this.releaseLock) continue;
      const { gestures, lastStoredN } = await this.storage.readQueue(clientId);
      this.clientId = clientId;
      this.gestures = gestures;
      this.lastN = this.storedThroughN = this.sendableThroughN = lastStoredN;
      return;
    }
    this.releaseLock = await this.storage.tryLockQueue(this.clientId);
  }

  getNextIdentity(): Pick<Gesture, 'clientId' | 'n'> {
    return { clientId: this.clientId, n: this.lastN + 1 };
  }

  /** Returns the highest `n` below which no gesture is pending. */
  getHandledThroughN(): number {
    return (this.gestures[0]?.n ?? this.lastN + 1) - 1;
  }

  listSendable(): Gesture[] {
    return this.gestures.filter(({ n }) => n <= this.sendableThroughN);
  }

  addGesture(gesture: Gesture): void {
    this.gestures.push(gesture);
    this.lastN = gesture.n;
    this.scheduleWrite();
  }

  /** Removes and returns the gestures up to `throughN`. They stay in storage until the next checkpoint. */
  takeHandled(throughN: number): Gesture[] {
    const pendingIndex = this.gestures.findIndex(({ n }) => n > throughN);
    if (!this.isSaved) this.scheduleWrite();
    return this.gestures.splice(0, pendingIndex < 0 ? Infinity : pendingIndex);
  }

  waitForWrites(): Promise<void> {
    return this.lastWrite;
  }

  close(): void {
    this.releaseLock?.();
    this.releaseLock = null;
  }

  private scheduleWrite(): void {
    this.lastWrite = this.lastWrite.then(() => this.writeGestures()).catch(this.environment.reportError);
  }

  private async writeGestures(): Promise<void> {
    try {
      for (const gesture of this.gestures.filter(({ n }) => n > this.storedThroughN)) {
        await this.storage.writeGesture(gesture);
        this.storedThroughN = this.sendableThroughN = gesture.n;
      }
      this.isSaved = true;
    } catch {
      this.isSaved = false;
      await this.releaseUnstoredGesture();
    }
    this.onChange();
  }

  /** Lets the oldest gesture go out unstored, so that a full device can still work online. */
  private async releaseUnstoredGesture(): Promise<void> {
    const [oldest] = this.gestures;
    if (!oldest || oldest.n <= this.sendableThroughN) return;
    await this.storage.removeGestures(this.clientId, oldest.n).catch(this.environment.reportError);
    this.sendableThroughN = oldest.n;
  }
}
