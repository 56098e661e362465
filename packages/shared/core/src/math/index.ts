export * from './bounds';
export * from './ray';
export * from './ring';
export * from './scalar';
export * from './transform';
export * from './vector';
