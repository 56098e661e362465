import type { Vec3 } from '../math';
import type { SketchStroke } from '../records';
import type { Segment } from '../shapes';
import type { Snap } from '../snapping';

export interface Dimension {
  id: string;
  label: string;
  /** A length is in metres and an angle in degrees. */
  kind: 'length' | 'angle' | 'count';
  value: number;
  /** `value` in the scene's units. */
  text: string;
  /**
   * Equivalent edges that show this dimension; a view labels whichever it sees best. With none, the label belongs
   * beside the actions, because in the model it would cover the next point to tap.
   */
  segments: Segment[];
  isEditable: boolean;
}

export interface Handle {
  id: string;
  kind: 'face' | 'corner' | 'arrow' | 'turn';
  point: Vec3;
  /** A face's normal, or where an arrow points. */
  direction?: Vec3;
  /** Where an arrow starts, or the centre of a turn. */
  origin?: Vec3;
}

export type ActionId = 'done' | 'cancel' | 'through' | 'switchFace' | 'repeat' | 'turn';

export interface ToolAction {
  id: ActionId;
  label: string;
}

/** Everything that a view shows for the tools, as plain data in world space. */
export interface ToolFeedback {
  /** What to do next, in one line. */
  hint: string;
  /** True from the start of a gesture until it is finished or cancelled. */
  isBusy: boolean;
  /** The first is the one that typing a number sets. */
  dimensions: Dimension[];
  actions: ToolAction[];
  handles: Handle[];
  activeHandleId: string | null;
  /** Polylines that outline what is being drawn or measured. */
  outlines: Vec3[][];
  snap: Snap | null;
  /** The corners of the face that a release would glue to, or that a press would pull. */
  litFace: Vec3[] | null;
  /** The volumes that the gesture creates or reshapes. */
  draftIds: readonly string[];
  draftStroke: Pick<SketchStroke, 'points' | 'color' | 'width'> | null;
  erasedStrokeIds: readonly string[];
}
