import type { Plane, Vec3 } from '@basswood/core/math';
import type { ToolId } from '@basswood/core/records';
import { createStore, type StoreApi } from 'zustand';

export type PanelId =
  | 'inspector'
  | 'volumes'
  | 'options'
  | 'program'
  | 'section'
  | 'sun'
  | 'map'
  | 'import'
  | 'export'
  | 'revisions'
  | 'share'
  | 'participants';

export type PaneRole = 'single' | 'before' | 'after';

export interface Comparison {
  beforeOptionId: string;
  afterOptionId: string;
  mode: 'model' | 'changes' | 'sunHours';
  /** The pane that fills the screen on its own, or null to show both. */
  maximizedPane: 'before' | 'after' | null;
}

/** One person's view of an open scene. None of it is shared or enters undo. */
export interface EditorState {
  optionId: string;
  tool: ToolId | null;
  selection: readonly string[];
  panel: PanelId | null;
  comparison: Comparison | null;
  isWalking: boolean;
  isPlanView: boolean;
  /** Hides everything on the side that its normal points to, for display and for picking. */
  clipPlane: Plane | null;
  /** A unit vector toward the sun, or null for the fixed light. With `z <= 0` there are no shadows. */
  sunDirection: Vec3 | null;
  /** Turns the model white, so that only the sun-hours overlay has color. */
  isSunHoursVisible: boolean;
  gridOrigin: Vec3;
  /** Radians about Z. */
  gridAngle: number;
}

export type EditorStore = StoreApi<EditorState>;

export function createEditorStore(optionId: string): EditorStore {
  return createStore<EditorState>(() => ({
    optionId,
    tool: null,
    selection: [],
    panel: null,
    comparison: null,
    isWalking: false,
    isPlanView: false,
    clipPlane: null,
    sunDirection: null,
    isSunHoursVisible: false,
    gridOrigin: [0, 0, 0],
    gridAngle: 0,
  }));
}

export function getPaneOptionId({ comparison, optionId }: EditorState, role: PaneRole): string {
  if (!comparison || role === 'single') return optionId;
  return role === 'before' ? comparison.beforeOptionId : comparison.afterOptionId;
}
