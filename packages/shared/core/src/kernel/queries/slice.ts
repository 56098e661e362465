import { crossVectors, normalizeVector, scaleVector, type Plane, type Vec3 } from '../../math';
import type { Box } from '../geometry/box';
import { measureLocalBox, type PlaneList } from '../geometry/frame';
import type { Polygon } from '../geometry/polygon';
import type { Prism } from '../geometry/prism';
import {
  clipTaggedPolygon,
  HIDDEN_TAG,
  liftPolygon,
  type LineList,
  type PlaneFrame,
  type TaggedPolygon,
} from '../geometry/tagged-polygon';
import { outranks, sortByRank, type Body } from '../model/body';
import type { BodyIndex } from '../model/body-index';
import type { Cover } from '../surface/cover';
import { clipFace } from '../surface/face-clipper';
import { CLIP_TOLERANCE, FLUSH_TOLERANCE, PARALLEL_TOLERANCE } from '../tolerances';
import type { SliceFill } from '../types';

/**
 * Against parallel faces the plane counts as moved this far along its normal, so a plane on a face is stable.
 */
const PLANE_SHIFT = 4e-6;
const NEAR_PLANE: Box = [-Infinity, -Infinity, -FLUSH_TOLERANCE, Infinity, Infinity, FLUSH_TOLERANCE];

/** Where the plane crosses one convex piece. */
interface PieceSection extends Cover {
  body: Body;
  /** The overlapping sections of higher rank. */
  covers: PieceSection[] | null;
}

interface SliceFrame {
  toWorld: PlaneFrame;
  axisPlanes: PlaneList;
}

function createSliceFrame({ normal, offset }: Plane): SliceFrame {
  const reference: Vec3 = Math.abs(normal[2]) < Math.SQRT1_2 ? [0, 0, 1] : [0, 1, 0];
  const uAxis = normalizeVector(crossVectors(reference, normal));
  const vAxis = crossVectors(normal, uAxis);
  const [originX, originY, originZ] = scaleVector(normal, offset);
  const [[ux, uy, uz], [vx, vy, vz]] = [uAxis, vAxis];
  return {
    toWorld: { originX, originY, originZ, ux, uy, uz, vx, vy, vz },
    axisPlanes: [...uAxis, 0, ...vAxis, 0, ...normal, offset],
  };
}

function createBoxTest({ normal: [x, y, z], offset }: Plane): (box: Box) => boolean {
  const [lowX, lowY, lowZ] = [x < 0 ? 3 : 0, y < 0 ? 4 : 1, z < 0 ? 5 : 2];
  const [highX, highY, highZ] = [3 - lowX, 5 - lowY, 7 - lowZ];
  const [min, max] = [offset - FLUSH_TOLERANCE, offset + FLUSH_TOLERANCE];
  return (box) =>
    x * box[lowX] + y * box[lowY] + z * box[lowZ] <= max &&
    x * box[highX] + y * box[highY] + z * box[highZ] >= min;
}

/** Returns the lines in which `planes` meet the slice, or null when a parallel one excludes all of it. */
function listSectionLines(planes: PlaneList, axisPlanes: PlaneList): LineList | null {
  const { 0: ux, 1: uy, 2: uz, 4: vx, 5: vy, 6: vz } = axisPlanes;
  const { 8: normalX, 9: normalY, 10: normalZ, 11: offset } = axisPlanes;
  const lines: LineList = [];
  for (let index = 0; index < planes.length; index += 4) {
    const x = planes[index];
    const y = planes[index + 1];
    const z = planes[index + 2];
    const a = x * ux + y * uy + z * uz;
    const b = x * vx + y * vy + z * vz;
    const slope = Math.sqrt(a * a + b * b);
    const shift = slope < PARALLEL_TOLERANCE ? PLANE_SHIFT : 0;
    const c = (x * normalX + y * normalY + z * normalZ) * (offset + shift) - planes[index + 3];
    if (slope > Number.EPSILON) lines.push(a / slope, b / slope, c / slope);
    else if (c > 0) return null;
  }
  return lines;
}

function collectSections(
  body: Body,
  prism: Prism,
  { axisPlanes }: SliceFrame,
  sections: PieceSection[],
): PieceSection[] {
  const pieces = prism.getPieces();
  for (let index = 0; index < pieces.length; index++) {
    const box = measureLocalBox(pieces[index].orientedBox, axisPlanes, NEAR_PLANE);
    const lines = box && listSectionLines(pieces[index].planes, axisPlanes);
    if (lines)
      sections.push({
        rectangle: { minU: box[0], minV: box[1], maxU: box[3], maxV: box[4] },
        lines,
        material: null,
        body,
        covers: null,
      });
  }
  return sections;
}

function createSectionPolygon({
  rectangle: { minU, minV, maxU, maxV },
  lines,
}: PieceSection): TaggedPolygon | null {
  // prettier-ignore
  const polygon = [minU, minV, HIDDEN_TAG, maxU, minV, HIDDEN_TAG, maxU, maxV, HIDDEN_TAG, minU, maxV, HIDDEN_TAG];
  return clipTaggedPolygon(polygon, lines, CLIP_TOLERANCE);
}

/** Sweeps along u to find the overlapping pairs, and gives each add the sections that override it. */
function assignCovers(sections: PieceSection[]): void {
  const sorted = sections.slice().sort((a, b) => a.rectangle.minU - b.rectangle.minU);
  for (let index = 0; index < sorted.length; index++) {
    const section = sorted[index];
    const maxU = section.rectangle.maxU - CLIP_TOLERANCE;
    const minV = section.rectangle.minV + CLIP_TOLERANCE;
    const maxV = section.rectangle.maxV - CLIP_TOLERANCE;
    for (
      let otherIndex = index + 1;
      otherIndex < sorted.length && sorted[otherIndex].rectangle.minU < maxU;
      otherIndex++
    ) {
      const other = sorted[otherIndex];
      if (other.rectangle.minV >= maxV || other.rectangle.maxV <= minV || other.body === section.body)
        continue;
      const lower = outranks(section.body, other.body) ? other : section;
      if (lower.body.isAdd) (lower.covers ??= []).push(lower === other ? section : other);
    }
  }
}

function collectSolidFills(bodies: Body[], frame: SliceFrame, fills: SliceFill[]): void {
  const sections: PieceSection[] = [];
  for (let index = 0; index < bodies.length; index++)
    collectSections(bodies[index], bodies[index], frame, sections);
  assignCovers(sections);
  for (const section of sections) {
    const { body, covers } = section;
    const polygon = body.isAdd && createSectionPolygon(section);
    if (!polygon) continue;
    const fragments = covers ? (clipFace(body, [polygon], 0, sortByRank(covers))?.polygons ?? []) : [polygon];
    for (let index = 0; index < fragments.length; index++) {
      fills.push({
        volumeId: body.id,
        layer: 'solid',
        points: liftPolygon(fragments[index], frame.toWorld, false),
      });
    }
  }
}

function sliceUncutPrism(body: Body, prism: Prism, plane: Plane, frame: SliceFrame): Polygon[] {
  const { world, shape } = prism;
  // A plan of a city is this case thousands of times: the section of an upright prism is its profile.
  if (plane.normal[2] === 1 && world[8] === 0 && world[9] === 0 && world[10] === 1) {
    const z = plane.offset - world[14];
    if (z + PLANE_SHIFT < 0 || z + PLANE_SHIFT > shape.dims.z) return [];
    const levelFrame = prism.createLevelFrame(z);
    return prism.getProfile().parts.map(({ polygon }) => liftPolygon(polygon, levelFrame, false));
  }
  return collectSections(body, prism, frame, []).flatMap((section) => {
    const polygon = createSectionPolygon(section);
    return polygon ? [liftPolygon(polygon, frame.toWorld, false)] : [];
  });
}

/** Treats the plane as one more face of each add that it crosses, so it needs no evaluated surface. */
export function sliceBodies(index: BodyIndex, plane: Plane, excludeIds?: ReadonlySet<string>): SliceFill[] {
  const frame = createSliceFrame(plane);
  const isBoxCrossed = createBoxTest(plane);
  const [adds, cuts, components, context] = [index.adds, index.cuts, index.components, index.context].map(
    (tree) => {
      const bodies = tree.findItems(isBoxCrossed);
      return excludeIds ? bodies.filter((body) => !excludeIds.has(body.id)) : bodies;
    },
  );
  const fills: SliceFill[] = [];
  collectSolidFills(adds.concat(cuts), frame, fills);
  for (const body of components.concat(context)) {
    for (const { prism, layer } of body.getUncutParts()) {
      for (const points of sliceUncutPrism(body, prism, plane, frame))
        fills.push({ volumeId: body.id, layer, points });
    }
  }
  return fills;
}
