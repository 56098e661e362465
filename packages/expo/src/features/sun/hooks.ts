import { UP } from '@basswood/core/shapes';
import { useStore } from 'zustand';
import { useEditorState, useSession, useTapHandler } from '~/features/editor/session/hooks';
import type { PickResult } from '~/features/editor/session/types';
import {
  getSunResultStore,
  getSunStore,
  isSunBelowHorizon,
  type SunResults,
  type SunState,
} from './sun-store';

const PROBE_HINT = 'Tap a point for its hours and what shades it.';
const DRAG_HINT = 'Drag the sun along its path to change the time.';

export function useSunState<Value>(selector: (state: SunState) => Value): Value {
  return useStore(getSunStore(useSession()), selector);
}

export function useSunResults<Value>(selector: (results: SunResults) => Value): Value {
  return useStore(getSunResultStore(useSession()), selector);
}

/** Moves the probe to each tapped surface while `isEnabled`. */
export function useProbeTaps(isEnabled: boolean): void {
  const sunStore = getSunStore(useSession());
  const hint = useEditorState((state) =>
    state.isSunHoursVisible || isSunBelowHorizon(state) ? PROBE_HINT : DRAG_HINT,
  );

  function moveProbe({ point, solidHit, referenceHit }: PickResult): void {
    sunStore.setState({ probe: point && { point, normal: (solidHit ?? referenceHit)?.normal ?? UP } });
  }

  useTapHandler(isEnabled ? { hint, onTap: moveProbe } : null);
}
