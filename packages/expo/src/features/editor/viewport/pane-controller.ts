import { createViewProjection, type ViewProjection, type ViewSize } from '@basswood/core/camera';
import type { ExpoWebGLRenderingContext } from 'expo-gl';
import { AppState, PixelRatio, Platform } from 'react-native';
import { createStore, type StoreApi } from 'zustand';
import type { PaneRole } from '~/store/editor-store';
import { createCameraUpdater } from '~/three/camera/render-camera';
import { createStage, type Stage } from '~/three/stage';
import { advanceFrameContent } from '../session/frame-content';
import { createFrameThrottle } from '../session/frame-throttle';
import type { EditorFeature, EditorSession } from '../session/types';

/** Long enough to finish any drag step in one frame, and short enough to keep taps responsive. */
const EVALUATION_BUDGET_MS = 50;
/** A phone replaces its drawing buffer some time after `onLayout`, with no event, which discards earlier frames. */
const RESIZE_REDRAW_MS = Platform.OS === 'web' ? 0 : 300;

interface PaneState {
  /** Replaced after every frame. */
  view: ViewProjection | null;
  /** The evaluated fraction of the solid. */
  progress: number;
  stage: Stage | null;
}

export interface PaneController {
  role: PaneRole;
  store: StoreApi<PaneState>;
  getView(): ViewProjection;
  setSize(size: ViewSize): void;
  attachContext(gl: ExpoWebGLRenderingContext): void;
  detachContext(): void;
  /** Starts drawing on request, and returns the function that stops it. */
  start(): () => void;
}

/** iOS runs no GL commands for an app that is not active, so a call that returns a value would block the JavaScript thread. */
function isGlSuspended(): boolean {
  return Platform.OS === 'ios' && ['inactive', 'background'].includes(AppState.currentState);
}

/** Draws one pane, and only when something has changed. */
export function createPaneController(
  session: EditorSession,
  role: PaneRole,
  features: readonly EditorFeature[],
): PaneController {
  const store = createStore<PaneState>(() => ({ view: null, progress: 1, stage: null }));
  const updateCamera = createCameraUpdater();
  const frameThrottle = createFrameThrottle(drawFrame);
  let size: ViewSize = { width: 0, height: 0 };
  let redrawDeadline = 0;

  function getView(): ViewProjection {
    return createViewProjection(session.camera.getPose(), size, session.camera.getInsets());
  }

  function drawFrame(): void {
    const { stage } = store.getState();
    if (!stage || stage.renderer.xr.isPresenting || size.width === 0 || size.height === 0) return;
    if (isGlSuspended()) return;
    const { content, progress } = advanceFrameContent(session, role, EVALUATION_BUDGET_MS);
    if (progress < 1 || performance.now() < redrawDeadline) frameThrottle.request();

    const view = getView();
    stage.setSize(size, PixelRatio.get());
    stage.renderFrame({
      ...content,
      ...size,
      pose: view.pose,
      camera: updateCamera(view, content.sceneBounds),
    });
    (stage.renderer.getContext() as ExpoWebGLRenderingContext).endFrameEXP();
    store.setState({ view, progress });
  }

  function detachContext(): void {
    store.getState().stage?.dispose();
    store.setState({ stage: null });
  }

  function attachContext(gl: ExpoWebGLRenderingContext): void {
    detachContext();
    const stage = createStage(gl, (context) =>
      features.flatMap((feature) => feature.createLayers?.(session, context) ?? []),
    );
    store.setState({ stage });
    frameThrottle.request();
  }

  function setSize(nextSize: ViewSize): void {
    size = nextSize;
    redrawDeadline = performance.now() + RESIZE_REDRAW_MS;
    frameThrottle.request();
  }

  function start(): () => void {
    const unsubscribe = session.subscribeToFrameRequests(frameThrottle.request);
    const appStateSubscription = AppState.addEventListener('change', frameThrottle.request);
    return () => {
      unsubscribe();
      appStateSubscription.remove();
      frameThrottle.cancel();
      detachContext();
    };
  }

  return { role, store, getView, setSize, attachContext, detachContext, start };
}
