import { pickSurface } from '../../snapping';
import { awaitStartPoint } from '../gestures/start-point';
import type { ToolContext, ToolState } from '../state';
import { createEraser } from './eraser';
import { drawFreehandLine } from './freehand-line';
import { drawStraightLine } from './straight-line';

export function createSketchTool(context: ToolContext): ToolState {
  const { sketchMode } = context.getSettings();
  if (sketchMode === 'erase') return createEraser(context);
  if (sketchMode === 'straight') {
    return awaitStartPoint(context, {
      hint: 'Tap each point of a line.',
      onStart: (start) => drawStraightLine(context, start),
    });
  }
  return {
    isIdle: true,
    hint: 'Draw on anything. Loops can be pulled up.',
    onPress(pointer) {
      const surface = pickSurface(context.getScene(), pointer.ray);
      return surface && drawFreehandLine(context, surface, pointer);
    },
  };
}
