import { measurePolygonArea, type OptionSolid, type SliceFill } from '../kernel';
import { getSectionFrame, type SectionPlacement } from './placement';
import type { PlaneFrame } from './plane-frame';

export interface SectionCut {
  frame: PlaneFrame;
  /** The cut area of the solid in m², without components and context. */
  area: number;
  fills: SliceFill[];
}

/** Cuts `solid` without evaluating its surfaces. A plane on a face cuts just on the hidden side of it. */
export function sectionOf(solid: OptionSolid, placement: SectionPlacement): SectionCut {
  const frame = getSectionFrame(placement);
  const fills = solid.slice(frame);
  let area = 0;
  for (const fill of fills) if (fill.layer === 'solid') area += measurePolygonArea(fill.points);
  return { frame, area, fills };
}
