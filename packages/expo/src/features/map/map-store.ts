import { listContextVolumes, measureContextRadius } from '@basswood/core/site';
import { createStore } from 'zustand';
import { defineSessionValue } from '~/features/editor/session/session-value';

const DEFAULT_RADIUS = 200;

interface MapState {
  /** In metres. */
  radius: number;
  selectedBuildingId: string | null;
}

export const getMapStore = defineSessionValue((session) => {
  const volumes = listContextVolumes(session.getDocument());
  const radius = volumes.length > 0 ? measureContextRadius(volumes) : DEFAULT_RADIUS;
  return createStore<MapState>(() => ({ radius, selectedBuildingId: null }));
});
