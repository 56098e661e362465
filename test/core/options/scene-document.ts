import { DEFAULT_PROGRAM_TYPES, type Option, type SceneDocument } from '@basswood/core/records';

export function createOption(id: string, fields: Partial<Option> = {}): Option {
  const createdAt = '2027-01-01T00:00:00.000Z';
  return {
    id,
    sceneId: 'scene',
    name: 'Option A',
    parentOptionId: null,
    createdAt,
    demolishedIds: [],
    roomNames: [],
    ...fields,
  };
}

function indexById(records: { id: string }[]) {
  return new Map(records.map((record) => [record.id, record]));
}

export function createDocument({
  options = [createOption('option-1')],
  volumes = [],
  strokes = [],
  references = [],
}) {
  return {
    scene: { programTypes: DEFAULT_PROGRAM_TYPES },
    options: indexById(options),
    volumes: indexById(volumes),
    strokes: indexById(strokes),
    references: indexById(references),
  } as unknown as SceneDocument;
}
