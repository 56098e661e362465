import { mergeBounds } from '@basswood/core/math';
import type { SunStudy } from '@basswood/core/records';
import {
  createSunDay,
  findSiteZone,
  getStudyRegion,
  getSunDirection,
  listSeasonStarts,
  toClockTime,
  toTimeMs,
  type SiteZone,
  type StudyRegion,
  type SunSite,
} from '@basswood/core/sun';
import { shallow } from 'zustand/vanilla/shallow';
import type { EditorSession } from '~/features/editor/session/types';
import { createJobRunner } from '~/lib/job-runner';
import { createSunJobLister, listShownOptionIds } from './sun-jobs';
import { getSunResultStore, getSunStore, NO_RESULTS, type SunSetting, type SunState } from './sun-store';

const NOON_MINUTES = 12 * 60;

/** A new study opens at noon on the March equinox, the day on which sunlight in gardens is usually judged. */
function readSunSetting(sunStudy: SunStudy | null, siteZone: SiteZone): SunSetting {
  if (!sunStudy) {
    const [equinox] = listSeasonStarts(new Date().getFullYear());
    return { date: toClockTime(equinox.timeMs, siteZone).date, minutes: NOON_MINUTES, fixedOffset: null };
  }
  return {
    ...toClockTime(Date.parse(sunStudy.dateTime), sunStudy.timezoneOffsetMin),
    fixedOffset: sunStudy.timeZone === null ? sunStudy.timezoneOffsetMin : null,
  };
}

function computeRegion(session: EditorSession, scale: number): StudyRegion {
  const boundsList = listShownOptionIds(session.store.getState()).map(
    (optionId) => session.solids.getSolid(optionId).getBounds() ?? session.references?.getBounds(optionId),
  );
  const areaPoints = session.getDocument().scene.sunAreas.flatMap((area) => area.points);
  return getStudyRegion(mergeBounds(boundsList), areaPoints, scale);
}

/** Returns `state` with its derived fields up to date. Each keeps its identity while it is unchanged. */
function deriveSunState(session: EditorSession, state: SunState): SunState {
  const { scene, sunStudy } = session.getDocument();
  const { panel, comparison } = session.store.getState();
  const origin = scene.geoOrigin;
  const isActive = origin !== null && (state.isActive || panel === 'sun');
  if (!origin || !(isActive || comparison?.mode === 'sunHours'))
    return { ...state, isActive, day: null, region: null };

  // The saved setting is read only as the study opens, so that it never moves an open view.
  const setting = state.day ? state : readSunSetting(sunStudy, findSiteZone(origin));
  const site: SunSite = {
    origin: state.day && shallow(origin, state.day.site.origin) ? state.day.site.origin : origin,
    northAngle: state.northPreview ?? scene.northAngle,
    zone: setting.fixedOffset ?? findSiteZone(origin),
  };
  const isSameDay = state.day?.date === setting.date && shallow(site, state.day.site);
  const region = computeRegion(session, state.regionScale);
  return {
    ...state,
    ...setting,
    isActive,
    day: isSameDay ? state.day : createSunDay(site, setting.date),
    region: shallow(region, state.region) ? state.region : region,
  };
}

function updateLighting({ store }: EditorSession, state: SunState): void {
  const { day, mode } = state;
  const { comparison, sunDirection, isSunHoursVisible } = store.getState();
  const direction = day && getSunDirection(day.site, toTimeMs(state, day.site.zone));
  const isVisible = day !== null && (comparison?.mode ?? mode) === 'sunHours';
  if (shallow(direction, sunDirection) && isVisible === isSunHoursVisible) return;
  store.setState({ sunDirection: direction, isSunHoursVisible: isVisible });
}

/** Keeps the light and the sun results in step with the scene and with this person's view. */
export function attachSunStudy(session: EditorSession): () => void {
  const sunStore = getSunStore(session);
  const resultStore = getSunResultStore(session);
  const jobRunner = createJobRunner(createSunJobLister(session), (progress) =>
    resultStore.setState({ progress }),
  );

  function synchronize(): void {
    const state = deriveSunState(session, sunStore.getState());
    // Each store write calls this function again, which then finds nothing to change.
    if (!shallow(state, sunStore.getState())) return sunStore.setState(state);
    updateLighting(session, state);
    if (state.day) return jobRunner.requestRun();
    jobRunner.reset();
    resultStore.setState(NO_RESULTS, true);
  }

  synchronize();
  const cleanups = [
    session.client.subscribe('change', synchronize),
    session.solids.subscribe(synchronize),
    session.store.subscribe(synchronize),
    // An imported model that finishes loading announces itself only by requesting a frame.
    session.subscribeToFrameRequests(() => sunStore.getState().day && jobRunner.requestRun()),
    sunStore.subscribe(synchronize),
    sunStore.subscribe(session.requestFrame),
    resultStore.subscribe(({ maps }, previous) => maps !== previous.maps && session.requestFrame()),
    jobRunner.reset,
  ];
  return () => cleanups.forEach((cleanup) => cleanup());
}
