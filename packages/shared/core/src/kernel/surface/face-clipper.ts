import { clipTaggedPolygon, type TaggedPolygon } from '../geometry/tagged-polygon';
import type { Body } from '../model/body';
import { CLIP_TOLERANCE } from '../tolerances';
import type { Cover } from './cover';

/**
 * With no more covers than this, trying each on a polygon is quicker than first selecting the relevant ones.
 */
const MAX_UNSELECTED_COVERS = 2;
const TOUCH_TOLERANCE = 1e-9;

/** The parts of a face that belong to the solid's surface. */
export interface Fragments {
  polygons: TaggedPolygon[];
  /** The add volume behind each of `polygons`. */
  materials: Body[];
}

interface ClipState extends Fragments {
  nextTag: number;
  tolerance: number;
}

/** May answer `partial` for a region that only comes close to `polygon`. */
function classifyOverlap(
  polygon: TaggedPolygon,
  lines: number[],
  tolerance: number,
): 'none' | 'partial' | 'whole' {
  let isWhole = true;
  for (let line = 0; line < lines.length; line += 3) {
    const a = lines[line];
    const b = lines[line + 1];
    const c = lines[line + 2];
    let hasInside = false;
    let hasOutside = false;
    for (let index = 0; index < polygon.length && !(hasInside && hasOutside); index += 3) {
      const distance = a * polygon[index] + b * polygon[index + 1] + c;
      if (distance > tolerance) hasOutside = true;
      else if (distance < -tolerance) hasInside = true;
    }
    if (hasOutside && !hasInside) return 'none';
    if (hasOutside) isWhole = false;
  }
  return isWhole ? 'whole' : 'partial';
}

/**
 * Appends to `selected` the covers, from `firstIndex` on, that may change a part of `polygon`, and returns
 * the material of the rest. A cover of the whole polygon makes all lower ones irrelevant, which culls buried
 * faces.
 */
function selectCovers(
  polygon: TaggedPolygon,
  covers: Cover[],
  firstIndex: number,
  background: Body | null,
  tolerance: number,
  selected: Cover[],
): Body | null {
  let minU = polygon[0];
  let maxU = minU;
  let minV = polygon[1];
  let maxV = minV;
  for (let index = 3; index < polygon.length; index += 3) {
    const u = polygon[index];
    const v = polygon[index + 1];
    if (u < minU) minU = u;
    else if (u > maxU) maxU = u;
    if (v < minV) minV = v;
    else if (v > maxV) maxV = v;
  }
  // Skips the covers that only touch the polygon, as a row of windows does the strip above it.
  minU += TOUCH_TOLERANCE;
  minV += TOUCH_TOLERANCE;
  maxU -= TOUCH_TOLERANCE;
  maxV -= TOUCH_TOLERANCE;

  let material = background;
  for (let index = firstIndex; index < covers.length; index++) {
    const cover = covers[index];
    const { rectangle } = cover;
    if (rectangle.minU > maxU || rectangle.maxU < minU || rectangle.minV > maxV || rectangle.maxV < minV)
      continue;
    const overlap = classifyOverlap(polygon, cover.lines, tolerance);
    if (overlap === 'partial') selected.push(cover);
    if (overlap !== 'whole') continue;
    material = cover.material;
    break;
  }
  removeIneffectiveCovers(selected, material);
  if (selected.length > MAX_UNSELECTED_COVERS)
    promoteCentralCover(selected, (minU + maxU) / 2, (minV + maxV) / 2);
  return material;
}

/** The lowest covers change nothing while they give the same material as the background. */
function removeIneffectiveCovers(covers: Cover[], background: Body | null): void {
  while (covers.length > 0 && covers[covers.length - 1].material === background) covers.pop();
}

/**
 * Covers of one material can go in any order. Starting with a large, central one leaves the fewest fragments.
 */
function promoteCentralCover(covers: Cover[], u: number, v: number): void {
  const first = covers[0];
  let bestIndex = 0;
  let minDistance = Infinity;
  for (let index = 0; index < covers.length && covers[index].material === first.material; index++) {
    const { lines } = covers[index];
    let distance = -Infinity;
    for (let line = 0; line < lines.length && distance < minDistance; line += 3) {
      const lineDistance = lines[line] * u + lines[line + 1] * v + lines[line + 2];
      if (lineDistance > distance) distance = lineDistance;
    }
    if (distance >= minDistance - TOUCH_TOLERANCE) continue;
    minDistance = distance;
    bestIndex = index;
  }
  covers[0] = covers[bestIndex];
  covers[bestIndex] = first;
}

function addFragment(state: ClipState, polygon: TaggedPolygon, material: Body | null): void {
  if (!material) return;
  state.polygons.push(polygon);
  state.materials.push(material);
}

/** Cuts the first cover out of `polygon`, and goes on with the remaining covers in each part outside it. */
function clipFragment(
  polygon: TaggedPolygon,
  candidates: Cover[],
  firstIndex: number,
  background: Body | null,
  state: ClipState,
): void {
  const { tolerance } = state;
  const shouldSelect = candidates.length - firstIndex > MAX_UNSELECTED_COVERS;
  const covers = shouldSelect ? [] : candidates;
  const uncovered = shouldSelect
    ? selectCovers(polygon, candidates, firstIndex, background, tolerance, covers)
    : background;
  for (let index = shouldSelect ? 0 : firstIndex; index < covers.length; index++) {
    const { lines, material } = covers[index];
    const outsideParts: TaggedPolygon[] = [];
    const inside = clipTaggedPolygon(polygon, lines, tolerance, state.nextTag, outsideParts);
    // A cover that turns out to miss the polygon leaves it in one piece.
    if (!inside) continue;
    state.nextTag += lines.length / 3;
    addFragment(state, inside, material);
    for (let part = 0; part < outsideParts.length; part++)
      clipFragment(outsideParts[part], covers, index + 1, uncovered, state);
    return;
  }
  addFragment(state, polygon, uncovered);
}

/**
 * Returns the parts of `polygons`, on a face of `host`, that have a material, or null when there are none.
 * The first of `covers` that contains a point gives its material. Consumes `covers`. New edges get tags from
 * `tagCount` on.
 */
export function clipFace(
  host: Body,
  polygons: TaggedPolygon[],
  tagCount: number,
  covers: Cover[],
): Fragments | null {
  let background = host.isCut ? null : host;
  if (covers.length > 0 && covers[covers.length - 1].lines.length === 0) background = covers.pop()!.material;
  removeIneffectiveCovers(covers, background);
  // Most faces are wholly buried or wholly exposed.
  if (covers.length === 0 && !background) return null;
  if (covers.length === 0 && background && polygons.length === 1)
    return { polygons, materials: [background] };

  const state: ClipState = {
    polygons: [],
    materials: [],
    nextTag: tagCount,
    tolerance: CLIP_TOLERANCE * host.toleranceScale,
  };
  for (let index = 0; index < polygons.length; index++)
    clipFragment(polygons[index], covers, 0, background, state);
  return state.polygons.length > 0 ? state : null;
}
