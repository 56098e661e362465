import type { ScreenPoint, ViewProjection } from '@basswood/core/camera';
import type { Ray, Vec3 } from '@basswood/core/math';
import { createContext, use, useMemo } from 'react';
import { getPaneOptionId, type PaneRole } from '~/store/editor-store';
import { useEditorState } from '../session/hooks';
import type { PaneController } from './pane-controller';

export const PaneContext = createContext<PaneController | null>(null);

export interface Pane {
  role: PaneRole;
  optionId: string;
  getView(): ViewProjection;
  projectPoint(point: Vec3): ScreenPoint | null;
  getRay(screenPoint: ScreenPoint): Ray;
  /** Calls `listener` after every frame. */
  subscribe(listener: () => void): () => void;
}

export function usePaneController(): PaneController {
  const controller = use(PaneContext);
  if (!controller) throw new Error('usePaneController was called outside PaneContext.');
  return controller;
}

export function usePane(): Pane {
  const { role, store, getView } = usePaneController();
  const optionId = useEditorState((state) => getPaneOptionId(state, role));
  return useMemo(
    () => ({
      role,
      optionId,
      getView,
      projectPoint: (point) => getView().projectPoint(point),
      getRay: (screenPoint) => getView().getRay(screenPoint),
      subscribe: store.subscribe,
    }),
    [role, optionId, store, getView],
  );
}
