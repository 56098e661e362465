import type { OptionSolid } from '@basswood/core/kernel';
import type { Bounds } from '@basswood/core/math';
import type { RoomName } from '@basswood/core/records';
import { findRooms, listLevels, listPlanHeights, sectionOf, type Room } from '@basswood/core/section';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { defineSessionValue } from '~/features/editor/session/session-value';
import type { EditorSession } from '~/features/editor/session/types';
import { getModelBounds, listShownOptionIds } from './model-bounds';
import { getActiveSetting, type SectionSetting } from './section-store';

/** The pause before measuring again, as a multiple of the time last taken. It leaves most of a drag for drawing. */
const PAUSE_RATIO = 6;

export interface OptionMeasurements {
  source: { solid: OptionSolid; version: number; setting: SectionSetting; roomNames: RoomName[] | undefined };
  cutArea: number;
  rooms: Room[];
  levels: number[];
  planHeights: number[];
}

export interface Measurements {
  bounds: Bounds;
  byOptionId: ReadonlyMap<string, OptionMeasurements>;
}

export const getMeasurementStore = defineSessionValue((session) =>
  createStore<Measurements>(() => ({ bounds: getModelBounds(session), byOptionId: new Map() })),
);

function measureOption(
  session: EditorSession,
  optionId: string,
  setting: SectionSetting,
  previous: OptionMeasurements | undefined,
): OptionMeasurements {
  const solid = session.solids.getSolid(optionId);
  const roomNames = session.getDocument().options.get(optionId)?.roomNames;
  const source = { solid, version: solid.version, setting, roomNames };
  if (previous && shallow(previous.source, source)) return previous;

  const isSameSolid = previous?.source.solid === solid && previous.source.version === solid.version;
  const levels = isSameSolid ? previous.levels : listLevels(solid);
  return {
    source,
    cutArea: sectionOf(solid, setting).area,
    rooms: setting.axis === 'z' ? findRooms(solid, setting.offset, roomNames) : [],
    levels,
    planHeights: listPlanHeights(solid, levels, session.getDocument().scene.units),
  };
}

function updateMeasurements(session: EditorSession): void {
  const setting = getActiveSetting(session);
  if (!setting) return;
  getMeasurementStore(session).setState((previous) => {
    const bounds = getModelBounds(session);
    const hasSameBounds =
      shallow(bounds.min, previous.bounds.min) && shallow(bounds.max, previous.bounds.max);
    const byOptionId = new Map(
      listShownOptionIds(session).map((id) => [
        id,
        measureOption(session, id, setting, previous.byOptionId.get(id)),
      ]),
    );
    if (hasSameBounds && shallow(previous.byOptionId, byOptionId)) return previous;
    return { bounds: hasSameBounds ? previous.bounds : bounds, byOptionId };
  });
}

/** Keeps rooms, levels and the cut area current: on every frame for a small model, less often for a large one. */
export function attachMeasurements(session: EditorSession): () => void {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  let lastDurationMs = 0;

  function runUpdate(): void {
    const startTime = performance.now();
    timeoutId = undefined;
    updateMeasurements(session);
    // An update that found nothing changed says little about the next one, so the estimate decays gradually.
    lastDurationMs = Math.max(performance.now() - startTime, lastDurationMs / 2);
  }

  function requestUpdate(): void {
    if (getActiveSetting(session)) timeoutId ??= setTimeout(runUpdate, lastDurationMs * PAUSE_RATIO);
  }

  requestUpdate();
  const cleanups = [
    session.subscribeToFrameRequests(requestUpdate),
    getMeasurementStore(session).subscribe(session.requestFrame),
    () => clearTimeout(timeoutId),
  ];
  return () => cleanups.forEach((cleanup) => cleanup());
}
