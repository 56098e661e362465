import { SIZES } from '@basswood/config/tokens';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { StateMessage } from '~/components/StateMessage';
import { refreshSceneList, type SceneSummary } from './scene-list';
import { SceneActionDialog, type SceneAction } from './SceneActionDialog';
import { SceneCard } from './SceneCard';
import { useCurrentMinute } from './use-current-minute';

const MIN_CARD_WIDTH = 320;
/** The number of screen heights of cards that stay mounted. */
const WINDOW_SIZE = 5;

interface SceneGridProps {
  scenes: SceneSummary[];
  contentWidth: number;
  /** Scrolls with the cards. */
  header?: ReactElement;
}

export function SceneGrid({ scenes, contentWidth, header }: SceneGridProps): ReactElement {
  const [action, setAction] = useState<SceneAction | null>(null);
  const refresh = useMutation({ mutationFn: refreshSceneList });
  const now = useCurrentMinute();
  // Each cell includes half a gutter on both sides, which also leaves room for the card's shadow.
  const gridWidth = contentWidth + SIZES.gutter;
  const columnCount = Math.max(1, Math.floor(gridWidth / (MIN_CARD_WIDTH + SIZES.gutter)));

  return (
    <>
      <FlatList
        // FlatList cannot change its column count while mounted.
        key={columnCount}
        numColumns={columnCount}
        data={scenes}
        keyExtractor={(scene) => scene.id}
        renderItem={({ item }) => (
          <View className="px-2.5 py-2 lg:py-2.5" style={{ width: gridWidth / columnCount }}>
            <SceneCard scene={item} now={now} onAction={setAction} />
          </View>
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <StateMessage
            kind="empty"
            icon="magnify"
            title="No scene has that name"
            message="Check the spelling, or try fewer words."
          />
        }
        initialNumToRender={4}
        windowSize={WINDOW_SIZE}
        refreshing={refresh.isPending}
        onRefresh={refresh.mutate}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ width: gridWidth, alignSelf: 'center', paddingBottom: SIZES.gutter }}
      />
      {action && <SceneActionDialog {...action} onClose={() => setAction(null)} />}
    </>
  );
}
