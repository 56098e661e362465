import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Pill } from '~/components/Pill';
import { useSyncStatus } from '~/features/editor/session/hooks';
import { getOfflineMessage } from './offline-message';

export function OfflineBanner(): ReactElement | null {
  const status = useSyncStatus();
  const message = getOfflineMessage(status);
  if (message === null) return null;
  return (
    <View role="status" aria-live="polite" pointerEvents="none" className="max-w-full">
      <Pill
        label={message}
        icon={status.isSavedLocally ? 'cloud-off-outline' : 'alert-outline'}
        fill={status.isSavedLocally ? 'ink' : 'amber'}
      />
    </View>
  );
}
