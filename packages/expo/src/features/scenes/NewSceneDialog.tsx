import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { NameDialog } from '~/components/NameDialog';
import { Text } from '~/components/Text';
import { UnitsControl } from '~/components/UnitsControl';
import { api } from '~/lib/api';
import { createId } from '~/lib/ids';
import { useAccount } from '~/store/auth-store';
import { refreshSceneList } from './scene-list';

interface NewSceneDialogProps {
  onCreated: (sceneId: string) => void;
  onClose: () => void;
}

export function NewSceneDialog({ onCreated, onClose }: NewSceneDialogProps): ReactElement {
  const [units, setUnits] = useState(useAccount().defaultUnits);
  // The ids outlive a failed attempt, so that a retry after a lost response creates no second scene.
  const [ids] = useState(() => ({ id: createId(), optionId: createId() }));

  async function createScene(name: string): Promise<void> {
    await api.scenes.create.mutate({ ...ids, name, units });
    void refreshSceneList();
    onCreated(ids.id);
  }

  return (
    <NameDialog title="New scene" confirmLabel="Create" onSubmit={createScene} onClose={onClose}>
      <View className="gap-1.5">
        <Text variant="label">Units</Text>
        <UnitsControl value={units} onChange={setUnits} />
      </View>
    </NameDialog>
  );
}
