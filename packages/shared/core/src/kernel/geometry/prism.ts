import type { Ring, Transform } from '../../math';
import type { Volume } from '../../records';
import { createEmptyBox, expandBox, type Box } from './box';
import {
  createAxisPlanes,
  createOrientedBox,
  IDENTITY,
  measureWorldBox,
  type OrientedBox,
  type PlaneList,
} from './frame';
import {
  createRectangleProfile,
  getProfile,
  type ConvexPart,
  type Profile,
  type ProfileSide,
} from './profile';
import type { PlaneFrame } from './tagged-polygon';

type PrismShape = Pick<Volume, 'dims' | 'profile' | 'holes'>;

/** A convex part of a prism, in world space. */
export interface Piece {
  /** The bottom, the top, then one plane for each edge of the profile's part with the same index. */
  planes: PlaneList;
  orientedBox: OrientedBox;
  /** In m³. */
  volume: number;
}

function measureOutlineBox(outline: Ring, height: number, world: Transform): Box {
  const box = createEmptyBox();
  for (let index = 0; index < outline.length; index++) {
    const { 0: x, 1: y } = outline[index];
    expandBox(
      box,
      world[0] * x + world[4] * y + world[12],
      world[1] * x + world[5] * y + world[13],
      world[2] * x + world[6] * y + world[14],
    );
  }
  for (let axis = 0; axis < 3; axis++) {
    const sweep = world[8 + axis] * height;
    box[sweep < 0 ? axis : axis + 3] += sweep;
  }
  return box;
}

/**
 * A profile swept along local Z and placed in the world. Only its boxes are computed before they are needed.
 */
export class Prism {
  readonly shape: PrismShape;
  readonly world: Transform;
  readonly localBox: Box;
  readonly box: Box;
  private readonly orientedBox: OrientedBox;
  private axisPlanes: PlaneList | null = null;
  private pieces: Piece[] | null = null;

  constructor(shape: PrismShape, world: Transform) {
    const { dims, profile } = shape;
    this.shape = shape;
    this.world = world;
    this.localBox = profile
      ? measureOutlineBox(profile, dims.z, IDENTITY)
      : [0, 0, 0, dims.x, dims.y, dims.z];
    this.orientedBox = createOrientedBox(world, this.localBox);
    this.box = profile ? measureOutlineBox(profile, dims.z, world) : measureWorldBox(this.orientedBox);
  }

  getProfile(): Profile {
    const { dims, profile, holes } = this.shape;
    // A rectangle is cheaper to create again than to keep for thousands of boxes.
    return profile ? getProfile(profile, holes ?? null) : createRectangleProfile(dims.x, dims.y);
  }

  getAxisPlanes(): PlaneList {
    return (this.axisPlanes ??= createAxisPlanes(this.world));
  }

  getPieces(): Piece[] {
    return (this.pieces ??= this.shape.profile
      ? this.getProfile().parts.map((part) => this.createPartPiece(part))
      : [this.createBoxPiece()]);
  }

  /** Returns the plane at the local height `z`, in which (u, v) are the local x and y. */
  createLevelFrame(z: number): PlaneFrame {
    const { world } = this;
    // prettier-ignore
    return {
      originX: world[12] + world[8] * z,
      originY: world[13] + world[9] * z,
      originZ: world[14] + world[10] * z,
      ux: world[0], uy: world[1], uz: world[2],
      vx: world[4], vy: world[5], vz: world[6],
    };
  }

  /** Returns the plane of a side, in which u runs along the side and v is the local z. */
  createSideFrame({ x, y, directionX, directionY }: ProfileSide): PlaneFrame {
    const { world } = this;
    const { 0: xx, 1: xy, 2: xz, 4: yx, 5: yy, 6: yz } = world;
    return {
      originX: world[12] + xx * x + yx * y,
      originY: world[13] + xy * x + yy * y,
      originZ: world[14] + xz * x + yz * y,
      ux: xx * directionX + yx * directionY,
      uy: xy * directionX + yy * directionY,
      uz: xz * directionX + yz * directionY,
      vx: world[8],
      vy: world[9],
      vz: world[10],
    };
  }

  private createBoxPiece(): Piece {
    const axes = this.getAxisPlanes();
    const { dims } = this.shape;
    // prettier-ignore
    const planes = [
      -axes[8], -axes[9], -axes[10], -axes[11],
      axes[8], axes[9], axes[10], axes[11] + dims.z,
      -axes[4], -axes[5], -axes[6], -axes[7],
      axes[0], axes[1], axes[2], axes[3] + dims.x,
      axes[4], axes[5], axes[6], axes[7] + dims.y,
      -axes[0], -axes[1], -axes[2], -axes[3],
    ];
    return { planes, orientedBox: this.orientedBox, volume: dims.x * dims.y * dims.z };
  }

  private createPartPiece({ polygon, minX, minY, maxX, maxY }: ConvexPart): Piece {
    const axes = this.getAxisPlanes();
    const height = this.shape.dims.z;
    const planes = [-axes[8], -axes[9], -axes[10], -axes[11], axes[8], axes[9], axes[10], axes[11] + height];
    let area = 0;
    for (let index = 0; index < polygon.length; index += 3) {
      const next = (index + 3) % polygon.length;
      const deltaX = polygon[next] - polygon[index];
      const deltaY = polygon[next + 1] - polygon[index + 1];
      const length = Math.sqrt(deltaX * deltaX + deltaY * deltaY);
      area += (polygon[index] - minX + deltaX / 2) * deltaY;
      const normalX = deltaY / length;
      const normalY = -deltaX / length;
      planes.push(
        normalX * axes[0] + normalY * axes[4],
        normalX * axes[1] + normalY * axes[5],
        normalX * axes[2] + normalY * axes[6],
        normalX * (axes[3] + polygon[index]) + normalY * (axes[7] + polygon[index + 1]),
      );
    }
    return {
      planes,
      orientedBox: createOrientedBox(this.world, [minX, minY, 0, maxX, maxY, height]),
      volume: area * height,
    };
  }
}
