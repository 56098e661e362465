export { createDrawing } from './drawing';
export { writeDxf } from './dxf';
export { DRAWING_SCALES, layOutSheet, suggestScale, type DrawingScale } from './sheet';
export { writeSvg } from './svg';
export type { Drawing, DrawingSource } from './types';
