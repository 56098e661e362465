import type { SunArea } from '@basswood/core/records';
import type {
  ClockTime,
  StudyRegion,
  SunDay,
  SunHoursMap,
  SunProbeResult,
  SurfacePoint,
} from '@basswood/core/sun';
import { chooseBandWidth } from '@basswood/core/sun';
import { createStore } from 'zustand';
import { defineSessionValue } from '~/features/editor/session/session-value';
import type { EditorState } from '~/store/editor-store';

export interface SunSetting extends ClockTime {
  /** Minutes east of UTC, or null for the site's own zone. */
  fixedOffset: number | null;
}

/** One person's view of the sun study. */
export interface SunState extends SunSetting {
  /** Stays true after the panel closes, so that one can model in the sun. */
  isActive: boolean;
  isPlaying: boolean;
  mode: 'shadows' | 'sunHours';
  /** What the second pane of Compare maps. */
  comparisonView: 'hours' | 'change';
  /** In hours. Null suits it to the day's length. */
  bandWidth: number | null;
  /** Multiplies the radius of the mapped region. */
  regionScale: number;
  /** Replaces the scene's `northAngle` while its slider is dragged. */
  northPreview: number | null;
  probe: SurfacePoint | null;
  /** The area whose dialog is open. A new one is not in the scene yet. */
  editedArea: SunArea | null;
  /** Derived. Null unless the study is shown and the scene has a geo origin. */
  day: SunDay | null;
  region: StudyRegion | null;
}

/** Each record is keyed by option id. A result stays until a newer one replaces it. */
export interface SunResults {
  maps: Record<string, SunHoursMap | undefined>;
  probes: Record<string, SunProbeResult | undefined>;
  /** Fractions by sun area id. */
  areaShares: Record<string, ReadonlyMap<string, number> | undefined>;
  /** From 0 to 1, or null when every result is final. */
  progress: number | null;
}

export const NO_RESULTS: SunResults = { maps: {}, probes: {}, areaShares: {}, progress: null };

export const getSunStore = defineSessionValue(() =>
  createStore<SunState>(() => ({
    // Read from the document when the study is first shown.
    date: '',
    minutes: 0,
    fixedOffset: null,
    isActive: false,
    isPlaying: false,
    mode: 'shadows',
    comparisonView: 'hours',
    bandWidth: null,
    regionScale: 1,
    northPreview: null,
    probe: null,
    editedArea: null,
    day: null,
    region: null,
  })),
);

export const getSunResultStore = defineSessionValue(() => createStore<SunResults>(() => NO_RESULTS));

export function selectBandWidth({ bandWidth, day }: SunState): number {
  return bandWidth ?? (day ? chooseBandWidth(day) : 1);
}

/** The path is drawn at a finite radius, so from inside it, in Walk, the sun would be in the wrong direction. */
export function isSunPathVisible({ panel, comparison, isWalking }: EditorState): boolean {
  return panel === 'sun' && comparison === null && !isWalking;
}

export function isSunBelowHorizon({ sunDirection }: EditorState): boolean {
  return sunDirection !== null && sunDirection[2] <= 0;
}
