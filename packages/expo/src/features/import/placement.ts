import {
  addVectors,
  createFrame,
  createTransform,
  crossVectors,
  dotVectors,
  getAxis,
  getBoundsCenter,
  intersectRayPlane,
  measureLength,
  multiplyTransforms,
  normalizeVector,
  scaleVector,
  subtractVectors,
  type Bounds,
  type Ray,
  type Transform,
  type Vec3,
} from '@basswood/core/math';
import { LIMITS, type Reference, type Result, type Units } from '@basswood/core/records';
import { getHeading } from '@basswood/core/shapes';
import { formatLength, formatLengthValue, METRES_PER_UNIT } from '@basswood/core/units';
import type { ImportedModel } from '@basswood/formats/model';
import { getPlacedBounds, listPlacedCorners, type Placement } from '~/three/references/placed-reference';

/** In metres. A model whose center is further from the origin is offered a move to it. */
const FAR_DISTANCE = 500;
const MIN_REFERENCE_SIZE = 0.001;
const DEFAULT_IMAGE_WIDTH = { m: 10, ft: 30 * METRES_PER_UNIT.ft };
const MIN_HORIZONTAL_NORMAL_Z = 0.999;
/** An OBJ has no unit, so the first of these that gives it a likely size is suggested, or else millimetres. */
const LIKELY_OBJ_UNITS = { m: ['m', 'cm'], ft: ['ft', 'in'] } as const;
/** In metres. Centimetres are mostly used for furniture and rooms. */
const MAX_LIKELY_SIZES = { m: 150, cm: 15, ft: 150, in: 150 };

/** The choices made before a file is added. An image with Y up stands as a wall, and with Z up lies on the ground. */
export interface ImportSetup {
  /** As `Reference.scale`. */
  scale: number;
  upAxis: 'y' | 'z';
  isMovedToOrigin: boolean;
}

export function getBoundsSize({ min, max }: Bounds): Vec3 {
  return subtractVectors(max, min);
}

export function translateBounds({ min, max }: Bounds, offset: Vec3): Bounds {
  return { min: addVectors(min, offset), max: addVectors(max, offset) };
}

export function getSetupPlacement({ scale, upAxis }: ImportSetup): Placement {
  const transform =
    upAxis === 'z' ? createTransform([0, 0, 0]) : createFrame([0, 0, 0], [1, 0, 0], [0, 0, 1], [0, -1, 0]);
  return { scale, transform };
}

/** Returns the shift, in the file's units and axes, that stands the model on the origin if `setup` asks for that. */
export function getFileOffset(bounds: Bounds, { upAxis, isMovedToOrigin }: ImportSetup): Vec3 {
  if (!isMovedToOrigin) return [0, 0, 0];
  const [x, y, z] = getBoundsCenter(bounds);
  return scaleVector(upAxis === 'y' ? [x, bounds.min[1], z] : [x, y, bounds.min[2]], -1);
}

function suggestScale({ format, bounds }: Pick<ImportedModel, 'format' | 'bounds'>, units: Units): number {
  const size = Math.max(...getBoundsSize(bounds));
  if (format === 'gltf') return size > LIMITS.maxDimension ? METRES_PER_UNIT.mm : METRES_PER_UNIT.m;
  const unit = LIKELY_OBJ_UNITS[units].find(
    (candidate) => size * METRES_PER_UNIT[candidate] <= MAX_LIKELY_SIZES[candidate],
  );
  return METRES_PER_UNIT[unit ?? 'mm'];
}

export function suggestModelSetup(
  model: Pick<ImportedModel, 'format' | 'bounds'>,
  units: Units,
): ImportSetup {
  const { format, bounds } = model;
  const scale = suggestScale(model, units);
  // glTF is always Y-up. In an OBJ, the up axis is usually the one along which the model starts nearest to zero.
  const isZUp = format === 'obj' && Math.abs(bounds.min[2]) < Math.abs(bounds.min[1]);
  return {
    scale,
    upAxis: isZUp ? 'z' : 'y',
    isMovedToOrigin: scale * Math.hypot(...getBoundsCenter(bounds)) > FAR_DISTANCE,
  };
}

export function suggestImageSetup(units: Units): ImportSetup {
  return { scale: DEFAULT_IMAGE_WIDTH[units], upAxis: 'z', isMovedToOrigin: false };
}

export function validatePlacement(bounds: Bounds, placement: Placement): Result {
  if (!(placement.scale * Math.max(...getBoundsSize(bounds)) >= MIN_REFERENCE_SIZE)) {
    return { ok: false, reason: 'That is too small to see. Enter a larger size or scale.' };
  }
  if (
    listPlacedCorners(bounds, placement).some(
      (corner) => measureLength(corner) > LIMITS.maxDistanceFromOrigin,
    )
  ) {
    return { ok: false, reason: 'A reference must stay within 10 km of the origin.' };
  }
  return { ok: true, value: undefined };
}

export function translateTransform(transform: Transform, offset: Vec3): Transform {
  return multiplyTransforms(createTransform(offset), transform);
}

/** Returns `placement.transform`, moved so that the center of `bounds` lies at `center`. */
function centerTransform(bounds: Bounds, placement: Placement, center: Vec3): Transform {
  return translateTransform(
    placement.transform,
    subtractVectors(center, getBoundsCenter(getPlacedBounds(bounds, placement))),
  );
}

/** Turns about the vertical through the reference's center. `heading` is in radians. */
export function turnToHeading(bounds: Bounds, placement: Placement, heading: number): Transform {
  const rotation = createTransform([0, 0, 0], heading - getHeading(placement.transform));
  const turned = { scale: placement.scale, transform: multiplyTransforms(rotation, placement.transform) };
  return centerTransform(bounds, turned, getBoundsCenter(getPlacedBounds(bounds, placement)));
}

/** Centers an image on a point of a surface. It is upright on a wall, and keeps its heading on a floor. */
export function alignToSurface(
  bounds: Bounds,
  placement: Placement,
  { point, normal }: { point: Vec3; normal: Vec3 },
): Transform {
  const isHorizontal = Math.abs(normal[2]) > MIN_HORIZONTAL_NORMAL_Z;
  const rightDirection = isHorizontal ? getAxis(placement.transform, 0) : crossVectors([0, 0, 1], normal);
  const yAxis = normalizeVector(crossVectors(normal, rightDirection));
  const transform = createFrame([0, 0, 0], crossVectors(yAxis, normal), yAxis, normal);
  return centerTransform(bounds, { scale: placement.scale, transform }, point);
}

/**
 * Moves the reference's center under `ray`, in multiples of `step`: a model horizontally, and an image within its own
 * plane. Returns null when the ray misses that plane.
 */
export function dragToRay(bounds: Bounds, reference: Reference, ray: Ray, step: number): Transform | null {
  const frame = reference.type === 'image' ? reference.transform : createTransform([0, 0, 0]);
  const normal = getAxis(frame, 2);
  const center = getBoundsCenter(getPlacedBounds(bounds, reference));
  const target = intersectRayPlane(ray, { normal, offset: dotVectors(normal, center) });
  if (!target) return null;
  const [xOffset, yOffset] = [getAxis(frame, 0), getAxis(frame, 1)].map((axis) =>
    scaleVector(axis, step * Math.round(dotVectors(subtractVectors(target, center), axis) / step)),
  );
  return translateTransform(reference.transform, addVectors(xOffset, yOffset));
}

/** Plans are dimensioned in millimetres, and a bare 8409 would otherwise make one kilometres wide. */
export function validateRealDistance(distance: number, units: Units): Result {
  if (distance <= LIMITS.maxDimension) return { ok: true, value: undefined };
  const limit = formatLength(LIMITS.maxDimension, units);
  const advice =
    units === 'm' ? ` For millimetres, type ${formatLengthValue(distance * METRES_PER_UNIT.mm, units)}.` : '';
  return { ok: false, reason: `That is over ${limit}.${advice}` };
}
