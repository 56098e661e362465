import type { ClientSocket, SocketHandlers, Transport } from '@basswood/sync/client';
import { getCloseCode, parseClientMessage, type Scheduler } from '@basswood/sync/protocol';
import { RejectionError } from '../../packages/server/src/realtime/rejection-error';
import type { SceneHub, SocketListener } from '../../packages/server/src/realtime/types';

const ABNORMAL_CLOSE_CODE = 1006;

/** One device's link to a hub in the same process. It carries the real messages, in order, after a delay. */
export class RealtimeEmitter implements Transport {
  /** False makes the server answer 401. */
  isSignedIn = true;
  getLatencyMs = () => 1;
  onDelivery = (_text: string) => {};
  private isLinkUp = true;
  private outageCount = 0;

  constructor(
    private readonly hub: SceneHub,
    private readonly scheduler: Scheduler,
    private readonly userId: string,
  ) {}

  /** An outage silently loses whatever is in flight, and every open socket, without telling either end. */
  setLinkUp(isLinkUp: boolean): void {
    if (!isLinkUp) this.outageCount += 1;
    this.isLinkUp = isLinkUp;
  }

  openSocket(path: string, { onMessage, onClose }: SocketHandlers): ClientSocket {
    const url = new URL(path, 'http://localhost');
    const identity = {
      sceneId: url.pathname.split('/')[3],
      userId: this.userId,
      signInId: this.userId,
      clientId: url.searchParams.get('clientId')!,
    };
    const sendUp = this.createChannel();
    const sendDown = this.createChannel();
    const serverSocket = {
      send: (text: string) =>
        sendDown(() => {
          this.onDelivery(text);
          onMessage(text);
        }),
      getBufferedBytes: () => 0,
      close: (closeCode: number) => sendDown(() => onClose(closeCode)),
      terminate: () => sendDown(() => onClose(ABNORMAL_CLOSE_CODE)),
    };

    let listener: SocketListener;
    if (!this.isLinkUp) this.scheduler.startTimer(() => onClose(ABNORMAL_CLOSE_CODE), 1);
    sendUp(() => {
      if (this.isSignedIn) listener = this.hub.acceptSocket(serverSocket, identity);
      else serverSocket.close(getCloseCode('unauthorized'));
    });
    return {
      send: (text) => sendUp(() => listener?.handleMessage(text)),
      close: () => sendUp(() => listener?.handleClose()),
    };
  }

  async sendRequest(path: string, body?: string) {
    await this.crossLink();
    const response = await this.handleRequest(path.split('/')[3], body).then(
      (json) => ({ ok: true, json: JSON.parse(JSON.stringify(json)) }),
      ({ rejection, lastN }: RejectionError) => ({ ok: false, json: { rejection, lastN } }),
    );
    await this.crossLink();
    return response;
  }

  private async handleRequest(sceneId: string, body?: string) {
    if (!this.isSignedIn) throw new RejectionError('unauthorized');
    if (body === undefined) return this.hub.readSnapshot(sceneId, this.userId);
    const message = parseClientMessage(body);
    if (message?.type !== 'gestures') throw new RejectionError('malformed');
    return this.hub.submitGestures(sceneId, this.userId, message.gestures);
  }

  private async crossLink(): Promise<void> {
    const { outageCount } = this;
    await new Promise<void>((resolve) => this.scheduler.startTimer(resolve, this.getLatencyMs()));
    if (!this.isLinkUp || outageCount !== this.outageCount) throw new Error('Network request failed');
  }

  /** Returns one direction of a socket. */
  private createChannel(): (deliver: () => void) => void {
    const { outageCount, isLinkUp } = this;
    const deliveries: (() => void)[] = [];
    return (deliver) => {
      deliveries.push(deliver);
      this.scheduler.startTimer(() => {
        const deliverOldest = deliveries.shift()!;
        if (isLinkUp && outageCount === this.outageCount) deliverOldest();
      }, this.getLatencyMs());
    };
  }
}
