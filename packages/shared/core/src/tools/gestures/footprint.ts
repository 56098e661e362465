import type { Contact } from '../../glue';
import type { Vec2, Vec3 } from '../../math';
import {
  fromPlaneCoordinates,
  isOnPlane,
  isPointOnFace,
  isSameDirection,
  toPlaneCoordinates,
  type WorkPlane,
} from '../../shapes';
import { pickSurface, snapOnPlane, type Snap, type SnappedSurface } from '../../snapping';
import { getSign, isUsableSize } from '../dimensions';
import type { DimensionInput, Draft, ToolContext, ToolState } from '../state';
import type { ToolPointer } from '../types';

/** A rectangle from the origin of `plane`, with signed sides. */
export interface Footprint {
  plane: WorkPlane;
  contact: Contact | null;
  size: Vec2;
}

export interface FootprintGesture {
  /** Lets a rectangle that starts on an edge or corner lie on whichever face the drag crosses. */
  canChangeFace: boolean;
  /** The draft's dimensions `x` and `y` are the rectangle's sides. */
  createDraft(footprint: Footprint): Draft;
  onComplete(footprint: Footprint): ToolState;
}

interface Progress {
  footprint: Footprint;
  /** A typed side stays as it is while the pointer moves. */
  typedSize: [number | null, number | null];
  snap: Snap;
}

function chooseFace(context: ToolContext, footprint: Footprint, pointer: ToolPointer): Footprint {
  const { origin, normal } = footprint.plane;
  const surface = pickSurface(context.getScene(), pointer.ray);
  if (!surface || isSameDirection(surface.plane.normal, normal) || !isOnPlane(surface.plane, origin))
    return footprint;
  const { contact, plane } = surface;
  if (contact && !isPointOnFace(contact.host, contact.face, origin)) return footprint;
  return { ...footprint, contact, plane: { ...plane, origin } };
}

function advanceGesture(
  context: ToolContext,
  gesture: FootprintGesture,
  progress: Progress,
  pointer: ToolPointer,
): Progress {
  const footprint = gesture.canChangeFace
    ? chooseFace(context, progress.footprint, pointer)
    : progress.footprint;
  const snap = snapOnPlane(context.getScene(), pointer, footprint.plane);
  if (!snap) return progress;
  const size = toPlaneCoordinates(footprint.plane, snap.point).map(
    (side, index) => getSign(side) * (progress.typedSize[index] ?? Math.abs(side)),
  ) as Vec2;
  return { ...progress, snap, footprint: { ...footprint, size } };
}

function listOutline({ plane, size: [x, y] }: Footprint): Vec3[] {
  const corners: Vec2[] = [
    [0, 0],
    [x, 0],
    [x, y],
    [0, y],
    [0, 0],
  ];
  return corners.map((corner) => fromPlaneCoordinates(plane, corner));
}

function listSideDimensions(
  context: ToolContext,
  gesture: FootprintGesture,
  progress: Progress,
  draft: Draft,
): DimensionInput[] {
  const sides = ['x', 'y'].map((id, index): DimensionInput => ({
    ...(draft.dimensions?.find((dimension) => dimension.id === id) as DimensionInput),
    value: Math.abs(progress.footprint.size[index]),
    onEnter(length) {
      const size: Vec2 = [...progress.footprint.size];
      const typedSize: Progress['typedSize'] = [...progress.typedSize];
      size[index] = getSign(size[index]) * length;
      typedSize[index] = length;
      const footprint = { ...progress.footprint, size };
      if (!typedSize.includes(null)) return gesture.onComplete(footprint);
      return createFootprintState(context, gesture, { ...progress, footprint, typedSize });
    },
  }));
  return progress.typedSize[0] === null ? sides : sides.reverse();
}

function createFootprintState(
  context: ToolContext,
  gesture: FootprintGesture,
  progress: Progress,
): ToolState {
  const { footprint, snap } = progress;
  const hasArea = footprint.size.every(isUsableSize);
  const draft = gesture.createDraft(footprint);
  const follow = (pointer: ToolPointer): ToolState =>
    createFootprintState(context, gesture, advanceGesture(context, gesture, progress, pointer));
  const state: ToolState = {
    hint: 'Go to the opposite corner, or type a size.',
    draft: hasArea ? draft : null,
    dimensions: listSideDimensions(context, gesture, progress, draft),
    outlines: [listOutline(footprint)],
    snap,
    onHover: follow,
    onPress: follow,
    onDrag: follow,
    onRelease: () => (hasArea ? gesture.onComplete(footprint) : state),
  };
  return state;
}

/** Draws a rectangle from `start`, by one drag or by a tap on each of two corners. */
export function drawFootprint(
  context: ToolContext,
  gesture: FootprintGesture,
  start: SnappedSurface,
): ToolState {
  const footprint: Footprint = {
    plane: { ...start.plane, origin: start.point },
    contact: start.contact,
    size: [0, 0],
  };
  return createFootprintState(context, gesture, { footprint, typedSize: [null, null], snap: start.snap });
}
