import type { EditorSession } from '~/features/editor/session/types';
import type { Stage } from '~/three/stage';
import { createHeadsetView, type HeadsetView } from './headset-view';
import { readTracking, type Tracking } from './tracking';

/** Presents `stage` in the headset until the returned WebXR session ends. */
export async function enterVr(xrSystem: XRSystem, session: EditorSession, stage: Stage): Promise<XRSession> {
  const { xr } = stage.renderer;
  const xrSession = await xrSystem.requestSession('immersive-vr', { requiredFeatures: ['local-floor'] });
  let view: HeadsetView | null = null;
  let tracking: Tracking | null = null;

  xrSession.addEventListener('end', () => {
    xr.setAnimationLoop(null);
    view?.dispose();
    session.requestFrame();
  });
  xr.setAnimationLoop((_time, frame) => {
    const space = xr.getReferenceSpace();
    tracking = space && readTracking(frame, space, tracking?.hands ?? []);
    if (!tracking) return;
    view ??= createHeadsetView(session, stage, tracking);
    view.drawFrame(tracking);
  });

  session.store.setState({ isWalking: false, isPlanView: false });
  xr.enabled = true;
  try {
    await xr.setSession(xrSession);
  } catch (error) {
    await xrSession.end();
    throw error;
  }
  return xrSession;
}
