import type { Edit, Presence, Result, SceneDocument } from '@basswood/core/records';
import { isEqualValue } from '../merge';
import type { CommitMessage, Rejection, ServerMessage, WelcomeMessage } from '../protocol';
import { SceneStorage } from '../storage';
import { postGestures } from './batches';
import { ClientEvents } from './client-events';
import { describeDroppedQueue } from './drain-queues';
import type { HistoryDirection } from './edit-history';
import type { SyncEnvironment } from './environment';
import { GestureQueue } from './gesture-queue';
import { PresenceChannel } from './presence-channel';
import { SceneConnection } from './scene-connection';
import { SceneEditor, type Author } from './scene-editor';
import { SceneView } from './scene-view';
import { Timer } from './timer';
import type { PresenceUpdate, SceneClient, SubmitOptions, SyncStatus } from './types';

/** How long an opening scene waits for its welcome before it shows the cached copy. */
const CACHE_FALLBACK_DELAY_MS = 3000;
const WELCOME_CHECKPOINT_DELAY_MS = 2000;
const MIN_CHECKPOINT_DELAY_MS = 20_000;
/** A checkpoint rewrites the whole cached scene, so a large scene takes one less often. */
const CHECKPOINT_DELAY_MS_PER_VOLUME = 10;

const INITIAL_STATUS: SyncStatus = {
  phase: 'loading',
  role: null,
  isOffline: false,
  isSavedLocally: true,
  pendingGestureCount: 0,
  canUndo: false,
  canRedo: false,
};

type FinalPhase = Extract<Rejection, SyncStatus['phase']>;

/** In these phases the client does not reconnect by itself. */
function isFinalPhase(value: Rejection | SyncStatus['phase']): value is FinalPhase {
  return value === 'full' || value === 'removed' || value === 'deleted' || value === 'unauthorized';
}

/** Its public members are arrow functions, so that callers can pass them on unbound. */
class Client implements SceneClient {
  private readonly environment: SyncEnvironment;
  private readonly onClosed: (() => void) | undefined;
  private readonly storage: SceneStorage;
  private readonly view: SceneView;
  private readonly queue: GestureQueue;
  private readonly editor: SceneEditor;
  private readonly connection: SceneConnection;
  private readonly presence: PresenceChannel;
  private readonly cacheFallbackTimer: Timer;
  private readonly checkpointTimer: Timer;
  private readonly events = new ClientEvents();
  private unsubscribeFromNetwork: (() => void) | null = null;
  private sceneDocument: SceneDocument | null = null;
  private status = INITIAL_STATUS;
  /** The sequence number of the confirmed records, or null until the first welcome. */
  private sequence: number | null = null;
  private isClosed = false;

  constructor(environment: SyncEnvironment, sceneId: string, onClosed?: () => void) {
    this.onClosed = onClosed;
    this.environment = environment;
    this.storage = new SceneStorage(environment, sceneId);
    this.view = new SceneView(sceneId, environment.userId);
    this.queue = new GestureQueue(environment, this.storage, () => {
      this.connection.sendNextBatch();
      this.publishChanges();
    });
    this.editor = new SceneEditor(this.view, this.queue);
    this.connection = new SceneConnection(environment, sceneId, this.queue, {
      handleMessage: (message) => this.handleMessage(message),
      handleDisconnect: (rejection) => this.handleDisconnect(rejection),
    });
    this.presence = new PresenceChannel(environment.scheduler, (message) =>
      this.connection.sendMessage(message),
    );
    this.cacheFallbackTimer = new Timer(environment.scheduler);
    this.checkpointTimer = new Timer(environment.scheduler);
    this.start().catch(environment.reportError);
  }

  getDocument = (): SceneDocument | null => this.sceneDocument;
  getStatus = (): SyncStatus => this.status;
  getParticipants = (): readonly Presence[] => this.presence.participants;
  subscribe: SceneClient['subscribe'] = (name, listener) => this.events.subscribe(name, listener);
  updatePresence = (update: PresenceUpdate): void => this.presence.updateOwnState(update);
  undo = (): void => this.stepHistory('undo');
  redo = (): void => this.stepHistory('redo');

  submitEdits = (edits: readonly Edit[], options: SubmitOptions): Result => {
    const author = this.getAuthor();
    if (!author) return { ok: false, reason: 'This scene is not open.' };
    const result = this.editor.submitEdits(edits, options, author);
    this.publishChanges();
    return result;
  };

  retryConnection = (): void => {
    if (!this.unsubscribeFromNetwork) return;
    if (this.status.phase === 'full' || this.status.phase === 'unavailable')
      this.publishChanges({ phase: 'loading' });
    this.connection.connect();
  };

  close = (): void => {
    this.isClosed = true;
    this.unsubscribeFromNetwork?.();
    this.unsubscribeFromNetwork = null;
    this.connection.stop();
    this.cacheFallbackTimer.cancel();
    void this.runStorageTask(() => this.writeCheckpoint().finally(() => this.queue.close())).then(
      this.onClosed,
    );
  };

  private async start(): Promise<void> {
    await this.runStorageTask(() => this.queue.open());
    if (this.isClosed) return;
    for (const gesture of this.queue.gestures) this.view.addGesture(gesture);
    this.cacheFallbackTimer.start(() => void this.openCachedScene(), CACHE_FALLBACK_DELAY_MS);
    this.connection.connect();
    this.unsubscribeFromNetwork = this.environment.subscribeToNetwork((isConnected) => {
      if (isFinalPhase(this.status.phase)) return;
      if (isConnected) this.connection.connect();
      else this.connection.disconnect();
    });
  }

  private getAuthor(): Author | null {
    const { phase, role } = this.status;
    if (phase !== 'open' || !role || this.isClosed) return null;
    const editedAt = Math.floor(this.environment.scheduler.now() + (this.connection.clockOffsetMs ?? 0));
    return { userId: this.environment.userId, role, editedAt };
  }

  private stepHistory(direction: HistoryDirection): void {
    const author = this.getAuthor();
    const refusal = author && this.editor.stepHistory(direction, author);
    this.publishChanges();
    if (refusal) this.events.showNotices([refusal]);
  }

  private handleMessage(message: ServerMessage): void {
    if (message.type === 'welcome') this.handleWelcome(message);
    if (message.type === 'commit') this.handleCommit(message);
    if (message.type === 'role') this.publishChanges({ role: message.role });
    if (message.type === 'revision') this.events.emit('revision', message.revision);
    if (message.type === 'presence') {
      this.presence.applyChanges(message.updated, message.leftUserIds);
      this.events.emit('presence', this.presence.participants);
    }
    if ('notices' in message) {
      const throughSequence = message.sequence;
      this.events.showNotices(message.notices, () =>
        this.connection.sendMessage({ type: 'noticesShown', throughSequence }),
      );
    }
  }

  private handleWelcome({ sequence, records, lastN, role, participants }: WelcomeMessage): void {
    this.sequence = sequence;
    this.cacheFallbackTimer.cancel();
    this.view.applySnapshot(records, this.queue.takeHandled(lastN));
    this.presence.resetParticipants(participants);
    this.scheduleCheckpoint(WELCOME_CHECKPOINT_DELAY_MS);
    this.publishChanges({ phase: 'open', role, isOffline: false });
    this.events.emit('presence', participants);
  }

  private handleCommit({ sequence, records, acknowledgements }: CommitMessage): void {
    const own = acknowledgements.find(({ clientId }) => clientId === this.queue.clientId);
    this.sequence = sequence;
    this.view.applyCommit(records, own ? this.queue.takeHandled(own.lastN) : []);
    if (own) this.editor.history.removeRefused(own.refusedNs);
    const volumeCount = this.view.contents.getRecords('volume').size;
    this.scheduleCheckpoint(MIN_CHECKPOINT_DELAY_MS + volumeCount * CHECKPOINT_DELAY_MS_PER_VOLUME);
    this.publishChanges();
  }

  private handleDisconnect(rejection: Rejection): void {
    this.presence.removeOthers(this.environment.userId);
    this.events.emit('presence', this.presence.participants);
    if (isFinalPhase(rejection)) return this.enterFinalPhase(rejection);
    this.publishChanges({ isOffline: true });
    if (this.status.phase === 'loading') void this.openCachedScene();
    if (this.checkpointTimer.isRunning()) void this.runStorageTask(() => this.writeCheckpoint());
  }

  private enterFinalPhase(phase: FinalPhase): void {
    this.connection.stop();
    if (phase === 'full')
      void postGestures(this.environment.transport, this.view.contents.sceneId, this.queue.listSendable());
    if (phase === 'deleted' || phase === 'removed') {
      const droppedGestures = this.queue.takeHandled(Infinity);
      this.events.showNotices(describeDroppedQueue(phase, this.sceneDocument?.scene.name, droppedGestures));
      this.sequence = null;
      void this.runStorageTask(() =>
        this.queue.waitForWrites().then(() => this.storage.removeScene(this.queue.clientId)),
      );
    }
    this.publishChanges({ phase, isOffline: false });
  }

  private async openCachedScene(): Promise<void> {
    const cache = this.sceneDocument ? null : await this.runStorageTask(() => this.storage.readCache());
    if (this.status.phase !== 'loading' || this.isClosed) return;
    if (cache) {
      this.connection.clockOffsetMs ??= cache.clockOffsetMs;
      this.view.applySnapshot(cache.records, []);
      this.publishChanges({ phase: 'open', role: cache.role, isOffline: true });
    } else if (this.status.isOffline) {
      this.publishChanges({ phase: this.sceneDocument ? 'open' : 'unavailable' });
    }
  }

  private scheduleCheckpoint(delayMs: number): void {
    if (this.checkpointTimer.isRunning()) return;
    this.checkpointTimer.start(() => void this.runStorageTask(() => this.writeCheckpoint()), delayMs);
  }

  private async writeCheckpoint(): Promise<void> {
    this.checkpointTimer.cancel();
    await this.queue.waitForWrites();
    const { sequence, status, queue } = this;
    if (sequence === null || !status.role) return;
    const clockOffsetMs = this.connection.clockOffsetMs ?? 0;
    const scene = { sequence, role: status.role, clockOffsetMs, records: this.view.listConfirmedRecords() };
    await this.storage.writeCheckpoint(scene, queue.clientId, queue.getHandledThroughN());
  }

  /** Resolves to undefined after a storage failure, which must not stop a scene from working online. */
  private runStorageTask<Value>(task: () => Promise<Value>): Promise<Value | undefined> {
    return this.storage
      .runExclusive(task)
      .catch((error: unknown) => void this.environment.reportError(error));
  }

  /** Updates the document and the status together, so that a listener of either sees both. */
  private publishChanges(statusUpdate: Partial<SyncStatus> = {}): void {
    const change = this.view.takeChange();
    if (change) this.sceneDocument = this.view.contents.createDocument();
    const status: SyncStatus = {
      ...this.status,
      ...statusUpdate,
      isSavedLocally: this.queue.isSaved,
      pendingGestureCount: this.queue.gestures.length,
      canUndo: this.editor.history.hasEntries('undo'),
      canRedo: this.editor.history.hasEntries('redo'),
    };
    const hasStatusChanged = !isEqualValue(status, this.status);
    if (hasStatusChanged) this.status = status;
    if (change) this.events.emit('change', change);
    if (hasStatusChanged) this.events.emit('status', this.status);
  }
}

/** Starts loading `sceneId` at once. `onClosed` runs once `close` has released the queue. */
export function createSceneClient(
  environment: SyncEnvironment,
  sceneId: string,
  onClosed?: () => void,
): SceneClient {
  return new Client(environment, sceneId, onClosed);
}
