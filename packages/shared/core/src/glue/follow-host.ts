import {
  createFrame,
  crossVectors,
  dotVectors,
  invertTransform,
  measureDistance,
  multiplyTransforms,
  normalizeVector,
  scaleVector,
  subtractVectors,
  type Transform,
} from '../math';
import {
  CONTACT_TOLERANCE,
  isParallel,
  isSameDirection,
  listCorners,
  listFaces,
  measureAlong,
  measureExtent,
  offsetBoxFace,
  transformPlacement,
  translatePlacement,
  updatePlacement,
  type Face,
  type Placement,
} from '../shapes';
import { isCut } from './neighbors';

interface Change<Value> {
  before: Value;
  after: Value;
}

function measureFaceOffset({ before, after }: Change<Face>): number {
  return measureAlong(before.corners[0], after.corners[0], before.normal);
}

function hasFaceMoved(face: Change<Face>): boolean {
  return !isSameDirection(face.before.normal, face.after.normal) || Math.abs(measureFaceOffset(face)) > 1e-9;
}

function createSideFrame({ corners, normal }: Face, cornerIndex: number): Transform {
  const xAxis = normalizeVector(subtractVectors(corners[1], corners[0]));
  return createFrame(corners[cornerIndex], xAxis, crossVectors(normal, xAxis), normal);
}

function carryWithFace(child: Placement, face: Change<Face>): Placement {
  const { before, after } = face;
  if (isSameDirection(before.normal, after.normal)) {
    return translatePlacement(child, scaleVector(before.normal, measureFaceOffset(face)));
  }
  // A dragged profile corner swings the side about its other end.
  const hingeIndex = measureDistance(before.corners[0], after.corners[0]) <= CONTACT_TOLERANCE ? 0 : 1;
  const motion = multiplyTransforms(
    createSideFrame(after, hingeIndex),
    invertTransform(createSideFrame(before, hingeIndex)),
  );
  return transformPlacement(child, motion);
}

/** Returns the faces at the two ends of each direction in which `cut` passes right through `host`. */
function listThroughFaces(cut: Placement, host: Placement): Face[] {
  if (!isCut(cut.volume) || isCut(host.volume)) return [];
  const cutCorners = listCorners(cut);
  const hostCorners = listCorners(host);
  return listFaces(cut).filter(({ id, normal }) => {
    if (id.startsWith('edge')) return false;
    const cutExtent = measureExtent(cutCorners, normal);
    const hostExtent = measureExtent(hostCorners, normal);
    return (
      cutExtent.min <= hostExtent.min + CONTACT_TOLERANCE &&
      cutExtent.max >= hostExtent.max - CONTACT_TOLERANCE
    );
  });
}

/** Slides `child` on `glueFace` so that it overhangs the moved `side` no more than it did. */
function pushInward(child: Placement, glueFace: Face, side: Change<Face>): Placement {
  if (isParallel(side.after.normal, glueFace.normal)) return child;
  const corners = listCorners(child);
  const alongSide = normalizeVector(crossVectors(glueFace.normal, side.after.normal));
  const childSpan = measureExtent(corners, alongSide);
  const sideSpan = measureExtent(side.before.corners, alongSide);
  const sharedLength = Math.min(childSpan.max, sideSpan.max) - Math.max(childSpan.min, sideSpan.min);
  const previousExtent = measureExtent(corners, side.before.normal);
  const previousLimit = dotVectors(side.before.corners[0], side.before.normal);
  if (sharedLength <= CONTACT_TOLERANCE || previousExtent.min >= previousLimit - CONTACT_TOLERANCE)
    return child;

  const limit = dotVectors(side.after.corners[0], side.after.normal);
  const excess =
    measureExtent(corners, side.after.normal).max - limit - Math.max(0, previousExtent.max - previousLimit);
  const outward = crossVectors(alongSide, glueFace.normal);
  const freeLength = measureExtent(corners, outward).min - measureExtent(glueFace.corners, outward).min;
  const distance = Math.min(excess / dotVectors(outward, side.after.normal), freeLength);
  return distance > 0 ? translatePlacement(child, scaleVector(outward, -distance)) : child;
}

/** Returns where a glued `child` belongs after its host has changed shape. */
export function followHost(child: Placement, host: Change<Placement>): Placement {
  const facesAfter = listFaces(host.after);
  const faces = listFaces(host.before).map((before, index) => ({ before, after: facesAfter[index] }));
  const glueFace = faces.find(({ before }) => before.id === child.volume.glueFace);
  if (!glueFace) return child;

  const throughFaces = listThroughFaces(child, host.before);
  const isThrough = ({ normal }: Face): boolean =>
    throughFaces.some((face) => isParallel(face.normal, normal));
  // A mitre turns a box into a profile, which renames its sides.
  let result = updatePlacement(child, { glueFace: glueFace.after.id });
  for (const face of throughFaces) {
    const growth =
      measureExtent(listCorners(host.after), face.normal).max -
      measureExtent(listCorners(host.before), face.normal).max;
    result = offsetBoxFace(result, face, growth);
  }
  if (!isThrough(glueFace.before)) result = carryWithFace(result, glueFace);
  for (const side of faces.filter(hasFaceMoved)) {
    if (side !== glueFace && !isThrough(side.before)) result = pushInward(result, glueFace.after, side);
  }
  return result;
}
