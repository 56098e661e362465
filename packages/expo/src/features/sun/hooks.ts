import { UP } from '@basswood/core/shapes';
import { useStore } from 'zustand';
import { useSession, useTapHandler } from '~/features/editor/session/hooks';
import type { PickResult } from '~/features/editor/session/types';
import { getSunResultStore, getSunStore, type SunResults, type SunState } from './sun-store';

export const PROBE_HINT = 'Tap a point for its hours and what shades it.';

export function useSunState<Value>(selector: (state: SunState) => Value): Value {
  return useStore(getSunStore(useSession()), selector);
}

export function useSunResults<Value>(selector: (results: SunResults) => Value): Value {
  return useStore(getSunResultStore(useSession()), selector);
}

/** Moves the probe to each tapped surface while `isEnabled`. */
export function useProbeTaps(isEnabled: boolean): void {
  const sunStore = getSunStore(useSession());

  function moveProbe({ point, solidHit, referenceHit }: PickResult): void {
    sunStore.setState({ probe: point && { point, normal: (solidHit ?? referenceHit)?.normal ?? UP } });
  }

  useTapHandler(isEnabled ? { hint: PROBE_HINT, onTap: moveProbe } : null);
}
