import { GROUND_PLANE, intersectRayPlane, measureDistance, type Ray, type Vec3 } from '@basswood/core/math';
import type { EditorSession, PickResult } from '~/features/editor/session/types';
import { showToast } from '~/lib/toast';
import type { PlacedReference } from '~/three/references/placed-reference';
import { castReferenceRay } from '~/three/references/reference-queries';
import { alignToSurface } from './placement';
import { updatePlacement } from './reference-actions';
import { getReferenceStore, listPlacedReferences, type TapMode } from './reference-store';

/** As a fraction of the image's width. Nearer points are a double tap. */
const MIN_POINT_SEPARATION = 0.001;

const SCALE_HINTS = [
  'Tap one end of a length that you know.',
  'Tap its other end.',
  'Type the real distance, or tap to start again.',
];

export function getTapHint(tapMode: TapMode): string {
  return tapMode.kind === 'scale' ? SCALE_HINTS[tapMode.points.length] : 'Tap a wall, a floor or the ground.';
}

export function addScalePoint(
  session: EditorSession,
  placed: PlacedReference,
  points: readonly Vec3[],
  ray: Ray,
): void {
  const hit = castReferenceRay([placed], ray, null);
  if (!hit) return showToast('Tap a point on the image.');
  const isSecondPoint =
    points.length === 1 &&
    measureDistance(points[0], hit.point) > MIN_POINT_SEPARATION * placed.reference.scale;
  getReferenceStore(session).setState({
    tapMode: { kind: 'scale', points: isSecondPoint ? [points[0], hit.point] : [hit.point] },
  });
}

/** Looks through the image itself, which may cover the surface that it should move to. */
function findSurfaceBehind(
  session: EditorSession,
  placed: PlacedReference,
  { ray, optionId }: PickResult,
): { point: Vec3; normal: Vec3 } | null {
  const { clipPlane } = session.store.getState();
  const otherReferences = listPlacedReferences(session, optionId).filter((other) => other !== placed);
  const [nearestHit] = [
    session.solids.getSolid(optionId).castRay(ray, { clip: clipPlane }),
    castReferenceRay(otherReferences, ray, clipPlane),
  ]
    .filter((hit) => hit !== null)
    .sort((a, b) => a.distance - b.distance);
  const groundPoint = intersectRayPlane(ray, GROUND_PLANE);
  return nearestHit ?? (groundPoint && { point: groundPoint, normal: GROUND_PLANE.normal });
}

export function moveToSurface(session: EditorSession, placed: PlacedReference, pick: PickResult): void {
  const surface = findSurfaceBehind(session, placed, pick);
  if (!surface) return;
  const result = updatePlacement(session, placed, {
    transform: alignToSurface(placed.asset.bounds, placed.reference, surface),
  });
  if (!result.ok) showToast(result.reason, 'error');
}
