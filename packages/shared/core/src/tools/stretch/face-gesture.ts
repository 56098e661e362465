import { reshapeVolume } from '../../editing';
import { collectIds, isCut, listWithDescendants, updateGlue } from '../../glue';
import { clampValue, offsetPoint, type Vec3 } from '../../math';
import { canTakeProgram, getFloorHeight } from '../../program';
import {
  getFaceDepthRange,
  isParallel,
  measureFaceDepth,
  offsetFace,
  UP,
  type Face,
  type Placement,
} from '../../shapes';
import { listThroughDistances } from '../box/through-distances';
import { listSizeDimensions } from '../dimensions';
import type { DistanceGesture } from '../gestures/distance';
import type { DimensionInput, Draft, ToolContext, ToolState } from '../state';

/** Moves one face of a volume along its normal, for both Stretch and Push-Pull. */
export function createFaceGesture(
  context: ToolContext,
  placement: Placement,
  face: Face,
  grabPoint: Vec3,
  label: 'Stretch' | 'Push-Pull',
): DistanceGesture {
  const { volume } = placement;
  const solid = context.host.getSolid();
  const carriedIds = collectIds(listWithDescendants(solid, [volume.id]));
  const baseSize = measureFaceDepth(placement, face);
  const sizeRange = getFaceDepthRange(placement, face);
  const range = { min: sizeRange.min - baseSize, max: sizeRange.max - baseSize };

  function commitDistance(distance: number): ToolState {
    const draft = createDraft(distance);
    if (draft) return context.commit(draft);
    context.host.reportRefusal('This side cannot move that far without crossing another.');
    return context.reset();
  }

  function listDimensions(reshaped: Placement, distance: number): DimensionInput[] {
    const facePoint = offsetPoint(grabPoint, face.normal, distance);
    const sign = distance < 0 || (distance === 0 && isCut(volume)) ? -1 : 1;
    const sizes = listSizeDimensions(context, reshaped);
    const size: DimensionInput = {
      id: 'size',
      label: 'Size',
      kind: 'length',
      value: baseSize + distance,
      range: sizeRange,
      segments: [[offsetPoint(grabPoint, face.normal, -baseSize), facePoint]],
      ...sizes.find(({ id }) => id === face.id[0]),
      onEnter: (value) => commitDistance(value - baseSize),
    };
    const travel: DimensionInput = {
      id: 'distance',
      label: 'Distance',
      kind: 'length',
      value: Math.abs(distance),
      range: sign > 0 ? range : { min: -range.max, max: -range.min },
      segments: [[grabPoint, facePoint]],
      onEnter: (value) => commitDistance(sign * value),
    };
    return label === 'Stretch' ? [size, ...sizes.filter(({ id }) => id !== size.id)] : [travel, size];
  }

  function createDraft(rawDistance: number): Draft | null {
    const distance = clampValue(rawDistance, range.min, range.max);
    const reshaped = offsetFace(placement, face, distance);
    if (!reshaped) return null;
    const settled = volume.gluedTo.length > 0 ? updateGlue(solid, reshaped, carriedIds) : reshaped;
    const update = reshapeVolume(solid, settled);
    return {
      label,
      changes: { update },
      subjectIds: [volume.id],
      dimensions: listDimensions(reshaped, distance),
    };
  }

  const hasFloors = canTakeProgram(volume) && volume.kind !== 'slab' && isParallel(face.normal, UP);
  return {
    hint:
      label === 'Stretch' ? 'Drag to the size, or type it.' : 'Push or pull the face, or type a distance.',
    axis: { origin: grabPoint, direction: face.normal },
    baseSize,
    isFine: volume.kind === 'component' || baseSize < 0.5,
    floorHeight: hasFloors ? getFloorHeight(volume) : undefined,
    throughDistances: isCut(volume) ? listThroughDistances(solid, [grabPoint], face.normal) : [],
    excludeIds: carriedIds,
    createDraft,
  };
}
