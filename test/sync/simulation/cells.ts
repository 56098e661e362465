import type { Option, SceneSettings, Volume } from '@basswood/core/records';
import type { Entity, SceneRecord } from '@basswood/sync/protocol';

/** The independently editable values of a record, as text. */
export type Cells = Record<string, string>;

/** Written without the merge code, so that the checker cannot share its faults. */
export function toCells(entity: Entity, record: SceneRecord): Cells {
  if (entity === 'volume') {
    const { transform, dims, gluedTo, glueFace, programType, floorHeight } = record as Volume;
    return {
      shape: `${transform[12]} ${dims.z} ${gluedTo} ${glueFace ?? ''}`,
      programType: String(programType),
      floorHeight: String(floorHeight),
    };
  }
  if (entity === 'scene') {
    return Object.fromEntries(
      (record as SceneSettings).programTypes.map((type) => [type.key, String(type.targetArea)]),
    );
  }
  return { name: entity === 'option' ? (record as Option).name : '' };
}

/** Returns the word by which a notice names the record at `key`. Simulated names start with the id. */
export function getSubject(key: string): string {
  const [entity, id] = key.split(':');
  return { scene: 'setting', stroke: 'line' }[entity] ?? id;
}
