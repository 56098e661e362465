export * from './context-volumes';
export * from './district';
export * from './types';
