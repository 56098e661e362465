import { GLView } from 'expo-gl';
import { memo, useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '~/components/Button';
import { ProgressBar } from '~/components/ProgressBar';
import { StateMessage } from '~/components/StateMessage';
import { Text } from '~/components/Text';
import type { PaneRole } from '~/store/editor-store';
import { EDITOR_FEATURES } from '../editor-features';
import { InputSurface } from '../input/InputSurface';
import { useSession } from '../session/hooks';
import { createPaneController } from './pane-controller';
import { PaneContext, usePaneController } from './use-pane';

/** A device that keeps losing its context gets a button instead of an endless loop. */
const MAX_AUTOMATIC_RECOVERIES = 3;

function EvaluationProgress(): ReactElement | null {
  const progress = useStore(usePaneController().store, (state) => state.progress);
  if (progress === 1) return null;
  return (
    <View pointerEvents="none" className="absolute inset-0 items-center justify-center">
      <View className="w-56 gap-2 rounded-card border border-hairline bg-card p-4">
        <Text variant="label">Building the model…</Text>
        <ProgressBar label="Building the model" progress={progress} />
      </View>
    </View>
  );
}

function GlSurface(): ReactElement {
  const pane = usePaneController();
  const [contextLossCount, setContextLossCount] = useState(0);
  const [size, setSize] = useState({ width: 0, height: 0 });

  // An effect runs after GLView's own, which clears the canvas on the web whenever it is resized.
  useEffect(() => pane.setSize(size), [pane, size]);

  function handleContextLost(): void {
    pane.detachContext();
    setContextLossCount((count) => count + 1);
  }

  if (contextLossCount > MAX_AUTOMATIC_RECOVERIES) {
    return (
      <StateMessage kind="error" title="The 3D view stopped" message="Your work is safe." className="flex-1">
        <Button label="Restart the view" variant="primary" onPress={() => setContextLossCount(0)} />
      </StateMessage>
    );
  }
  // GLView's types omit this prop because only the web has it. A phone calls `onContextCreate` again instead.
  const webProps = { onContextLost: handleContextLost };
  return (
    <>
      <GLView
        key={contextLossCount}
        style={StyleSheet.absoluteFill}
        onContextCreate={pane.attachContext}
        onLayout={({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height })}
        {...webProps}
      />
      <InputSurface />
    </>
  );
}

export const ViewportPane = memo(function ViewportPane({ role }: { role: PaneRole }): ReactElement {
  const session = useSession();
  const isFirstPane = role !== 'after';
  const pane = useMemo(
    () => createPaneController(session, isFirstPane, EDITOR_FEATURES),
    [session, isFirstPane],
  );
  useEffect(() => pane.start(), [pane]);

  return (
    <PaneContext value={pane}>
      <View className="flex-1 overflow-hidden bg-paper">
        <GlSurface />
        {EDITOR_FEATURES.map(
          ({ PaneOverlay }, index) => PaneOverlay && <PaneOverlay key={`${role}-${index}`} />,
        )}
        <EvaluationProgress />
      </View>
    </PaneContext>
  );
});
