import { DEFAULT_FLOOR_HEIGHT, LIMITS } from '@basswood/core/records';
import { parseLength } from '@basswood/core/units';
import type { BuildingTags } from './types';

/** Returns the largest plausible height in `value`. OpenStreetMap separates multiple values with semicolons. */
function readHeight(value: unknown, parseMetres: (text: string) => number | null): number | null {
  if (typeof value !== 'string' && typeof value !== 'number') return null;
  const heights = String(value)
    .split(';')
    .map(parseMetres)
    .filter((height): height is number => height !== null && height >= 0 && height <= LIMITS.maxDimension);
  return heights.length > 0 ? heights.reduce((a, b) => Math.max(a, b)) : null;
}

const parseHeight = (text: string): number | null => parseLength(text, 'm');
const parseLevels = (text: string): number => parseFloat(text.replace(',', '.')) * DEFAULT_FLOOR_HEIGHT;

export function readBuildingTags(properties: Record<string, unknown>): BuildingTags {
  // Some OpenStreetMap converters nest the tags, and shapefile converters write keys in upper case.
  const nestedTags = typeof properties.tags === 'object' ? properties.tags : null;
  const tags = new Map(
    Object.entries({ ...properties, ...nestedTags }).map(([key, value]) => [key.toLowerCase(), value]),
  );
  const baseHeight =
    readHeight(tags.get('min_height'), parseHeight) ??
    readHeight(tags.get('building:min_level'), parseLevels) ??
    0;
  const topHeight = [
    readHeight(tags.get('height'), parseHeight),
    readHeight(tags.get('building:levels'), parseLevels),
  ].find((height) => height !== null && height - baseHeight >= LIMITS.minDimension);
  const partTag = tags.get('building:part');
  return { baseHeight, topHeight: topHeight ?? null, isPart: Boolean(partTag) && partTag !== 'no' };
}
