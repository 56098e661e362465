import { offsetPoint, scaleVector, type Vec3 } from '../math';
import { findVolumeError } from '../records';
import {
  getPlaneFrame,
  isHorizontal,
  PROBE_DISTANCE,
  replaceRings,
  toPlaneCoordinates,
  translatePlacement,
  UP,
  createWorkPlane,
  type Placement,
  type WorkPlane,
} from '../shapes';
import { createLevelSurface, type SnappedSurface } from '../snapping';
import { createBoxDraft, settleDrawnVolume, type BoxFields } from './box/box-draft';
import { listSizeDimensions } from './dimensions';
import { drawFootprint, type Footprint } from './gestures/footprint';
import { drawPolyline, type PolylineGesture } from './gestures/polyline';
import { awaitStartPoint } from './gestures/start-point';
import { createPlacement } from './new-volume';
import type { Draft, ToolContext, ToolState } from './state';

/** A slab that is started on a wall lies level at that height, like a balcony. */
function levelStart(context: ToolContext, start: SnappedSurface): SnappedSurface {
  if (!isHorizontal(start.plane.normal)) return start;
  const { contact } = createLevelSurface(context.getScene(), start.point);
  return { ...start, contact, plane: createWorkPlane(start.point, UP, start.plane.xAxis) };
}

/** Negative on a reference: a traced floor lies under its plan, which stays visible at floor level. */
function getSignedThickness(context: ToolContext, { point, contact }: SnappedSurface): number {
  const { slabThickness } = context.getSettings();
  const origin = offsetPoint(point, UP, PROBE_DISTANCE);
  const hit = contact ? null : context.host.castReferenceRay({ origin, direction: scaleVector(UP, -1) });
  return hit && hit.distance < 2 * PROBE_DISTANCE ? -slabThickness : slabThickness;
}

function createCornersGesture(
  context: ToolContext,
  fields: BoxFields,
  start: SnappedSurface,
): PolylineGesture {
  function createSlab(plane: WorkPlane, points: Vec3[]): Placement {
    const thickness = getSignedThickness(context, start);
    const dims = { x: 0, y: 0, z: Math.abs(thickness) };
    const slab = replaceRings(createPlacement(context.host, getPlaneFrame(plane), { ...fields, dims }), [
      points.map((point) => toPlaneCoordinates(plane, point)),
    ]);
    const placed = translatePlacement(slab, scaleVector(plane.normal, Math.min(0, thickness)));
    return settleDrawnVolume(context.host.getSolid(), placed, points[0], start.contact);
  }

  function createDraft(slab: Placement): Draft {
    return {
      label: 'Slab',
      changes: { create: [slab] },
      subjectIds: [fields.id],
      dimensions: listSizeDimensions(context, slab),
    };
  }

  const gesture: PolylineGesture = {
    minPointCount: 3,
    describe({ plane }, points) {
      const corners = [...new Set(points)];
      const slab = corners.length >= 3 ? createSlab(plane, corners) : null;
      return {
        hint: slab ? 'Tap more corners, or the first to finish.' : 'Tap the next corner.',
        outlines: [points],
        draft: slab && !findVolumeError(slab.volume) ? createDraft(slab) : null,
      };
    },
    onComplete(polyline) {
      const slab = createSlab(polyline.plane, polyline.points);
      const error = findVolumeError(slab.volume);
      if (!error) return context.commit(createDraft(slab));
      context.host.reportRefusal(error);
      return drawPolyline(context, gesture, { ...polyline, points: polyline.points.slice(0, -1) });
    },
  };
  return gesture;
}

/** A drag draws a rectangle; a tap starts an outline of tapped corners. */
export function createSlabTool(context: ToolContext): ToolState {
  return awaitStartPoint(context, {
    hint: 'Drag a rectangle, or tap each corner.',
    onStart(surface) {
      const start = levelStart(context, surface);
      const fields: BoxFields = { id: context.host.createId(), kind: 'slab', csgOp: 'add' };
      function createDraft(footprint: Footprint): Draft {
        const draft = createBoxDraft(context, fields, footprint, getSignedThickness(context, start));
        const [thickness, ...sides] = draft.dimensions ?? [];
        return { ...draft, dimensions: [...sides, thickness] };
      }
      const onComplete = (footprint: Footprint): ToolState => context.commit(createDraft(footprint));
      return {
        ...drawFootprint(context, { canChangeFace: false, createDraft, onComplete }, start),
        onRelease: () =>
          drawPolyline(context, createCornersGesture(context, fields, start), {
            plane: start.plane,
            points: [start.point],
          }),
      };
    },
  });
}
