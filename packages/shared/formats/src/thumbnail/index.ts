export * from './draw-thumbnail';
