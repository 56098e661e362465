export * from './drain-queues';
export * from './environment';
export * from './scene-client';
export * from './types';
