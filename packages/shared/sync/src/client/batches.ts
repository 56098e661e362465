import {
  getScenePath,
  serializeGesture,
  SYNC_LIMITS,
  type Acknowledgement,
  type Gesture,
  type Rejection,
  type RejectionResponse,
} from '../protocol';
import type { Transport } from './environment';

export interface Batch {
  /** A `gestures` message. */
  text: string;
  lastN: number;
}

/**
 * Returns the gestures that follow the server's counter `serverN`, or null when there are none. Empty gestures
 * fill any gap, which a restored database or an unreadable stored gesture leaves.
 */
export function createBatch(gestures: readonly Gesture[], serverN: number): Batch | null {
  const pending = gestures.filter(({ n }) => n > serverN);
  const texts: string[] = [];
  let byteCount = 0;
  while (pending.length > 0 && texts.length < SYNC_LIMITS.maxGesturesPerBatch) {
    const n = serverN + texts.length + 1;
    const [next] = pending;
    const text = serializeGesture(next.n === n ? next : { ...next, n, ops: [], expect: undefined });
    byteCount += text.length;
    if (texts.length > 0 && byteCount > SYNC_LIMITS.maxSocketMessageBytes) break;
    texts.push(text);
    if (next.n === n) pending.shift();
  }
  if (texts.length === 0) return null;
  return { text: `{"type":"gestures","gestures":[${texts.join()}]}`, lastN: serverN + texts.length };
}

/** Never rejects: a network failure or a foreign error page gives `unavailable`. */
export async function postBatch(
  transport: Transport,
  sceneId: string,
  batch: Batch,
): Promise<Acknowledgement | RejectionResponse> {
  const response = await transport
    .sendRequest(getScenePath(sceneId, 'gestures'), batch.text)
    .catch(() => null);
  const body = response?.json as Partial<Acknowledgement & RejectionResponse> | null | undefined;
  if (response?.ok && typeof body?.lastN === 'number') return body as Acknowledgement;
  return { rejection: body?.rejection ?? 'unavailable', lastN: body?.lastN };
}

/** Sends a whole queue by HTTP. Returns null once the server has handled all of it. */
export async function postGestures(
  transport: Transport,
  sceneId: string,
  gestures: readonly Gesture[],
): Promise<Rejection | null> {
  let batch = createBatch(gestures, (gestures[0]?.n ?? 1) - 1);
  while (batch) {
    const response = await postBatch(transport, sceneId, batch);
    if ('rejection' in response && response.rejection !== 'resync') return response.rejection;
    batch = createBatch(gestures, response.lastN ?? 0);
  }
  return null;
}
