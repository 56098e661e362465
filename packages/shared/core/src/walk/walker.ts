import type { OptionSolid, SolidHit } from '../kernel/types';
import {
  addVectors,
  dotVectors,
  getBoundsCenter,
  getBoundsRadius,
  measureLength,
  normalizeVector,
  offsetPoint,
  scaleVector,
  type Bounds,
  type Ray,
  type Vec3,
} from '../math';
import { UP } from '../shapes';
import { hasOpening } from '../records';

export const EYE_HEIGHT = 1.6;

/** Anything lower is stepped onto; anything higher blocks the way. */
const MAX_STEP_HEIGHT = 0.42;
const BODY_RADIUS = 0.25;
const PROBE_HEIGHTS = [MAX_STEP_HEIGHT, 0.72, 1.1, EYE_HEIGHT];
const MAX_SUBSTEP_LENGTH = 0.1;
/** The smallest vertical component of a normal that counts as a floor: a slope of about 45°. */
const MIN_FLOOR_NORMAL_Z = 0.7;
const RAY_RESTART_OFFSET = 1e-3;
const APPROACH_DISTANCE = 4;
/** In metres behind the centre of the design: where a walk may start indoors, best first. */
const INDOOR_SETBACKS = [2, 1, 3, 0];
const DOWN: Vec3 = [0, 0, -1];

/** Returns the first hit that is not part of a door, with its distance from the origin of `ray`. */
function castRayThroughDoors(solid: OptionSolid, ray: Ray): SolidHit | null {
  let startDistance = 0;
  for (;;) {
    const hit = solid.castRay({ ...ray, origin: offsetPoint(ray.origin, ray.direction, startDistance) });
    if (!hit) return null;
    const distance = startDistance + hit.distance;
    if (solid.getPlacedVolume(hit.bodyId)?.volume.componentType !== 'door') return { ...hit, distance };
    startDistance = distance + RAY_RESTART_OFFSET;
  }
}

function findObstacle(solid: OptionSolid, feet: Vec3, step: Vec3): SolidHit | null {
  const direction = normalizeVector(step);
  for (const height of PROBE_HEIGHTS) {
    const hit = castRayThroughDoors(solid, { origin: offsetPoint(feet, UP, height), direction });
    if (!hit || hit.normal[2] >= MIN_FLOOR_NORMAL_Z) continue;
    // The lower bound keeps a distant wall that is met at a grazing angle from blocking the way.
    const incidence = Math.max(0.3, -dotVectors(hit.normal, direction));
    if ((hit.distance - measureLength(step)) * incidence < BODY_RADIUS) return hit;
  }
  return null;
}

function dropToFloor(solid: OptionSolid, feet: Vec3): Vec3 {
  const hit = castRayThroughDoors(solid, { origin: offsetPoint(feet, UP, MAX_STEP_HEIGHT), direction: DOWN });
  return [feet[0], feet[1], hit ? hit.point[2] : 0];
}

function takeSubstep(solid: OptionSolid, feet: Vec3, step: Vec3): Vec3 {
  const obstacle = findObstacle(solid, feet, step);
  if (!obstacle) return dropToFloor(solid, addVectors(feet, step));

  const wallNormal = normalizeVector([obstacle.normal[0], obstacle.normal[1], 0]);
  const slideStep = offsetPoint(step, wallNormal, -dotVectors(step, wallNormal));
  const isBlocked = measureLength(slideStep) < RAY_RESTART_OFFSET || findObstacle(solid, feet, slideStep);
  return isBlocked ? feet : dropToFloor(solid, addVectors(feet, slideStep));
}

/** Returns the position of `feet` after a horizontal `displacement`: up stairs, along walls and through doors. */
export function moveWalker(solid: OptionSolid, feet: Vec3, displacement: Vec3): Vec3 {
  const substepCount = Math.ceil(measureLength(displacement) / MAX_SUBSTEP_LENGTH);
  let position = feet;
  for (let index = 0; index < substepCount; index++) {
    position = takeSubstep(solid, position, scaleVector(displacement, 1 / substepCount));
  }
  return position;
}

export function isWalkable(normal: Vec3): boolean {
  return normal[2] >= MIN_FLOOR_NORMAL_Z;
}

/** Steps back on the same level, so that a wall does not fill the first view. */
function backAwayFromWall(solid: OptionSolid, feet: Vec3, heading: Vec3): Vec3 {
  const hit = solid.castRay({ origin: offsetPoint(feet, UP, EYE_HEIGHT), direction: heading });
  if (!hit || hit.distance >= APPROACH_DISTANCE) return feet;
  const moved = moveWalker(solid, feet, scaleVector(heading, hit.distance - APPROACH_DISTANCE));
  return Math.abs(moved[2] - feet[2]) < RAY_RESTART_OFFSET ? moved : feet;
}

function isFacingWall(solid: OptionSolid, feet: Vec3, direction: Vec3): boolean {
  const hit = solid.castRay({ origin: offsetPoint(feet, UP, EYE_HEIGHT), direction });
  const volume = hit && hit.distance > BODY_RADIUS ? solid.getPlacedVolume(hit.bodyId)?.volume : undefined;
  return volume !== undefined && (volume.kind === 'wall' || hasOpening(volume));
}

/** Returns clear ground between the walls of a design without a slab, such as a traced plan. */
function findIndoorStart(solid: OptionSolid, bounds: Bounds, heading: Vec3): Vec3 | null {
  const [centerX, centerY] = getBoundsCenter(bounds);
  const backward = scaleVector(heading, -1);
  for (const setback of INDOOR_SETBACKS) {
    const origin = offsetPoint([centerX, centerY, bounds.max[2] + EYE_HEIGHT], backward, setback);
    if (solid.castRay({ origin, direction: DOWN })) continue;
    const feet: Vec3 = [origin[0], origin[1], 0];
    if (isFacingWall(solid, feet, heading) && isFacingWall(solid, feet, backward)) return feet;
  }
  return null;
}

/**
 * Returns where a walk begins: on the floor that `viewedHit` is on, between the design's walls, or else on the
 * ground in front of it, for someone who faces along the horizontal unit vector `heading`.
 */
export function findWalkStart(solid: OptionSolid, viewedHit: SolidHit | null, heading: Vec3): Vec3 {
  const bounds = solid.getBounds();
  if (!bounds) return [0, 0, 0];

  if (viewedHit?.face && isWalkable(viewedHit.normal)) {
    const owner = solid.getPlacedVolume(viewedHit.volumeId)?.volume;
    const isBelowRoof = viewedHit.point[2] + EYE_HEIGHT < bounds.max[2];
    if (isBelowRoof && (owner?.kind === 'slab' || owner?.csgOp === 'subtract'))
      return backAwayFromWall(solid, viewedHit.point, heading);
  }

  const indoorStart = findIndoorStart(solid, bounds, heading);
  if (indoorStart) return indoorStart;

  const [centerX, centerY] = getBoundsCenter(bounds);
  const footprintRadius = getBoundsRadius({
    min: bounds.min,
    max: [bounds.max[0], bounds.max[1], bounds.min[2]],
  });
  const backward = scaleVector(heading, -1);
  const edgePoint = offsetPoint([centerX, centerY, 0], backward, footprintRadius);
  const neighborHit = solid.castRay({ origin: offsetPoint(edgePoint, UP, EYE_HEIGHT), direction: backward });
  return offsetPoint(
    edgePoint,
    backward,
    Math.min(APPROACH_DISTANCE, (neighborHit?.distance ?? Infinity) / 2),
  );
}
