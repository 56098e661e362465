import { addVectors, scaleVector } from '../../math';
import { hasOpening } from '../../records';
import { listFaces, type Placement } from '../../shapes';
import type { Handle } from '../feedback';
import { dragDistance } from '../gestures/distance';
import { listSelectedVolumes, pickHandle } from '../selection';
import type { ToolContext, ToolState } from '../state';
import { dragCorner } from './corner-drag';
import { createFaceGesture } from './face-gesture';

/** An outline with more sides is a curve: it keeps its corner handles, and Push-Pull still moves a side. */
const MAX_SIDE_HANDLE_COUNT = 16;

interface StretchHandle extends Handle {
  faceIndex: number;
}

function getStretchTarget({ host }: ToolContext): Placement | null {
  const selected = listSelectedVolumes(host);
  return selected.length === 1 && !selected[0].volume.locked ? selected[0] : null;
}

function listStretchHandles(placement: Placement | null): StretchHandle[] {
  if (!placement) return [];
  const { volume } = placement;
  const faces = listFaces(placement);
  const sideCount = faces.length - 2;
  const hasCornerHandles = volume.kind !== 'wall' && volume.kind !== 'component';
  return faces.flatMap(({ id, corners, normal }, faceIndex) => {
    const handles: StretchHandle[] = [];
    const isSide = faceIndex < sideCount;
    const isFixed = hasOpening(volume) && id.startsWith('y');
    if (!isFixed && (!isSide || sideCount <= MAX_SIDE_HANDLE_COUNT)) {
      const point = scaleVector(corners.reduce(addVectors), 1 / corners.length);
      handles.push({ id, kind: 'face', point, direction: normal, faceIndex });
    }
    if (isSide && hasCornerHandles)
      handles.push({ id: `corner${faceIndex}`, kind: 'corner', point: corners[3], faceIndex });
    return handles;
  });
}

export function createStretchTool(context: ToolContext): ToolState {
  const listHandles = (): StretchHandle[] => listStretchHandles(getStretchTarget(context));
  const idle: ToolState = {
    isIdle: true,
    hint:
      context.host.getSelection().length === 1
        ? 'Drag a handle, or tap a dimension.'
        : 'Tap the volume to stretch.',
    listHandles,
    onHover: (pointer) => ({ ...idle, activeHandleId: pickHandle(listHandles(), pointer)?.id }),
    onPress(pointer) {
      const placement = getStretchTarget(context);
      const handle = pickHandle(listStretchHandles(placement), pointer);
      if (!placement || !handle) return null;
      if (handle.kind === 'corner') return dragCorner(context, placement, handle.faceIndex);
      const face = listFaces(placement)[handle.faceIndex];
      return dragDistance(
        context,
        createFaceGesture(context, placement, face, handle.point, 'Stretch'),
        pointer,
      );
    },
  };
  return idle;
}
