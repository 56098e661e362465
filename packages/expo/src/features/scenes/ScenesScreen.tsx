import { SIZES } from '@basswood/config/tokens';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '~/components/Button';
import { Logo } from '~/components/Logo';
import { Pill } from '~/components/Pill';
import { StateMessage } from '~/components/StateMessage';
import { Text } from '~/components/Text';
import { getErrorMessage } from '~/lib/errors';
import { useLayout } from '~/lib/use-layout';
import { useRootNavigation } from '~/navigation/routes';
import { EmptyScenes } from './EmptyScenes';
import { NewSceneDialog } from './NewSceneDialog';
import { sceneListQueryOptions } from './scene-list';
import { SceneBrowser } from './SceneBrowser';

const MAX_CONTENT_WIDTH = 1200;
/** Below this content width, the header fits in one row only without the button's icon. */
const MIN_WIDTH_FOR_ICON = 345;

export function ScenesScreen(): ReactElement {
  const navigation = useRootNavigation();
  const insets = useSafeAreaInsets();
  const { width, isWide } = useLayout();
  const [isCreating, setIsCreating] = useState(false);
  // Subscribing again on focus refetches the list, so it shows what changed in the editor.
  const { data: scenes, error, refetch } = useQuery({ ...sceneListQueryOptions, subscribed: useIsFocused() });

  const sideMargin = SIZES.gutter + Math.max(insets.left, insets.right);
  const contentWidth = Math.min(width - 2 * sideMargin, MAX_CONTENT_WIDTH);
  const buttonSize = isWide ? 'regular' : 'compact';
  const startCreating = (): void => setIsCreating(true);
  const openJoin = (): void => navigation.navigate('Join');

  function renderContent(): ReactElement {
    if (scenes?.length === 0) return <EmptyScenes onCreate={startCreating} onJoin={openJoin} />;
    if (scenes) return <SceneBrowser scenes={scenes} contentWidth={contentWidth} />;
    if (!error) return <StateMessage kind="loading" title="Loading your scenes…" className="flex-1" />;
    return (
      <StateMessage
        kind="error"
        title="Could not load your scenes"
        message={getErrorMessage(error)}
        className="flex-1"
      >
        <Button label="Try again" icon="refresh" onPress={refetch} />
      </StateMessage>
    );
  }

  return (
    <View role="main" className="flex-1" style={{ paddingTop: insets.top }}>
      <View className="gap-3 self-center pb-2 pt-3 lg:pb-4 lg:pt-8" style={{ width: contentWidth }}>
        <View className="min-h-touch flex-row flex-wrap content-center items-center gap-2 lg:gap-3">
          {isWide && <Logo size={40} />}
          <Text role="heading" variant="title" className="grow">
            Scenes
          </Text>
          {scenes !== undefined && scenes.length > 0 && (
            <View className="flex-row gap-2 lg:gap-3">
              <Button label="Join with code" size={buttonSize} onPress={openJoin} />
              <Button
                label="New scene"
                icon={contentWidth >= MIN_WIDTH_FOR_ICON ? 'plus' : undefined}
                variant="primary"
                size={buttonSize}
                onPress={startCreating}
              />
            </View>
          )}
        </View>
        {scenes && error && (
          <Pill
            icon="cloud-off-outline"
            fill="amber"
            label="Offline – showing your saved list"
            className="self-center"
          />
        )}
      </View>
      {renderContent()}
      {isCreating && (
        <NewSceneDialog
          onCreated={(sceneId) => navigation.navigate('Editor', { sceneId })}
          onClose={() => setIsCreating(false)}
        />
      )}
    </View>
  );
}
