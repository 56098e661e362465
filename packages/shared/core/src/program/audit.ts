import type { FloorPlate, Program, VolumeArea } from './types';

/** A figure of the table: the total, one type, or with a null key the unassigned area. */
export type AuditScope = 'total' | { typeKey: string | null };

/** A figure under inspection, optionally narrowed to one of its volumes and then to one floor. */
export interface AreaAudit {
  scope: AuditScope;
  volumeId?: string;
  floorIndex?: number;
}

export function listScopeVolumes(program: Program, scope: AuditScope): VolumeArea[] {
  return [...program.volumes.values()].filter(({ volume }) =>
    scope === 'total' ? volume.programType !== null : volume.programType === scope.typeKey,
  );
}

/** A volume or floor that no longer exists does not narrow the result. */
export function listAuditedPlates(
  program: Program,
  { scope, volumeId, floorIndex }: AreaAudit,
): readonly FloorPlate[] {
  const volumes = listScopeVolumes(program, scope);
  const floors = volumes.find(({ volume }) => volume.id === volumeId)?.floors;
  if (!floors) return volumes.flatMap((volume) => volume.floors);
  return floorIndex !== undefined && floorIndex < floors.length ? [floors[floorIndex]] : floors;
}
