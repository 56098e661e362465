import { LIMITS } from '@basswood/core/records';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '~/components/Avatar';
import { Button } from '~/components/Button';
import { IconButton } from '~/components/IconButton';
import { ListRow } from '~/components/ListRow';
import { Text } from '~/components/Text';
import { Panel, PanelSection } from '~/features/editor/panel/Panel';
import { useDocument, useEditorState, useSession, useSyncStatus } from '~/features/editor/session/hooks';
import { TOOLS } from '~/features/tools/tool-catalog';
import { useParticipants, type Participant } from './use-participants';

function ParticipantRow({ participant }: { participant: Participant }): ReactElement {
  const { userId, displayName, color, optionId, activeTool } = participant;
  const session = useSession();
  const option = useDocument((document) => document.options.get(optionId ?? ''));
  const isOtherOption = useEditorState((state) => state.optionId !== optionId && state.comparison === null);
  const isSelf = userId === session.userId;
  const activity = activeTool ? `Using ${TOOLS[activeTool].label} in` : 'Looking at';

  return (
    <ListRow
      title={isSelf ? `${displayName} (you)` : displayName}
      subtitle={option && `${activity} ${option.name}`}
      leading={<Avatar displayName={displayName} color={color} size={36} />}
      trailing={
        option &&
        isOtherOption &&
        !isSelf && (
          <IconButton
            icon="eye-outline"
            label={`Look at ${option.name}`}
            variant="flat"
            onPress={() => session.switchOption(option.id)}
          />
        )
      }
    />
  );
}

export function ParticipantsPanel(): ReactElement {
  const { store, userId } = useSession();
  const { isOffline } = useSyncStatus();
  const participants = [...useParticipants()].sort(
    (a, b) => Number(b.userId === userId) - Number(a.userId === userId),
  );

  return (
    <Panel
      title="People here"
      subtitle={isOffline ? 'Offline' : `${participants.length} of ${LIMITS.maxParticipants}`}
      icon="account-multiple-outline"
      footer={
        <Button
          label="Share this scene"
          icon="account-plus-outline"
          onPress={() => store.setState({ panel: 'share' })}
        />
      }
    >
      <PanelSection>
        {isOffline ? (
          <Text tone="muted">You will see who is here when you are back online.</Text>
        ) : (
          <View>
            {participants.map((participant) => (
              <ParticipantRow key={participant.userId} participant={participant} />
            ))}
          </View>
        )}
      </PanelSection>
    </Panel>
  );
}
