import type { Polygon } from '../kernel';
import type { Option, Volume } from '../records';
import type { FloorLevels } from './floors';

/** In m². `area` is `plainArea` less the three deductions. */
export interface AreaBreakdown {
  /** Uncut footprint × floor count. */
  plainArea: number;
  /** Where a tilted volume is narrower than its footprint. */
  slopeArea: number;
  cutArea: number;
  /** Shared with volumes that rank first, which count it instead. */
  overlapArea: number;
  area: number;
}

export interface FloorPlate extends AreaBreakdown, FloorLevels {
  /** Disjoint, convex and counter-clockwise, at z = 0. */
  polygons: Polygon[];
  /** An edit above this height that does not reach the top of the volume leaves the plate as it is. */
  dependencyTop: number;
}

export interface VolumeArea extends AreaBreakdown {
  volume: Volume;
  /** Uncut, in m². */
  footprint: number;
  floorCount: number;
  floors: readonly FloorPlate[];
}

/** Gross floor areas in m². */
export interface Program {
  /** By type key. Read it with `getTypeArea`, because a key is user text such as "constructor". */
  byType: Record<string, number>;
  /** The sum of `byType`. */
  total: number;
  /** Boxes and extrusions without a type. */
  unassigned: number;
  /** Every counted volume, by id. */
  volumes: ReadonlyMap<string, VolumeArea>;
}

export interface OptionProgram {
  option: Option;
  program: Program;
}
