import {
  clampValue,
  createTransform,
  getBoundsCenter,
  getBoundsRadius,
  interpolatePoints,
  measureDistance,
  scaleVector,
  subtractVectors,
  transformPoint,
  type Bounds,
  type Vec3,
} from '../math';

/** Where the user's real room lies in the scene. Room points are real metres from the floor's origin, with Z up. */
export interface RoomPlacement {
  origin: Vec3;
  /** Radians about Z. */
  angle: number;
  /** Scene metres per real metre. At 1 the model is full size. */
  scale: number;
}

/** The part of the ground, in scene metres, that is shown as a table top. */
export interface Table {
  center: Vec3;
  radius: number;
}

const MAX_SCALE = 5000;
const MIN_TABLE_RADIUS = 10;
/** In real metres, relative to the head. */
const TABLE_SIZES = { radius: 0.45, distance: 0.85, drop: 0.6 };
/** In real metres. Hands that are closer give no usable direction or ratio. */
const MIN_GRIP_SPAN = 0.03;

export function toScenePoint({ origin, angle, scale }: RoomPlacement, roomPoint: Vec3): Vec3 {
  return transformPoint(createTransform(origin, angle), scaleVector(roomPoint, scale));
}

/** Returns the placement with `angle` and `scale` that puts `roomPoint` at `scenePoint`. */
function alignRoom(roomPoint: Vec3, scenePoint: Vec3, angle: number, scale: number): RoomPlacement {
  const origin = subtractVectors(scenePoint, toScenePoint({ origin: [0, 0, 0], angle, scale }, roomPoint));
  return { origin, angle, scale };
}

export function fitTable(bounds: Bounds | null): Table {
  const [x, y] = bounds ? getBoundsCenter(bounds) : [0, 0];
  return { center: [x, y, 0], radius: Math.max(MIN_TABLE_RADIUS, bounds ? getBoundsRadius(bounds) : 0) };
}

/** Puts `table` in front of and below `head`, which looks along `gaze`. */
export function placeAtTable(table: Table, head: Vec3, gaze: Vec3): RoomPlacement {
  const heading = Math.atan2(gaze[1], gaze[0]);
  const roomPoint = transformPoint(createTransform(head, heading), [
    TABLE_SIZES.distance,
    0,
    -TABLE_SIZES.drop,
  ]);
  return alignRoom(roomPoint, table.center, Math.PI / 2 - heading, table.radius / TABLE_SIZES.radius);
}

/** Stands the user on `scenePoint` at full size, facing the same way. */
export function teleportTo(placement: RoomPlacement, head: Vec3, scenePoint: Vec3): RoomPlacement {
  return alignRoom([head[0], head[1], 0], scenePoint, placement.angle, 1);
}

/** Turns the user counter-clockwise on the spot. */
export function turnAboutHead(placement: RoomPlacement, head: Vec3, angle: number): RoomPlacement {
  return alignRoom(head, toScenePoint(placement, head), placement.angle + angle, placement.scale);
}

function measureGripAngle([first, second]: Vec3[]): number {
  return Math.atan2(second[1] - first[1], second[0] - first[0]);
}

/** Keeps the scene attached to the gripping hands: one moves it, and two also turn and scale it. */
export function followGrips(placement: RoomPlacement, previousGrips: Vec3[], grips: Vec3[]): RoomPlacement {
  const { angle, scale } = placement;
  if (grips.length === 0) return placement;
  if (grips.length === 1) return alignRoom(grips[0], toScenePoint(placement, previousGrips[0]), angle, scale);

  const previousSpan = measureDistance(previousGrips[0], previousGrips[1]);
  const span = measureDistance(grips[0], grips[1]);
  if (Math.min(previousSpan, span) < MIN_GRIP_SPAN) return placement;
  return alignRoom(
    interpolatePoints(grips[0], grips[1], 0.5),
    toScenePoint(placement, interpolatePoints(previousGrips[0], previousGrips[1], 0.5)),
    angle + measureGripAngle(previousGrips) - measureGripAngle(grips),
    clampValue((scale * previousSpan) / span, 1, MAX_SCALE),
  );
}
