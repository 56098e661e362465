import type { OptionSolid, SolidPatch } from '../kernel/types';
import type { Plane, Ray, Vec3 } from '../math';
import type { Edit, SceneDocument, ToolId } from '../records';

/** One sample of a finger, mouse or controller. */
export interface ToolPointer {
  ray: Ray;
  /** The pick tolerance at a distance along `ray` is `radiusAtOrigin + radiusPerMetre * distance`. */
  radiusAtOrigin: number;
  radiusPerMetre: number;
  /** Alt: suspends snapping. */
  isSnapSuspended: boolean;
  /** Shift: adds to the selection. */
  isAdditive: boolean;
}

export interface ReferenceHit {
  referenceId: string;
  point: Vec3;
  normal: Vec3;
  distance: number;
}

/** The ground grid: its origin, its rotation about Z in radians, and its step in metres. */
export interface Grid {
  origin: Vec3;
  angle: number;
  step: number;
}

/** What the tools need from the app, or from a test. */
export interface ToolHost {
  userId: string;
  createId(): string;
  getTimestamp(): string;
  getDocument(): SceneDocument;
  getOptionId(): string;
  /** Returns the current option's solid, which includes the last `setPreview`. */
  getSolid(): OptionSolid;
  getClipPlane(): Plane | null;
  getGrid(): Grid;
  alignGrid(origin: Vec3, angle: number): void;
  /** Returns the length, in metres, that a move handle at `point` needs in order to be easy to grab. */
  getHandleLength(point: Vec3): number;
  castReferenceRay(ray: Ray): ReferenceHit | null;
  getSelection(): readonly string[];
  setSelection(volumeIds: readonly string[]): void;
  /** Shows `patch` on top of the document, in place of the previous preview. Null removes it. */
  setPreview(patch: SolidPatch | null): void;
  /** Applies `edits` as one undo step. Returns false, and tells the user why, when they are refused. */
  submitEdits(edits: Edit[], label: string): boolean;
  reportRefusal(reason: string): void;
}

/** The input side of the tools, shared by finger, mouse and controller. */
export interface ToolInput {
  setTool(toolId: ToolId | null): void;
  /** Returns true when the tool captures the pointer. Otherwise a drag orbits and a tap calls `handleTap`. */
  handlePointerDown(pointer: ToolPointer): boolean;
  /** Called for a captured pointer, and for a hovering mouse or controller. */
  handlePointerMove(pointer: ToolPointer): void;
  handlePointerUp(pointer: ToolPointer): void;
  handleTap(pointer: ToolPointer): void;
  /** The mouse has left the viewport: removes what was shown under it. */
  handlePointerLeave(): void;
  /** A second finger: rolls back the captured pointer's drag. */
  cancelPointer(): void;
  /** Escape: drops the unfinished gesture. Returns false when there is none. */
  cancelGesture(): boolean;
}
