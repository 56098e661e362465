import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ConfirmDialog } from '~/components/ConfirmDialog';
import { api } from '~/lib/api';
import { countUnsentGestures, removeCachedScenes } from '~/lib/sync/unsent-gestures';
import { useAccount } from '~/store/auth-store';
import { useLocalSignOut } from './use-local-sign-out';

function describeSignOut(unsentCount: number): string {
  if (unsentCount === 0) return 'Your scenes will be here when you sign in again.';
  const subject = unsentCount === 1 ? '1 edit has' : `${unsentCount} edits have`;
  return `${subject} not reached the server yet. Unsent work stays on this device until you sign in here again, and nobody else can see it.`;
}

export function SignOutDialog({ onClose }: { onClose: () => void }): ReactElement | null {
  const userId = useAccount().id;
  const signOutLocally = useLocalSignOut();
  const { data: unsentCount = 0, isPending } = useQuery({
    queryKey: ['unsentGestureCount', userId],
    queryFn: () => countUnsentGestures(userId),
    gcTime: 0,
  });

  async function signOut(): Promise<void> {
    // Signing out must work offline. The token is then discarded without being revoked.
    await api.auth.signOut.mutate().catch(() => {});
    await signOutLocally();
    await removeCachedScenes(userId);
  }

  if (isPending) return null;
  return (
    <ConfirmDialog
      title="Sign out?"
      message={describeSignOut(unsentCount)}
      confirmLabel={unsentCount > 0 ? 'Sign out anyway' : 'Sign out'}
      isDanger={unsentCount > 0}
      onConfirm={signOut}
      onClose={onClose}
    />
  );
}
