import { createFrame, createTransform, multiplyTransforms } from '@basswood/core/math';
import type { Ring, Transform, Vec2, Vec3 } from '@basswood/core/math';
import type { Volume, VolumeKind } from '@basswood/core/records';

export interface TestBuilding {
  name: string;
  seed: number;
  volumes: Volume[];
  /** Finished-floor heights. */
  levels: number[];
  /** Ids of typical volumes to drag, by label. */
  edits: Record<string, string>;
}

export type TestVolumeFields = Partial<Volume> & {
  /** Shorthand for an upright `transform`, with `angle` in radians. */
  position?: Vec3;
  angle?: number;
  /** Shorthand for `dims`. With a `profile`, only the height is used. */
  size?: Vec3;
};

let nextVolumeNumber = 1;

/** Returns a unit cube at the origin with a unique id, except where `fields` say otherwise. */
export function createTestVolume({
  position = [0, 0, 0],
  angle = 0,
  size = [1, 1, 1],
  ...fields
}: TestVolumeFields = {}): Volume {
  const { profile, componentType } = fields;
  const [x, y] = profile ? [measureExtent(profile, 0), measureExtent(profile, 1)] : size;
  const solidKind = profile ? 'extrusion' : 'box';
  return {
    id: `volume-${nextVolumeNumber++}`,
    optionId: fields.kind === 'context' ? null : 'option-1',
    kind: componentType ? 'component' : solidKind,
    componentType: null,
    transform: createTransform(position, angle),
    dims: { x, y, z: size[2] },
    profile: null,
    csgOp: 'add',
    gluedTo: [],
    programType: null,
    locked: fields.kind === 'context',
    updatedBy: 'generator',
    updatedAt: '2025-01-01T00:00:00.000Z',
    ...fields,
  };
}

function measureExtent(profile: Ring, axisIndex: 0 | 1): number {
  const coordinates = profile.map((point) => point[axisIndex]);
  return Math.max(...coordinates) - Math.min(...coordinates);
}

/** Returns a rotation by `angle` radians about X. */
export function createTilt(angle: number): Transform {
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  return createFrame([0, 0, 0], [1, 0, 0], [0, cosine, sine], [0, 0 - sine, cosine]);
}

/** Returns an upright transform at `position` within `frame`. */
export function createChildTransform(frame: Transform, position: Vec3, angle = 0): Transform {
  // Adding 0 turns -0, which JSON does not preserve, into 0.
  return multiplyTransforms(frame, createTransform(position, angle)).map((element) => element + 0);
}

export function createRectangle(x: number, y: number, width: number, depth: number): Ring {
  return [
    [x, y],
    [x + width, y],
    [x + width, y + depth],
    [x, y + depth],
  ];
}

export interface WallPlacement {
  frame: Transform;
  base: number;
  height: number;
  thickness: number;
}

/** Collects volumes with the ids v0, v1, … */
export class VolumeListBuilder {
  readonly volumes: Volume[] = [];

  addVolume(kind: VolumeKind, transform: Transform, size: Vec3, fields?: Partial<Volume>): Volume {
    const volume = createTestVolume({ id: `v${this.volumes.length}`, kind, transform, size, ...fields });
    this.volumes.push(volume);
    return volume;
  }

  addCut(transform: Transform, size: Vec3): Volume {
    return this.addVolume('box', transform, size, { csgOp: 'subtract' });
  }

  addExtrusion(transform: Transform, profile: Ring, height: number, fields?: Partial<Volume>): Volume {
    return this.addVolume('extrusion', transform, [0, 0, height], {
      profile: structuredClone(profile),
      ...fields,
    });
  }

  /** The wall's thickness lies to the left of the line from `start` to `end`. */
  addWall(start: Vec2, end: Vec2, { frame, base, height, thickness }: WallPlacement): Volume {
    const deltaX = end[0] - start[0];
    const deltaY = end[1] - start[1];
    const transform = createChildTransform(frame, [...start, base], Math.atan2(deltaY, deltaX));
    return this.addVolume('wall', transform, [Math.hypot(deltaX, deltaY), thickness, height]);
  }

  /** Adds walls round a counter-clockwise `outline`, flush outside and overlapping at the corners. */
  addWallRing(outline: Ring, placement: WallPlacement): Volume[] {
    return outline.map((start, index) =>
      this.addWall(start, outline[(index + 1) % outline.length], placement),
    );
  }

  /** Adds a cut exactly as thick as `host`, so that it is flush with both faces. */
  addOpening(host: Volume, offset: number, sill: number, width: number, height: number): Volume {
    return this.addCut(createChildTransform(host.transform, [offset, 0, sill]), [width, host.dims.y, height]);
  }
}

export const SLAB_THICKNESS = 0.3;
export const EXTERIOR_THICKNESS = 0.3;
export const PARTITION_THICKNESS = 0.12;
