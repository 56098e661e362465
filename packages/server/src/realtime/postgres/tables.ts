import type { SceneSettings } from '@basswood/core/records';
import { options, sceneReferences, scenes, sections, strokes, sunStudies, volumes } from '@basswood/db';

export const RECORD_TABLES = {
  option: options,
  volume: volumes,
  stroke: strokes,
  reference: sceneReferences,
};
export const RECORD_ENTITIES = Object.keys(RECORD_TABLES) as (keyof typeof RECORD_TABLES)[];

export const STUDY_TABLES = { sunStudy: sunStudies, section: sections };
export const STUDY_ENTITIES = Object.keys(STUDY_TABLES) as (keyof typeof STUDY_TABLES)[];

export const SETTINGS_COLUMNS = {
  id: scenes.id,
  ownerId: scenes.ownerId,
  name: scenes.name,
  units: scenes.units,
  geoOrigin: scenes.geoOrigin,
  activeOptionId: scenes.activeOptionId,
  revision: scenes.revision,
  northAngle: scenes.northAngle,
  programTypes: scenes.programTypes,
  siteOutline: scenes.siteOutline,
  sunAreas: scenes.sunAreas,
} satisfies Record<keyof SceneSettings, unknown>;
