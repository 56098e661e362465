import type { Role } from '@basswood/core/records';
import { SceneState } from '@basswood/sync/merge';
import type { ClientCounter, SceneRepository } from './repository';

/** The in-memory copy of a scene, which lets a commit skip every read. Each commit verifies it. */
export class SceneCache {
  readonly repository: SceneRepository;
  readonly roles = new Map<string, Role>();
  readonly counters = new Map<string, ClientCounter>();
  sequence = 0;
  private readonly onMissedCommits: () => void;
  private state: SceneState | null = null;
  private isSequenceKnown = false;

  constructor(repository: SceneRepository, onMissedCommits: () => void) {
    this.repository = repository;
    this.onMissedCommits = onMissedCommits;
  }

  /** Reads the sequence number and the roles of `userIds` again. */
  async refreshHead(userIds: string[]): Promise<void> {
    const { sequence, roles } = await this.repository.readHead(userIds);
    if (this.isSequenceKnown && sequence !== this.sequence) {
      this.clear();
      this.onMissedCommits();
    }
    this.sequence = sequence;
    this.isSequenceKnown = true;
    for (const userId of userIds) this.roles.delete(userId);
    for (const [userId, role] of roles) this.roles.set(userId, role);
  }

  async loadState(): Promise<SceneState> {
    this.state ??= new SceneState(this.repository.sceneId, await this.repository.readLiveRows());
    return this.state;
  }

  /** Returns the last `n` handled for `clientId`, or null when that id belongs to another user. */
  async loadLastN(clientId: string, userId: string): Promise<number | null> {
    const counter = this.counters.get(clientId) ??
      (await this.repository.readCounter(clientId)) ?? { clientId, userId, lastN: 0 };
    this.counters.set(clientId, counter);
    return counter.userId === userId ? counter.lastN : null;
  }

  clear(): void {
    this.state = null;
    this.roles.clear();
    this.counters.clear();
  }
}
