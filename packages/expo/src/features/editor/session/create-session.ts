import { DEFAULT_POSE, fitPose, type CameraPose } from '@basswood/core/camera';
import { createSolidCache } from '@basswood/core/kernel';
import { GROUND_PLANE, intersectRayPlane, type Ray } from '@basswood/core/math';
import { canEditScene, type Edit, type SceneDocument } from '@basswood/core/records';
import type { SceneClient, SubmitOptions } from '@basswood/sync/client';
import { createStore } from 'zustand';
import { showToast } from '~/lib/toast';
import { createEditorStore } from '~/store/editor-store';
import { createCameraRig } from '~/three/camera/camera-rig';
import { reconcileState } from './reconcile-state';
import type { EditorSession, PickResult, TapHandler } from './types';

function pickSurface({ solids, references, store }: EditorSession, optionId: string, ray: Ray): PickResult {
  const { clipPlane } = store.getState();
  const solidHit = solids.getSolid(optionId).castRay(ray, { clip: clipPlane });
  const referenceHit = references?.castRay(optionId, ray, clipPlane);
  if (referenceHit && referenceHit.distance < (solidHit?.distance ?? Infinity)) {
    return { ray, optionId, solidHit: null, referenceHit, point: referenceHit.point };
  }
  return {
    ray,
    optionId,
    solidHit,
    referenceHit: null,
    point: solidHit?.point ?? intersectRayPlane(ray, GROUND_PLANE),
  };
}

/** `client` must have loaded its document. A null `savedPose` frames the design. */
export function createSession(
  client: SceneClient,
  userId: string,
  savedPose: CameraPose | null,
): EditorSession {
  function getDocument(): SceneDocument {
    const document = client.getDocument();
    if (!document) throw new Error('createSession requires a client whose document has loaded.');
    return document;
  }

  const store = createEditorStore(getDocument().scene.activeOptionId);
  const solids = createSolidCache(getDocument);
  const frameRequestCount = createStore(() => 0);

  function reconcileStore(): void {
    store.setState((state) => reconcileState(state, getDocument(), canEditScene(client.getStatus().role)));
  }

  function requestFrame(): void {
    frameRequestCount.setState((count) => count + 1);
  }

  function submitEdits(edits: readonly Edit[], options: SubmitOptions): boolean {
    const result = client.submitEdits(edits, options);
    if (!result.ok) showToast(result.reason, 'error');
    return result.ok;
  }

  function switchOption(optionId: string): void {
    if (optionId === store.getState().optionId) return;
    store.setState({ optionId, selection: [] });
    if (!canEditScene(client.getStatus().role)) return;
    const edit: Edit = { op: 'update', entity: 'scene', fields: { activeOptionId: optionId } };
    submitEdits([edit], { label: 'Switch option', isViewSetting: true });
  }

  reconcileStore();
  const bounds = solids.getSolid(store.getState().optionId).getBounds();
  const camera = createCameraRig(savedPose ?? (bounds ? fitPose(DEFAULT_POSE, bounds) : DEFAULT_POSE));
  const cleanups = [
    client.subscribe('change', (change) => {
      solids.applyChange(change);
      reconcileStore();
      requestFrame();
    }),
    client.subscribe('status', reconcileStore),
    store.subscribe(requestFrame),
    solids.subscribe(requestFrame),
    camera.subscribe(requestFrame),
    camera.stopAnimation,
  ];

  const session: EditorSession = {
    sceneId: getDocument().scene.id,
    userId,
    client,
    store,
    solids,
    camera,
    references: null,
    tapHandler: createStore<TapHandler | null>(() => null),
    getDocument,
    submitEdits,
    switchOption,
    requestFrame,
    pickSurface: (optionId, ray) => pickSurface(session, optionId, ray),
    subscribeToFrameRequests: frameRequestCount.subscribe,
    dispose: () => cleanups.forEach((cleanup) => cleanup()),
  };
  return session;
}
