import { reshapeVolume, type VolumeGroup } from '../../editing';
import { collectIds, findVolumesAround, followHost } from '../../glue';
import type { OptionSolid } from '../../kernel';
import { dotVectors, getAxis, measureLength, type Vec3 } from '../../math';
import { getWorldBounds, isHorizontal, type Placement } from '../../shapes';
import {
  doesEndTouch,
  extendToWalls,
  isJoinableWall,
  joinWalls,
  WALL_END_NAMES,
  type WallEndName,
} from './wall-joints';

/** As a multiple of the distance moved. Walls that are nearly in line would meet further away than this. */
const MAX_EXTENSION_RATIO = 6;

/** Where a wall meets `other`. A corner has both ends; a T has only the end of its stem. */
export interface WallJunction {
  other: Placement;
  ownEnd: WallEndName | undefined;
  otherEnd: WallEndName | undefined;
}

function listWallsAround(solid: OptionSolid, group: VolumeGroup): Placement[] {
  const groupIds = collectIds(group);
  return findVolumesAround(solid, getWorldBounds(group[0])).filter(
    (other) => !groupIds.has(other.volume.id) && isJoinableWall(other),
  );
}

/** Returns no junctions unless the root of `group` is a wall. */
export function listWallJunctions(solid: OptionSolid, group: VolumeGroup): WallJunction[] {
  const [wall] = group;
  if (!isJoinableWall(wall)) return [];
  return listWallsAround(solid, group)
    .map((other) => ({
      other,
      ownEnd: WALL_END_NAMES.find((name) => doesEndTouch(wall, name, other)),
      otherEnd: WALL_END_NAMES.find((name) => doesEndTouch(other, name, wall)),
    }))
    .filter(({ ownEnd, otherEnd }) => ownEnd ?? otherEnd);
}

function isSidewaysMove({ world }: Placement, offset: Vec3): boolean {
  const along = Math.abs(dotVectors(offset, getAxis(world, 0)));
  const across = Math.abs(dotVectors(offset, getAxis(world, 1)));
  return isHorizontal(offset) && across > along;
}

/** Returns the walls that adjoin `target`, which `moved` may meet once it has passed the end of `target`. */
function listContinuations(solid: OptionSolid, target: Placement, moved: Placement): Placement[] {
  return listWallsAround(solid, [target]).filter(({ volume }) => volume.id !== moved.volume.id);
}

/** Returns the moved wall with its ends refitted, and each neighbor that follows it, by id. */
function refitJunctions(
  solid: OptionSolid,
  group: VolumeGroup,
  junctions: readonly WallJunction[],
  maxExtension: number,
): { wall: Placement; neighborsById: Map<string, Placement | null> } {
  let [wall] = group;
  const neighborsById = new Map<string, Placement | null>();
  for (const { other, ownEnd, otherEnd } of junctions) {
    if (ownEnd && otherEnd) {
      const joined = joinWalls(wall, ownEnd, other, otherEnd);
      if (!joined || Math.abs(joined[1].volume.dims.x - other.volume.dims.x) > maxExtension) continue;
      wall = joined[0];
      neighborsById.set(other.volume.id, joined[1]);
    } else if (ownEnd) {
      wall =
        extendToWalls(wall, ownEnd, [other]) ??
        extendToWalls(wall, ownEnd, listContinuations(solid, other, wall)) ??
        wall;
    }
  }
  for (const { other, ownEnd, otherEnd } of junctions) {
    if (otherEnd && !ownEnd) neighborsById.set(other.volume.id, extendToWalls(other, otherEnd, [wall]));
  }
  return { wall, neighborsById };
}

/**
 * Returns `group`, which has been moved by `offset`, and the walls of `junctions`. After a sideways move their
 * ends are refitted, so that the rooms stay closed.
 */
export function keepWallJunctions(
  solid: OptionSolid,
  group: VolumeGroup,
  junctions: readonly WallJunction[],
  offset: Vec3,
): Placement[] {
  const [moved, ...carried] = group;
  const keptJunctions = isSidewaysMove(moved, offset) ? junctions : [];
  const maxExtension = MAX_EXTENSION_RATIO * measureLength(offset);
  const { wall, neighborsById } = refitJunctions(solid, group, keptJunctions, maxExtension);
  const children = carried.map((child) =>
    child.volume.gluedTo[0] === wall.volume.id ? followHost(child, { before: moved, after: wall }) : child,
  );
  // A neighbor that does not follow is listed too, since a typed distance revises a move that is committed.
  const neighbors = junctions
    .filter(({ other }) => !other.volume.locked)
    .flatMap(({ other }) => reshapeVolume(solid, neighborsById.get(other.volume.id) ?? other));
  return [wall, ...children, ...neighbors];
}
