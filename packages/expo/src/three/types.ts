import type { OptionSolid } from '@basswood/core/kernel';
import type { SceneDocument } from '@basswood/core/records';
import type { Camera, Object3D, Plane } from 'three';
import type { EditorState, PaneRole } from '~/store/editor-store';
import type { CameraPose } from './camera/camera-pose';

/** Everything that one frame of one pane shows. */
export interface Frame {
  document: SceneDocument;
  state: EditorState;
  role: PaneRole;
  optionId: string;
  solid: OptionSolid;
  /** False while a large solid is still opening. Calling `solid.display()` then would block the thread. */
  isSolidReady: boolean;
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
