import { PARTICIPANT_COLORS } from '@basswood/config/tokens';
import { findVolumeError, LIMITS, type Presence, type Role } from '@basswood/core/records';
import {
  EMPTY_PRESENCE_STATE,
  PRESENCE_INTERVAL_MS,
  type PresenceState,
  type Rejection,
  type Scheduler,
  type ServerMessage,
} from '@basswood/sync/protocol';
import type { Connection } from './connection';

export const MAX_SOCKETS_PER_PARTICIPANT = 6;

interface Seat {
  role: Role;
  presence: Presence;
  connections: Set<Connection>;
}

/** The people present in one scene. Each has one seat, however many sockets they have open. */
export class Participants {
  private readonly scheduler: Scheduler;
  private readonly seats = new Map<string, Seat>();
  private readonly changedUserIds = new Set<string>();

  constructor(scheduler: Scheduler) {
    this.scheduler = scheduler;
  }

  listPresences(): Presence[] {
    return Array.from(this.seats.values(), ({ presence }) => presence);
  }

  listConnections(userId: string): Connection[] {
    return [...(this.seats.get(userId)?.connections ?? [])];
  }

  findAdmissionError(userId: string): Rejection | null {
    const seat = this.seats.get(userId);
    if (!seat) return this.seats.size >= LIMITS.maxParticipants ? 'full' : null;
    return seat.connections.size >= MAX_SOCKETS_PER_PARTICIPANT ? 'flooding' : null;
  }

  addConnection(connection: Connection, role: Role, displayName: string): void {
    const { userId } = connection.identity;
    const seat = this.seats.get(userId) ?? {
      role,
      presence: { ...EMPTY_PRESENCE_STATE, userId, displayName, color: this.findUnusedColor() },
      connections: new Set<Connection>(),
    };
    seat.connections.add(connection);
    this.seats.set(userId, seat);
    this.updateMember(userId, role, displayName);
  }

  removeConnection(connection: Connection): void {
    const { userId } = connection.identity;
    const seat = this.seats.get(userId);
    if (!seat?.connections.delete(connection)) return;
    if (seat.connections.size === 0) this.seats.delete(userId);
    else seat.presence = { ...seat.presence, cursor: null, preview: [], headset: null };
    this.schedulePresence(userId);
  }

  updateMember(userId: string, role: Role, displayName: string): void {
    const seat = this.seats.get(userId);
    if (!seat) return;
    seat.role = role;
    seat.presence = { ...seat.presence, displayName };
    this.updatePresence(userId, seat.presence);
  }

  updatePresence(userId: string, state: PresenceState): void {
    const seat = this.seats.get(userId);
    if (!seat) return;
    // Other devices draw the preview, so it must be as valid as a stored volume.
    const preview = seat.role === 'viewer' ? [] : state.preview.filter((volume) => !findVolumeError(volume));
    seat.presence = { ...seat.presence, ...state, preview };
    this.schedulePresence(userId);
  }

  broadcastMessage(message: ServerMessage): void {
    if (this.seats.size === 0) return;
    const text = JSON.stringify(message);
    for (const seat of this.seats.values())
      for (const connection of seat.connections) connection.sendText(text);
  }

  private findUnusedColor(): string {
    const usedColors = new Set(this.listPresences().map(({ color }) => color));
    return PARTICIPANT_COLORS.find((color) => !usedColors.has(color)) ?? PARTICIPANT_COLORS[0];
  }

  /** One message for each interval carries every change, so traffic grows with people, not with their square. */
  private schedulePresence(userId: string): void {
    if (this.changedUserIds.size === 0)
      this.scheduler.startTimer(() => this.flushPresence(), PRESENCE_INTERVAL_MS);
    this.changedUserIds.add(userId);
  }

  private flushPresence(): void {
    const userIds = [...this.changedUserIds];
    this.changedUserIds.clear();
    this.broadcastMessage({
      type: 'presence',
      updated: userIds.flatMap((userId) => this.seats.get(userId)?.presence ?? []),
      leftUserIds: userIds.filter((userId) => !this.seats.has(userId)),
    });
  }
}
