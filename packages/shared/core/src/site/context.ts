import { z } from 'zod';
import { clampValue, findClosestRingPoint, getOrigin, invertTransform, measureSignedArea } from '../math';
import type { Edit, Option, Range, SceneDocument, Volume } from '../records';

export const CONTEXT_RADIUS_RANGE: Range = { min: 100, max: 500 };
export const CONTEXT_RADIUS_STEP = 10;

const RANGE_MESSAGE = `The radius must be between ${CONTEXT_RADIUS_RANGE.min} m and ${CONTEXT_RADIUS_RANGE.max} m.`;

export const contextRadiusSchema = z
  .number()
  .min(CONTEXT_RADIUS_RANGE.min, RANGE_MESSAGE)
  .max(CONTEXT_RADIUS_RANGE.max, RANGE_MESSAGE);

/** Returns the scene's context volumes, demolished ones included. */
export function listContextVolumes({ volumes }: SceneDocument): Volume[] {
  return [...volumes.values()].filter((volume) => volume.kind === 'context');
}

/** Returns the context volumes that the option demolishes. Its list can also name ones that are not loaded. */
export function listDemolishedVolumes({ options, volumes }: SceneDocument, optionId: string): Volume[] {
  return options.get(optionId)?.demolishedIds.flatMap((id) => volumes.get(id) ?? []) ?? [];
}

/** Returns the smallest allowed radius, in metres, that reaches every one of `volumes`. */
export function measureContextRadius(volumes: readonly Volume[]): number {
  const maxDistance = volumes.reduce((distance, { transform, profile }) => {
    const [originX, originY] = getOrigin(invertTransform(transform));
    const [x, y] = profile ? findClosestRingPoint([originX, originY], profile) : [0, 0];
    return Math.max(distance, Math.hypot(x - originX, y - originY));
  }, 0);
  const radius = Math.ceil(maxDistance / CONTEXT_RADIUS_STEP) * CONTEXT_RADIUS_STEP;
  return clampValue(radius, CONTEXT_RADIUS_RANGE.min, CONTEXT_RADIUS_RANGE.max);
}

/** In m², without courtyards. */
export function measureBuildingFootprint({ profile, holes }: Volume): number {
  const [outerArea, ...holeAreas] = [profile ?? [], ...(holes ?? [])].map((ring) =>
    Math.abs(measureSignedArea(ring)),
  );
  return holeAreas.reduce((area, holeArea) => area - holeArea, outerArea);
}

export function createDemolitionEdit(
  { id, demolishedIds }: Option,
  volumeId: string,
  isDemolished: boolean,
): Edit {
  const otherIds = demolishedIds.filter((demolishedId) => demolishedId !== volumeId);
  return {
    op: 'update',
    entity: 'option',
    id,
    fields: { demolishedIds: isDemolished ? [...otherIds, volumeId] : otherIds },
  };
}
