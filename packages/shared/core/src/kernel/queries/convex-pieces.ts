import type { Bounds } from '../../math';
import { createEmptyBox, doBoxesOverlap, expandBox, padBox, toBounds, toBox } from '../geometry/box';
import { isInsidePlanes, type PlaneList } from '../geometry/frame';
import { clipPolygon, type Polygon } from '../geometry/polygon';
import { Prism } from '../geometry/prism';
import { liftPolygon, type TaggedPolygon } from '../geometry/tagged-polygon';
import { FLUSH_TOLERANCE } from '../tolerances';
import type { PlacedVolume } from '../types';

/** A valid volume at a place in the world. It need not be in a solid. */
type Placement = Pick<PlacedVolume, 'volume' | 'world'>;

/** One of the disjoint convex prisms that make up an uncut volume, in world space. */
export interface ConvexPiece {
  /** The bottom, the top, then the sides. */
  planes: PlaneList;
  /** One polygon for each of `planes`, counter-clockwise from outside. */
  faces: Polygon[];
  bounds: Bounds;
}

const piecesByPrism = new WeakMap<Prism, ConvexPiece[]>();

function toPrism(placement: Placement): Prism {
  return placement instanceof Prism ? placement : new Prism(placement.volume, placement.world);
}

function createConvexPiece(prism: Prism, outline: TaggedPolygon, planes: PlaneList): ConvexPiece {
  const bottom = liftPolygon(outline, prism.createLevelFrame(0), false);
  const top = liftPolygon(outline, prism.createLevelFrame(prism.shape.dims.z), false);
  const faces = [liftPolygon(outline, prism.createLevelFrame(0), true), top];
  const box = createEmptyBox();
  for (let start = 0; start < top.length; start += 3) {
    const end = (start + 3) % top.length;
    // prettier-ignore
    faces.push([
      bottom[start], bottom[start + 1], bottom[start + 2], bottom[end], bottom[end + 1], bottom[end + 2],
      top[end], top[end + 1], top[end + 2], top[start], top[start + 1], top[start + 2],
    ]);
    expandBox(box, bottom[start], bottom[start + 1], bottom[start + 2]);
    expandBox(box, top[start], top[start + 1], top[start + 2]);
  }
  return { planes, faces, bounds: toBounds(box) };
}

function getPrismPieces(prism: Prism): ConvexPiece[] {
  let pieces = piecesByPrism.get(prism);
  if (!pieces) {
    pieces = prism
      .getProfile()
      .parts.map(({ polygon }, index) => createConvexPiece(prism, polygon, prism.getPieces()[index].planes));
    piecesByPrism.set(prism, pieces);
  }
  return pieces;
}

/** A component gives its box, which for a door or window is its opening. Cached for a solid's own volumes. */
export function getConvexPieces(placement: Placement): readonly ConvexPiece[] {
  return getPrismPieces(toPrism(placement));
}

function computeCenter({ faces: [bottom, top] }: ConvexPiece): number[] {
  const center = [0, 0, 0];
  for (let index = 0; index < top.length; index++)
    center[index % 3] += (1.5 * (bottom[index] + top[index])) / top.length;
  return center;
}

/**
 * Either a face of `a` passes through the interior of `b`, or that interior is wholly inside or outside `a`.
 */
function doPiecesOverlap(a: ConvexPiece, b: ConvexPiece): boolean {
  if (!doBoxesOverlap(toBox(a.bounds), toBox(b.bounds))) return false;
  const interior = b.planes.map((value, index) => (index % 4 === 3 ? value - FLUSH_TOLERANCE : value));
  return (
    a.faces.some((face) => clipPolygon(face, interior)) ||
    isInsidePlanes(a.planes, computeCenter(b), -FLUSH_TOLERANCE)
  );
}

/** Returns whether two uncut volumes share space. Volumes that only touch do not. */
export function doVolumesOverlap(a: Placement, b: Placement): boolean {
  const [prismA, prismB] = [toPrism(a), toPrism(b)];
  if (!doBoxesOverlap(padBox(prismA.box, -FLUSH_TOLERANCE), prismB.box)) return false;
  const piecesB = getPrismPieces(prismB);
  return getPrismPieces(prismA).some((pieceA) => piecesB.some((pieceB) => doPiecesOverlap(pieceA, pieceB)));
}
