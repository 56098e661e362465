import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { SegmentedControl } from '~/components/SegmentedControl';
import { PanelSection } from '~/features/editor/panel/Panel';
import { trpc } from '~/lib/api';
import { showErrorToast } from '~/lib/toast';
import { ROLE_OPTIONS } from './role-options';
import { refreshSharing, type Sharing } from './sharing';

interface DefaultRoleSectionProps {
  sceneId: string;
  defaultRole: Sharing['defaultRole'];
}

export function DefaultRoleSection({ sceneId, defaultRole }: DefaultRoleSectionProps): ReactElement {
  const update = useMutation(
    trpc.members.setDefaultRole.mutationOptions({ onSuccess: refreshSharing, onError: showErrorToast }),
  );
  return (
    <PanelSection title="New people join as">
      <SegmentedControl
        label="New people join as"
        options={ROLE_OPTIONS}
        value={update.isPending ? update.variables.role : defaultRole}
        onChange={(role) => update.mutate({ sceneId, role })}
      />
    </PanelSection>
  );
}
