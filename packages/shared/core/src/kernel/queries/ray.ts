import { dotVectors, measureSignedDistance, offsetPoint, type Plane, type Ray, type Vec3 } from '../../math';
import type { FaceId } from '../../records';
import { createBoxAround, type Box } from '../geometry/box';
import { isInsidePlanes, measurePlaneDistance, type PlaneList } from '../geometry/frame';
import type { Prism } from '../geometry/prism';
import { getMaxToleranceScale, outranks, type Body } from '../model/body';
import type { BodyIndex } from '../model/body-index';
import { CLIP_TOLERANCE, CONTACT_MARGIN } from '../tolerances';
import type { QueryFilter, SolidHit } from '../types';

interface Interval {
  entry: number;
  exit: number;
}

/** The stretch of a ray inside one grown piece. The plane indices point into `planes`. */
interface Crossing extends Interval {
  body: Body;
  planes: PlaneList;
  entryPlane: number;
  exitPlane: number;
}

/** Returns the distances along `ray` that `clip` leaves visible. */
function getVisibleInterval(ray: Ray, clip: Plane | null | undefined): Interval {
  if (!clip) return { entry: 0, exit: Infinity };
  // The section is taken just on the hidden side of the plane, so a face that lies in the plane stays
  // visible.
  const height = measureSignedDistance(clip, ray.origin) - CONTACT_MARGIN;
  const climb = dotVectors(clip.normal, ray.direction);
  if (height > 0) return { entry: climb < 0 ? -height / climb : Infinity, exit: Infinity };
  return { entry: 0, exit: climb > 0 ? -height / climb : Infinity };
}

function createBoxTest({ origin, direction }: Ray, visible: Interval): (box: Box) => boolean {
  return (box) => {
    let { entry, exit } = visible;
    for (let axis = 0; axis < 3; axis++) {
      // A zero component gives infinities of the right signs.
      const low = (box[axis] - CONTACT_MARGIN - origin[axis]) / direction[axis];
      const high = (box[axis + 3] + CONTACT_MARGIN - origin[axis]) / direction[axis];
      const near = low < high ? low : high;
      const far = low < high ? high : low;
      if (near > entry) entry = near;
      if (far < exit) exit = far;
      if (entry > exit) return false;
    }
    return true;
  };
}

function collectCrossings(
  { origin, direction }: Ray,
  body: Body,
  prism: Prism,
  growth: number,
  crossings: Crossing[],
): void {
  for (const { planes } of prism.getPieces()) {
    const crossing: Crossing = {
      body,
      planes,
      entry: -Infinity,
      exit: Infinity,
      entryPlane: 0,
      exitPlane: 0,
    };
    for (let index = 0; index < planes.length && crossing.entry < crossing.exit; index += 4) {
      const height = measurePlaneDistance(planes, index, origin) - growth;
      const climb =
        planes[index] * direction[0] + planes[index + 1] * direction[1] + planes[index + 2] * direction[2];
      const distance = -height / climb;
      if (climb < 0 && distance > crossing.entry) {
        crossing.entry = distance;
        crossing.entryPlane = index;
      } else if (climb > 0 && distance < crossing.exit) {
        crossing.exit = distance;
        crossing.exitPlane = index;
      } else if (climb === 0 && height > 0) {
        crossing.exit = -Infinity;
      }
    }
    if (crossing.entry < crossing.exit) crossings.push(crossing);
  }
}

/** Returns the highest-ranking body just before or just after `distance`. */
function findDecidingBody(crossings: Crossing[], distance: number, isAfter: boolean): Body | null {
  let deciding: Body | null = null;
  for (const { body, entry, exit } of crossings) {
    const isInside = isAfter ? entry <= distance && distance < exit : entry < distance && distance <= exit;
    if (isInside && (!deciding || outranks(body, deciding))) deciding = body;
  }
  return deciding;
}

/** Returns the face of `body` nearest to `point` whose outward normal is closest to `normal`. */
function identifyFace(body: Body, point: Vec3, normal: Vec3): FaceId {
  const axes = body.getAxisPlanes();
  const [normalX, normalY, normalZ] = [0, 4, 8].map(
    (start) => axes[start] * normal[0] + axes[start + 1] * normal[1] + axes[start + 2] * normal[2],
  );
  if (Math.abs(normalZ) > Math.SQRT1_2) return normalZ > 0 ? 'z+' : 'z-';
  const x = measurePlaneDistance(axes, 0, point);
  const y = measurePlaneDistance(axes, 4, point);
  let face: FaceId = 'z+';
  let minMismatch = Infinity;
  for (const side of body.getProfile().sides) {
    const along = (x - side.x) * side.directionX + (y - side.y) * side.directionY;
    const across = (x - side.x) * side.directionY - (y - side.y) * side.directionX;
    // A component's parts lie anywhere inside its box, so only the normal tells its faces apart.
    const distance = body.volume.profile ? Math.abs(across) + Math.max(0, -along, along - side.length) : 0;
    const mismatch = distance - (normalX * side.directionY - normalY * side.directionX);
    if (mismatch >= minMismatch) continue;
    minMismatch = mismatch;
    face = side.face;
  }
  return face;
}

/**
 * Returns the hit where `ray` enters a piece, or leaves it when `isExit`. The point lies on the ungrown
 * plane.
 */
function createFaceHit(ray: Ray, crossing: Crossing, isExit: boolean, material: Body): SolidHit {
  const { body, planes } = crossing;
  const start = isExit ? crossing.exitPlane : crossing.entryPlane;
  const outward: Vec3 = [planes[start], planes[start + 1], planes[start + 2]];
  const distance = Math.max(
    0,
    -measurePlaneDistance(planes, start, ray.origin) / dotVectors(outward, ray.direction),
  );
  const point = offsetPoint(ray.origin, ray.direction, distance);
  // Adding to 0, or subtracting from it, never gives -0.
  const normal = outward.map((component) => (isExit ? 0 - component : 0 + component)) as Vec3;
  return {
    point,
    normal,
    distance,
    volumeId: body.id,
    face: identifyFace(body, point, outward),
    bodyId: material.id,
  };
}

function createFillHit(ray: Ray, clip: Plane, { id }: Body): SolidHit {
  const distance = -measureSignedDistance(clip, ray.origin) / dotVectors(clip.normal, ray.direction);
  return {
    point: offsetPoint(ray.origin, ray.direction, distance),
    normal: clip.normal,
    distance,
    volumeId: id,
    face: null,
    bodyId: id,
  };
}

/** Finds the first change from void to solid: the entry into an add or the exit from a cut. */
function findSolidHit(
  ray: Ray,
  crossings: Crossing[],
  visible: Interval,
  clip: Plane | null | undefined,
): SolidHit | null {
  const bodyAtClip = visible.entry > 0 ? findDecidingBody(crossings, visible.entry, true) : null;
  if (clip && bodyAtClip?.isAdd) return createFillHit(ray, clip, bodyAtClip);
  const getDistance = ({ body, entry, exit }: Crossing) => (body.isCut ? exit : entry);
  for (const crossing of crossings.sort((a, b) => getDistance(a) - getDistance(b))) {
    const distance = getDistance(crossing);
    if (distance < visible.entry || distance > visible.exit) continue;
    const material = findDecidingBody(crossings, distance, true);
    if (material?.isAdd && !findDecidingBody(crossings, distance, false)?.isAdd) {
      return createFaceHit(ray, crossing, crossing.body.isCut, material);
    }
  }
  return null;
}

function findUncutHit(
  ray: Ray,
  crossings: Crossing[],
  visible: Interval,
  clip: Plane | null | undefined,
): SolidHit | null {
  let nearest: Crossing | null = null;
  for (const crossing of crossings) {
    const { entry, exit } = crossing;
    if (clip && visible.entry > 0 && entry <= visible.entry && visible.entry < exit)
      return createFillHit(ray, clip, crossing.body);
    if (entry >= visible.entry && entry <= (nearest?.entry ?? visible.exit)) nearest = crossing;
  }
  return nearest && createFaceHit(ray, nearest, false, nearest.body);
}

/** Classifies the ray against the volumes themselves, so it needs no evaluated surface. */
export function castRay(index: BodyIndex, ray: Ray, { clip, excludeIds }: QueryFilter): SolidHit | null {
  const visible = getVisibleInterval(ray, clip);
  if (visible.entry === Infinity) return null;
  const isBoxHit = createBoxTest(ray, visible);
  const isIncluded = (body: Body) => !excludeIds?.has(body.id);

  const solidCrossings: Crossing[] = [];
  const operands = index.adds.findItems(isBoxHit).concat(index.cuts.findItems(isBoxHit)).filter(isIncluded);
  const scale = getMaxToleranceScale(operands);
  for (const body of operands) collectCrossings(ray, body, body, body.getGrowth(scale), solidCrossings);
  const solidHit = findSolidHit(ray, solidCrossings, visible, clip);
  // This also narrows `isBoxHit`. A component that is flush with the solid wins the pick.
  if (solidHit) visible.exit = solidHit.distance + CLIP_TOLERANCE;

  const uncutCrossings: Crossing[] = [];
  for (const body of index.components
    .findItems(isBoxHit)
    .concat(index.context.findItems(isBoxHit))
    .filter(isIncluded)) {
    for (const { prism } of body.getUncutParts())
      collectCrossings(ray, body, prism, CLIP_TOLERANCE, uncutCrossings);
  }
  return findUncutHit(ray, uncutCrossings, visible, clip) ?? solidHit;
}

/** A point on the face of an add is inside, and a point on the face of a cut is not. */
export function containsPoint(index: BodyIndex, point: Vec3): boolean {
  let deciding: Body | null = null;
  const operands = index.findOperands(createBoxAround(point, CONTACT_MARGIN));
  const scale = getMaxToleranceScale(operands);
  for (const body of operands) {
    if (deciding && outranks(deciding, body)) continue;
    if (body.getPieces().some(({ planes }) => isInsidePlanes(planes, point, body.getGrowth(scale))))
      deciding = body;
  }
  return deciding?.isAdd ?? false;
}
