import { toVersionedRecord } from '@basswood/sync/merge';
import type { Acknowledgement, ClientMessage, Rejection } from '@basswood/sync/protocol';
import { Connection } from './connection';
import { Participants } from './participants';
import { RejectionError } from './rejection-error';
import type { Commit, HubServices, SceneRepository } from './repository';
import { SceneWriter } from './scene-writer';
import type { ServerSocket, SocketIdentity, SocketListener } from './types';

/** A client keeps one batch in flight, but the commit of an earlier copy can acknowledge it early. */
const MAX_PENDING_BATCHES = 4;

async function readDisplayName(repository: SceneRepository, userId: string): Promise<string> {
  return (await repository.readDisplayNames([userId])).get(userId) ?? 'Someone';
}

/** The sockets of one scene, and the messages between them and its writer. */
export class SceneRoom {
  readonly writer: SceneWriter;
  readonly participants: Participants;
  private readonly repository: SceneRepository;
  private readonly services: HubServices;
  /** Includes the sockets that still wait for a seat. */
  private readonly connections = new Set<Connection>();

  constructor(sceneId: string, services: HubServices) {
    this.repository = services.openRepository(sceneId);
    this.services = services;
    this.participants = new Participants(services.scheduler);
    this.writer = new SceneWriter(this.repository, services.scheduler, {
      handleCommit: (commit, acknowledgements) => this.broadcastCommit(commit, acknowledgements),
      handleMissedCommits: () => this.closeConnections('resync'),
    });
  }

  isIdle(): boolean {
    return this.connections.size === 0 && this.writer.isIdle();
  }

  acceptSocket(socket: ServerSocket, identity: SocketIdentity): SocketListener {
    const connection = new Connection(socket, identity, () => {
      this.connections.delete(connection);
      this.participants.removeConnection(connection);
    });
    const closeOnError = (error: unknown): void => {
      if (!(error instanceof RejectionError)) this.services.reportError(error);
      connection.close(error instanceof RejectionError ? error.rejection : 'unavailable');
    };
    this.connections.add(connection);
    this.admitConnection(connection).catch(closeOnError);
    return {
      handleMessage: (text) => {
        const message = connection.readMessage(text);
        if (message) this.handleMessage(connection, message).catch(closeOnError);
      },
      handleClose: () => connection.handleClose(),
    };
  }

  async refreshMember(userId: string): Promise<void> {
    await this.writer.readScene([userId], async (cache) => {
      const role = cache.roles.get(userId);
      if (!role) return this.closeConnections('removed', (identity) => identity.userId === userId);
      this.participants.updateMember(userId, role, await readDisplayName(this.repository, userId));
      for (const connection of this.participants.listConnections(userId))
        connection.sendMessage({ type: 'role', role });
    });
  }

  closeConnections(rejection: Rejection, isTarget: (identity: SocketIdentity) => boolean = () => true): void {
    for (const connection of this.connections) if (isTarget(connection.identity)) connection.close(rejection);
  }

  sendHeartbeats(): void {
    for (const connection of this.connections) {
      connection.endInterval();
      this.sendHeartbeat(connection);
    }
  }

  private sendHeartbeat(connection: Connection): void {
    connection.sendMessage({ type: 'heartbeat', serverTime: this.services.scheduler.now() });
  }

  /** The seat, the snapshot and the subscription are taken between two commits, so the client misses none. */
  private async admitConnection(connection: Connection): Promise<void> {
    const { userId, clientId } = connection.identity;
    // Tells the client that the link works, while a large welcome is still loading.
    this.sendHeartbeat(connection);
    await this.writer.readScene([userId], async (cache) => {
      const role = cache.roles.get(userId);
      if (!role) throw new RejectionError('removed');
      const admissionError = this.participants.findAdmissionError(userId);
      if (admissionError) throw new RejectionError(admissionError);
      const state = await cache.loadState();
      const lastN = await cache.loadLastN(clientId, userId);
      if (lastN === null) throw new RejectionError('malformed');
      const notices = await this.repository.readNotices(userId);
      const displayName = await readDisplayName(this.repository, userId);
      if (connection.isClosed()) return;

      this.participants.addConnection(connection, role, displayName);
      connection.sendMessage({
        type: 'welcome',
        sequence: cache.sequence,
        role,
        records: state.listRecords(),
        lastN,
        serverTime: this.services.scheduler.now(),
        notices,
        participants: this.participants.listPresences(),
      });
    });
  }

  private async handleMessage(connection: Connection, message: ClientMessage): Promise<void> {
    const { userId, clientId } = connection.identity;
    if (message.type === 'heartbeat') return;
    if (!this.participants.listConnections(userId).includes(connection))
      throw new RejectionError('malformed');

    if (message.type === 'presence') {
      this.participants.updatePresence(userId, message.state);
    } else if (message.type === 'noticesShown') {
      if (connection.unconfirmedNoticeMessageCount === 0) return;
      connection.unconfirmedNoticeMessageCount -= 1;
      await this.repository.deleteNotices(userId, message.throughSequence);
    } else {
      if (message.gestures[0].clientId !== clientId) throw new RejectionError('malformed');
      if (connection.pendingBatchCount >= MAX_PENDING_BATCHES) throw new RejectionError('flooding');
      connection.pendingBatchCount += 1;
      await this.writer.submitGestures(userId, message.gestures);
      connection.pendingBatchCount -= 1;
    }
  }

  private broadcastCommit({ sequence, rows, notices }: Commit, acknowledgements: Acknowledgement[]): void {
    const records = rows.map(toVersionedRecord);
    this.participants.broadcastMessage({ type: 'commit', sequence, records, acknowledgements });
    for (const userId of new Set(notices.map((notice) => notice.userId))) {
      const texts = notices.filter((notice) => notice.userId === userId).map(({ text }) => text);
      for (const connection of this.participants.listConnections(userId)) {
        connection.sendMessage({ type: 'notices', sequence, notices: texts });
      }
    }
  }
}
