import { createStore } from 'zustand';
import { defineSessionValue } from '~/features/editor/session/session-value';

const DEFAULT_RADIUS = 200;

interface MapState {
  /** In metres. */
  radius: number;
  selectedBuildingId: string | null;
}

export const getMapStore = defineSessionValue(() =>
  createStore<MapState>(() => ({ radius: DEFAULT_RADIUS, selectedBuildingId: null })),
);
