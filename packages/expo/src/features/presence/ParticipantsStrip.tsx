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
  const count = `${isOffline ? '–' : participants.length}/${LIMITS.maxParticipants}`;

  function togglePanel(): void {
    store.setState(({ panel }) => ({ panel: panel === 'participants' ? null : 'participants' }));
  }

  // The button lies behind the avatars, so that their initials are not part of its label.
  return (
    <View className="justify-center self-stretch">
      <Pressable
        role="button"
        aria-label={`People here: ${isOffline ? 'unknown while offline' : count}`}
        onPress={togglePanel}
        className="absolute inset-0 rounded-full active:bg-well web:hover:bg-paper"
      />
      <View aria-hidden pointerEvents="none" className="flex-row items-center gap-2 pl-1.5 pr-3.5">
        {isOffline ? (
          <View className="pl-1.5">
            <Icon name="account-multiple-outline" tone="muted" />
          </View>
        ) : (
          <AvatarStack people={participants} />
        )}
        <Text variant="label" tone={isOffline ? 'muted' : 'ink'}>
          {count}
        </Text>
      </View>
    </View>
  );
}
