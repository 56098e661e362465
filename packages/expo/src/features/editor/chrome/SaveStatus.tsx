import type { SyncStatus } from '@basswood/sync/client';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '~/components/Icon';
import { Text } from '~/components/Text';
import { useSyncStatus } from '../session/hooks';

function describeStatus({ role, isOffline, pendingGestureCount }: SyncStatus): {
  icon: IconName;
  label: string;
} {
  if (role === 'viewer') return { icon: 'eye-outline', label: 'View only' };
  if (pendingGestureCount === 0) return { icon: 'check', label: 'Saved' };
  return isOffline ? { icon: 'cloud-off-outline', label: 'Not sent' } : { icon: 'sync', label: 'Saving' };
}

export function SaveStatus(): ReactElement {
  const { icon, label } = describeStatus(useSyncStatus());
  return (
    <View className="flex-row items-center gap-1">
      <Icon name={icon} size={15} tone="muted" />
      <Text variant="caption">{label}</Text>
    </View>
  );
}
