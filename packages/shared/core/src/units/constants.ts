export const METRES_PER_UNIT = { mm: 0.001, cm: 0.01, m: 1, in: 0.0254, ft: 0.3048 } as const;
export type LengthUnit = keyof typeof METRES_PER_UNIT;

export const SQUARE_FEET_PER_SQUARE_METRE = 10.7639;
export const CUBIC_FEET_PER_CUBIC_METRE = 35.3147;
