import { copyGroups, moveGroups, type VolumeGroup } from '../../editing';
import { getGlueContact } from '../../glue';
import {
  addVectors,
  createTransform,
  measureLength,
  multiplyTransforms,
  scaleVector,
  toRadians,
  type Transform,
  type Vec3,
} from '../../math';
import { LIMITS } from '../../records';
import { createTurn, type Segment } from '../../shapes';
import { DISTANCE_RANGE } from '../dimensions';
import { getLitFace } from '../gestures/start-point';
import type { DimensionInput, Draft, ToolContext, ToolState } from '../state';
import { keepWallJunctions, type WallJunction } from '../wall/wall-junctions';

const MAX_COPY_COUNT = 200;

export interface Move {
  groups: VolumeGroup[];
  /** Where the distance is measured from, and the centre of a turn. */
  anchor: Vec3;
  offset: Vec3;
  /** Counter-clockwise. Null when the move is not a turn. */
  turnDegrees: number | null;
  /** Zero moves the originals. Each further copy repeats the move. */
  copyCount: number;
  /** Grows as needed, so that each copy keeps its id from one preview to the next. */
  copyIds: string[];
  /** Where a wall that is moved by itself met other walls at the start. */
  junctions: WallJunction[];
}

export function createMove(groups: VolumeGroup[], anchor: Vec3, isCopying: boolean): Move {
  return {
    groups,
    anchor,
    offset: [0, 0, 0],
    turnDegrees: null,
    copyCount: isCopying ? 1 : 0,
    copyIds: [],
    junctions: [],
  };
}

export function isFineMove({ groups }: Move): boolean {
  return groups.every(([{ volume }]) => volume.kind === 'component' || volume.kind === 'wall');
}

function createMotion({ anchor, offset, turnDegrees }: Move, repetition: number): Transform {
  const turn = createTurn(anchor, toRadians((turnDegrees ?? 0) * repetition));
  return multiplyTransforms(createTransform(scaleVector(offset, repetition)), turn);
}

function createCopies({ host }: ToolContext, move: Move): VolumeGroup[] {
  let idIndex = 0;
  const createId = (): string => (move.copyIds[idIndex++] ??= host.createId());
  const target = { optionId: host.getOptionId(), createId, keepLineage: false };
  return Array.from({ length: move.copyCount }, (_, index) =>
    copyGroups(host.getSolid(), move.groups, createMotion(move, index + 1), target),
  ).flat();
}

function getMaxCopyCount({ groups }: Move): number {
  return Math.min(MAX_COPY_COUNT, Math.floor(LIMITS.maxVolumesPerOption / groups.flat().length));
}

function listMoveDimensions(move: Move, revise: (changes: Partial<Move>) => ToolState): DimensionInput[] {
  const { anchor, offset, turnDegrees, copyCount } = move;
  const distance = measureLength(offset);
  const segments: Segment[] = [[anchor, addVectors(anchor, offset)]];
  const dimensions: DimensionInput[] = [];
  if (turnDegrees !== null) {
    const onEnter = (value: number): ToolState => revise({ turnDegrees: value });
    dimensions.push({
      id: 'turn',
      label: 'Turn',
      kind: 'angle',
      value: turnDegrees,
      range: { min: -360, max: 360 },
      segments,
      onEnter,
    });
  } else if (distance > 0) {
    const onEnter = (value: number): ToolState => revise({ offset: scaleVector(offset, value / distance) });
    dimensions.push({
      id: 'distance',
      label: 'Distance',
      kind: 'length',
      value: distance,
      range: DISTANCE_RANGE,
      segments,
      onEnter,
    });
  }
  if (copyCount > 0) {
    const onEnter = (value: number): ToolState => revise({ copyCount: value });
    dimensions.push({
      id: 'count',
      label: 'Copies',
      kind: 'count',
      value: copyCount,
      range: { min: 1, max: getMaxCopyCount(move) },
      segments,
      onEnter,
    });
  }
  return dimensions;
}

export function createMoveDraft(context: ToolContext, move: Move): Draft {
  const solid = context.host.getSolid();
  const isCopy = move.copyCount > 0;
  const groups = isCopy ? createCopies(context, move) : moveGroups(solid, move.groups, createMotion(move, 1));
  const keepsJunctions = move.junctions.length > 0 && !isCopy && move.turnDegrees === null;
  const placements = keepsJunctions
    ? keepWallJunctions(solid, groups[0], move.junctions, move.offset)
    : groups.flat();
  const revise = (changes: Partial<Move>): ToolState =>
    context.commit(createMoveDraft(context, { ...move, ...changes }));
  const canRepeat = isCopy && move.copyCount < getMaxCopyCount(move);
  return {
    label: isCopy ? 'Copy' : 'Move',
    // A lower count removes the copies that a higher one made, and their ids are not used again.
    changes: isCopy
      ? { create: placements, remove: move.copyIds.splice(placements.length).reverse() }
      : { update: placements },
    subjectIds: groups.map(([root]) => root.volume.id),
    dimensions: listMoveDimensions(move, revise),
    followUpActions: canRepeat
      ? [{ id: 'repeat', label: 'Repeat', onRun: () => revise({ copyCount: move.copyCount + 1 }) }]
      : [],
    litFace: getLitFace(getGlueContact(solid, placements[0])),
  };
}

/** Commits `move`, unless it leaves everything where it was. */
export function finishMove(context: ToolContext, move: Move): ToolState {
  const hasMoved = measureLength(move.offset) > 1e-9 || Boolean(move.turnDegrees);
  return hasMoved ? context.commit(createMoveDraft(context, move)) : context.reset();
}
