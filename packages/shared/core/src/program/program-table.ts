import type { ProgramType } from '../records';
import { sumBreakdowns } from './breakdown';
import { countStoreys } from './floors';
import { getProgramType } from './program-types';
import type { AreaBreakdown, Program, VolumeArea } from './types';

/** In m². A floor with a smaller plate is left out of floor counts. */
const MIN_FLOOR_AREA = 0.005;

export interface AreaSummary extends AreaBreakdown {
  /** Floors side by side count once. */
  floorCount: number;
  volumes: readonly VolumeArea[];
}

interface ProgramRow extends AreaSummary {
  type: ProgramType;
}

export interface ProgramTable {
  /** One for each type that has a volume or a target, in the scene's order. */
  rows: ProgramRow[];
  total: AreaSummary;
  /** The sum of the targets. Null unless every row has one, because the total would then include more. */
  totalTargetArea: number | null;
  unassigned: AreaSummary;
}

export function summarizeVolumes(volumes: readonly VolumeArea[]): AreaSummary {
  const floors = volumes.flatMap((volume) => volume.floors).filter((floor) => floor.area >= MIN_FLOOR_AREA);
  return { ...sumBreakdowns(volumes), floorCount: countStoreys(floors), volumes };
}

/** Returns the area of one type, or for null the unassigned area. */
export function getTypeArea(program: Program, typeKey: string | null): number {
  if (typeKey === null) return program.unassigned;
  return Object.hasOwn(program.byType, typeKey) ? program.byType[typeKey] : 0;
}

/** Returns the scene's types, followed by any other type that a volume of `programs` holds. */
export function listProgramTypes(
  sceneTypes: readonly ProgramType[],
  programs: readonly Program[],
): ProgramType[] {
  const usedKeys = programs.flatMap((program) => Object.keys(program.byType)).sort();
  const keys = new Set([...sceneTypes.map((type) => type.key), ...usedKeys]);
  return [...keys].map((key) => getProgramType(sceneTypes, key));
}

export function buildProgramTable(program: Program, sceneTypes: readonly ProgramType[]): ProgramTable {
  const volumes = [...program.volumes.values()];
  const rows = listProgramTypes(sceneTypes, [program])
    .filter((type) => Object.hasOwn(program.byType, type.key) || type.targetArea !== null)
    .map((type) => ({
      type,
      ...summarizeVolumes(volumes.filter(({ volume }) => volume.programType === type.key)),
    }));
  const hasAllTargets = rows.length > 0 && rows.every(({ type }) => type.targetArea !== null);
  return {
    rows,
    total: summarizeVolumes(rows.flatMap((row) => row.volumes)),
    totalTargetArea: hasAllTargets ? rows.reduce((sum, { type }) => sum + (type.targetArea ?? 0), 0) : null,
    unassigned: summarizeVolumes(volumes.filter(({ volume }) => volume.programType === null)),
  };
}

/** Returns `volumes` from the lowest up, and the larger first on one level. */
export function sortVolumesByLevel(volumes: readonly VolumeArea[]): VolumeArea[] {
  return [...volumes].sort(
    (a, b) =>
      a.floors[0].bottom - b.floors[0].bottom || b.area - a.area || (a.volume.id < b.volume.id ? -1 : 1),
  );
}
