import type { Reference } from '@basswood/core/records';
import { assertNotAborted, runTask } from '@basswood/formats/progress';
import { defineSessionValue } from '~/features/editor/session/session-value';
import type { EditorSession } from '~/features/editor/session/types';
import type { ReferenceAsset } from '~/three/references/placed-reference';
import { buildSearchTrees } from '~/three/references/reference-queries';
import { getImportErrorMessage } from './error-message';
import { downloadAsset, releaseAsset } from './reference-assets';
import { getReferenceStore, setAssetState } from './reference-store';

interface ReferenceLoader {
  /** Loads one file at a time, which bounds the memory that parsing takes. */
  queueDownload(reference: Reference): void;
  /** Takes ownership of `asset`. */
  addAsset(storagePath: string, asset: ReferenceAsset): void;
  dispose(): void;
}

function createReferenceLoader(session: EditorSession): ReferenceLoader {
  const controller = new AbortController();
  const { signal } = controller;
  let queue = Promise.resolve();

  function addAsset(storagePath: string, asset: ReferenceAsset): void {
    if (signal.aborted) return releaseAsset(asset);
    setAssetState(session, storagePath, { status: 'ready', asset });
    // Only closing the scene rejects this.
    runTask(buildSearchTrees(asset), { signal }).catch(() => {});
  }

  async function loadReference(reference: Reference): Promise<void> {
    try {
      assertNotAborted(signal);
      addAsset(reference.storagePath, await downloadAsset(reference, signal));
    } catch (error) {
      setAssetState(session, reference.storagePath, {
        status: 'failed',
        reason: getImportErrorMessage(error),
      });
    }
  }

  function queueDownload(reference: Reference): void {
    setAssetState(session, reference.storagePath, { status: 'loading' });
    queue = queue.then(() => loadReference(reference));
  }

  function dispose(): void {
    controller.abort();
    for (const assetState of getReferenceStore(session).getState().assets.values()) {
      if (assetState.status === 'ready') releaseAsset(assetState.asset);
    }
  }

  return { queueDownload, addAsset, dispose };
}

export const getReferenceLoader = defineSessionValue(createReferenceLoader);
