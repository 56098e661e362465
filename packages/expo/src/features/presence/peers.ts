import type { Presence } from '@basswood/core/records';
import type { EditorSession } from '~/features/editor/session/types';

/** Returns everyone present except this user. */
export function listPeers({ client, userId }: EditorSession): Presence[] {
  return client.getParticipants().filter((participant) => participant.userId !== userId);
}

/** Requests frames only for presence that is drawn in 3D. Cursors are views, so they cost no GL frame. */
export function requestFramesForPeers(session: EditorSession): () => void {
  const hasGeometry = (): boolean =>
    listPeers(session).some(({ preview, headset }) => preview.length > 0 || headset);
  let hadGeometry = hasGeometry();
  return session.client.subscribe('presence', () => {
    if (hadGeometry || hasGeometry()) session.requestFrame();
    hadGeometry = hasGeometry();
  });
}
