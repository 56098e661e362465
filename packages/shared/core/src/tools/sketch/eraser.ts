import { interpolatePoints, measureDistance, normalizeVector, offsetPoint, type Vec3 } from '../../math';
import type { Edit } from '../../records';
import { listSegments } from '../../shapes';
import {
  findPointUnderRay,
  getPickRadius,
  isVisible,
  measurePickOffset,
  pickSurface,
  type SnapScene,
} from '../../snapping';
import type { ToolContext, ToolState } from '../state';
import type { ToolPointer } from '../types';

const HINT = 'Tap or rub out a line to erase it.';
/** In pick radii: how far behind the surface under the pointer a line still counts as visible. */
const DEPTH_TOLERANCE = 4;
const MAX_SWEEP_SAMPLES = 16;

function listStrokeIdsUnder(scene: SnapScene, pointer: ToolPointer): string[] {
  const { origin } = pointer.ray;
  const surface = pickSurface(scene, pointer.ray);
  const maxDistance = surface?.hit
    ? measureDistance(origin, surface.point) + DEPTH_TOLERANCE * getPickRadius(pointer, surface.point)
    : Infinity;
  const isTouched = (point: Vec3): boolean =>
    measurePickOffset(pointer, point) <= 1 &&
    measureDistance(origin, point) <= maxDistance &&
    isVisible(scene, point);
  return scene
    .listStrokes()
    .filter(({ points }) =>
      listSegments(points).some((segment) => isTouched(findPointUnderRay(segment, pointer.ray))),
    )
    .map(({ id }) => id);
}

/** A quick rub moves many pixels between samples, so the gap is filled in. */
function interpolatePointers(from: ToolPointer, to: ToolPointer): ToolPointer[] {
  const travel = measurePickOffset(to, offsetPoint(from.ray.origin, from.ray.direction, 1));
  const sampleCount = Math.min(MAX_SWEEP_SAMPLES, Math.floor(travel) + 1);
  return Array.from({ length: sampleCount }, (_, index) => {
    const fraction = (index + 1) / sampleCount;
    const origin = interpolatePoints(from.ray.origin, to.ray.origin, fraction);
    return {
      ...to,
      ray: {
        origin,
        direction: normalizeVector(interpolatePoints(from.ray.direction, to.ray.direction, fraction)),
      },
    };
  });
}

function createErasingState(
  context: ToolContext,
  erasedIds: readonly string[],
  from: ToolPointer,
  to: ToolPointer,
): ToolState {
  const touchedIds = interpolatePointers(from, to).flatMap((pointer) =>
    listStrokeIdsUnder(context.getScene(), pointer),
  );
  const erasedStrokeIds = [...new Set([...erasedIds, ...touchedIds])];
  return {
    hint: HINT,
    erasedStrokeIds,
    onDrag: (pointer) => createErasingState(context, erasedStrokeIds, to, pointer),
    onRelease() {
      const { strokes } = context.host.getDocument();
      const otherEdits = erasedStrokeIds
        .filter((id) => strokes.has(id))
        .map((id): Edit => ({ op: 'delete', entity: 'stroke', id }));
      return context.commit({ label: 'Erase', changes: {}, otherEdits });
    },
  };
}

export function createEraser(context: ToolContext): ToolState {
  return {
    isIdle: true,
    hint: HINT,
    onPress: (pointer) => createErasingState(context, [], pointer, pointer),
  };
}
