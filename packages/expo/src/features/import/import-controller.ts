import type { Reference } from '@basswood/core/records';
import { assertNotAborted } from '@basswood/formats/progress';
import { createStore, type StoreApi } from 'zustand';
import { defineSessionValue } from '~/features/editor/session/session-value';
import type { EditorSession } from '~/features/editor/session/types';
import { UserFacingError } from '~/lib/errors';
import { uploadSceneFile } from '~/lib/files';
import { showToast } from '~/lib/toast';
import { getImportErrorMessage } from './error-message';
import { placeDraft, readDraft, writeDraftFile, type ImportDraft } from './import-draft';
import type { PickedFile } from './picked-file';
import { validatePlacement, type ImportSetup } from './placement';
import { selectReference } from './reference-actions';
import { releaseAsset } from './reference-assets';
import { getReferenceLoader } from './reference-loader';
import { setAssetState } from './reference-store';

export interface ImportState {
  /** The fraction read, while files are being read. */
  readProgress: number | null;
  draft: ImportDraft | null;
  isUploading: boolean;
  /** Why the last pick, read or upload failed. */
  error: unknown;
}

/** One import at a time. It outlives the panel, so closing that loses nothing. */
interface ImportController {
  store: StoreApi<ImportState>;
  startImport(pickFiles: () => Promise<PickedFile[]>): Promise<void>;
  updateSetup(fields: Partial<ImportSetup>): void;
  addDraftToScene(): Promise<void>;
  /** Stops a read or an upload. A draft stays. */
  abortWork(): void;
  discardImport(): void;
}

const IDLE_STATE: ImportState = { readProgress: null, draft: null, isUploading: false, error: null };

/** The record is created only after its file is stored, so a failed upload adds nothing. */
async function uploadDraft(session: EditorSession, draft: ImportDraft, signal: AbortSignal): Promise<void> {
  const { reference, asset } = placeDraft(draft);
  const validation = validatePlacement(asset.bounds, reference);
  if (!validation.ok) throw new UserFacingError(validation.reason);
  const { storagePath, sizeBytes } = await uploadSceneFile({
    sceneId: session.sceneId,
    kind: 'reference',
    bytes: writeDraftFile(draft),
    signal,
  });
  assertNotAborted(signal);
  const record: Reference = { ...reference, storagePath, sizeBytes };
  // Marked first, so that the new record does not start a download of the same file.
  setAssetState(session, storagePath, { status: 'loading' });
  const result = session.client.submitEdits([{ op: 'create', entity: 'reference', record }], {
    label: 'Import',
  });
  if (!result.ok) throw new UserFacingError(result.reason);
  getReferenceLoader(session).addAsset(storagePath, asset);
}

function createImportController(session: EditorSession): ImportController {
  const store = createStore(() => IDLE_STATE);
  const isPanelOpen = (): boolean => session.store.getState().panel === 'import';
  let controller = new AbortController();

  function abortWork(): void {
    controller.abort();
    store.setState({ readProgress: null, isUploading: false, error: null });
  }

  async function runWork(work: (signal: AbortSignal) => Promise<void>): Promise<void> {
    abortWork();
    controller = new AbortController();
    const { signal } = controller;
    try {
      await work(signal);
    } catch (error) {
      if (signal.aborted) return;
      store.setState({ readProgress: null, isUploading: false, error });
      if (!isPanelOpen()) showToast(`Nothing was imported. ${getImportErrorMessage(error)}`, 'error');
    }
  }

  async function readPickedFiles(files: PickedFile[], signal: AbortSignal): Promise<void> {
    if (files.length === 0 || signal.aborted) return;
    const onProgress = (readProgress: number): void => store.setState({ readProgress });
    onProgress(0);
    const draft = await readDraft(files, session.getDocument().scene, { signal, onProgress });
    if (signal.aborted) releaseAsset(draft.asset);
    else store.setState({ ...IDLE_STATE, draft });
  }

  async function addDraft(signal: AbortSignal): Promise<void> {
    const { draft } = store.getState();
    if (!draft) return;
    store.setState({ isUploading: true });
    await uploadDraft(session, draft, signal);
    if (isPanelOpen()) selectReference(session, draft.fields.id);
    else showToast(`Imported “${draft.fields.name}”.`, 'success');
    store.setState(IDLE_STATE);
  }

  function discardImport(): void {
    const { draft } = store.getState();
    controller.abort();
    store.setState(IDLE_STATE);
    if (draft) releaseAsset(draft.asset);
  }

  return {
    store,
    startImport: (pickFiles) => runWork(async (signal) => readPickedFiles(await pickFiles(), signal)),
    updateSetup: (fields) =>
      store.setState(({ draft }) => ({ draft: draft && { ...draft, setup: { ...draft.setup, ...fields } } })),
    addDraftToScene: () => runWork(addDraft),
    abortWork,
    discardImport,
  };
}

export const getImportController = defineSessionValue(createImportController);
