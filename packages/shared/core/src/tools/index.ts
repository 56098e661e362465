export { createToolController, type ToolController } from './controller';
export {
  checkRange,
  formatAngle,
  getSizeLabel,
  listResizableAxes,
  readAngle,
  SIZE_RANGE,
} from './dimensions';
export * from './feedback';
export * from './settings';
export * from './types';
