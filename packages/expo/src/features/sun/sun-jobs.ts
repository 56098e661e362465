import {
  AREA_SAMPLE_COUNTS,
  computeSunAreaShare,
  computeSunHoursMap,
  computeSunProbe,
  MAP_DETAILS,
  type ModelTriangles,
  type ShadingGeometry,
  type StudyRegion,
  type SunDay,
  type SurfacePoint,
} from '@basswood/core/sun';
import { scaleProgress, type Task } from '@basswood/core/tasks';
import type { EditorSession } from '~/features/editor/session/types';
import type { EditorState } from '~/store/editor-store';
import type { Job } from '~/lib/job-runner';
import { getSunResultStore, getSunStore, type SunResults } from './sun-store';

const EVALUATION_STEP_MS = 3;

type ResultKind = 'maps' | 'probes' | 'areaShares';

export function listShownOptionIds({ optionId, comparison }: EditorState): string[] {
  return comparison ? [...new Set([comparison.beforeOptionId, comparison.afterOptionId])] : [optionId];
}

/** Returns a function that lists the computations which the present view needs. */
export function createSunJobLister(session: EditorSession): () => Job[] {
  const resultStore = getSunResultStore(session);
  // Listing an imported model's triangles copies them, and their occluder tree is cached by array identity.
  const modelsByOption = new Map<string, ModelTriangles[]>();
  let modelVersion: number | undefined;

  function* readGeometry(optionId: string): Task<ShadingGeometry> {
    const solid = session.solids.getSolid(optionId);
    let deadline: number;
    do {
      yield 0;
      deadline = performance.now() + EVALUATION_STEP_MS;
    } while (solid.advanceEvaluation(() => performance.now() > deadline) < 1);

    const models = modelsByOption.get(optionId) ?? session.references?.listTriangles(optionId) ?? [];
    modelsByOption.set(optionId, models);
    return { chunks: [...solid.display().chunks], models };
  }

  function listGeometryInputs(optionId: string): unknown[] {
    // A hidden option changes only with the document, and asking for its solid would build it.
    if (!listShownOptionIds(session.store.getState()).includes(optionId))
      return [session.getDocument(), modelVersion];
    const solid = session.solids.getSolid(optionId);
    return [solid, solid.version, modelVersion];
  }

  function createJob<Kind extends ResultKind>(
    kind: Kind,
    optionId: string,
    inputs: unknown[],
    computations: ((geometry: ShadingGeometry) => Task<SunResults[Kind][string]>)[],
  ): Job {
    function publishResult(result?: SunResults[Kind][string]): void {
      resultStore.setState((results) => ({ [kind]: { ...results[kind], [optionId]: result } }));
    }
    return {
      key: `${kind} ${optionId}`,
      inputs: [...listGeometryInputs(optionId), ...inputs],
      passes: computations.map(
        (compute) =>
          function* () {
            publishResult(yield* compute(yield* readGeometry(optionId)));
          },
      ),
      discardResult: publishResult,
    };
  }

  function createMapJob(optionId: string, baselineId: string | null, day: SunDay, region: StudyRegion): Job {
    const computations = MAP_DETAILS.map(
      (detail) =>
        function* (geometry: ShadingGeometry) {
          const baseline = baselineId === null ? undefined : yield* readGeometry(baselineId);
          return yield* computeSunHoursMap({ geometry, baseline, day, region }, detail);
        },
    );
    const baselineInputs = baselineId === null ? [] : listGeometryInputs(baselineId);
    return createJob('maps', optionId, [day, region, ...baselineInputs], computations);
  }

  function createProbeJob(optionId: string, day: SunDay, probe: SurfacePoint): Job {
    return createJob('probes', optionId, [day, probe], [(geometry) => computeSunProbe(geometry, day, probe)]);
  }

  function createAreaJob(optionId: string, day: SunDay, sampleCounts: readonly number[]): Job {
    const { sunAreas } = session.getDocument().scene;
    const computations = sampleCounts.map(
      (sampleCount) =>
        function* (geometry: ShadingGeometry) {
          const shares = new Map<string, number>();
          for (const [index, area] of sunAreas.entries()) {
            const task = computeSunAreaShare(geometry, day, area, sampleCount);
            shares.set(
              area.id,
              yield* scaleProgress(task, index / sunAreas.length, (index + 1) / sunAreas.length),
            );
          }
          return shares;
        },
    );
    return createJob('areaShares', optionId, [day, ...sunAreas], computations);
  }

  function listAreaJobs(state: EditorState, day: SunDay): Job[] {
    const { scene, options } = session.getDocument();
    if (scene.sunAreas.length === 0) return [];
    const shownIds = listShownOptionIds(state);
    const hiddenIds = state.panel === 'sun' ? [...options.keys()].filter((id) => !shownIds.includes(id)) : [];
    return [
      ...shownIds.map((id) => createAreaJob(id, day, AREA_SAMPLE_COUNTS)),
      ...hiddenIds.map((id) => createAreaJob(id, day, AREA_SAMPLE_COUNTS.slice(-1))),
    ];
  }

  return function listJobs() {
    const { day, region, probe, comparisonView } = getSunStore(session).getState();
    if (!day || !region) return [];
    if (modelVersion !== session.references?.getVersion()) modelsByOption.clear();
    modelVersion = session.references?.getVersion();

    const state = session.store.getState();
    const mappedIds = state.isSunHoursVisible ? listShownOptionIds(state) : [];
    const getBaselineId = (index: number): string | null =>
      index > 0 && comparisonView === 'change' ? mappedIds[0] : null;
    return [
      ...listShownOptionIds(state).flatMap((id) => (probe ? createProbeJob(id, day, probe) : [])),
      ...mappedIds.map((id, index) => createMapJob(id, getBaselineId(index), day, region)),
      ...listAreaJobs(state, day),
    ];
  };
}
