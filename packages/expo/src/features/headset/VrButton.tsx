import { SIZES } from '@basswood/config/tokens';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '~/components/Button';
import { IconButton } from '~/components/IconButton';
import { useEditorState, useSession } from '~/features/editor/session/hooks';
import { useEditorLayout } from '~/features/editor/use-editor-layout';
import { usePaneController } from '~/features/editor/viewport/use-pane';
import { showToast } from '~/lib/toast';
import { enterVr } from './enter-vr';

/** On a phone's layout the button sits below the north mark. */
const COMPASS_CLEARANCE = 56;
const PANEL_CLEARANCE = SIZES.panelWidth + 12;

/** Returns the browser's WebXR system once it reports a headset. The native app has none. */
function useXrSystem(): XRSystem | null {
  const [xrSystem, setXrSystem] = useState<XRSystem | null>(null);
  useEffect(() => {
    const xr = globalThis.navigator?.xr;
    xr?.isSessionSupported('immersive-vr').then(
      (isSupported) => setXrSystem(isSupported ? xr : null),
      () => setXrSystem(null),
    );
  }, []);
  return xrSystem;
}

export function VrButton(): ReactElement | null {
  const session = useSession();
  const pane = usePaneController();
  const xrSystem = useXrSystem();
  const { isWide, margins, contentTop } = useEditorLayout();
  const hasPanel = useEditorState((state) => state.panel !== null);
  const [xrSession, setXrSession] = useState<XRSession | null>(null);

  // Leaving the scene ends VR. Ending a session that has already ended rejects, harmlessly.
  useEffect(() => () => void xrSession?.end().catch(() => {}), [xrSession]);

  async function startVr(): Promise<void> {
    const { stage } = pane.store.getState();
    if (!xrSystem || !stage) return;
    try {
      const startedSession = await enterVr(xrSystem, session, stage);
      startedSession.addEventListener('end', () => setXrSession(null));
      setXrSession(startedSession);
    } catch {
      showToast('VR could not start. Check that the headset is on and that this site may use it.', 'error');
    }
  }

  if (!xrSystem || pane.role !== 'single') return null;
  const position = isWide
    ? { top: contentTop, right: margins.right + (hasPanel ? PANEL_CLEARANCE : 0) }
    : { top: contentTop + COMPASS_CLEARANCE, left: margins.left };
  const LayoutButton = isWide ? Button : IconButton;
  return (
    <View className="absolute" style={position}>
      <LayoutButton
        label={xrSession ? 'Leave VR' : 'Enter VR'}
        icon="virtual-reality"
        onPress={xrSession ? () => setXrSession(null) : startVr}
      />
    </View>
  );
}
