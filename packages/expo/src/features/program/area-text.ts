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

/** Returns 1 when any figure of `breakdown` has a fraction, so that the figures visibly add up, and otherwise 0. */
export function chooseBreakdownDecimals(
  { plainArea, slopeArea, cutArea, overlapArea, area }: AreaBreakdown,
  units: Units,
): number {
  return [plainArea, slopeArea, cutArea, overlapArea, area].every((figure) =>
    formatAreaCell(figure, units, 1).endsWith('.0'),
  )
    ? 0
    : 1;
}

/** Returns texts such as "cuts −48". */
export function describeDeductions(breakdown: AreaBreakdown, units: Units, decimals: number): string[] {
  return listDeductions(breakdown).map(
    ({ label, area }) => `${label.toLowerCase()}\u00A0${formatAreaCell(-area, units, decimals)}`,
  );
}
