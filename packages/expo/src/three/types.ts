import type { CameraPose } from '@basswood/core/camera';
import type { DisplayChunk, OptionSolid } from '@basswood/core/kernel';
import type { Bounds } from '@basswood/core/math';
import type { SceneDocument } from '@basswood/core/records';
import type { Camera, Object3D, Plane } from 'three';
import type { EditorState, PaneRole } from '~/store/editor-store';

/** What one pane shows, apart from how it is viewed. */
export interface FrameContent {
  document: SceneDocument;
  state: EditorState;
  role: PaneRole;
  optionId: string;
  solid: OptionSolid;
  /** False while a large solid is still opening. Calling `solid.display()` then would block the thread. */
  isSolidReady: boolean;
  /** The chunks of `solid` that are evaluated so far. */
  chunks: readonly DisplayChunk[];
  /** Encloses the design, its context and its references. Null in an empty scene. */
  sceneBounds: Bounds | null;
  /** Increases when an imported reference changes. */
  referenceVersion: number;
}

export interface Frame extends FrameContent {
  pose: CameraPose;
  camera: Camera;
  /** In layout points. */
  width: number;
  height: number;
}

export interface LayerContext {
  /** Assign this array to the `clippingPlanes` of each material that a section cuts. It is updated in place. */
  clippingPlanes: Plane[];
  maxTextureSize: number;
}

/** A part of the three scene, in scene metres with Z up. */
export interface ViewportLayer {
  object: Object3D;
  /** Runs before every frame, so it compares its inputs by identity or version and returns early. */
  update(frame: Frame): void;
  /** Frees every geometry, material and texture of the layer. */
  dispose(): void;
}
