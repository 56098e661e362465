import { options, sceneReferences, sections, strokes, sunStudies, volumes } from '@basswood/db';

export const RECORD_TABLES = {
  option: options,
  volume: volumes,
  stroke: strokes,
  reference: sceneReferences,
};
export const RECORD_ENTITIES = Object.keys(RECORD_TABLES) as (keyof typeof RECORD_TABLES)[];

export const STUDY_TABLES = { sunStudy: sunStudies, section: sections };
export const STUDY_ENTITIES = Object.keys(STUDY_TABLES) as (keyof typeof STUDY_TABLES)[];
