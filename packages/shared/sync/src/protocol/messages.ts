import { presenceSchema, type Presence, type Revision, type Role } from '@basswood/core/records';
import { z } from 'zod';
import type { Rejection } from './connection';
import { gestureBatchSchema, type RecordRef, type SceneRecord } from './gesture';

/** The part of a presence that its client reports. The server supplies the identity. */
export const presenceStateSchema = presenceSchema.omit({ userId: true, displayName: true, color: true });
export type PresenceState = z.infer<typeof presenceStateSchema>;

export const EMPTY_PRESENCE_STATE: PresenceState = {
  cursor: null,
  activeTool: null,
  optionId: null,
  preview: [],
  headset: null,
};

export const clientMessageSchema = z.discriminatedUnion('type', [
  gestureBatchSchema,
  z.object({ type: z.literal('presence'), state: presenceStateSchema }),
  z.object({ type: z.literal('noticesShown'), throughSequence: z.int().nonnegative() }),
  z.object({ type: z.literal('heartbeat') }),
]);
export type ClientMessage = z.infer<typeof clientMessageSchema>;

export const HEARTBEAT_TEXT = JSON.stringify({ type: 'heartbeat' } satisfies ClientMessage);

/** Returns null when `text` is not a valid message. */
export function parseClientMessage(text: string): ClientMessage | null {
  try {
    return clientMessageSchema.safeParse(JSON.parse(text)).data ?? null;
  } catch {
    return null;
  }
}

export interface VersionedRecord extends RecordRef {
  /** The record's `updatedAt` in epoch milliseconds. */
  version: number;
  /** Null when the record is deleted. */
  record: SceneRecord | null;
}

export interface Snapshot {
  sequence: number;
  role: Role;
  serverTime: number;
  records: VersionedRecord[];
}

export interface Acknowledgement {
  clientId: string;
  /** Every gesture of the client up to this number is committed or refused. */
  lastN: number;
  refusedNs: number[];
}

/** The stream of commits continues from exactly `sequence`. */
export interface WelcomeMessage extends Snapshot {
  type: 'welcome';
  lastN: number;
  notices: string[];
  participants: Presence[];
}

export interface CommitMessage {
  type: 'commit';
  sequence: number;
  records: VersionedRecord[];
  acknowledgements: Acknowledgement[];
}

export type ServerMessage =
  | WelcomeMessage
  | CommitMessage
  | { type: 'notices'; sequence: number; notices: string[] }
  | { type: 'presence'; updated: Presence[]; leftUserIds: string[] }
  | { type: 'role'; role: Role }
  | { type: 'revision'; revision: Revision }
  | { type: 'heartbeat'; serverTime: number };

/** The body of an HTTP route's error. A proxy's own 403 or 404 page lacks it, and so drops no queue. */
export interface RejectionResponse {
  rejection: Rejection;
  /** Sent with `resync`. */
  lastN?: number;
}
