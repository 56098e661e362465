import type { DocumentChange, EntityType, SceneDocument } from '@basswood/core/records';
import type { Entity, SceneRecord } from '@basswood/sync/protocol';
import type { SimulatedDevice } from '../support/simulated-device';
import { toCells, type Cells } from './cells';
import type { Author, Intent, LossChecker } from './loss-checker';

function findDocumentFault({ scene, options, volumes }: SceneDocument): string | null {
  if (!options.has(scene.activeOptionId)) return 'no active option';
  for (const volume of volumes.values()) {
    if (!options.has(volume.optionId!)) return `${volume.id} outside any option`;
    let depth = 0;
    for (let child = volume; child.gluedTo.length > 0; child = volumes.get(child.gluedTo[0])!) {
      if (!volumes.has(child.gluedTo[0])) return `${child.id} without its host`;
      if (++depth > volumes.size) return `${volume.id} in a glue cycle`;
    }
  }
  return null;
}

/** Records what a device shows and what its user does, through the client's public events only. */
export class ObservedDevice implements Author {
  readonly userId: string;
  readonly firstSeenSteps = new Map<string, number>();
  /** The notices that arrived in a message which raised a toast. */
  readonly shownNotices = new Set<string>();
  private readonly visibleCells = new Map<string, Cells>();
  private readonly unstoredIntents: Intent[] = [];
  private recordedChanges: Intent['changes'] = [];
  private lastMessageText = '{}';

  constructor(
    readonly device: SimulatedDevice,
    private readonly checker: LossChecker,
    private readonly getStep: () => number,
  ) {
    this.userId = device.userId;
    device.transport.onDelivery = (text) => (this.lastMessageText = text);
    // Gestures are stored in the order in which they were made, which pairs each with its intent.
    const setItem = device.storage.setItem.bind(device.storage);
    device.storage.setItem = (key, value) => {
      const [, clientId, n] = /queue\/([^/]+)\/(\d+)$/.exec(key) ?? [];
      if (clientId) checker.addIntent(clientId, Number(n), this.unstoredIntents.shift()!);
      return setItem(key, value);
    };
  }

  openScene(): void {
    this.visibleCells.clear();
    this.device.openScene();
    this.device.client.subscribe('change', (change) => this.recordChange(change));
    this.device.client.subscribe('notice', () => {
      for (const text of JSON.parse(this.lastMessageText).notices ?? []) this.shownNotices.add(text);
    });
  }

  /** Runs `action`, and records the gesture that it queues, if any. */
  performAction(trueTime: number, action: () => void): void {
    const previousCount = this.device.status.pendingGestureCount;
    const changes: Intent['changes'] = (this.recordedChanges = []);
    action();
    this.recordedChanges = [];
    if (this.device.status.pendingGestureCount === previousCount) return;
    this.unstoredIntents.push({ author: this, step: this.getStep(), trueTime, changes });
  }

  /** Returns false when replaying the change events does not give the client's document. */
  isScreenCurrent(): boolean {
    const { volumes, options, strokes } = this.device.document;
    const isShown = (id: string, cells: Cells) =>
      JSON.stringify(this.visibleCells.get(`volume:${id}`)) === JSON.stringify(cells);
    return (
      this.visibleCells.size === 1 + volumes.size + options.size + strokes.size &&
      [...volumes.values()].every((volume) => isShown(volume.id, toCells('volume', volume)))
    );
  }

  private recordChange(change: DocumentChange): void {
    const { document } = this.device;
    const fault = findDocumentFault(document);
    if (fault) this.checker.violations.push(`${this.userId} was shown ${fault}`);
    this.showRecord('scene', document.scene.id, document.scene);
    for (const entity of Object.keys(change) as EntityType[]) {
      for (const record of change[entity].put) this.showRecord(entity, record.id, record);
      for (const record of change[entity].removed) this.showRecord(entity, record.id, null);
    }
  }

  private showRecord(entity: Entity, id: string, record: SceneRecord | null): void {
    const key = `${entity}:${id}`;
    const before = this.visibleCells.get(key) ?? null;
    const after = record && toCells(entity, record);
    const newCells = Object.entries(after ?? {}).filter(([cell, value]) => before?.[cell] !== value);
    if (after && newCells.length === 0) return;
    this.recordedChanges.push({ key, before, after });
    if (after) this.visibleCells.set(key, after);
    else this.visibleCells.delete(key);
    for (const [cell, value] of newCells) {
      const seenKey = `${key} ${cell} ${value}`;
      if (!this.firstSeenSteps.has(seenKey)) this.firstSeenSteps.set(seenKey, this.getStep());
    }
  }
}
