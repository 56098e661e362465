import { getHighestNesting, listOverlapping } from '@basswood/core/glue';
import type { OptionSolid } from '@basswood/core/kernel';
import { clampValue, createTransform, multiplyTransforms, type Vec3 } from '@basswood/core/math';
import { findVolumeError, isSolidVolume, LIMITS, type Dimensions, type Volume } from '@basswood/core/records';
import type { PushedObject } from './push-schema';
import { isCutter } from './restore-volumes';
import { isRectilinear, recognizePrism, type Prism } from './shapes/prism';
import { listMeshTriangles, SHAPE_TOLERANCE } from './shapes/triangles';
import { recognizeWall, type StraightWall } from './shapes/wall';

/** Returns an unglued add volume with a new id, except where `fields` say otherwise. */
export type VolumeFactory = (fields: Pick<Volume, 'kind' | 'transform' | 'dims'> & Partial<Volume>) => Volume;

/** A host's rounding must not take a size that is at a limit past that limit. */
function createDimensions(size: Vec3): Dimensions {
  const [x, y, z] = size.map((length) => {
    const clamped = clampValue(length, LIMITS.minDimension, LIMITS.maxDimension);
    return Math.abs(clamped - length) < SHAPE_TOLERANCE / 2 ? clamped : length;
  });
  return { x, y, z };
}

function createWallVolumes(
  { transform, size, openings }: StraightWall,
  createVolume: VolumeFactory,
): Volume[] {
  const wall = createVolume({ kind: 'wall', transform, dims: createDimensions(size) });
  const cuts = openings.map(({ min, max }) =>
    createVolume({
      kind: 'box',
      csgOp: 'subtract',
      transform: createTransform([min[0], 0, min[1]]),
      dims: createDimensions([max[0] - min[0], size[1], max[1] - min[1]]),
      gluedTo: [wall.id],
      glueFace: 'y-',
    }),
  );
  return [wall].concat(cuts);
}

function createPrismVolume(
  { transform, rings, size }: Prism,
  hint: PushedObject['hint'],
  createVolume: VolumeFactory,
): Volume {
  const [profile, ...holes] = rings;
  const dims = createDimensions(size);
  const isBox = holes.length === 0 && profile.length === 4 && isRectilinear(rings);
  return isBox
    ? createVolume({ kind: hint || 'box', transform, dims })
    : createVolume({ kind: hint || 'extrusion', transform, dims, profile, holes });
}

function canAddVolumes([body, ...cuts]: Volume[], result: OptionSolid): boolean {
  const cutsResult = (cut: Volume) =>
    listOverlapping(
      result,
      { volume: cut, world: multiplyTransforms(body.transform, cut.transform) },
      isSolidVolume,
    ).length > 0;
  return [body, ...cuts].every((volume) => findVolumeError(volume) === null) && !cuts.some(cutsResult);
}

/**
 * Returns an add volume with the shape of `object`, followed by its cuts, or null when no volume can have that
 * shape. They neither cut `result` nor are cut by it.
 */
export function recognizeVolumes(
  object: PushedObject,
  result: OptionSolid,
  createVolume: VolumeFactory,
): Volume[] | null {
  const triangles = listMeshTriangles(object);
  const wall = object.hint === 'wall' ? recognizeWall(triangles) : null;
  const prism = recognizePrism(triangles);
  const candidates = [
    wall && createWallVolumes(wall, createVolume),
    prism && [createPrismVolume(prism, object.hint, createVolume)],
  ];
  const volumes = candidates.find((candidate) => candidate && canAddVolumes(candidate, result));
  if (!volumes) return null;
  const [body] = volumes;
  const nesting =
    getHighestNesting(listOverlapping(result, { volume: body, world: body.transform }, isCutter)) + 1;
  return volumes.map((volume) => ({ ...volume, nesting }));
}
