import type { ViewSize } from '@basswood/core/camera';
import type { Section } from '@basswood/core/records';
import { PLAN_CUT_HEIGHT, type Room } from '@basswood/core/section';
import { createStore } from 'zustand/vanilla';
import { defineSessionValue } from '~/features/editor/session/session-value';
import type { EditorSession } from '~/features/editor/session/types';
import type { EditorState } from '~/store/editor-store';

export type SectionSetting = Omit<Section, 'sceneId'>;

const DEFAULT_SETTING: SectionSetting = {
  axis: 'z',
  offset: PLAN_CUT_HEIGHT,
  enabled: false,
  flipped: false,
  turn: 0,
};

export interface SectionState {
  /** This person's section. It starts as the scene's saved one, and never follows another person's. */
  ownSetting: SectionSetting;
  /** False until the scene has a saved section or this person has placed one. */
  isPlaced: boolean;
  /** Replaces `ownSetting` during plan view, and is never saved. */
  planSetting: SectionSetting | null;
  /** True for "Look straight on" and for plan view. */
  isStraightOn: boolean;
  roomBeingNamed: { optionId: string; room: Room } | null;
  /** The size of a pane, to which a straight-on view is fitted. */
  paneSize: ViewSize;
}

export const getSectionStore = defineSessionValue((session) => {
  const { section } = session.getDocument();
  const { axis, offset, enabled, flipped, turn } = section ?? DEFAULT_SETTING;
  return createStore<SectionState>(() => ({
    ownSetting: { axis, offset, enabled, flipped, turn },
    isPlaced: section !== null,
    planSetting: null,
    isStraightOn: false,
    roomBeingNamed: null,
    paneSize: { width: 1, height: 1 },
  }));
});

export function selectSetting({ planSetting, ownSetting }: SectionState): SectionSetting {
  return planSetting ?? ownSetting;
}

/** The border and handle give way to a tool, and to another panel's own guides, such as the sun's. */
export function selectIsPlaneShown({ panel, tool }: EditorState): boolean {
  return (panel === null && tool === null) || panel === 'section';
}

/** Returns the setting that cuts the model now, or null when nothing is cut. */
export function getActiveSetting(session: EditorSession): SectionSetting | null {
  return session.store.getState().clipPlane ? selectSetting(getSectionStore(session).getState()) : null;
}
