import { useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { Button } from '~/components/Button';
import { ConfirmDialog } from '~/components/ConfirmDialog';
import { IconButton } from '~/components/IconButton';
import { Text } from '~/components/Text';
import { PanelSection } from '~/features/editor/panel/Panel';
import { api } from '~/lib/api';
import { showErrorToast } from '~/lib/toast';
import { copyInviteCode, shareInviteLink } from './invite';
import { refreshSharing } from './sharing';

interface InviteSectionProps {
  sceneId: string;
  inviteCode: string;
  isOwner: boolean;
}

export function InviteSection({ sceneId, inviteCode, isOwner }: InviteSectionProps): ReactElement {
  const [isReplacing, setIsReplacing] = useState(false);
  return (
    <PanelSection title="Invite code">
      <View className="min-h-14 flex-row items-center rounded-field bg-well pl-4 pr-1">
        <Text selectable variant="title" className="flex-1 tracking-[4px]">
          {inviteCode}
        </Text>
        {isOwner && (
          <IconButton
            icon="refresh"
            label="Replace code"
            variant="flat"
            onPress={() => setIsReplacing(true)}
          />
        )}
        <IconButton
          icon="content-copy"
          label="Copy code"
          variant="flat"
          onPress={() => copyInviteCode(inviteCode).catch(showErrorToast)}
        />
      </View>
      <Button
        label={Platform.OS === 'web' ? 'Copy invite link' : 'Share invite link'}
        icon="link-variant"
        variant="primary"
        onPress={() => shareInviteLink(inviteCode).catch(showErrorToast)}
      />
      {isReplacing && (
        <ConfirmDialog
          title="Replace the code?"
          message="The old code and link stop working. People who have already joined stay."
          confirmLabel="Replace"
          onConfirm={() => api.members.replaceInviteCode.mutate({ sceneId }).then(refreshSharing)}
          onClose={() => setIsReplacing(false)}
        />
      )}
    </PanelSection>
  );
}
