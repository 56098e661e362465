import { MAX_PREVIEW_VOLUMES, type Presence } from '@basswood/core/records';
import { isEqualValue } from '../merge';
import {
  EMPTY_PRESENCE_STATE,
  PRESENCE_INTERVAL_MS,
  presenceStateSchema,
  SYNC_LIMITS,
  type ClientMessage,
  type PresenceState,
  type Scheduler,
} from '../protocol';
import { Timer } from './timer';
import type { PresenceUpdate } from './types';

/** The server closes a socket for an invalid message, so a cursor past the scene's limits is sent as none. */
function createPresenceMessage(state: PresenceState): ClientMessage {
  const { cursor, preview, headset } = presenceStateSchema.shape;
  const validState = {
    ...state,
    cursor: cursor.safeParse(state.cursor).data ?? null,
    preview: preview.safeParse(state.preview.slice(0, MAX_PREVIEW_VOLUMES)).data ?? [],
    headset: headset.safeParse(state.headset).data ?? null,
  };
  const message: ClientMessage = { type: 'presence', state: validState };
  const isTooLarge = JSON.stringify(message).length > SYNC_LIMITS.maxPresenceBytes;
  return isTooLarge ? { type: 'presence', state: { ...validState, preview: [] } } : message;
}

/** Throttles this user's presence on its way out, and keeps the list of everyone's. */
export class PresenceChannel {
  participants: readonly Presence[] = [];
  private readonly sendMessage: (message: ClientMessage) => void;
  private readonly throttleTimer: Timer;
  private state = EMPTY_PRESENCE_STATE;
  private sentState = EMPTY_PRESENCE_STATE;

  constructor(scheduler: Scheduler, sendMessage: (message: ClientMessage) => void) {
    this.sendMessage = sendMessage;
    this.throttleTimer = new Timer(scheduler);
  }

  updateOwnState(update: PresenceUpdate): void {
    this.state = { ...this.state, ...update };
    if (!this.throttleTimer.isRunning()) this.sendState();
  }

  /** Called for each welcome, after which the server knows nothing of this client's state. */
  resetParticipants(participants: readonly Presence[]): void {
    this.participants = participants;
    this.sentState = EMPTY_PRESENCE_STATE;
    this.sendState();
  }

  applyChanges(updated: readonly Presence[], leftUserIds: readonly string[]): void {
    const byUserId = new Map(
      [...this.participants, ...updated].map((presence) => [presence.userId, presence]),
    );
    for (const userId of leftUserIds) byUserId.delete(userId);
    this.participants = [...byUserId.values()];
  }

  /** Called when the connection is lost, because the others' cursors would freeze. */
  removeOthers(ownUserId: string): void {
    this.throttleTimer.cancel();
    this.participants = this.participants.filter(({ userId }) => userId === ownUserId);
  }

  private sendState(): void {
    if (isEqualValue(this.state, this.sentState)) return;
    this.sentState = this.state;
    this.sendMessage(createPresenceMessage(this.state));
    this.throttleTimer.start(() => this.sendState(), PRESENCE_INTERVAL_MS);
  }
}
