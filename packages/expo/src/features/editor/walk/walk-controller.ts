import {
  DEFAULT_POSE,
  getCameraAxes,
  getEyePosition,
  isFirstPerson,
  type CameraPose,
} from '@basswood/core/camera';
import {
  measureLength,
  normalizeVector,
  offsetPoint,
  scaleVector,
  type Vec2,
  type Vec3,
} from '@basswood/core/math';
import { UP } from '@basswood/core/shapes';
import { EYE_HEIGHT, findWalkStart, moveWalker } from '@basswood/core/walk';
import { getPaneOptionId } from '~/store/editor-store';
import { createFrameThrottle } from '../session/frame-throttle';
import { defineSessionValue } from '../session/session-value';
import type { EditorSession } from '../session/types';

/** In metres per second. */
const WALKING_SPEED = 2.4;
/** A tapped destination is reached within this time, however far away it is. */
const MAX_TRIP_SECONDS = 2;
const MAX_FRAME_SECONDS = 0.25;
/** A trip ends when a step brings it closer by less than this fraction of the step's length. */
const MIN_PROGRESS_RATIO = 0.3;

export interface WalkController {
  /** Sets the input of the stick or the keys: rightward and forward, each from -1 to 1. */
  setDirection(direction: Vec2): void;
  walkTo(destination: Vec3 | null): void;
  /** Moves the camera when `isWalking` changes. Returns the cleanup. */
  attach(): () => void;
}

function getHeading(pose: CameraPose): Vec3 {
  return getCameraAxes({ ...pose, elevation: 0 }).forward;
}

function createWalkController(session: EditorSession): WalkController {
  const { camera, store, solids } = session;
  const frameThrottle = createFrameThrottle(advanceWalk);
  let overviewPose = DEFAULT_POSE;
  let direction: Vec2 = [0, 0];
  let trip: { destination: Vec3; speed: number } | null = null;
  let lastFrameTime = 0;

  function getOptionId(): string {
    return getPaneOptionId(store.getState(), 'after');
  }

  function getHorizontalOffset(destination: Vec3): Vec3 {
    const [x, y] = camera.getFinalPose().target;
    return [destination[0] - x, destination[1] - y, 0];
  }

  function moveEye(displacement: Vec3): void {
    const pose = camera.getFinalPose();
    const feet = moveWalker(
      solids.getSolid(getOptionId()),
      offsetPoint(pose.target, UP, -EYE_HEIGHT),
      displacement,
    );
    camera.setPose({ ...pose, target: offsetPoint(feet, UP, EYE_HEIGHT) });
    frameThrottle.request();
  }

  function advanceWalk(): void {
    const seconds = Math.min(MAX_FRAME_SECONDS, (performance.now() - lastFrameTime) / 1000);
    lastFrameTime = performance.now();
    if (trip) {
      const remaining = getHorizontalOffset(trip.destination);
      const stepLength = trip.speed * seconds;
      moveEye(scaleVector(normalizeVector(remaining), Math.min(stepLength, measureLength(remaining))));
      const progress = measureLength(remaining) - measureLength(getHorizontalOffset(trip.destination));
      if (progress < stepLength * MIN_PROGRESS_RATIO) trip = null;
    } else if (direction[0] !== 0 || direction[1] !== 0) {
      const pose = camera.getFinalPose();
      const velocity = offsetPoint(
        scaleVector(getCameraAxes(pose).right, direction[0]),
        getHeading(pose),
        direction[1],
      );
      moveEye(scaleVector(velocity, WALKING_SPEED * seconds));
    }
  }

  function startMoving(): void {
    lastFrameTime = performance.now();
    if (store.getState().isWalking) frameThrottle.request();
  }

  function setDirection(nextDirection: Vec2): void {
    direction = nextDirection;
    trip = null;
    startMoving();
  }

  function walkTo(destination: Vec3 | null): void {
    if (!destination) return;
    const speed = Math.max(WALKING_SPEED, measureLength(getHorizontalOffset(destination)) / MAX_TRIP_SECONDS);
    trip = { destination, speed };
    startMoving();
  }

  function enterWalk(): void {
    const pose = camera.getFinalPose();
    overviewPose = pose.isOrthographic
      ? { ...DEFAULT_POSE, target: pose.target, distance: pose.distance }
      : pose;
    const { solidHit } = session.pickSurface(getOptionId(), {
      origin: getEyePosition(pose),
      direction: getCameraAxes(pose).forward,
    });
    const feet = findWalkStart(solids.getSolid(getOptionId()), solidHit, getHeading(pose));
    camera.animateToPose({
      ...pose,
      target: offsetPoint(feet, UP, EYE_HEIGHT),
      elevation: 0,
      distance: 0,
      isOrthographic: false,
    });
  }

  function leaveWalk(): void {
    frameThrottle.cancel();
    trip = null;
    // Plan view ends a walk too, and has then placed the camera itself.
    if (isFirstPerson(camera.getFinalPose())) camera.animateToPose(overviewPose);
  }

  function attach(): () => void {
    const unsubscribe = store.subscribe((state, previousState) => {
      if (state.isWalking && !previousState.isWalking) enterWalk();
      if (!state.isWalking && previousState.isWalking) leaveWalk();
    });
    return () => {
      unsubscribe();
      frameThrottle.cancel();
    };
  }

  return { setDirection, walkTo, attach };
}

export const getWalkController = defineSessionValue(createWalkController);
