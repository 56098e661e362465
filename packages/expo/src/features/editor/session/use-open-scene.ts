import type { SyncStatus } from '@basswood/sync/client';
import { useEffect, useState } from 'react';
import { openSceneClient } from '~/lib/sync/open-scene-client';
import { showToast } from '~/lib/toast';
import { createSession } from './create-session';
import { loadSavedPose } from './saved-pose';
import type { EditorFeature, EditorSession } from './types';

export interface OpenScene {
  phase: SyncStatus['phase'];
  /** Null until the scene has loaded. */
  session: EditorSession | null;
  retryConnection?(): void;
  /** Thrown while the session was being created. */
  error?: unknown;
}

function openScene(
  sceneId: string,
  userId: string,
  features: readonly EditorFeature[],
  onChange: (scene: OpenScene) => void,
): () => void {
  const client = openSceneClient(sceneId, userId);
  const cleanups: (() => void)[] = [() => client.close(), client.subscribe('notice', showToast)];
  let scene: OpenScene = { phase: 'loading', session: null };
  let isClosed = false;

  void loadSavedPose(userId, sceneId).then((savedPose) => {
    function startSession(): EditorSession {
      const session = createSession(client, userId, savedPose);
      cleanups.push(session.dispose, ...features.flatMap((feature) => feature.attach?.(session) ?? []));
      return session;
    }

    function handleStatus({ phase }: SyncStatus): void {
      if (phase === scene.phase) return;
      // Recorded first, because attaching a feature can emit another status.
      scene = { ...scene, phase, retryConnection: () => client.retryConnection() };
      try {
        if (phase === 'open') scene.session ??= startSession();
      } catch (error) {
        scene.error = error;
      }
      onChange(scene);
    }

    if (isClosed) return;
    cleanups.push(client.subscribe('status', handleStatus));
    handleStatus(client.getStatus());
  });

  return () => {
    isClosed = true;
    for (const cleanup of cleanups.reverse()) cleanup();
  };
}

/** Keeps a scene's client and session alive while the component is mounted. */
export function useOpenScene(sceneId: string, userId: string, features: readonly EditorFeature[]): OpenScene {
  const [scene, setScene] = useState<OpenScene>({ phase: 'loading', session: null });
  useEffect(() => openScene(sceneId, userId, features, setScene), [sceneId, userId, features]);
  // Only an error thrown during rendering reaches the error boundary.
  if (scene.error) throw scene.error;
  return scene;
}
