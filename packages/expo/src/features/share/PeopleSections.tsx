import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '~/components/Avatar';
import { Button } from '~/components/Button';
import { ListRow } from '~/components/ListRow';
import { Pill } from '~/components/Pill';
import { PanelSection } from '~/features/editor/panel/Panel';
import { api } from '~/lib/api';
import { getMemberColor, ROLE_LABELS } from '~/lib/members';
import { showErrorToast } from '~/lib/toast';
import { useAccount } from '~/store/auth-store';
import { MemberMenu } from './MemberMenu';
import { refreshSharing, type Sharing } from './sharing';

export function PeopleSections({ sceneId, sharing }: { sceneId: string; sharing: Sharing }): ReactElement {
  const ownUserId = useAccount().id;
  const { role, members, removedMembers } = sharing;

  return (
    <>
      <PanelSection title={`People · ${members.length}`}>
        <View>
          {members.map((member, index) => (
            <ListRow
              key={member.userId}
              leading={<Avatar displayName={member.displayName} color={getMemberColor(index)} size={36} />}
              title={member.displayName}
              subtitle={member.userId === ownUserId ? 'You' : undefined}
              trailing={
                role === 'owner' && member.role !== 'owner' ? (
                  <MemberMenu sceneId={sceneId} member={member} />
                ) : (
                  <Pill label={ROLE_LABELS[member.role]} />
                )
              }
            />
          ))}
        </View>
      </PanelSection>
      {removedMembers.length > 0 && (
        <PanelSection title="Removed">
          <View>
            {removedMembers.map(({ userId, displayName }) => (
              <ListRow
                key={userId}
                title={displayName}
                trailing={
                  <Button
                    label="Let back in"
                    accessibilityLabel={`Let back in: ${displayName}`}
                    variant="link"
                    onPress={() =>
                      api.members.readmit.mutate({ sceneId, userId }).then(refreshSharing, showErrorToast)
                    }
                  />
                }
              />
            ))}
          </View>
        </PanelSection>
      )}
    </>
  );
}
