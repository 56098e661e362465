import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '~/components/Button';
import { FormScreen } from '~/components/FormScreen';
import { ModelIllustration } from '~/components/illustration/ModelIllustration';
import { ScreenHeading } from '~/components/ScreenHeading';
import { NewSceneDialog } from '~/features/scenes/NewSceneDialog';
import { sceneListQueryOptions } from '~/features/scenes/scene-list';
import { useRootNavigation } from '~/navigation/routes';
import { writeOpenSessionFlag } from './open-session-flag';

/** Offers a new empty scene in place of `sceneId`, which may be what caused the crash. */
export function RecoveryScreen({ sceneId }: { sceneId: string }): ReactElement {
  const navigation = useRootNavigation();
  const [isCreating, setIsCreating] = useState(false);
  const { data: scenes } = useQuery(sceneListQueryOptions);
  const sceneName = scenes?.find(({ id }) => id === sceneId)?.name;

  function openScene(chosenSceneId: string): void {
    navigation.navigate('Editor', { sceneId: chosenSceneId });
    void writeOpenSessionFlag(null);
  }

  function openSceneList(): void {
    navigation.popTo('Tabs');
    void writeOpenSessionFlag(null);
  }

  return (
    <FormScreen>
      <ModelIllustration name="emptySite" className="max-h-48 grow" />
      <ScreenHeading
        title="Basswood closed unexpectedly"
        message={`${sceneName ? `“${sceneName}”` : 'A scene'} was open, and opening it may cause the same problem. Your saved work is safe.`}
      />
      <View className="gap-3">
        <Button
          label="New empty scene"
          icon="plus"
          variant="primary"
          size="large"
          onPress={() => setIsCreating(true)}
        />
        <Button label="Open it anyway" size="large" onPress={() => openScene(sceneId)} />
        <Button label="Back to scenes" variant="link" onPress={openSceneList} />
      </View>
      {isCreating && <NewSceneDialog onCreated={openScene} onClose={() => setIsCreating(false)} />}
    </FormScreen>
  );
}
