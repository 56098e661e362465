/** The WebSocket subprotocol, which also versions the messages. */
export const SOCKET_PROTOCOL = 'basswood.v1';

/** Browsers cannot set handshake headers, so they offer the token as a second subprotocol. */
export const TOKEN_PROTOCOL_PREFIX = 'bearer.';

export const HEARTBEAT_INTERVAL_MS = 5000;
export const PRESENCE_INTERVAL_MS = 50;

export const SYNC_LIMITS = {
  /** A larger batch travels by HTTP. */
  maxSocketMessageBytes: 256 * 1024,
  maxRequestBytes: 32 * 1024 * 1024,
  maxGestureBytes: 32_000_000,
  maxPresenceBytes: 32 * 1024,
  maxGesturesPerBatch: 64,
  maxOperationsPerGesture: 100_000,
} as const;

/** Why the server ends a socket or rejects a request, as an HTTP status. */
export const REJECTION_STATUSES = {
  malformed: 400,
  unauthorized: 401,
  removed: 403,
  deleted: 404,
  full: 409,
  /** A gap in `n`. The welcome of the next connection gives the client's counter. */
  resync: 412,
  flooding: 429,
  unavailable: 503,
} as const;
export type Rejection = keyof typeof REJECTION_STATUSES;

const APPLICATION_CLOSE_CODE_BASE = 4000;

export function getCloseCode(rejection: Rejection): number {
  return APPLICATION_CLOSE_CODE_BASE + REJECTION_STATUSES[rejection];
}

export function parseCloseCode(closeCode: number): Rejection {
  const rejections = Object.keys(REJECTION_STATUSES) as Rejection[];
  return rejections.find((rejection) => getCloseCode(rejection) === closeCode) ?? 'unavailable';
}

export function getScenePath(sceneId: string, resource: 'socket' | 'gestures' | 'snapshot'): string {
  return `/api/scenes/${sceneId}/${resource}`;
}
