import { summarizeNotices } from '../merge';
import type { SceneClientEvents } from './types';

type EventName = keyof SceneClientEvents;
type Listeners = { [Name in EventName]: Set<(event: SceneClientEvents[Name]) => void> };

export class ClientEvents {
  private readonly listeners: Listeners = {
    change: new Set(),
    status: new Set(),
    presence: new Set(),
    notice: new Set(),
    revision: new Set(),
  };
  private readonly heldNotices: { texts: readonly string[]; onShown?: () => void }[] = [];

  subscribe<Name extends EventName>(
    name: Name,
    listener: (event: SceneClientEvents[Name]) => void,
  ): () => void {
    this.listeners[name].add(listener);
    this.flushNotices();
    return () => void this.listeners[name].delete(listener);
  }

  emit<Name extends EventName>(name: Name, event: SceneClientEvents[Name]): void {
    for (const listener of [...this.listeners[name]]) listener(event);
  }

  /** Emits one summary of `texts`. It is held until a listener exists, so that it is never lost. */
  showNotices(texts: readonly string[], onShown?: () => void): void {
    if (texts.length > 0) this.heldNotices.push({ texts, onShown });
    this.flushNotices();
  }

  private flushNotices(): void {
    if (this.listeners.notice.size === 0 || this.heldNotices.length === 0) return;
    const notices = this.heldNotices.splice(0);
    this.emit('notice', summarizeNotices(notices.flatMap(({ texts }) => texts)));
    for (const { onShown } of notices) onShown?.();
  }
}
