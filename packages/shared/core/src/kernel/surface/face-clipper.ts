import { splitTaggedPolygon, type TaggedPolygon } from '../geometry/tagged-polygon';
import type { Body } from '../model/body';
import { CLIP_TOLERANCE } from '../tolerances';
import type { Cover } from './cover';

/** The parts of a face that belong to the solid's surface. */
export interface Fragments {
  polygons: TaggedPolygon[];
  /** The add volume behind each of `polygons`. */
  materials: Body[];
  /** `polygons` use the edge tags below this number. */
  tagCount: number;
}

type Overlap = 'none' | 'partial' | 'whole';

/** May answer `partial` for a cover that only comes close to `polygon`. */
function classifyOverlap(polygon: TaggedPolygon, lines: number[]): Overlap {
  let overlap: Overlap = 'whole';
  for (let line = 0; line < lines.length; line += 3) {
    const a = lines[line];
    const b = lines[line + 1];
    const insideLimit = -lines[line + 2] - CLIP_TOLERANCE;
    const outsideLimit = -lines[line + 2] + CLIP_TOLERANCE;
    let hasInside = false;
    let hasOutside = false;
    for (let index = 0; index < polygon.length && !(hasInside && hasOutside); index += 3) {
      const position = a * polygon[index] + b * polygon[index + 1];
      if (position > outsideLimit) hasOutside = true;
      else if (position < insideLimit) hasInside = true;
    }
    if (hasOutside && !hasInside) return 'none';
    if (hasOutside) overlap = 'partial';
  }
  return overlap;
}

/**
 * Appends to `relevant` the covers, from `firstIndex` on, that can change a part of `polygon`. Returns the
 * material of the rest. A cover of the whole polygon makes all lower ones irrelevant, which culls buried faces.
 */
function selectCovers(
  polygon: TaggedPolygon,
  covers: Cover[],
  firstIndex: number,
  background: Body | null,
  relevant: Cover[],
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
  minU += CLIP_TOLERANCE;
  minV += CLIP_TOLERANCE;
  maxU -= CLIP_TOLERANCE;
  maxV -= CLIP_TOLERANCE;

  let material = background;
  for (let index = firstIndex; index < covers.length; index++) {
    const cover = covers[index];
    if (cover.minU >= maxU || cover.maxU <= minU || cover.minV >= maxV || cover.maxV <= minV) continue;
    const overlap = classifyOverlap(polygon, cover.lines);
    if (overlap === 'partial') relevant.push(cover);
    if (overlap !== 'whole') continue;
    material = cover.material;
    break;
  }
  while (relevant.length > 0 && relevant[relevant.length - 1].material === material) relevant.pop();
  return material;
}

function addFragment(fragments: Fragments, polygon: TaggedPolygon, material: Body | null): void {
  if (!material) return;
  fragments.polygons.push(polygon);
  fragments.materials.push(material);
}

function clipPolygon(
  polygon: TaggedPolygon,
  covers: Cover[],
  firstIndex: number,
  background: Body | null,
  fragments: Fragments,
): void {
  if (firstIndex === covers.length) return addFragment(fragments, polygon, background);
  const relevant: Cover[] = [];
  const material = selectCovers(polygon, covers, firstIndex, background, relevant);
  for (let index = 0; index < relevant.length; index++) {
    const { lines } = relevant[index];
    const outsideParts: TaggedPolygon[] = [];
    let inside: TaggedPolygon | null = polygon;
    for (let line = 0; inside && line < lines.length; line += 3) {
      inside = splitTaggedPolygon(
        inside,
        lines[line],
        lines[line + 1],
        lines[line + 2],
        fragments.tagCount++,
        outsideParts,
      );
    }
    // A cover that turns out to miss the polygon leaves it in one piece.
    if (!inside) continue;
    addFragment(fragments, inside, relevant[index].material);
    for (let part = 0; part < outsideParts.length; part++)
      clipPolygon(outsideParts[part], relevant, index + 1, material, fragments);
    return;
  }
  addFragment(fragments, polygon, material);
}

/**
 * Returns the parts of `polygons` that have a material. The first of `covers` that contains a point gives its
 * material, and `background` applies where none does. `polygons` use the edge tags below `tagCount`.
 */
export function clipFace(
  polygons: TaggedPolygon[],
  tagCount: number,
  covers: Cover[],
  background: Body | null,
): Fragments {
  const fragments: Fragments = { polygons: [], materials: [], tagCount };
  for (let index = 0; index < polygons.length; index++)
    clipPolygon(polygons[index], covers, 0, background, fragments);
  return fragments;
}
