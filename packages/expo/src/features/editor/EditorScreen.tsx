import { LIMITS } from '@basswood/core/records';
import type { SyncStatus } from '@basswood/sync/client';
import type { ReactElement } from 'react';
import { Button } from '~/components/Button';
import { StateMessage } from '~/components/StateMessage';
import { useOpenSessionFlag } from '~/features/recovery/use-open-session-flag';
import type { ScreenProps } from '~/navigation/routes';
import { useAccount } from '~/store/auth-store';
import { Editor } from './Editor';
import { EDITOR_FEATURES } from './editor-features';
import { SessionContext } from './session/hooks';
import { useOpenScene } from './session/use-open-scene';

const FAILURES: Partial<Record<SyncStatus['phase'], { title: string; message: string; canRetry?: boolean }>> =
  {
    unavailable: {
      title: 'Cannot reach the server',
      message: 'This scene is not saved on this device yet. Check your connection and try again.',
      canRetry: true,
    },
    full: {
      title: `Scene full (${LIMITS.maxParticipants})`,
      message: 'You can come in as soon as someone leaves.',
      canRetry: true,
    },
    removed: { title: 'You are not in this scene', message: 'Ask its owner to let you in.' },
    deleted: { title: 'This scene was deleted', message: 'It can no longer be opened or changed.' },
  };

function SceneLoader({ sceneId, onLeave }: { sceneId: string; onLeave(): void }): ReactElement {
  const { phase, session, retryConnection } = useOpenScene(sceneId, useAccount().id, EDITOR_FEATURES);
  useOpenSessionFlag(sceneId);

  if (phase === 'open' && session) {
    return (
      <SessionContext value={session}>
        <Editor onLeave={onLeave} />
      </SessionContext>
    );
  }

  const failure = FAILURES[phase];
  return (
    <StateMessage
      kind={failure ? 'error' : 'loading'}
      title={failure?.title ?? 'Opening the scene…'}
      message={failure?.message}
      className="flex-1 bg-paper"
    >
      <Button label="Back to scenes" onPress={onLeave} />
      {failure?.canRetry && retryConnection && (
        <Button label="Retry" variant="primary" onPress={retryConnection} />
      )}
    </StateMessage>
  );
}

export function EditorScreen({ route, navigation }: ScreenProps<'Editor'>): ReactElement {
  const { sceneId } = route.params;
  return <SceneLoader key={sceneId} sceneId={sceneId} onLeave={() => navigation.popTo('Tabs')} />;
}
