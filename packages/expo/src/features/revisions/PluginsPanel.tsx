import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button } from '~/components/Button';
import { StateMessage } from '~/components/StateMessage';
import { Panel } from '~/features/editor/panel/Panel';
import { useCanEdit, useEditorState, useSession } from '~/features/editor/session/hooks';
import { trpc } from '~/lib/api';
import { getErrorMessage } from '~/lib/errors';
import { DownloadsSection } from './DownloadsSection';
import { KeysSection } from './KeysSection';
import { PublishButton } from './PublishButton';
import { RevisionsSection } from './RevisionsSection';

export function PluginsPanel(): ReactElement {
  const optionId = useEditorState((state) => state.optionId);
  const canEdit = useCanEdit();
  return (
    <Panel
      title="Plugins"
      subtitle="To and from your desktop tools"
      icon="power-plug-outline"
      footer={canEdit && <PublishButton optionId={optionId} />}
    >
      <PluginsContent />
    </Panel>
  );
}

function PluginsContent(): ReactElement {
  const { sceneId } = useSession();
  const revisions = useQuery(trpc.revisions.list.queryOptions({ sceneId }));
  const keys = useQuery(trpc.revisions.listKeys.queryOptions({ sceneId }));
  const error = revisions.error ?? keys.error;

  if (revisions.data && keys.data) {
    return (
      <>
        <RevisionsSection revisions={revisions.data} />
        <KeysSection keys={keys.data} />
        <DownloadsSection />
      </>
    );
  }
  if (!error) return <StateMessage kind="loading" title="Loading revisions…" />;
  return (
    <StateMessage kind="error" title="Could not load revisions" message={getErrorMessage(error)}>
      <Button
        label="Try again"
        icon="refresh"
        onPress={() => Promise.all([revisions.refetch(), keys.refetch()])}
      />
    </StateMessage>
  );
}
