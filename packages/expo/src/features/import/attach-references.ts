import { mergeBounds } from '@basswood/core/math';
import { shallow } from 'zustand/vanilla/shallow';
import type { EditorSession, ReferenceGeometry } from '~/features/editor/session/types';
import { placeReference } from '~/three/references/placed-reference';
import { castReferenceRay, listShadingTriangles } from '~/three/references/reference-queries';
import { getReferenceLoader } from './reference-loader';
import { getReferenceStore, listPlacedReferences, type AssetState } from './reference-store';

function createReferenceGeometry(session: EditorSession): ReferenceGeometry {
  return {
    getVersion: () => getReferenceStore(session).getState().version,
    getBounds: (optionId) => mergeBounds(listPlacedReferences(session, optionId).map(({ bounds }) => bounds)),
    castRay: (optionId, ray, clipPlane) =>
      castReferenceRay(listPlacedReferences(session, optionId), ray, clipPlane),
    listTriangles: (optionId) =>
      listPlacedReferences(session, optionId)
        .map((placed) => ({ referenceId: placed.reference.id, positions: listShadingTriangles(placed) }))
        .filter(({ positions }) => positions.length > 0),
  };
}

function updatePlacedReferences(session: EditorSession): void {
  const store = getReferenceStore(session);
  const { assets, preview, placedReferences: previousReferences, version } = store.getState();
  const placedReferences = [...session.getDocument().references.values()].flatMap((reference) => {
    const assetState = assets.get(reference.storagePath);
    if (reference.hidden || assetState?.status !== 'ready' || reference.id === preview?.reference.id)
      return [];
    return (
      previousReferences.find((placed) => placed.reference === reference) ??
      placeReference(reference, assetState.asset)
    );
  });
  if (preview) placedReferences.push(preview);
  if (shallow(placedReferences, previousReferences)) return;
  store.setState({ placedReferences, version: version + 1 });
  session.requestFrame();
}

/** Downloads each visible reference whose asset has `status`. Undefined selects those never requested. */
function downloadReferences(session: EditorSession, status: AssetState['status'] | undefined): void {
  for (const reference of session.getDocument().references.values()) {
    const assetState = getReferenceStore(session).getState().assets.get(reference.storagePath);
    if (!reference.hidden && assetState?.status === status)
      getReferenceLoader(session).queueDownload(reference);
  }
}

export function attachReferences(session: EditorSession): () => void {
  const { client } = session;
  let wasOffline = client.getStatus().isOffline;
  session.references = createReferenceGeometry(session);

  const cleanups = [
    getReferenceStore(session).subscribe(() => updatePlacedReferences(session)),
    client.subscribe('change', () => {
      downloadReferences(session, undefined);
      updatePlacedReferences(session);
    }),
    client.subscribe('status', ({ isOffline }) => {
      if (wasOffline && !isOffline) downloadReferences(session, 'failed');
      wasOffline = isOffline;
    }),
    getReferenceLoader(session).dispose,
  ];
  downloadReferences(session, undefined);
  return () => cleanups.forEach((cleanup) => cleanup());
}
