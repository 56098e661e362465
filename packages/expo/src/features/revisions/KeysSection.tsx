import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '~/components/Button';
import { ConfirmDialog } from '~/components/ConfirmDialog';
import { IconButton } from '~/components/IconButton';
import { ListRow } from '~/components/ListRow';
import { NameDialog } from '~/components/NameDialog';
import { Text } from '~/components/Text';
import { PanelSection } from '~/features/editor/panel/Panel';
import { useSession } from '~/features/editor/session/hooks';
import { formatUpdatedTime } from '~/features/scenes/format-updated-time';
import { useCurrentMinute } from '~/features/scenes/use-current-minute';
import { api, trpc, type ApiOutputs } from '~/lib/api';
import { API_URL } from '~/lib/api-url';
import { copyText } from '~/lib/clipboard';
import { queryClient } from '~/lib/query-client';
import { showErrorToast } from '~/lib/toast';

type PluginKey = ApiOutputs['revisions']['listKeys'][number];
type CreatedKey = ApiOutputs['revisions']['createKey'];

function refreshKeys(): Promise<void> {
  return queryClient.invalidateQueries(trpc.revisions.listKeys.pathFilter());
}

export function KeysSection({ keys }: { keys: PluginKey[] }): ReactElement {
  const { sceneId } = useSession();
  const [isNaming, setIsNaming] = useState(false);
  const [createdKey, setCreatedKey] = useState<CreatedKey | null>(null);

  async function createKey(name: string): Promise<void> {
    setCreatedKey(await api.revisions.createKey.mutate({ sceneId, name }));
    await refreshKeys();
  }

  return (
    <PanelSection title="Keys">
      <View>
        {keys.length === 0 && (
          <Text tone="muted">A key connects a plugin to this scene only, with your role.</Text>
        )}
        {keys.map((pluginKey) => (
          <View key={pluginKey.id}>
            <KeyRow pluginKey={pluginKey} />
            {createdKey?.id === pluginKey.id && (
              <KeyText text={`${API_URL}/api/scenes/${sceneId}/revisions#${createdKey.secret}`} />
            )}
          </View>
        ))}
      </View>
      <Button label="New key" icon="key-plus" onPress={() => setIsNaming(true)} />
      {isNaming && (
        <NameDialog
          title="New key"
          placeholder="Revit on my laptop"
          confirmLabel="Create"
          onSubmit={createKey}
          onClose={() => setIsNaming(false)}
        />
      )}
    </PanelSection>
  );
}

function KeyRow({ pluginKey: { id, name, holderName, lastUsedAt } }: { pluginKey: PluginKey }): ReactElement {
  const { sceneId } = useSession();
  const now = useCurrentMinute();
  const [isRevoking, setIsRevoking] = useState(false);
  const usage = lastUsedAt ? `used ${formatUpdatedTime(new Date(lastUsedAt), now)}` : 'not used yet';
  return (
    <>
      <ListRow
        icon="key-outline"
        title={name}
        subtitle={`${holderName}, ${usage}`}
        trailing={
          <IconButton
            icon="trash-can-outline"
            label={`Revoke ${name}`}
            variant="flat"
            onPress={() => setIsRevoking(true)}
          />
        }
      />
      {isRevoking && (
        <ConfirmDialog
          title={`Revoke “${name}”?`}
          message="A plugin that uses this key can no longer pull or push. Its revisions stay."
          confirmLabel="Revoke"
          isDanger
          onConfirm={() => api.revisions.revokeKey.mutate({ sceneId, keyId: id }).finally(refreshKeys)}
          onClose={() => setIsRevoking(false)}
        />
      )}
    </>
  );
}

function KeyText({ text }: { text: string }): ReactElement {
  return (
    <View className="gap-2">
      <View className="flex-row items-center rounded-field bg-well pl-3 pr-1">
        <Text selectable numberOfLines={1} className="flex-1">
          {text}
        </Text>
        <IconButton
          icon="content-copy"
          label="Copy key"
          variant="flat"
          onPress={() => copyText(text, 'Key copied').catch(showErrorToast)}
        />
      </View>
      <Text variant="caption">Choose Connect in the plugin and paste this key. It is shown only once.</Text>
    </View>
  );
}
