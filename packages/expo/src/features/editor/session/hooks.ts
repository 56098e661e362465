import type { OptionSolid } from '@basswood/core/kernel';
import { canEditScene, type SceneDocument, type Units } from '@basswood/core/records';
import type { SyncStatus } from '@basswood/sync/client';
import {
  createContext,
  use,
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useSyncExternalStore,
} from 'react';
import { useStore } from 'zustand';
import type { EditorState } from '~/store/editor-store';
import { createFrameThrottle } from './frame-throttle';
import type { EditorSession, PickResult, TapHandler } from './types';

export const SessionContext = createContext<EditorSession | null>(null);

export function useSession(): EditorSession {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession was called outside SessionContext.');
  return session;
}

export function useEditorState<Value>(selector: (state: EditorState) => Value): Value {
  return useStore(useSession().store, selector);
}

/** Re-renders on every finished gesture, never during a drag. `selector` may return a new object. */
export function useDocument<Value>(selector: (document: SceneDocument) => Value): Value {
  const { client, getDocument } = useSession();
  const subscribe = useCallback((listener: () => void) => client.subscribe('change', listener), [client]);
  const document = useSyncExternalStore(subscribe, getDocument);
  return useMemo(() => selector(document), [document, selector]);
}

function useSyncStatusValue<Value>(selector: (status: SyncStatus) => Value): Value {
  const { client } = useSession();
  const subscribe = useCallback((listener: () => void) => client.subscribe('status', listener), [client]);
  return useSyncExternalStore(subscribe, () => selector(client.getStatus()));
}

export function useSyncStatus(): SyncStatus {
  return useSyncStatusValue((status) => status);
}

export function useCanEdit(): boolean {
  return useSyncStatusValue((status) => canEditScene(status.role));
}

export function useUnits(): Units {
  return useDocument((document) => document.scene.units);
}

/**
 * Returns `compute(solid)`, and re-renders at most once a frame while the option's solid changes.
 * It recomputes when `compute` changes identity, so pass a stable function where that is expensive.
 */
export function useSolidValue<Value>(optionId: string, compute: (solid: OptionSolid) => Value): Value {
  const { solids } = useSession();
  const subscribe = useCallback(
    (listener: () => void) => {
      const throttle = createFrameThrottle(listener);
      const unsubscribe = solids.subscribe(throttle.request);
      return () => {
        unsubscribe();
        throttle.cancel();
      };
    },
    [solids],
  );
  const getSnapshot = useMemo(
    () => memoizeBySolidVersion(() => solids.getSolid(optionId), compute),
    [solids, optionId, compute],
  );
  return useSyncExternalStore(subscribe, getSnapshot);
}

function memoizeBySolidVersion<Value>(
  getSolid: () => OptionSolid,
  compute: (solid: OptionSolid) => Value,
): () => Value {
  let cached: { solid: OptionSolid; version: number; value: Value } | null = null;
  return () => {
    const solid = getSolid();
    if (cached?.solid !== solid || cached.version !== solid.version) {
      cached = { solid, version: solid.version, value: compute(solid) };
    }
    return cached.value;
  };
}

/** Routes viewport taps to `handler` while it is not null. `handler` may be a new object on each render. */
export function useTapHandler(handler: TapHandler | null): void {
  const { tapHandler } = useSession();
  const hint = handler?.hint;
  const handleTap = useEffectEvent((pick: PickResult) => handler?.onTap(pick));

  useEffect(() => {
    if (hint === undefined) return;
    const registeredHandler: TapHandler = { hint, onTap: (pick) => handleTap(pick) };
    tapHandler.setState(registeredHandler, true);
    return () => {
      if (tapHandler.getState() === registeredHandler) tapHandler.setState(null, true);
    };
  }, [tapHandler, hint]);
}
