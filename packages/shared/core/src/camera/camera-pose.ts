import {
  addVectors,
  clampValue,
  crossVectors,
  dotVectors,
  getBoundsCenter,
  interpolatePoints,
  listBoundsCorners,
  offsetPoint,
  scaleVector,
  subtractVectors,
  toRadians,
  type Bounds,
  type Vec3,
} from '../math';
import { LIMITS, type Units } from '../records';
import { METRES_PER_UNIT } from '../units';

export interface CameraPose {
  target: Vec3;
  /** The direction from `target` to the eye, in radians counter-clockwise from +X. At -π/2, +Y is ahead. */
  azimuth: number;
  /** The angle of the eye above `target`, in radians. π/2 looks straight down. */
  elevation: number;
  /** From `target` to the eye. Zero is the first-person view of Walk. In an orthographic view it sets the scale. */
  distance: number;
  isOrthographic: boolean;
}

export interface CameraAxes {
  right: Vec3;
  up: Vec3;
  forward: Vec3;
}

export const DEFAULT_POSE: CameraPose = {
  target: [0, 0, 2],
  azimuth: toRadians(-60),
  elevation: toRadians(32),
  distance: 48,
  isOrthographic: false,
};

const OVERVIEW_FIELD_OF_VIEW = toRadians(34);
const WALK_FIELD_OF_VIEW = toRadians(62);
const MIN_DISTANCE = 0.5;
const MAX_DISTANCE = 3 * LIMITS.maxDistanceFromOrigin;
const MIN_FIT_RADIUS = 2;
const FIT_MARGIN = 1.4;
const ORBIT_RADIANS_PER_POINT = 0.007;
const LOOK_RADIANS_PER_POINT = 0.0035;

/** A grid step is the smallest that is at least this fraction of the camera's distance. */
const MIN_GRID_STEP_RATIO = 1 / 90;
const GRID_STEPS: Record<Units, number[]> = {
  m: [0.05, 0.1, 0.25, 0.5, 1, 2, 5, 10, 50],
  ft: [1 / 6, 0.5, 1, 2, 5, 10, 20, 50, 100].map((feet) => feet * METRES_PER_UNIT.ft),
};

export function isFirstPerson(pose: CameraPose): boolean {
  return pose.distance === 0;
}

/** Returns the angle, in radians, that the shorter side of the view spans. */
export function getFieldOfView(pose: CameraPose): number {
  return isFirstPerson(pose) ? WALK_FIELD_OF_VIEW : OVERVIEW_FIELD_OF_VIEW;
}

export function getCameraAxes({ azimuth, elevation }: CameraPose): CameraAxes {
  const horizontal = Math.cos(elevation);
  const forward: Vec3 = [
    -Math.cos(azimuth) * horizontal,
    -Math.sin(azimuth) * horizontal,
    -Math.sin(elevation),
  ];
  const right: Vec3 = [-Math.sin(azimuth), Math.cos(azimuth), 0];
  return { right, up: crossVectors(right, forward), forward };
}

export function getEyePosition(pose: CameraPose): Vec3 {
  return offsetPoint(pose.target, getCameraAxes(pose).forward, -pose.distance);
}

/** Returns the snapping step, in metres, that suits the zoom. */
export function getGridStep(pose: CameraPose, units: Units): number {
  const steps = GRID_STEPS[units];
  return steps.find((step) => step >= pose.distance * MIN_GRID_STEP_RATIO) ?? steps[steps.length - 1];
}

export function orbitPose(pose: CameraPose, azimuthDelta: number, elevationDelta: number): CameraPose {
  // A plan or a section stays square to the screen.
  if (pose.isOrthographic) return pose;
  const elevation = clampValue(pose.elevation + elevationDelta, -Math.PI / 2, Math.PI / 2);
  return { ...pose, azimuth: pose.azimuth + azimuthDelta, elevation };
}

/** Orbits by a drag in layout points. The scene follows the pointer, which in Walk turns the eye the other way. */
export function dragOrbitPose(pose: CameraPose, deltaX: number, deltaY: number): CameraPose {
  const speed = isFirstPerson(pose) ? -LOOK_RADIANS_PER_POINT : ORBIT_RADIANS_PER_POINT;
  return orbitPose(pose, -deltaX * speed, deltaY * speed);
}

export function panPose(pose: CameraPose, rightMetres: number, upMetres: number): CameraPose {
  const { right, up } = getCameraAxes(pose);
  return {
    ...pose,
    target: addVectors(pose.target, offsetPoint(scaleVector(right, rightMetres), up, upMetres)),
  };
}

/** Multiplies the distance by `factor`, and keeps `pivot` at the same screen position. */
export function zoomPose(pose: CameraPose, pivot: Vec3, factor: number): CameraPose {
  const distance = clampValue(pose.distance * factor, MIN_DISTANCE, MAX_DISTANCE);
  return { ...pose, distance, target: interpolatePoints(pivot, pose.target, distance / pose.distance) };
}

/** Moves the camera along its present direction until every corner of `bounds` is in view. */
export function fitPose(pose: CameraPose, bounds: Bounds): CameraPose {
  const target = getBoundsCenter(bounds);
  const { right, up, forward } = getCameraAxes(pose);
  const cornerDistances = listBoundsCorners(bounds).map((corner) => {
    const offset = subtractVectors(corner, target);
    const extent = Math.max(
      Math.abs(dotVectors(offset, right)),
      Math.abs(dotVectors(offset, up)),
      MIN_FIT_RADIUS,
    );
    const depthOffset = pose.isOrthographic ? 0 : dotVectors(offset, forward);
    return (FIT_MARGIN * extent) / Math.tan(OVERVIEW_FIELD_OF_VIEW / 2) - depthOffset;
  });
  return { ...pose, target, distance: Math.max(...cornerDistances) };
}

export function interpolatePoses(start: CameraPose, end: CameraPose, fraction: number): CameraPose {
  const turn = end.azimuth - start.azimuth;
  const shortestTurn = Math.atan2(Math.sin(turn), Math.cos(turn));
  return {
    target: interpolatePoints(start.target, end.target, fraction),
    azimuth: start.azimuth + shortestTurn * fraction,
    elevation: start.elevation + (end.elevation - start.elevation) * fraction,
    distance: start.distance + (end.distance - start.distance) * fraction,
    isOrthographic: end.isOrthographic,
  };
}
