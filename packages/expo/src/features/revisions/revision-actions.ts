import type { SceneClient } from '@basswood/sync/client';
import type { EditorSession } from '~/features/editor/session/types';
import { api, trpc } from '~/lib/api';
import { UNREACHABLE_MESSAGE, UserFacingError } from '~/lib/errors';
import { queryClient } from '~/lib/query-client';
import { showToast } from '~/lib/toast';

function refreshRevisions(): Promise<void> {
  return queryClient.invalidateQueries(trpc.revisions.pathFilter());
}

/** Resolves once `isSatisfied` returns true. Rejects if the client is offline before then. */
function waitForSync(client: SceneClient, isSatisfied: () => boolean): Promise<void> {
  return new Promise((resolve, reject) => {
    const subscriptions = [client.subscribe('status', checkState), client.subscribe('change', checkState)];
    function checkState(): void {
      if (isSatisfied()) resolve();
      else if (client.getStatus().isOffline) reject(new UserFacingError(UNREACHABLE_MESSAGE));
      else return;
      for (const unsubscribe of subscriptions) unsubscribe();
    }
    checkState();
  });
}

export async function publishOption({ client, sceneId }: EditorSession, optionId: string): Promise<void> {
  // The server publishes its own copy, which must hold this person's latest edits.
  await waitForSync(client, () => client.getStatus().pendingGestureCount === 0);
  const { number } = await api.revisions.publish.mutate({ sceneId, optionId });
  showToast(`Published rev ${number}`, 'success');
  await refreshRevisions();
}

export async function pullRevision(session: EditorSession, number: number): Promise<void> {
  const option = await api.revisions.pull.mutate({ sceneId: session.sceneId, number });
  await waitForSync(session.client, () => session.getDocument().options.has(option.id));
  session.switchOption(option.id);
  showToast(`Added the option “${option.name}”`, 'success');
}

export function attachRevisionAnnouncements({ client, userId }: EditorSession): () => void {
  return client.subscribe('revision', ({ number, source, createdBy }) => {
    void refreshRevisions();
    if (source === 'plugin') showToast(`Rev ${number} has arrived from a plugin. Pull it under Plugins.`);
    else if (createdBy !== userId) {
      const author = client.getParticipants().find((participant) => participant.userId === createdBy);
      showToast(`${author?.displayName ?? 'Someone'} published rev ${number}`);
    }
  });
}
