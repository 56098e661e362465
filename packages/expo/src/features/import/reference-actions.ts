import type { Bounds } from '@basswood/core/math';
import type { Reference, Result } from '@basswood/core/records';
import { CONTACT_TOLERANCE } from '@basswood/core/shapes';
import type { EditorSession } from '~/features/editor/session/types';
import { showToast } from '~/lib/toast';
import {
  getPlacedBounds,
  placeReference,
  type PlacedReference,
  type Placement,
} from '~/three/references/placed-reference';
import { validatePlacement } from './placement';
import { getReferenceStore } from './reference-store';

export function selectReference(session: EditorSession, selectedId: string | null): void {
  getReferenceStore(session).setState({ selectedId, tapMode: null, preview: null });
}

/** Shows `fields` to this person only, until the next `updateReference`. */
export function previewReference(
  session: EditorSession,
  { reference, asset }: PlacedReference,
  fields: Partial<Reference>,
): void {
  getReferenceStore(session).setState({ preview: placeReference({ ...reference, ...fields }, asset) });
}

export function updateReference(
  session: EditorSession,
  id: string,
  fields: Partial<Reference>,
  label: string,
): void {
  session.submitEdits([{ op: 'update', entity: 'reference', id, fields }], { label });
  getReferenceStore(session).setState({ preview: null, tapMode: null });
}

export function updatePlacement(
  session: EditorSession,
  { reference, asset }: PlacedReference,
  fields: Partial<Placement>,
): Result {
  const result = validatePlacement(asset.bounds, { ...reference, ...fields });
  if (result.ok) updateReference(session, reference.id, fields, 'Place reference');
  else getReferenceStore(session).setState({ preview: null });
  return result;
}

/** Also frames the reference, whose size may have changed many times over. */
export function rescaleReference(session: EditorSession, placed: PlacedReference, scale: number): Result {
  const result = updatePlacement(session, placed, { scale });
  if (result.ok) frameBounds(session, getPlacedBounds(placed.asset.bounds, { ...placed.reference, scale }));
  return result;
}

export function frameBounds({ camera, store }: EditorSession, bounds: Bounds): void {
  if (!store.getState().isWalking) camera.fitBounds(bounds);
}

/** Points are hard to tap in perspective, and on a phone the sheet hides the Plan view button. */
export function showGroundImageInPlan(session: EditorSession, { bounds }: PlacedReference): void {
  const isOnGround = [bounds.min[2], bounds.max[2]].every((height) => Math.abs(height) < CONTACT_TOLERANCE);
  if (!isOnGround || session.store.getState().isPlanView) return;
  session.store.setState({ isPlanView: true });
  frameBounds(session, bounds);
}

export function deleteReference(session: EditorSession, { id, name }: Reference): void {
  if (!session.submitEdits([{ op: 'delete', entity: 'reference', id }], { label: 'Delete reference' }))
    return;
  selectReference(session, null);
  showToast(`Deleted “${name}”. Undo brings it back.`);
}
