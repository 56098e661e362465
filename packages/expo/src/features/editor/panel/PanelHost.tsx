import { SIZES } from '@basswood/config/tokens';
import { NO_INSETS } from '@basswood/core/camera';
import { createElement, useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useLayout } from '~/lib/use-layout';
import { EDITOR_FEATURES } from '../editor-features';
import { useEditorState, useSession } from '../session/hooks';
import { useEditorLayout } from '../use-editor-layout';
import { PanelSheet } from './PanelSheet';

/** On a wide screen the card ends above the map credit, or above the dock where the two would overlap. */
const MIN_WIDTH_BESIDE_DOCK = 1160;
const DOCK_CLEARANCE = 130;
const CREDIT_CLEARANCE = 28;

/** Moves the model into the space that a phone's panel leaves free. Compare resizes its panes instead. */
function usePanelInsets(): void {
  const { camera } = useSession();
  const { isWide, isStacked, margins, titleBottom, sheetHeight } = useEditorLayout();
  const isCovered = useEditorState((state) => state.panel !== null && state.comparison === null) && !isWide;
  const right = isStacked ? 0 : SIZES.panelWidth + margins.right;
  const bottom = isStacked ? sheetHeight : 0;

  useEffect(() => {
    camera.setInsets(isCovered ? { top: titleBottom, right, bottom } : NO_INSETS);
  }, [camera, isCovered, titleBottom, right, bottom]);
}

export function PanelHost(): ReactElement | null {
  const { store } = useSession();
  const panelId = useEditorState((state) => state.panel);
  const { isWide, isStacked, margins, contentTop } = useEditorLayout();
  const { width } = useLayout();
  usePanelInsets();

  const panelComponent = panelId && EDITOR_FEATURES.map((feature) => feature.panels?.[panelId]).find(Boolean);
  if (!panelComponent) return null;

  const wideClearance = width < MIN_WIDTH_BESIDE_DOCK ? DOCK_CLEARANCE : CREDIT_CLEARANCE;
  const cardMargins = {
    paddingTop: contentTop,
    paddingRight: margins.right,
    paddingBottom: margins.bottom + (isWide ? wideClearance : 0),
  };
  return (
    <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={StyleSheet.absoluteFill}>
      {isStacked ? (
        <View pointerEvents="box-none" className="flex-1 justify-end" style={{ paddingTop: margins.top }}>
          <PanelSheet onClose={() => store.setState({ panel: null })}>
            {createElement(panelComponent)}
          </PanelSheet>
        </View>
      ) : (
        <View pointerEvents="box-none" className="flex-1 items-end" style={cardMargins}>
          <View className="w-panel shrink overflow-hidden rounded-card border border-hairline bg-card">
            {createElement(panelComponent)}
          </View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}
