import type { AreaBreakdown } from './types';

export function sumBreakdowns(breakdowns: readonly AreaBreakdown[]): AreaBreakdown {
  const sum: AreaBreakdown = { plainArea: 0, slopeArea: 0, cutArea: 0, overlapArea: 0, area: 0 };
  for (const breakdown of breakdowns) {
    sum.plainArea += breakdown.plainArea;
    sum.slopeArea += breakdown.slopeArea;
    sum.cutArea += breakdown.cutArea;
    sum.overlapArea += breakdown.overlapArea;
    sum.area += breakdown.area;
  }
  return sum;
}
