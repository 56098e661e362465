import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button } from '~/components/Button';
import { StateMessage } from '~/components/StateMessage';
import { Text } from '~/components/Text';
import { PanelSection } from '~/features/editor/panel/Panel';
import { trpc } from '~/lib/api';
import { getErrorMessage } from '~/lib/errors';
import { DefaultRoleSection } from './DefaultRoleSection';
import { InviteSection } from './InviteSection';
import { PeopleSections } from './PeopleSections';

/** People usually join while the panel is open, just after the code is read out. */
const REFETCH_INTERVAL_MS = 3000;

export function ShareContent({ sceneId }: { sceneId: string }): ReactElement {
  const {
    data: sharing,
    error,
    errorUpdateCount,
    refetch,
  } = useQuery(trpc.members.list.queryOptions({ sceneId }, { refetchInterval: REFETCH_INTERVAL_MS }));

  if (!sharing && errorUpdateCount === 0) return <StateMessage kind="loading" title="Loading people…" />;
  if (!sharing) {
    return (
      <StateMessage
        kind="error"
        title="Could not load people"
        message={error ? getErrorMessage(error) : 'Trying again…'}
      >
        <Button label="Try again" icon="refresh" onPress={refetch} />
      </StateMessage>
    );
  }

  const isOwner = sharing.role === 'owner';
  return (
    <>
      {sharing.inviteCode === null ? (
        <PanelSection title="Invite code">
          <Text tone="muted">Only the owner and editors can invite people.</Text>
        </PanelSection>
      ) : (
        <InviteSection sceneId={sceneId} inviteCode={sharing.inviteCode} isOwner={isOwner} />
      )}
      {isOwner && <DefaultRoleSection sceneId={sceneId} defaultRole={sharing.defaultRole} />}
      <PeopleSections sceneId={sceneId} sharing={sharing} />
    </>
  );
}
