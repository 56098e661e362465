import { dotVectors, normalizeVector, type Vec3 } from '../math';
import type { ShadeSource } from './occluder-tree';
import type { Occluders } from './occluders';
import { findPolygonHits, isBehindPolygon, measureHitDistance } from './polygon-hits';
import { createRayPackets, tracePacket, type RayPacket } from './ray-packet';

/** Slightly tilted, so that it misses the edges that lie on round coordinates. */
const [UPWARD_PACKET] = createRayPackets([normalizeVector([0.01237, 0.00719, 1])]);

/** Counts the directions from which the sun reaches `point` on a surface that faces `normal`. */
export type LitCounter = (occluders: Occluders, point: Vec3, normal: Vec3) => number;

function countBits(mask: number): number {
  let count = 0;
  for (let remainingMask = mask; remainingMask !== 0; remainingMask &= remainingMask - 1) count++;
  return count;
}

function getFacingMask({ directions }: RayPacket, normal: Vec3): number {
  let mask = 0;
  for (let bit = 0; bit < directions.length; bit++) {
    if (dotVectors(directions[bit], normal) > 0) mask |= 1 << bit;
  }
  return mask;
}

/** Every direction must be above the horizon. Consecutive calls are faster with the same `normal` object. */
export function createLitCounter(directions: readonly Vec3[]): LitCounter {
  const packets = createRayPackets(directions);
  const facingMasks = new Int32Array(packets.length);
  let previousNormal: Vec3 | null = null;
  return (occluders, point, normal) => {
    let litCount = 0;
    for (let index = 0; index < packets.length; index++) {
      if (normal !== previousNormal) facingMasks[index] = getFacingMask(packets[index], normal);
      litCount += countBits(
        tracePacket(occluders, packets[index], point, facingMasks[index], findPolygonHits),
      );
    }
    previousNormal = normal;
    return litCount;
  };
}

/** Uses the winding number, because context volumes and components can overlap each other. */
export function isInsideSolid(occluders: Occluders, point: Vec3): boolean {
  let windingNumber = 0;
  tracePacket(occluders, UPWARD_PACKET, point, 1, (leaf) => {
    if (leaf.mesh!.isClosed && findPolygonHits(leaf, UPWARD_PACKET, point, 1) !== 0) {
      windingNumber += isBehindPolygon(leaf, point) ? 1 : -1;
    }
    return 0;
  });
  return windingNumber > 0;
}

/** Returns what the upward ray from `point` hits first, or null when it reaches the sky. */
export function findShadeSource(occluders: Occluders, point: Vec3, direction: Vec3): ShadeSource | null {
  const [packet] = createRayPackets([direction]);
  let source: ShadeSource | null = null;
  let minDistance = Infinity;
  tracePacket(occluders, packet, point, 1, (leaf) => {
    const isHit = findPolygonHits(leaf, packet, point, 1) !== 0;
    const distance = isHit ? measureHitDistance(leaf, point, direction) : Infinity;
    if (distance < minDistance) {
      minDistance = distance;
      source = leaf.mesh!.getSource(leaf.firstVertex);
    }
    return 0;
  });
  return source;
}
