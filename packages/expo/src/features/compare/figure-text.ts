import type { Units } from '@basswood/core/records';
import { convertVolume, formatSignedNumber } from '@basswood/core/units';

/** Stands in for a figure that is still being measured. */
export const PENDING_TEXT = '…';

/** Small figures keep decimals, so that a moved door does not read as 0. */
export function chooseDecimals(value: number): number {
  const magnitude = Math.abs(value);
  if (magnitude >= 100 || Math.abs(magnitude - Math.round(magnitude)) < 0.005) return 0;
  return magnitude >= 1 ? 1 : 2;
}

export function formatDifference(value: number): string {
  return formatSignedNumber(value, chooseDecimals(value));
}

export function formatVolumeDifference(cubicMetres: number, units: Units): string {
  return `${formatDifference(convertVolume(cubicMetres, units))} ${units}³`;
}
