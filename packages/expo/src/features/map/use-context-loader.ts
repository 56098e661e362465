import type { GeoOrigin } from '@basswood/core/records';
import { formatCount } from '@basswood/core/units';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useSession } from '~/features/editor/session/hooks';
import type { EditorSession } from '~/features/editor/session/types';
import { api, type ApiOutputs } from '~/lib/api';
import { showToast } from '~/lib/toast';
import { getMapStore } from './map-store';

/** The camera's distance, in radii, from which the nearer half of the context is in view. */
const OVERVIEW_DISTANCE_RATIO = 2.5;

interface LoadRequest {
  origin: GeoOrigin;
  isEmptyConfirmed?: boolean;
}

export type ContextLoader = UseMutationResult<ApiOutputs['map']['loadContext'], Error, LoadRequest>;

/** A camera that framed the empty ground may now be inside a building. */
function revealContext({ camera, store }: EditorSession, radius: number): void {
  const pose = camera.getFinalPose();
  const distance = radius * OVERVIEW_DISTANCE_RATIO;
  if (!store.getState().isWalking && pose.distance < distance) camera.animateToPose({ ...pose, distance });
}

export function useContextLoader(): ContextLoader {
  const session = useSession();
  return useMutation({
    async mutationFn(request: LoadRequest) {
      const { radius } = getMapStore(session).getState();
      const result = await api.map.loadContext.mutate({ sceneId: session.sceneId, radius, ...request });
      if (result.status === 'loaded' && result.buildingCount > 0) {
        showToast(`Loaded ${formatCount(result.buildingCount, 'building')}`, 'success');
        revealContext(session, radius);
      }
      return result;
    },
  });
}
