import { useState, type ReactElement } from 'react';
import { Pressable } from 'react-native';
import { ConfirmDialog } from '~/components/ConfirmDialog';
import { Icon } from '~/components/Icon';
import { Menu, type MenuItem } from '~/components/Menu';
import { Text } from '~/components/Text';
import { api } from '~/lib/api';
import { ROLE_LABELS } from '~/lib/members';
import { showErrorToast } from '~/lib/toast';
import { ROLE_OPTIONS } from './role-options';
import { refreshSharing, type Sharing } from './sharing';

interface MemberMenuProps {
  sceneId: string;
  member: Sharing['members'][number];
}

/** The owner's control for changing a member's role or removing them. */
export function MemberMenu({
  sceneId,
  member: { userId, displayName, role },
}: MemberMenuProps): ReactElement {
  const [isRemoving, setIsRemoving] = useState(false);
  const items: MenuItem[] = [
    ...ROLE_OPTIONS.map(({ value, ...option }) => ({
      ...option,
      isSelected: value === role,
      onSelect: () =>
        api.members.setRole.mutate({ sceneId, userId, role: value }).then(refreshSharing, showErrorToast),
    })),
    {
      label: 'Remove',
      icon: 'account-remove-outline',
      isDanger: true,
      hasDividerAbove: true,
      onSelect: () => setIsRemoving(true),
    },
  ];

  return (
    <>
      <Menu
        label="Role"
        items={items}
        renderTrigger={(openMenu) => (
          <Pressable
            role="button"
            aria-label={`Role of ${displayName}: ${ROLE_LABELS[role]}`}
            onPress={openMenu}
            className="min-h-touch flex-row items-center gap-0.5 rounded-full border border-hairline pl-3.5 pr-2 active:bg-well web:hover:border-ink"
          >
            <Text variant="label">{ROLE_LABELS[role]}</Text>
            <Icon name="chevron-down" size={18} />
          </Pressable>
        )}
      />
      {isRemoving && (
        <ConfirmDialog
          title={`Remove ${displayName}?`}
          message="They lose access at once and cannot join again until you allow it. The invite code is replaced."
          confirmLabel="Remove"
          isDanger
          onConfirm={() => api.members.remove.mutate({ sceneId, userId }).then(refreshSharing)}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </>
  );
}
