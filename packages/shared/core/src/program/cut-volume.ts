import {
  clipCell,
  createPlanMask,
  createPlanRectangle,
  doBoxesShareSpace,
  extrudePolygon,
  partitionByItems,
  partitionPolygons,
  subtractFromCell,
  type Cell,
  type Partition,
  type PlanMask,
} from '../convex';
import {
  getConvexPieces,
  type ConvexPiece,
  type PlacedVolume,
  type PlaneList,
  type Polygon,
} from '../kernel';
import { toBox } from '../kernel/geometry/box';
import { FLUSH_TOLERANCE, getToleranceScale } from '../kernel/tolerances';

/** In metres: how far inside a volume its floor and its roof are sampled. */
export const SURFACE_DEPTH = 0.001;

/** A face is vertical or horizontal when the other component of its normal is smaller than this. */
const ALIGNMENT_TOLERANCE = 1e-9;

/** An add volume with the subtract volumes that remove part of it. Door and window openings are not among them. */
export interface CutVolume {
  placed: PlacedVolume;
  cuts: readonly PlacedVolume[];
}

/** True when every horizontal section of the uncut volume is its footprint. */
export function isUpright({ volume, world }: PlacedVolume): boolean {
  const isHorizontal = (axisIndex: number): boolean =>
    Math.abs(world[axisIndex * 4 + 2]) < ALIGNMENT_TOLERANCE;
  if (isHorizontal(0) && isHorizontal(1)) return true;
  return !volume.profile && isHorizontal(2) && (isHorizontal(0) || isHorizontal(1));
}

/** The kernel treats closer faces as flush, and draws no film between them. */
function getMinThickness({ world }: PlacedVolume): number {
  return FLUSH_TOLERANCE * getToleranceScale(world);
}

export function createCutVolume(placed: PlacedVolume, neighbors: readonly PlacedVolume[]): CutVolume {
  const nesting = placed.volume.nesting ?? 0;
  return {
    placed,
    cuts: neighbors.filter(({ volume }) => volume.csgOp === 'subtract' && (volume.nesting ?? 0) >= nesting),
  };
}

/** `z` must be within the bounds of the piece, which already account for its horizontal faces. */
function createSectionMask({ planes, bounds }: ConvexPiece, z: number): PlanMask {
  const sectionPlanes: PlaneList = [];
  for (let start = 0; start < planes.length; start += 4) {
    const length = Math.sqrt(planes[start] ** 2 + planes[start + 1] ** 2);
    if (length < ALIGNMENT_TOLERANCE) continue;
    sectionPlanes.push(
      planes[start] / length,
      planes[start + 1] / length,
      0,
      (planes[start + 3] - planes[start + 2] * z) / length,
    );
  }
  return { planes: sectionPlanes, box: toBox(bounds) };
}

/** Returns the uncut sections of `volumes` at the height `z`. */
export function listSectionMasks(volumes: readonly PlacedVolume[], z: number): PlanMask[] {
  const masks: PlanMask[] = [];
  for (const placed of volumes) {
    if (z < placed.bounds.min[2] || z >= placed.bounds.max[2]) continue;
    for (const piece of getConvexPieces(placed)) {
      if (z >= piece.bounds.min[2] && z < piece.bounds.max[2]) masks.push(createSectionMask(piece, z));
    }
  }
  return masks;
}

/** Returns the projections of the upward faces of the uncut volume, which may overlap. */
export function listShadowMasks(placed: PlacedVolume): PlanMask[] {
  return getConvexPieces(placed).flatMap(({ faces, planes }) =>
    faces.flatMap(
      (face, index) => (planes[index * 4 + 2] > ALIGNMENT_TOLERANCE && createPlanMask(face)) || [],
    ),
  );
}

/** Divides `polygons` into what the cut volume covers just under its top, and the rest. */
function partitionByRoof(polygons: Polygon[], { placed, cuts }: CutVolume): Partition {
  const z = placed.bounds.max[2] - SURFACE_DEPTH;
  const byVolume: Partition = isUpright(placed)
    ? { inside: polygons, outside: [] }
    : partitionPolygons(polygons, listSectionMasks([placed], z));
  const byCuts = partitionPolygons(byVolume.inside, listSectionMasks(cuts, z));
  return { inside: byCuts.outside, outside: byVolume.outside.concat(byCuts.inside) };
}

/** Returns what the cuts leave of the convex region of `piecePlanes`, over `polygon` and above `z`. */
function listFilledCells(
  polygon: Polygon,
  piecePlanes: PlaneList,
  { placed, cuts }: CutVolume,
  z: number,
): Cell[] {
  const { min, max } = placed.bounds;
  const column = clipCell(extrudePolygon(polygon, Math.max(z, min[2]), max[2]), piecePlanes);
  if (!column) return [];
  let cells = [column];
  for (const cut of cuts) {
    if (!doBoxesShareSpace(column.box, toBox(cut.bounds))) continue;
    for (const { planes, bounds } of getConvexPieces(cut)) {
      const box = toBox(bounds);
      cells = cells.flatMap((cell) =>
        doBoxesShareSpace(cell.box, box) ? subtractFromCell(cell, planes) : cell,
      );
    }
  }
  return cells.filter(({ box }) => box[5] - box[2] > getMinThickness(placed));
}

function partitionByColumns(polygons: Polygon[], cutVolume: CutVolume, z: number): Partition {
  const { placed } = cutVolume;
  // An upright volume fills every column over its footprint, so it needs no clipping.
  const pieces = isUpright(placed) ? [{ planes: [], bounds: placed.bounds }] : getConvexPieces(placed);
  const items = pieces
    .filter(({ bounds }) => bounds.max[2] > z)
    .map(({ planes, bounds }) => ({ planes, box: toBox(bounds) }));
  return partitionByItems(polygons, items, (polygon, { planes }) => {
    const masks = listFilledCells(polygon, planes, cutVolume, z)
      .flatMap((cell) => cell.faces)
      .flatMap((face) => (face.plane[2] > ALIGNMENT_TOLERANCE && createPlanMask(face.polygon)) || []);
    return partitionPolygons([polygon], masks);
  });
}

interface CoverPartition extends Partition {
  /** False when only the cuts that reach the top of the volume were needed. */
  hasSearchedColumns: boolean;
}

/**
 * Divides `polygons`, which must lie within the uncut footprint, into where the cut volume remains anywhere above
 * `z`, and the rest. Two tests in plan settle most of it: an upright cut from `z` to the top is open, and a roof
 * covers. Only the remainder is searched in 3D.
 */
export function partitionByCover(polygons: Polygon[], cutVolume: CutVolume, z: number): CoverPartition {
  const { placed, cuts } = cutVolume;
  const minShaftTop = placed.bounds.max[2] - getMinThickness(placed);
  const shafts = cuts.filter((cut) => cut.bounds.max[2] >= minShaftTop && isUpright(cut));
  const byShafts = partitionPolygons(polygons, listSectionMasks(shafts, z));
  if (byShafts.outside.length === 0) return { inside: [], outside: polygons, hasSearchedColumns: false };
  const byRoof = partitionByRoof(byShafts.outside, cutVolume);
  const byColumns = partitionByColumns(byRoof.outside, cutVolume, z);
  return {
    inside: byRoof.inside.concat(byColumns.inside),
    outside: byShafts.inside.concat(byColumns.outside),
    hasSearchedColumns: byRoof.outside.length > 0,
  };
}

/** Returns the height of the highest point that the cuts leave, or `minHeight` when that is greater. */
export function measureTop(footprint: Polygon[], cutVolume: CutVolume, minHeight: number): number {
  const { placed, cuts } = cutVolume;
  if (cuts.length === 0 || partitionByRoof(footprint, cutVolume).inside.length > 0)
    return Math.max(minHeight, placed.bounds.max[2]);
  const cells = getConvexPieces(placed).flatMap(({ planes, bounds }) =>
    listFilledCells(createPlanRectangle(toBox(bounds)), planes, cutVolume, minHeight),
  );
  return cells.reduce((top, { box }) => Math.max(top, box[5]), minHeight);
}
