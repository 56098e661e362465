import { create } from 'zustand';
import { reportError } from '~/lib/crash-reports';
import { locks } from '~/lib/sync/locks';
import { useAuthStore } from '~/store/auth-store';
import { flagStorage } from './flag-storage';

const STORAGE_KEY = 'basswood.open-session.v1';

interface OpenSession {
  userId: string;
  sceneId: string;
  /** Held while the session runs. A duplicated browser tab copies the flag, but finds this lock taken. */
  lockName: string;
}

const useRecoveryStore = create<{ crashedSession: OpenSession | null }>(() => ({ crashedSession: null }));

/** Records `session` as open, or clears the flag for null. Either one ends a pending recovery offer. */
export async function writeOpenSessionFlag(session: OpenSession | null): Promise<void> {
  useRecoveryStore.setState({ crashedSession: null });
  try {
    await (session
      ? flagStorage.setItem(STORAGE_KEY, JSON.stringify(session))
      : flagStorage.removeItem(STORAGE_KEY));
  } catch (error) {
    // Full storage must not prevent a scene from opening.
    reportError(error);
  }
}

/** Runs at launch, when the flag of a session that no longer runs means that it ended abnormally. */
export async function detectCrashedSession(): Promise<void> {
  const json = await flagStorage.getItem(STORAGE_KEY);
  const session: OpenSession | null = json === null ? null : JSON.parse(json);
  const releaseLock = session && (await locks.tryAcquireLock(session.lockName));
  releaseLock?.();
  useRecoveryStore.setState({ crashedSession: releaseLock ? session : null });
}

/** Returns the scene that the current user had open during a crash, until they choose what to do. */
export function useCrashedSceneId(): string | null {
  const userId = useAuthStore(({ account }) => account?.id);
  const session = useRecoveryStore(({ crashedSession }) => crashedSession);
  return session !== null && session.userId === userId ? session.sceneId : null;
}
