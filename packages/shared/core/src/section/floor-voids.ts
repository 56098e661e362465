import type { OptionSolid } from '../kernel';
import { findVolumesAtHeight } from './openings';
import { getSectionFrame } from './placement';
import { computeExtent, doExtentsOverlap } from './plane-frame';
import { listEnclosedVoids, measureRegionArea, traceRegions, type Region } from './regions';
import { subtractRegions } from './region-booleans';
import { isSlabLike } from './volume-roles';

/** In metres: how far above or below a point its room can extend. */
export const MAX_ROOM_HEIGHT = 30;
const TOLERANCE = 0.01;
/** A slab that is smaller than this share of a room is a table or a platform, not its floor. */
const MIN_FLOOR_SHARE = 0.3;

/** Returns the top of the highest slab under `room` and `height`, or null when there is none. */
function findFloorHeight(solid: OptionSolid, room: Region, height: number): number | null {
  const { min, max } = computeExtent(room.outer, -TOLERANCE);
  const minFootprint = MIN_FLOOR_SHARE * measureRegionArea(room);
  const tops = solid
    .findVolumesInBounds({ min: [...min, height - MAX_ROOM_HEIGHT], max: [...max, height] })
    .filter(({ volume }) => isSlabLike(volume) && volume.dims.x * volume.dims.y >= minFootprint)
    .map(({ bounds }) => bounds.max[2])
    .filter((top) => top <= height + TOLERANCE);
  return tops.length > 0 ? tops.reduce((a, b) => Math.max(a, b)) : null;
}

function findSlabVoids(solid: OptionSolid, floorHeight: number): Region[] {
  const frame = getSectionFrame({ axis: 'z', offset: floorHeight - TOLERANCE });
  const otherIds = findVolumesAtHeight(solid, frame.offset)
    .filter(({ volume }) => volume.csgOp === 'add' && !isSlabLike(volume))
    .map(({ volume }) => volume.id);
  return listEnclosedVoids(traceRegions(solid.slice(frame, { excludeIds: new Set(otherIds) }), frame));
}

/** Removes from each room the atria, stairwells and shafts in the slab that it stands on. */
export function subtractFloorVoids(solid: OptionSolid, rooms: readonly Region[], height: number): Region[] {
  const voidsByFloorHeight = new Map<number, Region[]>();
  return rooms.flatMap((room) => {
    const floorHeight = findFloorHeight(solid, room, height);
    if (floorHeight === null) return [room];
    const floorVoids = voidsByFloorHeight.get(floorHeight) ?? findSlabVoids(solid, floorHeight);
    voidsByFloorHeight.set(floorHeight, floorVoids);
    const roomExtent = computeExtent(room.outer);
    const nearbyVoids = floorVoids.filter(({ outer }) => doExtentsOverlap(computeExtent(outer), roomExtent));
    return nearbyVoids.length > 0 ? subtractRegions([room], nearbyVoids) : [room];
  });
}
