import type { Ring } from '@basswood/core/math';
import type { GeoBounds } from '@basswood/core/site';

/** An outer ring followed by its courtyards, as longitude and latitude in degrees. */
export type Footprint = Ring[];

/** Heights are in metres above the ground. */
export interface BuildingTags {
  baseHeight: number;
  /** Null when the file states neither a height nor levels. */
  topHeight: number | null;
  isPart: boolean;
}

/** One polygon of a map file. */
export interface MapShape extends BuildingTags {
  id: string;
  footprint: Footprint;
  bounds: GeoBounds;
}

export interface MapBuilding {
  /** A UUID derived from the footprint, so that a building has the same id in every file. */
  id: string;
  footprint: Footprint;
  baseHeight: number;
  topHeight: number;
  isHeightGuessed: boolean;
}

export interface SkippedFeature {
  /** Zero-based, in file order. */
  featureIndex: number;
  reason: string;
}
