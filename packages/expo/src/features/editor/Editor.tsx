import { SIZES } from '@basswood/config/tokens';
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

/** The panes, and Compare's figures. In Compare they make room for a panel, so that it hides neither option. */
function ModelArea(): ReactElement {
  const { isStacked, sheetHeight, margins } = useEditorLayout();
  const isComparing = useEditorState((state) => state.comparison !== null);
  const isBesidePanel = useEditorState((state) => state.comparison !== null && state.panel !== null);
  const panelMargin = isStacked
    ? { marginBottom: sheetHeight }
    : { marginRight: SIZES.panelWidth + 2 * margins.right };
  return (
    <View className="flex-1" style={isBesidePanel ? panelMargin : null}>
      <View className="flex-1">
        <Viewport />
        <FloatingControls />
      </View>
      {isComparing && !(isBesidePanel && isStacked) && <CompareFigures />}
    </View>
  );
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
      <ModelArea />
      <TopBar onLeave={onLeave} />
      {EDITOR_FEATURES.map(({ ScreenOverlay }, index) => ScreenOverlay && <ScreenOverlay key={index} />)}
      <PanelHost />
    </View>
  );
}
