import { scaleVector, toDegrees, type Vec3 } from '../math';
import type { Units } from '../records';
import { formatArea, formatLength, formatNumber, METRES_PER_UNIT } from '../units';
import { getSectionFrame, type SectionPlacement } from './placement';

const COMPASS_POINTS = [
  'north',
  'north-east',
  'east',
  'south-east',
  'south',
  'south-west',
  'west',
  'north-west',
];

export interface ScaleBar {
  /** In metres. */
  length: number;
  /** Each segment is a round length too. */
  segmentCount: number;
  label: string;
}

/** Returns the longest bar of a round length, in `units`, that fits in `maxLength` metres. */
export function chooseScaleBar(maxLength: number, units: Units): ScaleBar {
  const maxValue = maxLength / METRES_PER_UNIT[units];
  const magnitude = 10 ** Math.floor(Math.log10(maxValue));
  const leadingDigit = [5, 2].find((digit) => digit * magnitude <= maxValue) ?? 1;
  const value = Number((leadingDigit * magnitude).toPrecision(1));
  return {
    length: value * METRES_PER_UNIT[units],
    segmentCount: leadingDigit === 2 ? 4 : 5,
    label: `${value} ${units}`,
  };
}

export function getAreaDecimals(units: Units): number {
  return units === 'm' ? 1 : 0;
}

export function formatSectionArea(area: number, units: Units): string {
  return formatArea(area, units, getAreaDecimals(units));
}

export function formatOffset(offset: number, units: Units): string {
  return units === 'm' ? `${formatNumber(offset, 2)} m` : formatLength(offset, units);
}

/** Formats a height as on a drawing: `+3.30`, `±0.00` or `−2.70`. */
export function formatLevel(height: number, units: Units): string {
  const text = units === 'm' ? formatNumber(height, 2) : formatLength(height, units);
  if (!/[1-9]/.test(text)) return `±${text}`;
  return height > 0 ? `+${text}` : text;
}

function getCompassPoint([x, y]: Vec3, northAngle: number): string {
  const bearing = toDegrees(Math.atan2(x, y)) - northAngle;
  return COMPASS_POINTS.at(Math.round(bearing / 45) % COMPASS_POINTS.length)!;
}

export function describeHiddenSide(placement: SectionPlacement, units: Units, northAngle: number): string {
  const verticalSide = placement.flipped ? 'below' : 'above';
  const side =
    placement.axis === 'z'
      ? verticalSide
      : `${getCompassPoint(getSectionFrame(placement).normal, northAngle)} of`;
  return `Everything ${side} ${formatOffset(placement.offset, units)} is hidden`;
}

/** Returns a drawing's title, such as "Plan at 1.20 m" or "Section at Y 4.00 m, looking north". */
export function describeSection(placement: SectionPlacement, units: Units, northAngle: number): string {
  const offset = formatOffset(placement.offset, units);
  if (placement.axis === 'z') return `${placement.flipped ? 'Ceiling plan' : 'Plan'} at ${offset}`;
  const compassPoint = getCompassPoint(scaleVector(getSectionFrame(placement).normal, -1), northAngle);
  return `Section at ${placement.axis.toUpperCase()} ${offset}, looking ${compassPoint}`;
}
