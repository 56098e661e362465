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
/** While a large solid opens, drawing every slice would take time from evaluating it. */
const PARTIAL_FRAME_INTERVAL_MS = 400;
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
  /** The first pane turns from `single` to `before` while Compare is open. */
  readonly role: PaneRole;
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
  isFirstPane: boolean,
  features: readonly EditorFeature[],
): PaneController {
  const store = createStore<PaneState>(() => ({ view: null, progress: 1, stage: null }));
  const updateCamera = createCameraUpdater();
  const frameThrottle = createFrameThrottle(drawFrame);
  let size: ViewSize = { width: 0, height: 0 };
  let redrawDeadline = 0;
  let nextPartialFrameTime = 0;

  function getRole(): PaneRole {
    if (!isFirstPane) return 'after';
    return session.store.getState().comparison ? 'before' : 'single';
  }

  function getView(): ViewProjection {
    return createViewProjection(session.camera.getPose(), size, session.camera.getInsets());
  }

  function isPartialFrameDue(): boolean {
    const hasCameraMoved = store.getState().view?.pose !== session.camera.getPose();
    return hasCameraMoved || performance.now() >= nextPartialFrameTime;
  }

  function drawFrame(): void {
    const { stage } = store.getState();
    if (!stage || stage.renderer.xr.isPresenting || size.width === 0 || size.height === 0) return;
    if (isGlSuspended()) return;
    const { content, progress } = advanceFrameContent(session, getRole(), EVALUATION_BUDGET_MS);
    if (progress < 1 || performance.now() < redrawDeadline) frameThrottle.request();
    if (progress < 1 && !isPartialFrameDue()) return store.setState({ progress });

    const view = getView();
    stage.setSize(size, PixelRatio.get());
    stage.renderFrame({
      ...content,
      ...size,
      pose: view.pose,
      camera: updateCamera(view, content.sceneBounds),
    });
    (stage.renderer.getContext() as ExpoWebGLRenderingContext).endFrameEXP();
    nextPartialFrameTime = performance.now() + PARTIAL_FRAME_INTERVAL_MS;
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

  return {
    get role() {
      return getRole();
    },
    store,
    getView,
    setSize,
    attachContext,
    detachContext,
    start,
  };
}
