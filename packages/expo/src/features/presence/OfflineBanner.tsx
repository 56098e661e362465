import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Pill } from '~/components/Pill';
import { useSyncStatus } from '~/features/editor/session/hooks';

export function OfflineBanner(): ReactElement | null {
  const { isOffline, isSavedLocally } = useSyncStatus();
  if (!isOffline) return null;
  return (
    <View role="status" aria-live="polite" pointerEvents="none" className="max-w-full">
      {isSavedLocally ? (
        <Pill label="Offline – changes saved locally" icon="cloud-off-outline" fill="ink" />
      ) : (
        <Pill
          label="Offline – storage is full. Keep this scene open until you reconnect."
          icon="alert-outline"
          fill="amber"
        />
      )}
    </View>
  );
}
