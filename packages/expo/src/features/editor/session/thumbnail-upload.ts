import { canEditScene } from '@basswood/core/records';
import { drawThumbnail } from '@basswood/formats/thumbnail';
import { refreshSceneList } from '~/features/scenes/scene-list';
import { reportError } from '~/lib/crash-reports';
import { UserFacingError } from '~/lib/errors';
import { uploadSceneFile } from '~/lib/files';
import type { EditorSession } from './types';

async function uploadThumbnail(session: EditorSession): Promise<void> {
  const solid = session.solids.getSolid(session.store.getState().optionId);
  const yieldToEvents = (): Promise<void> => new Promise((resolve) => setTimeout(resolve));
  const bytes = await drawThumbnail(solid, session.getDocument(), yieldToEvents);
  await uploadSceneFile({ sceneId: session.sceneId, kind: 'thumbnail', bytes });
  await refreshSceneList();
}

/** Replaces the scene's thumbnail when an editor leaves after the model has changed. */
export function attachThumbnailUpload(session: EditorSession): () => void {
  let hasChanged = false;
  const unsubscribe = session.client.subscribe('change', ({ volume }) => {
    hasChanged ||= volume.put.length + volume.removed.length > 0;
  });
  return () => {
    unsubscribe();
    const { phase, role, isOffline } = session.client.getStatus();
    if (!hasChanged || phase !== 'open' || isOffline || !canEditScene(role)) return;
    uploadThumbnail(session).catch((error: unknown) => {
      // A refused or interrupted upload leaves the previous thumbnail, which needs no message.
      if (!(error instanceof UserFacingError)) reportError(error);
    });
  };
}
