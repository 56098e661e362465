import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ConfirmDialog } from '~/components/ConfirmDialog';
import { sceneListQueryOptions, type SceneSummary } from '~/features/scenes/scene-list';
import { api } from '~/lib/api';
import { removeLocalScenes } from '~/lib/sync/unsent-gestures';
import { showToast } from '~/lib/toast';
import { useAccount } from '~/store/auth-store';
import { useLocalSignOut } from './use-local-sign-out';

function describeOwnedScenes(scenes: SceneSummary[] | undefined): string {
  const ownedCount = scenes?.filter(({ role }) => role === 'owner').length;
  if (!ownedCount) return 'any scenes you own';
  return ownedCount === 1 ? 'the scene you own' : `the ${ownedCount} scenes you own`;
}

export function DeleteAccountDialog({ onClose }: { onClose: () => void }): ReactElement {
  const userId = useAccount().id;
  const signOutLocally = useLocalSignOut();
  const { data: scenes } = useQuery(sceneListQueryOptions);

  async function deleteAccount(): Promise<void> {
    await api.account.delete.mutate();
    await signOutLocally();
    await removeLocalScenes(userId);
    showToast('Your account was deleted.', 'success');
  }

  return (
    <ConfirmDialog
      title="Delete your account?"
      message={
        `This deletes ${describeOwnedScenes(scenes)} for everyone, with all options and files, and signs you out ` +
        'on every device. Your work in other people’s scenes stays. This cannot be undone.'
      }
      confirmLabel="Delete account"
      isDanger
      onConfirm={deleteAccount}
      onClose={onClose}
    />
  );
}
