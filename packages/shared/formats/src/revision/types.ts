import type { Vec3 } from '@basswood/core/math';
import type { ComponentType, Revision, Volume, VolumeKind } from '@basswood/core/records';

// Unity's serializer reads no nulls, maps or arrays directly inside arrays, so payloads have none.
// Lengths are in metres, with Z up.

export const PAYLOAD_SCHEMA = 1;

export interface PayloadMesh {
  /** x, y and z for each vertex. */
  vertices: number[];
  /** Three vertex indices for each triangle, counter-clockwise from outside. */
  triangles: number[];
}

/** A planar polygon. The outer loop comes first, counter-clockwise from outside. */
export interface PayloadFace {
  loops: { indices: number[] }[];
}

/** x and y for each corner. An outer loop is counter-clockwise, and a hole is clockwise. */
export interface PayloadLoop {
  points: number[];
}

/** `loops` swept by `height` along `xAxis × yAxis`. */
export interface PayloadPrism {
  origin: Vec3;
  xAxis: Vec3;
  yAxis: Vec3;
  height: number;
  loops: PayloadLoop[];
}

/** Every point lies on the wall's center plane. `start` and `end` are at its base. */
export interface PayloadWall {
  start: Vec3;
  end: Vec3;
  height: number;
  thickness: number;
  openings: { from: Vec3; to: Vec3 }[];
}

export interface PayloadFloor {
  top: number;
  thickness: number;
  loops: PayloadLoop[];
}

/** `faces`, `prism`, `wall` and `floor` are given only where they reproduce the mesh. */
export interface RevisionObject extends PayloadMesh {
  id: string;
  name: string;
  /** `mesh` is pushed geometry that no volume can represent. */
  kind: VolumeKind | 'mesh';
  componentType: ComponentType | '';
  programType: string;
  color: string;
  faces: PayloadFace[];
  prism?: PayloadPrism;
  wall?: PayloadWall;
  floor?: PayloadFloor;
}

export interface RevisionStroke {
  points: number[];
  color: string;
  width: number;
}

export interface PullPayload {
  schema: typeof PAYLOAD_SCHEMA;
  sceneId: string;
  number: number;
  optionName: string;
  objects: RevisionObject[];
  strokes: RevisionStroke[];
}

export interface RevisionSummary extends Pick<Revision, 'number' | 'source' | 'createdAt'> {
  /** The name of the published option, or of the host that pushed. */
  title: string;
  authorName: string;
}

export interface PushReport {
  number: number;
  volumeCount: number;
  meshCount: number;
}

export interface RevisionContents {
  /** The editable records, cuts included. An object has the id of its add volume. */
  volumes: Volume[];
  objects: RevisionObject[];
  strokes: RevisionStroke[];
}
