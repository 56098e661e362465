import { useEffect } from 'react';
import { AppState, type AppStateStatus } from 'react-native';
import { createId } from '~/lib/ids';
import { locks } from '~/lib/sync/locks';
import { useAccount } from '~/store/auth-store';
import { writeOpenSessionFlag } from './open-session-flag';

/** Keeps the flag set while the scene is in the foreground. The system may end a background app normally. */
export function useOpenSessionFlag(sceneId: string): void {
  const userId = useAccount().id;

  useEffect(() => {
    const lockName = `basswood.open-session/${createId()}`;
    const lockRequest = locks.acquireLock(lockName);

    function updateFlag(status: AppStateStatus): void {
      void writeOpenSessionFlag(status === 'active' ? { userId, sceneId, lockName } : null);
    }

    updateFlag(AppState.currentState);
    const subscription = AppState.addEventListener('change', updateFlag);
    return () => {
      subscription.remove();
      void writeOpenSessionFlag(null);
      void lockRequest.then((releaseLock) => releaseLock());
    };
  }, [userId, sceneId]);
}
