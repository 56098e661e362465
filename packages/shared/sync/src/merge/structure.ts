import { findDistanceError, LIMITS, type Volume } from '@basswood/core/records';
import { formatNumber } from '@basswood/core/units';
import type { RecordRef, SceneRecord } from '../protocol';
import { describeRecord } from './notices';
import { getOptionId, type SceneContents } from './scene-contents';
import { createWorldResolver } from './world-transforms';

/** With the volume limits, these bound the memory that one scene takes on a device and on the server. */
const MAX_SCENE_POINTS = 1_000_000;
const MAX_SCENE_STROKES = 50_000;
const MAX_SCENE_REFERENCES = 1000;

function findLimitError(count: number, limit: number, container: string, noun: string): string | null {
  return count > limit ? `${container} can have at most ${formatNumber(limit)} ${noun}.` : null;
}

function findSceneLimitError(contents: SceneContents): string | null {
  const optionCount = contents.getRecords('option').size;
  const contextCount = contents.countVolumes(null);
  const volumeCount = contents.getRecords('volume').size - contextCount;
  if (optionCount === 0) return 'The last option cannot be deleted.';
  return (
    findLimitError(optionCount, LIMITS.maxOptions, 'A scene', 'options') ??
    findLimitError(volumeCount, LIMITS.maxVolumesPerScene, 'A scene', 'volumes') ??
    findLimitError(contextCount, LIMITS.maxContextVolumes, 'A scene', 'map buildings') ??
    findLimitError(contents.getRecords('stroke').size, MAX_SCENE_STROKES, 'A scene', 'sketch lines') ??
    findLimitError(contents.getRecords('reference').size, MAX_SCENE_REFERENCES, 'A scene', 'references') ??
    findLimitError(contents.pointCount, MAX_SCENE_POINTS, 'A scene', 'points in its lines and outlines')
  );
}

/** Walks up the hosts of `volume`. `rootedIds` memoizes valid chains, which keeps a long chain linear. */
function findGlueError(contents: SceneContents, volume: Volume, rootedIds: Set<string>): string | null {
  if (volume.gluedTo.length === 0) return null;
  const chainIds = new Set<string>();
  for (let child = volume; child.gluedTo.length > 0 && !rootedIds.has(child.id);) {
    if (chainIds.has(child.id)) return 'Volumes cannot be glued to each other in a circle.';
    chainIds.add(child.id);
    const host = contents.getRecords('volume').get(child.gluedTo[0]);
    if (!host || host.optionId === null || host.optionId !== child.optionId) {
      return `${describeRecord('volume', child)} is glued to something that is no longer in this option.`;
    }
    child = host;
  }
  for (const id of chainIds) rootedIds.add(id);
  return null;
}

/** A glued volume stores a relative transform, so an edit of any of its hosts can carry it past the limit. */
function findGluedDistanceError(contents: SceneContents, changedRefs: readonly RecordRef[]): string | null {
  const volumes = contents.getRecords('volume');
  const resolveWorld = createWorldResolver((id) => volumes.get(id));
  const affectedIds = new Set(
    changedRefs.flatMap(({ entity, entityId }) => (entity === 'volume' ? entityId : [])),
  );
  for (const entityId of affectedIds) {
    const volume = volumes.get(entityId);
    const error = volume?.glueFace && findDistanceError(resolveWorld(volume));
    if (error) return error;
    for (const child of contents.listChildren({ entity: 'volume', entityId }))
      affectedIds.add(child.entityId);
  }
  return null;
}

function findOptionError(contents: SceneContents, ref: RecordRef, record: SceneRecord): string | null {
  const optionId = getOptionId(record);
  if (!optionId) return null;
  if (!contents.getRecords('option').has(optionId)) {
    return `The option that held ${describeRecord(ref.entity, record)} has been deleted.`;
  }
  return findLimitError(contents.countVolumes(optionId), LIMITS.maxVolumesPerOption, 'An option', 'volumes');
}

/** Checks the rules that span records, after the records in `changedRefs` have been written to `contents`. */
export function findStructureError(
  contents: SceneContents,
  changedRefs: readonly RecordRef[],
): string | null {
  const rootedIds = new Set<string>();
  for (const ref of changedRefs) {
    const record = contents.getRecord(ref);
    if (!record) {
      if (contents.listChildren(ref).length > 0) return 'Other things have been added to it.';
      continue;
    }
    const glueError = ref.entity === 'volume' ? findGlueError(contents, record as Volume, rootedIds) : null;
    const error = findOptionError(contents, ref, record) ?? glueError;
    if (error) return error;
  }
  return findSceneLimitError(contents) ?? findGluedDistanceError(contents, changedRefs);
}
