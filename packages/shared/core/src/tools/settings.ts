import { STROKE_COLORS } from '@basswood/config/tokens';
import type { ComponentType, Units } from '../records';
import { METRES_PER_UNIT } from '../units';

/** The side of the drawn line on which a wall stands, looking along the line. */
export type WallAlignment = 'left' | 'center' | 'right';

export interface ToolSettings {
  isSnapEnabled: boolean;
  /** Each tap adds to the selection, as Shift does. */
  isMultiSelect: boolean;
  /** Move leaves the original where it is. */
  isCopying: boolean;
  slabThickness: number;
  wallThickness: number;
  wallHeight: number;
  wallAlignment: WallAlignment;
  sketchMode: 'freehand' | 'straight' | 'erase';
  strokeColor: string;
  strokeWidth: number;
  componentType: ComponentType;
  componentQuarterTurns: number;
  measureMode: 'distance' | 'alignGrid';
}

/** In screen pixels. */
export const STROKE_WIDTHS = { Fine: 1.5, Medium: 3, Bold: 6 } as const;

const INCH = METRES_PER_UNIT.in;

/** A slab and a wall together are as high as a new stair. */
const DEFAULT_SIZES = {
  m: { slabThickness: 0.2, wallThickness: 0.2, wallHeight: 2.8 },
  ft: { slabThickness: 10 * INCH, wallThickness: 6 * INCH, wallHeight: 108 * INCH },
};

export function createDefaultSettings(units: Units): ToolSettings {
  return {
    isSnapEnabled: true,
    isMultiSelect: false,
    isCopying: false,
    ...DEFAULT_SIZES[units],
    wallAlignment: 'center',
    sketchMode: 'freehand',
    strokeColor: STROKE_COLORS.Black,
    strokeWidth: STROKE_WIDTHS.Medium,
    componentType: 'door',
    componentQuarterTurns: 0,
    measureMode: 'distance',
  };
}
