import { DEFAULT_PROGRAM_TYPES, type Option, type SceneSettings } from '@basswood/core/records';
import type { Row } from '@basswood/sync/merge';

/** Returns the settings and the one option of a new scene. */
export function createFirstRows(sceneId: string, ownerId: string, optionId: string): Row[] {
  const settings: SceneSettings = {
    id: sceneId,
    ownerId,
    name: 'Linden Yard',
    units: 'm',
    geoOrigin: null,
    activeOptionId: optionId,
    revision: 0,
    northAngle: 0,
    programTypes: DEFAULT_PROGRAM_TYPES,
    siteOutline: null,
    sunAreas: [],
  };
  const option: Option = {
    id: optionId,
    sceneId,
    name: 'Option A',
    parentOptionId: null,
    createdAt: '2027-01-01T00:00:00.000Z',
    demolishedIds: [],
    roomNames: [],
  };
  const unversioned = { version: 0, isDeleted: false, stamps: {} };
  return [
    { ...unversioned, entity: 'scene', entityId: sceneId, record: settings },
    { ...unversioned, entity: 'option', entityId: optionId, record: option },
  ];
}
