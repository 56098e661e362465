import type { Range } from '@basswood/core/records';
import { useEffect } from 'react';
import { useSession } from '~/features/editor/session/hooks';
import { useSunState } from './hooks';
import { getSunStore } from './sun-store';

const CLOCK_MINUTES_PER_SECOND = 70;

/** While Play is on, advances the clock through `min` to `max` in a loop. Unmounting pauses it. */
export function usePlayback({ min, max }: Range): void {
  const sunStore = getSunStore(useSession());
  const isPlaying = useSunState((state) => state.isPlaying);

  useEffect(() => {
    if (!isPlaying) return;
    const { minutes } = sunStore.getState();
    const startOffset = minutes >= min && minutes < max ? minutes - min : 0;
    const startTime = performance.now();
    let requestId = requestAnimationFrame(advanceClock);

    function advanceClock(): void {
      const offset = startOffset + ((performance.now() - startTime) / 1000) * CLOCK_MINUTES_PER_SECOND;
      if (sunStore.getState().isPlaying)
        sunStore.setState({ minutes: min + (Math.floor(offset) % (max - min + 1)) });
      requestId = requestAnimationFrame(advanceClock);
    }
    return () => cancelAnimationFrame(requestId);
  }, [sunStore, isPlaying, min, max]);

  useEffect(() => () => sunStore.setState({ isPlaying: false }), [sunStore]);
}
