export * from './walker';
