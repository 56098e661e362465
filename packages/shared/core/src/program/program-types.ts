import { COLORS, SWATCH_COLORS } from '@basswood/config/tokens';
import {
  LIMITS,
  type Edit,
  type ProgramType,
  type Result,
  type SceneDocument,
  type Volume,
} from '../records';
import { canTakeProgram } from './floors';

type ProgramTypeFields = Omit<ProgramType, 'key'>;

function findNameConflict(types: readonly ProgramType[], name: string): Result<never> | null {
  const conflict = types.find((type) => type.name.toLowerCase() === name.toLowerCase());
  return conflict ? { ok: false, reason: `There is already a type named “${conflict.name}”.` } : null;
}

/** A renamed type keeps its first name as its key, so a new type with that name needs another key. */
function createTypeKey(types: readonly ProgramType[], name: string): string {
  const usedKeys = new Set(types.map((type) => type.key));
  const prefix = name.length < LIMITS.maxNameLength - 3 ? name : 'Type';
  let key = name;
  for (let suffix = 2; usedKeys.has(key); suffix++) key = `${prefix} ${suffix}`;
  return key;
}

/** Returns the first swatch that none of `types` uses. */
export function suggestTypeColor(types: readonly ProgramType[]): string {
  const colors = Object.values(SWATCH_COLORS);
  return (
    colors.find((color) => types.every((type) => type.color !== color)) ??
    colors[types.length % colors.length]
  );
}

export function addProgramType(
  types: readonly ProgramType[],
  name: string,
  color: string,
): Result<ProgramType[]> {
  const newType = { key: createTypeKey(types, name), name, color, targetArea: null };
  return findNameConflict(types, name) ?? { ok: true, value: [...types, newType] };
}

export function updateProgramType(
  types: readonly ProgramType[],
  key: string,
  fields: Partial<ProgramTypeFields>,
): Result<ProgramType[]> {
  const otherTypes = types.filter((type) => type.key !== key);
  const conflict = fields.name === undefined ? null : findNameConflict(otherTypes, fields.name);
  return (
    conflict ?? { ok: true, value: types.map((type) => (type.key === key ? { ...type, ...fields } : type)) }
  );
}

/** Refuses while a volume of any option has the type. */
export function removeProgramType(
  { scene, options, volumes }: SceneDocument,
  key: string,
): Result<ProgramType[]> {
  const optionId = [...volumes.values()].find(
    (volume) => volume.programType === key && canTakeProgram(volume),
  )?.optionId;
  return optionId
    ? {
        ok: false,
        reason: `This type is in use in ${options.get(optionId)?.name}. Give those volumes another type first.`,
      }
    : { ok: true, value: scene.programTypes.filter((type) => type.key !== key) };
}

/** A volume from a plugin can hold a key that the scene does not define; it is shown under that key. */
export function getProgramType(types: readonly ProgramType[], key: string): ProgramType {
  return types.find((type) => type.key === key) ?? { key, name: key, color: COLORS.wood, targetArea: null };
}

/** Returns the edits that give `typeKey` to those of `volumes` that can take it and lack it. */
export function createAssignTypeEdits(volumes: readonly Volume[], typeKey: string | null): Edit[] {
  return volumes
    .filter((volume) => canTakeProgram(volume) && volume.programType !== typeKey)
    .map(({ id }) => ({ op: 'update', entity: 'volume', id, fields: { programType: typeKey } }));
}
