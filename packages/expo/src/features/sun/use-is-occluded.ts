import { dotVectors, subtractVectors, type Vec3 } from '@basswood/core/math';
import { useSyncExternalStore } from 'react';
import { useSession } from '~/features/editor/session/hooks';
import { usePane } from '~/features/editor/viewport/use-pane';

/** In metres, so that the surface that `point` lies on does not occlude it. */
const SURFACE_TOLERANCE = 0.1;

/** Returns whether the model stands between the camera and `point`. It re-renders only when that changes. */
export function useIsOccluded(point: Vec3): boolean {
  const session = useSession();
  const pane = usePane();
  return useSyncExternalStore(pane.subscribe, () => {
    const screenPoint = pane.projectPoint(point);
    if (!screenPoint) return false;
    const { ray, solidHit, referenceHit } = session.pickSurface(pane.optionId, pane.getRay(screenPoint));
    const hitDistance = (solidHit ?? referenceHit)?.distance ?? Infinity;
    return hitDistance < dotVectors(subtractVectors(point, ray.origin), ray.direction) - SURFACE_TOLERANCE;
  });
}
