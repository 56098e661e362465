import AsyncStorage from '@react-native-async-storage/async-storage';
import { queryOptions } from '@tanstack/react-query';
import { api, trpc, type ApiOutputs } from '~/lib/api';
import { reportError } from '~/lib/crash-reports';
import { queryClient } from '~/lib/query-client';
import { useAuthStore } from '~/store/auth-store';

export type SceneSummary = ApiOutputs['scenes']['list'][number];

/** The stored list shares a few megabytes with the offline queue, which matters more. */
const MAX_STORED_SCENES = 200;

function getStorageKey(): string {
  return `basswood.scene-list.v1.${useAuthStore.getState().account?.id}`;
}

function storeSceneList(scenes: SceneSummary[]): void {
  AsyncStorage.setItem(getStorageKey(), JSON.stringify(scenes.slice(0, MAX_STORED_SCENES))).catch(
    reportError,
  );
}

export const sceneListQueryOptions = queryOptions({
  queryKey: trpc.scenes.list.queryKey(),
  gcTime: Infinity,
  async queryFn({ signal }) {
    const scenes = await api.scenes.list.query(undefined, { signal });
    storeSceneList(scenes);
    return scenes;
  },
});

/** Shows the list from the last fetch until the server answers. */
export async function restoreSceneList(): Promise<void> {
  const json = await AsyncStorage.getItem(getStorageKey());
  if (json !== null) queryClient.setQueryData(sceneListQueryOptions.queryKey, JSON.parse(json));
}

export function removeStoredSceneList(): Promise<void> {
  return AsyncStorage.removeItem(getStorageKey());
}

export function refreshSceneList(): Promise<void> {
  // Also refetches while Scenes is hidden, to keep the stored list current.
  return queryClient.invalidateQueries({ queryKey: sceneListQueryOptions.queryKey, refetchType: 'all' });
}
