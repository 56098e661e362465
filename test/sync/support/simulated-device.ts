import type { Edit } from '@basswood/core/records';
import { createSceneClient, type SceneClient, type SyncEnvironment } from '@basswood/sync/client';
import { createProcessLocks } from '@basswood/sync/storage';
import type { InMemoryServer } from '../../stand-ins/in-memory-server';
import { MemoryStorage } from '../../stand-ins/memory-storage';
import { RealtimeEmitter } from '../../stand-ins/realtime-emitter';
import { createTestEnvironment } from '../../support/sync-environment';
import type { SimulatedClock } from './simulated-clock';

export const SCENE_ID = 'scene';
export const OPTION_ID = 'option-1';

let nextIdNumber = 1;

/** A device running the real client, whose network, clock and process a test controls. */
export class SimulatedDevice {
  readonly transport: RealtimeEmitter;
  readonly notices: string[] = [];
  storage = new MemoryStorage();
  locks = createProcessLocks();
  clockErrorMs = 0;
  client!: SceneClient;
  private readonly networkListeners = new Set<(isConnected: boolean) => void>();
  private isOnline = true;
  private crashCount = 0;

  constructor(
    readonly userId: string,
    server: InMemoryServer,
    private readonly clock: SimulatedClock,
  ) {
    this.transport = new RealtimeEmitter(server.hub, clock, userId);
  }

  get document() {
    return this.client.getDocument()!;
  }

  get status() {
    return this.client.getStatus();
  }

  createEnvironment(): SyncEnvironment {
    const { crashCount } = this;
    return {
      ...createTestEnvironment(this.userId, this.transport),
      storage: this.storage,
      locks: this.locks,
      scheduler: {
        now: () => this.clock.now() + this.clockErrorMs,
        startTimer: (callback, delayMs) =>
          this.clock.startTimer(() => crashCount === this.crashCount && callback(), delayMs),
      },
      createId: () => `id-${nextIdNumber++}`,
      getRandom: () => 1,
      subscribeToNetwork: (listener) => {
        this.networkListeners.add(listener);
        return () => this.networkListeners.delete(listener);
      },
    };
  }

  openScene() {
    this.client = createSceneClient(this.createEnvironment(), SCENE_ID);
    this.client.subscribe('notice', (text) => this.notices.push(text));
  }

  submitEdits(...edits: Edit[]) {
    return this.client.submitEdits(edits, { label: 'Edit' });
  }

  /** An unreported outage is one that the device's network status does not show. */
  setOnline(isOnline: boolean, { isReported = true } = {}) {
    this.isOnline = isOnline;
    this.transport.setLinkUp(isOnline);
    if (isReported) for (const listener of this.networkListeners) listener(isOnline);
  }

  /** Ends the process without any cleanup. Only the storage survives. */
  crash() {
    this.crashCount += 1;
    this.locks = createProcessLocks();
    this.networkListeners.clear();
    this.transport.setLinkUp(false);
    this.transport.setLinkUp(this.isOnline);
  }
}
