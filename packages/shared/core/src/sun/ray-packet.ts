import type { Vec3 } from '../math';
import { splitNode, UNITS_PER_METRE, type OccluderNode } from './occluder-tree';

const MAX_PACKET_SIZE = 32;
const SLOPE_BUCKET_COUNT = 128;

/**
 * Consecutive upward directions in one quadrant, which traverse the tree together from one origin. A set of
 * its rays is a bit mask.
 */
export interface RayPacket {
  directions: Vec3[];
  /** For each axis, whether the rays travel toward greater coordinates. */
  isAscending: boolean[];
  /** See `createSlopeMasks`. `xy` has X as its first axis and Y as its second. */
  slopeMasks: Record<'xy' | 'xz' | 'yx' | 'yz' | 'zx' | 'zy', Int32Array>;
}

/** Receives a polygon whose bounds the rays of `rayMask` may hit, and returns the rays to stop tracing. */
export type LeafVisitor = (leaf: OccluderNode, packet: RayPacket, origin: Vec3, rayMask: number) => number;

/** Entry `k` has the rays for which `first / (first + second)` is at least `k / SLOPE_BUCKET_COUNT`. */
function createSlopeMasks(directions: readonly Vec3[], firstAxis: number, secondAxis: number): Int32Array {
  const masks = new Int32Array(SLOPE_BUCKET_COUNT + 1);
  directions.forEach((direction, bit) => {
    const first = Math.abs(direction[firstAxis]);
    masks[((first * SLOPE_BUCKET_COUNT) / (first + Math.abs(direction[secondAxis]))) | 0] |= 1 << bit;
  });
  for (let bucket = SLOPE_BUCKET_COUNT; bucket > 0; bucket--) masks[bucket - 1] |= masks[bucket];
  return masks;
}

function createRayPacket(directions: Vec3[]): RayPacket {
  return {
    directions,
    isAscending: directions[0].map((component) => component >= 0),
    slopeMasks: {
      xy: createSlopeMasks(directions, 0, 1),
      xz: createSlopeMasks(directions, 0, 2),
      yx: createSlopeMasks(directions, 1, 0),
      yz: createSlopeMasks(directions, 1, 2),
      zx: createSlopeMasks(directions, 2, 0),
      zy: createSlopeMasks(directions, 2, 1),
    },
  };
}

function isSameQuadrant(a: Vec3, b: Vec3): boolean {
  return a[0] >= 0 === b[0] >= 0 && a[1] >= 0 === b[1] >= 0;
}

/** Every direction must have a positive Z. */
export function createRayPackets(directions: readonly Vec3[]): RayPacket[] {
  const packets: RayPacket[] = [];
  for (let start = 0, end = 1; start < directions.length; end++) {
    const canGrow =
      end < directions.length &&
      end - start < MAX_PACKET_SIZE &&
      isSameQuadrant(directions[start], directions[end]);
    if (canGrow) continue;
    packets.push(createRayPacket(directions.slice(start, end)));
    start = end;
  }
  return packets;
}

// Shared between calls, so that tracing allocates nothing.
const pendingNodes: (OccluderNode | null)[] = [];

/**
 * Traces the rays of `rayMask` from `origin`, nearer nodes first, and returns those that `visitLeaf` did not stop.
 *
 * A ray hits a box exactly when, for every two axes, it reaches the near side on the first before it passes the
 * far side on the second. That bounds its slope, so one table look-up tests all the rays of the packet.
 */
export function tracePacket(
  root: OccluderNode | null,
  packet: RayPacket,
  origin: Vec3,
  rayMask: number,
  visitLeaf: LeafVisitor,
): number {
  const { isAscending } = packet;
  const { 0: isAscendingX, 1: isAscendingY } = isAscending;
  const { xy, xz, yx, yz, zx, zy } = packet.slopeMasks;
  const originX = (origin[0] * UNITS_PER_METRE) | 0;
  const originY = (origin[1] * UNITS_PER_METRE) | 0;
  const originZ = (origin[2] * UNITS_PER_METRE) | 0;
  let activeMask = rayMask;
  let pendingCount = 0;
  pendingNodes[pendingCount++] = root;

  while (pendingCount > 0 && activeMask !== 0) {
    const node = pendingNodes[--pendingCount];
    if (node === null) continue;
    const farZ = node.maxZ - originZ;
    if (farZ <= 0) continue;
    const farY = isAscendingY ? node.maxY - originY : originY - node.minY;
    if (farY <= 0) continue;
    const farX = isAscendingX ? node.maxX - originX : originX - node.minX;
    if (farX <= 0) continue;

    const nearX = isAscendingX ? node.minX - originX : originX - node.maxX;
    const nearY = isAscendingY ? node.minY - originY : originY - node.maxY;
    const nearZ = node.minZ - originZ;
    let hitMask = activeMask;
    if (nearY > 0) {
      const scaledY = nearY * SLOPE_BUCKET_COUNT;
      hitMask &= yz[(scaledY / (nearY + farZ)) | 0] & yx[(scaledY / (nearY + farX)) | 0];
    }
    if (nearX > 0 && hitMask !== 0) {
      const scaledX = nearX * SLOPE_BUCKET_COUNT;
      hitMask &= xz[(scaledX / (nearX + farZ)) | 0] & xy[(scaledX / (nearX + farY)) | 0];
    }
    if (nearZ > 0 && hitMask !== 0) {
      const scaledZ = nearZ * SLOPE_BUCKET_COUNT;
      hitMask &= zx[(scaledZ / (nearZ + farX)) | 0] & zy[(scaledZ / (nearZ + farY)) | 0];
    }
    if (hitMask === 0) continue;

    if (node.mesh !== null) {
      activeMask &= ~visitLeaf(node, packet, origin, hitMask);
      continue;
    }
    if (node.listItems !== null) splitNode(node, node.listItems());
    const isLowerNearer = isAscending[node.splitAxis];
    pendingNodes[pendingCount++] = isLowerNearer ? node.upper : node.lower;
    pendingNodes[pendingCount++] = isLowerNearer ? node.lower : node.upper;
  }
  return activeMask;
}
