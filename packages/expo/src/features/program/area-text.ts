import type { AreaBreakdown } from '@basswood/core/program';
import type { Units } from '@basswood/core/records';
import { convertArea, formatNumber, formatSignedNumber } from '@basswood/core/units';

/** In m². Anything smaller is rounding error. */
const MIN_DEDUCTION = 0.005;

/** Formats an area for a table whose heading names the unit. */
export function formatAreaCell(area: number, units: Units, decimals = 0): string {
  return formatNumber(convertArea(area, units), decimals);
}

export function formatAreaDifferenceCell(difference: number, units: Units): string {
  return formatSignedNumber(convertArea(difference, units));
}

export function listDeductions({
  slopeArea,
  cutArea,
  overlapArea,
}: AreaBreakdown): { label: string; area: number }[] {
  return [
    { label: 'Sloping sides', area: slopeArea },
    { label: 'Cuts', area: cutArea },
    { label: 'Overlap', area: overlapArea },
  ].filter(({ area }) => area >= MIN_DEDUCTION);
}

/** Returns texts such as "cuts −48.0". */
export function describeDeductions(breakdown: AreaBreakdown, units: Units): string[] {
  return listDeductions(breakdown).map(
    ({ label, area }) => `${label.toLowerCase()}\u00A0${formatAreaCell(-area, units, 1)}`,
  );
}
