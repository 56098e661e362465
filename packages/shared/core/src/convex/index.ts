export * from './cell';
export * from './plan-polygons';
