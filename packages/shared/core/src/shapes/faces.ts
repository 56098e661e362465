import {
  crossVectors,
  getAxis,
  measureSignedArea,
  normalizeVector,
  scaleVector,
  subtractVectors,
  type Vec3,
} from '../math';
import type { FaceId } from '../records';
import { CONTACT_TOLERANCE, isPointInVolume, listRings, placeRing, type Placement } from './placement';
import { isHorizontal, measureAlong } from './segment';
import { createWorkPlane, type WorkPlane } from './work-plane';

/** In the order of the edges of the rectangle that `listRings` returns. */
const BOX_SIDE_IDS: FaceId[] = ['y-', 'x+', 'y+', 'x-'];

/** One whole face of a prism, before any cut or union. */
export interface Face {
  id: FaceId;
  /** Points out of the prism, for a cut too. */
  normal: Vec3;
  /** A side lists the start and end of its bottom edge, then the end and start of its top edge. */
  corners: Vec3[];
}

const facesByPlacement = new WeakMap<Placement, Face[]>();

function buildFaces({ volume, world }: Placement): Face[] {
  const rings = listRings(volume);
  const zAxis = getAxis(world, 2);
  const sides: Face[] = [];
  rings.forEach((ring, ringIndex) => {
    const bottom = placeRing(world, ring, 0);
    const top = placeRing(world, ring, volume.dims.z);
    const outwardSign = measureSignedArea(ring) > 0 === (ringIndex === 0) ? 1 : -1;
    ring.forEach((_, index) => {
      const next = (index + 1) % ring.length;
      const rightSide = normalizeVector(crossVectors(subtractVectors(bottom[next], bottom[index]), zAxis));
      sides.push({
        id: volume.profile ? `edge${sides.length}` : BOX_SIDE_IDS[index],
        normal: scaleVector(rightSide, outwardSign),
        corners: [bottom[index], bottom[next], top[next], top[index]],
      });
    });
  });
  return [
    ...sides,
    { id: 'z-', normal: scaleVector(zAxis, -1), corners: placeRing(world, rings[0], 0) },
    { id: 'z+', normal: zAxis, corners: placeRing(world, rings[0], volume.dims.z) },
  ];
}

/** Returns the sides in ring order, then the bottom and the top. A stretch keeps each face at its index. */
export function listFaces(placement: Placement): Face[] {
  const faces = facesByPlacement.get(placement) ?? buildFaces(placement);
  facesByPlacement.set(placement, faces);
  return faces;
}

export function findFace(placement: Placement, faceId: FaceId | null | undefined): Face | undefined {
  return listFaces(placement).find((face) => face.id === faceId);
}

/** The normal of the returned plane points into the air, which for a cut is inward. */
export function getFacePlane({ volume, world }: Placement, face: Face): WorkPlane {
  const normal = volume.csgOp === 'subtract' ? scaleVector(face.normal, -1) : face.normal;
  const levelAxis = getAxis(world, isHorizontal(getAxis(world, 0)) ? 0 : 1);
  return createWorkPlane(face.corners[0], normal, levelAxis);
}

export function isPointOnFace(placement: Placement, face: Face, point: Vec3): boolean {
  return (
    Math.abs(measureAlong(face.corners[0], point, face.normal)) <= CONTACT_TOLERANCE &&
    isPointInVolume(placement, point, CONTACT_TOLERANCE)
  );
}
