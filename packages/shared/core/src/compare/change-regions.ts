import {
  clipCell,
  measureCellVolume,
  measurePolygonBox,
  sumPolygonAreas,
  type Cell,
  type PlanarSurface,
} from '../convex';
import { subtractFromPolygon, type PlaneList, type Polygon } from '../kernel';
import { padBox } from '../kernel/geometry/box';
import { BoxTree } from '../kernel/geometry/box-tree';
import type { Plane, Vec3 } from '../math';
import type { Task } from '../tasks';
import { sumCellVolumes } from './change-between';
import type { SolidDifference } from './solid-difference';

/** In metres. Cells this close share a face. */
const ADJACENCY_TOLERANCE = 1e-6;
/** In metres. A thinner region is rounding error in the input, such as a trip through float32, and is not drawn. */
const MIN_THICKNESS = 0.001;
/** Planes whose four numbers agree to this many parts of a unit are the same plane. */
const PLANE_KEY_SCALE = 1e4;

/** A connected part of the added or the removed solid. */
export interface ChangeRegion {
  kind: 'added' | 'removed';
  /** In m³. */
  volume: number;
  cells: Cell[];
  surfaces: PlanarSurface[];
}

function areOppositePlanes(a: PlaneList, b: PlaneList): boolean {
  return a.every((value, index) => Math.abs(value + b[index]) < ADJACENCY_TOLERANCE);
}

/** Returns what `neighbor` leaves of `polygons`, which lie on `plane`, or null when it covers none of them. */
function subtractNeighbor(polygons: Polygon[], plane: PlaneList, neighbor: Cell): Polygon[] | null {
  const contactFace = neighbor.faces.find((face) => areOppositePlanes(face.plane, plane));
  if (!contactFace) return null;
  const sidePlanes = neighbor.faces.flatMap((face) => (face === contactFace ? [] : face.plane));
  const rest = polygons.flatMap((polygon) => subtractFromPolygon(polygon, sidePlanes));
  return sumPolygonAreas(polygons) - sumPolygonAreas(rest) > ADJACENCY_TOLERANCE ? rest : null;
}

function addSurface(surfaces: Map<string, PlanarSurface>, plane: PlaneList, polygons: Polygon[]): void {
  // The odd offset keeps typed coordinates away from a rounding boundary.
  const key = plane.map((value) => Math.floor(value * PLANE_KEY_SCALE + Math.SQRT1_2)).join();
  const surface = surfaces.get(key) ?? {
    plane: { normal: plane.slice(0, 3) as Vec3, offset: plane[3] },
    polygons: [],
  };
  for (const polygon of polygons) surface.polygons.push(polygon);
  surfaces.set(key, surface);
}

/** Collects the cells that are joined to `seed` face to face, and the faces that no two of them share. */
function* growRegion(kind: ChangeRegion['kind'], seed: Cell, tree: BoxTree<Cell>): Task<ChangeRegion> {
  const cells = new Set([seed]);
  const surfaces = new Map<string, PlanarSurface>();
  for (const cell of cells) {
    for (const { polygon, plane } of cell.faces) {
      let exposed = [polygon];
      for (const neighbor of tree.findOverlapping(padBox(measurePolygonBox(polygon), ADJACENCY_TOLERANCE))) {
        const rest = subtractNeighbor(exposed, plane, neighbor);
        if (!rest) continue;
        exposed = rest;
        cells.add(neighbor);
      }
      if (exposed.length > 0) addSurface(surfaces, plane, exposed);
    }
    yield 0;
  }
  return { kind, volume: sumCellVolumes([...cells]), cells: [...cells], surfaces: [...surfaces.values()] };
}

function* groupCells(kind: ChangeRegion['kind'], cells: Cell[]): Task<ChangeRegion[]> {
  const tree = new BoxTree<Cell>();
  tree.insertItems(cells);
  const ungroupedCells = new Set(cells);
  const regions: ChangeRegion[] = [];
  for (const seed of ungroupedCells) {
    const region = yield* growRegion(kind, seed, tree);
    for (const cell of region.cells) ungroupedCells.delete(cell);
    const surfaceArea = sumPolygonAreas(region.surfaces.flatMap((surface) => surface.polygons));
    if (region.volume > (MIN_THICKNESS * surfaceArea) / 2) regions.push(region);
  }
  return regions;
}

/** Returns the connected parts of a difference with their outer surfaces, largest first. */
export function* computeChangeRegions({ addedCells, removedCells }: SolidDifference): Task<ChangeRegion[]> {
  const added = yield* groupCells('added', addedCells);
  const removed = yield* groupCells('removed', removedCells);
  return added.concat(removed).sort((a, b) => b.volume - a.volume);
}

/** Returns the center of the region's largest cell that `clipPlane` leaves in view, or null when it hides them all. */
export function findRegionAnchor({ cells }: ChangeRegion, clipPlane: Plane | null): Vec3 | null {
  const visibleCells = clipPlane
    ? cells.flatMap((cell) => clipCell(cell, [...clipPlane.normal, clipPlane.offset]) ?? [])
    : cells;
  if (visibleCells.length === 0) return null;
  const { faces } = visibleCells.reduce((a, b) => (measureCellVolume(b) > measureCellVolume(a) ? b : a));
  const coordinates = faces.flatMap((face) => face.polygon);
  const center: Vec3 = [0, 0, 0];
  coordinates.forEach((coordinate, index) => (center[index % 3] += (3 * coordinate) / coordinates.length));
  return center;
}
