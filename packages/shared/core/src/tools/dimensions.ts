import { resizeVolume } from '../editing';
import { clampValue, getAxis, transformPoint, type Bounds, type Transform, type Vec3 } from '../math';
import {
  getDimensionRange,
  hasOpening,
  LIMIT_TOLERANCE,
  LIMITS,
  type Range,
  type Result,
  type Units,
  type Volume,
} from '../records';
import {
  AXIS_NAMES,
  getLocalBounds,
  isHorizontal,
  type AxisName,
  type Placement,
  type Segment,
} from '../shapes';
import { formatLength, formatNumber, readLength, readNumber } from '../units';
import type { Dimension } from './feedback';
import type { DimensionInput, ToolContext } from './state';

export const SIZE_RANGE: Range = { min: LIMITS.minDimension, max: LIMITS.maxDimension };
export const DISTANCE_RANGE: Range = {
  min: -LIMITS.maxDistanceFromOrigin,
  max: LIMITS.maxDistanceFromOrigin,
};

/** Treats zero as positive. */
export function getSign(value: number): 1 | -1 {
  return value < 0 ? -1 : 1;
}

export function clampSignedSize(size: number): number {
  return getSign(size) * clampValue(Math.abs(size), SIZE_RANGE.min, SIZE_RANGE.max);
}

export function isUsableSize(size: number): boolean {
  return Math.abs(size) >= SIZE_RANGE.min - LIMIT_TOLERANCE;
}

export function formatAngle(degrees: number): string {
  return `${formatNumber(degrees, 1).replace(/\.0$/, '')}°`;
}

export function formatDimension(kind: Dimension['kind'], value: number, units: Units): string {
  if (kind === 'length') return formatLength(value, units);
  return kind === 'count' ? `×${value}` : formatAngle(value);
}

export function checkRange(
  { label, kind, range }: Pick<DimensionInput, 'label' | 'kind' | 'range'>,
  value: number,
  units: Units,
): Result<number> {
  if (value >= range.min - LIMIT_TOLERANCE && value <= range.max + LIMIT_TOLERANCE)
    return { ok: true, value };
  const [min, max] = [range.min, range.max].map((limit) => formatDimension(kind, limit, units));
  return { ok: false, reason: `${label} must be between ${min} and ${max}.` };
}

export function readAngle(text: string): Result<number> {
  return readNumber(text.replace(/\s*(°|º|deg(rees?)?)\s*$/i, ''));
}

function readCount(text: string): Result<number> {
  const count = readNumber(text.replace(/^\s*[x×*]|[x×*]\s*$/i, ''));
  return count.ok && !Number.isInteger(count.value) ? { ok: false, reason: 'Enter a whole number.' } : count;
}

export function readDimension(dimension: DimensionInput, text: string, units: Units): Result<number> {
  const readers = { length: readLength, angle: readAngle, count: readCount };
  const result = readers[dimension.kind](text, units);
  return result.ok ? checkRange(dimension, result.value, units) : result;
}

/** Returns the four edges of a box that run along `axisIndex`. */
export function listParallelEdges(frame: Transform, { min, max }: Bounds, axisIndex: number): Segment[] {
  const [second, third] = [(axisIndex + 1) % 3, (axisIndex + 2) % 3];
  return [max, min].flatMap((secondSide) =>
    [max, min].map((thirdSide) => {
      const ends = [min, max].map((end) => {
        const point: Vec3 = [...end];
        point[second] = secondSide[second];
        point[third] = thirdSide[third];
        return transformPoint(frame, point);
      });
      return ends as Segment;
    }),
  );
}

export function getSizeLabel({ volume, world }: Placement, axis: AxisName): string {
  const { kind, componentType } = volume;
  // A loop that was pulled out of a wall is swept sideways.
  if (isHorizontal(getAxis(world, 2))) return { x: 'Width', y: 'Height', z: 'Depth' }[axis];
  if (kind === 'wall') return { x: 'Length', y: 'Thickness', z: 'Height' }[axis];
  if (componentType === 'stair') return { x: 'Width', y: 'Length', z: 'Rise' }[axis];
  return { x: 'Width', y: 'Depth', z: kind === 'slab' ? 'Thickness' : 'Height' }[axis];
}

/** The depth of a door or window follows its wall. */
export function listResizableAxes(volume: Volume): readonly AxisName[] {
  return hasOpening(volume) ? ['x', 'z'] : AXIS_NAMES;
}

export function listSizeDimensions(context: ToolContext, { volume, world }: Placement): DimensionInput[] {
  const bounds = getLocalBounds(volume);
  return listResizableAxes(volume).map((axis) => {
    const onEnter: DimensionInput['onEnter'] = (size) => {
      const update = resizeVolume(context.host.getSolid(), volume.id, axis, size);
      const dimensions = update.length > 0 ? listSizeDimensions(context, update[0]) : [];
      return context.commit({ label: 'Resize', changes: { update }, subjectIds: [volume.id], dimensions });
    };
    return {
      id: axis,
      label: getSizeLabel({ volume, world }, axis),
      kind: 'length',
      value: volume.dims[axis],
      range: getDimensionRange(volume, axis),
      segments: listParallelEdges(world, bounds, AXIS_NAMES.indexOf(axis)),
      onEnter: volume.locked ? undefined : onEnter,
    };
  });
}
