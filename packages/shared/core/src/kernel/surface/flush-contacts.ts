import type { PlaneList } from '../geometry/frame';
import type { Body } from '../model/body';
import { CONTACT_MARGIN, PARALLEL_TOLERANCE } from '../tolerances';
import type { LocalContact } from './contact';
import type { Face } from './face';

export const MIN_PARALLEL_COSINE = Math.sqrt(1 - PARALLEL_TOLERANCE ** 2);

/**
 * Returns for each local plane: a, b and c of its distance `a·u + b·v + c`, then its cosine with the face.
 */
export function projectPlanes({ side, position, normalZ }: Face, planes: PlaneList): number[] {
  const projected = planes.slice();
  for (let index = 0; index < planes.length; index += 4) {
    const x = planes[index];
    const y = planes[index + 1];
    const z = planes[index + 2];
    projected[index] = side ? x * side.directionX + y * side.directionY : x;
    projected[index + 1] = side ? z : y;
    projected[index + 2] = (side ? x * side.x + y * side.y : z * position) - planes[index + 3];
    projected[index + 3] = side ? x * side.directionY - y * side.directionX : z * normalZ;
  }
  return projected;
}

/** Returns whether the nearly parallel plane at `planes[start]` may touch `face`. */
function isNearFace(
  { side, position, minU, minV, maxU, maxV }: Face,
  planes: PlaneList,
  start: number,
): boolean {
  const x = side ? side.x + side.directionX * minU : minU;
  const y = side ? side.y + side.directionY * minU : minV;
  const z = side ? minV : position;
  const distance = planes[start] * x + planes[start + 1] * y + planes[start + 2] * z - planes[start + 3];
  const maxDistance = CONTACT_MARGIN + PARALLEL_TOLERANCE * (maxU - minU + (maxV - minV));
  return distance <= maxDistance && distance >= -maxDistance;
}

function hasFlushPlane(face: Face, planes: PlaneList, isSameDirection: boolean): boolean {
  const { side, normalZ } = face;
  for (let index = 0; index < planes.length; index += 4) {
    const cosine = side
      ? planes[index] * side.directionY - planes[index + 1] * side.directionX
      : planes[index + 2] * normalZ;
    if ((isSameDirection ? cosine : -cosine) >= MIN_PARALLEL_COSINE && isNearFace(face, planes, index))
      return true;
  }
  return false;
}

/**
 * Returns the contacts that may continue `face` without a crease: those with a face in its plane that makes a
 * surface which looks the same way. Most faces have none, and so have no seams.
 */
export function listFlushContacts(host: Body, face: Face, contacts: LocalContact[]): LocalContact[] {
  const { boxSide, position } = face;
  const flushContacts: LocalContact[] = [];
  for (let index = 0; index < contacts.length; index++) {
    const contact = contacts[index];
    // The surface that a cut makes looks into the cut.
    const isSameDirection = contact.body.isCut === host.isCut;
    if (contact.isAligned && boxSide !== null) {
      const distance = contact.box[isSameDirection ? boxSide : (boxSide + 3) % 6] - position;
      if (distance <= CONTACT_MARGIN && distance >= -CONTACT_MARGIN) flushContacts.push(contact);
    } else if (hasFlushPlane(face, contact.planes, isSameDirection)) {
      flushContacts.push(contact);
    }
  }
  return flushContacts;
}
