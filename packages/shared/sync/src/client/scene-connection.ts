import {
  getScenePath,
  HEARTBEAT_INTERVAL_MS,
  HEARTBEAT_TEXT,
  parseCloseCode,
  SYNC_LIMITS,
  type ClientMessage,
  type Rejection,
  type ServerMessage,
} from '../protocol';
import { createBatch, postBatch, type Batch } from './batches';
import type { ClientSocket, SyncEnvironment } from './environment';
import type { GestureQueue } from './gesture-queue';
import { Timer } from './timer';

const SILENCE_TIMEOUT_MS = 15_000;
/** A large snapshot on a slow link delays every heartbeat behind it. */
const WELCOME_TIMEOUT_MS = 120_000;
const ACKNOWLEDGEMENT_TIMEOUT_MS = 15_000;
const MIN_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 15_000;

export interface ConnectionListener {
  handleMessage(message: ServerMessage): void;
  /** The connection retries by itself, unless this calls `stop`. */
  handleDisconnect(rejection: Rejection): void;
}

/** Keeps one scene's socket open, and sends the queue through it, one batch at a time. */
export class SceneConnection {
  /** Server time minus device time. It lags by the latency, so an edit is never dated in the future. */
  clockOffsetMs: number | null = null;
  private readonly environment: SyncEnvironment;
  private readonly sceneId: string;
  private readonly queue: GestureQueue;
  private readonly listener: ConnectionListener;
  private readonly timers: Record<'silence' | 'acknowledgement' | 'heartbeat' | 'retry', Timer>;
  private socket: ClientSocket | null = null;
  /** Null until the current socket's welcome. */
  private stream: { sequence: number; serverN: number; batch: Batch | null } | null = null;
  private failureCount = 0;

  constructor(
    environment: SyncEnvironment,
    sceneId: string,
    queue: GestureQueue,
    listener: ConnectionListener,
  ) {
    this.environment = environment;
    this.sceneId = sceneId;
    this.queue = queue;
    this.listener = listener;
    const createTimer = (): Timer => new Timer(environment.scheduler);
    this.timers = {
      silence: createTimer(),
      acknowledgement: createTimer(),
      heartbeat: createTimer(),
      retry: createTimer(),
    };
  }

  /** Connects at once, unless a socket is already open or opening. */
  connect(): void {
    if (this.socket) return;
    this.timers.retry.cancel();
    const path = `${getScenePath(this.sceneId, 'socket')}?clientId=${this.queue.clientId}`;
    const socket = this.environment.transport.openSocket(path, {
      onMessage: (text) => this.socket === socket && this.handleMessage(JSON.parse(text)),
      onClose: (closeCode) => this.socket === socket && this.disconnect(parseCloseCode(closeCode)),
    });
    this.socket = socket;
    this.timers.silence.start(() => this.disconnect(), SILENCE_TIMEOUT_MS);
  }

  /** Drops the socket, and connects again after a delay that doubles with each failure. */
  disconnect(rejection: Rejection = 'unavailable'): void {
    this.stop();
    const maxDelayMs = Math.min(MAX_RETRY_DELAY_MS, MIN_RETRY_DELAY_MS * 2 ** this.failureCount);
    this.failureCount += 1;
    this.timers.retry.start(() => this.connect(), maxDelayMs * (0.5 + this.environment.getRandom() / 2));
    this.listener.handleDisconnect(rejection);
  }

  stop(): void {
    for (const timer of Object.values(this.timers)) timer.cancel();
    this.socket?.close();
    this.socket = null;
    this.stream = null;
  }

  /** Drops `message` unless the socket has been welcomed. */
  sendMessage(message: ClientMessage): void {
    if (this.stream) this.socket?.send(JSON.stringify(message));
  }

  sendNextBatch(): void {
    const { stream } = this;
    if (!stream || stream.batch) return;
    stream.batch = createBatch(this.queue.listSendable(), stream.serverN);
    if (!stream.batch) return;
    if (stream.batch.text.length > SYNC_LIMITS.maxSocketMessageBytes)
      return void this.sendLargeBatch(stream.batch);
    this.socket?.send(stream.batch.text);
    this.timers.acknowledgement.start(() => this.disconnect(), ACKNOWLEDGEMENT_TIMEOUT_MS);
  }

  /** The acknowledgement still arrives on the socket, in order with the other commits. */
  private async sendLargeBatch(batch: Batch): Promise<void> {
    const response = await postBatch(this.environment.transport, this.sceneId, batch);
    if (this.stream?.batch === batch && 'rejection' in response) this.disconnect(response.rejection);
  }

  private handleMessage(message: ServerMessage): void {
    if (!this.advanceStream(message)) return this.disconnect('resync');
    this.timers.silence.start(() => this.disconnect(), this.stream ? SILENCE_TIMEOUT_MS : WELCOME_TIMEOUT_MS);
    if ('serverTime' in message) this.clockOffsetMs = message.serverTime - this.environment.scheduler.now();
    if (message.type === 'heartbeat') this.sendHeartbeat();
    this.listener.handleMessage(message);
    this.sendNextBatch();
  }

  /** Returns false when a commit is missing before `message`. */
  private advanceStream(message: ServerMessage): boolean {
    if (message.type === 'welcome')
      this.stream = { sequence: message.sequence, serverN: message.lastN, batch: null };
    if (message.type !== 'commit') return true;
    const { stream } = this;
    if (stream?.sequence !== message.sequence - 1) return false;
    stream.sequence = message.sequence;
    stream.serverN =
      message.acknowledgements.find(({ clientId }) => clientId === this.queue.clientId)?.lastN ??
      stream.serverN;
    if (stream.batch && stream.serverN >= stream.batch.lastN) {
      stream.batch = null;
      this.timers.acknowledgement.cancel();
    }
    return true;
  }

  /** Answers the server's heartbeat instead of using a timer, which browsers throttle in a hidden tab. */
  private sendHeartbeat(): void {
    this.socket?.send(HEARTBEAT_TEXT);
    // The backoff resets only once a connection has lasted, so that one that fails after its welcome slows down.
    if (this.stream) this.failureCount = 0;
    else this.timers.heartbeat.start(() => this.sendHeartbeat(), HEARTBEAT_INTERVAL_MS);
  }
}
