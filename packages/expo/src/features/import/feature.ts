import type { EditorFeature, EditorSession } from '~/features/editor/session/types';
import { createReferenceLayer } from '~/three/references/reference-layer';
import { createReferenceSelectionLayer, type ReferenceSelection } from '~/three/references/selection-layer';
import { attachReferences } from './attach-references';
import { getImportController } from './import-controller';
import { ImportPanel } from './ImportPanel';
import { MoveHandle } from './MoveHandle';
import { findSelectedReference, getReferenceStore, listPlacedReferences } from './reference-store';

function getSelection(session: EditorSession, optionId: string): ReferenceSelection {
  const state = getReferenceStore(session).getState();
  return {
    placed: findSelectedReference(state, optionId),
    scalePoints: state.tapMode?.kind === 'scale' ? state.tapMode.points : [],
  };
}

export const importFeature: EditorFeature = {
  panels: { import: ImportPanel },
  attach(session) {
    const cleanups = [attachReferences(session), getImportController(session).discardImport];
    return () => cleanups.forEach((cleanup) => cleanup());
  },
  createLayers: (session, context) => [
    createReferenceLayer(context, (optionId) => listPlacedReferences(session, optionId)),
    createReferenceSelectionLayer((optionId) => getSelection(session, optionId)),
  ],
  PaneOverlay: MoveHandle,
};
