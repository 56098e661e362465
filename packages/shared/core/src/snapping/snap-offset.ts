import { addVectors, dotVectors, measureDistance, offsetPoint, subtractVectors, type Vec3 } from '../math';
import { CONTACT_TOLERANCE, measureAlong, type Segment, type WorkPlane } from '../shapes';
import type { ToolPointer } from '../tools/types';
import { findBodyAlignment, listAlignmentSources } from './alignment';
import { collectFeatures } from './features';
import { findLowest, getPickRadius } from './pick';
import { createSnap, limitSnapRadius, roundToStep, SNAP_REACH, type Snap, type SnapScene } from './types';

/** Something that slides in `plane`, held at `plane.origin`. */
export interface SlidingBody {
  plane: WorkPlane;
  corners: readonly Vec3[];
  /** Prefers a move along one axis only to every other alignment. */
  keepsLine?: boolean;
  excludeIds?: ReadonlySet<string>;
}

export interface SnappedOffset {
  offset: Vec3;
  snap: Snap;
}

/** Lets the body's corner that is nearest to where it is held catch on a corner of the solid. */
function snapCorner(
  scene: SnapScene,
  pointer: ToolPointer,
  body: SlidingBody,
  rawOffset: Vec3,
  radius: number,
): SnappedOffset | null {
  const corner = findLowest(body.corners, Infinity, (point) =>
    measureDistance(point, body.plane.origin),
  ) as Vec3;
  const moved = addVectors(corner, rawOffset);
  const { corners } = collectFeatures(scene, pointer, [{ point: moved, contact: null }], body.excludeIds);
  const targets = corners.filter(
    (point) => Math.abs(measureAlong(moved, point, body.plane.normal)) <= CONTACT_TOLERANCE,
  );
  const target = findLowest(targets, SNAP_REACH.midpoint * radius, (point) => measureDistance(point, moved));
  return target && { offset: subtractVectors(target, corner), snap: createSnap('corner', target) };
}

/** Snaps a slide so that a corner meets a corner, a side lines up with a neighbour, or it moves by whole grid steps. */
export function snapOffset(
  scene: SnapScene,
  pointer: ToolPointer,
  body: SlidingBody,
  rawOffset: Vec3,
): SnappedOffset {
  const heldPoint = addVectors(body.plane.origin, rawOffset);
  if (pointer.isSnapSuspended) return { offset: rawOffset, snap: createSnap('none', heldPoint) };
  const radius = limitSnapRadius(scene, getPickRadius(pointer, heldPoint));
  const cornerSnap = snapCorner(scene, pointer, body, rawOffset, radius);
  if (cornerSnap) return cornerSnap;

  const sources = listAlignmentSources(scene, heldPoint, radius, body.excludeIds);
  const movedCorners = body.corners.map((corner) => addVectors(corner, rawOffset));
  const alignedPairs: Segment[] = [];
  let offset = rawOffset;
  for (const axis of [body.plane.xAxis, body.plane.yAxis]) {
    const best = findBodyAlignment(sources, movedCorners, axis, SNAP_REACH.alignment * radius);
    const distance = dotVectors(rawOffset, axis);
    if (body.keepsLine && Math.abs(distance) < SNAP_REACH.alignment * radius) {
      offset = offsetPoint(offset, axis, -distance);
    } else {
      offset = offsetPoint(offset, axis, best?.offset ?? roundToStep(distance, scene.grid.step) - distance);
      if (best) alignedPairs.push([best.source, best.corner]);
    }
  }
  const guides = alignedPairs.map(([source, corner]): Segment => [
    source,
    addVectors(corner, subtractVectors(offset, rawOffset)),
  ]);
  return {
    offset,
    snap: createSnap(
      guides.length > 0 ? 'alignment' : 'grid',
      guides[0]?.[1] ?? addVectors(body.plane.origin, offset),
      guides,
    ),
  };
}
