import { z } from 'zod';
import type { Range, SceneDocument, Volume } from '../records';

export const CONTEXT_RADIUS_RANGE: Range = { min: 100, max: 500 };

const RANGE_MESSAGE = `The radius must be between ${CONTEXT_RADIUS_RANGE.min} m and ${CONTEXT_RADIUS_RANGE.max} m.`;

export const contextRadiusSchema = z
  .number()
  .min(CONTEXT_RADIUS_RANGE.min, RANGE_MESSAGE)
  .max(CONTEXT_RADIUS_RANGE.max, RANGE_MESSAGE);

/** Returns the scene's context volumes, demolished ones included. */
export function listContextVolumes({ volumes }: SceneDocument): Volume[] {
  return [...volumes.values()].filter((volume) => volume.kind === 'context');
}
