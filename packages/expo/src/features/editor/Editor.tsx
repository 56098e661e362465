import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { BackHandler, Platform, View } from 'react-native';
import { emitOutsideTouch } from '~/components/outside-touch';
import { CompareFigures } from '~/features/compare/CompareFigures';
import { FloatingControls } from './chrome/FloatingControls';
import { TopBar } from './chrome/TopBar';
import { EDITOR_FEATURES } from './editor-features';
import { PanelHost } from './panel/PanelHost';
import { useDocument, useEditorState, useSession } from './session/hooks';
import { useEditorLayout } from './use-editor-layout';
import { Viewport } from './viewport/Viewport';

/** Android's back button closes a panel, then Compare, before it leaves the scene. */
function useAndroidBack(): void {
  const { store } = useSession();
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      const { panel, comparison } = store.getState();
      store.setState(panel ? { panel: null } : { comparison: null });
      return panel !== null || comparison !== null;
    });
    return () => subscription.remove();
  }, [store]);
}

function PageTitle(): null {
  const navigation = useNavigation();
  const title = useDocument((document) => document.scene.name);
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);
  return null;
}

/** Compare's figures, or the space that a sheet takes in their place. */
function CompareFooter(): ReactElement | null {
  const { isStacked, sheetHeight } = useEditorLayout();
  const isComparing = useEditorState((state) => state.comparison !== null);
  const hasPanel = useEditorState((state) => state.panel !== null);
  if (!isComparing) return null;
  return isStacked && hasPanel ? <View style={{ height: sheetHeight }} /> : <CompareFigures />;
}

export function Editor({ onLeave }: { onLeave(): void }): ReactElement {
  useAndroidBack();
  return (
    <View
      role="main"
      className="flex-1 overflow-hidden bg-paper web:select-none"
      onTouchStart={emitOutsideTouch}
    >
      <PageTitle />
      <View className="flex-1">
        <Viewport />
        <FloatingControls />
      </View>
      <CompareFooter />
      <TopBar onLeave={onLeave} />
      {EDITOR_FEATURES.map(({ ScreenOverlay }, index) => ScreenOverlay && <ScreenOverlay key={index} />)}
      <PanelHost />
    </View>
  );
}
