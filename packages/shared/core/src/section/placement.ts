import {
  dotVectors,
  getBoundsCenter,
  listBoundsCorners,
  offsetPoint,
  subtractVectors,
  toDegrees,
  toRadians,
  type Bounds,
  type Plane,
  type Vec3,
} from '../math';
import type { Range, Section } from '../records';
import { measureExtent } from '../shapes';
import { createPlaneFrame, type PlaneFrame } from './plane-frame';

/** Above a finished floor, in metres. It passes through doors and windows, and above tables and worktops. */
export const PLAN_CUT_HEIGHT = 1.2;

/** The viewport clips this far past the plane, in metres, so that a face on the plane does not flicker. */
const CLIP_CLEARANCE = 0.001;
/** How far behind the tapped face an aligned plane starts, in metres. */
const ALIGNED_PLANE_DEPTH = 1;
/** The greatest vertical component of the normal of a face that counts as a wall. */
const MAX_WALL_NORMAL_Z = 0.9;

export type SectionPlacement = Pick<Section, 'axis' | 'offset'> & Partial<Pick<Section, 'flipped' | 'turn'>>;

/** True for a Z section that is seen from above. */
export function isFloorPlan({ axis, flipped }: SectionPlacement): boolean {
  return axis === 'z' && !flipped;
}

/** Returns the unit vector along which `offset` increases. */
export function getOffsetDirection({ axis, turn = 0 }: Pick<SectionPlacement, 'axis' | 'turn'>): Vec3 {
  if (axis === 'z') return [0, 0, 1];
  const cosine = Math.cos(toRadians(turn));
  const sine = Math.sin(toRadians(turn));
  return axis === 'x' ? [cosine, sine, 0] : [0 - sine, cosine, 0];
}

/** The frame's normal points to the hidden side, from which the cut is seen. */
export function getSectionFrame(placement: SectionPlacement): PlaneFrame {
  const direction = getOffsetDirection(placement);
  return createPlaneFrame(
    placement.flipped
      ? { normal: subtractVectors([0, 0, 0], direction), offset: 0 - placement.offset }
      : { normal: direction, offset: placement.offset },
  );
}

export function getClipPlane(placement: SectionPlacement): Plane {
  const { normal, offset } = getSectionFrame(placement);
  return { normal, offset: offset + CLIP_CLEARANCE };
}

/** Returns the offsets between which the plane meets `bounds`. */
export function getOffsetRange(placement: Pick<SectionPlacement, 'axis' | 'turn'>, bounds: Bounds): Range {
  return measureExtent(listBoundsCorners(bounds), getOffsetDirection(placement));
}

export function getCenterOffset(placement: Pick<SectionPlacement, 'axis' | 'turn'>, bounds: Bounds): number {
  return dotVectors(getOffsetDirection(placement), getBoundsCenter(bounds));
}

/**
 * Returns the X or Y plane, whichever turns less, that is parallel to a face and hides it. Returns null for
 * a floor or a roof.
 */
export function alignToFace(point: Vec3, normal: Vec3): Required<SectionPlacement> | null {
  if (Math.abs(normal[2]) > MAX_WALL_NORMAL_Z) return null;
  const heading = toDegrees(Math.atan2(normal[1], normal[0]));
  const quarterTurns = Math.round(heading / 90);
  const orientation = {
    axis: quarterTurns % 2 === 0 ? 'x' : 'y',
    turn: heading - quarterTurns * 90,
  } as const;
  const direction = getOffsetDirection(orientation);
  return {
    ...orientation,
    offset: dotVectors(direction, offsetPoint(point, normal, -ALIGNED_PLANE_DEPTH)),
    flipped: dotVectors(direction, normal) < 0,
  };
}
