import { createViewProjection, getGridStep } from '@basswood/core/camera';
import { releasePlacement } from '@basswood/core/glue';
import type { SolidPatch } from '@basswood/core/kernel';
import type { Vec3 } from '@basswood/core/math';
import { MAX_PREVIEW_VOLUMES } from '@basswood/core/records';
import { createToolController, type ToolHost } from '@basswood/core/tools';
import { Dimensions } from 'react-native';
import { createFrameThrottle } from '~/features/editor/session/frame-throttle';
import { defineSessionValue } from '~/features/editor/session/session-value';
import type { EditorSession } from '~/features/editor/session/types';
import { createId } from '~/lib/ids';
import { showToast } from '~/lib/toast';

/** In layout points. */
const HANDLE_LENGTH = 68;

function createPreviewSetter({ client, solids, store }: EditorSession): ToolHost['setPreview'] {
  let optionId = store.getState().optionId;
  let preview: SolidPatch | null = null;
  // The tools clear the preview before each step of a drag, which colleagues must not see as a flicker.
  const sharing = createFrameThrottle(() => {
    const shown = (preview?.put ?? []).slice(0, MAX_PREVIEW_VOLUMES);
    const placed = shown.flatMap(({ id }) => solids.getSolid(optionId).getPlacedVolume(id) ?? []);
    client.updatePresence({
      preview: placed.map((item) => ({ ...releasePlacement(item).volume, transform: item.world })),
    });
  });

  return function setPreview(patch) {
    // A preview is removed from the option that it was shown in, even after a switch to another.
    if (patch) optionId = store.getState().optionId;
    preview = patch;
    solids.setPreview(optionId, patch);
    sharing.request();
  };
}

function createToolHost(session: EditorSession): ToolHost {
  const { camera, solids, store, getDocument } = session;

  function getHandleLength(point: Vec3): number {
    const view = createViewProjection(camera.getPose(), Dimensions.get('window'), camera.getInsets());
    return HANDLE_LENGTH * Math.abs(view.getMetresPerPoint(view.measureDepth(point)));
  }

  return {
    userId: session.userId,
    createId,
    getTimestamp: () => new Date().toISOString(),
    getDocument,
    getOptionId: () => store.getState().optionId,
    getSolid: () => solids.getSolid(store.getState().optionId),
    getClipPlane: () => store.getState().clipPlane,
    getGrid() {
      const { gridOrigin, gridAngle } = store.getState();
      return {
        origin: gridOrigin,
        angle: gridAngle,
        step: getGridStep(camera.getPose(), getDocument().scene.units),
      };
    },
    alignGrid: (gridOrigin, gridAngle) => store.setState({ gridOrigin, gridAngle }),
    getHandleLength,
    castReferenceRay(ray) {
      const { optionId, clipPlane } = store.getState();
      return session.references?.castRay(optionId, ray, clipPlane) ?? null;
    },
    getSelection: () => store.getState().selection,
    setSelection: (selection) => store.setState({ selection }),
    setPreview: createPreviewSetter(session),
    submitEdits: (edits, label) => session.submitEdits(edits, { label }),
    reportRefusal: (reason) => showToast(reason),
  };
}

export const getToolController = defineSessionValue((session) =>
  createToolController(createToolHost(session)),
);
