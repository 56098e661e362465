import type { Ring } from '../math';
import { COMPONENT_LIMITS, COMPONENT_TYPES, getComponentFamily } from './component-types';
import { LIMIT_TOLERANCE, LIMITS, type Range } from './limits';
import { areRingsSimple, removeRedundantPoints } from './profile';
import { DEFAULT_FLOOR_HEIGHT, type Dimensions, type Volume } from './volume';

export const FLOOR_HEIGHT_RANGE: Range = { min: 1, max: 100 };

const GENERAL_RANGE: Range = { min: LIMITS.minDimension, max: LIMITS.maxDimension };
/** Accepts a rotation that was stored as float32 or with six decimals. */
const RIGIDITY_TOLERANCE = 1e-5;
const NOT_FINITE_REASON = 'A size or position is not a number.';
const DISTANCE_REASON = `Keep everything within ${LIMITS.maxDistanceFromOrigin / 1000} km of the origin.`;

/** Records are immutable and a move keeps their rings, so a drag checks a large profile only once. */
const profileChecks = new WeakMap<Ring, { holes: Volume['holes']; error: string | null }>();

export function getDimensionRange(
  { componentType }: Pick<Volume, 'componentType'>,
  axis: keyof Dimensions,
): Range {
  return (componentType && COMPONENT_LIMITS[getComponentFamily(componentType)][axis]) ?? GENERAL_RANGE;
}

function findRangeError(label: string, value: number, { min, max }: Range): string | null {
  if (value >= min - LIMIT_TOLERANCE && value <= max + LIMIT_TOLERANCE) return null;
  return `${label} must be between ${min} m and ${max.toLocaleString('en-GB')} m.`;
}

function isNear(value: number, expected: number): boolean {
  return value >= expected - RIGIDITY_TOLERANCE && value <= expected + RIGIDITY_TOLERANCE;
}

/** Returns whether `transform` only rotates and translates: no scale, shear, mirror or projection. */
function isRigidTransform(transform: readonly number[]): boolean {
  const { 0: xx, 1: xy, 2: xz, 4: yx, 5: yy, 6: yz } = transform;
  const areAxesOrthonormal =
    isNear(xx * xx + xy * xy + xz * xz, 1) &&
    isNear(yx * yx + yy * yy + yz * yz, 1) &&
    isNear(xx * yx + xy * yy + xz * yz, 0);
  const isRightHanded =
    isNear(transform[8], xy * yz - xz * yy) &&
    isNear(transform[9], xz * yx - xx * yz) &&
    isNear(transform[10], xx * yy - xy * yx);
  const isAffine =
    isNear(transform[3], 0) &&
    isNear(transform[7], 0) &&
    isNear(transform[11], 0) &&
    isNear(transform[15], 1);
  return transform.length === 16 && areAxesOrthonormal && isRightHanded && isAffine;
}

function isWithinDistanceLimit(x: number, y: number, z: number): boolean {
  const maxDistance = LIMITS.maxDistanceFromOrigin + LIMIT_TOLERANCE;
  return x * x + y * y + z * z <= maxDistance * maxDistance;
}

export function findDistanceError(transform: readonly number[]): string | null {
  return isWithinDistanceLimit(transform[12], transform[13], transform[14]) ? null : DISTANCE_REASON;
}

/** Returns the reason why `transform` cannot place a volume or a reference, or null when it can. */
export function findTransformError(transform: readonly number[]): string | null {
  if (!transform.every(Number.isFinite)) return NOT_FINITE_REASON;
  if (!isRigidTransform(transform)) return 'A placement can move and turn, but not scale, skew or mirror.';
  return findDistanceError(transform);
}

function findKindError(volume: Volume): string | null {
  const { kind, componentType } = volume;
  if (kind === 'component') {
    if (!componentType || !COMPONENT_TYPES.includes(componentType))
      return 'This type of component is not known.';
    if (volume.profile) return 'A component cannot have an outline.';
    if (volume.csgOp === 'subtract') return 'A component cannot be a cut.';
  } else if (componentType) {
    return 'Only a component can have a component type.';
  }
  if (kind === 'context') {
    if (volume.optionId !== null) return 'A context building belongs to the scene, not to an option.';
    if (volume.csgOp === 'subtract') return 'A context building cannot be a cut.';
    if (volume.gluedTo.length > 0) return 'A context building cannot be glued.';
  } else if (volume.optionId === null) {
    return 'A volume must belong to an option.';
  }
  if (!volume.profile && (kind === 'extrusion' || volume.holes?.length))
    return 'An extrusion needs an outline.';
  if (volume.glueFace && volume.gluedTo.length === 0) return 'A glued volume needs something to be glued to.';
  return volume.gluedTo.includes(volume.id) ? 'A volume cannot be glued to itself.' : null;
}

function measureExtent(ring: Ring, axisIndex: 0 | 1): number {
  const coordinates = ring.map((point) => point[axisIndex]);
  return coordinates.reduce((a, b) => Math.max(a, b)) - coordinates.reduce((a, b) => Math.min(a, b));
}

function findRingsError(rings: Ring[]): string | null {
  if (rings.reduce((count, ring) => count + ring.length, 0) > LIMITS.maxProfilePoints) {
    return `An outline can have at most ${LIMITS.maxProfilePoints.toLocaleString('en-GB')} points.`;
  }
  if (!rings.every((ring) => ring.every((point) => Number.isFinite(point[0] + point[1]))))
    return NOT_FINITE_REASON;
  const cleanRings = rings.map(removeRedundantPoints);
  const outline = cleanRings[0];
  if (outline.length < 3) return 'An outline must enclose an area: these points lie on one line.';
  if (cleanRings.some((ring) => ring.length < 3))
    return 'A hole must enclose an area: these points lie on one line.';
  if (!areRingsSimple([outline])) return 'An outline cannot cross itself.';
  if (cleanRings.length > 1 && !areRingsSimple(cleanRings)) {
    return 'A hole must lie inside the outline, without crossing itself or another hole.';
  }
  return (
    findRangeError('Width', measureExtent(outline, 0), GENERAL_RANGE) ??
    findRangeError('Depth', measureExtent(outline, 1), GENERAL_RANGE)
  );
}

function findProfileError({ dims, holes, transform }: Volume, profile: Ring): string | null {
  if (!Number.isFinite(dims.x + dims.y)) return NOT_FINITE_REASON;
  let check = profileChecks.get(profile);
  if (!check || check.holes !== holes) {
    check = { holes, error: findRingsError([profile].concat(holes ?? [])) };
    profileChecks.set(profile, check);
  }
  if (check.error) return check.error;
  // A profile may lie far from its volume's origin.
  const [x, y] = profile[0];
  const worldX = transform[0] * x + transform[4] * y + transform[12];
  const worldY = transform[1] * x + transform[5] * y + transform[13];
  const worldZ = transform[2] * x + transform[6] * y + transform[14];
  return isWithinDistanceLimit(worldX, worldY, worldZ) ? null : DISTANCE_REASON;
}

function findFootprintError(volume: Volume): string | null {
  if (volume.profile) return findProfileError(volume, volume.profile);
  return (
    findRangeError('Width', volume.dims.x, getDimensionRange(volume, 'x')) ??
    findRangeError('Depth', volume.dims.y, getDimensionRange(volume, 'y'))
  );
}

/** Returns the reason why `volume` is invalid, in the user's words, or null when it is valid. */
export function findVolumeError(volume: Volume): string | null {
  return (
    findKindError(volume) ??
    findTransformError(volume.transform) ??
    findFootprintError(volume) ??
    findRangeError('Height', volume.dims.z, getDimensionRange(volume, 'z')) ??
    findRangeError('Floor height', volume.floorHeight ?? DEFAULT_FLOOR_HEIGHT, FLOOR_HEIGHT_RANGE)
  );
}
