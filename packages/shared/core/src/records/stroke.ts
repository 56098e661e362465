import { z } from 'zod';
import { colorSchema, idSchema, point3Schema } from './fields';
import { LIMITS } from './limits';

export const strokeSchema = z.object({
  id: idSchema,
  optionId: idSchema,
  /** World coordinates. A closed loop repeats its first point at the end. */
  points: z.array(point3Schema).min(2).max(LIMITS.maxStrokePoints, 'A line can have at most 10,000 points.'),
  color: colorSchema,
  /** In screen pixels, so that a stroke is legible at any scale. */
  width: z.number().positive().max(32),
});
export type SketchStroke = z.infer<typeof strokeSchema>;

export function isClosedStroke({ points }: SketchStroke): boolean {
  const lastPoint = points[points.length - 1];
  return points.length >= 4 && points[0].every((coordinate, axis) => coordinate === lastPoint[axis]);
}
