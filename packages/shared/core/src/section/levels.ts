import type { OptionSolid, PlacedVolume } from '../kernel';
import { getAxis, getBoundsCenter } from '../math';
import { listFloorLevels } from '../program';
import { isSolidVolume, type Units } from '../records';
import { METRES_PER_UNIT } from '../units';
import { PLAN_CUT_HEIGHT } from './placement';
import { isSlabLike, isWallLike } from './volume-roles';

/** In m². Anything smaller is furniture or a step. */
const MIN_FLOOR_AREA = 4;
const MIN_STOREY_HEIGHT = 2;
/** Of two candidates closer than this, in metres, only the one with the greater footprint is a level. */
const MIN_LEVEL_SPACING = 2.1;
const PROBE_DEPTH = 0.01;

interface LevelCandidate {
  height: number;
  footprint: number;
}

function hasSolidBelow(solid: OptionSolid, { bounds }: PlacedVolume): boolean {
  const [x, y] = getBoundsCenter(bounds);
  return solid.containsPoint([x, y, bounds.min[2] - PROBE_DEPTH]);
}

function listCandidateHeights(solid: OptionSolid, placed: PlacedVolume): number[] {
  const { volume, bounds, world } = placed;
  const isUpright = Math.abs(getAxis(world, 2)[2]) > 0.9999;
  if (!isUpright) return [];
  if (isWallLike(volume)) return volume.dims.z >= MIN_STOREY_HEIGHT ? [bounds.min[2]] : [];
  if (volume.dims.x * volume.dims.y < MIN_FLOOR_AREA) return [];
  if (isSlabLike(volume)) return [bounds.max[2]];
  if (volume.dims.z < MIN_STOREY_HEIGHT) return [];
  if (isSolidVolume(volume)) return [bounds.max[2], ...listFloorLevels(placed).map(({ bottom }) => bottom)];
  return volume.csgOp === 'subtract' && hasSolidBelow(solid, placed) ? [bounds.min[2]] : [];
}

/**
 * Returns the heights of the floors and roofs in ascending order: the tops of slabs, the floors of masses
 * and of carved rooms, and the bases of walls.
 */
export function listLevels(solid: OptionSolid): number[] {
  const candidates = solid.listPlacedVolumes().flatMap((placed) => {
    const footprint = placed.volume.dims.x * placed.volume.dims.y;
    return listCandidateHeights(solid, placed).map((height): LevelCandidate => ({ height, footprint }));
  });
  candidates.sort((a, b) => b.footprint - a.footprint || b.height - a.height);

  const levels: number[] = [];
  for (const { height } of candidates) {
    if (levels.every((level) => Math.abs(level - height) >= MIN_LEVEL_SPACING)) levels.push(height);
  }
  return levels.map((level) => Number(level.toFixed(6)) + 0).sort((a, b) => a - b);
}

/** Returns the height of each storey's plan in ascending order. There is always at least one. */
export function listPlanHeights(solid: OptionSolid, levels: readonly number[], units: Units): number[] {
  const cutHeight = units === 'ft' ? 4 * METRES_PER_UNIT.ft : PLAN_CUT_HEIGHT;
  const top = solid.getBounds()?.max[2] ?? 0;
  const heights = levels.map((level) => level + cutHeight).filter((height) => height < top);
  return heights.length > 0 ? heights : [cutHeight];
}
