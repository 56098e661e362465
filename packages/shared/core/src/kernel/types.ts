import type { Bounds, Plane, Ray, Ring, Transform, Vec3 } from '../math';
import type { FaceId, Volume } from '../records';

export interface SolidPatch {
  put?: readonly Volume[];
  remove?: readonly string[];
}

/** A volume with its glue resolved. It keeps its identity until the record or its world placement changes. */
export interface PlacedVolume {
  volume: Volume;
  world: Transform;
  bounds: Bounds;
}

/**
 * `body` takes the volume's color; `trim` is a frame, leg or pillow; `glass` is translucent and casts no
 * shade.
 */
export type Finish = 'body' | 'trim' | 'glass';

/** One prism of a component: `profile` swept from 0 to `height`, placed in the component's local frame. */
export interface ComponentPart {
  transform: Transform;
  profile: Ring;
  height: number;
  finish: Finish;
}

export type DisplayLayer = 'solid' | 'component' | 'glass' | 'context';

/** Geometry that uploads as a whole. A chunk is immutable: a change replaces the object. */
export interface DisplayChunk {
  layer: DisplayLayer;
  /** `positions` and `edges` are relative to this point, which keeps float32 precise far from the origin. */
  origin: Vec3;
  bounds: Bounds;
  positions: Float32Array;
  normals: Float32Array;
  indices: Uint16Array | Uint32Array;
  /**
   * The vertex count of each convex polygon. Its vertices are consecutive, counter-clockwise from outside.
   */
  polygonSizes: Uint16Array;
  /** Two points per visible edge: no triangle diagonals and no seams between flush volumes. */
  edges: Float32Array;
  /** Consecutive ranges of vertices and triangles, in buffer order. */
  surfaces: readonly DisplaySurface[];
}

export interface DisplaySurface {
  /** The volume whose face this is; a face that a cut made belongs to the cut. */
  ownerId: string;
  face: FaceId;
  /** The add volume whose material lies behind the surface, and gives it its color. */
  bodyId: string;
  finish: Finish;
  vertexCount: number;
  triangleCount: number;
}

export interface SolidDisplay {
  chunks: readonly DisplayChunk[];
}

export interface TriangleMesh {
  positions: Float64Array;
  indices: Uint32Array;
}

export interface QueryFilter {
  /** Ignores what this plane hides. A ray that enters the solid through the cut hits the section fill. */
  clip?: Plane | null;
  /** Answers as if these volumes were absent: an excluded cut or door leaves no opening. */
  excludeIds?: ReadonlySet<string>;
}

export interface SolidHit {
  point: Vec3;
  /** Points out of the solid. */
  normal: Vec3;
  distance: number;
  /** As `DisplaySurface.ownerId`. May be a component or context. */
  volumeId: string;
  /** Null on the section fill. */
  face: FaceId | null;
  bodyId: string;
}

export interface SnapFeatures {
  corners: { point: Vec3; volumeId: string }[];
  /** Whole straight edges, never fragments, so that their midpoints are meaningful. */
  edges: { start: Vec3; end: Vec3; volumeId: string }[];
}

/** A convex polygon of a slice, counter-clockwise about the plane's normal. */
export interface SliceFill {
  volumeId: string;
  layer: DisplayLayer;
  /** World coordinates: x, y, z for each corner. */
  points: ArrayLike<number>;
}

/**
 * The union of an option's add volumes minus its cuts, with components and context beside it. Surfaces
 * are evaluated lazily: `apply`, `slice` and the volume look-ups never build display geometry.
 */
export interface OptionSolid {
  /** Increases on every `apply`. */
  readonly version: number;
  /** Volumes that are invalid or could not be evaluated, with the reason for each in the user's words. */
  readonly failures: ReadonlyMap<string, string>;

  apply(patch: SolidPatch): void;
  /**
   * Evaluates pending surfaces until `shouldYield` returns true, and returns the fraction done, from 0 to 1.
   * A small edit is always finished in one call, so that a drag never lags.
   */
  advanceEvaluation(shouldYield: () => boolean): number;
  /**
   * Evaluates nothing. Returns what is ready of a first evaluation, and after that the last complete display.
   */
  getReadyDisplay(): SolidDisplay;
  /** Brings triangles, normals, owners and edges up to date. */
  display(): SolidDisplay;

  getPlacedVolume(id: string): PlacedVolume | undefined;
  listPlacedVolumes(): PlacedVolume[];
  /** Returns the volumes that are glued directly to `hostId`. */
  listGluedVolumes(hostId: string): PlacedVolume[];
  findVolumesInBounds(bounds: Bounds): PlacedVolume[];
  /**
   * Returns the old and new bounds of everything changed after `version`, or null when that is no longer
   * known.
   */
  listChangedBounds(version: number): Bounds[] | null;
  /** Returns the bounds of the add volumes and components, or null when there are none. */
  getBounds(): Bounds | null;

  castRay(ray: Ray, filter?: QueryFilter): SolidHit | null;
  containsPoint(point: Vec3): boolean;
  findSnapFeatures(center: Vec3, radius: number, filter?: QueryFilter): SnapFeatures;
  /**
   * Fills of the `solid` layer are disjoint, and those of one volume are consecutive. A plane that lies on a
   * face cuts just on the side that its normal points to.
   */
  slice(plane: Plane, filter?: Pick<QueryFilter, 'excludeIds'>): SliceFill[];
  /** In m³, without components and context. */
  measureVolume(): number;
  estimateMemoryBytes(): number;

  /** Returns the welded, closed, outward-facing union minus cuts. */
  toMesh(): TriangleMesh;
  /** Returns one add volume with its cuts applied, or one component or context volume, as a closed mesh. */
  toVolumeMesh(id: string): TriangleMesh;
}

/** The evaluated solid of each option, with its context, kept in step with the document. */
export interface OptionSolids {
  getSolid(optionId: string): OptionSolid;
  /**
   * Shows `patch` on top of the document, in place of the option's previous preview. Null ends the preview.
   */
  setPreview(optionId: string, patch: SolidPatch | null): void;
  /** Called after any solid changes, on each step of a drag too. */
  subscribe(listener: () => void): () => void;
}
