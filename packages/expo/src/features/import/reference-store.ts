import type { Vec3 } from '@basswood/core/math';
import type { Reference } from '@basswood/core/records';
import { createStore } from 'zustand';
import { defineSessionValue } from '~/features/editor/session/session-value';
import type { EditorSession } from '~/features/editor/session/types';
import type { PlacedReference, ReferenceAsset } from '~/three/references/placed-reference';

export type AssetState =
  { status: 'loading' } | { status: 'failed'; reason: string } | { status: 'ready'; asset: ReferenceAsset };

/** What a tap in the viewport does to the selected image. */
export type TapMode = { kind: 'scale'; points: readonly Vec3[] } | { kind: 'surface' };

export interface ReferenceState {
  /** By storage path. An asset stays until the scene closes, so that undoing a deletion needs no network. */
  assets: ReadonlyMap<string, AssetState>;
  /** A reference that is being imported or dragged. It is shown instead of the record with its id. */
  preview: PlacedReference | null;
  /** The visible, loaded references of every option, derived from the document, `assets` and `preview`. */
  placedReferences: readonly PlacedReference[];
  /** Increases when `placedReferences` changes. */
  version: number;
  selectedId: string | null;
  tapMode: TapMode | null;
}

export const getReferenceStore = defineSessionValue(() =>
  createStore<ReferenceState>(() => ({
    assets: new Map(),
    preview: null,
    placedReferences: [],
    version: 0,
    selectedId: null,
    tapMode: null,
  })),
);

export function isInOption(reference: Reference, optionId: string): boolean {
  return reference.optionId === null || reference.optionId === optionId;
}

export function listPlacedReferences(session: EditorSession, optionId: string): PlacedReference[] {
  return getReferenceStore(session)
    .getState()
    .placedReferences.filter(({ reference }) => isInOption(reference, optionId));
}

export function findSelectedReference(
  { placedReferences, selectedId }: ReferenceState,
  optionId: string,
): PlacedReference | undefined {
  return placedReferences.find(
    ({ reference }) => reference.id === selectedId && isInOption(reference, optionId),
  );
}

export function setAssetState(session: EditorSession, storagePath: string, assetState: AssetState): void {
  getReferenceStore(session).setState(({ assets }) => ({
    assets: new Map(assets).set(storagePath, assetState),
  }));
}
