import type { Vec2 } from '@basswood/core/math';
import type { Units } from '@basswood/core/records';
import type { Extent } from '@basswood/core/section';

// Lengths on the sheet are in millimetres, from its top left corner.

export const SHEET_MARGIN = 10;
export const TITLE_BLOCK_HEIGHT = 22;
/** Between the drawing and the border. The sides have room for level marks. */
const PADDING = { x: 24, y: 10 };

export interface DrawingScale {
  /** Real length divided by length on paper. */
  ratio: number;
  label: string;
  shortLabel: string;
}

function createMetricScale(ratio: number): DrawingScale {
  return { ratio, label: `1:${ratio}`, shortLabel: `1:${ratio}` };
}

/** One foot is drawn as `1 / denominator` of an inch. */
function createImperialScale(denominator: number): DrawingScale {
  return { ratio: 12 * denominator, label: `1/${denominator}″ = 1′ 0″`, shortLabel: `1/${denominator}″` };
}

/** From the largest drawing to the smallest. */
export const DRAWING_SCALES: Record<Units, DrawingScale[]> = {
  m: [50, 100, 200, 500].map(createMetricScale),
  ft: [4, 8, 16, 32].map(createImperialScale),
};

export interface Paper {
  /** Null when the drawing is larger than every standard size. */
  name: string | null;
  width: number;
  height: number;
}

const PAPERS: Record<Units, Paper[]> = {
  m: [
    { name: 'A4', width: 297, height: 210 },
    { name: 'A3', width: 420, height: 297 },
    { name: 'A2', width: 594, height: 420 },
    { name: 'A1', width: 841, height: 594 },
    { name: 'A0', width: 1189, height: 841 },
  ],
  ft: [
    { name: 'Letter', width: 279.4, height: 215.9 },
    { name: 'Tabloid', width: 431.8, height: 279.4 },
    { name: 'Arch C', width: 609.6, height: 457.2 },
    { name: 'Arch D', width: 914.4, height: 609.6 },
    { name: 'Arch E', width: 1219.2, height: 914.4 },
  ],
};

export interface Sheet extends Paper {
  scale: DrawingScale;
  millimetresPerMetre: number;
  toSheetPoint(drawingPoint: Vec2): Vec2;
}

/** Centers `extent` on the smallest standard paper that holds it at `scale`, landscape if possible. */
export function layOutSheet({ min, max }: Extent, scale: DrawingScale, units: Units): Sheet {
  const millimetresPerMetre = 1000 / scale.ratio;
  const width = (max[0] - min[0]) * millimetresPerMetre + 2 * (SHEET_MARGIN + PADDING.x);
  const height =
    (max[1] - min[1]) * millimetresPerMetre + 2 * (SHEET_MARGIN + PADDING.y) + TITLE_BLOCK_HEIGHT;
  const paper = PAPERS[units]
    .flatMap((landscape) => [landscape, { ...landscape, width: landscape.height, height: landscape.width }])
    .find((candidate) => candidate.width >= width && candidate.height >= height) ?? {
    name: null,
    width: Math.max(Math.ceil(width), PAPERS[units][0].width),
    height: Math.ceil(height),
  };
  return {
    ...paper,
    scale,
    millimetresPerMetre,
    toSheetPoint: ([x, y]) => [
      paper.width / 2 + (x - (min[0] + max[0]) / 2) * millimetresPerMetre,
      (paper.height - TITLE_BLOCK_HEIGHT) / 2 - (y - (min[1] + max[1]) / 2) * millimetresPerMetre,
    ],
  };
}

/** Returns the largest scale at which `extent` fits the paper of an office printer, or else the smallest scale. */
export function suggestScale(extent: Extent, units: Units): DrawingScale {
  const scales = DRAWING_SCALES[units];
  const officePaperNames = PAPERS[units].slice(0, 2).map(({ name }) => name);
  return (
    scales.find((scale) => officePaperNames.includes(layOutSheet(extent, scale, units).name)) ??
    scales[scales.length - 1]
  );
}
