import { LIMITS } from '@basswood/core/records';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { AvatarStack } from '~/components/AvatarStack';
import { Icon } from '~/components/Icon';
import { Text } from '~/components/Text';
import { useSession, useSyncStatus } from '~/features/editor/session/hooks';
import { useParticipants } from './use-participants';

export function ParticipantsStrip(): ReactElement {
  const { store } = useSession();
  const { isOffline } = useSyncStatus();
  const participants = useParticipants();
  const count = `${participants.length}/${LIMITS.maxParticipants}`;

  return (
    <Pressable
      role="button"
      aria-label={`People here: ${isOffline ? 'unknown while offline' : count}`}
      onPress={() =>
        store.setState(({ panel }) => ({ panel: panel === 'participants' ? null : 'participants' }))
      }
      className="min-w-touch flex-row items-center gap-2 self-stretch rounded-full pl-1.5 pr-3.5 active:bg-well web:hover:bg-paper"
    >
      {isOffline ? (
        <View className="pl-1.5">
          <Icon name="account-multiple-outline" tone="muted" />
        </View>
      ) : (
        <AvatarStack people={participants} />
      )}
      <Text variant="label" tone={isOffline ? 'muted' : 'ink'}>
        {isOffline ? `–/${LIMITS.maxParticipants}` : count}
      </Text>
    </Pressable>
  );
}
