import {
  computeChange,
  computeChangeRegions,
  computeMassing,
  type ChangeRegion,
  type Massing,
  type OptionChange,
  type VolumeChange,
} from '@basswood/core/compare';
import type { Task } from '@basswood/core/tasks';
import { createStore } from 'zustand';
import { defineSessionValue } from '~/features/editor/session/session-value';
import type { EditorSession } from '~/features/editor/session/types';
import { createJobRunner, type Job } from '~/lib/job-runner';

/** Each result is null until it is first computed for the two options, and then lags an edit by a moment. */
export interface ComparisonState {
  change: (OptionChange & { regions: ChangeRegion[] }) | null;
  massings: { before: Massing; after: Massing } | null;
  /** Facade areas are costly, so `massings` is computed only while its table is on screen. */
  isMassingShown: boolean;
  focusedChange: VolumeChange | null;
}

export const getComparisonStore = defineSessionValue(() =>
  createStore<ComparisonState>(() => ({
    change: null,
    massings: null,
    isMassingShown: false,
    focusedChange: null,
  })),
);

function listComparisonJobs(session: EditorSession): Job[] {
  const { comparison } = session.store.getState();
  if (!comparison) return [];
  const store = getComparisonStore(session);
  const before = session.solids.getSolid(comparison.beforeOptionId);
  const after = session.solids.getSolid(comparison.afterOptionId);
  const pairKey = `${comparison.beforeOptionId} ${comparison.afterOptionId}`;
  const inputs = [before, before.version, after, after.version];

  function* publishChange(): Task<void> {
    const change = yield* computeChange(before, after);
    const regions = yield* computeChangeRegions(change);
    const focusedLineageId = store.getState().focusedChange?.lineageId;
    const focusedChange =
      change.volumeChanges.find(({ lineageId }) => lineageId === focusedLineageId) ?? null;
    store.setState({ change: { ...change, regions }, focusedChange });
  }

  function* publishMassings(): Task<void> {
    store.setState({
      massings: { before: yield* computeMassing(before), after: yield* computeMassing(after) },
    });
  }

  const changeJob: Job = {
    key: `change ${pairKey}`,
    inputs,
    passes: [publishChange],
    discardResult: () => store.setState({ change: null, focusedChange: null }),
  };
  const massingJob: Job = {
    key: `massing ${pairKey}`,
    inputs,
    passes: [publishMassings],
    discardResult: () => store.setState({ massings: null }),
  };
  return store.getState().isMassingShown ? [changeJob, massingJob] : [changeJob];
}

/** Keeps the comparison store up to date while Compare is open. Returns the cleanup. */
export function followComparison(session: EditorSession): () => void {
  const runner = createJobRunner(
    () => listComparisonJobs(session),
    () => {},
  );

  function requestRunWhileComparing(): void {
    if (session.store.getState().comparison) runner.requestRun();
  }

  const cleanups = [
    session.store.subscribe(
      (state, previous) => state.comparison !== previous.comparison && runner.requestRun(),
    ),
    session.solids.subscribe(requestRunWhileComparing),
    getComparisonStore(session).subscribe(requestRunWhileComparing),
    getComparisonStore(session).subscribe(session.requestFrame),
    runner.reset,
  ];
  return () => cleanups.forEach((cleanup) => cleanup());
}
