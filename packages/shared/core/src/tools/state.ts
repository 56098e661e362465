import type { VolumeChanges } from '../editing';
import type { Edit, Range, ToolId } from '../records';
import type { SnapScene } from '../snapping';
import type { Dimension, Handle, ToolAction, ToolFeedback } from './feedback';
import type { ToolSettings } from './settings';
import type { ToolHost, ToolPointer } from './types';

export interface DimensionInput extends Omit<Dimension, 'text' | 'isEditable'> {
  range: Range;
  /** Absent when the dimension can only be read. */
  onEnter?(value: number): ToolState;
}

export interface ActionInput extends ToolAction {
  onRun(): ToolState;
}

/** The result of a gesture so far. Its dimensions and actions stay on offer just after it is committed. */
export interface Draft {
  /** Names the undo step. */
  label: string;
  changes: VolumeChanges;
  otherEdits?: Edit[];
  /** What the gesture is about, which becomes the selection. */
  subjectIds?: string[];
  dimensions?: DimensionInput[];
  followUpActions?: ActionInput[];
  litFace?: ToolFeedback['litFace'];
}

type StateFeedback = Pick<
  ToolFeedback,
  'activeHandleId' | 'outlines' | 'snap' | 'litFace' | 'draftStroke' | 'erasedStrokeIds'
>;

/**
 * One immutable step of a tool. Each handler returns the next state, so rolling a drag back is only going back to
 * an earlier one. Handlers see the solid without the preview.
 */
export interface ToolState extends Partial<StateFeedback> {
  hint: string;
  /** No gesture is under way. */
  isIdle?: boolean;
  /** Everything so far has been submitted, so there is nothing to cancel. */
  isCommitted?: boolean;
  draft?: Draft | null;
  dimensions?: DimensionInput[];
  actions?: ActionInput[];
  /** A function, because handles follow the selection and the zoom. */
  listHandles?(): Handle[];
  onHover?(pointer: ToolPointer): ToolState;
  /** Returns null to leave the pointer to the camera. */
  onPress?(pointer: ToolPointer): ToolState | null;
  onDrag?(pointer: ToolPointer): ToolState;
  /** True when a drag to `pointer` would snap to the same result. It sees the preview, and saves rebuilding it. */
  isSameAt?(pointer: ToolPointer): boolean;
  onRelease?(): ToolState;
  /** Called before another tool is picked, to keep what has been drawn. */
  onLeave?(): void;
  /** Called after an undo or a colleague's edit. Returns null to stay in this state. */
  onDocumentChange?(): ToolState | null;
}

export interface ToolContext {
  host: ToolHost;
  getScene(): SnapScene;
  getSettings(): ToolSettings;
  changeSettings(changes: Partial<ToolSettings>): void;
  /** Returns the idle state of the current tool. */
  reset(): ToolState;
  switchTool(toolId: ToolId | null): ToolState;
  /** Submits `draft` as one undo step, and returns the idle state. */
  commit(draft: Draft): ToolState;
}
