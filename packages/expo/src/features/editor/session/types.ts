import type { OptionSolids, SolidHit } from '@basswood/core/kernel';
import type { Bounds, Plane, Ray, Vec3 } from '@basswood/core/math';
import type { Edit, SceneDocument } from '@basswood/core/records';
import type { ReferenceHit } from '@basswood/core/tools';
import type { SceneClient, SubmitOptions } from '@basswood/sync/client';
import type { ComponentType } from 'react';
import type { StoreApi } from 'zustand';
import type { EditorStore, PanelId } from '~/store/editor-store';
import type { CameraRig } from '~/three/camera/camera-rig';
import type { LayerContext, ViewportLayer } from '~/three/types';

/** The visible imported models and images of an option. */
export interface ReferenceGeometry {
  /** Increases when a reference loads, moves, hides or is removed. */
  getVersion(): number;
  getBounds(optionId: string): Bounds | null;
  castRay(optionId: string, ray: Ray, clipPlane: Plane | null): ReferenceHit | null;
  /** Returns nine world coordinates per triangle, for models only. */
  listTriangles(optionId: string): { referenceId: string; positions: Float32Array }[];
}

/** The nearest visible surface along `ray`. At most one of `solidHit` and `referenceHit` is set. */
export interface PickResult {
  ray: Ray;
  optionId: string;
  solidHit: SolidHit | null;
  referenceHit: ReferenceHit | null;
  /** The hit point, or else the point on the ground, or null for the sky. */
  point: Vec3 | null;
}

/** While set, viewport taps go to `onTap` instead of the tool, drags orbit, and `hint` is shown. */
export interface TapHandler {
  hint: string;
  onTap(pick: PickResult): void;
}

/** One open scene. It is imperative, so that a drag or an orbit re-renders no React tree. */
export interface EditorSession {
  sceneId: string;
  userId: string;
  client: SceneClient;
  store: EditorStore;
  solids: OptionSolids;
  /** Shared by both Compare panes. */
  camera: CameraRig;
  references: ReferenceGeometry | null;
  tapHandler: StoreApi<TapHandler | null>;
  getDocument(): SceneDocument;
  /** Returns false, and shows the reason in a toast, when the edits are refused. */
  submitEdits(edits: readonly Edit[], options: SubmitOptions): boolean;
  /** Switches this person's option. An editor's choice is saved as what the scene next opens with. */
  switchOption(optionId: string): void;
  pickSurface(optionId: string, ray: Ray): PickResult;
  /** Needed only after a change outside the document, `store`, `solids` and `camera`. */
  requestFrame(): void;
  subscribeToFrameRequests(listener: () => void): () => void;
  dispose(): void;
}

/** What a feature adds to the editor. */
export interface EditorFeature {
  panels?: Partial<Record<PanelId, ComponentType>>;
  /** Runs when the scene opens, and returns its cleanup. */
  attach?(session: EditorSession): () => void;
  /** Runs once for each pane's GL context. */
  createLayers?(session: EditorSession, context: LayerContext): ViewportLayer[];
  /** Rendered over each pane, where `usePane` and `WorldAnchor` are available. */
  PaneOverlay?: ComponentType;
  /** Rendered once, over the whole editor. */
  ScreenOverlay?: ComponentType;
}
