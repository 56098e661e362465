import { getGlueContact, listRestingContacts } from '../../glue';
import { offsetPoint, scaleVector, type Ring } from '../../math';
import { DEFAULT_FLOOR_HEIGHT, findVolumeError } from '../../records';
import { getPlaneFrame, isParallel, PROBE_DISTANCE, replaceRings, UP, type Placement } from '../../shapes';
import { settleDrawnVolume } from '../box/box-draft';
import { listThroughDistances } from '../box/through-distances';
import { clampSignedSize, getSign, SIZE_RANGE } from '../dimensions';
import type { DistanceGesture } from '../gestures/distance';
import { getLitFace } from '../gestures/start-point';
import { createPlacement } from '../new-volume';
import type { DimensionInput, Draft, ToolContext } from '../state';
import { removeSelfCrossings, type SketchLoop } from './sketch-loops';

/** Sweeps a sketch loop into air, which adds a volume, or into the solid, which cuts. The loop is used up. */
export function createLoopGesture(
  context: ToolContext,
  { stroke, plane, ring, point }: SketchLoop,
): DistanceGesture {
  const { host } = context;
  const id = host.createId();
  const isLevel = isParallel(plane.normal, UP);
  const isOnSolid = host.getSolid().containsPoint(offsetPoint(point, plane.normal, -PROBE_DISTANCE));

  function createExtrusion(outline: Ring, length: number): Placement {
    const frame = getPlaneFrame({
      ...plane,
      origin: offsetPoint(plane.origin, plane.normal, Math.min(0, length)),
    });
    const csgOp = isOnSolid && length < 0 ? 'subtract' : 'add';
    const dims = { x: 0, y: 0, z: Math.abs(length) };
    return replaceRings(createPlacement(host, frame, { id, kind: 'extrusion', csgOp, dims }), [outline]);
  }
  const profile = findVolumeError(createExtrusion(ring, 1).volume) ? removeSelfCrossings(ring) : ring;

  function createDraft(distance: number): Draft {
    const solid = host.getSolid();
    const length = clampSignedSize(distance);
    const extrusion = createExtrusion(profile, length);
    const [contact = null] = listRestingContacts(solid, extrusion, new Set([id]));
    const settled = settleDrawnVolume(solid, extrusion, point, contact);
    const dimension: DimensionInput = {
      id: 'distance',
      label: isLevel && length > 0 ? 'Height' : 'Depth',
      kind: 'length',
      value: Math.abs(length),
      range: SIZE_RANGE,
      segments: [[point, offsetPoint(point, plane.normal, length)]],
      onEnter: (value) => context.commit(createDraft(getSign(length) * value)),
    };
    return {
      label: 'Push-Pull',
      changes: { create: [settled] },
      otherEdits: host.getDocument().strokes.has(stroke.id)
        ? [{ op: 'delete', entity: 'stroke', id: stroke.id }]
        : [],
      subjectIds: [id],
      dimensions: [dimension],
      litFace: getLitFace(getGlueContact(solid, settled)),
    };
  }

  const exits = isOnSolid
    ? listThroughDistances(host.getSolid(), [point], scaleVector(plane.normal, -1))
    : [];
  return {
    hint: isOnSolid ? 'Pull out to add, or push in to cut.' : 'Pull the loop into a volume, or type a size.',
    axis: { origin: point, direction: plane.normal },
    floorHeight: isLevel ? DEFAULT_FLOOR_HEIGHT : undefined,
    throughDistances: exits.map((exit) => -exit),
    createDraft,
  };
}
