import type { Vec3 } from '../math';
import { scaleProgress, type Task } from '../tasks';
import { layOutAtlases, type AtlasLayout, type AtlasTile, type MapResolution } from './atlas-layout';
import { MIN_CHANGE_HOURS } from './color-scale';
import type { ShadingGeometry } from './occluders';
import { createPointSamplers, type PointSampler } from './point-samplers';
import { createRowSampler, INTERPOLATION_REACH, type SampleGrid } from './sample-grid';
import { smoothValues } from './smoothing';
import { measureDistanceOutside, type StudyRegion } from './study-region';
import { FINE_STEP_MINUTES, type SunDay } from './sun-day';

const SAMPLES_PER_STEP = 8;

export interface MapDetail extends MapResolution {
  stepMinutes: number;
}

/** From coarse to fine. */
export const MAP_DETAILS: readonly MapDetail[] = [
  { groundCellsPerSide: 20, faceCellCount: 100, minFaceArea: 0.5, maxFaceCount: 6000, stepMinutes: 10 },
  { groundCellsPerSide: 64, faceCellCount: 3000, minFaceArea: 0.1, maxFaceCount: Infinity, stepMinutes: 10 },
  {
    groundCellsPerSide: 200,
    faceCellCount: 40_000,
    minFaceArea: 0,
    maxFaceCount: Infinity,
    stepMinutes: FINE_STEP_MINUTES,
  },
];

export interface SunHoursRequest {
  geometry: ShadingGeometry;
  /** When set, the map holds the hours gained since `baseline`, on the ground and on faces that both have. */
  baseline?: ShadingGeometry;
  day: SunDay;
  region: StudyRegion;
}

export interface SunHoursAtlas extends Omit<AtlasLayout, 'tiles'> {
  /** One value for each texel, row by row. */
  hours: Float32Array;
}

/** The ground, open in both options, whose sun changes by `MIN_CHANGE_HOURS` or more. In m². */
export interface GroundChange {
  lostArea: number;
  gainedArea: number;
}

export interface SunHoursMap {
  region: StudyRegion;
  /** Null unless the request has a baseline. */
  groundChange: GroundChange | null;
  /** The ground comes first. */
  atlases: SunHoursAtlas[];
}

function countNodes({ columns, rows }: SampleGrid): number {
  return columns.count * rows.count;
}

/** Returns the mean of the non-zero values round a node. */
function averageNeighbors(
  values: Float32Array,
  { columns, rows }: SampleGrid,
  column: number,
  row: number,
): number {
  let sum = 0;
  let count = 0;
  for (let y = row > 0 ? row - 1 : 0; y <= row + 1 && y < rows.count; y++) {
    for (let x = column > 0 ? column - 1 : 0; x <= column + 1 && x < columns.count; x++) {
      const value = values[y * columns.count + x];
      sum += value;
      if (value !== 0) count++;
    }
  }
  return count === 0 ? 0 : sum / count;
}

/** Fills the texels of `tile`, and returns the sampled value of each node. */
function* sampleTile(
  atlas: SunHoursAtlas,
  tile: AtlasTile,
  region: StudyRegion,
  sampler: PointSampler,
): Task<Float32Array> {
  const { grid, left, top } = tile;
  const listRowPoints = createRowSampler(grid);
  const values = new Float32Array(countNodes(grid));
  const points: (Vec3 | null)[] = [];
  for (let row = 0; row < grid.rows.count; row++) {
    for (const point of listRowPoints(row)) {
      if (points.length % SAMPLES_PER_STEP === 0) yield points.length / values.length;
      const isNeeded = point && measureDistanceOutside(region, point) <= INTERPOLATION_REACH * grid.spacing;
      if (isNeeded) values[points.length] = sampler.sampleValue(point, grid.plane.normal);
      points.push(isNeeded ? point : null);
    }
  }

  // A node under a building takes its neighbors' value, so that its zero does not bleed into the open.
  for (let index = 0; index < values.length; index++) {
    const column = index % grid.columns.count;
    const row = (index - column) / grid.columns.count;
    const point = points[index];
    const fillValue = values[index] === 0 ? averageNeighbors(values, grid, column, row) : 0;
    const isFilled = fillValue !== 0 && (point === null || sampler.isBuried(point));
    atlas.hours[(top + row) * atlas.width + left + column] = isFilled ? fillValue : values[index];
    if (column === 0 || fillValue !== 0) yield 1;
  }
  const size = { columnCount: grid.columns.count, rowCount: grid.rows.count };
  const rectangle = { firstIndex: top * atlas.width + left, rowStride: atlas.width, ...size };
  yield* smoothValues(atlas.hours, rectangle, sampler.stepHours);
  return values;
}

function measureGroundChange({ spacing }: SampleGrid, values: Float32Array): GroundChange {
  const change = { lostArea: 0, gainedArea: 0 };
  for (const value of values) {
    if (Math.abs(value) >= MIN_CHANGE_HOURS) change[value < 0 ? 'lostArea' : 'gainedArea'] += spacing ** 2;
  }
  return change;
}

/** Computes the hours of direct sun on the ground and on every face within the request's region. */
export function* computeSunHoursMap(request: SunHoursRequest, detail: MapDetail): Task<SunHoursMap> {
  const { geometry, baseline, day, region } = request;
  const samplers = yield* createPointSamplers(geometry, baseline, day, detail.stepMinutes);
  const layouts = yield* layOutAtlases(geometry.chunks, region, detail);
  const totalNodeCount = layouts
    .flatMap(({ tiles }) => tiles)
    .reduce((sum, { grid }) => sum + countNodes(grid), 0);

  const map: SunHoursMap = { region, atlases: [], groundChange: null };
  let progress = 0;
  for (const { tiles, ...layout } of layouts) {
    const atlas = { ...layout, hours: new Float32Array(layout.width * layout.height) };
    const isGround = layout.chunk === null;
    for (const tile of tiles) {
      const startProgress = progress;
      progress += countNodes(tile.grid) / totalNodeCount;
      const sampling = sampleTile(atlas, tile, region, isGround ? samplers.ground : samplers.face);
      const values = yield* scaleProgress(sampling, startProgress, progress);
      if (isGround && baseline) map.groundChange = measureGroundChange(tile.grid, values);
    }
    map.atlases.push(atlas);
  }
  return map;
}
