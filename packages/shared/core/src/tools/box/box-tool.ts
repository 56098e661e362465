import { scaleVector, type Vec2 } from '../../math';
import { DEFAULT_FLOOR_HEIGHT, LIMITS, type Volume } from '../../records';
import { fromPlaneCoordinates, isParallel, UP } from '../../shapes';
import { getSign } from '../dimensions';
import { awaitDistance, type DistanceGesture } from '../gestures/distance';
import { drawFootprint, type Footprint } from '../gestures/footprint';
import { awaitStartPoint } from '../gestures/start-point';
import type { DimensionInput, Draft, ToolContext, ToolState } from '../state';
import { createBoxDraft, type BoxFields } from './box-draft';
import { listThroughDistances } from './through-distances';

const SAMPLE_FRACTIONS: Vec2[] = [
  [0.5, 0.5],
  [0.02, 0.02],
  [0.98, 0.02],
  [0.98, 0.98],
  [0.02, 0.98],
];
const DEFAULT_PROJECTION = 1;
const HEIGHT_HINTS = {
  level: 'Now pull it up, or type the height.',
  upright: 'Now pull it out, or type the depth.',
  cut: 'Now push it in, or type how far.',
};

/** Returns signed distances along the normal: inward, or else outward for a cut that starts on the ground. */
function listCutExits(context: ToolContext, { plane, size }: Footprint): number[] {
  const solid = context.host.getSolid();
  const samples = SAMPLE_FRACTIONS.map(([x, y]) => fromPlaneCoordinates(plane, [x * size[0], y * size[1]]));
  const inward = listThroughDistances(solid, samples, scaleVector(plane.normal, -1));
  return inward.length > 0
    ? inward.map((distance) => -distance)
    : listThroughDistances(solid, samples, plane.normal);
}

function awaitHeight(context: ToolContext, fields: BoxFields, footprint: Footprint): ToolState {
  const { plane, size } = footprint;
  const isLevel = isParallel(plane.normal, UP);
  const exits = fields.csgOp === 'subtract' ? listCutExits(context, footprint) : [];
  const defaultDistance = exits[0] ?? (isLevel ? DEFAULT_FLOOR_HEIGHT : DEFAULT_PROJECTION);
  const createDraft = (height: number): Draft =>
    createBoxDraft(context, fields, footprint, height || getSign(defaultDistance) * LIMITS.minDimension);

  /** Until the height is set, a typed side changes the footprint without finishing the box. */
  function deferSide(dimension: DimensionInput): DimensionInput {
    if (dimension.id === 'z') return dimension;
    const resize = (length: number): Vec2 =>
      dimension.id === 'x' ? [getSign(size[0]) * length, size[1]] : [size[0], getSign(size[1]) * length];
    return {
      ...dimension,
      onEnter: (length) => awaitHeight(context, fields, { ...footprint, size: resize(length) }),
    };
  }

  const gesture: DistanceGesture = {
    hint: fields.csgOp === 'subtract' ? HEIGHT_HINTS.cut : HEIGHT_HINTS[isLevel ? 'level' : 'upright'],
    axis: { origin: fromPlaneCoordinates(plane, size), direction: plane.normal },
    floorHeight: isLevel ? DEFAULT_FLOOR_HEIGHT : undefined,
    throughDistances: exits,
    defaultDistance,
    actions: exits.slice(0, 1).map((exit) => ({
      id: 'through',
      label: 'Right through',
      onRun: () => context.commit(createDraft(exit)),
    })),
    createDraft,
    adaptDimension: deferSide,
  };
  return awaitDistance(context, gesture);
}

function createTool(context: ToolContext, csgOp: Volume['csgOp'], hint: string): ToolState {
  return awaitStartPoint(context, {
    hint,
    onStart(start) {
      const fields: BoxFields = { id: context.host.createId(), kind: 'box', csgOp };
      const getPlateHeight = ({ contact }: Footprint): number =>
        (csgOp === 'subtract' && contact ? -1 : 1) * LIMITS.minDimension;
      return drawFootprint(
        context,
        {
          canChangeFace: true,
          createDraft: (footprint) => createBoxDraft(context, fields, footprint, getPlateHeight(footprint)),
          onComplete: (footprint) => awaitHeight(context, fields, footprint),
        },
        start,
      );
    },
  });
}

export function createBoxTool(context: ToolContext): ToolState {
  return createTool(context, 'add', 'Drag a footprint on the ground or a face.');
}

export function createCutTool(context: ToolContext): ToolState {
  return createTool(context, 'subtract', 'Drag a rectangle on the face to cut.');
}
