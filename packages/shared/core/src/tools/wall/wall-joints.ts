import { findVolumesNear, isCut, listContactsAt } from '../../glue';
import type { OptionSolid } from '../../kernel';
import {
  dotVectors,
  getAxis,
  measureDistance,
  offsetPoint,
  scaleVector,
  transformPoint,
  type Ray,
  type Ring,
  type Vec2,
  type Vec3,
} from '../../math';
import {
  CONTACT_TOLERANCE,
  findClosestApproach,
  isHorizontal,
  isParallel,
  isPointInVolume,
  isPointOnFace,
  isSameDirection,
  listFaces,
  listRings,
  measureAlong,
  replaceRings,
  UP,
  updatePlacement,
  type Placement,
} from '../../shapes';
import { findLowest } from '../../snapping';
import { isUsableSize } from '../dimensions';

/** In wall thicknesses. A longer mitre is a spike, so a sharper corner keeps its square ends. */
const MAX_MITRE_LENGTH = 12;
/** A wall that meets a face at a smaller sine than this runs along it. */
const MIN_JUNCTION_SINE = 0.15;

/** `start` is the end at the wall's local origin. */
export const WALL_END_NAMES = ['start', 'end'] as const;
export type WallEndName = (typeof WALL_END_NAMES)[number];

export interface WallEnd {
  wallId: string;
  name: WallEndName;
  point: Vec3;
}

/** The indexes of an end's corners in a wall's outline: on its side at y = 0, then on its other side. */
const CORNER_INDEXES = { start: [0, 3], end: [1, 2] } as const;

export function isJoinableWall({ volume, world }: Placement): boolean {
  if (volume.kind !== 'wall' || isCut(volume) || !isSameDirection(getAxis(world, 2), UP)) return false;
  const [ring] = listRings(volume);
  return (
    ring.length === 4 &&
    ring.every(([, y], index) => Math.abs(y - (index < 2 ? 0 : volume.dims.y)) < CONTACT_TOLERANCE)
  );
}

function getEndPoint(
  { volume, world }: Placement,
  name: WallEndName,
  fraction: number,
  height: number,
): Vec3 {
  const [first, second] = CORNER_INDEXES[name].map((index) => listRings(volume)[0][index][0]);
  return transformPoint(world, [first + (second - first) * fraction, volume.dims.y * fraction, height]);
}

function getEndCenter(wall: Placement, name: WallEndName): Vec3 {
  return getEndPoint(wall, name, 0.5, wall.volume.dims.z / 2);
}

export function doesEndTouch(wall: Placement, name: WallEndName, other: Placement): boolean {
  return isPointInVolume(other, getEndCenter(wall, name), CONTACT_TOLERANCE);
}

interface WallEndQuery {
  point: Vec3;
  radius: number;
  /** The wall being drawn, which end of it is at `point`, and how far across its thickness its line runs. */
  wallId: string;
  endName: WallEndName;
  lineFraction: number;
}

/** Returns the nearest end of a wall, on the same level, that no other wall joins. */
export function findFreeWallEnd(solid: OptionSolid, query: WallEndQuery): WallEnd | null {
  const listWallsNear = (point: Vec3, radius?: number): Placement[] =>
    findVolumesNear(solid, point, radius).filter(
      (wall) => wall.volume.id !== query.wallId && isJoinableWall(wall),
    );
  const ends = listWallsNear(query.point, query.radius).flatMap((wall) =>
    WALL_END_NAMES.flatMap((name) => {
      const neighbors = listWallsNear(getEndCenter(wall, name));
      if (neighbors.some((other) => other !== wall && doesEndTouch(wall, name, other))) return [];
      // Two starts or two ends meet when the walls run in opposite directions, which swaps left and right.
      const point = getEndPoint(
        wall,
        name,
        name === query.endName ? 1 - query.lineFraction : query.lineFraction,
        0,
      );
      return Math.abs(point[2] - query.point[2]) <= CONTACT_TOLERANCE
        ? [{ wallId: wall.volume.id, name, point }]
        : [];
    }),
  );
  return findLowest(ends, query.radius, ({ point }) => measureDistance(point, query.point));
}

function listSideLines({ volume, world }: Placement): Ray[] {
  return [0, volume.dims.y].map((y) => ({
    origin: transformPoint(world, [0, y, 0]),
    direction: getAxis(world, 0),
  }));
}

/** Moves the two corners of one end along the wall. A wall with two square ends needs no profile. */
function setEndCorners(wall: Placement, name: WallEndName, positions: number[]): Placement | null {
  const ring: Ring = listRings(wall.volume)[0].map((point): Vec2 => [...point]);
  CORNER_INDEXES[name].forEach((cornerIndex, side) => (ring[cornerIndex][0] = positions[side]));
  const sideLengths = [ring[1][0] - ring[0][0], ring[2][0] - ring[3][0]];
  const isSpike = Math.abs(positions[0] - positions[1]) > MAX_MITRE_LENGTH * wall.volume.dims.y;
  if (isSpike || !sideLengths.every((length) => length > 0 && isUsableSize(length))) return null;
  const isRectangle = Math.abs(ring[0][0] - ring[3][0]) + Math.abs(ring[1][0] - ring[2][0]) < 1e-9;
  const shaped = replaceRings(wall, [ring]);
  return isRectangle ? updatePlacement(shaped, { profile: null }) : shaped;
}

function mitreEnd(
  wall: Placement,
  name: WallEndName,
  other: Placement,
  otherName: WallEndName,
): Placement | null {
  const otherLines = name === otherName ? listSideLines(other).reverse() : listSideLines(other);
  const positions = listSideLines(wall).map(
    (line, side) => findClosestApproach(line, otherLines[side]) as number,
  );
  if (Math.abs(dotVectors(getAxis(wall.world, 0), getAxis(other.world, 0))) > 1e-9)
    return setEndCorners(wall, name, positions);
  // At a right angle both walls run on to the outer corner and overlap there, so they stay plain boxes.
  const outerPosition = name === 'start' ? Math.min(...positions) : Math.max(...positions);
  return setEndCorners(wall, name, [outerPosition, outerPosition]);
}

/** Returns both walls shaped to make one clean corner, or null when they are in line or cannot take that shape. */
export function joinWalls(
  wall: Placement,
  name: WallEndName,
  other: Placement,
  otherName: WallEndName,
): [Placement, Placement] | null {
  if (!isJoinableWall(other) || isParallel(getAxis(wall.world, 0), getAxis(other.world, 0))) return null;
  const joined = mitreEnd(wall, name, other, otherName);
  const otherJoined = mitreEnd(other, otherName, wall, name);
  return joined && otherJoined && [joined, otherJoined];
}

function cutEndToPlane(wall: Placement, name: WallEndName, point: Vec3, normal: Vec3): Placement | null {
  const positions = listSideLines(wall).map(
    ({ origin, direction }) => measureAlong(origin, point, normal) / dotVectors(direction, normal),
  );
  return setEndCorners(wall, name, positions);
}

/** Returns `wall` with its end cut to the upright face that it meets at `point`, or null when it meets none. */
export function trimToFace(
  solid: OptionSolid,
  wall: Placement,
  name: WallEndName,
  point: Vec3,
): Placement | null {
  const direction = getAxis(wall.world, 0);
  const contacts = listContactsAt(solid, [point[0], point[1], point[2] + wall.volume.dims.z / 2]).filter(
    ({ host, plane }) =>
      host.volume.id !== wall.volume.id && host.volume.kind !== 'component' && isHorizontal(plane.normal),
  );
  const sign = name === 'start' ? -1 : 1;
  const plane = findLowest(
    contacts,
    -MIN_JUNCTION_SINE,
    (contact) => sign * dotVectors(contact.plane.normal, direction),
  )?.plane;
  return plane ? cutEndToPlane(wall, name, plane.origin, plane.normal) : null;
}

/** Lengthens or shortens one end of `wall` to the nearest face of `targets` that its centre line crosses. */
export function extendToWalls(
  wall: Placement,
  name: WallEndName,
  targets: readonly Placement[],
): Placement | null {
  const center = getEndCenter(wall, name);
  const outward = scaleVector(getAxis(wall.world, 0), name === 'start' ? -1 : 1);
  const crossings = targets.flatMap((target) =>
    listFaces(target).flatMap((face) => {
      const sine = dotVectors(face.normal, outward);
      if (sine > -MIN_JUNCTION_SINE) return [];
      const distance = measureAlong(center, face.corners[0], face.normal) / sine;
      return isPointOnFace(target, face, offsetPoint(center, outward, distance)) ? [{ face, distance }] : [];
    }),
  );
  const face = findLowest(crossings, Infinity, ({ distance }) => Math.abs(distance))?.face;
  return face ? cutEndToPlane(wall, name, face.corners[0], face.normal) : null;
}
