import type { OptionSolid, PlacedVolume } from '../kernel';
import type { Range } from '../records';
import { sumBreakdowns } from './breakdown';
import { createCutVolume, SURFACE_DEPTH } from './cut-volume';
import { areFloorsAlike, copyFloorPlate, measureFloorPlate } from './floor-plate';
import { isCountedVolume, listFloorLevels } from './floors';
import { getUncutFootprint, ranksBefore } from './ranking';
import type { FloorPlate, Program, VolumeArea } from './types';

/** With more changed places than this, finding what they affect costs more than measuring everything. */
const MAX_CHANGED_BOUNDS_COUNT = 2000;

interface ProgramSnapshot {
  version: number;
  areas: Map<PlacedVolume, VolumeArea>;
  program: Program;
}

const snapshots = new WeakMap<OptionSolid, ProgramSnapshot>();

/** Measures the floors of `placed` that `reusableFloors` does not hold, by floor index. */
function measureVolumeArea(
  solid: OptionSolid,
  placed: PlacedVolume,
  reusableFloors: readonly (FloorPlate | null)[] = [],
): VolumeArea {
  const neighbors = solid.findVolumesInBounds(placed.bounds);
  const cutVolume = createCutVolume(placed, neighbors);
  const earlierVolumes = neighbors.filter(
    (other) => other !== placed && isCountedVolume(other.volume) && ranksBefore(other, placed),
  );
  const deductingVolumes = earlierVolumes.concat(cutVolume.cuts);
  const floors: FloorPlate[] = [];
  for (const levels of listFloorLevels(placed)) {
    const below = floors.at(-1);
    const reusable = reusableFloors[floors.length];
    if (reusable) floors.push(reusable);
    else if (below && areFloorsAlike(placed, deductingVolumes, below, levels))
      floors.push(copyFloorPlate(below, levels));
    else floors.push(measureFloorPlate(cutVolume, earlierVolumes, levels));
  }
  return {
    volume: placed.volume,
    footprint: getUncutFootprint(placed).area,
    floorCount: floors.length,
    floors,
    ...sumBreakdowns(floors),
  };
}

function measureAllVolumes(solid: OptionSolid): ProgramSnapshot['areas'] {
  const countedVolumes = solid.listPlacedVolumes().filter(({ volume }) => isCountedVolume(volume));
  return new Map(countedVolumes.map((placed) => [placed, measureVolumeArea(solid, placed)]));
}

/** Returns the counted volumes near an edit made after `version`, each with the heights of those edits. */
function findEditedHeights(solid: OptionSolid, version: number): Map<PlacedVolume, Range> | null {
  const changedBounds = solid.listChangedBounds(version);
  if (!changedBounds || changedBounds.length > MAX_CHANGED_BOUNDS_COUNT) return null;
  const editedHeights = new Map<PlacedVolume, Range>();
  for (const bounds of changedBounds) {
    for (const placed of solid.findVolumesInBounds(bounds)) {
      if (!isCountedVolume(placed.volume)) continue;
      const { min, max } = editedHeights.get(placed) ?? { min: Infinity, max: -Infinity };
      editedHeights.set(placed, { min: Math.min(min, bounds.min[2]), max: Math.max(max, bounds.max[2]) });
    }
  }
  return editedHeights;
}

function listReusableFloors(
  { bounds }: PlacedVolume,
  { floors }: VolumeArea,
  heights: Range,
): (FloorPlate | null)[] {
  const top = bounds.max[2];
  const hasEditedRoof = heights.max >= top - SURFACE_DEPTH && heights.min <= top - SURFACE_DEPTH;
  if (hasEditedRoof) return [];
  return floors.map((floor) =>
    heights.max < floor.bottom + SURFACE_DEPTH || heights.min > floor.dependencyTop ? floor : null,
  );
}

/** Brings the areas of `snapshot` up to date in place. Returns null when the edits since then are unknown. */
function updateAreas(
  solid: OptionSolid,
  { version, areas }: ProgramSnapshot,
): ProgramSnapshot['areas'] | null {
  const editedHeights = findEditedHeights(solid, version);
  if (!editedHeights) return null;
  for (const placed of areas.keys()) {
    if (solid.getPlacedVolume(placed.volume.id) !== placed) areas.delete(placed);
  }
  for (const [placed, heights] of editedHeights) {
    const previous = areas.get(placed);
    areas.set(
      placed,
      measureVolumeArea(solid, placed, previous && listReusableFloors(placed, previous, heights)),
    );
  }
  return areas;
}

function sumProgram(volumeAreas: Iterable<VolumeArea>): Program {
  const volumes = new Map<string, VolumeArea>();
  const byType = new Map<string, number>();
  let total = 0;
  let unassigned = 0;
  for (const volumeArea of volumeAreas) {
    const { id, programType } = volumeArea.volume;
    volumes.set(id, volumeArea);
    if (programType === null) {
      unassigned += volumeArea.area;
    } else {
      byType.set(programType, (byType.get(programType) ?? 0) + volumeArea.area);
      total += volumeArea.area;
    }
  }
  return { byType: Object.fromEntries(byType), total, unassigned, volumes };
}

/**
 * Returns the gross floor areas of `solid`, without evaluating its surfaces. The result keeps its identity until
 * the solid changes, and then only the floors near the change are measured again.
 */
export function programOf(solid: OptionSolid): Program {
  const snapshot = snapshots.get(solid);
  if (snapshot?.version === solid.version) return snapshot.program;
  const areas = (snapshot && updateAreas(solid, snapshot)) ?? measureAllVolumes(solid);
  const program = sumProgram(areas.values());
  snapshots.set(solid, { version: solid.version, areas, program });
  return program;
}
