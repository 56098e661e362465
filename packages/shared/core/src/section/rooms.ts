import polylabel from 'polylabel';
import type { OptionSolid } from '../kernel';
import { computeBounds, findClosestRingPoint, measureSignedArea, type Vec2, type Vec3 } from '../math';
import { isSolidVolume, type RoomName } from '../records';
import { listRings, placeRing } from '../shapes';
import { MAX_ROOM_HEIGHT, subtractFloorVoids } from './floor-voids';
import { findOpeningIds, findVolumesAtHeight } from './openings';
import { getSectionFrame, PLAN_CUT_HEIGHT } from './placement';
import { computeExtent } from './plane-frame';
import {
  createRegionLookup,
  isPointInRegion,
  listEnclosedVoids,
  listRegionRings,
  measureRegionArea,
  traceRegions,
  type Region,
} from './regions';
import { uniteRegions } from './region-booleans';
import { isOfFamily, isWallLike } from './volume-roles';

/** In m². A smaller void is a duct or a cavity. */
const MIN_ROOM_AREA = 0.5;
const CONTACT_MARGIN = 0.01;
const MIN_LABEL_CLEARANCE = 0.6;

/** In world X and Y. `holes` are the columns and cores that stand in the room. */
export interface Room extends Region {
  /** The clear area in m². */
  area: number;
  /** On the section plane, clear of walls and furniture. */
  labelPoint: Vec3;
  /** The distance from `labelPoint` to the nearest wall. */
  clearance: number;
  /** Several once the wall between named rooms is removed. */
  names: RoomName[];
}

/** Returns the spaces that walls and columns enclose at `height`, with every opening closed. */
function findEnclosedSpaces(solid: OptionSolid, height: number): Region[] {
  const frame = getSectionFrame({ axis: 'z', offset: height });
  const fills = solid.slice(frame, { excludeIds: findOpeningIds(solid, height) });
  const walls = traceRegions(
    fills.filter(({ layer }) => layer === 'solid'),
    frame,
  );
  const columns = fills
    .filter(
      (fill) =>
        fill.layer === 'component' && isOfFamily(solid.getPlacedVolume(fill.volumeId)!.volume, 'column'),
    )
    .flatMap((fill) => traceRegions([fill], frame));
  const structure = columns.length > 0 ? uniteRegions([...walls, ...columns]) : walls;
  return listEnclosedVoids(structure);
}

/** True when a floor or a roof lies between `point` and `height`. Furniture and stairs do not count. */
function isBlockedVertically(solid: OptionSolid, point: Vec3, height: number): boolean {
  const rise = height - point[2];
  const crossed = solid.findVolumesInBounds(computeBounds([point, [point[0], point[1], height]])!);
  if (rise === 0 || !crossed.some(({ volume }) => isSolidVolume(volume))) return false;
  const ignored = crossed.filter(({ volume }) => volume.kind === 'component' || volume.kind === 'context');
  const hit = solid.castRay(
    { origin: point, direction: [0, 0, Math.sign(rise)] },
    { excludeIds: new Set(ignored.map(({ volume }) => volume.id)) },
  );
  return hit !== null && hit.distance <= Math.abs(rise);
}

/** A void in a mass that is open to the sky is a shaft or a courtyard. Walls make a room before it has a roof. */
function hasWallOrRoof(solid: OptionSolid, { outer, labelPoint }: Room): boolean {
  const neighbors = findVolumesAtHeight(solid, labelPoint[2], computeExtent(outer, CONTACT_MARGIN));
  return (
    neighbors.some(({ volume }) => isWallLike(volume)) ||
    isBlockedVertically(solid, labelPoint, labelPoint[2] + MAX_ROOM_HEIGHT)
  );
}

/** Returns the center of the largest circle of free floor, or of the whole room if furniture crowds it. */
function findLabelPosition(solid: OptionSolid, region: Region, height: number): Vec2 {
  const { min, max } = computeExtent(region.outer);
  const footprints = solid
    .findVolumesInBounds({ min: [...min, height - PLAN_CUT_HEIGHT], max: [...max, height] })
    .filter(({ volume }) => isOfFamily(volume, 'furniture') || isOfFamily(volume, 'stair'))
    .map(({ volume, world }) => placeRing(world, listRings(volume)[0], 0).map(([x, y]): Vec2 => [x, y]));
  const rings = listRegionRings(region);
  const precision = Math.sqrt(measureSignedArea(region.outer)) / 20;
  const freePole = polylabel([...rings, ...footprints], precision);
  const isUsable =
    freePole.distance >= MIN_LABEL_CLEARANCE && isPointInRegion([freePole[0], freePole[1]], region);
  const [x, y] = isUsable ? freePole : polylabel(rings, precision);
  return [x, y];
}

function createRoom(solid: OptionSolid, region: Region, height: number): Room {
  const [x, y] = findLabelPosition(solid, region, height);
  const [wallX, wallY] = findClosestRingPoint([x, y], region.outer);
  return {
    ...region,
    area: measureRegionArea(region),
    labelPoint: [x, y, height],
    clearance: Math.hypot(wallX - x, wallY - y),
    names: [],
  };
}

/** Returns the rooms of the plan at `height`, largest first. */
export function findRooms(solid: OptionSolid, height: number, roomNames: readonly RoomName[] = []): Room[] {
  const rooms = subtractFloorVoids(solid, findEnclosedSpaces(solid, height), height)
    .filter((region) => measureRegionArea(region) >= MIN_ROOM_AREA)
    .map((region) => createRoom(solid, region, height))
    .filter((room) => hasWallOrRoof(solid, room))
    .sort((a, b) => b.area - a.area);

  const listEnclosingRooms = createRegionLookup(rooms);
  for (const roomName of roomNames) {
    const [x, y, z] = roomName.point;
    if (Math.abs(z - height) > MAX_ROOM_HEIGHT) continue;
    const [room] = listEnclosingRooms([x, y]);
    if (room && !isBlockedVertically(solid, roomName.point, height)) room.names.push(roomName);
  }
  return rooms;
}

/** Returns null for a room with no name. */
export function getRoomName({ names }: Room): string | null {
  return [...new Set(names.map(({ name }) => name))].join(' + ') || null;
}

/** Returns `roomNames` with one entry for `room`. `newId` is used when the room has none yet. */
export function renameRoom(
  roomNames: readonly RoomName[],
  room: Room,
  name: string,
  newId: string,
): RoomName[] {
  const replacedIds = room.names.map(({ id }) => id);
  const entry = { id: replacedIds[0] ?? newId, name, point: room.labelPoint };
  return [...roomNames.filter(({ id }) => !replacedIds.includes(id)), entry];
}
