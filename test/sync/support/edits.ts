import type { Edit, Option, SceneDocument, Volume } from '@basswood/core/records';
import { createTestVolume, type TestVolumeFields } from '../../support/buildings';

/** The volume is named after its id, so that notices can be matched to it. */
export function createVolume(id: string, fields: TestVolumeFields = {}): Edit {
  return {
    op: 'create',
    entity: 'volume',
    record: createTestVolume({ id, name: id, size: [4, 4, 3], ...fields }),
  };
}

export function createDoor(id: string, hostId: string, fields: TestVolumeFields = {}): Edit {
  return createVolume(id, {
    componentType: 'door',
    size: [0.9, 0.2, 2.1],
    gluedTo: [hostId],
    glueFace: 'y-',
    ...fields,
  });
}

export function updateVolume(id: string, fields: Partial<Volume>): Edit {
  return { op: 'update', entity: 'volume', id, fields };
}

export function setHeight(id: string, height: number): Edit {
  return updateVolume(id, { dims: { x: 4, y: 4, z: height } });
}

export function deleteVolume(id: string): Edit {
  return { op: 'delete', entity: 'volume', id };
}

export function createOption(sceneId: string, id: string): Edit {
  const createdAt = '2027-02-01T00:00:00.000Z';
  const record: Option = {
    id,
    sceneId,
    name: id,
    parentOptionId: null,
    createdAt,
    demolishedIds: [],
    roomNames: [],
  };
  return { op: 'create', entity: 'option', record };
}

export function deleteOption(id: string): Edit {
  return { op: 'delete', entity: 'option', id };
}

/** Returns `sceneDocument` as plain data without unset fields, so that `toEqual` compares only values. */
export function toComparable(sceneDocument: SceneDocument | null): unknown {
  const replaceValue = (_key: string, value: unknown) =>
    value instanceof Map ? Object.fromEntries(value) : (value ?? undefined);
  return JSON.parse(JSON.stringify(sceneDocument, replaceValue));
}
